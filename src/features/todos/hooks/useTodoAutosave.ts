import CheckIcon from 'lucide-react-native/icons/check';
import CircleAlertIcon from 'lucide-react-native/icons/circle-alert';
import { useEffect, useEffectEvent } from 'react';

import type { TodoForm } from '@/components/todo-editor/useTodoForm';
import { changesSeriesRule } from '@/domain/todos/seriesSchedule';
import type { Todo, TodoInput } from '@/domain/todos/todo';
import { getUserMessage } from '@/domain/UserFacingError';
import { useAction } from '@/hooks/useAction';
import { useServices } from '@/services/ServicesContext';
import { LONG_TIMEOUT_MS, showToast } from '@/ui/showToast';
import { autosaveTodo } from '@/use-cases/todos/autosaveTodo';
import { editTodoAndLater } from '@/use-cases/todos/editSeries';

function showFailureToast(error: Error): void {
  const message = `The to-do you were editing isn’t saved yet. ${getUserMessage(error)}`;
  showToast({ message, icon: CircleAlertIcon }, LONG_TIMEOUT_MS);
}

/** Saves `form` on unmount, and in the background, where the system can end the process. */
export function useTodoAutosave(todo: Todo, form: TodoForm): void {
  const { appLifecycle } = useServices();
  const editLaterAction = useAction(editTodoAndLater);

  function showSavedToast(savedInput: TodoInput): void {
    if (!todo.repeatRule || changesSeriesRule(todo, savedInput)) {
      showToast({ message: 'Changes saved', icon: CheckIcon });
      return;
    }
    const onPress = (): void => editLaterAction.run(todo.id, savedInput, todo);
    showToast({
      message: 'Saved for this one only',
      icon: CheckIcon,
      actions: [{ label: 'Change later ones', onPress }],
    });
  }

  const saveAction = useAction(
    async (context, onSaved: () => void) => {
      const { savedInput, isDeleted } = await autosaveTodo(context, todo, form.input);
      onSaved();
      if (!isDeleted) showSavedToast(savedInput);
    },
    { onError: showFailureToast },
  );

  const saveOnUnmount = useEffectEvent(() => {
    if (form.hasChanges) saveAction.run(form.clearEdits);
    else form.clearEdits();
  });
  useEffect(() => () => saveOnUnmount(), []);

  // Saving trims the text, which the student may come back to continue.
  const saveInBackground = useEffectEvent(() => {
    if (form.hasChanges) saveAction.run(form.clearEditsExceptText);
  });
  useEffect(
    () =>
      appLifecycle.subscribeToStateChange((state) => {
        if (state === 'background') saveInBackground();
      }),
    [appLifecycle],
  );
}
