import { countContents, getStoredByteCount, listAssetPaths } from '@/database/backup/backupQueries';
import { runWithSnapshot, validateSnapshot } from '@/database/backup/snapshots';
import { assertFreeSpace, BackupError, classifyFailures } from '@/domain/backup/BackupError';
import {
  assertAssetPath,
  type BackupContents,
  MANIFEST_FILE_NAME,
  parseManifest,
  SNAPSHOT_FILE_NAME,
} from '@/domain/backup/backupFormat';
import type { ProgressListener } from '@/services/ArchiveService';
import type { DeviceServices } from '@/services/Services';

import { deleteTemporaryDirectory, runBackupOperation, scaleProgress } from './runBackupOperation';

/** The first two bytes of a ZIP file: "PK". */
const ZIP_SIGNATURE = [0x50, 0x4b];

/** An unpacked backup that has been validated and migrated. */
export interface StagedBackup {
  directoryPath: string;
  snapshotPath: string;
  assetPaths: string[];
  /** The size of the database and the assets. */
  byteCount: number;
  createdAt: Date;
  contents: BackupContents;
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

/** Validates and migrates the unpacked backup at `directoryPath`. */
export async function readBackupDirectory(
  { fileStorage, sqlDriver }: DeviceServices,
  directoryPath: string,
): Promise<StagedBackup> {
  const manifest = await fileStorage.readText(`${directoryPath}/${MANIFEST_FILE_NAME}`);
  const { createdAt } = await classifyFailures('notBackup', async () =>
    parseManifest(JSON.parse(manifest)),
  );

  return classifyFailures('damaged', async () => {
    const snapshotPath = `${directoryPath}/${SNAPSHOT_FILE_NAME}`;
    await validateSnapshot(sqlDriver, snapshotPath);
    const summary = await runWithSnapshot(sqlDriver, snapshotPath, async (snapshot) => ({
      assetPaths: await listAssetPaths(snapshot),
      byteCount: await getStoredByteCount(snapshot),
      contents: await countContents(snapshot),
    }));
    summary.assetPaths.forEach(assertAssetPath);
    return { directoryPath, snapshotPath, createdAt, ...summary };
  });
}

/** Unpacks and checks the backup at `archivePath`, without touching the current data. */
export async function stageBackup(
  services: DeviceServices,
  archivePath: string,
  onProgress?: ProgressListener,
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
        archive.extractArchive(archivePath, directoryPath, scaleProgress(onProgress, 0, 0.9)),
      );
      return readBackupDirectory(services, await findBackupRoot(services, directoryPath));
    });
  } catch (error) {
    await deleteTemporaryDirectory(services, directoryPath);
    throw error;
  }
}

export function discardStagedBackup(services: DeviceServices, backup: StagedBackup): Promise<void> {
  return runBackupOperation(() => deleteTemporaryDirectory(services, backup.directoryPath));
}
