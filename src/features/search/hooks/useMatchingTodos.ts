import { useMemo } from 'react';

import { filterTodoItems, searchTodoItems } from '@/domain/todos/groupTodos';
import type { TodoListItem } from '@/domain/todos/todoListItem';
import { useAllTodoItems } from '@/hooks/useTodoItems';

/** Returns the open and completed items that match `query`, or `undefined` while they load. */
export function useMatchingTodos(
  query: string,
  moduleId: string | null,
): TodoListItem[] | undefined {
  const hasQuery = query.trim() !== '';
  const items = useAllTodoItems(hasQuery);

  return useMemo(() => {
    if (!hasQuery) return [];
    return items && searchTodoItems(filterTodoItems(items, { moduleId, type: null }), query);
  }, [hasQuery, items, moduleId, query]);
}
