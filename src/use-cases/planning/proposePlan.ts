import type { BriefAnalysis } from '@/domain/brief-analysis/analyzeBrief';
import type { Deadline } from '@/domain/brief-analysis/facts/findDeadlines';
import { type CalendarDate, toCalendarDate } from '@/domain/calendar/calendarDate';
import type { Week } from '@/domain/calendar/week';
import { createPlanStep } from '@/domain/plans/editSteps';
import type { PlanStep } from '@/domain/plans/plan';
import { scheduleSteps, shouldIncludeHolidays } from '@/domain/plans/scheduleSteps';

import type { AppContext } from '../AppContext';
import { BriefPlanner } from './BriefPlanner';
import { ensurePlanWeeks } from './ensurePlanWeeks';

export interface PlanRequest {
  /** The assignment to plan, or null to create one on acceptance. */
  todoId: string | null;
  title: string;
  moduleId: string | null;
  dueDate: CalendarDate;
  briefText: string;
  analysis: BriefAnalysis;
}

export interface InterimDeadlineOffer extends Deadline {
  /** Whether acceptance adds it as an assignment. */
  isSelected: boolean;
}

export interface PlanProposal extends PlanRequest {
  steps: PlanStep[];
  includesHolidays: boolean;
  interimDeadlines: InterimDeadlineOffer[];
  weeks: Week[];
}

/** Plans and schedules a brief. Nothing is stored, apart from any weeks that the plan needs. */
export async function proposePlan(
  { database, services }: AppContext,
  request: PlanRequest,
): Promise<PlanProposal> {
  const { clock, diagnostics, idGenerator, languageModel } = services;
  const { analysis, dueDate } = request;
  const today = toCalendarDate(clock.getCurrentTime());
  const weeks = await database.runTransaction((transaction) =>
    ensurePlanWeeks(transaction, idGenerator, today, dueDate),
  );

  const drafts = await new BriefPlanner(languageModel, diagnostics).planSteps(analysis);
  const includesHolidays = shouldIncludeHolidays({ weeks, today, dueDate });
  const steps = scheduleSteps(
    drafts.map((draft) => createPlanStep(draft, idGenerator.createId(), today)),
    { weeks, today, dueDate, includesHolidays },
  );
  const interimDeadlines = analysis.interimDeadlines
    .filter(({ date }) => date >= today && date < dueDate)
    .map((deadline) => ({ ...deadline, isSelected: true }));
  return { ...request, steps, includesHolidays, interimDeadlines, weeks };
}
