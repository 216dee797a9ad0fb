import { subDays } from 'date-fns/subDays';

import { deleteUnreferencedAssetRows } from '@/database/assets';

import type { AppContext } from '../AppContext';
import { runBackupOperation } from '../backup/runBackupOperation';

/** Deletes each asset that no note, version, drawing, deleted item or note in memory refers to. */
export function deleteUnreferencedAssets({
  database,
  services,
  noteSessions,
  pageImageCache,
}: AppContext): Promise<void> {
  // A new asset has no reference until the note that shows it is saved.
  const createdBefore = subDays(services.clock.getCurrentTime(), 1);
  // A running restore keeps an existing file instead of copying it, and adds its reference last.
  return runBackupOperation(() =>
    database.runTransaction(async (transaction) => {
      const retainedIds = noteSessions.listAssetIds();
      const assets = await deleteUnreferencedAssetRows(transaction, createdBefore, retainedIds);
      // A failed file deletion rolls the rows back, so the next run retries it.
      for (const { id, kind, path } of assets) {
        if (kind === 'pdf') await pageImageCache.deleteAssetImages(id);
        await services.fileStorage.deleteFile(path);
      }
    }),
  );
}
