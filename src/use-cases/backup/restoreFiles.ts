import { listAssetPaths } from '@/database/backup/backupQueries';
import { RESTORE_ASSET_PATHS } from '@/database/backup/backupState';
import { getDeviceState, setDeviceState } from '@/database/deviceState';

import type { AppContext } from '../AppContext';
import { purgeExpiredRestorePoints } from './restorePoints';
import { runBackupOperation } from './runBackupOperation';

async function deleteOrphanedAssetFiles({ database, services }: AppContext): Promise<void> {
  const candidatePaths = await getDeviceState(database, RESTORE_ASSET_PATHS);
  if (candidatePaths.length === 0) return;

  const referencedPaths = new Set(await listAssetPaths(database));
  for (const path of candidatePaths) {
    if (!referencedPaths.has(path)) await services.fileStorage.deleteFile(path);
  }
  await setDeviceState(database, RESTORE_ASSET_PATHS, []);
}

/**
 * Deletes the files that a finished, failed or interrupted restore no longer needs. It runs after
 * each restore and on each foreground, so it reports a failure instead of rejecting.
 */
export function cleanUpRestoreFiles(context: AppContext): Promise<void> {
  return runBackupOperation(async () => {
    await purgeExpiredRestorePoints(context);
    await deleteOrphanedAssetFiles(context);
  }).catch(context.services.diagnostics.reportError);
}
