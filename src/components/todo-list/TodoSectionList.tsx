import type { ReactElement } from 'react';

import type { WeekRow } from '@/domain/todos/collapseByWeek';
import type { TodoListItem } from '@/domain/todos/todoListItem';
import { DisclosureRow } from '@/ui/DisclosureRow';
import { type ListSection, SectionedList } from '@/ui/SectionedList';

import { TodoRow } from './TodoRow';
import { useTodoRowActions } from './useTodoRowActions';

interface TodoSectionListProps {
  sections: readonly ListSection<TodoListItem | WeekRow>[];
  header: ReactElement;
  footer?: ReactElement;
  onToggleWeek?: (weekRow: WeekRow) => void;
}

export function TodoSectionList({
  onToggleWeek,
  ...listProps
}: TodoSectionListProps): ReactElement {
  const { actions, sheets } = useTodoRowActions();

  function renderRow(item: TodoListItem | WeekRow): ReactElement {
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
      <SectionedList {...listProps} renderRow={renderRow} />
      {sheets}
    </>
  );
}
