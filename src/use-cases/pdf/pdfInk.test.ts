import { strFromU8, unzipSync } from 'fflate';

import { listPdfStrokes } from '@/database/pdfStrokes';
import { CLOUD_BACKUP_PATH } from '@/domain/backup/cloudBackupPath';
import { seedPdfInk } from '@dev/scenarios/seedPdf';
import {
  createCloudRestoreServices,
  exportBackupBytes,
  restoreBackupBytes,
} from '@test/support/backupFixtures';
import { buildStrokeContent, parsePoints, PEN } from '@test/support/buildDrawingElements';
import { openTestContext } from '@test/support/createTestContext';
import {
  createNoteTestContext,
  ECONOMICS_KEY,
  LAW_KEY,
  saveNoteText,
} from '@test/support/noteFixtures';
import {
  attachPdf,
  connectFakeReaderPage,
  countStoredStrokes,
  openPdfInk,
  SQUARE_PAGE,
} from '@test/support/pdfFixtures';

import { loadPdf, saveReadingPosition } from './loadPdf';
import { sendAnnotatedPdf } from './writeAnnotatedPdf';
import { refreshCloudBackup } from '../backup/refreshCloudBackup';
import { restoreCloudBackup } from '../backup/restoreCloudBackup';
import {
  listDeletedItems,
  purgeDeletedItems,
  purgeExpiredItems,
  restoreDeletedItem,
} from '../deleted-items/deletedItems';
import { undoSelectionDeletion } from '../drawing/restoreSelection';
import { deleteNote } from '../notes/deleteNote';
import { moveNote } from '../notes/moveNote';
import { TaskAbortedError } from '../runInTimeSlices';
import { exportMarkdown } from '../sharing/exportMarkdown';
import { exportPdf } from '../sharing/exportPdf';
import { loadNoteExport } from '../sharing/loadNoteExport';

const POINTS = parsePoints('100,100 200,100');
const TWO_DAYS_MS = 48 * 60 * 60 * 1000;

let context;
let readerPage;
let asset;
let editor;

beforeEach(async () => {
  jest.useFakeTimers();
  context = await createNoteTestContext();
  readerPage = connectFakeReaderPage(context);
  asset = await attachPdf(context, ['Demand', 'Supply']);
  editor = await openPdfInk(context, asset.id);
  editor.addStroke(PEN, POINTS);
  await jest.advanceTimersByTimeAsync(0);
});

afterEach(() => jest.useRealTimers());

it('stores a stroke without a delay', async () => {
  expect(await listPdfStrokes(context.database, asset.id)).toMatchObject([{ points: POINTS }]);
});

it('loads more strokes than one batch holds', async () => {
  await seedPdfInk(context, asset.id, [SQUARE_PAGE], Array(999).fill(buildStrokeContent()));

  const strokes = await listPdfStrokes(context.database, asset.id);

  expect(new Set(strokes.map(({ id }) => id)).size).toBe(1000);
});

it('retries a failed save after the note closes', async () => {
  context.services.sqlDriver.failures.inject('write', { failureCount: Infinity });
  editor.addStroke(PEN, POINTS);
  await context.noteSessions.close();
  context.services.sqlDriver.failures.clear();

  await jest.advanceTimersByTimeAsync(5000);

  expect(await countStoredStrokes(context, asset.id)).toBe(2);
});

it('shows the ink in the note that the attachment moves to', async () => {
  await moveNote(context, ECONOMICS_KEY, LAW_KEY);

  const movedEditor = await openPdfInk(context, asset.id, LAW_KEY);

  expect(movedEditor.store.getState().elementCount).toBe(1);
});

it('keeps the ink of an attachment that only History has', async () => {
  await saveNoteText(context, ECONOMICS_KEY, 'No attachment');
  context.services.clock.advanceTime(TWO_DAYS_MS);

  await purgeExpiredItems(context);

  expect(await countStoredStrokes(context, asset.id)).toBe(1);
});

it('deletes the ink with a purged note', async () => {
  await deleteNote(context, ECONOMICS_KEY);
  context.services.clock.advanceTime(TWO_DAYS_MS);

  await purgeDeletedItems(context, await listDeletedItems(context));

  expect(await countStoredStrokes(context, asset.id)).toBe(0);
});

