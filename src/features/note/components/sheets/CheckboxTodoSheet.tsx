import type { ReactElement } from 'react';

import { TodoEditorSheet } from '@/components/todo-editor/TodoEditorSheet';

import { usePane, usePaneState } from '../../hooks/PaneContext';

/** Edits the to-do `todoId` or, if it is null, creates one from the checkbox at the caret. */
export function CheckboxTodoSheet({ todoId }: { todoId: string | null }): ReactElement {
  const { noteKey, sendCommand, closeSheet } = usePane();
  const taskItem = usePaneState(({ selection }) => selection.taskItem);

  if (todoId) return <TodoEditorSheet todoId={todoId} onClose={closeSheet} />;
  return (
    <TodoEditorSheet
      defaults={{
        title: taskItem?.text,
        isCompleted: taskItem?.isChecked,
        moduleId: noteKey.moduleId,
      }}
      // The save that contains the checkbox's new id links the to-do's row to this note.
      onSaved={(savedTodoId) => sendCommand({ type: 'linkTodo', todoId: savedTodoId })}
      onClose={closeSheet}
    />
  );
}
