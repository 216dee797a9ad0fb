import { DELETED_ITEM_TABLES, listDeletedItems } from '@/database/deletedItems';
import type { DeletedItem } from '@/domain/deleted-items/deletedItem';
import { useDatabaseQuery } from '@/features/app-data';

export function useDeletedItems(): DeletedItem[] | undefined {
  return useDatabaseQuery({
    key: ['deletedItems'],
    tables: DELETED_ITEM_TABLES,
    read: ({ database }) => listDeletedItems(database),
  });
}
