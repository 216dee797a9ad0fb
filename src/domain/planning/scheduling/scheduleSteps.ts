import { addCalendarDays, type CalendarDate, countDaysBetween } from '../../calendar/calendarDate';
import { findWeekContaining, getWeekEndDate, type Week } from '../../calendar/week';
import { type PlanStep, sumMinutes } from '../plan';

export type ScheduleWeek = Pick<Week, 'startDate' | 'isTeaching'>;

export interface ScheduleWindow {
  /** Sorted by `startDate`. */
  weeks: readonly ScheduleWeek[];
  today: CalendarDate;
  dueDate: CalendarDate;
}

export interface ScheduleOptions extends ScheduleWindow {
  includesHolidays: boolean;
}

/** The days of one week on which the student can work. */
interface WorkPeriod {
  endDate: CalendarDate;
  dayCount: number;
  isTeaching: boolean;
}

const FINISH_MARGIN_DAY_COUNT = 2;
const MIN_PLANNING_DAY_COUNT = 3;

export function isUrgent(today: CalendarDate, dueDate: CalendarDate): boolean {
  return countDaysBetween(today, dueDate) < MIN_PLANNING_DAY_COUNT;
}

/** Returns the day two days before `dueDate`, or `today` if that has passed. */
export function getTargetFinishDate(today: CalendarDate, dueDate: CalendarDate): CalendarDate {
  return isUrgent(today, dueDate) ? today : addCalendarDays(dueDate, -FINISH_MARGIN_DAY_COUNT);
}

function listPeriods(
  weeks: readonly ScheduleWeek[],
  firstDate: CalendarDate,
  lastDate: CalendarDate,
): WorkPeriod[] {
  const periods: WorkPeriod[] = [];
  let startDate = firstDate;
  while (startDate <= lastDate) {
    const week = findWeekContaining(weeks, startDate) ?? { startDate, isTeaching: false };
    const weekEndDate = getWeekEndDate(week);
    const endDate = weekEndDate < lastDate ? weekEndDate : lastDate;
    const dayCount = countDaysBetween(startDate, endDate) + 1;
    periods.push({ endDate, dayCount, isTeaching: week.isTeaching });
    startDate = addCalendarDays(endDate, 1);
  }
  return periods;
}

/** Returns the share, from 0 to 1, of the remaining weeks that are teaching weeks. */
export function getTeachingShare({ weeks, today, dueDate }: ScheduleWindow): number {
  const periods = listPeriods(weeks, today, getTargetFinishDate(today, dueDate));
  return periods.filter(({ isTeaching }) => isTeaching).length / periods.length;
}

/** The initial state of "Work in the holidays". */
export function shouldIncludeHolidays(scheduleWindow: ScheduleWindow): boolean {
  return getTeachingShare(scheduleWindow) < 0.5;
}

/** Lays `steps` end to end over the days, and gives each the week that holds its midpoint. */
function spreadSteps(
  steps: readonly PlanStep[],
  firstDate: CalendarDate,
  lastDate: CalendarDate,
  { weeks, includesHolidays }: ScheduleOptions,
): PlanStep[] {
  const allPeriods = listPeriods(weeks, firstDate, lastDate);
  const teachingPeriods = allPeriods.filter(({ isTeaching }) => isTeaching);
  const periods = includesHolidays || teachingPeriods.length === 0 ? allPeriods : teachingPeriods;
  const endDateByDay = periods.flatMap(({ endDate, dayCount }) =>
    Array.from({ length: dayCount }, () => endDate),
  );

  const totalMinutes = sumMinutes(steps);
  let elapsedMinutes = 0;
  return steps.map((step) => {
    const midpoint = (elapsedMinutes + step.estimatedMinutes / 2) / totalMinutes;
    elapsedMinutes += step.estimatedMinutes;
    return {
      ...step,
      dueDate: endDateByDay[Math.floor(midpoint * endDateByDay.length)] ?? lastDate,
    };
  });
}

/** Spreads `steps`, then re-spreads on both sides of the first that misses its interim deadline. */
function spreadAroundDeadlines(
  steps: readonly PlanStep[],
  firstDate: CalendarDate,
  lastDate: CalendarDate,
  options: ScheduleOptions,
): PlanStep[] {
  const scheduledSteps = spreadSteps(steps, firstDate, lastDate, options);
  for (const [index, { dueDate, interimDueDate }] of scheduledSteps.entries()) {
    if (interimDueDate === null || interimDueDate < firstDate) continue;
    const targetDate = getTargetFinishDate(firstDate, interimDueDate);
    if (dueDate <= targetDate) continue;
    return [
      ...spreadAroundDeadlines(steps.slice(0, index + 1), firstDate, targetDate, options),
      ...spreadAroundDeadlines(steps.slice(index + 1), targetDate, lastDate, options),
    ];
  }
  return scheduledSteps;
}

/**
 * Spreads the unfinished steps evenly by effort, to finish two days early. Finished steps move to
 * the front, so that dates never decrease along the plan.
 */
export function scheduleSteps(steps: readonly PlanStep[], options: ScheduleOptions): PlanStep[] {
  const { today, dueDate } = options;
  const finishedSteps = steps
    .filter(({ state }) => state === 'done')
    .map((step) => (step.dueDate > today ? { ...step, dueDate: today } : step));
  const remainingSteps = steps.filter(({ state }) => state !== 'done');
  const targetDate = getTargetFinishDate(today, dueDate);
  return [...finishedSteps, ...spreadAroundDeadlines(remainingSteps, today, targetDate, options)];
}
