import { type CalendarProfile, getCalendarRules } from './calendarProfile';
import type { TermPattern } from './calendarSystem';
import { countSharedWeeks, type WeekRange } from './term';
import type { CalendarDate } from '../calendar/calendarDate';
import { getWeekStartDate } from '../calendar/weekGrid';

/** The dates on which a calendar system expects a term in one year, at its longest. */
export interface NominalTerm extends WeekRange {
  pattern: TermPattern;
  patternIndex: number;
  /** The calendar year in which the academic year starts. */
  academicYear: number;
}

/** Returns the terms of the academic years around `date`, in date order. */
export function listNominalTerms(profile: CalendarProfile, date: CalendarDate): NominalTerm[] {
  const { termPatterns } = getCalendarRules(profile);
  const firstAnchorDay = termPatterns[0]?.anchorDay ?? '';
  const year = Number(date.slice(0, 4));
  return [year - 1, year, year + 1].flatMap((academicYear) =>
    termPatterns.map((pattern, patternIndex) => {
      const calendarYear = pattern.anchorDay < firstAnchorDay ? academicYear + 1 : academicYear;
      const anchorDate = `${calendarYear}-${pattern.anchorDay}`;
      const startDate = getWeekStartDate(anchorDate, profile.numbering.firstWeekday);
      return { startDate, weekCount: pattern.maxWeekCount, pattern, patternIndex, academicYear };
    }),
  );
}

/** Returns the nominal term that shares the most weeks with `range`, the latest one in a tie. */
export function findNominalTerm(
  profile: CalendarProfile,
  range: WeekRange,
): NominalTerm | undefined {
  const nominalTerms = listNominalTerms(profile, range.startDate);
  const sharedWeekCounts = nominalTerms.map((term) => countSharedWeeks(term, range));
  const maxSharedWeekCount = Math.max(...sharedWeekCounts);
  if (maxSharedWeekCount === 0) return undefined;
  return nominalTerms[sharedWeekCounts.lastIndexOf(maxSharedWeekCount)];
}

/** A range outside every nominal term, such as a summer school, ends the preceding academic year. */
export function getAcademicYear(profile: CalendarProfile, range: WeekRange): number | undefined {
  const nominalTerm =
    findNominalTerm(profile, range) ??
    listNominalTerms(profile, range.startDate).findLast(
      ({ startDate }) => startDate <= range.startDate,
    );
  return nominalTerm?.academicYear;
}
