import CalendarIcon from 'lucide-react-native/icons/calendar';
import ListChecksIcon from 'lucide-react-native/icons/list-checks';
import TrashIcon from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';

import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { EmptyState } from '@/ui/EmptyState';
import type { ScreenProps } from '@/ui/navigation/routes';
import { ScrollScreen } from '@/ui/ScrollScreen';
import { TopBar } from '@/ui/TopBar';
import { todoEditorQuery } from '@/use-cases/todos/todoEditorQuery';

import { TodoPane } from './components/TodoPane';

/** A to-do beside its list on a tablet. */
export function TodoScreen({ route }: ScreenProps<'Todo'>): ReactElement | null {
  const data = useDatabaseQuery(todoEditorQuery, route.params.todoId, {
    shouldKeepPreviousData: true,
  });
  if (!data) return null;
  const { todo } = data;
  if (todo) return <TodoPane key={todo.id} data={{ ...data, todo }} />;

  return (
    <ScrollScreen topBar={<TopBar />}>
      <EmptyState
        icons={[ListChecksIcon, TrashIcon, CalendarIcon]}
        title="This to-do was deleted"
        message="Deleted to-dos stay in Recently deleted for 30 days."
      />
    </ScrollScreen>
  );
}
