import { useStore } from 'zustand';

import type { TodoEditsState } from '@/components/todo-editor/useTodoForm';
import type { TodoEdits } from '@/domain/quick-add/todoDraft';
import { createStoreContext } from '@/hooks/createStoreContext';

/** The unsaved edits of each to-do, by its id. They outlive the pane, so a failed save loses nothing. */
const [TodoEditsProvider, useTodoEditsStore] = createStoreContext<Record<string, TodoEdits>>(
  'TodoEdits',
  {},
);

export { TodoEditsProvider };

export function useTodoEdits(todoId: string): TodoEditsState {
  const store = useTodoEditsStore();
  const edits = useStore(store, (editsById) => editsById[todoId]);
  return [
    edits ?? {},
    (getNextEdits) =>
      store.setState((editsById) => ({ [todoId]: getNextEdits(editsById[todoId] ?? {}) })),
  ];
}
