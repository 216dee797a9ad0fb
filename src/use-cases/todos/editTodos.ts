import type { QueryExecutor } from '@/database/Database';
import { getTodo, insertTodo, setTodosDeletedAt, updateTodo } from '@/database/todos';
import { restoreOccurrences } from '@/database/todoSeries';
import { isSameDeadline } from '@/domain/todos/deadline';
import { type Deadline, type TodoInput, validateTodoInput } from '@/domain/todos/todo';

import type { AppContext } from '../AppContext';
import { startSeries } from './editSeries';

/** The checkbox in a note that a new to-do is made from. */
export interface SourceCheckbox {
  isCompleted?: boolean;
}

/** Returns the id of the new to-do, which is the first occurrence if it repeats. */
export async function addTodo(
  { database, services }: AppContext,
  input: TodoInput,
  checkbox: SourceCheckbox = {},
): Promise<string> {
  const id = services.idGenerator.createId();
  const now = services.clock.getCurrentTime();
  await database.runTransaction(async (transaction) => {
    await insertTodo(transaction, {
      ...validateTodoInput(input),
      id,
      createdAt: now,
      completedAt: checkbox.isCompleted ? now : null,
    });
    if (input.repeatRule) await startSeries(transaction, services, id, input);
  });
  return id;
}

/** A new deadline reinstates a cancelled to-do. */
async function saveChanges(
  transaction: QueryExecutor,
  todoId: string,
  changes: Deadline,
): Promise<void> {
  const todo = await getTodo(transaction, todoId);
  const isCancelled = todo ? todo.isCancelled && isSameDeadline(todo, changes) : undefined;
  await updateTodo(transaction, todoId, { ...changes, isCancelled });
}

/** Edits one to-do, also within a series. A `repeatRule` starts a series if it has none. */
export async function editTodo(
  { database, services }: AppContext,
  todoId: string,
  input: TodoInput,
): Promise<void> {
  await database.runTransaction(async (transaction) => {
    await saveChanges(transaction, todoId, validateTodoInput(input));
    if (input.repeatRule && (await getTodo(transaction, todoId))?.seriesId === null) {
      await startSeries(transaction, services, todoId, input);
    }
  });
}

export function setTodoDeadline(
  { database }: AppContext,
  todoId: string,
  { dueDate, dueAt }: Deadline,
): Promise<void> {
  return database.runTransaction((transaction) =>
    saveChanges(transaction, todoId, { dueDate, dueAt }),
  );
}

export function deleteTodo({ database, services }: AppContext, todoId: string): Promise<void> {
  return updateTodo(database, todoId, { deletedAt: services.clock.getCurrentTime() });
}

export function restoreTodo({ database }: AppContext, todoId: string): Promise<void> {
  return database.runTransaction(async (transaction) => {
    await updateTodo(transaction, todoId, { deletedAt: null });
    await restoreOccurrences(transaction, todoId);
  });
}

/** Each becomes its own item in Recently deleted. A series that they belong to continues. */
export function deleteTodos(
  { database, services }: AppContext,
  todoIds: readonly string[],
): Promise<void> {
  return setTodosDeletedAt(database, todoIds, services.clock.getCurrentTime());
}

export function restoreTodos({ database }: AppContext, todoIds: readonly string[]): Promise<void> {
  return setTodosDeletedAt(database, todoIds, null);
}
