import { format } from 'date-fns/format';

import { addSparseBreaks } from './addSparseBreaks';
import { type CalendarProfile, getCalendarRules } from './calendarProfile';
import { fitTermDates, NOMINAL_TOLERANCE_WEEKS } from './fitTermDates';
import { findNominalTerm } from './nominalTerms';
import { observeTermDates, type TermClass } from './observeTermDates';
import {
  countSharedWeeks,
  filterTermClasses,
  prependWeeks,
  type Term,
  type TermDates,
  type WeekRange,
} from './term';
import { parseCalendarDate } from '../calendar/calendarDate';
import { addCalendarWeeks, countWeeksBetween } from '../calendar/weekGrid';

/** Returns the system's name for a term on these dates, otherwise a name such as "July term". */
export function getDefaultTermName(range: WeekRange, profile: CalendarProfile): string {
  return (
    findNominalTerm(profile, range)?.pattern.name ??
    `${format(parseCalendarDate(range.startDate), 'MMMM')} term`
  );
}

/** Returns how many of its first weeks a term appears to lack, as when a feed starts mid-term. */
export function countMissingWeeks(dates: WeekRange, profile: CalendarProfile): number {
  const nominalTerm = findNominalTerm(profile, dates);
  if (!nominalTerm) return 0;
  // Without fixed dates, a full-length term that starts late has no missing weeks.
  const isIncomplete =
    getCalendarRules(profile).hasFixedDates || dates.weekCount < nominalTerm.pattern.minWeekCount;
  return isIncomplete ? Math.max(0, countWeeksBetween(nominalTerm.startDate, dates.startDate)) : 0;
}

function restoreMissingWeeks(dates: TermDates, profile: CalendarProfile): TermDates {
  const missingWeekCount = countMissingWeeks(dates, profile);
  const restored = prependWeeks(dates, missingWeekCount);
  const missingBreaks = (findNominalTerm(profile, dates)?.pattern.breakWeekIndexes ?? [])
    .filter((weekIndex) => weekIndex < missingWeekCount)
    .map((weekIndex) => addCalendarWeeks(restored.startDate, weekIndex));
  return { ...restored, breakStartDates: [...missingBreaks, ...dates.breakStartDates] };
}

/** Returns the number of a first week that precedes a fixed term start, such as UCLA's week 0. */
function getEarlyWeekNumber(dates: TermDates, profile: CalendarProfile): number | null {
  const nominalTerm = findNominalTerm(profile, dates);
  if (!nominalTerm || !getCalendarRules(profile).hasFixedDates) return null;
  const earlyWeekCount = countWeeksBetween(dates.startDate, nominalTerm.startDate);
  if (earlyWeekCount <= 0 || earlyWeekCount > NOMINAL_TOLERANCE_WEEKS) return null;
  const { continuousWeekNumber = 1 } = nominalTerm.pattern;
  return (profile.numbering.isContinuous ? continuousWeekNumber : 1) - earlyWeekCount;
}

/** Returns the sorted terms in which `classes` are taught. Their ids are provisional. */
export function deriveTerms(classes: readonly TermClass[], profile: CalendarProfile): Term[] {
  const spans = observeTermDates(classes, profile.numbering.firstWeekday);
  const observedTerms = fitTermDates(spans, profile).map((dates) =>
    addSparseBreaks(dates, filterTermClasses(classes, dates), profile),
  );
  return observedTerms.map((observed, index, allObserved) => {
    const restored = profile.universityId ? restoreMissingWeeks(observed, profile) : observed;
    const previous = allObserved[index - 1];
    const dates = previous && countSharedWeeks(previous, restored) > 0 ? observed : restored;
    return {
      ...dates,
      id: dates.startDate,
      name: getDefaultTermName(dates, profile),
      firstWeekNumber: getEarlyWeekNumber(dates, profile),
      editScope: 'none',
    };
  });
}
