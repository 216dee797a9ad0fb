import { useMemo } from 'react';

import { todoTitlesQuery } from '@/database/todos';
import { filterTodoItems, searchTodoItems } from '@/domain/todos/groupTodos';
import type { TodoListItem } from '@/domain/todos/todoListItem';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { todoItemsByIdsQuery } from '@/use-cases/todos/loadTodoListItems';

/** Returns the matching to-dos and plan steps. Of the other to-dos it reads only the titles. */
export function useTodoSearch(query: string, moduleId: string | null): TodoListItem[] | undefined {
  const titles = useDatabaseQuery(todoTitlesQuery);
  const todoIds = useMemo(
    () => searchTodoItems(titles ?? [], query).map(({ id }) => id),
    [titles, query],
  );
  const items = useDatabaseQuery(todoItemsByIdsQuery, todoIds, {
    isEnabled: titles !== undefined,
    shouldKeepPreviousData: true,
  });
  return items && searchTodoItems(filterTodoItems(items, { moduleId, type: null }), query);
}
