import { DATABASE_PATH } from '@/database/openDatabase';
import { BackupError, classifyFailures } from '@/domain/backup/BackupError';
import { CLOUD_BACKUP_PATH } from '@/domain/backup/cloudBackupPath';
import type { DeviceServices } from '@/services/Services';

import { copyAssetsFromBackup } from './copyAssets';
import { discardStagedBackup, stageBackup } from './stageBackup';

async function installBackup(services: DeviceServices): Promise<void> {
  const backup = await stageBackup(services, CLOUD_BACKUP_PATH);
  try {
    await copyAssetsFromBackup(services.fileStorage, backup);
    // The database arrives last, so the next launch repeats an interrupted restore.
    await services.fileStorage.moveFile(backup.snapshotPath, DATABASE_PATH);
  } finally {
    await discardStagedBackup(services, backup);
  }
}

/**
 * Restores Android's cloud backup file if it exists and the database does not. Call it before
 * `openDatabase`. It rejects only for a cause that a retry or an app update can remove.
 */
export async function restoreCloudBackup(services: DeviceServices): Promise<void> {
  const { diagnostics, fileStorage } = services;
  if ((await fileStorage.getFileSize(CLOUD_BACKUP_PATH)) === null) return;
  if ((await fileStorage.getFileSize(DATABASE_PATH)) !== null) return;

  try {
    await classifyFailures('interrupted', () => installBackup(services));
  } catch (error) {
    const isUnreadable =
      error instanceof BackupError && ['damaged', 'notBackup'].includes(error.reason);
    if (!isUnreadable) throw error;
    diagnostics.reportError(error);
  }
}
