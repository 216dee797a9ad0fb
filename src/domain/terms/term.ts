import { greatest } from 'd3-array';
import type { Day } from 'date-fns';

import { addCalendarDays, type CalendarDate, parseCalendarDate } from '../calendar/calendarDate';
import { DAYS_PER_WEEK } from '../calendar/week';
import {
  addCalendarWeeks,
  alignWeekStartDate,
  countWeeksBetween,
  listWeekStartDates,
} from '../calendar/weekGrid';

/**
 * What the student has changed in a term. A sync may still add weeks after a `details` edit (name,
 * start, breaks or numbers), and only offers changes after an `endDate` edit.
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

export function isDateInTerm(term: WeekRange, date: CalendarDate): boolean {
  return term.startDate <= date && date <= getTermEndDate(term);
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

/** Returns the term that shares the most weeks with `range`, if any shares one. */
export function findClosestTerm(terms: readonly Term[], range: WeekRange): Term | undefined {
  const overlappingTerms = terms.filter((term) => countSharedWeeks(term, range) > 0);
  return greatest(overlappingTerms, (term) => countSharedWeeks(term, range));
}

export function filterTermClasses<Item extends { startsAt: Date }>(
  classes: readonly Item[],
  term: WeekRange,
): Item[] {
  const start = parseCalendarDate(term.startDate).getTime();
  const end = parseCalendarDate(addCalendarWeeks(term.startDate, term.weekCount)).getTime();
  return classes.filter(({ startsAt }) => start <= startsAt.getTime() && startsAt.getTime() < end);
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