describe('a deleted selection', () => {
  let deletionId;

  beforeEach(async () => {
    editor.selectWithLasso(parsePoints('150,100'), 10);
    deletionId = editor.deleteSelection();
    await context.noteSessions.close();
  });

  it('is listed under its note', async () => {
    expect(await listDeletedItems(context)).toMatchObject([
      { ...ECONOMICS_KEY, title: 'Writing on Slides.pdf' },
    ]);
  });

  it('is restored at its position', async () => {
    const [item] = await listDeletedItems(context);

    await restoreDeletedItem(context, item);

    expect(await listPdfStrokes(context.database, asset.id)).toMatchObject([{ points: POINTS }]);
  });

  it('is undone after the note closes', async () => {
    await undoSelectionDeletion(context, editor, deletionId);

    expect(await countStoredStrokes(context, asset.id)).toBe(1);
  });
});

describe('a backup', () => {
  async function restoreOnNewDevice() {
    const newContext = await createNoteTestContext();
    await restoreBackupBytes(newContext, await exportBackupBytes(context));
    return newContext;
  }

  async function restoreFromCloud(maxByteCount) {
    await refreshCloudBackup(context, maxByteCount);
    const services = await createCloudRestoreServices(
      context.services.fileStorage.getBytes(CLOUD_BACKUP_PATH),
    );
    await restoreCloudBackup(services);
    return openTestContext(services);
  }

  it('holds the ink', async () => {
    expect(await countStoredStrokes(await restoreOnNewDevice(), asset.id)).toBe(1);
  });

  it('holds the reading position', async () => {
    await saveReadingPosition(context, asset.id, 1.25);

    expect(await loadPdf(await restoreOnNewDevice(), asset.id)).toMatchObject({
      readingPosition: 1.25,
    });
  });

  it('holds the ink in the cloud', async () => {
    expect(await countStoredStrokes(await restoreFromCloud(), asset.id)).toBe(1);
  });

  it('omits ink that does not fit in the cloud', async () => {
    await refreshCloudBackup(context);
    const { length } = context.services.fileStorage.getBytes(CLOUD_BACKUP_PATH);
    await seedPdfInk(context, asset.id, [SQUARE_PAGE], Array(500).fill(buildStrokeContent()));

    expect(await countStoredStrokes(await restoreFromCloud(length + 500), asset.id)).toBe(0);
  });
});

describe('an export', () => {
  it('sends the reader a stroke that was not saved yet', async () => {
    editor.addStroke(PEN, POINTS);

    await sendAnnotatedPdf(context, {}, asset);

    const json = await context.services.fileStorage.readText(
      readerPage.requests.at(-1).inkFile.path,
    );
    expect(JSON.parse(json)).toMatchObject([{ sortIndex: 0 }, { sortIndex: 1, points: POINTS }]);
  });

  it('sends no file after it is cancelled', async () => {
    const controller = new AbortController();
    readerPage.isSuspended = true;
    const sending = sendAnnotatedPdf(context, { signal: controller.signal }, asset);
    await jest.advanceTimersByTimeAsync(0);

    controller.abort();

    await expect(sending).rejects.toThrow(TaskAbortedError);
    expect(context.services.share.sentFiles).toEqual([]);
  });

  it('to Markdown holds the annotated copy', async () => {
    const { path } = await exportMarkdown(context, await loadNoteExport(context, ECONOMICS_KEY));

    const entries = unzipSync(context.services.fileStorage.getBytes(path));
    expect(strFromU8(entries[asset.path])).toBe('output');
  });

  it('to PDF appends only the attachments that have ink', async () => {
    await attachPdf(context, ['No ink'], { ...ECONOMICS_KEY, weekId: 'week-3' });
    const noteExport = await loadNoteExport(context, { moduleId: 'economics' });

    await exportPdf(context, noteExport, { noteCss: '', loadFontFiles: async () => [] });

    expect(readerPage.requests.at(-1).appendedParts).toMatchObject([
      { file: { path: asset.path } },
    ]);
  });
});
