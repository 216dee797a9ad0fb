import { and, between, eq, gte, inArray, isNotNull, isNull, or, type SQL, sql } from 'drizzle-orm';

import { addCalendarDays, type CalendarDate, toCalendarDate } from '@/domain/calendar/calendarDate';
import type { Todo } from '@/domain/todos/todo';

import type { QueryExecutor } from './Database';
import { defineQuery } from './defineQuery';
import { exams } from './schema/exams';
import { gradeItems } from './schema/grades';
import { modules } from './schema/modules';
import { todoOccurrences, todos, todoSeries } from './schema/todos';

type TodoRow = typeof todos.$inferSelect;

/** The tables that a query for `Todo` values reads. */
export const TODO_TABLES = [todos, todoOccurrences, todoSeries, modules, exams];

const isScheduled = or(isNull(todoOccurrences.todoId), eq(todoOccurrences.isCancelled, false));

async function selectTodos(executor: QueryExecutor, condition?: SQL): Promise<Todo[]> {
  const rows = await executor
    .select({
      id: todos.id,
      title: todos.title,
      type: todos.type,
      details: todos.details,
      url: todos.url,
      platformName: todos.platformName,
      isCancelled: todos.isCancelled,
      seriesId: todoOccurrences.seriesId,
      repeatRule: todoSeries.repeatRule,
      dueDate: todos.dueDate,
      dueAt: todos.dueAt,
      moduleId: todos.moduleId,
      examId: todos.examId,
      noteId: todos.noteId,
      examStartsAt: exams.startsAt,
      completedAt: todos.completedAt,
    })
    .from(todos)
    .leftJoin(todoOccurrences, eq(todoOccurrences.todoId, todos.id))
    .leftJoin(todoSeries, eq(todoSeries.id, todoOccurrences.seriesId))
    .leftJoin(modules, eq(modules.id, todos.moduleId))
    .leftJoin(
      exams,
      and(eq(exams.id, todos.examId), isNull(exams.deletedAt), eq(exams.isCancelled, false)),
    )
    .where(and(isNull(todos.deletedAt), isNull(modules.deletedAt), isScheduled, condition))
    .orderBy(todos.createdAt);
  // The stored day of a timed deadline belongs to the time zone in which it was saved.
  return rows.map((row) => (row.dueAt ? { ...row, dueDate: toCalendarDate(row.dueAt) } : row));
}

/** Returns null if the to-do or its module is deleted. */
export async function getTodo(executor: QueryExecutor, todoId: string): Promise<Todo | null> {
  const [todo] = await selectTodos(executor, eq(todos.id, todoId));
  return todo ?? null;
}

/** Returns open and completed to-dos, oldest first. */
export function listTodos(
  executor: QueryExecutor,
  { examId, noteId }: { examId?: string; noteId?: string } = {},
): Promise<Todo[]> {
  return selectTodos(
    executor,
    and(
      examId === undefined ? undefined : eq(todos.examId, examId),
      noteId === undefined ? undefined : eq(todos.noteId, noteId),
    ),
  );
}

export function listTodosByIds(
  executor: QueryExecutor,
  todoIds: readonly string[],
): Promise<Todo[]> {
  // One JSON parameter, because SQLite limits the number of parameters.
  const ids = sql`(select value from json_each(${JSON.stringify(todoIds)}))`;
  return selectTodos(executor, inArray(todos.id, ids));
}

/** Returns the open to-dos, and also those completed at or after `completedSince`. */
export function listOpenTodos(executor: QueryExecutor, completedSince?: Date): Promise<Todo[]> {
  return selectTodos(
    executor,
    or(isNull(todos.completedAt), completedSince && gte(todos.completedAt, completedSince)),
  );
}

/** Time zones span 26 hours, so the day of an instant differs between two by at most this. */
const MAX_TIME_ZONE_SHIFT_DAYS = 2;

/** Returns open and completed to-dos due from `startDate` to `endDate` inclusive. */
export async function listTodosDueBetween(
  executor: QueryExecutor,
  startDate: CalendarDate,
  endDate: CalendarDate,
): Promise<Todo[]> {
  const candidates = await selectTodos(
    executor,
    between(
      todos.dueDate,
      addCalendarDays(startDate, -MAX_TIME_ZONE_SHIFT_DAYS),
      addCalendarDays(endDate, MAX_TIME_ZONE_SHIFT_DAYS),
    ),
  );
  return candidates.filter(
    ({ dueDate }) => dueDate !== null && dueDate >= startDate && dueDate <= endDate,
  );
}

