import type { Module } from '@/domain/modules/module';
import { useAction } from '@/hooks/useAction';
import { showUndoToast } from '@/ui/showToast';
import { deleteModule, restoreModule } from '@/use-cases/modules/deleteModule';

/** Returns a function that deletes a module and offers Undo. */
export function useDeleteModule(onDeleted: () => void): (module: Module) => void {
  const restoreAction = useAction(restoreModule);
  const deleteAction = useAction((context, module: Module) => deleteModule(context, module.id), {
    onSuccess: (_, [module]) => {
      onDeleted();
      showUndoToast(`${module.title} deleted`, () => restoreAction.run(module.id));
    },
  });
  return deleteAction.run;
}
