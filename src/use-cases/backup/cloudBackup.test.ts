import { createHash } from 'node:crypto';

import { CLOUD_BACKUP_STATUS } from '@/database/backup/backupState';
import { getDeviceState } from '@/database/deviceState';
import { insertPageTexts, listUnindexedPdfs } from '@/database/pdfDocuments';
import { pdfDocuments } from '@/database/schema/pdfs';
import { CLOUD_BACKUP_PATH } from '@/domain/backup/cloudBackupPath';
import { createDocument } from '@/domain/document/documentContent';
import { createAssetNode } from '@/domain/notes/asset';
import { editNote } from '@dev/scenarios/editNote';
import {
  createCloudRestoreServices,
  createPopulatedContext,
  dumpData,
  editBackupDatabase,
} from '@test/support/backupFixtures';
import { openTestContext } from '@test/support/createTestContext';
import {
  ECONOMICS_KEY,
  getStoredText,
  insertDrawingRow,
  LAW_KEY,
  saveNoteText,
} from '@test/support/noteFixtures';

import { getCloudRestoreProblem } from './cloudRestoreProblem';
import { exportDatabaseFiles } from './exportDatabaseFiles';
import { refreshCloudBackup } from './refreshCloudBackup';
import { restoreCloudBackup } from './restoreCloudBackup';
import { takeCloudBackupWarning } from './takeCloudBackupWarning';
import { importImage, importPdf } from '../assets/importAsset';
import { searchNotes } from '../search/searchNotes';

const MEGABYTE = 1024 * 1024;

let context;

beforeEach(async () => {
  context = await createPopulatedContext();
  context.services.configuration.platform = 'android';
});

/** Imports an incompressible image that is newer than everything before it. */
function importNewestImage(byteCount) {
  context.services.clock.advanceTime(1000);
  const content = new Uint8Array(createHash('shake128', { outputLength: byteCount }).digest());
  return importImage(
    context,
    context.services.fileStorage.addPickedFile({ fileName: 'a.jpg', content }),
  );
}

function getCloudFile() {
  return context.services.fileStorage.findBytes(CLOUD_BACKUP_PATH);
}

function createNewDevice(cloudFile = getCloudFile()) {
  return createCloudRestoreServices(cloudFile);
}

async function launchApp(services) {
  await restoreCloudBackup(services);
  return openTestContext(services);
}

describe('refreshCloudBackup', () => {
  it('omits the oldest image to stay under 24 MB', async () => {
    const oldestImage = await importNewestImage(8 * MEGABYTE);
    await importNewestImage(8 * MEGABYTE);
    await importNewestImage(8 * MEGABYTE);
    const allPaths = await context.services.fileStorage.listFiles('assets');

    await refreshCloudBackup(context);

    const { services } = await launchApp(await createNewDevice());
    expect(await services.fileStorage.listFiles('assets')).toEqual(
      allPaths.filter((path) => path !== oldestImage.path),
    );
  });

  it('omits only an oversized image, not the older ones', async () => {
    await importNewestImage(100_000);
    await importNewestImage(500_000);

    await refreshCloudBackup(context, 400_000);

    expect(await getDeviceState(context.database, CLOUD_BACKUP_STATUS)).toMatchObject({
      state: 'partial',
      omissions: { imageCount: 1, pdfCount: 0, drawingCount: 0, byteCount: 500_000 },
    });
  });

  it('omits a drawing that does not fit', async () => {
    await refreshCloudBackup(context);
    for (let index = 0; index < 500; index += 1) await insertDrawingRow(context, LAW_KEY);

    await refreshCloudBackup(context, getCloudFile().length + 500);

    const { tables } = await dumpData(await launchApp(await createNewDevice()));
    expect(tables.drawing_elements).toEqual([]);
  });

  it('writes one archive once it knows the size of the text', async () => {
    for (let index = 0; index < 40; index += 1) await importNewestImage(5000);
    await refreshCloudBackup(context, 150_000);
    await importNewestImage(5000);
    const createArchive = jest.spyOn(context.services.archive, 'createArchive');

    await refreshCloudBackup(context, 150_000);

    expect(createArchive).toHaveBeenCalledTimes(1);
  });

  it('leaves room for the text in its first archive', async () => {
    const text = createHash('shake128', { outputLength: 200_000 }).digest().join(' ');
    await saveNoteText(context, LAW_KEY, text);
    for (let index = 0; index < 20; index += 1) await importNewestImage(20_000);
    const createArchive = jest.spyOn(context.services.archive, 'createArchive');

    await refreshCloudBackup(context, 600_000);

    expect(createArchive).toHaveBeenCalledTimes(1);
  });

  it('copies the database without sole use of the app’s connection', async () => {
    const runExclusive = jest.spyOn(context.database, 'runExclusive');

    await refreshCloudBackup(context);

    expect(runExclusive).not.toHaveBeenCalled();
  });

  it('says so when the text alone is too large', async () => {
    await Promise.allSettled([refreshCloudBackup(context, 100)]);

    expect(await getDeviceState(context.database, CLOUD_BACKUP_STATUS)).toEqual({
      state: 'failed',
      userMessage: 'Your notes’ text no longer fits in the 25 MB that Android allows.',
    });
  });

  it('keeps the previous file after a failure', async () => {
    await refreshCloudBackup(context);
    const previousFile = getCloudFile();
    context.services.fileStorage.failures.inject('write', { skipCount: 3 });

    await Promise.allSettled([refreshCloudBackup(context)]);

    expect(getCloudFile()).toBe(previousFile);
  });
});

