import { findPlan, listSteps, replaceSteps, updatePlan } from '@/database/plans';
import { toCalendarDate } from '@/domain/calendar/calendarDate';
import { applyStepEdit, type StepEdit } from '@/domain/planning/editSteps';
import { scheduleSteps, shouldIncludeHolidays } from '@/domain/planning/scheduling/scheduleSteps';

import type { AppContext } from '../AppContext';
import { ensurePlanWeeks } from './ensurePlanWeeks';

export function editPlanSteps(
  { database }: AppContext,
  planId: string,
  edit: StepEdit,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const steps = await listSteps(transaction, planId);
    await replaceSteps(transaction, planId, applyStepEdit(steps, edit));
  });
}

/**
 * Spreads the unfinished steps from today to the assignment's current deadline. Unless `options`
 * sets it, "Work in the holidays" turns on when too few teaching weeks remain.
 */
export function reschedulePlan(
  { database, services }: AppContext,
  planId: string,
  options: { includesHolidays?: boolean } = {},
): Promise<void> {
  const today = toCalendarDate(services.clock.getCurrentTime());
  return database.runTransaction(async (transaction) => {
    const plan = await findPlan(transaction, planId);
    if (!plan) throw new Error(`No plan has planId=${planId}`);
    const { dueDate } = plan;
    const weeks = await ensurePlanWeeks(transaction, services.idGenerator, today, dueDate);
    const includesHolidays =
      options.includesHolidays ??
      (plan.includesHolidays || shouldIncludeHolidays({ weeks, today, dueDate }));

    const steps = scheduleSteps(plan.steps, { weeks, today, dueDate, includesHolidays });
    await replaceSteps(transaction, planId, steps);
    await updatePlan(transaction, planId, { scheduledDueDate: dueDate, includesHolidays });
  });
}
