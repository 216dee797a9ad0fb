import { eq, getTableColumns } from 'drizzle-orm';

import type { PlanStep } from '@/domain/plans/plan';

import type { QueryExecutor } from './Database';
import { deletedPlanSteps, planSteps } from './schema/plans';

interface DeletedStep {
  planId: string;
  sortIndex: number;
  deletedAt: Date;
  step: PlanStep;
}

/** Copies the step's row, so it must run before the step leaves its plan. */
export async function insertDeletedStep(
  transaction: QueryExecutor,
  stepId: string,
  deletedAt: Date,
): Promise<void> {
  const [row] = await transaction.select().from(planSteps).where(eq(planSteps.id, stepId));
  if (row) await transaction.insert(deletedPlanSteps).values({ ...row, deletedAt });
}

export async function findDeletedStep(
  executor: QueryExecutor,
  stepId: string,
): Promise<DeletedStep | undefined> {
  const { planId, sortIndex, deletedAt, ...step } = getTableColumns(deletedPlanSteps);
  const [row] = await executor
    .select({ planId, sortIndex, deletedAt, step })
    .from(deletedPlanSteps)
    .where(eq(step.id, stepId));
  return row;
}

export async function removeDeletedStep(executor: QueryExecutor, stepId: string): Promise<void> {
  await executor.delete(deletedPlanSteps).where(eq(deletedPlanSteps.id, stepId));
}
