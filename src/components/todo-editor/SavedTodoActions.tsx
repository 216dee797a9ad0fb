import CheckIcon from 'lucide-react-native/icons/check';
import FileTextIcon from 'lucide-react-native/icons/file-text';
import TrashIcon from 'lucide-react-native/icons/trash';
import UndoIcon from 'lucide-react-native/icons/undo-2';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Todo } from '@/domain/todos/todo';
import { useAction } from '@/hooks/useAction';
import { MIN_TOUCH_SIZE, SPACING } from '@/theme/layout';
import { GuardedTouchable } from '@/ui/GuardedTouchable';
import { Icon } from '@/ui/Icon';
import type { MenuItem } from '@/ui/MenuSheet';
import { Text } from '@/ui/Text';
import { openNoteById } from '@/use-cases/notes/openNoteById';
import { setTodoCompleted } from '@/use-cases/todos/setTodoCompleted';

import { type SeriesScope, SeriesScopeSheet } from './SeriesScopeSheet';
import { useDeleteTodo } from './useDeleteTodo';
import { usePlanMenuItem } from './usePlanMenuItem';

interface SavedTodoActionsProps {
  todo: Todo;
  planId: string | null;
  /** Saves any edits, then calls `runAction`. */
  onSave: (runAction: () => void) => void;
  /** Called before the to-do is deleted. */
  onDelete: () => void;
}

export function SavedTodoActions({
  todo,
  planId,
  onSave,
  onDelete,
}: SavedTodoActionsProps): ReactElement {
  const { id, type, noteId } = todo;
  const completeAction = useAction(setTodoCompleted);
  const openNoteAction = useAction(openNoteById);
  const deleteTodo = useDeleteTodo();
  const planMenuItem = usePlanMenuItem({ id, type, planId });
  const [isChoosingScope, setIsChoosingScope] = useState(false);
  const isCompleted = todo.completedAt !== null;

  function closeAndDelete(scope: SeriesScope): void {
    onDelete();
    deleteTodo(id, scope);
  }

  const actions: (MenuItem | false)[] = [
    {
      title: isCompleted ? 'Not done' : 'Mark done',
      icon: isCompleted ? UndoIcon : CheckIcon,
      onPress: () => onSave(() => completeAction.run(id, !isCompleted)),
    },
    planMenuItem !== null && { ...planMenuItem, onPress: () => onSave(planMenuItem.onPress) },
    noteId !== null && {
      title: 'Open note',
      icon: FileTextIcon,
      onPress: () => onSave(() => openNoteAction.run(noteId)),
    },
    {
      title: 'Delete',
      icon: TrashIcon,
      tone: 'danger',
      onPress: () => (todo.repeatRule ? setIsChoosingScope(true) : closeAndDelete('one')),
    },
  ];

  return (
    <View style={styles.row}>
      {actions
        .filter((action) => action !== false)
        .map(({ title, icon, tone, onPress }) => (
          <GuardedTouchable
            key={title}
            accessibilityLabel={title}
            style={styles.action}
            onPress={onPress}
          >
            <Icon icon={icon} color={tone ?? 'accent'} size={20} />
            <Text variant="tag" color={tone ?? 'accent'}>
              {title}
            </Text>
          </GuardedTouchable>
        ))}
      {isChoosingScope && (
        <SeriesScopeSheet
          operation="delete"
          onSelect={closeAndDelete}
          onClose={() => setIsChoosingScope(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-evenly', gap: SPACING.sm },
  action: {
    minWidth: 64,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
  },
});
