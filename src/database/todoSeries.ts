import {
  and,
  eq,
  exists,
  getTableColumns,
  gte,
  inArray,
  isNotNull,
  isNull,
  notInArray,
  type SQL,
  sql,
} from 'drizzle-orm';

import type { CalendarDate } from '@/domain/calendar/calendarDate';
import { isSameDeadline } from '@/domain/todos/deadline';
import type { Occurrence } from '@/domain/todos/matchOccurrences';
import type { DatedDeadline } from '@/domain/todos/todo';

import type { QueryExecutor } from './Database';
import { modules } from './schema/modules';
import { plans } from './schema/plans';
import { todoOccurrences, todos, todoSeries } from './schema/todos';

export type TodoSeries = typeof todoSeries.$inferSelect;

/** Returns the series that repeat from `startDate` or later, without those of deleted modules. */
export function listRepeatingSeries(
  executor: QueryExecutor,
  startDate: CalendarDate,
): Promise<TodoSeries[]> {
  return executor
    .select(getTableColumns(todoSeries))
    .from(todoSeries)
    .leftJoin(modules, eq(modules.id, todoSeries.moduleId))
    .where(
      and(
        isNotNull(todoSeries.repeatRule),
        gte(todoSeries.startDate, startDate),
        isNull(modules.deletedAt),
      ),
    );
}

export async function insertSeries(executor: QueryExecutor, series: TodoSeries): Promise<void> {
  await executor.insert(todoSeries).values(series);
}

export async function updateSeries(
  executor: QueryExecutor,
  seriesId: string,
  changes: Partial<TodoSeries>,
): Promise<TodoSeries> {
  const [series] = await executor
    .update(todoSeries)
    .set(changes)
    .where(eq(todoSeries.id, seriesId))
    .returning();
  if (!series) throw new Error(`No series has id ${seriesId}`);
  return series;
}

/** Returns every occurrence in time order, including cancelled, deleted and purged ones. */
export async function listOccurrences(
  executor: QueryExecutor,
  seriesId: string,
): Promise<Occurrence[]> {
  const planIds = executor.select({ id: plans.id }).from(plans).where(eq(plans.todoId, todos.id));
  const rows = await executor
    .select({
      occurrence: todoOccurrences,
      series: todoSeries,
      todo: todos,
      hasPlan: exists(planIds).mapWith(Boolean),
    })
    .from(todoOccurrences)
    .innerJoin(todoSeries, eq(todoSeries.id, todoOccurrences.seriesId))
    .leftJoin(todos, eq(todos.id, todoOccurrences.todoId))
    .where(eq(todoOccurrences.seriesId, seriesId))
    .orderBy(todoOccurrences.scheduledDate, sql`${todoOccurrences}.rowid`);

  return rows.map(({ occurrence, series, todo, hasPlan }) => {
    const scheduled = { dueDate: occurrence.scheduledDate, dueAt: occurrence.scheduledAt };
    const isRescheduled = todo !== null && !isSameDeadline(todo, scheduled);
    const isOpen = todo !== null && todo.completedAt === null && todo.deletedAt === null;
    const isEdited = todo?.title !== series.title || todo.details !== series.details;
    return {
      todoId: occurrence.todoId,
      scheduled,
      isCancelled: occurrence.isCancelled,
      isRescheduled,
      isModified: !isOpen || isEdited || isRescheduled || hasPlan || todo.noteId !== null,
      endsSeries: occurrence.deletedWithId !== null,
    };
  });
}

/** Makes the to-do an occurrence that is not cancelled and that its rule schedules at `deadline`. */
export async function upsertOccurrence(
  executor: QueryExecutor,
  ids: { todoId: string; seriesId: string },
  { dueDate, dueAt }: DatedDeadline,
): Promise<void> {
  const set = { scheduledDate: dueDate, scheduledAt: dueAt, isCancelled: false };
  await executor
    .insert(todoOccurrences)
    .values({ ...ids, ...set })
    .onConflictDoUpdate({ target: todoOccurrences.todoId, set });
}

export async function cancelOccurrences(executor: QueryExecutor, todoIds: string[]): Promise<void> {
  if (todoIds.length === 0) return;
  await executor
    .update(todoOccurrences)
    .set({ isCancelled: true })
    .where(inArray(todoOccurrences.todoId, todoIds));
}

/** Deletes those of `todoIds` that are not yet deleted, as one item with the id `firstTodoId`. */
export async function deleteOccurrences(
  transaction: QueryExecutor,
  { firstTodoId, todoIds }: { firstTodoId: string; todoIds: string[] },
  deletedAt: Date,
): Promise<void> {
  const deletedRows = await transaction
    .update(todos)
    .set({ deletedAt })
    .where(and(inArray(todos.id, todoIds), isNull(todos.deletedAt)))
    .returning({ id: todos.id });
  const deletedIds = deletedRows.map(({ id }) => id);
  await transaction
    .update(todoOccurrences)
    .set({ deletedWithId: firstTodoId })
    .where(inArray(todoOccurrences.todoId, deletedIds));
}

function isDeletedWith(executor: QueryExecutor, firstTodoIds: string[]): SQL {
  const todoIds = executor
    .select({ id: todoOccurrences.todoId })
    .from(todoOccurrences)
    .where(inArray(todoOccurrences.deletedWithId, firstTodoIds));
  return inArray(todos.id, todoIds);
}

export async function restoreOccurrences(
  transaction: QueryExecutor,
  firstTodoId: string,
): Promise<void> {
  await transaction
    .update(todos)
    .set({ deletedAt: null })
    .where(isDeletedWith(transaction, [firstTodoId]));
  await transaction
    .update(todoOccurrences)
    .set({ deletedWithId: null })
    .where(eq(todoOccurrences.deletedWithId, firstTodoId));
}

/** Purges the occurrences that were deleted with `firstTodoIds`, and any series left without one. */
export async function purgeOccurrences(
  transaction: QueryExecutor,
  firstTodoIds: string[],
): Promise<void> {
  await transaction.delete(todos).where(isDeletedWith(transaction, firstTodoIds));
  const usedSeriesIds = transaction
    .select({ id: todoOccurrences.seriesId })
    .from(todoOccurrences)
    .innerJoin(todos, eq(todos.id, todoOccurrences.todoId));
  await transaction.delete(todoSeries).where(notInArray(todoSeries.id, usedSeriesIds));
}
