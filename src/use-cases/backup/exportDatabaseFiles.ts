import { DATABASE_PATH } from '@/database/openDatabase';
import { classifyFailures } from '@/domain/backup/BackupError';
import type { DeviceServices } from '@/services/Services';

/**
 * Sends the database as it is on disk, for recovery when it cannot be opened. The archive includes
 * the write-ahead log, which can hold the latest changes.
 */
export async function exportDatabaseFiles({
  archive,
  fileStorage,
  share,
}: DeviceServices): Promise<void> {
  const directoryPath = DATABASE_PATH.slice(0, DATABASE_PATH.lastIndexOf('/'));
  const archivePath = fileStorage.createTemporaryPath('Notes database.zip');
  await classifyFailures('interrupted', () => archive.createArchive(directoryPath, archivePath));
  await share.sendFile(archivePath, 'application/zip');
}
