import CheckCheckIcon from 'lucide-react-native/icons/check-check';
import InboxIcon from 'lucide-react-native/icons/inbox';
import ListFilterIcon from 'lucide-react-native/icons/list-filter';
import ListTreeIcon from 'lucide-react-native/icons/list-tree';
import PlusIcon from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';

import { FailingLinkBanner } from '@/components/calendars/FailingLinkBanner';
import { ChangeNotices } from '@/components/deadlines/ChangeNotices';
import { PlatformBanner, PlatformSuggestionBanner } from '@/components/deadlines/OfferBanners';
import { ReminderBanner } from '@/components/reminders/ReminderBanner';
import { TodoEditorSheet } from '@/components/todo-editor/TodoEditorSheet';
import { TodoSectionList } from '@/components/todo-list/TodoSectionList';
import { EMPTY_TODO_FILTER, formatRemainingCount } from '@/domain/todos/groupTodos';
import { useEntitlement } from '@/hooks/useEntitlement';
import { usePlanNavigation } from '@/hooks/usePlanNavigation';
import { IconButton } from '@/ui/IconButton';
import { ListGroup } from '@/ui/ListGroup';
import { ListRow } from '@/ui/ListRow';
import { useAppNavigation } from '@/ui/navigation/AppNavigation';
import { useDefaultDetailRoute, useDetailPane } from '@/ui/navigation/DetailPane';
import { Screen } from '@/ui/Screen';
import { ScreenHeader } from '@/ui/ScreenHeader';
import { Tag } from '@/ui/Tag';

import { TodoFilterSheet } from './components/TodoFilterSheet';
import { TodosEmptyState } from './components/TodosEmptyState';
import { useFilterLabel } from './hooks/useFilterLabel';
import { useTodoGroups } from './hooks/useTodoGroups';
import { useTodoSections } from './hooks/useTodoSections';

export function TodosScreen(): ReactElement | null {
  const { navigateTo } = useAppNavigation();
  const { openBriefInput } = usePlanNavigation();
  const { isPlus } = useEntitlement();
  const { groups, filter, setFilter } = useTodoGroups();
  const filterLabel = useFilterLabel(filter);
  const [openSheet, setOpenSheet] = useState<'add' | 'filter' | null>(null);
  const { sections, toggleWeek } = useTodoSections(groups);
  const { showsRoute } = useDetailPane();
  const firstTodo = groups?.flatMap(({ items }) => items).find(({ kind }) => kind === 'todo');
  useDefaultDetailRoute(
    'Todos',
    firstTodo ? { name: 'Todo', params: { todoId: firstTodo.id } } : null,
  );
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
  const footer = (
    <>
      {!hasOpenItems && (
        <TodosEmptyState
          isFiltered={isFiltered}
          hasCompletedItems={sections.length > 0}
          onAdd={() => setOpenSheet('add')}
          onClearFilter={() => setFilter(EMPTY_TODO_FILTER)}
        />
      )}
      <ListGroup>
        <ListRow
          icon={InboxIcon}
          tone="orange"
          title="Course site"
          subtitle="Deadlines from Canvas, Moodle and more"
          isSelected={showsRoute('DeadlineSources')}
          onPress={() => navigateTo('DeadlineSources')}
        />
        <ListRow
          icon={ListTreeIcon}
          title="Break it down"
          subtitle="Turn an assignment brief into steps"
          accessory={isPlus ? undefined : <Tag label="Plus" />}
          onPress={() => openBriefInput()}
        />
        <ListRow
          icon={CheckCheckIcon}
          tone="green"
          title="Completed"
          isSelected={showsRoute('CompletedTodos')}
          onPress={() => navigateTo('CompletedTodos', filter)}
        />
      </ListGroup>
    </>
  );

  return (
    <Screen>
      <TodoSectionList
        sections={sections}
        header={header}
        footer={footer}
        onToggleWeek={toggleWeek}
      />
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
