import { type Action, useAction } from '@/hooks/useAction';
import { usePlanNavigation } from '@/hooks/usePlanNavigation';
import { showUndoToast } from '@/ui/showToast';
import { acceptPlan, findReplacedPlanId } from '@/use-cases/planning/acceptPlan';
import { restorePlan } from '@/use-cases/planning/deletePlan';
import type { PlanProposal } from '@/use-cases/planning/proposePlan';

/** Accepts a proposal, and offers Undo if it replaces a plan. */
export function useAcceptPlan(onAccept: (planId: string) => void): Action<[PlanProposal]> {
  const { openPlan } = usePlanNavigation();
  const restoreAction = useAction(restorePlan, {
    onSuccess: (_result, [planId]) => openPlan(planId),
  });

  return useAction(async (context, proposal: PlanProposal) => {
    const replacedPlanId = await findReplacedPlanId(context, proposal);
    onAccept(await acceptPlan(context, proposal));
    if (replacedPlanId) {
      showUndoToast('Earlier plan replaced', () => restoreAction.run(replacedPlanId));
    }
  });
}
