import { subDays } from 'date-fns';

import { deleteUnreferencedAssetRows } from '@/database/assets';

import type { AppContext } from '../AppContext';

/** Deletes each asset that no note, version, drawing or deleted item refers to. */
export async function deleteUnreferencedAssets({ database, services }: AppContext): Promise<void> {
  // A new asset has no reference until the note that shows it is saved.
  const createdBefore = subDays(services.clock.getCurrentTime(), 1);
  await database.runTransaction(async (transaction) => {
    // A failed file deletion rolls the rows back, so the next run retries it.
    for (const path of await deleteUnreferencedAssetRows(transaction, createdBefore)) {
      await services.fileStorage.deleteFile(path);
    }
  });
}
