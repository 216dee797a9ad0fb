import { type CalendarProfile, DEFAULT_BREAK_NAME } from './calendarProfile';
import { getBreakName } from './labelWeeks';
import type { Term } from './term';
import type { CalendarDate } from '../calendar/calendarDate';
import { findWeekContaining, type Week } from '../calendar/week';
import { addCalendarWeeks } from '../calendar/weekGrid';

const EXTRA_CLASSES_LABEL = 'Extra classes';

interface WeekFacts {
  terms: readonly Term[];
  profile: CalendarProfile;
  /** Must include every date with a class in a week without teaching. */
  classDates: readonly CalendarDate[];
}

interface BreakRange {
  startDate: CalendarDate;
  /** Exclusive. */
  endDate: CalendarDate;
}

/** Returns each run of consecutive `weeks` without teaching. */
export function listBreakRanges(weeks: readonly Week[]): BreakRange[] {
  const ranges: BreakRange[] = [];
  for (const { startDate } of weeks.filter(({ isTeaching }) => !isTeaching)) {
    const lastRange = ranges.at(-1);
    const endDate = addCalendarWeeks(startDate, 1);
    if (lastRange?.endDate === startDate) lastRange.endDate = endDate;
    else ranges.push({ startDate, endDate });
  }
  return ranges;
}

/** Sets `breakName` and `hasExtraClasses`. A week that has classes is never labelled "Break". */
export function annotateWeeks(weeks: readonly Week[], facts: WeekFacts): Week[] {
  const classWeeks = new Set(facts.classDates.map((date) => findWeekContaining(weeks, date)));
  return weeks.map((week) => {
    if (week.isTeaching) return week;
    const term = facts.terms.find(({ id }) => id === week.termId);
    const breakName = term && getBreakName(term, week.startDate, facts.profile);
    const hasExtraClasses = classWeeks.has(week);
    return {
      ...week,
      label:
        hasExtraClasses && week.label === DEFAULT_BREAK_NAME ? EXTRA_CLASSES_LABEL : week.label,
      breakName: week.number === null || breakName === DEFAULT_BREAK_NAME ? undefined : breakName,
      hasExtraClasses,
    };
  });
}