it('warns once that the cloud backup is incomplete', async () => {
  await importNewestImage(500_000);
  await refreshCloudBackup(context, 400_000);

  const results = [await takeCloudBackupWarning(context), await takeCloudBackupWarning(context)];

  expect(results).toMatchObject([{ state: 'partial' }, null]);
});

describe('restoreCloudBackup', () => {
  beforeEach(async () => {
    await insertDrawingRow(context, LAW_KEY);
    await refreshCloudBackup(context);
  });

  it('restores everything except history on a first launch', async () => {
    const { tables, files } = await dumpData(context);

    const restoredContext = await launchApp(await createNewDevice());

    expect(await dumpData(restoredContext)).toEqual({
      files,
      tables: { ...tables, note_versions: [] },
    });
  });

  it('rebuilds the search index', async () => {
    const restoredContext = await launchApp(await createNewDevice());

    const results = await searchNotes(restoredContext, { query: 'slopes', moduleId: null });

    expect(results).toMatchObject([ECONOMICS_KEY]);
  });

  it('queues an indexed PDF for indexing again', async () => {
    const { database, services } = context;
    const file = services.fileStorage.addPickedFile({
      fileName: 'Slides.pdf',
      content: '%PDF-1.7',
    });
    const asset = await importPdf(context, file);
    await editNote(context, LAW_KEY, createDocument([createAssetNode(asset)]));
    await database.insert(pdfDocuments).values({ assetId: asset.id, pageCount: 1, pageSizes: [] });
    await insertPageTexts(database, asset.id, 0, ['Elasticity']);
    await refreshCloudBackup(context);

    const restoredContext = await launchApp(await createNewDevice());

    expect(await listUnindexedPdfs(restoredContext.database)).toMatchObject([{ id: asset.id }]);
  });

  it('never replaces an existing database', async () => {
    await saveNoteText(context, LAW_KEY, 'Newer than the file');
    await context.database.close();

    const relaunchedContext = await launchApp(context.services);

    expect(await getStoredText(relaunchedContext, LAW_KEY)).toBe('Newer than the file');
  });

  it('completes at the next launch after a full disk', async () => {
    const services = await createNewDevice();
    services.fileStorage.failures.inject('write', { skipCount: 4, error: new Error('ENOSPC') });
    await expect(launchApp(services)).rejects.toMatchObject({ reason: 'diskFull' });

    const { tables } = await dumpData(await launchApp(services));

    expect(tables.notes).toHaveLength(2);
  });

  it('stops the launch for a file from a newer version', async () => {
    const services = await createNewDevice(
      await editBackupDatabase(getCloudFile(), 'PRAGMA user_version = 999'),
    );

    await expect(launchApp(services)).rejects.toMatchObject({ reason: 'newerFormat' });
  });

  it('exports the cloud backup file when the launch stopped before restoring it', async () => {
    const services = await createNewDevice();

    await exportDatabaseFiles(services);

    expect(services.share.sentFiles[0].content).toBe(getCloudFile());
  });

  it('reports no problem after a complete restore', async () => {
    expect(await getCloudRestoreProblem(await launchApp(await createNewDevice()))).toBeNull();
  });

  it('launches without data when the file is damaged', async () => {
    const services = await createNewDevice(getCloudFile().slice(0, 500));

    const { tables } = await dumpData(await launchApp(services));

    expect(tables.notes).toEqual([]);
  });
});
