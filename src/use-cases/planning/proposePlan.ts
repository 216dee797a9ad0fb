import type { BriefAnalysis } from '@/domain/brief-analysis/analyzeBrief';
import type { StatedDeadline } from '@/domain/brief-analysis/facts/findDeadlines';
import { composeSteps } from '@/domain/brief-analysis/steps/composeSteps';
import { type CalendarDate, toCalendarDate } from '@/domain/calendar/calendarDate';
import type { Week } from '@/domain/calendar/week';
import { createPlanStep } from '@/domain/plans/editSteps';
import type { PlanStep, WorkOutline } from '@/domain/plans/plan';
import {
  getFirstWorkDate,
  scheduleSteps,
  shouldIncludeHolidays,
} from '@/domain/plans/scheduleSteps';
import type { TimeOfDay } from '@/domain/todos/deadline';

import type { AppContext } from '../AppContext';
import { previewWeeksThrough } from '../terms/ensureWeeks';

export interface PlanRequest {
  /** The assignment to plan, or null to create one on acceptance. */
  todoId: string | null;
  title: string;
  moduleId: string | null;
  dueDate: CalendarDate;
  /** If omitted, an existing assignment keeps its time. */
  dueTime?: TimeOfDay | null;
  briefText: string;
  analysis: BriefAnalysis;
  outline: WorkOutline;
}

export interface InterimDeadlineOffer extends StatedDeadline {
  /** Whether acceptance adds it as an assignment. */
  isSelected: boolean;
}

export interface PlanProposal extends PlanRequest {
  steps: PlanStep[];
  includesHolidays: boolean;
  interimDeadlines: InterimDeadlineOffer[];
  weeks: Week[];
}

/** Plans and schedules a brief. Nothing is stored. */
export async function proposePlan(
  { database, services }: AppContext,
  request: PlanRequest,
): Promise<PlanProposal> {
  const { analysis, outline, dueDate } = request;
  const now = services.clock.getCurrentTime();
  const today = toCalendarDate(now);
  const weeks = await previewWeeksThrough(database, [today, dueDate]);
  const scheduleWindow = { weeks, today: getFirstWorkDate(now, dueDate), dueDate };

  const newSteps = composeSteps(analysis, outline).map((draft) =>
    createPlanStep(draft, services.idGenerator.createId(), today),
  );
  const includesHolidays = shouldIncludeHolidays(newSteps, scheduleWindow);
  const steps = scheduleSteps(newSteps, { ...scheduleWindow, includesHolidays });
  const interimDeadlines = analysis.interimDeadlines
    .filter(({ date }) => date >= today && date < dueDate)
    .map((deadline) => ({ ...deadline, isSelected: true }));
  return { ...request, steps, includesHolidays, interimDeadlines, weeks };
}
