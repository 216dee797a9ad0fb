import type { FeatureDefinition } from '@/ui/navigation/FeatureDefinition';

import { BriefInputScreen } from './BriefInputScreen';
import { BriefTextScreen } from './BriefTextScreen';
import { PlanScreen } from './PlanScreen';

export { NextStepPanel } from './NextStepPanel';
export { usePlanNavigation } from './usePlanNavigation';

declare module '@/ui/navigation/routes' {
  interface RouteParams {
    BriefInput: { todoId?: string };
    BriefText: { planId: string };
    Plan: { planId: string };
  }
}

export const planningFeature: FeatureDefinition = {
  browsingScreens: { BriefText: BriefTextScreen, Plan: PlanScreen },
  rootScreens: { BriefInput: BriefInputScreen },
};
