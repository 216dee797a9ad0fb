import { countContents, getStoredByteCount, listAssetPaths } from '@/database/backup/backupQueries';
import { RESTORE_ASSET_PATHS, UNDO_POINT, type UndoPoint } from '@/database/backup/backupState';
import { subscribeToBackupTables } from '@/database/backup/backupTables';
import { replaceAllTables } from '@/database/backup/replaceAllTables';
import { runWithSnapshot } from '@/database/backup/snapshots';
import { getDeviceState, setDeviceState } from '@/database/deviceState';
import { getSettings, recordFirstLaunch } from '@/database/settings';
import { assertFreeSpace } from '@/domain/backup/BackupError';
import type { ProgressListener } from '@/services/ArchiveService';

import type { AppContext } from '../AppContext';
import { copyAssetsFromBackup } from './copyAssets';
import { cleanUpRestoreFiles, getUnusedUndoDirectory } from './restoreFiles';
import { runBackupOperation, scaleProgress } from './runBackupOperation';
import { readBackupDirectory, type StagedBackup } from './stageBackup';
import { writeBackupDirectory } from './writeBackupDirectory';
import { runWithShareLock } from '../share-intake/runWithShareLock';

/** Copies the current data aside. Returns `null` before set-up, when there is none. */
async function createUndoPoint(
  context: AppContext,
  onProgress: ProgressListener,
): Promise<UndoPoint | null> {
  const { database, services } = context;
  if (!(await getSettings(database)).isSetupComplete) return null;

  const directoryPath = getUnusedUndoDirectory(await getDeviceState(database, UNDO_POINT));
  const contents = await countContents(database);
  await services.fileStorage.deleteDirectory(directoryPath);
  await writeBackupDirectory(context, directoryPath, { onProgress });
  return { directoryPath, contents, createdAtMs: services.clock.getCurrentTime().getTime() };
}

/** Returns `false` and replaces nothing if a write, such as a timetable sync, is missing from the undo point. */
async function tryReplaceTables(
  context: AppContext,
  snapshotPath: string,
  onProgress: ProgressListener,
): Promise<boolean> {
  let hasChanged = false;
  const unsubscribe = await subscribeToBackupTables(context.database, () => {
    hasChanged = true;
  });
  try {
    const undoPoint = await createUndoPoint(context, onProgress);
    return await context.database.runExclusive(async (connection) => {
      if (hasChanged) return false;
      await replaceAllTables(connection, snapshotPath, undoPoint);
      return true;
    });
  } finally {
    unsubscribe();
  }
}

/** The first launch decides the legacy entitlement, which a newer backup must not take away. */
async function copyFirstLaunchToBackup(
  { database, services }: AppContext,
  { snapshotPath }: StagedBackup,
): Promise<void> {
  const { firstLaunchAt } = await getSettings(database);
  if (firstLaunchAt === null) return;
  await runWithSnapshot(services.sqlDriver, snapshotPath, (snapshot) =>
    recordFirstLaunch(snapshot, firstLaunchAt),
  );
}

/** Every step before `replaceAllTables` only adds files, so a failure leaves the current data whole. */
async function replaceData(
  context: AppContext,
  backup: StagedBackup,
  onProgress?: ProgressListener,
): Promise<void> {
  const { database, services } = context;
  const requiredByteCount = backup.byteCount + (await getStoredByteCount(database));
  assertFreeSpace(requiredByteCount, await services.fileStorage.getFreeByteCount());

  await copyFirstLaunchToBackup(context, backup);
  const currentAssetPaths = await listAssetPaths(database);
  await setDeviceState(database, RESTORE_ASSET_PATHS, [...currentAssetPaths, ...backup.assetPaths]);
  await copyAssetsFromBackup(services.fileStorage, {
    ...backup,
    onProgress: scaleProgress(onProgress, 0, 0.4),
  });
  let isReplaced = false;
  while (!isReplaced) {
    isReplaced = await tryReplaceTables(
      context,
      backup.snapshotPath,
      scaleProgress(onProgress, 0.4, 0.8),
    );
  }
  onProgress?.(1);
}

/** Replaces the current data with `backup`, and keeps the replaced data for `undoRestore`. */
export async function restoreBackup(
  context: AppContext,
  backup: StagedBackup,
  onProgress?: ProgressListener,
): Promise<void> {
  const { openNote } = context;
  try {
    await runBackupOperation(() =>
      openNote.runWithNotesUnloaded('all', async () => {
        await openNote.close();
        await runWithShareLock(context, () => replaceData(context, backup, onProgress));
      }),
    );
  } finally {
    await cleanUpRestoreFiles(context);
  }
}

/** Restores the data that the latest restore replaced. Calling it again reverses that. */
export async function undoRestore(
  context: AppContext,
  onProgress?: ProgressListener,
): Promise<void> {
  const backup = await runBackupOperation(async () => {
    const undoPoint = await getDeviceState(context.database, UNDO_POINT);
    if (!undoPoint) throw new Error('No undo point exists');
    return readBackupDirectory(context.services, undoPoint.directoryPath);
  });
  await restoreBackup(context, backup, onProgress);
}
