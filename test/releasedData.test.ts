import { inflateSync, strFromU8 } from 'fflate';

import { getDeviceState } from '@/database/deviceState';
import { listDrawingElements } from '@/database/drawingElements';
import { listPurchasedEntitlements } from '@/database/entitlements';
import { getNoteBody } from '@/database/noteBodies';
import { findNote } from '@/database/notes';
import { findNoteVersion, listNoteVersions } from '@/database/noteVersions';
import { getSettings } from '@/database/settings';
import { PENDING_SHARES } from '@/database/shareInbox';
import { findFlashcards } from '@/domain/flashcards/findFlashcards';
import { parseNoteLink } from '@/domain/share-link/noteLink';
import { listDeletedItems } from '@/use-cases/deleted-items/deletedItems';
import { DAILY_REVIEW, loadReviewQueue } from '@/use-cases/flashcards/loadReviewQueue';
import { startPdfIndexing } from '@/use-cases/pdf/startPdfIndexing';
import { searchNotes } from '@/use-cases/search/searchNotes';
import { searchPdfs } from '@/use-cases/search/searchPdfs';
import { findNoteKey } from '@dev/scenarios/midTerm';

import { queryRows } from './support/backupFixtures';
import { buildFakePdf, connectFakeReaderPage, countStoredStrokes } from './support/pdfFixtures';
import {
  clearFlashcardIds,
  LINK_HEADER,
  listNoteAssets,
  openReleasedDatabase,
  readReleasedBody,
  readReleasedFile,
  readReleasedRows,
  readRowsByQuery,
  restoreReleasedBackup,
} from './support/releaseFixtures';

/** The property that migration adds to each highlight, also in JSON that is inside a JSON string. */
const FLASHCARD_ID_PATTERN = /,\\?"flashcardId\\?":\\?"[\w-]+\\?"/g;

function omitFlashcardIds(value) {
  return JSON.parse(JSON.stringify(value).replace(FLASHCARD_ID_PATTERN, ''));
}

function inflateVersions(rowsByQuery) {
  const sql = Object.keys(rowsByQuery).find((query) => query.endsWith('"note_versions"'));
  const inflateValue = (value) =>
    ArrayBuffer.isView(value) ? strFromU8(inflateSync(value)) : value;
  return { ...rowsByQuery, [sql]: rowsByQuery[sql].map((row) => row.map(inflateValue)) };
}

afterEach(() => jest.useRealTimers());

describe.each([
  ['a database from 1.0.0', openReleasedDatabase],
  ['a backup from 1.0.0', restoreReleasedBackup],
])('%s', (_title, createContext) => {
  let context;
  let noteKey;

  beforeAll(async () => {
    context = await createContext('1.0.0');
    noteKey = await findNoteKey(context, 'ECON201');
  });

  it('keeps every row', async () => {
    const expectedRows = await readReleasedRows('1.0.0');

    const rows = await readRowsByQuery(context, Object.keys(expectedRows));

    expect(Object.keys(rows)).toHaveLength(27);
    expect(omitFlashcardIds(inflateVersions(rows))).toEqual(
      omitFlashcardIds(inflateVersions(expectedRows)),
    );
  });

  it('opens a note', async () => {
    expect(omitFlashcardIds(await getNoteBody(context.database, noteKey))).toEqual(
      readReleasedBody('1.0.0'),
    );
  });

  it('opens a version', async () => {
    const [{ id }] = await listNoteVersions(context.database, noteKey);

    const { body } = await findNoteVersion(context.database, id);

    expect(omitFlashcardIds(body)).toEqual(readReleasedBody('1.0.0'));
  });

  it('makes its highlight a flashcard', async () => {
    const [{ id }] = findFlashcards(await getNoteBody(context.database, noteKey));

    expect(await queryRows(context, 'SELECT id FROM flashcards')).toContainEqual([id]);
  });

  it('asks its highlight in the daily review', async () => {
    const [{ id }] = findFlashcards(await getNoteBody(context.database, noteKey));

    const { flashcards } = await loadReviewQueue(context, DAILY_REVIEW);

    expect(flashcards.map((flashcard) => flashcard.id)).toContain(id);
  });

  it('opens a drawing', async () => {
    const { id } = await findNote(context.database, noteKey);

    const elements = await listDrawingElements(context.database, id);

    expect(elements.map(({ points }) => points.length)).toEqual([13, 55, 49]);
  });

  it('opens the files of a note', async () => {
    const assets = await listNoteAssets(context);

    const contents = await Promise.all(
      assets.map(({ path }) => context.services.fileStorage.readText(path)),
    );

    expect(contents).toEqual(['pixels', '%PDF-1.7']);
  });

  it('is searchable', async () => {
    expect(await searchNotes(context, { query: 'takings', moduleId: null })).toMatchObject([
      noteKey,
    ]);
  });

  it('makes its PDF searchable', async () => {
    const indexedContext = await createContext('1.0.0');
    const [, pdf] = await listNoteAssets(indexedContext);
    // The fixture's PDF is only a header, so it has no text to index.
    await indexedContext.services.fileStorage.writeFile(
      pdf.path,
      buildFakePdf(['Title', 'Bootstrap']),
    );
    connectFakeReaderPage(indexedContext);
    jest.useFakeTimers();

    startPdfIndexing(indexedContext);
    await jest.advanceTimersByTimeAsync(10_000);

    expect(await searchPdfs(indexedContext, { query: 'bootstrap', moduleId: null })).toMatchObject([
      { pdfPage: { fileName: pdf.fileName, pageIndex: 1 } },
    ]);
  });

  it('lists its deleted items', async () => {
    const items = await listDeletedItems(context);

    expect(items.map(({ kind }) => kind.name).sort()).toEqual(['exam', 'node', 'note']);
  });

  it('keeps its settings', async () => {
    expect(await getSettings(context.database)).toMatchObject({
      isSetupComplete: true,
      fontId: 'literata',
      isRecallEnabled: true,
      backgroundPattern: 'grid',
    });
  });
});

