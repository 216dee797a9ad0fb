import type { QueryExecutor } from '@/database/Database';
import { defineQuery } from '@/database/defineQuery';
import { listDeletedRows, purgeDeletedRows } from '@/database/deletedItems';
import { filterUnexpiredItems, recordRetentionCheck } from '@/database/retention';
import { assets, noteAssets } from '@/database/schema/assets';
import { drawingElements } from '@/database/schema/drawings';
import { modules } from '@/database/schema/modules';
import { deviceState } from '@/database/schema/settings';
import { todoOccurrences } from '@/database/schema/todos';
import { writeInChunks } from '@/database/writeInChunks';
import { groupByKey } from '@/domain/collections';
import type { DeletedItemSummary } from '@/domain/deleted-items/deletedItem';
import type { RetainedItem } from '@/domain/deleted-items/retention';

import type { AppContext } from '../AppContext';
import { DELETED_ITEM_KINDS, type DeletedItemKind } from './deletedItemKinds';
import { deleteUnreferencedAssets } from './deleteUnreferencedAssets';

interface DeletedRow extends RetainedItem {
  kind: DeletedItemKind;
}

export interface DeletedItem extends DeletedRow, DeletedItemSummary {
  expiresAt: Date;
}

async function listAllDeletedRows(executor: QueryExecutor): Promise<DeletedRow[]> {
  const rows: DeletedRow[] = [];
  for (const kind of DELETED_ITEM_KINDS) {
    for (const row of await listDeletedRows(executor, kind.table)) rows.push({ ...row, kind });
  }
  return rows;
}

/** The items of a deleted module are hidden with it. */
async function getSummariesById(executor: QueryExecutor): Promise<Map<string, DeletedItemSummary>> {
  const deletedModuleIds = new Set((await listDeletedRows(executor, modules)).map(({ id }) => id));
  const summariesById = new Map<string, DeletedItemSummary>();
  for (const kind of DELETED_ITEM_KINDS) {
    for (const summary of await kind.listSummaries(executor)) {
      const isHidden = summary.moduleId && deletedModuleIds.has(summary.moduleId);
      if (!isHidden) summariesById.set(summary.id, summary);
    }
  }
  return summariesById;
}

/** Returns the items that can be restored, the last to expire first. */
export async function listDeletedItems({ database, services }: AppContext): Promise<DeletedItem[]> {
  const rows = await filterUnexpiredItems(database, {
    scope: 'deletedItems',
    items: await listAllDeletedRows(database),
    now: services.clock.getCurrentTime(),
  });
  const summariesById = await getSummariesById(database);
  return rows
    .flatMap((row) => {
      const summary = summariesById.get(row.id);
      return summary ? { ...summary, ...row } : [];
    })
    .sort((first, second) => second.expiresAt.getTime() - first.expiresAt.getTime());
}

/** `hasReplacedItem` is true if another item was deleted in exchange, such as a newer plan. */
export async function restoreDeletedItem(
  context: AppContext,
  { kind, id }: DeletedItem,
): Promise<{ hasReplacedItem: boolean }> {
  const previousRows = await listDeletedRows(context.database, kind.table);
  const previousIds = new Set(previousRows.map((row) => row.id));
  await kind.restoreItem(context, id);
  const rows = await listDeletedRows(context.database, kind.table);
  return { hasReplacedItem: rows.some((row) => !previousIds.has(row.id)) };
}

async function purgeRows(transaction: QueryExecutor, rows: readonly DeletedRow[]): Promise<void> {
  for (const [kind, kindRows] of groupByKey(rows, (row) => row.kind)) {
    await writeInChunks(kindRows, async (chunk) => {
      const ids = chunk.map(({ id }) => id);
      await purgeDeletedRows(transaction, kind.table, ids);
      await kind.purgeDependents?.(transaction, ids);
    });
  }
}

export async function purgeDeletedItems(
  context: AppContext,
  items: readonly DeletedItem[],
): Promise<void> {
  await context.database.runTransaction((transaction) => purgeRows(transaction, items));
  await deleteUnreferencedAssets(context);
}

export async function purgeExpiredItems(context: AppContext): Promise<void> {
  await context.database.runTransaction(async (transaction) => {
    const purgeableRows = await recordRetentionCheck(transaction, {
      scope: 'deletedItems',
      items: await listAllDeletedRows(transaction),
      now: context.services.clock.getCurrentTime(),
    });
    await purgeRows(transaction, purgeableRows);
  });
  await deleteUnreferencedAssets(context);
}

// Each foreground records the clock in `deviceState`, which re-evaluates expiry.
export const deletedItemsQuery = defineQuery(
  [
    deviceState,
    drawingElements,
    assets,
    noteAssets,
    todoOccurrences,
    ...DELETED_ITEM_KINDS.map(({ table }) => table),
  ],
  listDeletedItems,
);
