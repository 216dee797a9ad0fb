import { addDays } from 'date-fns/addDays';
import CalendarIcon from 'lucide-react-native/icons/calendar';
import CalendarClockIcon from 'lucide-react-native/icons/calendar-clock';
import CheckIcon from 'lucide-react-native/icons/check';
import PencilIcon from 'lucide-react-native/icons/pencil';
import RepeatIcon from 'lucide-react-native/icons/repeat';
import TrashIcon from 'lucide-react-native/icons/trash';
import UndoIcon from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';

import { moveDeadline } from '@/domain/todos/deadline';
import type { TodoListItem } from '@/domain/todos/todoListItem';
import { type MenuItem, MenuSheet } from '@/ui/MenuSheet';
import { useNow, useToday } from '@/ui/TimeProvider';

import type { TodoRowActions } from './TodoRow';
import { useRescheduleTodo } from './useRescheduleTodo';
import { usePlanMenuItem } from '../todo-editor/usePlanMenuItem';

interface TodoMenuSheetProps {
  item: TodoListItem;
  actions: TodoRowActions;
  onEditDeadline: () => void;
  onClose: () => void;
}

export function TodoMenuSheet({
  item,
  actions,
  onEditDeadline,
  onClose,
}: TodoMenuSheetProps): ReactElement {
  const today = useToday();
  const tomorrow = addDays(useNow(), 1);
  const rescheduleTodo = useRescheduleTodo();
  const planMenuItem = usePlanMenuItem(item);
  const isTodo = item.kind === 'todo';
  const isCompleted = item.completedAt !== null;
  const isDue = !isCompleted && item.dueDate !== null && item.dueDate <= today;

  const menuItems: (MenuItem | false)[] = [
    {
      title: isCompleted ? 'Mark as not done' : 'Mark as done',
      icon: isCompleted ? UndoIcon : CheckIcon,
      onPress: () => actions.setCompleted(item, !isCompleted),
    },
    isTodo && { title: 'Edit', icon: PencilIcon, onPress: () => actions.openItem(item) },
    isTodo &&
      isDue && {
        title: 'Move to tomorrow',
        icon: CalendarClockIcon,
        onPress: () => rescheduleTodo(item, moveDeadline(item, tomorrow)),
      },
    isTodo &&
      !isCompleted && {
        title: item.dueDate === null ? 'Add a date' : 'Change date',
        icon: CalendarIcon,
        onPress: onEditDeadline,
      },
    planMenuItem ?? false,
    isTodo && {
      title: item.repeatRule ? 'Delete this one' : 'Delete',
      icon: TrashIcon,
      tone: 'danger',
      onPress: () => actions.deleteTodo(item.id),
    },
    item.repeatRule !== null && {
      title: 'Delete this and all later ones',
      icon: RepeatIcon,
      tone: 'danger',
      onPress: () => actions.deleteTodo(item.id, 'later'),
    },
  ];

  return (
    <MenuSheet
      title={item.title}
      items={menuItems.filter((menuItem) => menuItem !== false)}
      onClose={onClose}
    />
  );
}
