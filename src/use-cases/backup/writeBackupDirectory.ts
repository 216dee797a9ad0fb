import { listAssetPaths } from '@/database/backup/backupQueries';
import { eraseDeviceState, runWithSnapshot, writeSnapshot } from '@/database/backup/snapshots';
import {
  MANIFEST_FILE_NAME,
  serializeManifest,
  SNAPSHOT_FILE_NAME,
} from '@/domain/backup/backupFormat';
import type { ProgressListener } from '@/services/ArchiveService';

import type { AppContext } from '../AppContext';
import { copyAssetsToBackup } from './assetFiles';

interface BackupDirectoryOptions {
  /** Defaults to every asset in the database. */
  assetPaths?: string[];
  omittedDrawingCount?: number;
  onProgress?: ProgressListener;
}

/** Writes an unpacked backup of `database`. */
export async function writeBackupDirectory(
  { database, services }: Pick<AppContext, 'database' | 'services'>,
  directoryPath: string,
  { assetPaths, omittedDrawingCount = 0, onProgress }: BackupDirectoryOptions,
): Promise<void> {
  const { clock, configuration, fileStorage, sqlDriver } = services;
  const manifest = serializeManifest(
    { createdAt: clock.getCurrentTime(), omittedDrawingCount },
    configuration.version,
  );
  await fileStorage.writeFile(`${directoryPath}/${MANIFEST_FILE_NAME}`, manifest);

  const snapshotPath = `${directoryPath}/${SNAPSHOT_FILE_NAME}`;
  await writeSnapshot(database, snapshotPath);
  await runWithSnapshot(sqlDriver, snapshotPath, async (snapshot) => {
    await eraseDeviceState(snapshot);
    await copyAssetsToBackup(
      fileStorage,
      {
        directoryPath,
        assetPaths: assetPaths ?? (await listAssetPaths(snapshot)),
      },
      onProgress,
    );
  });
}
