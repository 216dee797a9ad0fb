import { insertTodo, updateTodo } from '@/database/todos';
import { type Deadline, type TodoInput, validateTodoInput } from '@/domain/todos/todo';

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

export function setTodoDeadline(
  { database }: AppContext,
  todoId: string,
  { dueDate, dueAt }: Deadline,
): Promise<void> {
  return updateTodo(database, todoId, { dueDate, dueAt });
}

export function deleteTodo({ database, services }: AppContext, todoId: string): Promise<void> {
  return updateTodo(database, todoId, { deletedAt: services.clock.getCurrentTime() });
}

export function restoreTodo({ database }: AppContext, todoId: string): Promise<void> {
  return updateTodo(database, todoId, { deletedAt: null });
}
