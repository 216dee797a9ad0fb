import { useAction } from '@/hooks/useAction';
import { showUndoToast } from '@/ui/showToast';
import { deleteTodo, restoreTodo } from '@/use-cases/todos/editTodos';

/** Returns a function that deletes a to-do and offers Undo. */
export function useDeleteTodo(): (todoId: string) => void {
  const restoreAction = useAction(restoreTodo);
  return useAction(deleteTodo, {
    onSuccess: (_, [todoId]) => showUndoToast('To-do deleted', () => restoreAction.run(todoId)),
  }).run;
}
