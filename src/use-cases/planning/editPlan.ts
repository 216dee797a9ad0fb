import type { QueryExecutor } from '@/database/Database';
import { findDeletedStep, insertDeletedStep, removeDeletedStep } from '@/database/deletedPlanSteps';
import { findPlan, listSteps, replaceSteps, updatePlan } from '@/database/plans';
import { getTodo, updateTodo } from '@/database/todos';
import {
  type CalendarDate,
  parseCalendarDate,
  toCalendarDate,
} from '@/domain/calendar/calendarDate';
import { applyStepEdit, type StepEdit } from '@/domain/plans/editSteps';
import type { Plan } from '@/domain/plans/plan';
import {
  getFirstWorkDate,
  scheduleSteps,
  shouldIncludeHolidays,
} from '@/domain/plans/scheduleSteps';
import { moveDeadline } from '@/domain/todos/deadline';
import type { DeviceServices } from '@/services/Services';

import type { AppContext } from '../AppContext';
import { ensurePlanWeeks } from './ensurePlanWeeks';

export function editPlanSteps(
  { database, services }: AppContext,
  planId: string,
  edit: StepEdit,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const steps = await listSteps(transaction, planId);
    const now = services.clock.getCurrentTime();
    if (edit.type === 'delete') await insertDeletedStep(transaction, edit.stepId, now);
    if (edit.type === 'restore') await removeDeletedStep(transaction, edit.stepId);
    await replaceSteps(transaction, planId, applyStepEdit(steps, edit));
  });
}

export async function restorePlanStep(context: AppContext, stepId: string): Promise<void> {
  const deletedStep = await findDeletedStep(context.database, stepId);
  if (!deletedStep) return;
  const { planId, step, sortIndex } = deletedStep;
  await editPlanSteps(context, planId, { type: 'restore', stepId, step, index: sortIndex });
}

interface RescheduleOptions {
  /** If omitted, "Work in the holidays" turns on when too few teaching weeks remain. */
  includesHolidays?: boolean;
}

export async function rescheduleSteps(
  transaction: QueryExecutor,
  { clock, idGenerator }: DeviceServices,
  planId: string,
  options: RescheduleOptions = {},
): Promise<void> {
  const plan = await findPlan(transaction, planId);
  if (!plan) throw new Error(`No plan has planId=${planId}`);
  const { dueDate } = plan;
  const now = clock.getCurrentTime();
  const weeks = await ensurePlanWeeks(transaction, idGenerator, toCalendarDate(now), dueDate);
  const scheduleWindow = { weeks, today: getFirstWorkDate(now, dueDate), dueDate };
  const includesHolidays =
    options.includesHolidays ??
    (plan.includesHolidays || shouldIncludeHolidays(plan.steps, scheduleWindow));

  const steps = scheduleSteps(plan.steps, { ...scheduleWindow, includesHolidays });
  await replaceSteps(transaction, planId, steps);
  await updatePlan(transaction, planId, { scheduledDueDate: dueDate, includesHolidays });
}

/** Spreads the unfinished steps from today to the assignment's current deadline. */
export function reschedulePlan(
  { database, services }: AppContext,
  planId: string,
  options?: RescheduleOptions,
): Promise<void> {
  return database.runTransaction((transaction) =>
    rescheduleSteps(transaction, services, planId, options),
  );
}

/** Moves the deadline of the plan's assignment to `dueDate`, keeping its time of day. */
export function movePlanDeadline(
  { database, services }: AppContext,
  { id: planId, todoId }: Pick<Plan, 'id' | 'todoId'>,
  { dueDate, shouldReschedule }: { dueDate: CalendarDate; shouldReschedule: boolean },
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const todo = await getTodo(transaction, todoId);
    if (!todo) throw new Error(`No to-do has todoId=${todoId}`);
    await updateTodo(transaction, todoId, moveDeadline(todo, parseCalendarDate(dueDate)));
    if (shouldReschedule) await rescheduleSteps(transaction, services, planId);
  });
}
