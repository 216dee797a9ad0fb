import type { Day } from 'date-fns';

import { toCalendarDate } from './calendarDate';
import type { TermDates } from './term';
import {
  addCalendarWeeks,
  alignWeekStartDate,
  countWeeksBetween,
  getWeekStartDate,
} from './weekGrid';
import { detectTerms } from '../timetable/detectTerms';

export type ClassTimes = Parameters<typeof detectTerms>[0];

/** Returns the spans in which `classes` are taught, in weeks that start on `firstWeekday`. */
export function observeTermDates(classes: ClassTimes, firstWeekday: Day): TermDates[] {
  const classDates = [...new Set(classes.map(({ startsAt }) => toCalendarDate(startsAt)))].sort();
  const spans: TermDates[] = [];
  let previousLastWeek = '';
  for (const observed of detectTerms(classes)) {
    const endDate = addCalendarWeeks(observed.lastTeachingWeekStartDate, 1);
    const classWeeks = classDates
      .filter((date) => observed.startDate <= date && date < endDate)
      .map((date) => getWeekStartDate(date, firstWeekday))
      // Adjacent Monday-based spans can share a week that starts on another day.
      .filter((week) => week > previousLastWeek);
    const startDate = classWeeks[0];
    const lastWeek = classWeeks.at(-1);
    if (!startDate || !lastWeek) continue;

    spans.push({
      startDate,
      weekCount: countWeeksBetween(startDate, lastWeek) + 1,
      breakStartDates: observed.nonTeachingWeekStartDates
        .map((monday) => alignWeekStartDate(monday, firstWeekday))
        .filter((week) => startDate < week && week < lastWeek && !classWeeks.includes(week)),
    });
    previousLastWeek = lastWeek;
  }
  return spans;
}
