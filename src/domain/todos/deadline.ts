import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isSameYear } from 'date-fns/isSameYear';
import { max } from 'date-fns/max';
import { set } from 'date-fns/set';
import { startOfDay } from 'date-fns/startOfDay';

import type { DatedDeadline, Deadline } from './todo';
import { parseCalendarDate, toCalendarDate } from '../calendar/calendarDate';
import { DAYS_PER_WEEK, type Week } from '../calendar/week';
import type { DateFormatter } from '../text/dateFormatter';
import { formatCount } from '../text/formatText';

export const FRIDAY_INDEX = 5;

export interface TimeOfDay {
  hours: number;
  minutes: number;
}

export function getTimeOfDay(instant: Date): TimeOfDay {
  return { hours: instant.getHours(), minutes: instant.getMinutes() };
}

export function createDeadline(day: Date, time?: TimeOfDay | null): DatedDeadline {
  return { dueDate: toCalendarDate(day), dueAt: time ? set(startOfDay(day), time) : null };
}

export function createClassDeadline({ startsAt }: { startsAt: Date }): DatedDeadline {
  return { dueDate: toCalendarDate(startsAt), dueAt: startsAt };
}

/** Timed deadlines are compared as instants, because their stored days depend on the time zone. */
export function isSameDeadline(first: Deadline, second: Deadline): boolean {
  return (first.dueAt?.getTime() ?? first.dueDate) === (second.dueAt?.getTime() ?? second.dueDate);
}

/** Returns a deadline on `day` that keeps the time of day of `dueAt`. */
export function moveDeadline({ dueAt }: Deadline, day: Date): Deadline {
  return createDeadline(day, dueAt && getTimeOfDay(dueAt));
}

export function getWeekdayInWeek(week: Week, weekdayIndex: number): Date {
  const start = parseCalendarDate(week.startDate);
  return addDays(start, (weekdayIndex - start.getDay() + DAYS_PER_WEEK) % DAYS_PER_WEEK);
}

/** Work due in `week`, with no day given, is due on its Friday, or today if that has passed. */
export function getDefaultDueDay(week: Week, now: Date): Date {
  return max([getWeekdayInWeek(week, FRIDAY_INDEX), now]);
}

/** A deadline with no time lasts until the end of its day. */
export function isOverdue({ dueDate, dueAt }: Deadline, now: Date): boolean {
  if (dueAt) return dueAt < now;
  return dueDate !== null && dueDate < toCalendarDate(now);
}

/** Orders by day, then timed before untimed. Deadlines with no date come last. */
export function compareDeadlines(first: Deadline, second: Deadline): number {
  if (first.dueDate === second.dueDate) {
    const getSortTime = ({ dueAt }: Deadline): number => dueAt?.getTime() ?? Number.MAX_VALUE;
    return getSortTime(first) - getSortTime(second);
  }
  if (first.dueDate === null) return 1;
  return second.dueDate === null || first.dueDate < second.dueDate ? -1 : 1;
}

/** Returns "Tomorrow 12:00", "Fri" or "16 Feb". The time appears in the last week only. */
export function formatShortDeadline(
  { dueDate, dueAt }: Deadline,
  now: Date,
  formatter: DateFormatter,
): string | null {
  if (dueDate === null) return null;
  const day = parseCalendarDate(dueDate);
  const dayText = formatter.formatRelativeDay(day, now);
  const dayOffset = differenceInCalendarDays(day, now);
  const isNear = dayOffset >= 0 && dayOffset < DAYS_PER_WEEK;
  return dueAt && isNear ? `${dayText} ${formatter.formatTime(dueAt)}` : dayText;
}

/** Returns "Fri 26 Feb", or "26 Feb 2028" in another year. */
export function formatDay(day: Date, now: Date, formatter: DateFormatter): string {
  return isSameYear(day, now) ? formatter.formatDate(day) : formatter.formatDayMonthYear(day);
}

/** Returns "Fri 26 Feb, 12:00", without the time if `dueAt` is null. */
export function formatFullDeadline(
  { dueDate, dueAt }: Deadline,
  now: Date,
  formatter: DateFormatter,
): string | null {
  if (dueDate === null) return null;
  const dayText = formatDay(parseCalendarDate(dueDate), now, formatter);
  return dueAt ? `${dayText}, ${formatter.formatTime(dueAt)}` : dayText;
}

/** Returns "12 days to exam", counted in calendar days. */
export function formatExamCountdown(examStartsAt: Date, now: Date): string {
  const dayCount = differenceInCalendarDays(examStartsAt, now);
  if (dayCount < 0) return 'Exam over';
  return dayCount === 0 ? 'Exam today' : `${formatCount(dayCount, 'day')} to exam`;
}
