import { memo, type ReactElement } from 'react';
import { type AccessibilityActionEvent, StyleSheet, View } from 'react-native';

import { getModuleShortName } from '@/domain/modules/module';
import { isOverdue } from '@/domain/todos/deadline';
import { type DueLabel, getTodoLabels, type TodoListItem } from '@/domain/todos/todoListItem';
import type { ToneName } from '@/theme/colors';
import { SPACING } from '@/theme/layout';
import { Checkbox, CHECKBOX_LABEL_PADDING } from '@/ui/Checkbox';
import { ModuleCaption } from '@/ui/ModuleCaption';
import { SwipeToDelete } from '@/ui/SwipeToDelete';
import { Tag } from '@/ui/Tag';
import { Text } from '@/ui/Text';
import { useDateFormatter, useNow } from '@/ui/TimeProvider';
import { Touchable } from '@/ui/Touchable';
import { useWindowLayout } from '@/ui/useWindowLayout';

export interface TodoRowActions {
  setCompleted: (item: TodoListItem, isCompleted: boolean) => void;
  openItem: (item: TodoListItem) => void;
  openMenu: (item: TodoListItem) => void;
  deleteTodo: (todoId: string) => void;
}

const MENU_ACTION = { name: 'menu', label: 'More options' };
const DELETE_ACTION = { name: 'delete', label: 'Delete' };

function DueIndicator({
  label,
  moduleTone,
}: {
  label: DueLabel;
  moduleTone?: ToneName;
}): ReactElement {
  if (label.emphasis === 'none') {
    return (
      <Text variant="caption" color="secondaryText">
        {label.text}
      </Text>
    );
  }
  return <Tag label={label.text} tone={label.emphasis === 'urgent' ? 'danger' : moduleTone} />;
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
  const labelParts = [
    item.title,
    item.module && getModuleShortName(item.module),
    caption,
    !isCompleted && isOverdue(item, now) && 'Overdue',
    dueLabel?.text,
  ];

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    if (nativeEvent.actionName === MENU_ACTION.name) actions.openMenu(item);
    if (nativeEvent.actionName === DELETE_ACTION.name) actions.deleteTodo(item.id);
  }

  const row = (
    <View style={styles.row}>
      <Checkbox
        accessibilityLabel={item.title}
        isChecked={isCompleted}
        tone={item.module?.color}
        onChange={(isChecked) => actions.setCompleted(item, isChecked)}
      />
      <Touchable
        accessibilityLabel={labelParts.filter(Boolean).join(', ')}
        accessibilityActions={isDeletable ? [MENU_ACTION, DELETE_ACTION] : [MENU_ACTION]}
        onAccessibilityAction={handleAccessibilityAction}
        onPress={() => actions.openItem(item)}
        onLongPress={() => actions.openMenu(item)}
        style={[styles.content, isLargeText ? styles.stacked : styles.inline]}
      >
        <View style={isLargeText ? styles.stackedLabels : styles.inlineLabels}>
          <Text color={isCompleted ? 'secondaryText' : 'text'} numberOfLines={3}>
            {item.title}
          </Text>
          <ModuleCaption module={item.module} detail={caption} />
        </View>
        {dueLabel && <DueIndicator label={dueLabel} moduleTone={item.module?.color} />}
      </Touchable>
    </View>
  );

  if (!isDeletable) return row;
  return <SwipeToDelete onDelete={() => actions.deleteTodo(item.id)}>{row}</SwipeToDelete>;
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingLeft: 5 },
  content: { flex: 1, paddingVertical: CHECKBOX_LABEL_PADDING, paddingRight: SPACING.lg },
  inline: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  inlineLabels: { flex: 1 },
  stacked: { alignItems: 'flex-start', gap: SPACING.xs },
  stackedLabels: { alignSelf: 'stretch' },
});
