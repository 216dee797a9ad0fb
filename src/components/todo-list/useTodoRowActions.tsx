import { type ReactElement, useMemo, useState } from 'react';

import type { TodoListItem } from '@/domain/todos/todoListItem';
import { useAction } from '@/hooks/useAction';
import { useServices } from '@/services/ServicesContext';
import { useAppNavigation } from '@/ui/navigation/AppNavigation';
import { useDetailPane } from '@/ui/navigation/DetailPane';
import { setItemCompleted } from '@/use-cases/todos/setTodoCompleted';

import { TodoMenuSheet } from './TodoMenuSheet';
import type { TodoRowActions } from './TodoRow';
import { useRescheduleTodo } from './useRescheduleTodo';
import { DeadlineSheet } from '../todo-editor/DeadlineSheet';
import { TodoEditorSheet } from '../todo-editor/TodoEditorSheet';
import { useDeleteTodo } from '../todo-editor/useDeleteTodo';

/** Returns the handlers that a list's rows share, and the sheets that the list must render for them. */
export function useTodoRowActions(): { actions: TodoRowActions; sheets: ReactElement } {
  const { haptics } = useServices();
  const { navigateTo } = useAppNavigation();
  const hasDetailPane = useDetailPane().isVisible;
  const setCompleted = useAction(setItemCompleted).run;
  const deleteTodo = useDeleteTodo();
  const rescheduleTodo = useRescheduleTodo();
  const [editedTodoId, setEditedTodoId] = useState<string | null>(null);
  const [menuItem, setMenuItem] = useState<TodoListItem | null>(null);
  const [rescheduledItem, setRescheduledItem] = useState<TodoListItem | null>(null);

  const actions = useMemo<TodoRowActions>(
    () => ({
      setCompleted,
      deleteTodo,
      openItem({ kind, id, planId }) {
        if (kind === 'todo' && hasDetailPane) navigateTo('Todo', { todoId: id });
        else if (kind === 'todo') setEditedTodoId(id);
        else if (planId !== null) navigateTo('Plan', { planId });
      },
      openMenu(item) {
        haptics.playFeedback('selection');
        setMenuItem(item);
      },
    }),
    [setCompleted, deleteTodo, navigateTo, haptics, hasDetailPane],
  );

  const sheets = (
    <>
      {menuItem && (
        <TodoMenuSheet
          item={menuItem}
          actions={actions}
          onEditDeadline={() => setRescheduledItem(menuItem)}
          onClose={() => setMenuItem(null)}
        />
      )}
      {rescheduledItem && (
        <DeadlineSheet
          initialDeadline={rescheduledItem}
          moduleId={rescheduledItem.module?.id ?? null}
          onSubmit={(deadline) => rescheduleTodo(rescheduledItem, deadline)}
          onClose={() => setRescheduledItem(null)}
        />
      )}
      {editedTodoId !== null && (
        <TodoEditorSheet todoId={editedTodoId} onClose={() => setEditedTodoId(null)} />
      )}
    </>
  );
  return { actions, sheets };
}
