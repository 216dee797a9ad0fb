import RepeatIcon from 'lucide-react-native/icons/repeat';
import { memo, type ReactElement } from 'react';
import { type AccessibilityActionEvent, StyleSheet, View } from 'react-native';

import { getTodoLabels, type TodoListItem } from '@/domain/todos/todoListItem';
import { SPACING } from '@/theme/layout';
import { Checkbox, CHECKBOX_LABEL_PADDING } from '@/ui/Checkbox';
import { GuardedTouchable } from '@/ui/GuardedTouchable';
import { Icon } from '@/ui/Icon';
import { useDetailPane } from '@/ui/navigation/DetailPane';
import { SwipeToDelete } from '@/ui/SwipeToDelete';
import { Text, useTextStyle } from '@/ui/Text';
import { useDateFormatter, useNow } from '@/ui/TimeProvider';
import { useSelectedRowStyle } from '@/ui/useSelectedRowStyle';
import { useWindowLayout } from '@/ui/useWindowLayout';

import type { SeriesScope } from '../todo-editor/SeriesScopeSheet';

export interface TodoRowActions {
  setCompleted: (item: TodoListItem, isCompleted: boolean) => void;
  openItem: (item: TodoListItem) => void;
  openMenu: (item: TodoListItem) => void;
  deleteTodo: (todoId: string, scope?: SeriesScope) => void;
}

const MENU_ACTION = { name: 'menu', label: 'More options' };
const DELETE_ACTION = { name: 'delete', label: 'Delete' };

const DUE_TEXT_OPTIONS = {
  overdue: { color: 'danger', weight: 600 },
  soon: { color: 'text', weight: 600 },
  none: { color: 'secondaryText' },
} as const;

function Caption({ text, isRepeating }: { text: string; isRepeating: boolean }): ReactElement {
  const { lineHeight } = useTextStyle({ variant: 'caption' });
  return (
    <View style={styles.caption}>
      {isRepeating && (
        <View style={[styles.captionIcon, { height: lineHeight }]}>
          <Icon icon={RepeatIcon} color="secondaryText" size={13} />
        </View>
      )}
      <Text variant="caption" color="secondaryText" style={styles.inlineLabels}>
        {text}
      </Text>
    </View>
  );
}

export const TodoRow = memo(function TodoRow({
  item,
  actions,
}: {
  item: TodoListItem;
  actions: TodoRowActions;
}): ReactElement {
  const now = useNow();
  const { isLargeText } = useWindowLayout();
  const { caption, dueLabel } = getTodoLabels(item, now, useDateFormatter());
  const isCompleted = item.completedAt !== null;
  const isDeletable = item.kind === 'todo';
  const isSelected = useDetailPane().showsRoute('Todo', { todoId: item.id });
  const selectedStyle = useSelectedRowStyle(isSelected);
  const labelParts = [
    item.title,
    caption,
    item.repeatRule && 'Repeats',
    dueLabel?.emphasis === 'overdue' && 'Overdue',
    dueLabel?.text,
  ];

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    if (nativeEvent.actionName === MENU_ACTION.name) actions.openMenu(item);
    if (nativeEvent.actionName === DELETE_ACTION.name) actions.deleteTodo(item.id);
  }

  const row = (
    <View style={[styles.row, selectedStyle]}>
      <Checkbox
        accessibilityLabel={item.title}
        isChecked={isCompleted}
        tone={item.module?.color}
        onChange={(isChecked) => actions.setCompleted(item, isChecked)}
      />
      <GuardedTouchable
        accessibilityLabel={labelParts.filter(Boolean).join(', ')}
        accessibilityActions={isDeletable ? [MENU_ACTION, DELETE_ACTION] : [MENU_ACTION]}
        aria-selected={isSelected}
        onAccessibilityAction={handleAccessibilityAction}
        onPress={() => actions.openItem(item)}
        onLongPress={() => actions.openMenu(item)}
        style={[styles.content, isLargeText ? styles.stacked : styles.inline]}
      >
        <View style={isLargeText ? styles.stackedLabels : styles.inlineLabels}>
          <Text color={isCompleted ? 'secondaryText' : 'text'} numberOfLines={3}>
            {item.title}
          </Text>
          <Caption text={caption} isRepeating={item.repeatRule !== null} />
        </View>
        {dueLabel && (
          <Text variant="caption" {...DUE_TEXT_OPTIONS[dueLabel.emphasis]}>
            {dueLabel.text}
          </Text>
        )}
      </GuardedTouchable>
    </View>
  );

  if (!isDeletable) return row;
  return <SwipeToDelete onDelete={() => actions.deleteTodo(item.id)}>{row}</SwipeToDelete>;
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingLeft: 5 },
  content: { flex: 1, paddingVertical: CHECKBOX_LABEL_PADDING, paddingRight: SPACING.lg },
  inline: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  caption: { flexDirection: 'row', gap: SPACING.xs },
  captionIcon: { justifyContent: 'center' },
  inlineLabels: { flex: 1 },
  stacked: { alignItems: 'flex-start', gap: SPACING.xs },
  stackedLabels: { alignSelf: 'stretch' },
});
