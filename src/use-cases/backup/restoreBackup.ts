import { getStoredByteCount, listAssetPaths } from '@/database/backup/backupQueries';
import {
  CLOUD_BACKUP_BASE_BYTE_COUNT,
  CLOUD_RESTORE_OMISSIONS,
  RESTORE_ASSET_PATHS,
  RESTORE_POINTS,
  type RestorePoint,
} from '@/database/backup/backupState';
import { subscribeToBackupTables } from '@/database/backup/backupTables';
import { replaceAllTables, type TableReplacement } from '@/database/backup/replaceAllTables';
import { runWithSnapshot } from '@/database/backup/snapshots';
import { getDeviceState, setDeviceState } from '@/database/deviceState';
import { IS_DIAGNOSTICS_ENABLED } from '@/database/diagnosticsState';
import { getSettings, recordFirstLaunch } from '@/database/settings';
import { assertFreeSpace } from '@/domain/backup/BackupError';

import type { AppContext } from '../AppContext';
import { copyFilesAtomically, resolveAssetCopies } from './assetFiles';
import { cleanUpRestoreFiles } from './restoreFiles';
import { writeRestorePoint } from './restorePoints';
import { runBackupOperation } from './runBackupOperation';
import { readBackupDirectory, type StagedBackup } from './stageBackup';
import { applyDiagnosticsPreference } from '../diagnostics/diagnosticsPreference';
import { createSubtask, type TaskOptions, throwIfAborted } from '../runInTimeSlices';

export interface RestoreOptions extends TaskOptions {
  /** Called when the replacement of the tables starts. From then on `signal` is ignored. */
  onReplacementStart?: () => void;
}

/** Returns the stored restore points after one for the current data. Before set-up there is no data. */
async function prependRestorePoint(
  context: AppContext,
  task: TaskOptions,
): Promise<RestorePoint[]> {
  const restorePoints = await getDeviceState(context.database, RESTORE_POINTS);
  if (!(await getSettings(context.database)).isSetupComplete) return restorePoints;
  return [await writeRestorePoint(context, task), ...restorePoints];
}

/** Returns `false` and replaces nothing if a write, such as a timetable sync, is missing from the restore point. */
async function tryReplaceTables(
  context: AppContext,
  replacement: TableReplacement,
  task: RestoreOptions,
): Promise<boolean> {
  let hasChanged = false;
  const unsubscribe = await subscribeToBackupTables(context.database, () => {
    hasChanged = true;
  });
  try {
    const deviceStateValues = {
      ...replacement.deviceStateValues,
      [RESTORE_POINTS.key]: await prependRestorePoint(context, createSubtask(task, 0.4, 0.8)),
    };
    return await context.database.runExclusive(async (connection) => {
      throwIfAborted(task);
      if (hasChanged) return false;
      task.onReplacementStart?.();
      await replaceAllTables(connection, { ...replacement, deviceStateValues });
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

/** Every step before `replaceAllTables` only adds files, so a failure or cancellation leaves the current data whole. */
async function replaceData(
  context: AppContext,
  backup: StagedBackup,
  task: RestoreOptions,
): Promise<void> {
  const { database, services } = context;
  const requiredByteCount = backup.byteCount + (await getStoredByteCount(database));
  assertFreeSpace(requiredByteCount, await services.fileStorage.getFreeByteCount());

  await copyFirstLaunchToBackup(context, backup);
  const { copies, relocatedAssets } = await resolveAssetCopies(services, backup);
  await setDeviceState(database, RESTORE_ASSET_PATHS, [
    ...(await getDeviceState(database, RESTORE_ASSET_PATHS)),
    ...(await listAssetPaths(database)),
    ...copies.map(({ destinationPath }) => destinationPath),
  ]);
  await copyFilesAtomically(services, copies, createSubtask(task, 0, 0.4));

  const deviceStateValues = {
    [CLOUD_BACKUP_BASE_BYTE_COUNT.key]: null,
    [CLOUD_RESTORE_OMISSIONS.key]: null,
    ...(!backup.isDiagnosticsEnabled && { [IS_DIAGNOSTICS_ENABLED.key]: false }),
  };
  const replacement = { snapshotPath: backup.snapshotPath, relocatedAssets, deviceStateValues };
  let isReplaced = false;
  while (!isReplaced) {
    isReplaced = await tryReplaceTables(context, replacement, task);
  }
  // The data has been replaced, so a failure from here on must not reject.
  await applyDiagnosticsPreference(context).catch(services.diagnostics.reportError);
  task.onProgress?.(1);
}

/** Replaces the current data with `backup`, and keeps the replaced data as a restore point. */
export async function restoreBackup(
  context: AppContext,
  backup: StagedBackup,
  task: RestoreOptions = {},
): Promise<void> {
  const { noteSessions } = context;
  try {
    await runBackupOperation(() =>
      noteSessions.runWithNotesUnloaded('all', async () => {
        await noteSessions.close();
        await context.shareIntake.appendMutex.runExclusive(() =>
          replaceData(context, backup, task),
        );
      }),
    );
  } finally {
    await cleanUpRestoreFiles(context);
  }
}

/** A restore like any other: it keeps the data that it replaces, and `restorePoint` remains. */
export async function revertToRestorePoint(
  context: AppContext,
  restorePoint: RestorePoint,
  task: RestoreOptions = {},
): Promise<void> {
  const backup = await runBackupOperation(() =>
    readBackupDirectory(context.services, restorePoint.directoryPath, { signal: task.signal }),
  );
  await restoreBackup(context, backup, task);
}
