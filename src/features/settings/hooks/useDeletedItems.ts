import { deviceState } from '@/database/schema/settings';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { DELETED_ITEM_KINDS } from '@/use-cases/deleted-items/deletedItemKinds';
import { type DeletedItem, listDeletedItems } from '@/use-cases/deleted-items/deletedItems';

export function useDeletedItems(): DeletedItem[] | undefined {
  return useDatabaseQuery({
    key: ['deletedItems'],
    // Each foreground records the clock in `deviceState`, which re-evaluates expiry.
    tables: [deviceState, ...DELETED_ITEM_KINDS.map(({ table }) => table)],
    read: listDeletedItems,
  });
}
