import type { ReactElement } from 'react';

import type { TodoListItem } from '@/domain/todos/todoListItem';
import { type ListSection, SectionedList } from '@/ui/SectionedList';

import { TodoRow } from './TodoRow';
import { useTodoRowActions } from './useTodoRowActions';

export type TodoSection = ListSection<TodoListItem>;

interface TodoSectionListProps {
  sections: readonly TodoSection[];
  header: ReactElement;
  footer?: ReactElement;
}

export function TodoSectionList(props: TodoSectionListProps): ReactElement {
  const { actions, sheets } = useTodoRowActions();
  return (
    <>
      <SectionedList {...props} renderRow={(item) => <TodoRow item={item} actions={actions} />} />
      {sheets}
    </>
  );
}
