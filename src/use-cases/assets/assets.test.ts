import { listNoteImages } from '@/database/assets';
import { deleteNoteRow } from '@/database/notes';
import { noteVersions } from '@/database/schema/notes';
import { createDocument } from '@/domain/document/documentContent';
import { createAssetNode } from '@/domain/notes/asset';
import { editNote } from '@dev/scenarios/editNote';
import { exportBackupBytes, stageBackupBytes } from '@test/support/backupFixtures';
import {
  createNoteTestContext,
  EARLIER_ECONOMICS_KEY,
  ECONOMICS_KEY,
  importTestImage,
  insertDrawingRow,
  LAW_KEY,
  openInEditor,
  saveNoteText,
} from '@test/support/noteFixtures';

import { importImage, importPdf } from './importAsset';
import { loadImageSource } from './loadImageSource';
import { restoreBackup } from '../backup/restoreBackup';
import { deleteUnreferencedAssets } from '../deleted-items/deleteUnreferencedAssets';
import { deleteNote } from '../notes/deleteNote';
import { moveNote } from '../notes/moveNote';

const TWO_DAYS_MS = 2 * 24 * 60 * 60 * 1000;
const FIFTY_MEGABYTES = 52_428_800;

let context;

beforeEach(async () => {
  context = await createNoteTestContext();
});

const pickFile = (fileName, content) =>
  context.services.fileStorage.addPickedFile({ fileName, content });
const listAssetFiles = () => context.services.fileStorage.listFiles('assets');
const saveWithAsset = (noteKey, asset) =>
  editNote(context, noteKey, createDocument([createAssetNode(asset)]));

describe('importing', () => {
  it('stores an image at 2,560 px on its long side', async () => {
    expect(await importTestImage(context)).toMatchObject({
      kind: 'image',
      width: 2560,
      height: 1920,
    });
  });

  it.each([importImage, importPdf])('%p accepts a file of 50 MB', async (importFile) => {
    const asset = await importFile(context, {
      ...pickFile('file', '%PDF-1.7'),
      byteCount: FIFTY_MEGABYTES,
    });

    expect(await listAssetFiles()).toEqual([asset.path]);
  });

  it.each([importImage, importPdf])('%p refuses a file over 50 MB', async (importFile) => {
    const file = { ...pickFile('file', '%PDF-1.7'), byteCount: FIFTY_MEGABYTES + 1 };

    await expect(importFile(context, file)).rejects.toMatchObject({
      userMessage: expect.stringContaining('over 50 MB'),
    });
  });

  it('refuses an image that cannot be decoded', async () => {
    await expect(importImage(context, pickFile('board.jpg', ''))).rejects.toMatchObject({
      userMessage: '“board.jpg” couldn’t be read as a picture, so it wasn’t added.',
    });
  });

  it('refuses a web page saved with a PDF extension', async () => {
    await expect(importPdf(context, pickFile('slides.pdf', '<html>'))).rejects.toMatchObject({
      userMessage: '“slides.pdf” isn’t a PDF, so it wasn’t added.',
    });
  });

  it('leaves no file when the row cannot be written', async () => {
    context.services.sqlDriver.failures.inject('write');

    await expect(importTestImage(context)).rejects.toThrow('Failed query');

    expect(await listAssetFiles()).toEqual([]);
  });
});

it('loads no source for an image whose file is missing', async () => {
  const asset = await importTestImage(context);
  await context.services.fileStorage.deleteFile(asset.path);

  expect(await loadImageSource(context, asset.id)).toBeNull();
});

describe('listNoteImages', () => {
  it('lists the latest week first', async () => {
    await saveWithAsset(ECONOMICS_KEY, await importTestImage(context, 'later.jpg'));
    await saveWithAsset(EARLIER_ECONOMICS_KEY, await importTestImage(context, 'earlier.jpg'));

    expect(await listNoteImages(context.database)).toMatchObject([
      { fileName: 'later.jpg', weekId: 'week-4' },
      { fileName: 'earlier.jpg', weekId: 'week-3' },
    ]);
  });

  it('omits an image that was removed from its note', async () => {
    await saveWithAsset(ECONOMICS_KEY, await importTestImage(context));
    await saveNoteText(context, ECONOMICS_KEY, 'No picture');

    expect(await listNoteImages(context.database)).toEqual([]);
  });
});

