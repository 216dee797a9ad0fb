import { useMemo, useState } from 'react';

import { collapseByWeek, type WeekRow } from '@/domain/todos/collapseByWeek';
import type { TodoGroup, TodoGroupId } from '@/domain/todos/groupTodos';
import type { TodoListItem } from '@/domain/todos/todoListItem';
import { useWeeks } from '@/hooks/CoreDataProvider';
import type { ListSection } from '@/ui/SectionedList';
import { useDateFormatter } from '@/ui/TimeProvider';

const GROUP_TITLES: Record<TodoGroupId, string> = {
  overdue: 'Overdue',
  thisWeek: 'This week',
  later: 'Later',
};

interface TodoSections {
  sections: ListSection<TodoListItem | WeekRow>[];
  toggleWeek: (weekRow: WeekRow) => void;
}

export function useTodoSections(groups: readonly TodoGroup[] | undefined): TodoSections {
  const weeks = useWeeks();
  const formatter = useDateFormatter();
  const [expandedIds, setExpandedIds] = useState<string[]>([]);

  const sections = useMemo(
    () =>
      (groups ?? []).map(({ id, items }) => ({
        id,
        title: GROUP_TITLES[id],
        items: id === 'later' ? collapseByWeek(items, { weeks, expandedIds, formatter }) : items,
      })),
    [groups, weeks, expandedIds, formatter],
  );

  function toggleWeek({ id, isExpanded }: WeekRow): void {
    setExpandedIds((ids) => (isExpanded ? ids.filter((otherId) => otherId !== id) : [...ids, id]));
  }

  return { sections, toggleWeek };
}
