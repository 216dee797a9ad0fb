import { startOfISOWeek } from 'date-fns';

import {
  addCalendarDays,
  type CalendarDate,
  countDaysBetween,
  toCalendarDate,
} from '../calendar/calendarDate';
import type { ObservedTerm } from './detectedTimetable';

const DAYS_PER_WEEK = 7;
/** A longer run of weeks without classes is a vacation between two terms. */
const MAX_BREAK_WEEK_COUNT = 2;

function listWeeksBetween(earlierWeek: CalendarDate, laterWeek: CalendarDate): CalendarDate[] {
  const weekCount = countDaysBetween(earlierWeek, laterWeek) / DAYS_PER_WEEK - 1;
  return Array.from({ length: weekCount }, (_, index) =>
    addCalendarDays(earlierWeek, (index + 1) * DAYS_PER_WEEK),
  );
}

/** Returns the spans of weeks that contain `classes`, in the device's time zone. */
export function detectTerms(classes: readonly { startsAt: Date }[]): ObservedTerm[] {
  const weeks = [
    ...new Set(classes.map(({ startsAt }) => toCalendarDate(startOfISOWeek(startsAt)))),
  ].sort();
  const terms: ObservedTerm[] = [];
  for (const week of weeks) {
    const term = terms.at(-1);
    const gapWeeks = term ? listWeeksBetween(term.lastTeachingWeekStartDate, week) : [];
    if (term && gapWeeks.length <= MAX_BREAK_WEEK_COUNT) {
      term.nonTeachingWeekStartDates.push(...gapWeeks);
      term.lastTeachingWeekStartDate = week;
    } else {
      terms.push({
        startDate: week,
        lastTeachingWeekStartDate: week,
        nonTeachingWeekStartDates: [],
      });
    }
  }
  return terms;
}
