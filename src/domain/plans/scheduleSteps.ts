import { type PlanStep, sumMinutes } from './plan';
import {
  addCalendarDays,
  type CalendarDate,
  countDaysBetween,
  toCalendarDate,
} from '../calendar/calendarDate';
import { findWeekContaining, getWeekEndDate, type Week } from '../calendar/week';

type ScheduleWeek = Pick<Week, 'startDate' | 'isTeaching'>;

export interface ScheduleWindow {
  /** Sorted by `startDate`. */
  weeks: readonly ScheduleWeek[];
  /** The first day of work, from `getFirstWorkDate`. */
  today: CalendarDate;
  dueDate: CalendarDate;
}

export interface ScheduleOptions extends ScheduleWindow {
  includesHolidays: boolean;
}

interface WorkDay {
  date: CalendarDate;
  weekEndDate: CalendarDate;
  isTeaching: boolean;
}

const FINISH_MARGIN_DAY_COUNT = 2;
const MIN_PLANNING_DAY_COUNT = 3;
const EVENING_START_HOUR = 18;
const MAX_TEACHING_DAY_MINUTES = 4 * 60;

/** A plan that is made in the evening starts the next day, if it can still finish two days early. */
export function getFirstWorkDate(now: Date, dueDate: CalendarDate): CalendarDate {
  const today = toCalendarDate(now);
  const canDefer =
    now.getHours() >= EVENING_START_HOUR && !isDueWithinMinPlanningDays(today, dueDate);
  return canDefer ? addCalendarDays(today, 1) : today;
}

export function isDueWithinMinPlanningDays(today: CalendarDate, dueDate: CalendarDate): boolean {
  return countDaysBetween(today, dueDate) < MIN_PLANNING_DAY_COUNT;
}

/** Returns the day two days before `dueDate`, or `today` if that has passed. */
export function getTargetFinishDate(today: CalendarDate, dueDate: CalendarDate): CalendarDate {
  return isDueWithinMinPlanningDays(today, dueDate)
    ? today
    : addCalendarDays(dueDate, -FINISH_MARGIN_DAY_COUNT);
}

/** Returns the days from `today` to the target. A day outside every week counts as a holiday. */
function listDays({ weeks, today, dueDate }: ScheduleWindow): WorkDay[] {
  const targetDate = getTargetFinishDate(today, dueDate);
  const days: WorkDay[] = [];
  let date = today;
  while (date <= targetDate) {
    const week = findWeekContaining(weeks, date) ?? { startDate: date, isTeaching: false };
    const weekEndDate = getWeekEndDate(week);
    for (; date <= weekEndDate && date <= targetDate; date = addCalendarDays(date, 1)) {
      days.push({ date, weekEndDate, isTeaching: week.isTeaching });
    }
  }
  return days;
}

/** Returns the share, from 0 to 1, of the remaining days that are in teaching weeks. */
export function getTeachingShare(scheduleWindow: ScheduleWindow): number {
  const days = listDays(scheduleWindow);
  return days.filter(({ isTeaching }) => isTeaching).length / days.length;
}

/** The initial state of "Work in the holidays". */
export function shouldIncludeHolidays(
  steps: readonly PlanStep[],
  scheduleWindow: ScheduleWindow,
): boolean {
  const days = listDays(scheduleWindow);
  const teachingDayCount = days.filter(({ isTeaching }) => isTeaching).length;
  if (teachingDayCount === days.length) return false;
  const remainingMinutes = sumMinutes(steps.filter(({ state }) => state !== 'done'));
  return (
    teachingDayCount * 2 < days.length ||
    remainingMinutes > teachingDayCount * MAX_TEACHING_DAY_MINUTES
  );
}

/** Distributes `steps` consecutively over `days`. Each is due at the end of the week that holds its midpoint. */
function distributeSteps(
  steps: readonly PlanStep[],
  days: readonly WorkDay[],
  lastDate: CalendarDate,
): PlanStep[] {
  const totalMinutes = sumMinutes(steps);
  let elapsedMinutes = 0;
  return steps.map((step) => {
    const midpoint = (elapsedMinutes + step.estimatedMinutes / 2) / totalMinutes;
    elapsedMinutes += step.estimatedMinutes;
    const weekEndDate = days[Math.floor(midpoint * days.length)]?.weekEndDate ?? lastDate;
    return { ...step, dueDate: weekEndDate < lastDate ? weekEndDate : lastDate };
  });
}

/** Spreads `steps`, then re-spreads on both sides of the earliest interim deadline that is missed. */
function distributeStepsAroundDeadlines(
  steps: readonly PlanStep[],
  days: readonly WorkDay[],
  today: CalendarDate,
  lastDate: CalendarDate,
): PlanStep[] {
  const scheduledSteps = distributeSteps(steps, days, lastDate);
  const [missedDeadline] = scheduledSteps
    .flatMap(({ dueDate, interimDueDate }, index) => {
      if (interimDueDate === null || interimDueDate < today) return [];
      const targetDate = getTargetFinishDate(today, interimDueDate);
      return dueDate > targetDate ? { targetDate, stepCount: index + 1 } : [];
    })
    .sort((first, second) => first.targetDate.localeCompare(second.targetDate));
  if (!missedDeadline) return scheduledSteps;

  const { targetDate, stepCount } = missedDeadline;
  const earlierDays = days.filter(({ date }) => date <= targetDate);
  // The two sides share a day, so that the later side always has one.
  const laterDays = days.slice(Math.max(0, earlierDays.length - 1));
  return [
    ...distributeStepsAroundDeadlines(steps.slice(0, stepCount), earlierDays, today, targetDate),
    ...distributeStepsAroundDeadlines(steps.slice(stepCount), laterDays, today, lastDate),
  ];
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
  const allDays = listDays(options);
  const teachingDays = allDays.filter(({ isTeaching }) => isTeaching);
  const days = options.includesHolidays || teachingDays.length === 0 ? allDays : teachingDays;
  const scheduledSteps = distributeStepsAroundDeadlines(remainingSteps, days, today, targetDate);
  const lastStep = scheduledSteps.at(-1);
  // The last step hands the work in, so it is due on `targetDate` even in a holiday.
  return [
    ...finishedSteps,
    ...scheduledSteps.map((step) =>
      step === lastStep && step.interimDueDate === null ? { ...step, dueDate: targetDate } : step,
    ),
  ];
}
