import { type ReactElement, useState } from 'react';

import type { TodoEdits } from '@/domain/quick-add/todoDraft';
import { FormSheet } from '@/ui/FormSheet';
import type { TodoEditorData } from '@/use-cases/todos/todoEditorQuery';

import { SeriesScopeSheet } from './SeriesScopeSheet';
import { TodoFormFields } from './TodoFormFields';
import { useTodoEditor } from './useTodoEditor';
import type { TodoDefaults } from './useTodoForm';

interface TodoFormSheetProps {
  data: TodoEditorData;
  defaults: TodoDefaults;
  onSaved: (todoId: string) => void;
  onClose: () => void;
}

export function TodoFormSheet({
  data,
  defaults,
  onSaved,
  onClose,
}: TodoFormSheetProps): ReactElement {
  const editsState = useState<TodoEdits>({});
  const editor = useTodoEditor(data, editsState, { defaults, onSaved });

  return (
    <>
      <FormSheet
        title={data.todo ? 'Edit to-do' : 'New to-do'}
        isTitleHidden
        primaryAction={{
          label: data.todo ? 'Save' : 'Add to-do',
          onPress: () => editor.submitForm(),
        }}
        hasUnsavedChanges={editor.form.hasChanges}
        onClose={onClose}
      >
        <TodoFormFields editor={editor} onDelete={onClose} />
      </FormSheet>
      {editor.scopeQuestion && <SeriesScopeSheet operation="edit" {...editor.scopeQuestion} />}
    </>
  );
}
