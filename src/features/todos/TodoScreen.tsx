import CalendarIcon from 'lucide-react-native/icons/calendar';
import ListChecksIcon from 'lucide-react-native/icons/list-checks';
import PencilIcon from 'lucide-react-native/icons/pencil';
import TrashIcon from 'lucide-react-native/icons/trash-2';
import { type ReactElement, useState } from 'react';

import { LinkedGradeRow } from '@/components/grades/LinkedGradeRow';
import { SavedTodoActions } from '@/components/todo-editor/SavedTodoActions';
import { TodoEditorSheet } from '@/components/todo-editor/TodoEditorSheet';
import { TodoLinks } from '@/components/todo-editor/TodoLinks';
import { joinDetails } from '@/domain/text/formatText';
import { formatFullDeadline } from '@/domain/todos/deadline';
import { formatRepeatRule } from '@/domain/todos/repeatRule';
import { TODO_TYPE_LABELS } from '@/domain/todos/todo';
import { useModules } from '@/hooks/CoreDataProvider';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { SPACING } from '@/theme/layout';
import { Card } from '@/ui/Card';
import { EmptyState } from '@/ui/EmptyState';
import { IconButton } from '@/ui/IconButton';
import { ListGroup } from '@/ui/ListGroup';
import { ListRow } from '@/ui/ListRow';
import { useAppNavigation } from '@/ui/navigation/AppNavigation';
import type { ScreenProps } from '@/ui/navigation/routes';
import { ScrollScreen } from '@/ui/ScrollScreen';
import { Text } from '@/ui/Text';
import { useTheme } from '@/ui/ThemeContext';
import { useDateFormatter, useNow } from '@/ui/TimeProvider';
import { TopBar } from '@/ui/TopBar';
import { todoEditorQuery } from '@/use-cases/todos/todoEditorQuery';

/** A to-do beside its list on a tablet. */
export function TodoScreen({ route }: ScreenProps<'Todo'>): ReactElement | null {
  const now = useNow();
  const formatter = useDateFormatter();
  const { palette } = useTheme();
  const { goBack } = useAppNavigation();
  const data = useDatabaseQuery(todoEditorQuery, route.params.todoId, {
    shouldKeepPreviousData: true,
  });
  const module = useModules().find(({ id }) => id === data?.todo?.moduleId);
  const [editedTodoId, setEditedTodoId] = useState<string | null>(null);
  if (!data) return null;

  const { todo, planId } = data;
  if (!todo) {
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

  const tone = module?.color ?? 'accent';
  const openEditor = (): void => setEditedTodoId(todo.id);
  return (
    <ScrollScreen
      compactTitle={todo.title}
      topBar={
        <TopBar>
          <IconButton icon={PencilIcon} accessibilityLabel="Edit to-do" onPress={openEditor} />
        </TopBar>
      }
    >
      <Card style={{ gap: SPACING.xs, backgroundColor: palette.tones[tone].tint }}>
        <Text variant="caption" weight={600} color={tone}>
          {joinDetails([
            module?.title,
            TODO_TYPE_LABELS[todo.type],
            todo.isCancelled && 'Cancelled',
            todo.completedAt !== null && 'Done',
          ])}
        </Text>
        <Text role="heading" variant="title">
          {todo.title}
        </Text>
      </Card>
      <ListGroup>
        <ListRow
          title="Due"
          value={formatFullDeadline(todo, now, formatter) ?? 'No date'}
          onPress={openEditor}
        />
        <ListRow title="Repeat" value={formatRepeatRule(todo.repeatRule)} onPress={openEditor} />
        {todo.details === '' && <ListRow title="Details" value="None" onPress={openEditor} />}
      </ListGroup>
      {todo.details !== '' && (
        <Card>
          <Text selectable>{todo.details}</Text>
        </Card>
      )}
      <TodoLinks todo={todo} details={todo.details} />
      <LinkedGradeRow id={todo.id} tone={module?.color} />
      <Card>
        <SavedTodoActions
          todo={todo}
          planId={planId}
          onSave={(runAction) => runAction()}
          onClose={goBack}
        />
      </Card>
      {editedTodoId !== null && (
        <TodoEditorSheet todoId={editedTodoId} onClose={() => setEditedTodoId(null)} />
      )}
    </ScrollScreen>
  );
}
