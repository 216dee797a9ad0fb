import { useMemo } from 'react';

import { filterTodoItems, searchTodoItems } from '@/domain/todos/groupTodos';
import type { TodoListItem } from '@/domain/todos/todoListItem';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { allTodoItemsQuery } from '@/use-cases/todos/loadTodoListItems';

/** Returns the open and completed items that match `query`, or `undefined` while they load. */
export function useMatchingTodos(
  query: string,
  moduleId: string | null,
): TodoListItem[] | undefined {
  const hasQuery = query.trim() !== '';
  const items = useDatabaseQuery(allTodoItemsQuery, undefined, { isEnabled: hasQuery });

  return useMemo(() => {
    if (!hasQuery) return [];
    return items && searchTodoItems(filterTodoItems(items, { moduleId, type: null }), query);
  }, [hasQuery, items, moduleId, query]);
}
