import { and, eq, isNotNull, isNull, lt } from 'drizzle-orm';

import type { DeletedItem } from '@/domain/deleted-items/deletedItem';
import type { DocumentNode } from '@/domain/document/noteDocument';
import { getDeletedNodeTitle } from '@/domain/notes/describeDeletedNodes';
import { formatNotePreview } from '@/domain/notes/formatNoteSummary';

import type { QueryExecutor } from './Database';
import { listDeletedNotes } from './notes';
import { listDeletedPlans } from './plans';
import { exams } from './schema/exams';
import { modules } from './schema/modules';
import { notes, undoEntries } from './schema/notes';
import { plans } from './schema/plans';
import { todos } from './schema/todos';
import { listUndoEntries } from './undoEntries';

const TABLES_BY_KIND = {
  node: undoEntries,
  note: notes,
  plan: plans,
  todo: todos,
  exam: exams,
  module: modules,
};

export const DELETED_ITEM_TABLES = Object.values(TABLES_BY_KIND);

interface DeletedRow {
  id: string;
  moduleId?: string | null;
  weekId?: string;
  node?: DocumentNode;
  deletedAt: Date | null;
}

function convertRows<Row extends DeletedRow>(
  kind: DeletedItem['kind'],
  rows: Row[],
  getTitle: (row: Row) => string,
): DeletedItem[] {
  return rows.flatMap((row) => {
    const { id, moduleId = null, weekId = null, node, deletedAt } = row;
    return deletedAt ? { kind, id, title: getTitle(row), node, moduleId, weekId, deletedAt } : [];
  });
}

/** Returns the latest deletion first. The items of a deleted module are hidden with it. */
export async function listDeletedItems(executor: QueryExecutor): Promise<DeletedItem[]> {
  const moduleRows = await executor.select().from(modules).where(isNotNull(modules.deletedAt));
  const todoRows = await executor
    .select({
      id: todos.id,
      title: todos.title,
      moduleId: todos.moduleId,
      deletedAt: todos.deletedAt,
    })
    .from(todos)
    .leftJoin(modules, eq(modules.id, todos.moduleId))
    .where(and(isNotNull(todos.deletedAt), isNull(modules.deletedAt)));
  const examRows = await executor
    .select({
      id: exams.id,
      moduleTitle: modules.title,
      moduleId: exams.moduleId,
      deletedAt: exams.deletedAt,
    })
    .from(exams)
    .innerJoin(modules, eq(modules.id, exams.moduleId))
    .where(and(isNotNull(exams.deletedAt), isNull(modules.deletedAt)));
  const planRows = (await listDeletedPlans(executor)).map((plan) => ({
    ...plan,
    moduleId: plan.module?.id,
  }));

  return [
    ...convertRows('module', moduleRows, ({ title }) => title),
    ...convertRows('note', await listDeletedNotes(executor), formatNotePreview),
    ...convertRows('node', await listUndoEntries(executor), ({ node }) =>
      getDeletedNodeTitle(node),
    ),
    ...convertRows('todo', todoRows, ({ title }) => title),
    ...convertRows('exam', examRows, ({ moduleTitle }) => moduleTitle),
    ...convertRows('plan', planRows, ({ title }) => title),
  ].sort((left, right) => right.deletedAt.getTime() - left.deletedAt.getTime());
}

/** Does nothing if the item has been restored. */
export async function purgeItem(executor: QueryExecutor, { kind, id }: DeletedItem): Promise<void> {
  const table = TABLES_BY_KIND[kind];
  await executor.delete(table).where(and(eq(table.id, id), isNotNull(table.deletedAt)));
}

export async function purgeItemsDeletedBefore(
  executor: QueryExecutor,
  cutoff: Date,
): Promise<void> {
  for (const table of DELETED_ITEM_TABLES)
    await executor.delete(table).where(lt(table.deletedAt, cutoff));
}
