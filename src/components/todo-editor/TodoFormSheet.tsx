import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { isSameRule } from '@/domain/todos/repeatRule';
import { getUserMessage } from '@/domain/UserFacingError';
import { useAction } from '@/hooks/useAction';
import { ChipGroup } from '@/ui/ChipGroup';
import { FormSheet } from '@/ui/FormSheet';
import { TextField } from '@/ui/TextField';
import type { AppContext } from '@/use-cases/AppContext';
import { editTodoAndLater } from '@/use-cases/todos/editSeries';
import { addTodo, editTodo } from '@/use-cases/todos/editTodos';
import type { TodoEditorData } from '@/use-cases/todos/todoEditorQuery';

import { QuickAddField } from './QuickAddField';
import { SavedTodoActions } from './SavedTodoActions';
import { type SeriesScope, SeriesScopeSheet } from './SeriesScopeSheet';
import { TodoDetailFields } from './TodoDetailFields';
import { TodoHints } from './TodoHints';
import { TodoLinks } from './TodoLinks';
import { TODO_TYPE_OPTIONS } from './todoTypeOptions';
import { type TodoDefaults, useTodoForm } from './useTodoForm';
import { LinkedGradeRow } from '../grades/LinkedGradeRow';

interface TodoFormSheetProps {
  data: TodoEditorData;
  defaults: TodoDefaults;
  onSaved?: (todoId: string) => void;
  onClose: () => void;
}

export function TodoFormSheet({
  data,
  defaults,
  onSaved,
  onClose,
}: TodoFormSheetProps): ReactElement {
  const { todo, planId } = data;
  const form = useTodoForm(data, defaults);
  const { details = '', repeatRule = null } = form.input;
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const [scopeRequest, setScopeRequest] = useState<{ runNextAction?: () => void } | null>(null);

  async function saveForm(context: AppContext, scope: SeriesScope): Promise<string> {
    if (!todo) return addTodo(context, form.input, defaults);
    if (scope === 'later') await editTodoAndLater(context, todo.id, form.input);
    else if (form.hasChanges) await editTodo(context, todo.id, form.input);
    return todo.id;
  }

  const submitAction = useAction(
    async (context, scope: SeriesScope, runNextAction?: () => void) => {
      const todoId = await saveForm(context, scope);
      onSaved?.(todoId);
      onClose();
      runNextAction?.();
    },
    { onError: (error) => setErrorMessage(getUserMessage(error)) },
  );

  /** A new rule always applies to the later occurrences too. Any other change asks. */
  function submitForm(runNextAction?: () => void): void {
    if (submitAction.isPending) return;
    if (todo?.seriesId && !isSameRule(repeatRule, todo.repeatRule)) {
      submitAction.run('later', runNextAction);
    } else if (todo?.repeatRule && form.hasChanges) {
      setScopeRequest({ runNextAction });
    } else {
      submitAction.run('one', runNextAction);
    }
  }

  function changeText(text: string): void {
    setErrorMessage(null);
    form.setText(text);
  }

  return (
    <>
      <FormSheet
        title={todo ? 'Edit to-do' : 'New to-do'}
        isTitleHidden
        primaryAction={{ label: todo ? 'Save' : 'Add to-do', onPress: () => submitForm() }}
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
          onSubmit={() => submitForm()}
        />
        <ChipGroup
          accessibilityLabel="Type"
          options={TODO_TYPE_OPTIONS}
          selectedValue={form.input.type}
          onSelect={form.setType}
        />
        <TodoDetailFields form={form} />
        {!todo?.completedAt && <TodoHints form={form} todo={todo} />}
        <TextField
          label="Details"
          placeholder="Notes and links"
          multiline
          value={details}
          onChangeText={form.setDetails}
          style={styles.details}
        />
        <TodoLinks todo={todo} details={details} />
        {todo && <LinkedGradeRow id={todo.id} />}
        {todo && (
          <SavedTodoActions
            todo={{ ...todo, type: form.input.type }}
            planId={planId}
            onSave={submitForm}
            onClose={onClose}
          />
        )}
      </FormSheet>
      {scopeRequest && (
        <SeriesScopeSheet
          operation="edit"
          onSelect={(scope) => submitAction.run(scope, scopeRequest.runNextAction)}
          onClose={() => setScopeRequest(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  details: { maxHeight: 200 },
});
