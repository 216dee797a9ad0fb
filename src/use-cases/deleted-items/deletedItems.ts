import { purgeItem, purgeItemsDeletedBefore } from '@/database/deletedItems';
import { type DeletedItem, getRetentionCutoff } from '@/domain/deleted-items/deletedItem';

import type { AppContext } from '../AppContext';
import { deleteUnreferencedAssets } from '../assets/deleteUnreferencedAssets';
import { restoreExam } from '../exams/deleteExam';
import { restoreModule } from '../modules/deleteModule';
import { restoreNote } from '../notes/deleteNote';
import { restoreUndoEntry } from '../notes/restoreUndoEntry';
import { restorePlan } from '../planning/deletePlan';
import { restoreTodo } from '../todos/editTodos';

const RESTORE_FUNCTIONS: Record<
  DeletedItem['kind'],
  (context: AppContext, id: string) => Promise<void>
> = {
  module: restoreModule,
  note: restoreNote,
  node: restoreUndoEntry,
  todo: restoreTodo,
  exam: restoreExam,
  plan: restorePlan,
};

export function restoreDeletedItem(context: AppContext, { kind, id }: DeletedItem): Promise<void> {
  return RESTORE_FUNCTIONS[kind](context, id);
}

export async function purgeDeletedItems(
  context: AppContext,
  items: readonly DeletedItem[],
): Promise<void> {
  await context.database.runTransaction(async (transaction) => {
    for (const item of items) await purgeItem(transaction, item);
  });
  await deleteUnreferencedAssets(context);
}

export async function purgeExpiredItems(context: AppContext): Promise<void> {
  const cutoff = getRetentionCutoff(context.services.clock.getCurrentTime());
  await context.database.runTransaction((transaction) =>
    purgeItemsDeletedBefore(transaction, cutoff),
  );
  await deleteUnreferencedAssets(context);
}
