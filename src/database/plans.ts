import { and, asc, eq, getTableColumns, isNull } from 'drizzle-orm';

import type { Plan, PlanStep, WorkOutline } from '@/domain/plans/plan';
import type { Deadline } from '@/domain/todos/todo';

import type { QueryExecutor } from './Database';
import { defineQuery } from './defineQuery';
import { moduleColumns } from './modules';
import { PLAN_TABLES } from './planSteps';
import { modules } from './schema/modules';
import { plans, planSteps } from './schema/plans';
import { todos } from './schema/todos';

type PlanRow = typeof plans.$inferInsert;

const hasLiveAssignment = and(isNull(todos.deletedAt), isNull(modules.deletedAt));

export function listSteps(executor: QueryExecutor, planId: string): Promise<PlanStep[]> {
  const { planId: planIdColumn, sortIndex, ...stepColumns } = getTableColumns(planSteps);
  return executor
    .select(stepColumns)
    .from(planSteps)
    .where(eq(planIdColumn, planId))
    .orderBy(asc(sortIndex));
}

/** Returns null if the plan, its assignment or its module is deleted. */
export async function findPlan(executor: QueryExecutor, planId: string): Promise<Plan | null> {
  const [row] = await executor
    .select({
      id: plans.id,
      todoId: plans.todoId,
      title: todos.title,
      module: moduleColumns,
      dueDate: todos.dueDate,
      scheduledDueDate: plans.scheduledDueDate,
      completedAt: todos.completedAt,
      wordCount: plans.wordCount,
      includesHolidays: plans.includesHolidays,
    })
    .from(plans)
    .innerJoin(todos, eq(todos.id, plans.todoId))
    .leftJoin(modules, eq(modules.id, todos.moduleId))
    .where(and(eq(plans.id, planId), isNull(plans.deletedAt), hasLiveAssignment));
  if (!row) return null;
  const steps = await listSteps(executor, planId);
  return { ...row, dueDate: row.dueDate ?? row.scheduledDueDate, steps };
}

/** What a plan was made from. */
export interface PlanBrief {
  todoId: string;
  briefText: string;
  outline: WorkOutline;
  deadline: Deadline;
}

export async function findPlanBrief(
  executor: QueryExecutor,
  planId: string,
): Promise<PlanBrief | null> {
  const [row] = await executor
    .select({
      todoId: plans.todoId,
      briefText: plans.briefText,
      outline: { workKind: plans.workKind, wordCount: plans.wordCount, parts: plans.parts },
      deadline: { dueDate: todos.dueDate, dueAt: todos.dueAt },
    })
    .from(plans)
    .innerJoin(todos, eq(todos.id, plans.todoId))
    .where(eq(plans.id, planId));
  return row ?? null;
}

export async function findAssignmentPlan(
  executor: QueryExecutor,
  todoId: string,
): Promise<{ id: string; briefText: string } | undefined> {
  const [row] = await executor
    .select({ id: plans.id, briefText: plans.briefText })
    .from(plans)
    .where(and(eq(plans.todoId, todoId), isNull(plans.deletedAt)));
  return row;
}

export async function findPlanTodoId(
  executor: QueryExecutor,
  planId: string,
): Promise<string | null> {
  const [row] = await executor
    .select({ todoId: plans.todoId })
    .from(plans)
    .where(eq(plans.id, planId));
  return row?.todoId ?? null;
}

export async function insertPlan(executor: QueryExecutor, row: PlanRow): Promise<void> {
  await executor.insert(plans).values(row);
}

export async function updatePlan(
  executor: QueryExecutor,
  planId: string,
  changes: Partial<PlanRow>,
): Promise<void> {
  await executor.update(plans).set(changes).where(eq(plans.id, planId));
}

/** Soft-deletes the assignment's current plan, if it has one. */
export async function deleteAssignmentPlan(
  executor: QueryExecutor,
  todoId: string,
  deletedAt: Date,
): Promise<void> {
  await executor
    .update(plans)
    .set({ deletedAt })
    .where(and(eq(plans.todoId, todoId), isNull(plans.deletedAt)));
}

export async function replaceSteps(
  transaction: QueryExecutor,
  planId: string,
  steps: readonly PlanStep[],
): Promise<void> {
  await transaction.delete(planSteps).where(eq(planSteps.planId, planId));
  if (steps.length === 0) return;
  await transaction
    .insert(planSteps)
    .values(steps.map((step, sortIndex) => ({ ...step, planId, sortIndex })));
}

export const planBriefQuery = defineQuery([plans, todos], ({ database }, planId: string) =>
  findPlanBrief(database, planId),
);

export const planQuery = defineQuery(PLAN_TABLES, ({ database }, planId: string) =>
  findPlan(database, planId),
);
