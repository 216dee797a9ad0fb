import { addDays } from 'date-fns/addDays';

import { listAssetPaths } from '@/database/backup/backupQueries';
import { RESTORE_ASSET_PATHS, UNDO_POINT, type UndoPoint } from '@/database/backup/backupState';
import { getDeviceState, setDeviceState } from '@/database/deviceState';

import type { AppContext } from '../AppContext';
import { runBackupOperation } from './runBackupOperation';

export const UNDO_RETENTION_DAYS = 30;

/** A restore writes to the directory that is not in use, so a failure keeps the earlier undo point. */
const UNDO_DIRECTORIES = ['restore-undo/a', 'restore-undo/b'] as const;

export function getUndoExpiry({ createdAtMs }: UndoPoint): Date {
  return addDays(createdAtMs, UNDO_RETENTION_DAYS);
}

export function getUnusedUndoDirectory(undoPoint: UndoPoint | null): string {
  const [firstDirectory, secondDirectory] = UNDO_DIRECTORIES;
  return undoPoint?.directoryPath === firstDirectory ? secondDirectory : firstDirectory;
}

async function deleteOrphanedAssetFiles({ database, services }: AppContext): Promise<void> {
  const candidatePaths = await getDeviceState(database, RESTORE_ASSET_PATHS);
  if (candidatePaths.length === 0) return;

  const referencedPaths = new Set(await listAssetPaths(database));
  for (const path of candidatePaths) {
    if (!referencedPaths.has(path)) await services.fileStorage.deleteFile(path);
  }
  await setDeviceState(database, RESTORE_ASSET_PATHS, []);
}

async function deleteUnusedUndoDirectories({ database, services }: AppContext): Promise<void> {
  let undoPoint = await getDeviceState(database, UNDO_POINT);
  if (undoPoint && getUndoExpiry(undoPoint) <= services.clock.getCurrentTime()) {
    undoPoint = null;
    await setDeviceState(database, UNDO_POINT, null);
  }
  for (const directoryPath of UNDO_DIRECTORIES) {
    if (directoryPath !== undoPoint?.directoryPath)
      await services.fileStorage.deleteDirectory(directoryPath);
  }
}

/**
 * Deletes the files that a finished, failed or interrupted restore no longer needs. It runs after
 * each restore and at launch, so it reports a failure instead of rejecting.
 */
export function cleanUpRestoreFiles(context: AppContext): Promise<void> {
  return runBackupOperation(async () => {
    await deleteUnusedUndoDirectories(context);
    await deleteOrphanedAssetFiles(context);
  }).catch((error: unknown) => context.services.diagnostics.reportError(error));
}
