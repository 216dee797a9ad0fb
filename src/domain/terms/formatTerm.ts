import { isWeekend } from 'date-fns/isWeekend';
import { previousFriday } from 'date-fns/previousFriday';

import { getTermEndDate, type WeekRange } from './term';
import { type CalendarDate, parseCalendarDate } from '../calendar/calendarDate';
import { countWeeksBetween } from '../calendar/weekGrid';
import type { DateFormatter } from '../text/dateFormatter';

const MAX_WEEK_DISTANCE_WITHOUT_YEAR = 32;

/** Returns "5 Oct – 18 Dec", ending on the last weekday. A distant term also gets its year. */
export function formatTermDates(
  term: WeekRange,
  today: CalendarDate,
  formatter: DateFormatter,
): string {
  const lastDay = parseCalendarDate(getTermEndDate(term));
  const end = isWeekend(lastDay) ? previousFriday(lastDay) : lastDay;
  const isDistant =
    Math.abs(countWeeksBetween(today, term.startDate)) > MAX_WEEK_DISTANCE_WITHOUT_YEAR;
  const endText = isDistant ? formatter.formatDayMonthYear(end) : formatter.formatDayMonth(end);
  return `${formatter.formatDayMonth(parseCalendarDate(term.startDate))} – ${endText}`;
}
