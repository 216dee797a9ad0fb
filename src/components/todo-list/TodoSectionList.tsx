import { type ReactElement, useMemo } from 'react';

import type { WeekRow } from '@/domain/todos/collapseByWeek';
import { collapseOverdueSteps, type OverdueSteps } from '@/domain/todos/collapseOverdueSteps';
import type { TodoListItem } from '@/domain/todos/todoListItem';
import { DisclosureRow } from '@/ui/DisclosureRow';
import { type ListSection, SectionedList } from '@/ui/SectionedList';
import { useToday } from '@/ui/TimeProvider';

import { OverdueStepsRow } from './OverdueStepsRow';
import { TodoRow } from './TodoRow';
import { useTodoRowActions } from './useTodoRowActions';

interface TodoSectionListProps {
  sections: readonly ListSection<TodoListItem | WeekRow>[];
  header: ReactElement;
  footer?: ReactElement;
  onToggleWeek?: (weekRow: WeekRow) => void;
}

export function TodoSectionList({
  sections,
  onToggleWeek,
  ...listProps
}: TodoSectionListProps): ReactElement {
  const { actions, sheets } = useTodoRowActions();
  const today = useToday();
  const collapsedSections = useMemo(
    () =>
      sections.map((section) => ({
        ...section,
        items: collapseOverdueSteps(section.items, today),
      })),
    [sections, today],
  );

  function renderRow(item: TodoListItem | WeekRow | OverdueSteps): ReactElement {
    if (item.kind === 'overdueSteps') return <OverdueStepsRow item={item} />;
    if (item.kind !== 'week') return <TodoRow item={item} actions={actions} />;
    return (
      <DisclosureRow
        title={item.title}
        summary={item.summary}
        value={`${item.openCount} due`}
        isExpanded={item.isExpanded}
        onPress={() => onToggleWeek?.(item)}
      />
    );
  }

  return (
    <>
      <SectionedList {...listProps} sections={collapsedSections} renderRow={renderRow} />
      {sheets}
    </>
  );
}
