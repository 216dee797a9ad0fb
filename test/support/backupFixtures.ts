import { unzipSync, zipSync } from 'fflate';

import { updateSettings } from '@/database/settings';
import { CLOUD_BACKUP_PATH } from '@/domain/backup/cloudBackupPath';
import { createDocument, createParagraph } from '@/domain/document/documentContent';
import { createAssetNode } from '@/domain/notes/asset';
import {
  createBackupFile,
  recordBackupSaved,
  sendBackupFile,
} from '@/use-cases/backup/exportBackup';
import { restoreBackup, revertToRestorePoint } from '@/use-cases/backup/restoreBackup';
import { listRestorePoints } from '@/use-cases/backup/restorePoints';
import { stageBackup } from '@/use-cases/backup/stageBackup';
import { editNote } from '@dev/scenarios/editNote';

import { createTestServices } from './createTestContext';
import { createNoteTestContext, ECONOMICS_KEY, importTestImage } from './noteFixtures';

/** Returns a set-up context whose note at `ECONOMICS_KEY` holds `text` and an image. */
export async function createPopulatedContext(text = 'Demand slopes down') {
  const context = await createNoteTestContext();
  await updateSettings(context.database, { isSetupComplete: true });
  const imageNode = createAssetNode(await importTestImage(context));
  await editNote(context, ECONOMICS_KEY, createDocument([createParagraph(text), imageNode]));
  return context;
}

export async function exportBackupBytes(context) {
  const file = await createBackupFile(context);
  await sendBackupFile(context, file);
  await recordBackupSaved(context, file);
  return context.services.share.sentFiles.at(-1).content;
}

export function stageBackupBytes({ services }, content) {
  return stageBackup(
    services,
    services.fileStorage.addPickedFile({ fileName: 'backup.zip', content }).path,
  );
}

export async function restoreBackupBytes(context, content) {
  await restoreBackup(context, await stageBackupBytes(context, content));
}

export async function revertLatestRestore(context) {
  const [restorePoint] = await listRestorePoints(context);
  await revertToRestorePoint(context, restorePoint);
}

/** Returns the services of an Android device that has received `cloudFile` and has never launched. */
export async function createCloudRestoreServices(cloudFile) {
  const services = createTestServices({ platform: 'android' });
  await services.fileStorage.writeFile(CLOUD_BACKUP_PATH, cloudFile);
  return services;
}

/** Returns a valid ZIP in which the entry at `path` lacks its last byte. */
export function truncateBackupEntry(archiveBytes, path) {
  const entries = unzipSync(archiveBytes);
  return zipSync({ ...entries, [path]: entries[path].slice(0, -1) }, { level: 0 });
}

/** Returns the backup after running `sql` on its database. */
export async function editBackupDatabase(archiveBytes, sql) {
  const entries = unzipSync(archiveBytes);
  const { fileStorage, sqlDriver } = createTestServices();
  await fileStorage.writeFile('notes.db', entries['notes.db']);
  const connection = await sqlDriver.openConnection('notes.db');
  for (const script of ['PRAGMA foreign_keys = OFF', 'BEGIN', sql, 'COMMIT']) {
    await connection.executeScript(script);
  }
  await connection.close();
  return zipSync({ ...entries, 'notes.db': fileStorage.getBytes('notes.db') });
}

export function queryRows({ database }, sql, parameters) {
  return database.runExclusive((connection) => connection.executeStatement(sql, parameters));
}

/** Asks SQLite directly, so that it also finds a table that the backup code overlooks. */
export async function listAllTableNames(context) {
  const rows = await queryRows(
    context,
    `SELECT name FROM pragma_table_list
     WHERE schema = 'main' AND type = 'table' AND name NOT GLOB 'sqlite_*' ORDER BY name`,
  );
  return rows.flat();
}

/** Returns every row outside `device_state` and the content of every asset, for comparison. */
export async function dumpData(context) {
  const tables = {};
  for (const name of await listAllTableNames(context)) {
    if (name !== 'device_state') tables[name] = await queryRows(context, `SELECT * FROM "${name}"`);
  }
  const paths = (await queryRows(context, 'SELECT path FROM assets')).flat();
  return { tables, files: paths.map((path) => context.services.fileStorage.findBytes(path)) };
}
