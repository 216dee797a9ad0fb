import type { Day } from 'date-fns';

import { addCalendarDays, type CalendarDate } from '../calendar/calendarDate';
import { DAYS_PER_WEEK } from '../calendar/week';
import {
  addCalendarWeeks,
  alignWeekStartDate,
  countWeeksBetween,
  listWeekStartDates,
} from '../calendar/weekGrid';

/**
 * What the student has changed in a term. A sync may still add weeks after a `details` edit (name,
 * start, breaks or numbers), and changes nothing after an `endDate` edit.
 */
export const TERM_EDIT_SCOPES = ['none', 'details', 'endDate'] as const;

export interface WeekRange {
  /** The first day of the first week. */
  startDate: CalendarDate;
  /** Includes break weeks. */
  weekCount: number;
}

export interface TermDates extends WeekRange {
  /** The first day of each week within the term that has no teaching. */
  breakStartDates: CalendarDate[];
}

export interface Term extends TermDates {
  id: string;
  name: string;
  /** Overrides the number that the calendar's numbering gives the term's first week. */
  firstWeekNumber: number | null;
  /** Overrides the calendar system's name for a one-week break. */
  breakName?: string | null;
  editScope: (typeof TERM_EDIT_SCOPES)[number];
}

/** Returns the last day of the term's last week. */
export function getTermEndDate({ startDate, weekCount }: WeekRange): CalendarDate {
  return addCalendarDays(startDate, weekCount * DAYS_PER_WEEK - 1);
}

export function countSharedWeeks(first: WeekRange, second: WeekRange): number {
  const offset = countWeeksBetween(first.startDate, second.startDate);
  return Math.max(0, Math.min(first.weekCount, offset + second.weekCount) - Math.max(0, offset));
}

export function findOverlappingTerm<Range extends WeekRange>(
  terms: readonly Range[],
  range: WeekRange,
): Range | undefined {
  return terms.find((term) => countSharedWeeks(term, range) > 0);
}

export function sortTerms(terms: readonly Term[]): Term[] {
  return [...terms].sort((first, second) => (first.startDate < second.startDate ? -1 : 1));
}

export function listTeachingWeekStartDates(term: TermDates): CalendarDate[] {
  return listWeekStartDates(term.startDate, term.weekCount).filter(
    (startDate) => !term.breakStartDates.includes(startDate),
  );
}

/** Returns the dates from `first`'s start to `second`'s end. The weeks between them are breaks. */
export function joinTermDates(first: TermDates, second: TermDates): TermDates {
  const offset = countWeeksBetween(first.startDate, second.startDate);
  const gapStartDates = listWeekStartDates(first.startDate, offset).slice(first.weekCount);
  return {
    startDate: first.startDate,
    weekCount: offset + second.weekCount,
    breakStartDates: [...first.breakStartDates, ...gapStartDates, ...second.breakStartDates],
  };
}

/** Starts `term` earlier by `weekCount` weeks and keeps its end. */
export function prependWeeks<Range extends WeekRange>(term: Range, weekCount: number): Range {
  return {
    ...term,
    startDate: addCalendarWeeks(term.startDate, -weekCount),
    weekCount: term.weekCount + weekCount,
  };
}

export function alignTerm(term: Term, firstWeekday: Day): Term {
  return {
    ...term,
    startDate: alignWeekStartDate(term.startDate, firstWeekday),
    breakStartDates: term.breakStartDates.map((date) => alignWeekStartDate(date, firstWeekday)),
  };
}

/** Returns the terms that have not ended, or the last term if all have. */
export function listRemainingTerms(terms: readonly Term[], today: CalendarDate): Term[] {
  const remainingTerms = terms.filter((term) => getTermEndDate(term) >= today);
  return remainingTerms.length > 0 ? remainingTerms : terms.slice(-1);
}
