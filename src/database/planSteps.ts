import { and, asc, count, eq, isNull, sql } from 'drizzle-orm';

import type { PlanProgress, PlanStepListItem, StepState } from '@/domain/plans/plan';

import type { QueryExecutor } from './Database';
import { modules } from './schema/modules';
import { plans, planSteps } from './schema/plans';
import { todos } from './schema/todos';

/** The tables that the queries of plans and steps read. */
export const PLAN_TABLES = [plans, planSteps, todos, modules];

/** Returns every step, in any state, of the plans whose assignment is open, in order of date. */
export function listPlanStepItems(executor: QueryExecutor): Promise<PlanStepListItem[]> {
  return executor
    .select({
      id: planSteps.id,
      planId: planSteps.planId,
      assignmentTitle: todos.title,
      moduleId: todos.moduleId,
      title: planSteps.title,
      dueDate: planSteps.dueDate,
      state: planSteps.state,
      completedAt: planSteps.completedAt,
      workKind: plans.workKind,
      stepNumber: sql<number>`${planSteps.sortIndex} + 1`,
      stepCount: sql<number>`count(*) over (partition by ${planSteps.planId})`,
    })
    .from(plans)
    .innerJoin(todos, eq(todos.id, plans.todoId))
    .innerJoin(planSteps, eq(planSteps.planId, plans.id))
    .leftJoin(modules, eq(modules.id, todos.moduleId))
    .where(
      and(
        isNull(plans.deletedAt),
        isNull(todos.deletedAt),
        isNull(todos.completedAt),
        isNull(modules.deletedAt),
      ),
    )
    .orderBy(asc(planSteps.dueDate), asc(todos.dueDate), asc(plans.id), asc(planSteps.sortIndex));
}

/** Returns the progress of each plan, keyed by the id of its assignment. */
export async function getPlanProgressByTodoId(
  executor: QueryExecutor,
): Promise<Map<string, PlanProgress>> {
  const rows = await executor
    .select({
      todoId: plans.todoId,
      planId: plans.id,
      stepCount: count(planSteps.id),
      completedStepCount: count(planSteps.completedAt),
    })
    .from(plans)
    .leftJoin(planSteps, eq(planSteps.planId, plans.id))
    .where(isNull(plans.deletedAt))
    .groupBy(plans.id);
  return new Map(rows.map(({ todoId, ...progress }) => [todoId, progress]));
}

export async function updateStepState(
  executor: QueryExecutor,
  stepId: string,
  state: StepState,
  now: Date,
): Promise<void> {
  await executor
    .update(planSteps)
    .set({ state, completedAt: state === 'done' ? now : null })
    .where(eq(planSteps.id, stepId));
}
