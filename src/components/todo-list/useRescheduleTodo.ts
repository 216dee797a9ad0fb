import CalendarClockIcon from 'lucide-react-native/icons/calendar-clock';

import { formatFullDeadline } from '@/domain/todos/deadline';
import type { Deadline } from '@/domain/todos/todo';
import type { TodoListItem } from '@/domain/todos/todoListItem';
import { useAction } from '@/hooks/useAction';
import { showToast } from '@/ui/showToast';
import { useDateFormatter, useNow } from '@/ui/TimeProvider';
import { setTodoDeadline } from '@/use-cases/todos/editTodos';

/** Returns a function that changes a to-do's deadline and offers Undo. */
export function useRescheduleTodo(): (item: TodoListItem, deadline: Deadline) => void {
  const now = useNow();
  const formatter = useDateFormatter();
  const undoAction = useAction(setTodoDeadline);

  return useAction(async (context, item: TodoListItem, deadline: Deadline) => {
    await setTodoDeadline(context, item.id, deadline);
    const deadlineText = formatFullDeadline(deadline, now, formatter);
    showToast({
      message: deadlineText === null ? 'Date removed' : `Moved to ${deadlineText}`,
      icon: CalendarClockIcon,
      actions: [{ label: 'Undo', onPress: () => undoAction.run(item.id, item) }],
    });
  }).run;
}
