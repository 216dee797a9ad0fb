import CalendarClockIcon from 'lucide-react-native/icons/calendar-clock';
import CheckIcon from 'lucide-react-native/icons/check';
import PencilIcon from 'lucide-react-native/icons/pencil';
import TrashIcon from 'lucide-react-native/icons/trash';
import UndoIcon from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';

import type { TodoListItem } from '@/domain/todos/todoListItem';
import { useAction } from '@/features/app-data';
import { type MenuItem, MenuSheet } from '@/ui/MenuSheet';
import { useToday } from '@/ui/TimeProvider';
import { moveTodoToTomorrow } from '@/use-cases/todos/editTodos';

import { usePlanMenuItem } from '../usePlanMenuItem';
import type { TodoRowActions } from './TodoRow';

interface TodoMenuSheetProps {
  item: TodoListItem;
  actions: TodoRowActions;
  onClose: () => void;
}

export function TodoMenuSheet({ item, actions, onClose }: TodoMenuSheetProps): ReactElement {
  const today = useToday();
  const moveAction = useAction(moveTodoToTomorrow);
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
        onPress: () => moveAction.run(item),
      },
    planMenuItem ?? false,
    isTodo && {
      title: 'Delete',
      icon: TrashIcon,
      tone: 'danger',
      onPress: () => actions.deleteTodo(item.id),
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
