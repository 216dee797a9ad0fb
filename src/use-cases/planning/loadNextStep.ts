import { defineQuery } from '@/database/defineQuery';
import { findPlan } from '@/database/plans';
import { listPlanStepItems, PLAN_TABLES } from '@/database/planSteps';
import type { Plan, PlanStep } from '@/domain/plans/plan';

import type { AppContext } from '../AppContext';

export interface NextStep {
  plan: Plan;
  step: PlanStep;
}

/** Returns the earliest step in progress across all plans, or else the earliest still to do. */
export async function loadNextStep({ database }: AppContext): Promise<NextStep | null> {
  const items = await listPlanStepItems(database);
  const item =
    items.find(({ state }) => state === 'doing') ?? items.find(({ state }) => state === 'todo');
  const plan = item && (await findPlan(database, item.planId));
  const step = plan?.steps.find(({ id }) => id === item?.id);
  return plan && step ? { plan, step } : null;
}

export const nextStepQuery = defineQuery(PLAN_TABLES, loadNextStep);
