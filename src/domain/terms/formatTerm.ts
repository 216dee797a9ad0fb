import { isWeekend } from 'date-fns/isWeekend';
import { previousFriday } from 'date-fns/previousFriday';

import { getTermEndDate, type WeekRange } from './term';
import type { TermChange } from './termChanges';
import { type CalendarDate, parseCalendarDate } from '../calendar/calendarDate';
import { countWeeksBetween } from '../calendar/weekGrid';
import type { DateFormatter } from '../text/dateFormatter';

const MAX_WEEK_DISTANCE_WITHOUT_YEAR = 32;

function getLastWeekday(endDate: CalendarDate): Date {
  const lastDay = parseCalendarDate(endDate);
  return isWeekend(lastDay) ? previousFriday(lastDay) : lastDay;
}

/** Returns "5 Oct – 18 Dec", ending on the last weekday. A distant term also gets its year. */
export function formatTermDates(
  term: WeekRange,
  today: CalendarDate,
  formatter: DateFormatter,
): string {
  const end = getLastWeekday(getTermEndDate(term));
  const isDistant =
    Math.abs(countWeeksBetween(today, term.startDate)) > MAX_WEEK_DISTANCE_WITHOUT_YEAR;
  const endText = isDistant ? formatter.formatDayMonthYear(end) : formatter.formatDayMonth(end);
  return `${formatter.formatDayMonth(parseCalendarDate(term.startDate))} – ${endText}`;
}

/** Returns what `change` alters in `term`, and its values as "before → after". */
export function describeTermChange(
  { kind, date }: TermChange,
  term: WeekRange,
  { formatDayMonth }: DateFormatter,
): { title: string; subtitle: string } {
  const dateText = formatDayMonth(parseCalendarDate(date));
  switch (kind) {
    case 'start':
      return {
        title: date < term.startDate ? 'Starts earlier' : 'Starts later',
        subtitle: `${formatDayMonth(parseCalendarDate(term.startDate))} → ${dateText}`,
      };
    case 'earlierEnd':
    case 'laterEnd':
      return {
        title: kind === 'earlierEnd' ? 'Ends earlier' : 'Ends later',
        subtitle: [getTermEndDate(term), date]
          .map((endDate) => formatDayMonth(getLastWeekday(endDate)))
          .join(' → '),
      };
    case 'addBreak':
      return { title: `No classes in the week of ${dateText}`, subtitle: 'Teaching → Break' };
    case 'removeBreak':
      return { title: `Classes in the week of ${dateText}`, subtitle: 'Break → Teaching' };
  }
}
