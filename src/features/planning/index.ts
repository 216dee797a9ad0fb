import type { FeatureDefinition } from '@/ui/navigation/FeatureDefinition';

import { BriefInputScreen } from './BriefInputScreen';
import { BriefTextScreen } from './BriefTextScreen';
import { PlanPartsScreen } from './PlanPartsScreen';
import { PlanScreen } from './PlanScreen';

export { NextStepPanel } from './components/NextStepPanel';

declare module '@/ui/navigation/routes' {
  interface RouteParams {
    BriefText: { planId: string };
    Plan: { planId: string };
    PlanParts: { planId: string };
    BriefInput: { todoId?: string };
  }
}

export const planningFeature: FeatureDefinition = {
  browsingScreens: { BriefText: BriefTextScreen, Plan: PlanScreen },
  rootScreens: { BriefInput: BriefInputScreen, PlanParts: PlanPartsScreen },
};
