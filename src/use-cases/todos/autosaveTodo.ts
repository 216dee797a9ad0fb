import { getTodo } from '@/database/todos';
import { changesSeriesRule } from '@/domain/todos/seriesSchedule';
import type { Todo, TodoInput } from '@/domain/todos/todo';

import type { AppContext } from '../AppContext';
import { editTodoAndLater } from './editSeries';
import { editTodo } from './editTodos';

/**
 * Stores edits that the student has left without saving, so nothing can be asked: an empty title
 * keeps the stored one, and an unchanged repeat rule limits the edits to this occurrence. A deleted
 * to-do is updated too, so that it is restored with its edits.
 */
export async function autosaveTodo(
  context: AppContext,
  todo: Todo,
  input: TodoInput,
): Promise<{ savedInput: TodoInput; isDeleted: boolean }> {
  const savedInput = { ...input, title: input.title.trim() || todo.title };
  const isDeleted = (await getTodo(context.database, todo.id)) === null;
  const saveEdits = changesSeriesRule(todo, input) && !isDeleted ? editTodoAndLater : editTodo;
  await saveEdits(context, todo.id, savedInput);
  return { savedInput, isDeleted };
}
