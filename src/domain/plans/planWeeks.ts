import { type CalendarDate, countDaysBetween } from '../calendar/calendarDate';
import { findWeekContaining, getWeekEndDate, type Week } from '../calendar/week';
import { groupByKey } from '../collections';
import { type PlanStep, sumMinutes } from './plan';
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

export interface Overload {
  minutes: number;
  dayCount: number;
}

const MAX_DAY_MINUTES = 8 * 60;

/** Returns a week's unfinished work if it exceeds `MAX_DAY_MINUTES` on each day that is left for it. */
export function findOverload({ week, steps }: StepWeek, today: CalendarDate): Overload | null {
  const remainingSteps = steps.filter(({ state }) => state !== 'done');
  const lastDate = remainingSteps.at(-1)?.dueDate;
  if (lastDate === undefined || lastDate < today) return null;
  const dayCount = countDaysBetween(week.startDate > today ? week.startDate : today, lastDate) + 1;
  const minutes = sumMinutes(remainingSteps);
  return minutes > dayCount * MAX_DAY_MINUTES ? { minutes, dayCount } : null;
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
