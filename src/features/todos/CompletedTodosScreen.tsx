import BookOpenIcon from 'lucide-react-native/icons/book-open';
import CheckCheckIcon from 'lucide-react-native/icons/check-check';
import FileTextIcon from 'lucide-react-native/icons/file-text';
import { type ReactElement, useMemo } from 'react';

import { TodoSectionList } from '@/components/todo-list/TodoSectionList';
import { parseCalendarDate } from '@/domain/calendar/calendarDate';
import { filterTodoItems, groupByCompletionDate } from '@/domain/todos/groupTodos';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { EmptyState } from '@/ui/EmptyState';
import { useAppNavigation } from '@/ui/navigation/AppNavigation';
import type { ScreenProps } from '@/ui/navigation/routes';
import { Screen } from '@/ui/Screen';
import { ScreenHeader } from '@/ui/ScreenHeader';
import { useDateFormatter, useToday } from '@/ui/TimeProvider';
import { TopBar } from '@/ui/TopBar';
import { allTodoItemsQuery } from '@/use-cases/todos/loadTodoListItems';

import { useFilterLabel } from './hooks/useFilterLabel';

export function CompletedTodosScreen({ route }: ScreenProps<'CompletedTodos'>): ReactElement {
  const filter = route.params;
  const { goBack } = useAppNavigation();
  const { formatRelativeDay } = useDateFormatter();
  const today = useToday();
  const items = useDatabaseQuery(allTodoItemsQuery);
  const filterLabel = useFilterLabel(filter);

  const sections = useMemo(() => {
    const itemsByDate = groupByCompletionDate(filterTodoItems(items ?? [], filter));
    return Array.from(itemsByDate, ([date, completedItems]) => ({
      id: date,
      title: formatRelativeDay(parseCalendarDate(date), parseCalendarDate(today)),
      items: completedItems,
    }));
  }, [items, filter, formatRelativeDay, today]);

  const emptyState = (
    <EmptyState
      icons={[BookOpenIcon, CheckCheckIcon, FileTextIcon]}
      tone="green"
      title="Nothing ticked off yet"
      message="Finished to-dos are kept here."
      action={{ label: 'Back to To-dos', onPress: goBack }}
    />
  );

  return (
    <Screen>
      <TopBar />
      <TodoSectionList
        sections={sections}
        header={<ScreenHeader title="Completed" overline={filterLabel} />}
        footer={items && sections.length === 0 ? emptyState : undefined}
      />
    </Screen>
  );
}
