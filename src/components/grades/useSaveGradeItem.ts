import type { EditableGradeItem, GradeItemInput } from '@/domain/grades/gradeItem';
import { type Action, useAction } from '@/hooks/useAction';
import { showUndoToast } from '@/ui/showToast';
import { restoreGrade, saveGradeItem } from '@/use-cases/grades/editGrades';
import { setTodoCompleted } from '@/use-cases/todos/setTodoCompleted';

/** Saves an item, and offers Undo for the grades that this deletes and the to-dos that it completes. */
export function useSaveGradeItem(onSaved: () => void): Action<[EditableGradeItem, GradeItemInput]> {
  const restoreAction = useAction(async (context, gradeIds: string[]) => {
    for (const gradeId of gradeIds) await restoreGrade(context, gradeId);
  });
  const reopenAction = useAction(async (context, todoIds: string[]) => {
    for (const todoId of todoIds) await setTodoCompleted(context, todoId, false);
  });
  return useAction(saveGradeItem, {
    onSuccess: ({ deletedGradeIds, completedTodoIds }) => {
      onSaved();
      if (completedTodoIds.length > 0) {
        const message = completedTodoIds.length === 1 ? 'To-do ticked off' : 'To-dos ticked off';
        showUndoToast(message, () => reopenAction.run(completedTodoIds));
      }
      if (deletedGradeIds.length > 0) {
        const message = deletedGradeIds.length === 1 ? 'Mark deleted' : 'Marks deleted';
        showUndoToast(message, () => restoreAction.run(deletedGradeIds));
      }
    },
  });
}
