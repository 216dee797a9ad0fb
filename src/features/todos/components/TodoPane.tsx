import type { ReactElement } from 'react';

import { SeriesScopeSheet } from '@/components/todo-editor/SeriesScopeSheet';
import { TodoFormFields } from '@/components/todo-editor/TodoFormFields';
import { useTodoEditor } from '@/components/todo-editor/useTodoEditor';
import type { Todo } from '@/domain/todos/todo';
import { Button } from '@/ui/Button';
import { useAppNavigation } from '@/ui/navigation/AppNavigation';
import { ScrollScreen } from '@/ui/ScrollScreen';
import { TopBar } from '@/ui/TopBar';
import type { TodoEditorData } from '@/use-cases/todos/todoEditorQuery';

import { useTodoEdits } from '../hooks/todoEditsStore';
import { useTodoAutosave } from '../hooks/useTodoAutosave';

/** Edits a stored to-do in place. Selecting another row cannot ask first, so leaving saves. */
export function TodoPane({ data }: { data: TodoEditorData & { todo: Todo } }): ReactElement {
  const { goBack } = useAppNavigation();
  const editor = useTodoEditor(data, useTodoEdits(data.todo.id));
  const { form, scopeQuestion, submitForm } = editor;
  useTodoAutosave(data.todo, form);

  return (
    <ScrollScreen
      topBar={<TopBar />}
      footer={form.hasChanges ? <Button label="Save" onPress={submitForm} /> : undefined}
    >
      <TodoFormFields editor={editor} onDelete={goBack} />
      {scopeQuestion && <SeriesScopeSheet operation="edit" {...scopeQuestion} />}
    </ScrollScreen>
  );
}
