import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ChipGroup } from '@/ui/ChipGroup';
import { TextField } from '@/ui/TextField';

import { QuickAddField } from './QuickAddField';
import { SavedTodoActions } from './SavedTodoActions';
import { TodoDetailFields } from './TodoDetailFields';
import { TodoHints } from './TodoHints';
import { TodoLinks } from './TodoLinks';
import { TODO_TYPE_OPTIONS } from './todoTypeOptions';
import type { TodoEditor } from './useTodoEditor';
import { LinkedGradeRow } from '../grades/LinkedGradeRow';

interface TodoFormFieldsProps {
  editor: TodoEditor;
  /** Called before the to-do is deleted. */
  onDelete: () => void;
}

export function TodoFormFields({ editor, onDelete }: TodoFormFieldsProps): ReactElement {
  const { form, errorMessage, submitForm } = editor;
  const { todo, planId } = editor.data;
  const { details = '' } = form.input;

  return (
    <>
      <QuickAddField
        text={form.text}
        spans={form.spans}
        moduleTone={form.module?.color}
        errorMessage={errorMessage}
        shouldFocus={!todo}
        onChangeText={form.setText}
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
          onDelete={onDelete}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  details: { maxHeight: 200 },
});
