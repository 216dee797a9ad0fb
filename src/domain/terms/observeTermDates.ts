import type { Day } from 'date-fns';

import { shiftToCampusDays } from './shiftToCampusDays';
import type { TermDates } from './term';
import { toCalendarDate } from '../calendar/calendarDate';
import {
  addCalendarWeeks,
  alignWeekStartDate,
  countWeeksBetween,
  getWeekStartDate,
} from '../calendar/weekGrid';
import { groupByKey } from '../collections';
import type { DetectedClass } from '../timetable/detectedTimetable';
import { detectModuleTerms } from '../timetable/detectTerms';
import { isTeachingClass } from '../timetable/vocabulary/classTypes';

export interface TermClass extends DetectedClass {
  /** Any key that the classes of one module share. */
  matchKey: string;
  /** An unselected class extends no term, but can show that its week is not a break. */
  isUnselected?: boolean;
}

function groupByModule(
  classes: readonly TermClass[],
): { matchKey: string; classes: TermClass[] }[] {
  return [...groupByKey(classes, ({ matchKey }) => matchKey)].map(([matchKey, group]) => ({
    matchKey,
    classes: group,
  }));
}

/** Returns the spans in which `classes` are taught, in weeks that start on `firstWeekday`. */
export function observeTermDates(classes: readonly TermClass[], firstWeekday: Day): TermDates[] {
  const taughtClasses = shiftToCampusDays(
    classes.filter((item) => !item.isUnselected && isTeachingClass(item)),
  );
  const otherClasses = classes.filter(({ isUnselected }) => isUnselected);
  const observedTerms = detectModuleTerms(
    groupByModule(taughtClasses),
    groupByModule(otherClasses),
  );
  const classDates = [
    ...new Set(taughtClasses.map(({ startsAt }) => toCalendarDate(startsAt))),
  ].sort();

  const spans: TermDates[] = [];
  let previousLastWeek = '';
  for (const observed of observedTerms) {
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