describe('deleteUnreferencedAssets', () => {
  let asset;

  beforeEach(async () => {
    asset = await importTestImage(context);
  });

  async function listFilesAfterCleanup() {
    context.services.clock.advanceTime(TWO_DAYS_MS);
    await deleteUnreferencedAssets(context);
    return listAssetFiles();
  }

  it('keeps an image that was just imported', async () => {
    await deleteUnreferencedAssets(context);

    expect(await listAssetFiles()).toEqual([asset.path]);
  });

  it('keeps an image that only a version shows', async () => {
    await saveWithAsset(ECONOMICS_KEY, asset);
    await saveNoteText(context, ECONOMICS_KEY, 'No picture');

    expect(await listFilesAfterCleanup()).toEqual([asset.path]);
  });

  it('keeps an image in the history of a merged note', async () => {
    await saveWithAsset(ECONOMICS_KEY, asset);
    await saveNoteText(context, ECONOMICS_KEY, 'No picture');
    await saveNoteText(context, LAW_KEY, 'Offer');
    await moveNote(context, ECONOMICS_KEY, LAW_KEY);

    expect(await listFilesAfterCleanup()).toEqual([asset.path]);
  });

  it('keeps an image in a deleted note', async () => {
    await saveWithAsset(ECONOMICS_KEY, asset);
    await deleteNote(context, ECONOMICS_KEY);

    expect(await listFilesAfterCleanup()).toEqual([asset.path]);
  });

  it('keeps an image in a drawing', async () => {
    await insertDrawingRow(context, ECONOMICS_KEY, { assetId: asset.id });

    expect(await listFilesAfterCleanup()).toEqual([asset.path]);
  });

  it('keeps an image that Undo can return to the open drawing', async () => {
    await context.noteSessions.open(ECONOMICS_KEY);
    const { drawing } = context.noteSessions.store.getState().session;
    await drawing.load();
    const { editor } = drawing.store.getState();
    editor.addImage(asset, { x: 0, y: 0, width: 1000, height: 1000 });
    editor.deleteSelection();
    await drawing.save();

    expect(await listFilesAfterCleanup()).toEqual([asset.path]);
  });

  it('keeps an image in a note whose save has failed', async () => {
    const page = await openInEditor(context, ECONOMICS_KEY);
    page.spliceBlocks(0, 0, [createAssetNode(asset)]);
    context.services.sqlDriver.failures.inject('write');
    await context.noteSessions.store.getState().session.saveQueue.save();

    const paths = await listFilesAfterCleanup();
    await context.noteSessions.close();

    expect(paths).toEqual([asset.path]);
  });

  it('keeps an image that a running restore needs', async () => {
    await saveWithAsset(ECONOMICS_KEY, asset);
    const backup = await stageBackupBytes(context, await exportBackupBytes(context));
    await deleteNoteRow(context.database, await deleteNote(context, ECONOMICS_KEY));
    let cleanup;

    await restoreBackup(context, backup, {
      onProgress: () => (cleanup ??= listFilesAfterCleanup()),
    });

    expect(await cleanup).toEqual([asset.path]);
  });

  it('keeps an image that was deleted before its first save', async () => {
    const page = await openInEditor(context, ECONOMICS_KEY);
    page.spliceBlocks(0, 0, [createAssetNode(asset)]);
    page.deleteBlock(0, 'deletion');
    await context.noteSessions.close();

    expect(await listFilesAfterCleanup()).toEqual([asset.path]);
  });

  it('keeps a reused image when its first note is purged', async () => {
    await saveWithAsset(ECONOMICS_KEY, asset);
    await saveWithAsset(LAW_KEY, asset);
    await deleteNoteRow(context.database, await deleteNote(context, ECONOMICS_KEY));

    expect(await listFilesAfterCleanup()).toEqual([asset.path]);
  });

  it('deletes an image once the last version that shows it is pruned', async () => {
    await saveWithAsset(ECONOMICS_KEY, asset);
    await saveNoteText(context, ECONOMICS_KEY, 'No picture');
    await context.database.delete(noteVersions);

    expect(await listFilesAfterCleanup()).toEqual([]);
  });
});
