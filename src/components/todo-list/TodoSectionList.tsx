import { type ReactElement, useMemo } from 'react';

import type { TodoListItem } from '@/domain/todos/todoListItem';
import { type ListSection, SectionedList } from '@/ui/SectionedList';

import { useTodoRows } from './useTodoRows';

interface TodoSectionListProps {
  sections: readonly (ListSection<TodoListItem> & { isGroupedByWeek?: boolean })[];
  header: ReactElement;
  footer?: ReactElement;
}

export function TodoSectionList({ sections, ...listProps }: TodoSectionListProps): ReactElement {
  const { collapseItems, renderRow, sheets } = useTodoRows();
  const collapsedSections = useMemo(
    () =>
      sections.map((section) => ({
        ...section,
        items: collapseItems(section.items, section.isGroupedByWeek),
      })),
    [sections, collapseItems],
  );

  return (
    <>
      <SectionedList {...listProps} sections={collapsedSections} renderRow={renderRow} />
      {sheets}
    </>
  );
}
