import CircleCheckIcon from 'lucide-react-native/icons/circle-check-big';
import TrashIcon from 'lucide-react-native/icons/trash';
import { type ReactElement, useEffect, useEffectEvent } from 'react';

import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { showToast } from '@/ui/showToast';
import { todoEditorQuery } from '@/use-cases/todos/todoEditorQuery';

import { TodoFormSheet } from './TodoFormSheet';
import type { TodoDefaults } from './useTodoForm';

interface TodoEditorSheetProps {
  /** The to-do to edit. Without it, the sheet adds one. */
  todoId?: string;
  defaults?: TodoDefaults;
  /** Called before `onClose`. */
  onSaved?: (todoId: string) => void;
  onClose: () => void;
}

export function TodoEditorSheet({
  todoId,
  defaults = {},
  onSaved,
  onClose,
}: TodoEditorSheetProps): ReactElement | null {
  const data = useDatabaseQuery(todoEditorQuery, todoId, { shouldBypassCache: true });
  const isTodoDeleted = todoId !== undefined && data?.todo === null;

  const closeDeletedTodo = useEffectEvent(() => {
    showToast({ message: 'That to-do has been deleted', icon: TrashIcon });
    onClose();
  });
  useEffect(() => {
    if (isTodoDeleted) closeDeletedTodo();
  }, [isTodoDeleted]);

  function handleSaved(savedTodoId: string): void {
    // A new row can be off screen, or outside the list that it was added from.
    if (todoId === undefined) showToast({ message: 'To-do added', icon: CircleCheckIcon });
    onSaved?.(savedTodoId);
    onClose();
  }

  if (!data || isTodoDeleted) return null;
  return <TodoFormSheet data={data} defaults={defaults} onSaved={handleSaved} onClose={onClose} />;
}
