import { listAllAssets } from '@/database/backup/backupQueries';
import { CLOUD_BACKUP_BASE_BYTE_COUNT, CLOUD_BACKUP_STATUS } from '@/database/backup/backupState';
import { readLiveDatabase, writeCloudSnapshot } from '@/database/backup/cloudSnapshot';
import {
  getNoteBodyByteCount,
  listDrawingSizes,
  listPdfInkSizes,
} from '@/database/backup/storedSizes';
import type { QueryExecutor } from '@/database/Database';
import { getDeviceState, setDeviceState } from '@/database/deviceState';
import { SNAPSHOT_FILE_NAME } from '@/domain/backup/backupFormat';
import {
  createCloudBackupStatus,
  MAX_CLOUD_BACKUP_BYTE_COUNT,
  type OptionalItem,
  selectOmittedItems,
  sumByteCounts,
} from '@/domain/backup/cloudBackup';
import { CLOUD_BACKUP_PATH } from '@/domain/backup/cloudBackupPath';
import { getUserMessage, UserFacingError } from '@/domain/UserFacingError';
import type { DeviceServices } from '@/services/Services';

import type { AppContext } from '../AppContext';
import { copyAssetsToBackup } from './assetFiles';
import { runBackupOperation, runInTemporaryDirectory } from './runBackupOperation';
import { writeManifest } from './writeBackupDirectory';

/** A low estimate, so that no drawing is omitted needlessly. The archive's real size corrects it. */
const DRAWING_COMPRESSION_RATIO = 0.4;
/** Leaves room for the text written since the previous refresh, so that the first archive fits. */
const BASE_GROWTH_FACTOR = 1.05;
/** A high estimate of the archive's text and planner data, relative to the stored note bodies. */
const BASE_TO_BODY_RATIO = 0.6;

/** Estimates the size of the archive without any optional item. */
async function estimateBaseByteCount(executor: QueryExecutor): Promise<number> {
  const previousByteCount = await getDeviceState(executor, CLOUD_BACKUP_BASE_BYTE_COUNT);
  if (previousByteCount !== null) return previousByteCount * BASE_GROWTH_FACTOR;
  return (await getNoteBodyByteCount(executor)) * BASE_TO_BODY_RATIO;
}

async function listOptionalItems(
  executor: QueryExecutor,
  services: DeviceServices,
): Promise<OptionalItem[]> {
  const inkSizes = [...(await listDrawingSizes(executor)), ...(await listPdfInkSizes(executor))];
  const items: OptionalItem[] = inkSizes.map((drawing) => ({
    ...drawing,
    kind: 'drawing',
    byteCount: Math.ceil(drawing.byteCount * DRAWING_COMPRESSION_RATIO),
  }));
  for (const { id, kind, path, createdAt } of await listAllAssets(executor)) {
    const byteCount = await services.fileStorage.getFileSize(path);
    if (byteCount !== null) items.push({ id, kind, byteCount, changedAt: createdAt });
  }
  return items;
}

/** Writes a backup without history, search text or `omittedItems`, and returns its size in bytes. */
function writeReducedArchive(
  services: DeviceServices,
  omittedItems: OptionalItem[],
  archivePath: string,
): Promise<number> {
  const omittedIds = new Set(
    omittedItems.filter(({ kind }) => kind !== 'drawing').map(({ id }) => id),
  );
  const drawingIds = omittedItems.filter(({ kind }) => kind === 'drawing').map(({ id }) => id);
  return runInTemporaryDirectory(services, async (directoryPath) => {
    const snapshotPath = `${directoryPath}/${SNAPSHOT_FILE_NAME}`;
    await writeManifest(services, directoryPath, {
      omittedDrawingCount: drawingIds.length,
      hasSearchText: false,
    });
    const assets = await writeCloudSnapshot(services.sqlDriver, snapshotPath, drawingIds);
    const assetPaths = assets.filter(({ id }) => !omittedIds.has(id)).map(({ path }) => path);
    await copyAssetsToBackup(services.fileStorage, { directoryPath, assetPaths });
    await services.archive.createArchive(directoryPath, archivePath);
    return (await services.fileStorage.getFileSize(archivePath)) ?? 0;
  });
}

/** Omits more items until the archive fits `maxByteCount`, and returns the omitted ones. */
async function writeArchiveWithinLimit(
  { database, services }: AppContext,
  archivePath: string,
  maxByteCount: number,
): Promise<OptionalItem[]> {
  const { items, baseByteCount } = await runInTemporaryDirectory(services, (directoryPath) =>
    readLiveDatabase(services.sqlDriver, `${directoryPath}/empty.db`, async (executor) => ({
      items: await listOptionalItems(executor, services),
      baseByteCount: await estimateBaseByteCount(executor),
    })),
  );
  let omittedItems = selectOmittedItems(items, maxByteCount - baseByteCount);
  const countIncludedBytes = (): number => sumByteCounts(items) - sumByteCounts(omittedItems);
  let byteCount = await writeReducedArchive(services, omittedItems, archivePath);
  while (byteCount > maxByteCount) {
    if (omittedItems.length === items.length) {
      throw new UserFacingError(
        `byteCount must be at most ${maxByteCount}, received ${byteCount}`,
        {
          userMessage: 'Your notes’ text no longer fits in the 25 MB that Android allows.',
        },
      );
    }
    omittedItems = selectOmittedItems(items, countIncludedBytes() - (byteCount - maxByteCount));
    byteCount = await writeReducedArchive(services, omittedItems, archivePath);
  }
  await setDeviceState(
    database,
    CLOUD_BACKUP_BASE_BYTE_COUNT,
    Math.max(0, byteCount - countIncludedBytes()),
  );
  return omittedItems;
}

/** Rewrites the file that Android backs up and records its status. A failure keeps the previous file. */
export async function refreshCloudBackup(
  context: AppContext,
  maxByteCount = MAX_CLOUD_BACKUP_BYTE_COUNT,
): Promise<void> {
  const { database, services } = context;
  try {
    await runBackupOperation(() =>
      runInTemporaryDirectory(services, async (directoryPath) => {
        const archivePath = `${directoryPath}/backup.zip`;
        const omittedItems = await writeArchiveWithinLimit(context, archivePath, maxByteCount);
        await services.fileStorage.moveFile(archivePath, CLOUD_BACKUP_PATH);
        const status = createCloudBackupStatus(omittedItems, services.clock.getCurrentTime());
        await setDeviceState(database, CLOUD_BACKUP_STATUS, status);
      }),
    );
  } catch (error) {
    await setDeviceState(database, CLOUD_BACKUP_STATUS, {
      state: 'failed',
      userMessage: getUserMessage(error),
    });
    throw error;
  }
}
