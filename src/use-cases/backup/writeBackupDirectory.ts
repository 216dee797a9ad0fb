import { listAssetPaths } from '@/database/backup/backupQueries';
import { eraseDeviceState, runWithSnapshot, writeSnapshot } from '@/database/backup/snapshots';
import {
  MANIFEST_FILE_NAME,
  serializeManifest,
  SNAPSHOT_FILE_NAME,
} from '@/domain/backup/backupFormat';
import type { ProgressListener } from '@/services/ArchiveService';

import type { AppContext } from '../AppContext';
import { copyAssetsToBackup } from './copyAssets';

/** Writes an unpacked backup of `database`. `assetPaths` defaults to every asset in it. */
export async function writeBackupDirectory(
  { database, services }: Pick<AppContext, 'database' | 'services'>,
  directoryPath: string,
  { assetPaths, onProgress }: { assetPaths?: string[]; onProgress?: ProgressListener },
): Promise<void> {
  const { clock, configuration, fileStorage, sqlDriver } = services;
  const manifest = serializeManifest(clock.getCurrentTime(), configuration.version);
  await fileStorage.writeFile(`${directoryPath}/${MANIFEST_FILE_NAME}`, manifest);

  const snapshotPath = `${directoryPath}/${SNAPSHOT_FILE_NAME}`;
  await writeSnapshot(database, snapshotPath);
  await runWithSnapshot(sqlDriver, snapshotPath, async (snapshot) => {
    await eraseDeviceState(snapshot);
    await copyAssetsToBackup(fileStorage, {
      directoryPath,
      assetPaths: assetPaths ?? (await listAssetPaths(snapshot)),
      onProgress,
    });
  });
}
