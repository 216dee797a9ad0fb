import { addCalendarDays, type CalendarDate } from './calendarDate';
import { DAYS_PER_WEEK } from './week';

export interface Term {
  id: string;
  name: string;
  /** The first day of the term's first week. */
  startDate: CalendarDate;
  /** Includes break weeks. */
  weekCount: number;
  /** The first day of each week within the term that has no teaching. */
  breakStartDates: CalendarDate[];
  /** Overrides the number that the calendar's numbering gives the term's first week. */
  firstWeekNumber: number | null;
}

/** Returns the last day of the term's last week. */
export function getTermEndDate({
  startDate,
  weekCount,
}: Pick<Term, 'startDate' | 'weekCount'>): CalendarDate {
  return addCalendarDays(startDate, weekCount * DAYS_PER_WEEK - 1);
}
