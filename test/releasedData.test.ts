import { listPurchasedEntitlements } from '@/database/entitlements';
import { getNoteBody } from '@/database/noteBodies';
import { findFlashcards } from '@/domain/flashcards/findFlashcards';
import { parseNoteLink } from '@/domain/share-link/noteLink';
import { listDeletedItems } from '@/use-cases/deleted-items/deletedItems';
import { DAILY_REVIEW, loadReviewQueue } from '@/use-cases/flashcards/loadReviewQueue';
import { launchApp } from '@/use-cases/launch/launchApp';
import { searchNotes } from '@/use-cases/search/searchNotes';
import { searchPdfs } from '@/use-cases/search/searchPdfs';
import { findNoteKey } from '@dev/scenarios/midTerm';

import { createCloudRestoreServices } from './support/backupFixtures';
import { countStoredStrokes } from './support/pdfFixtures';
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

const VERSIONS = ['1.1.0', '1.2.0'];

describe.each(
  VERSIONS.flatMap((version) => [
    ['database', version, openReleasedDatabase],
    ['backup', version, restoreReleasedBackup],
  ]),
)('a %s from %s', (_source, version, createContext) => {
  let context;
  let noteKey;

  beforeAll(async () => {
    context = await createContext(version);
    noteKey = await findNoteKey(context, 'ECON201');
    // Both of the note's flashcards are due on this date.
    context.services.clock.setCurrentTime(new Date(2027, 1, 5, 12));
  });

  it('keeps every row', async () => {
    const expectedRows = await readReleasedRows(version);

    const rows = await readRowsByQuery(context, Object.keys(expectedRows));

    expect(rows).toEqual(expectedRows);
  });

  it('opens a note', async () => {
    expect(await getNoteBody(context.database, noteKey)).toEqual(readReleasedBody(version));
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
    const [, activeFlashcard] = findFlashcards(readReleasedBody(version));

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

describe.each(VERSIONS)('the fixture of %s', (version) => {
  it('has a row in every table', async () => {
    const rowsByQuery = await readReleasedRows(version);

    expect(Object.values(rowsByQuery).filter((rows) => rows.length > 0)).toHaveLength(49);
  });

  it('keeps the purchase', async () => {
    const { database } = await openReleasedDatabase(version);

    expect(await listPurchasedEntitlements(database)).toMatchObject([{ product: 'yearPass' }]);
  });

  it('opens a note link', () => {
    const note = parseNoteLink(readReleasedFile(version, 'noteLink.txt').toString());

    expect({ ...note, body: clearFlashcardIds(note.body) }).toEqual({
      header: LINK_HEADER,
      weekStartDate: '2027-02-01',
      body: clearFlashcardIds(readReleasedBody(version)),
      omittedContent: { imageCount: 0, attachmentCount: 0, hasDrawing: true },
    });
  });
});

it('finds text in a cloud backup from 1.2.0', async () => {
  const cloudFile = new Uint8Array(readReleasedFile('1.2.0', 'cloudBackup.zip'));
  const context = await launchApp(await createCloudRestoreServices(cloudFile));

  const results = await searchNotes(context, { query: 'veblen', moduleId: null });

  expect(results).toMatchObject([await findNoteKey(context, 'ECON201')]);
});