/** Returns the open and completed occurrences of every series, omitting those long before `today`. */
export function listCurrentOccurrences(
  executor: QueryExecutor,
  today: CalendarDate,
): Promise<Todo[]> {
  const earliestDate = addCalendarDays(today, -MAX_TIME_ZONE_SHIFT_DAYS);
  return selectTodos(
    executor,
    and(isNotNull(todoOccurrences.seriesId), gte(todos.dueDate, earliestDate)),
  );
}

/** Returns the to-dos that are a grade item's source, alone or through their series. */
export function listWeightedTodos(executor: QueryExecutor): Promise<Todo[]> {
  const sourceIds = executor.select({ id: gradeItems.sourceId }).from(gradeItems);
  return selectTodos(
    executor,
    or(inArray(todos.id, sourceIds), inArray(todoOccurrences.seriesId, sourceIds)),
  );
}

/** Includes deleted to-dos, so that one restored later still agrees with its checkbox. */
export function listNoteLinks(
  executor: QueryExecutor,
  noteId: string,
): Promise<Pick<TodoRow, 'id' | 'isCheckedInNote' | 'completedAt'>[]> {
  return executor
    .select({
      id: todos.id,
      isCheckedInNote: todos.isCheckedInNote,
      completedAt: todos.completedAt,
    })
    .from(todos)
    .where(eq(todos.noteId, noteId));
}

/** Returns whether the to-do is completed, or null if it is unknown or already linked to a note. */
export async function linkTodoToNote(
  executor: QueryExecutor,
  todoId: string,
  noteId: string,
): Promise<boolean | null> {
  const [row] = await executor
    .update(todos)
    .set({ noteId, isCheckedInNote: isNotNull(todos.completedAt) })
    .where(and(eq(todos.id, todoId), isNull(todos.noteId)))
    .returning({ isCompleted: todos.isCheckedInNote });
  return row?.isCompleted ?? null;
}

/** Moves the note's linked to-dos, except those that the student gave another module. */
export async function moveLinkedTodos(
  executor: QueryExecutor,
  note: { id: string; moduleId: string },
  targetModuleId: string,
): Promise<void> {
  await executor
    .update(todos)
    .set({ moduleId: targetModuleId })
    .where(and(eq(todos.noteId, note.id), eq(todos.moduleId, note.moduleId)));
}

export async function insertTodo(
  executor: QueryExecutor,
  row: typeof todos.$inferInsert,
): Promise<void> {
  await executor.insert(todos).values(row);
}

/** A deleted to-do with `row.id` keeps its other fields. */
export async function insertOrRestoreTodo(
  executor: QueryExecutor,
  row: typeof todos.$inferInsert,
): Promise<void> {
  const { dueDate, dueAt, moduleId } = row;
  await executor
    .insert(todos)
    .values(row)
    .onConflictDoUpdate({
      target: todos.id,
      set: { dueDate, dueAt, moduleId, isCancelled: false, deletedAt: null },
    });
}

export async function updateTodo(
  executor: QueryExecutor,
  todoId: string,
  changes: Partial<Omit<TodoRow, 'id' | 'completedAt'>>,
): Promise<void> {
  await executor.update(todos).set(changes).where(eq(todos.id, todoId));
}

export async function setTodosDeletedAt(
  executor: QueryExecutor,
  todoIds: readonly string[],
  deletedAt: Date | null,
): Promise<void> {
  await executor.update(todos).set({ deletedAt }).where(inArray(todos.id, todoIds));
}

/** The only update of `completedAt`. A to-do that is already completed keeps its completion time. */
export async function updateTodoCompletion(
  executor: QueryExecutor,
  todoId: string,
  isCompleted: boolean,
  now: Date,
): Promise<void> {
  await executor
    .update(todos)
    .set({ completedAt: isCompleted ? now : null })
    .where(and(eq(todos.id, todoId), isCompleted ? isNull(todos.completedAt) : undefined));
}

export const noteTodosQuery = defineQuery(
  TODO_TABLES,
  async ({ database }, noteId: string | null | undefined) =>
    noteId ? listTodos(database, { noteId }) : [],
);

/** Includes deleted to-dos, which `listTodosByIds` omits. */
export const todoTitlesQuery = defineQuery(
  [todos],
  async ({ database }): Promise<Pick<Todo, 'id' | 'title'>[]> => {
    // One JSON value is read several times faster than thousands of short rows.
    const json = sql<string>`json_group_array(json_object('id', ${todos.id}, 'title', ${todos.title}))`;
    const [row] = await database.select({ json }).from(todos);
    return row ? JSON.parse(row.json) : [];
  },
);

export const todoQuery = defineQuery(
  TODO_TABLES,
  async ({ database }, todoId: string | undefined) => (todoId ? getTodo(database, todoId) : null),
);
