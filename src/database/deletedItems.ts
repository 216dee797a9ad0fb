import { and, eq, inArray, isNotNull, isNull, or } from 'drizzle-orm';
import type { AnySQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { DeletedItemSummary } from '@/domain/deleted-items/deletedItem';
import type { RetainedItem } from '@/domain/deleted-items/retention';
import { formatExamListTitle } from '@/domain/exams/exam';

import type { QueryExecutor } from './Database';
import { exams } from './schema/exams';
import { modules } from './schema/modules';
import { deletedPlanSteps, plans } from './schema/plans';
import { todoOccurrences, todos } from './schema/todos';

/** Each row whose `deletedAt` is set is one deleted item. */
export type DeletedItemTable = SQLiteTable & {
  id: AnySQLiteColumn<{ data: string; notNull: true }>;
  deletedAt: AnySQLiteColumn<{ data: Date }>;
};

export async function listDeletedRows(
  executor: QueryExecutor,
  table: DeletedItemTable,
): Promise<RetainedItem[]> {
  const rows = await executor
    .select({ id: table.id, deletedAt: table.deletedAt })
    .from(table)
    .where(isNotNull(table.deletedAt));
  return rows.flatMap(({ id, deletedAt }) => (deletedAt ? { id, deletedAt } : []));
}

/** Skips a row that has been restored. */
export async function purgeDeletedRows(
  executor: QueryExecutor,
  table: DeletedItemTable,
  ids: string[],
): Promise<void> {
  await executor.delete(table).where(and(inArray(table.id, ids), isNotNull(table.deletedAt)));
}

/** Returns the summaries of a table whose rows belong to no module. */
export function listDeletedTitles(
  executor: QueryExecutor,
  table: DeletedItemTable,
  title: AnySQLiteColumn<{ data: string; notNull: true }>,
): Promise<DeletedItemSummary[]> {
  return executor.select({ id: table.id, title }).from(table).where(isNotNull(table.deletedAt));
}

/** The occurrences that were deleted as "this and later ones" are listed as their first. */
export async function listDeletedTodos(executor: QueryExecutor): Promise<DeletedItemSummary[]> {
  const { deletedWithId } = todoOccurrences;
  const rows = await executor
    .select({ id: todos.id, title: todos.title, moduleId: todos.moduleId, firstId: deletedWithId })
    .from(todos)
    .leftJoin(todoOccurrences, eq(todoOccurrences.todoId, todos.id))
    .where(and(isNotNull(todos.deletedAt), or(isNull(deletedWithId), eq(deletedWithId, todos.id))));
  return rows.map(({ firstId, ...row }) =>
    firstId ? { ...row, title: `${row.title} and later ones` } : row,
  );
}

export async function listDeletedExams(executor: QueryExecutor): Promise<DeletedItemSummary[]> {
  const rows = await executor
    .select({
      id: exams.id,
      name: exams.name,
      module: { title: modules.title },
      moduleId: exams.moduleId,
    })
    .from(exams)
    .innerJoin(modules, eq(modules.id, exams.moduleId))
    .where(isNotNull(exams.deletedAt));
  return rows.map((row) => ({
    id: row.id,
    title: formatExamListTitle(row),
    moduleId: row.moduleId,
  }));
}

export function listDeletedPlans(executor: QueryExecutor): Promise<DeletedItemSummary[]> {
  return executor
    .select({ id: plans.id, title: todos.title, moduleId: todos.moduleId })
    .from(plans)
    .innerJoin(todos, eq(todos.id, plans.todoId))
    .where(and(isNotNull(plans.deletedAt), isNull(todos.deletedAt)));
}

export function listDeletedSteps(executor: QueryExecutor): Promise<DeletedItemSummary[]> {
  return executor
    .select({ id: deletedPlanSteps.id, title: deletedPlanSteps.title, moduleId: todos.moduleId })
    .from(deletedPlanSteps)
    .innerJoin(plans, eq(plans.id, deletedPlanSteps.planId))
    .innerJoin(todos, eq(todos.id, plans.todoId))
    .where(and(isNull(plans.deletedAt), isNull(todos.deletedAt)));
}
