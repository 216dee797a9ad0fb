import type { TodoListItem } from '@/domain/todos/todoListItem';
import { useToday } from '@/ui/TimeProvider';
import {
  loadActiveTodoItems,
  loadAllTodoItems,
  TODO_LIST_TABLES,
} from '@/use-cases/todos/loadTodoListItems';

import { useDatabaseQuery } from './useDatabaseQuery';
import { useTimeZoneOffset } from './useTimeZoneOffset';

/** Returns the open items and those completed today. */
export function useActiveTodoItems(): TodoListItem[] | undefined {
  return useDatabaseQuery({
    key: ['activeTodoItems', useToday(), useTimeZoneOffset()],
    tables: TODO_LIST_TABLES,
    read: loadActiveTodoItems,
    shouldKeepPreviousData: true,
  });
}

export function useAllTodoItems(isEnabled = true): TodoListItem[] | undefined {
  return useDatabaseQuery({
    key: ['allTodoItems', useTimeZoneOffset()],
    tables: TODO_LIST_TABLES,
    read: loadAllTodoItems,
    isEnabled,
  });
}
