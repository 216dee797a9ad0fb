import { DATABASE_PATH } from '@/database/openDatabase';
import { CLOUD_BACKUP_PATH } from '@/domain/backup/cloudBackupPath';
import type { DeviceServices } from '@/services/Services';

import { classifyFailures } from './classifyFailures';
import { isCloudRestorePending } from './restoreCloudBackup';

/**
 * Sends the database as it is on disk, for recovery when it cannot be opened. The archive includes
 * the write-ahead log, which can hold the latest changes. Until a cloud restore has finished, the
 * only database is in the cloud backup file, so that is sent instead.
 */
export async function exportDatabaseFiles(services: DeviceServices): Promise<void> {
  const { archive, fileStorage, share } = services;
  if (await isCloudRestorePending(services)) {
    await share.sendFile(CLOUD_BACKUP_PATH, 'application/zip');
    return;
  }

  const directoryPath = DATABASE_PATH.slice(0, DATABASE_PATH.lastIndexOf('/'));
  const archivePath = fileStorage.createTemporaryPath('Notes database.zip');
  await classifyFailures('interrupted', () => archive.createArchive(directoryPath, archivePath));
  await share.sendFile(archivePath, 'application/zip');
}
