import { listAllAssets, listDrawingSizes, listPdfInkSizes } from '@/database/backup/backupQueries';
import { CLOUD_BACKUP_STATUS } from '@/database/backup/backupState';
import {
  deleteAllVersions,
  deleteDrawings,
  deletePdfIndex,
  runWithSnapshot,
  writeSnapshot,
} from '@/database/backup/snapshots';
import { setDeviceState } from '@/database/deviceState';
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

import type { AppContext } from '../AppContext';
import { runBackupOperation, runInTemporaryDirectory } from './runBackupOperation';
import { writeBackupDirectory } from './writeBackupDirectory';

/** A low estimate, so that no drawing is omitted needlessly. The archive's real size corrects it. */
const DRAWING_COMPRESSION_RATIO = 0.4;

async function listOptionalItems({ database, services }: AppContext): Promise<OptionalItem[]> {
  const inkSizes = [...(await listDrawingSizes(database)), ...(await listPdfInkSizes(database))];
  const items: OptionalItem[] = inkSizes.map((drawing) => ({
    ...drawing,
    kind: 'drawing',
    byteCount: Math.ceil(drawing.byteCount * DRAWING_COMPRESSION_RATIO),
  }));
  for (const { id, kind, path, createdAt } of await listAllAssets(database)) {
    const byteCount = await services.fileStorage.getFileSize(path);
    if (byteCount !== null) items.push({ id, kind, byteCount, changedAt: createdAt });
  }
  return items;
}

/** Writes a backup without history, the PDF index or `omittedItems`, and returns its size in bytes. */
function writeReducedArchive(
  { database, services }: AppContext,
  omittedItems: OptionalItem[],
  archivePath: string,
): Promise<number> {
  const omittedIds = new Set(
    omittedItems.filter(({ kind }) => kind !== 'drawing').map(({ id }) => id),
  );
  const drawingIds = omittedItems.filter(({ kind }) => kind === 'drawing').map(({ id }) => id);
  return runInTemporaryDirectory(services, async (workingPath) => {
    const snapshotPath = `${workingPath}/${SNAPSHOT_FILE_NAME}`;
    const directoryPath = `${workingPath}/unpacked`;
    await writeSnapshot(database, snapshotPath);
    await runWithSnapshot(services.sqlDriver, snapshotPath, async (snapshot) => {
      await deleteAllVersions(snapshot);
      await deletePdfIndex(snapshot);
      await deleteDrawings(snapshot, drawingIds);
      const assets = (await listAllAssets(snapshot)).filter(({ id }) => !omittedIds.has(id));
      const assetPaths = assets.map(({ path }) => path);
      await writeBackupDirectory({ database: snapshot, services }, directoryPath, {
        assetPaths,
        omittedDrawingCount: drawingIds.length,
      });
    });
    await services.archive.createArchive(directoryPath, archivePath);
    return (await services.fileStorage.getFileSize(archivePath)) ?? 0;
  });
}

/** Omits more items until the archive fits `maxByteCount`, and returns the omitted ones. */
async function writeArchiveWithinLimit(
  context: AppContext,
  archivePath: string,
  maxByteCount: number,
): Promise<OptionalItem[]> {
  const items = await listOptionalItems(context);
  let omittedItems = selectOmittedItems(items, maxByteCount);
  let byteCount = await writeReducedArchive(context, omittedItems, archivePath);
  while (byteCount > maxByteCount) {
    if (omittedItems.length === items.length) {
      throw new UserFacingError(
        `byteCount must be at most ${maxByteCount}, received ${byteCount}`,
        {
          userMessage: 'Your notes’ text no longer fits in the 25 MB that Android allows.',
        },
      );
    }
    const includedByteCount = sumByteCounts(items) - sumByteCounts(omittedItems);
    omittedItems = selectOmittedItems(items, includedByteCount - (byteCount - maxByteCount));
    byteCount = await writeReducedArchive(context, omittedItems, archivePath);
  }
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