describe('device state from 1.0.0', () => {
  it('keeps the purchase', async () => {
    const { database } = await openReleasedDatabase('1.0.0');

    expect(await listPurchasedEntitlements(database)).toMatchObject([{ product: 'yearPass' }]);
  });

  it('keeps a share that is waiting for a module', async () => {
    const { database } = await openReleasedDatabase('1.0.0');

    expect(await getDeviceState(database, PENDING_SHARES)).toMatchObject([
      { items: [{ kind: 'text', text: 'Read before the seminar' }] },
    ]);
  });
});

it('opens a note link from 1.0.0', () => {
  expect(parseNoteLink(readReleasedFile('1.0.0', 'noteLink.txt').toString())).toEqual({
    header: LINK_HEADER,
    weekStartDate: '2027-02-01',
    body: readReleasedBody('1.0.0'),
  });
});

describe.each([
  ['a database from 1.1.0', openReleasedDatabase],
  ['a backup from 1.1.0', restoreReleasedBackup],
])('%s', (_title, createContext) => {
  let context;
  let noteKey;

  beforeAll(async () => {
    context = await createContext('1.1.0');
    noteKey = await findNoteKey(context, 'ECON201');
    // Both of the note's flashcards are due on this date.
    context.services.clock.setCurrentTime(new Date(2027, 1, 5, 12));
  });

  it('keeps every row', async () => {
    const expectedRows = await readReleasedRows('1.1.0');

    const rows = await readRowsByQuery(context, Object.keys(expectedRows));

    expect(rows).toEqual(expectedRows);
  });

  it('opens a note', async () => {
    expect(await getNoteBody(context.database, noteKey)).toEqual(readReleasedBody('1.1.0'));
  });

  it('opens the files of a note', async () => {
    const assets = await listNoteAssets(context);

    const byteCounts = assets.map(({ path }) => context.services.fileStorage.getBytes(path).length);

    expect(byteCounts).toEqual([6, 1039]);
  });

  it('opens the ink on a PDF', async () => {
    const [, pdf] = await listNoteAssets(context);

    expect(await countStoredStrokes(context, pdf.id)).toBe(2);
  });

  it('asks the due flashcard that is not suspended', async () => {
    const [, activeFlashcard] = findFlashcards(readReleasedBody('1.1.0'));

    const { flashcards } = await loadReviewQueue(context, DAILY_REVIEW);

    expect(flashcards).toMatchObject([{ id: activeFlashcard.id }]);
  });

  it('finds text in a note', async () => {
    expect(await searchNotes(context, { query: 'veblen', moduleId: null })).toMatchObject([
      noteKey,
    ]);
  });

  it('finds text in a PDF without indexing it again', async () => {
    expect(await searchPdfs(context, { query: 'bootstrap', moduleId: null })).toMatchObject([
      { pdfPage: { fileName: 'Slides.pdf', pageIndex: 0 } },
    ]);
  });

  it('lists its deleted items', async () => {
    const items = await listDeletedItems(context);

    expect(items.map(({ kind }) => kind.name).sort()).toEqual([
      'module',
      'node',
      'node',
      'note',
      'pdfSelection',
      'planStep',
      'selection',
      'term',
      'todo',
      'todo',
    ]);
  });
});

it('has a row in every table of the 1.1.0 fixture', async () => {
  const rowsByQuery = await readReleasedRows('1.1.0');

  expect(Object.values(rowsByQuery).filter((rows) => rows.length > 0)).toHaveLength(49);
});

it('keeps the purchase from 1.1.0', async () => {
  const { database } = await openReleasedDatabase('1.1.0');

  expect(await listPurchasedEntitlements(database)).toMatchObject([{ product: 'yearPass' }]);
});

it('opens a note link from 1.1.0', () => {
  const note = parseNoteLink(readReleasedFile('1.1.0', 'noteLink.txt').toString());

  expect({ ...note, body: clearFlashcardIds(note.body) }).toEqual({
    header: LINK_HEADER,
    weekStartDate: '2027-02-01',
    body: clearFlashcardIds(readReleasedBody('1.1.0')),
    omittedContent: { imageCount: 0, attachmentCount: 0, hasDrawing: true },
  });
});
