import CircleCheckIcon from 'lucide-react-native/icons/circle-check-big';
import TrashIcon from 'lucide-react-native/icons/trash';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';

import { TodoEditorSheet } from '@/components/todo-editor/TodoEditorSheet';
import { type ReminderTarget, reminderTargetSchema } from '@/domain/reminders/reminder';
import { useAppContext } from '@/hooks/AppContextProvider';
import { useAction } from '@/hooks/useAction';
import type { NotificationResponse } from '@/services/NotificationService';
import { useAppNavigation } from '@/ui/navigation/AppNavigation';
import { showToast } from '@/ui/showToast';
import { openClassNote } from '@/use-cases/classes/openClassNote';
import { openNoteById } from '@/use-cases/notes/openNoteById';
import { startReminderSync } from '@/use-cases/reminders/startReminderSync';
import { completeTodoIfPresent, setTodoCompleted } from '@/use-cases/todos/setTodoCompleted';

import { ReminderPermissionSheet } from './components/ReminderPermissionSheet';

function useCompleteTodo(): (todoId: string) => void {
  const reopenAction = useAction(setTodoCompleted);
  const completeAction = useAction(completeTodoIfPresent, {
    onSuccess(isCompleted, [todoId]) {
      if (!isCompleted) {
        showToast({ message: 'That to-do has been deleted', icon: TrashIcon });
        return;
      }
      showToast({
        message: 'Marked as done',
        icon: CircleCheckIcon,
        hapticKind: 'success',
        actions: [{ label: 'Undo', onPress: () => reopenAction.run(todoId, false) }],
      });
    },
  });
  return completeAction.run;
}

/** Keeps notifications reconciled, asks for permission and handles taps on notifications. */
export function RemindersHost(): ReactElement {
  const context = useAppContext();
  const { navigateTo, dismissRootScreens } = useAppNavigation();
  const completeTodo = useCompleteTodo();
  const openNoteAction = useAction(openNoteById, { onSuccess: dismissRootScreens });
  const openClassNoteAction = useAction(openClassNote, { onSuccess: dismissRootScreens });
  // Editors stack, so that a second tap does not discard text typed after the first.
  const [openTodoIds, setOpenTodoIds] = useState<string[]>([]);

  function openTarget(target: ReminderTarget): void {
    switch (target.type) {
      case 'todo':
        return setOpenTodoIds((todoIds) => [...new Set([...todoIds, target.todoId])]);
      case 'todoList':
        return navigateTo('Todos');
      case 'exam':
        return navigateTo('Exam', { examId: target.examId });
      case 'class':
        return openClassNoteAction.run(target.moduleId, target.date);
      case 'note':
        return openNoteAction.run(target.noteId, { isSelfTest: true });
      case 'subscription':
        return navigateTo('Subscription');
    }
  }

  const handleResponse = useEffectEvent(({ action, data }: NotificationResponse) => {
    const { data: target, error } = reminderTargetSchema.safeParse(data);
    if (!target) context.services.diagnostics.reportError(error);
    else if (action === 'done' && target.type === 'todo') completeTodo(target.todoId);
    else openTarget(target);
  });

  useEffect(() => startReminderSync(context).stop, [context]);
  useEffect(
    () =>
      context.services.notifications.subscribeToResponses((response) => handleResponse(response)),
    [context],
  );

  return (
    <>
      {openTodoIds.map((todoId) => (
        <TodoEditorSheet
          key={todoId}
          todoId={todoId}
          onClose={() => setOpenTodoIds((todoIds) => todoIds.filter((id) => id !== todoId))}
        />
      ))}
      <ReminderPermissionSheet />
    </>
  );
}
