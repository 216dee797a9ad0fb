import {
  countContents,
  getStoredByteCount,
  listAllAssets,
  listVisibleAssets,
} from '@/database/backup/backupQueries';
import { rebuildSearchText } from '@/database/backup/rebuildSearchText';
import { runWithSnapshot, validateSnapshot } from '@/database/backup/snapshots';
import type { QueryExecutor } from '@/database/Database';
import { getDeviceState } from '@/database/deviceState';
import { IS_DIAGNOSTICS_ENABLED } from '@/database/diagnosticsState';
import { assertFreeSpace, BackupError } from '@/domain/backup/BackupError';
import {
  assertAssetPath,
  type BackupContents,
  MANIFEST_FILE_NAME,
  parseManifest,
  SNAPSHOT_FILE_NAME,
} from '@/domain/backup/backupFormat';
import { countByKind, type Omissions } from '@/domain/backup/omissions';
import type { Asset } from '@/domain/notes/asset';
import { createStepListener } from '@/domain/progress';
import type { FileStorage } from '@/services/FileStorage';
import type { DeviceServices } from '@/services/Services';

import { findMissingAssetIds } from './assetFiles';
import { classifyFailures } from './classifyFailures';
import { deleteTemporaryDirectory, runBackupOperation } from './runBackupOperation';
import { createSubtask, type TaskOptions, throwIfAborted } from '../runInTimeSlices';

/** The first two bytes of a ZIP file: "PK". */
const ZIP_SIGNATURE = [0x50, 0x4b];

/** An unpacked backup that has been validated and migrated. */
export interface StagedBackup {
  directoryPath: string;
  snapshotPath: string;
  /** The assets whose file has the size that their row states. No other file is restored. */
  intactAssets: Asset[];
  /** The size of the database and the assets. */
  byteCount: number;
  createdAt: Date;
  contents: BackupContents;
  omissions: Omissions;
  isDiagnosticsEnabled: boolean;
}

async function readUnpackedSize(
  { archive, fileStorage }: DeviceServices,
  archivePath: string,
): Promise<number> {
  const header = await fileStorage.readBytes(archivePath, {
    offset: 0,
    byteCount: ZIP_SIGNATURE.length,
  });
  if (!header.every((byte, index) => byte === ZIP_SIGNATURE[index])) {
    throw new BackupError('notBackup', 'The file has no ZIP signature');
  }
  return classifyFailures('damaged', () => archive.getUncompressedSize(archivePath));
}

/** A backup that was unzipped and zipped again on a computer has its files inside a directory. */
async function findBackupRoot(
  { fileStorage }: DeviceServices,
  directoryPath: string,
): Promise<string> {
  const suffix = `/${MANIFEST_FILE_NAME}`;
  const paths = await fileStorage.listFiles(directoryPath);
  const [manifestPath, ...otherPaths] = paths.filter((path) => path.endsWith(suffix));
  if (manifestPath === undefined || otherPaths.length > 0) {
    throw new BackupError(
      'notBackup',
      `The archive must contain exactly one ${MANIFEST_FILE_NAME}`,
    );
  }
  return manifestPath.slice(0, -suffix.length);
}

async function inspectSnapshot(
  fileStorage: FileStorage,
  snapshot: QueryExecutor,
  directoryPath: string,
): Promise<Omit<StagedBackup, 'directoryPath' | 'snapshotPath' | 'createdAt'>> {
  const assets = await listAllAssets(snapshot);
  for (const { path } of assets) assertAssetPath(path);
  const missingIds = await findMissingAssetIds(fileStorage, assets, `${directoryPath}/`);
  const visibleAssets = await listVisibleAssets(snapshot);
  return {
    intactAssets: assets.filter(({ id }) => !missingIds.has(id)),
    omissions: countByKind(visibleAssets.filter(({ id }) => missingIds.has(id))),
    byteCount: await getStoredByteCount(snapshot),
    contents: await countContents(snapshot, missingIds),
    isDiagnosticsEnabled: await getDeviceState(snapshot, IS_DIAGNOSTICS_ENABLED),
  };
}

/** Validates and migrates the unpacked backup at `directoryPath`. */
export async function readBackupDirectory(
  { fileStorage, sqlDriver }: DeviceServices,
  directoryPath: string,
  task: TaskOptions = {},
): Promise<StagedBackup> {
  const manifest = await fileStorage.readText(`${directoryPath}/${MANIFEST_FILE_NAME}`);
  const { createdAt, omittedDrawingCount, hasSearchText } = await classifyFailures(
    'notBackup',
    async () => parseManifest(JSON.parse(manifest)),
  );

  // Called after each rewritten row, so throwing rolls back the migration that is running.
  function onProgress(fraction: number): void {
    throwIfAborted(task);
    task.onProgress?.(fraction);
  }

  return classifyFailures('damaged', async () => {
    const snapshotPath = `${directoryPath}/${SNAPSHOT_FILE_NAME}`;
    await validateSnapshot(sqlDriver, snapshotPath);
    const summary = await runWithSnapshot(
      sqlDriver,
      snapshotPath,
      async (snapshot) => {
        if (!hasSearchText) {
          await snapshot.runTransaction((transaction) =>
            rebuildSearchText(transaction, createStepListener(onProgress, 0.5, 1)),
          );
        }
        return inspectSnapshot(fileStorage, snapshot, directoryPath);
      },
      createStepListener(onProgress, 0, 0.5),
    );
    throwIfAborted(task);
    const omissions = { ...summary.omissions, drawingCount: omittedDrawingCount };
    return { ...summary, directoryPath, snapshotPath, createdAt, omissions };
  });
}

/** Unpacks and checks the backup at `archivePath`, without touching the current data. */
export async function stageBackup(
  services: DeviceServices,
  archivePath: string,
  task: TaskOptions = {},
): Promise<StagedBackup> {
  const { archive, fileStorage } = services;
  const directoryPath = fileStorage.createTemporaryPath('restore');
  try {
    return await classifyFailures('interrupted', async () => {
      assertFreeSpace(
        await readUnpackedSize(services, archivePath),
        await fileStorage.getFreeByteCount(),
      );
      await classifyFailures('damaged', () =>
        archive
          .extractArchive(archivePath, directoryPath, createSubtask(task, 0, 0.5))
          .finally(() => throwIfAborted(task)),
      );
      const rootPath = await findBackupRoot(services, directoryPath);
      return readBackupDirectory(services, rootPath, createSubtask(task, 0.5, 1));
    });
  } catch (error) {
    await deleteTemporaryDirectory(services, directoryPath);
    throw error;
  }
}

export function discardStagedBackup(services: DeviceServices, backup: StagedBackup): Promise<void> {
  return runBackupOperation(() => deleteTemporaryDirectory(services, backup.directoryPath));
}
