import { useAction } from '@/hooks/useAction';
import { showUndoToast } from '@/ui/showToast';
import { deleteGradeItem, restoreGradeItem } from '@/use-cases/grades/editGrades';

/** Returns a function that deletes an item and offers Undo. */
export function useDeleteGradeItem(): (itemId: string) => void {
  const restoreAction = useAction(restoreGradeItem);
  return useAction(deleteGradeItem, {
    onSuccess: (_result, [itemId]) =>
      showUndoToast('Deleted from Marks', () => restoreAction.run(itemId)),
  }).run;
}
