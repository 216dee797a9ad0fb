import { addCalendarDays, type CalendarDate } from './calendarDate';

export const DAYS_PER_WEEK = 7;

export interface Week {
  id: string;
  /** Null in a vacation. */
  termId: string | null;
  termName: string | null;
  startDate: CalendarDate;
  /** `false` in a vacation and in a break within a term, such as a reading week. */
  isTeaching: boolean;
  /** Null for a week that the calendar system leaves unnumbered. */
  number: number | null;
  /** As students say it: "Week 4", "0th week", "Reading week". */
  label: string;
  /** Set by `annotateWeeks` on a named break whose label is its number: "Reading week". */
  breakName?: string;
  /** Set by `annotateWeeks` on a week without teaching. */
  hasExtraClasses?: boolean;
}

/** Returns the last day of `week`. */
export function getWeekEndDate({ startDate }: Pick<Week, 'startDate'>): CalendarDate {
  return addCalendarDays(startDate, DAYS_PER_WEEK - 1);
}

/** `weeks` must be sorted by `startDate`. */
export function findWeekContaining<Item extends Pick<Week, 'startDate'>>(
  weeks: readonly Item[],
  date: CalendarDate,
): Item | undefined {
  const week = weeks.findLast(({ startDate }) => startDate <= date);
  return week && date <= getWeekEndDate(week) ? week : undefined;
}

/**
 * Returns the week that the app opens on: the week that contains `today`, clamped to the range from
 * the first term's first week to the last term's last week unless it has classes. `weeks` must be
 * sorted and contiguous.
 */
export function getCurrentWeek(weeks: readonly Week[], today: CalendarDate): Week | undefined {
  const todayWeek = findWeekContaining(weeks, today);
  if (todayWeek?.hasExtraClasses) return todayWeek;
  const firstTermWeek = weeks.find(({ termId }) => termId !== null);
  const lastTermWeek = weeks.findLast(({ termId }) => termId !== null);
  if (firstTermWeek && today < firstTermWeek.startDate) return firstTermWeek;
  if (lastTermWeek && today >= lastTermWeek.startDate) return lastTermWeek;
  return todayWeek;
}

/** Returns, for example, "Spring, Week 4", or the label alone in a vacation. */
export function formatWeekTitle({ termName, label }: Pick<Week, 'termName' | 'label'>): string {
  return termName === null ? label : `${termName}, ${label}`;
}
