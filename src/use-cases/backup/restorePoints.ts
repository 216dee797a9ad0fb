import { getStoredByteCount } from '@/database/backup/backupQueries';
import { RESTORE_POINTS, type RestorePoint } from '@/database/backup/backupState';
import type { QueryExecutor } from '@/database/Database';
import { defineQuery } from '@/database/defineQuery';
import { getDeviceState, setDeviceState } from '@/database/deviceState';
import { filterUnexpiredItems, recordRetentionCheck } from '@/database/retention';
import { deviceState } from '@/database/schema/settings';
import type { RetainedItem } from '@/domain/deleted-items/retention';

import type { AppContext } from '../AppContext';
import { countCurrentContents } from './assetFiles';
import { runBackupOperation } from './runBackupOperation';
import { writeBackupDirectory } from './writeBackupDirectory';
import type { TaskOptions } from '../runInTimeSlices';

/** Holds one subdirectory for each restore point. */
const RESTORE_POINTS_DIRECTORY = 'restore-undo';

export type ListedRestorePoint = RestorePoint & { expiresAt: Date };

async function listRetainedItems(
  executor: QueryExecutor,
): Promise<(RestorePoint & RetainedItem)[]> {
  return (await getDeviceState(executor, RESTORE_POINTS)).map((restorePoint) => ({
    ...restorePoint,
    id: restorePoint.directoryPath,
    deletedAt: new Date(restorePoint.createdAtMs),
  }));
}

/** Returns the restore points that have not expired, newest first. */
export async function listRestorePoints({
  database,
  services,
}: AppContext): Promise<ListedRestorePoint[]> {
  return filterUnexpiredItems(database, {
    scope: 'restorePoints',
    items: await listRetainedItems(database),
    now: services.clock.getCurrentTime(),
  });
}

/** Copies the current data to a new directory. The caller adds the result to `RESTORE_POINTS`. */
export async function writeRestorePoint(
  context: AppContext,
  task: TaskOptions,
): Promise<RestorePoint> {
  const { clock, idGenerator } = context.services;
  const directoryPath = `${RESTORE_POINTS_DIRECTORY}/${idGenerator.createId()}`;
  await writeBackupDirectory(context, directoryPath, task);
  return {
    directoryPath,
    createdAtMs: clock.getCurrentTime().getTime(),
    contents: await countCurrentContents(context),
    byteCount: await getStoredByteCount(context.database),
  };
}

/** Removes `purgedPoints` from the stored list, then deletes every directory that is not in it. */
async function purgeRestorePoints(
  { database, services }: AppContext,
  purgedPoints: RestorePoint[],
): Promise<void> {
  const purgedPaths = purgedPoints.map(({ directoryPath }) => directoryPath);
  const remainingPoints = (await getDeviceState(database, RESTORE_POINTS)).filter(
    ({ directoryPath }) => !purgedPaths.includes(directoryPath),
  );
  if (purgedPoints.length > 0) await setDeviceState(database, RESTORE_POINTS, remainingPoints);

  const unusedPaths = new Set(await services.fileStorage.listChildPaths(RESTORE_POINTS_DIRECTORY));
  for (const { directoryPath } of remainingPoints) unusedPaths.delete(directoryPath);
  for (const path of unusedPaths) await services.fileStorage.deleteDirectory(path);
}

/** Also deletes the directory of a restore that did not finish. Call it in a backup operation. */
export async function purgeExpiredRestorePoints(context: AppContext): Promise<void> {
  const expiredPoints = await recordRetentionCheck(context.database, {
    scope: 'restorePoints',
    items: await listRetainedItems(context.database),
    now: context.services.clock.getCurrentTime(),
  });
  await purgeRestorePoints(context, expiredPoints);
}

export function deleteRestorePoint(context: AppContext, restorePoint: RestorePoint): Promise<void> {
  return runBackupOperation(() => purgeRestorePoints(context, [restorePoint]));
}

export const restorePointsQuery = defineQuery([deviceState], listRestorePoints);
