import type { Day } from 'date-fns';
import { startOfWeek } from 'date-fns/startOfWeek';

import {
  addCalendarDays,
  type CalendarDate,
  countDaysBetween,
  parseCalendarDate,
  toCalendarDate,
} from './calendarDate';
import { DAYS_PER_WEEK } from './week';

const THURSDAY = 4;

export function getWeekStartDate(date: CalendarDate, firstWeekday: Day): CalendarDate {
  return toCalendarDate(startOfWeek(parseCalendarDate(date), { weekStartsOn: firstWeekday }));
}

export function addCalendarWeeks(date: CalendarDate, weekCount: number): CalendarDate {
  return addCalendarDays(date, weekCount * DAYS_PER_WEEK);
}

/** Rounded to whole weeks, and negative if `endDate` is earlier. */
export function countWeeksBetween(startDate: CalendarDate, endDate: CalendarDate): number {
  return Math.round(countDaysBetween(startDate, endDate) / DAYS_PER_WEEK);
}

export function listWeekStartDates(startDate: CalendarDate, weekCount: number): CalendarDate[] {
  return Array.from({ length: weekCount }, (_, index) => addCalendarWeeks(startDate, index));
}

/** As in ISO 8601, a week is identified by its Thursday. */
export function getWeekThursday(startDate: CalendarDate): CalendarDate {
  return getWeekStartDate(addCalendarDays(startDate, DAYS_PER_WEEK - 1), THURSDAY);
}

/**
 * Returns the start of the same week when weeks begin on `firstWeekday`. The week keeps its
 * Thursday, so no sequence of changes can move its notes to another week.
 */
export function alignWeekStartDate(startDate: CalendarDate, firstWeekday: Day): CalendarDate {
  return getWeekStartDate(getWeekThursday(startDate), firstWeekday);
}
