import { useAction } from '@/hooks/useAction';
import { showUndoToast } from '@/ui/showToast';
import { deleteTodoAndLater } from '@/use-cases/todos/editSeries';
import { deleteTodo, restoreTodo } from '@/use-cases/todos/editTodos';

import type { SeriesScope } from './SeriesScopeSheet';

/** Returns a function that deletes a to-do and offers Undo. */
export function useDeleteTodo(): (todoId: string, scope?: SeriesScope) => void {
  const restoreAction = useAction(restoreTodo);
  return useAction(async (context, todoId: string, scope?: SeriesScope) => {
    await (scope === 'later' ? deleteTodoAndLater(context, todoId) : deleteTodo(context, todoId));
    showUndoToast(scope === 'later' ? 'To-dos deleted' : 'To-do deleted', () =>
      restoreAction.run(todoId),
    );
  }).run;
}
