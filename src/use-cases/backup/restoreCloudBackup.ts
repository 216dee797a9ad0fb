import { CLOUD_RESTORE_OMISSIONS } from '@/database/backup/backupState';
import { updateAssetPaths } from '@/database/backup/replaceAllTables';
import { runWithSnapshot } from '@/database/backup/snapshots';
import { setDeviceState } from '@/database/deviceState';
import { DATABASE_PATH } from '@/database/openDatabase';
import { BackupError } from '@/domain/backup/BackupError';
import { CLOUD_BACKUP_PATH, UNREADABLE_CLOUD_BACKUP_PATH } from '@/domain/backup/cloudBackupPath';
import { hasOmissions } from '@/domain/backup/omissions';
import { createStepListener, type ProgressListener } from '@/domain/progress';
import type { DeviceServices } from '@/services/Services';

import { copyFilesAtomically, resolveAssetCopies } from './assetFiles';
import { classifyFailures } from './classifyFailures';
import { discardStagedBackup, stageBackup } from './stageBackup';

async function installBackup(
  services: DeviceServices,
  onProgress?: ProgressListener,
): Promise<void> {
  const backup = await stageBackup(services, CLOUD_BACKUP_PATH, {
    onProgress: createStepListener(onProgress, 0, 0.9),
  });
  try {
    const { copies, relocatedAssets } = await resolveAssetCopies(services, backup);
    await copyFilesAtomically(services, copies, {
      onProgress: createStepListener(onProgress, 0.9, 1),
    });
    await runWithSnapshot(services.sqlDriver, backup.snapshotPath, async (snapshot) => {
      await snapshot.runExclusive((connection) => updateAssetPaths(connection, relocatedAssets));
      const omissions = hasOmissions(backup.omissions) ? backup.omissions : null;
      await setDeviceState(snapshot, CLOUD_RESTORE_OMISSIONS, omissions);
    });
    // An earlier launch may have kept a copy and ended before it created a database.
    await services.fileStorage.deleteFile(UNREADABLE_CLOUD_BACKUP_PATH);
    // The database arrives last, so the next launch repeats an interrupted restore.
    await services.fileStorage.moveFile(backup.snapshotPath, DATABASE_PATH);
  } finally {
    await discardStagedBackup(services, backup);
  }
}

/** A transient I/O error is indistinguishable from damage, so an unreadable file is kept for a retry. */
async function installOrKeepBackup(
  services: DeviceServices,
  onProgress?: ProgressListener,
): Promise<void> {
  try {
    await installBackup(services, onProgress);
  } catch (error) {
    const isUnreadable =
      error instanceof BackupError && ['damaged', 'notBackup'].includes(error.reason);
    if (!isUnreadable) throw error;
    services.diagnostics.reportError(error);
    await copyFilesAtomically(services, [
      { sourcePath: CLOUD_BACKUP_PATH, destinationPath: UNREADABLE_CLOUD_BACKUP_PATH },
    ]);
  }
}

/** Returns whether Android's cloud backup file exists and the database does not. */
export async function isCloudRestorePending({ fileStorage }: DeviceServices): Promise<boolean> {
  return (
    (await fileStorage.getFileSize(CLOUD_BACKUP_PATH)) !== null &&
    (await fileStorage.getFileSize(DATABASE_PATH)) === null
  );
}

/** Call it before `openDatabase`. It rejects only for a cause that a retry or an app update can remove. */
export async function restoreCloudBackup(
  services: DeviceServices,
  onProgress?: ProgressListener,
): Promise<void> {
  if (await isCloudRestorePending(services)) {
    await classifyFailures('interrupted', () => installOrKeepBackup(services, onProgress));
  }
}
