import EllipsisIcon from 'lucide-react-native/icons/ellipsis';
import ListFilterIcon from 'lucide-react-native/icons/list-filter';
import PlusIcon from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';

import { FailingLinkBanner } from '@/components/calendars/FailingLinkBanner';
import { ChangeNotices } from '@/components/deadlines/ChangeNotices';
import { PlatformBanner, PlatformSuggestionBanner } from '@/components/deadlines/OfferBanners';
import { ReminderBanner } from '@/components/reminders/ReminderBanner';
import { TodoEditorSheet } from '@/components/todo-editor/TodoEditorSheet';
import { TodoSectionList } from '@/components/todo-list/TodoSectionList';
import { EMPTY_TODO_FILTER, formatRemainingCount } from '@/domain/todos/groupTodos';
import { IconButton } from '@/ui/IconButton';
import { Screen } from '@/ui/Screen';
import { ScreenHeader } from '@/ui/ScreenHeader';

import { TodoFilterSheet } from './components/TodoFilterSheet';
import { TodosEmptyState } from './components/TodosEmptyState';
import { TodosMenuSheet } from './components/TodosMenuSheet';
import { useDefaultTodo } from './hooks/useDefaultTodo';
import { useFilterLabel } from './hooks/useFilterLabel';
import { useTodoGroups } from './hooks/useTodoGroups';

export function TodosScreen(): ReactElement | null {
  const { groups, filter, setFilter } = useTodoGroups();
  const filterLabel = useFilterLabel(filter);
  const [openSheet, setOpenSheet] = useState<'add' | 'filter' | 'menu' | null>(null);
  useDefaultTodo(groups?.flatMap(({ items }) => items) ?? []);
  if (!groups) return null;

  const isFiltered = filterLabel !== '';
  const hasOpenItems = groups.some(({ items }) => items.some((item) => !item.completedAt));
  const closeSheet = (): void => setOpenSheet(null);

  const header = (
    <>
      <ScreenHeader
        title="To-dos"
        overline={isFiltered ? filterLabel : formatRemainingCount(groups)}
      >
        <IconButton
          icon={EllipsisIcon}
          accessibilityLabel="To-do options"
          onPress={() => setOpenSheet('menu')}
        />
        <IconButton
          icon={ListFilterIcon}
          accessibilityLabel="Filter"
          isSelected={isFiltered}
          onPress={() => setOpenSheet('filter')}
        />
        <IconButton
          icon={PlusIcon}
          accessibilityLabel="New to-do"
          onPress={() => setOpenSheet('add')}
        />
      </ScreenHeader>
      <ChangeNotices kind="deadline" />
      <PlatformBanner />
      <PlatformSuggestionBanner />
      <FailingLinkBanner purpose="deadlines" />
      <ReminderBanner />
    </>
  );
  const emptyState = (
    <TodosEmptyState
      isFiltered={isFiltered}
      hasCompletedItems={groups.length > 0}
      onAdd={() => setOpenSheet('add')}
      onClearFilter={() => setFilter(EMPTY_TODO_FILTER)}
    />
  );

  return (
    <Screen>
      <TodoSectionList
        sections={groups}
        header={header}
        footer={hasOpenItems ? undefined : emptyState}
      />
      {openSheet === 'menu' && <TodosMenuSheet filter={filter} onClose={closeSheet} />}
      {openSheet === 'filter' && (
        <TodoFilterSheet filter={filter} onChange={setFilter} onClose={closeSheet} />
      )}
      {openSheet === 'add' && (
        <TodoEditorSheet
          defaults={{ moduleId: filter.moduleId, type: filter.type ?? 'task' }}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}
