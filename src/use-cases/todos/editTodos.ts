import { addDays } from 'date-fns';

import { insertTodo, updateTodo } from '@/database/todos';
import { createDeadline, getTimeOfDay } from '@/domain/todos/deadline';
import { type Todo, type TodoInput, validateTodoInput } from '@/domain/todos/todo';

import type { AppContext } from '../AppContext';

/** The checkbox in a note that a new to-do is made from. */
export interface SourceCheckbox {
  isCompleted?: boolean;
}

/** Returns the new to-do's id. */
export async function addTodo(
  { database, services }: AppContext,
  input: TodoInput,
  checkbox: SourceCheckbox = {},
): Promise<string> {
  const id = services.idGenerator.createId();
  const now = services.clock.getCurrentTime();
  await insertTodo(database, {
    ...validateTodoInput(input),
    id,
    createdAt: now,
    completedAt: checkbox.isCompleted ? now : null,
  });
  return id;
}

export async function editTodo(
  { database }: AppContext,
  todoId: string,
  input: TodoInput,
): Promise<void> {
  await updateTodo(database, todoId, validateTodoInput(input));
}

/** Keeps the deadline's time of day. */
export function moveTodoToTomorrow(
  { database, services }: AppContext,
  { id, dueAt }: Pick<Todo, 'id' | 'dueAt'>,
): Promise<void> {
  const tomorrow = addDays(services.clock.getCurrentTime(), 1);
  return updateTodo(database, id, createDeadline(tomorrow, dueAt && getTimeOfDay(dueAt)));
}

export function deleteTodo({ database, services }: AppContext, todoId: string): Promise<void> {
  return updateTodo(database, todoId, { deletedAt: services.clock.getCurrentTime() });
}

export function restoreTodo({ database }: AppContext, todoId: string): Promise<void> {
  return updateTodo(database, todoId, { deletedAt: null });
}
