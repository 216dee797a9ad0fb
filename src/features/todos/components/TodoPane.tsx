import CheckIcon from 'lucide-react-native/icons/check';
import { type ReactElement, useEffect, useEffectEvent } from 'react';

import { SeriesScopeSheet } from '@/components/todo-editor/SeriesScopeSheet';
import { TodoFormFields } from '@/components/todo-editor/TodoFormFields';
import { useTodoEditor } from '@/components/todo-editor/useTodoEditor';
import { useAction } from '@/hooks/useAction';
import { Button } from '@/ui/Button';
import { useAppNavigation } from '@/ui/navigation/AppNavigation';
import { ScrollScreen } from '@/ui/ScrollScreen';
import { showToast } from '@/ui/showToast';
import { TopBar } from '@/ui/TopBar';
import type { TodoEditorData } from '@/use-cases/todos/todoEditorQuery';

/** Edits a stored to-do in place. Selecting another row cannot ask first, so unmounting saves. */
export function TodoPane({ data }: { data: TodoEditorData }): ReactElement {
  const { goBack } = useAppNavigation();
  const editor = useTodoEditor(data);
  const { form, scopeQuestion, saveForm, submitForm } = editor;
  const saveAction = useAction(saveForm, {
    onSuccess: () => showToast({ message: 'Changes saved', icon: CheckIcon }),
  });

  const savePendingChanges = useEffectEvent(() => {
    if (form.hasChanges) saveAction.run();
  });
  useEffect(() => () => savePendingChanges(), []);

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
