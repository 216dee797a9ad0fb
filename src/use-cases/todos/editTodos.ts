import { insertTodo, updateTodo } from '@/database/todos';
import { type TodoInput, validateTodoInput } from '@/domain/todos/todo';

import type { AppContext } from '../AppContext';

/** Returns the new to-do's id. `checkbox` describes the checkbox in a note that it is made from. */
export async function addTodo(
  { database, services }: AppContext,
  input: TodoInput,
  checkbox: { noteId?: string | null; isCompleted?: boolean } = {},
): Promise<string> {
  const id = services.idGenerator.createId();
  const now = services.clock.getCurrentTime();
  await insertTodo(database, {
    ...validateTodoInput(input),
    id,
    noteId: checkbox.noteId,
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

export function deleteTodo({ database, services }: AppContext, todoId: string): Promise<void> {
  return updateTodo(database, todoId, { deletedAt: services.clock.getCurrentTime() });
}

export function restoreTodo({ database }: AppContext, todoId: string): Promise<void> {
  return updateTodo(database, todoId, { deletedAt: null });
}
