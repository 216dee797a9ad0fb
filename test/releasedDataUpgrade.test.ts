// Data from 1.0.0, which the data migrations rewrite.
import { inflateSync, strFromU8 } from 'fflate';

import { getDeviceState } from '@/database/deviceState';
import { listDrawingElements } from '@/database/drawingElements';
import { listPurchasedEntitlements } from '@/database/entitlements';
import SQL_SCRIPTS from '@/database/migrations/bundle.json';
import { getNoteBody } from '@/database/noteBodies';
import { findNote } from '@/database/notes';
import { findNoteVersion, listNoteVersions } from '@/database/noteVersions';
import { getSettings } from '@/database/settings';
import { PENDING_SHARES } from '@/database/shareInbox';
import { findFlashcards } from '@/domain/flashcards/findFlashcards';
import { parseNoteLink } from '@/domain/share-link/noteLink';
import { listDeletedItems } from '@/use-cases/deleted-items/deletedItems';
import { DAILY_REVIEW, loadReviewQueue } from '@/use-cases/flashcards/loadReviewQueue';
import { launchApp } from '@/use-cases/launch/launchApp';
import { startPdfIndexing } from '@/use-cases/pdf/startPdfIndexing';
import { searchNotes } from '@/use-cases/search/searchNotes';
import { searchPdfs } from '@/use-cases/search/searchPdfs';
import { findNoteKey } from '@dev/scenarios/midTerm';

import { dumpData, queryRows } from './support/backupFixtures';
import { buildFakePdf, connectFakeReaderPage } from './support/pdfFixtures';
import {
  createReleasedServices,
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

describe('the upgrade from 1.0.0', () => {
  it('reports its progress up to 1', async () => {
    const onProgress = jest.fn();

    await launchApp(createReleasedServices('1.0.0'), onProgress);

    expect(onProgress).toHaveBeenLastCalledWith(1);
  });

  it('has the same result if the process ends during each migration', async () => {
    const expectedData = await dumpData(await openReleasedDatabase('1.0.0'));
    const services = createReleasedServices('1.0.0');
    // Each launch commits one migration and ends just before it commits the next.
    for (let schemaVersion = 3; schemaVersion < SQL_SCRIPTS.length; schemaVersion += 1) {
      services.sqlDriver.failures.inject('write', { skipCount: 1 });
      await expect(launchApp(services)).rejects.toThrow();
    }

    expect(await dumpData(await launchApp(services))).toEqual(expectedData);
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
