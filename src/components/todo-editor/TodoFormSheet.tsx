import BellIcon from 'lucide-react-native/icons/bell';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Exam } from '@/domain/exams/exam';
import { describeTodoReminders } from '@/domain/reminders/describeTodoReminders';
import type { Todo } from '@/domain/todos/todo';
import { getUserMessage } from '@/domain/UserFacingError';
import { useSettings } from '@/hooks/CoreDataProvider';
import { useAction } from '@/hooks/useAction';
import { SPACING } from '@/theme/layout';
import { ChipGroup } from '@/ui/ChipGroup';
import { FormSheet } from '@/ui/FormSheet';
import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';
import { useDateFormatter, useNow } from '@/ui/TimeProvider';
import type { AppContext } from '@/use-cases/AppContext';
import { addTodo, editTodo } from '@/use-cases/todos/editTodos';

import { QuickAddField } from './QuickAddField';
import { SavedTodoActions } from './SavedTodoActions';
import { TodoDetailFields } from './TodoDetailFields';
import { TODO_TYPE_OPTIONS } from './todoTypeOptions';
import { type TodoDefaults, type TodoForm, useTodoForm } from './useTodoForm';

interface TodoFormSheetProps {
  /** Null for a new to-do. */
  todo: Todo | null;
  planId: string | null;
  exams: readonly Exam[];
  defaults: TodoDefaults;
  onSaved?: (todoId: string) => void;
  onClose: () => void;
}

function ReminderHint({ form: { input, exam } }: { form: TodoForm }): ReactElement {
  const todo = { ...input, examStartsAt: exam?.startsAt ?? null, isRepeating: false };
  return (
    <View style={styles.hint}>
      <Icon icon={BellIcon} color="secondaryText" size={16} />
      <Text variant="caption" color="secondaryText" style={styles.hintText}>
        {describeTodoReminders(todo, useSettings(), useNow(), useDateFormatter())}
      </Text>
    </View>
  );
}

export function TodoFormSheet({
  todo,
  planId,
  exams,
  defaults,
  onSaved,
  onClose,
}: TodoFormSheetProps): ReactElement {
  const form = useTodoForm(todo, defaults, exams);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function saveForm(context: AppContext): Promise<string> {
    if (!todo) return addTodo(context, form.input, defaults);
    if (form.hasChanges) await editTodo(context, todo.id, form.input);
    return todo.id;
  }

  const submitAction = useAction(
    async (context, runNextAction?: () => void) => {
      const todoId = await saveForm(context);
      onSaved?.(todoId);
      onClose();
      runNextAction?.();
    },
    { onError: (error) => setErrorMessage(getUserMessage(error)) },
  );

  function submitForm(): void {
    if (!submitAction.isPending) submitAction.run();
  }

  function changeText(text: string): void {
    setErrorMessage(null);
    form.setText(text);
  }

  return (
    <FormSheet
      title={todo ? 'Edit to-do' : 'New to-do'}
      isTitleHidden
      primaryAction={{ label: todo ? 'Save' : 'Add to-do', onPress: submitForm }}
      hasUnsavedChanges={form.hasChanges}
      onClose={onClose}
    >
      <QuickAddField
        text={form.text}
        spans={form.spans}
        moduleTone={form.module?.color}
        errorMessage={errorMessage}
        shouldFocus={!todo}
        onChangeText={changeText}
        onSubmit={submitForm}
      />
      <ChipGroup
        accessibilityLabel="Type"
        options={TODO_TYPE_OPTIONS}
        selectedValue={form.input.type}
        onSelect={form.setType}
      />
      <TodoDetailFields form={form} />
      {!todo?.completedAt && <ReminderHint form={form} />}
      {todo && (
        <SavedTodoActions
          todo={{ ...todo, type: form.input.type }}
          planId={planId}
          onSave={submitAction.run}
          onClose={onClose}
        />
      )}
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  hint: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xs,
  },
  hintText: { flex: 1 },
});
