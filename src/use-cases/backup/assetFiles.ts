import { countContents, listAllAssets } from '@/database/backup/backupQueries';
import { defineQuery } from '@/database/defineQuery';
import { NOTE_SUMMARY_TABLES } from '@/database/notes';
import { assets, noteAssets } from '@/database/schema/assets';
import { exams } from '@/database/schema/exams';
import { plans } from '@/database/schema/plans';
import { todos } from '@/database/schema/todos';
import type { BackupContents } from '@/domain/backup/backupFormat';
import type { Asset } from '@/domain/notes/asset';
import type { FileStorage } from '@/services/FileStorage';
import type { DeviceServices } from '@/services/Services';

import type { AppContext } from '../AppContext';
import { runInTemporaryDirectory } from './runBackupOperation';
import { forEachAsSubtask, type TaskOptions } from '../runInTimeSlices';

interface FileCopy {
  sourcePath: string;
  destinationPath: string;
}

interface AssetRestorePlan {
  copies: FileCopy[];
  /** The assets whose own path holds a different file on this device, each with its new path. */
  relocatedAssets: Pick<Asset, 'id' | 'path'>[];
}

/** Returns the ids of the assets whose file at `pathPrefix + path` is absent or has the wrong size. */
export async function findMissingAssetIds(
  fileStorage: FileStorage,
  assets: Asset[],
  pathPrefix = '',
): Promise<Set<string>> {
  const missingIds = new Set<string>();
  for (const { id, path, byteCount } of assets) {
    if ((await fileStorage.getFileSize(pathPrefix + path)) !== byteCount) missingIds.add(id);
  }
  return missingIds;
}

export async function countCurrentContents({
  database,
  services,
}: AppContext): Promise<BackupContents> {
  const assets = await listAllAssets(database);
  return countContents(database, await findMissingAssetIds(services.fileStorage, assets));
}

/** Skips an asset that has no file, as after a partial cloud restore. */
export async function copyAssetsToBackup(
  fileStorage: FileStorage,
  { directoryPath, assetPaths }: { directoryPath: string; assetPaths: string[] },
  task: TaskOptions = {},
): Promise<void> {
  await forEachAsSubtask(assetPaths, task, async (path) => {
    if ((await fileStorage.getFileSize(path)) !== null) {
      await fileStorage.copyFile(path, `${directoryPath}/${path}`);
    }
  });
  if (assetPaths.length === 0) task.onProgress?.(1);
}

/**
 * Chooses an unused destination for each file that the device lacks. An asset's content never
 * changes, so a file that has the asset's path and size needs no copy.
 */
export async function resolveAssetCopies(
  { fileStorage, idGenerator }: DeviceServices,
  backup: { directoryPath: string; intactAssets: Asset[] },
): Promise<AssetRestorePlan> {
  const plan: AssetRestorePlan = { copies: [], relocatedAssets: [] };
  for (const { id, path, byteCount } of backup.intactAssets) {
    const sourcePath = `${backup.directoryPath}/${path}`;
    const existingByteCount = await fileStorage.getFileSize(path);
    if (existingByteCount === null) {
      plan.copies.push({ sourcePath, destinationPath: path });
    } else if (existingByteCount !== byteCount) {
      const destinationPath = `assets/${idGenerator.createId()}${path.slice(path.lastIndexOf('.'))}`;
      plan.copies.push({ sourcePath, destinationPath });
      plan.relocatedAssets.push({ id, path: destinationPath });
    }
  }
  return plan;
}

/** Copies through a temporary file, so that an interruption leaves no partial file at a destination. */
export function copyFilesAtomically(
  services: DeviceServices,
  copies: FileCopy[],
  task: TaskOptions = {},
): Promise<void> {
  return runInTemporaryDirectory(services, async (directoryPath) => {
    const temporaryPath = `${directoryPath}/copy`;
    await forEachAsSubtask(copies, task, async ({ sourcePath, destinationPath }) => {
      await services.fileStorage.copyFile(sourcePath, temporaryPath);
      await services.fileStorage.moveFile(temporaryPath, destinationPath);
    });
  });
}

export const currentContentsQuery = defineQuery(
  [...NOTE_SUMMARY_TABLES, assets, noteAssets, todos, exams, plans],
  countCurrentContents,
);
