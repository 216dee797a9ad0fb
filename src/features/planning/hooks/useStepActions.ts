import type { StepEdit } from '@/domain/plans/editSteps';
import type { PlanStep, StepState } from '@/domain/plans/plan';
import { splitStep } from '@/domain/step-splitting/splitStep';
import { useEntitlement } from '@/hooks/useEntitlement';
import { useServices } from '@/services/ServicesContext';
import { showUndoToast } from '@/ui/showToast';
import { useToday } from '@/ui/TimeProvider';

export interface StepActions {
  setState: (step: PlanStep, state: StepState) => void;
  toggleSubstep: (step: PlanStep, substepIndex: number) => void;
  splitStep: (step: PlanStep) => void;
  removeSubsteps: (step: PlanStep) => void;
  reorderStep: (step: PlanStep, offset: -1 | 1) => void;
  deleteStep: (step: PlanStep, index: number) => void;
}

/** Recording progress is free. Changing the steps needs Plus. */
export function useStepActions(onEdit: (edit: StepEdit) => void): StepActions {
  const { clock } = useServices();
  const today = useToday();
  const { requirePlus } = useEntitlement();
  const editWithPlus = (edit: StepEdit): void => requirePlus(() => onEdit(edit));

  return {
    setState: ({ id }, state) =>
      onEdit({ type: 'setState', stepId: id, state, now: clock.getCurrentTime() }),
    toggleSubstep: ({ id }, substepIndex) =>
      onEdit({ type: 'toggleSubstep', stepId: id, substepIndex }),
    splitStep: (step) =>
      editWithPlus({ type: 'setSubsteps', stepId: step.id, substeps: splitStep(step) }),
    removeSubsteps: ({ id }) => editWithPlus({ type: 'setSubsteps', stepId: id, substeps: [] }),
    reorderStep: ({ id }, offset) => editWithPlus({ type: 'reorder', stepId: id, offset, today }),
    deleteStep: (step, index) =>
      requirePlus(() => {
        onEdit({ type: 'delete', stepId: step.id });
        showUndoToast('Step deleted', () =>
          onEdit({ type: 'restore', stepId: step.id, step, index }),
        );
      }),
  };
}
