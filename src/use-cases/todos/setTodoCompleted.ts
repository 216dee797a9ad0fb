import type { QueryExecutor } from '@/database/Database';
import { updateStepState } from '@/database/planSteps';
import { getTodo, updateTodoCompletion } from '@/database/todos';
import type { TodoListItem } from '@/domain/todos/todoListItem';

import type { AppContext } from '../AppContext';
import { applyNoteEdit } from '../notes/applyNoteEdit';

/** Also sets the to-do's checkbox in its note. Resolves to false if it is deleted or unchanged. */
export async function writeTodoCompletion(
  context: AppContext,
  transaction: QueryExecutor,
  todoId: string,
  isCompleted: boolean,
): Promise<boolean> {
  const todo = await getTodo(transaction, todoId);
  if (!todo || (todo.completedAt !== null) === isCompleted) return false;

  const now = context.services.clock.getCurrentTime();
  await updateTodoCompletion(transaction, todoId, isCompleted, now);
  if (todo.noteId !== null) {
    await applyNoteEdit(context, transaction, todo.noteId, {
      type: 'setTodoChecked',
      todoId,
      isChecked: isCompleted,
    });
  }
  return true;
}

export async function setTodoCompleted(
  context: AppContext,
  todoId: string,
  isCompleted: boolean,
): Promise<void> {
  await context.database.runTransaction((transaction) =>
    writeTodoCompletion(context, transaction, todoId, isCompleted),
  );
}

/** Completes the to-do. Resolves to false if it has been deleted. */
export async function completeTodoIfPresent(context: AppContext, todoId: string): Promise<boolean> {
  await setTodoCompleted(context, todoId, true);
  return (await getTodo(context.database, todoId)) !== null;
}

export function setItemCompleted(
  context: AppContext,
  { kind, id }: TodoListItem,
  isCompleted: boolean,
): Promise<void> {
  if (kind === 'todo') return setTodoCompleted(context, id, isCompleted);
  const now = context.services.clock.getCurrentTime();
  return updateStepState(context.database, id, isCompleted ? 'done' : 'todo', now);
}
