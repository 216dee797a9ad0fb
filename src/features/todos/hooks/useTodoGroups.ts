import { useMemo, useState } from 'react';

import {
  EMPTY_TODO_FILTER,
  filterTodoItems,
  groupTodoItems,
  type TodoFilter,
  type TodoGroup,
} from '@/domain/todos/groupTodos';
import { useModules, useWeeks } from '@/hooks/CoreDataProvider';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useShownAt } from '@/hooks/useShownAt';
import { useNow } from '@/ui/TimeProvider';
import { activeTodoItemsQuery } from '@/use-cases/todos/loadTodoListItems';

interface FilteredTodoGroups {
  groups: TodoGroup[] | undefined;
  filter: TodoFilter;
  setFilter: (filter: TodoFilter) => void;
}

export function useTodoGroups(): FilteredTodoGroups {
  const items = useDatabaseQuery(activeTodoItemsQuery);
  const modules = useModules();
  const weeks = useWeeks();
  const now = useNow();
  const shownAt = useShownAt();
  const [filter, setFilter] = useState(EMPTY_TODO_FILTER);

  const isModuleDeleted =
    filter.moduleId !== null && !modules.some(({ id }) => id === filter.moduleId);
  if (isModuleDeleted) setFilter({ ...filter, moduleId: null });

  const groups = useMemo(
    () => items && groupTodoItems(filterTodoItems(items, filter), { now, shownAt, weeks }),
    [items, filter, now, shownAt, weeks],
  );
  return { groups, filter, setFilter };
}
