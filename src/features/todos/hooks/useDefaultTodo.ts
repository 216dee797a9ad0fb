import { useState } from 'react';

import type { TodoListItem } from '@/domain/todos/todoListItem';
import { useDefaultDetailRoute } from '@/ui/navigation/DetailPane';

/** Shows the first to-do beside the list. It stays while it is listed, because it may be being edited. */
export function useDefaultTodo(items: readonly TodoListItem[]): void {
  const [shownTodoId, setShownTodoId] = useState<string>();
  const todo =
    items.find(({ id }) => id === shownTodoId) ?? items.find(({ kind }) => kind === 'todo');
  if (todo?.id !== shownTodoId) setShownTodoId(todo?.id);
  useDefaultDetailRoute('Todos', todo ? { name: 'Todo', params: { todoId: todo.id } } : null);
}
