import type { CalendarDate } from '../calendar/calendarDate';
import { findWeekContaining, getWeekEndDate, type Week } from '../calendar/week';
import { groupByKey } from '../collections';
import type { PlanStep } from './plan';
import { getTargetFinishDate } from './scheduleSteps';

export interface StepWeek {
  week: Week;
  steps: PlanStep[];
}

export interface WeekOption {
  week: Week;
  /** The date of a step that is moved to `week`. */
  stepDueDate: CalendarDate;
}

/** `weeks` must cover every step, as it does once a plan has been proposed or re-spread. */
export function groupStepsByWeek(steps: readonly PlanStep[], weeks: readonly Week[]): StepWeek[] {
  const groups = groupByKey(
    steps,
    ({ dueDate }) => findWeekContaining(weeks, dueDate) ?? weeks.at(-1),
  );
  return [...groups].flatMap(([week, weekSteps]) => (week ? { week, steps: weekSteps } : []));
}

/** Returns the weeks from `today` to `dueDate`. */
export function listWeekOptions(
  weeks: readonly Week[],
  today: CalendarDate,
  dueDate: CalendarDate,
): WeekOption[] {
  const targetDate = getTargetFinishDate(today, dueDate);
  return weeks
    .filter((week) => getWeekEndDate(week) >= today)
    .filter(({ startDate }) => startDate <= dueDate || startDate <= today)
    .map((week) => {
      const endDate = getWeekEndDate(week);
      if (endDate <= targetDate) return { week, stepDueDate: endDate };
      return { week, stepDueDate: week.startDate > targetDate ? week.startDate : targetDate };
    });
}
