import type { Plan } from './plan';
import { findOverload, groupStepsByWeek, type Overload } from './planWeeks';
import { isDueWithinMinPlanningDays } from './scheduleSteps';
import { type CalendarDate, countDaysBetween } from '../calendar/calendarDate';
import type { Week } from '../calendar/week';
import { formatSmallNumber } from '../text/formatText';

export type ScheduleStatus =
  | { kind: 'assignmentCompleted' }
  | { kind: 'stepsCompleted' }
  | { kind: 'deadlineMoved' }
  | { kind: 'deadlinePassed' }
  | { kind: 'behind'; overdueStepCount: number }
  | { kind: 'urgent' }
  | ({ kind: 'overloaded' } & Overload)
  | { kind: 'scheduled'; finishDate: CalendarDate; spareDayCount: number };

type Schedule = Pick<Plan, 'steps' | 'dueDate' | 'scheduledDueDate'> & Partial<Plan>;

export function getScheduleStatus(
  { steps, dueDate, scheduledDueDate, completedAt }: Schedule,
  weeks: readonly Week[],
  today: CalendarDate,
): ScheduleStatus {
  if (completedAt) return { kind: 'assignmentCompleted' };
  const remainingSteps = steps.filter(({ state }) => state !== 'done');
  const finishDate = remainingSteps.at(-1)?.dueDate;
  if (finishDate === undefined) return { kind: 'stepsCompleted' };
  if (dueDate < today) return { kind: 'deadlinePassed' };
  if (dueDate !== scheduledDueDate) return { kind: 'deadlineMoved' };

  const overdueStepCount = remainingSteps.filter((step) => step.dueDate < today).length;
  if (overdueStepCount > 0) return { kind: 'behind', overdueStepCount };
  const hasStarted = remainingSteps.length < steps.length;
  if (!hasStarted && isDueWithinMinPlanningDays(today, dueDate)) return { kind: 'urgent' };
  const [overload] = groupStepsByWeek(steps, weeks).flatMap(
    (week) => findOverload(week, today) ?? [],
  );
  if (overload) return { kind: 'overloaded', ...overload };
  return { kind: 'scheduled', finishDate, spareDayCount: countDaysBetween(finishDate, dueDate) };
}

/** Returns, for example, "two days early". */
export function formatSpareDays(spareDayCount: number): string {
  if (spareDayCount <= 0) return 'the day it’s due';
  return spareDayCount === 1 ? 'a day early' : `${formatSmallNumber(spareDayCount)} days early`;
}
