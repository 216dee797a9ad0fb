import type { TodoListItem } from '@/domain/todos/todoListItem';
import { activeTodoItemsQuery, allTodoItemsQuery } from '@/use-cases/todos/loadTodoListItems';

import { useDatabaseQuery } from './useDatabaseQuery';

/** Returns the open items and those completed today. */
export function useActiveTodoItems(): TodoListItem[] | undefined {
  return useDatabaseQuery(activeTodoItemsQuery);
}

export function useAllTodoItems(isEnabled = true): TodoListItem[] | undefined {
  return useDatabaseQuery(allTodoItemsQuery, undefined, { isEnabled });
}
