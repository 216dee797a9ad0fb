import { useAppNavigation } from '@/ui/navigation/AppNavigation';

import { useEntitlement } from './useEntitlement';

interface PlanNavigation {
  /** Opens Break it down for an assignment, or for a new one. Shows the paywall without Plus. */
  openBriefInput: (todoId?: string) => void;
  openPlan: (planId: string) => void;
}

export function usePlanNavigation(): PlanNavigation {
  const { navigateTo } = useAppNavigation();
  const { requirePlus } = useEntitlement();

  return {
    openBriefInput: (todoId) => requirePlus(() => navigateTo('BriefInput', { todoId })),
    openPlan: (planId) => navigateTo('Plan', { planId }),
  };
}
