import { listAssetPaths } from '@/database/backup/backupQueries';
import { eraseDeviceState, runWithSnapshot, writeSnapshot } from '@/database/backup/snapshots';
import {
  type Manifest,
  MANIFEST_FILE_NAME,
  serializeManifest,
  SNAPSHOT_FILE_NAME,
} from '@/domain/backup/backupFormat';
import type { DeviceServices } from '@/services/Services';

import type { AppContext } from '../AppContext';
import { copyAssetsToBackup } from './assetFiles';
import type { TaskOptions } from '../runInTimeSlices';

export function writeManifest(
  { clock, configuration, fileStorage }: DeviceServices,
  directoryPath: string,
  fields: Omit<Manifest, 'createdAt'>,
): Promise<void> {
  const manifest = serializeManifest(
    { createdAt: clock.getCurrentTime(), ...fields },
    configuration.version,
  );
  return fileStorage.writeFile(`${directoryPath}/${MANIFEST_FILE_NAME}`, manifest);
}

/** Writes an unpacked backup of `database`. */
export async function writeBackupDirectory(
  { database, services }: AppContext,
  directoryPath: string,
  task: TaskOptions = {},
): Promise<void> {
  await writeManifest(services, directoryPath, { omittedDrawingCount: 0, hasSearchText: true });
  const snapshotPath = `${directoryPath}/${SNAPSHOT_FILE_NAME}`;
  await writeSnapshot(database, snapshotPath);
  await runWithSnapshot(services.sqlDriver, snapshotPath, async (snapshot) => {
    await eraseDeviceState(snapshot);
    const assetPaths = await listAssetPaths(snapshot);
    await copyAssetsToBackup(services.fileStorage, { directoryPath, assetPaths }, task);
  });
}
