import { getISOWeek } from 'date-fns/getISOWeek';
import { enGB } from 'date-fns/locale/en-GB';

import { type CalendarProfile, DEFAULT_BREAK_NAME, getCalendarRules } from './calendarProfile';
import { findNominalTerm, getAcademicYear } from './nominalTerms';
import type { Term } from './term';
import { type CalendarDate, parseCalendarDate } from '../calendar/calendarDate';
import type { Week } from '../calendar/week';
import {
  addCalendarWeeks,
  countWeeksBetween,
  getWeekStartDate,
  getWeekThursday,
  listWeekStartDates,
} from '../calendar/weekGrid';

export type LabeledWeek = Omit<Week, 'id' | 'termName'>;

function getIsoWeekNumber(startDate: CalendarDate): number {
  return getISOWeek(parseCalendarDate(getWeekThursday(startDate)));
}

function formatWeekNumber(number: number, profile: CalendarProfile, term?: Term): string {
  const { labelStyle } = profile.numbering;
  if (labelStyle === 'ordinal') {
    return `${number < 0 ? '−' : ''}${enGB.localize.ordinalNumber(Math.abs(number))} week`;
  }
  const nominalTerm = labelStyle === 'termAndWeek' && term && findNominalTerm(profile, term);
  return nominalTerm ? `Week ${nominalTerm.patternIndex + 1}.${number}` : `Week ${number}`;
}

export function isSingleWeekBreak(term: Term, startDate: CalendarDate): boolean {
  return [-1, 1].every(
    (offset) => !term.breakStartDates.includes(addCalendarWeeks(startDate, offset)),
  );
}

/** Returns the name of the break week of `term` that starts on `startDate`. */
export function getBreakName(
  term: Term,
  startDate: CalendarDate,
  profile: CalendarProfile,
): string {
  if (!isSingleWeekBreak(term, startDate)) return DEFAULT_BREAK_NAME;
  return term.breakName ?? getCalendarRules(profile).breakName;
}

function labelTermWeeks(term: Term, firstNumber: number, profile: CalendarProfile): LabeledWeek[] {
  const { labelStyle, numberedBreaks } = profile.numbering;
  let nextNumber = firstNumber;
  return listWeekStartDates(term.startDate, term.weekCount).map((startDate) => {
    const isTeaching = !term.breakStartDates.includes(startDate);
    const isShortBreak = !isTeaching && isSingleWeekBreak(term, startDate);
    const isNumbered =
      isTeaching ||
      labelStyle === 'iso' ||
      numberedBreaks === 'all' ||
      (numberedBreaks === 'singleWeek' && isShortBreak);
    const week = { termId: term.id, startDate, isTeaching };
    if (!isNumbered) {
      return { ...week, number: null, label: getBreakName(term, startDate, profile) };
    }
    const number = labelStyle === 'iso' ? getIsoWeekNumber(startDate) : nextNumber++;
    return { ...week, number, label: formatWeekNumber(number, profile, term) };
  });
}

function getFirstWeekNumber(
  term: Term,
  previous: { term: Term; lastNumber: number } | undefined,
  profile: CalendarProfile,
): number {
  if (term.firstWeekNumber !== null) return term.firstWeekNumber;
  if (!profile.numbering.isContinuous) return 1;
  const fixedNumber = findNominalTerm(profile, term)?.pattern.continuousWeekNumber;
  if (fixedNumber !== undefined) return fixedNumber;
  const isSameYear =
    previous && getAcademicYear(profile, previous.term) === getAcademicYear(profile, term);
  return isSameYear ? previous.lastNumber + 1 : 1;
}

function labelVacationWeek(
  startDate: CalendarDate,
  number: number | null,
  profile: CalendarProfile,
): LabeledWeek {
  const label = number === null ? DEFAULT_BREAK_NAME : formatWeekNumber(number, profile);
  return { termId: null, startDate, isTeaching: false, number, label };
}

/** Returns the weeks that take their label from a term, by start date. */
function indexTermWeeks(
  terms: readonly Term[],
  profile: CalendarProfile,
): Map<CalendarDate, LabeledWeek> {
  const termWeeks: LabeledWeek[] = [];
  const adjacentWeeks: LabeledWeek[] = [];
  let previous: { term: Term; lastNumber: number } | undefined;
  for (const term of terms) {
    const firstNumber = getFirstWeekNumber(term, previous, profile);
    const weeks = labelTermWeeks(term, firstNumber, profile);
    const lastNumber = weeks.findLast(({ number }) => number !== null)?.number ?? firstNumber;
    termWeeks.push(...weeks);
    previous = { term, lastNumber };
    // Ordinal numbers extend into the vacation: Oxford's 0th and 9th weeks.
    if (profile.numbering.labelStyle === 'ordinal') {
      adjacentWeeks.push(
        labelVacationWeek(addCalendarWeeks(term.startDate, -1), firstNumber - 1, profile),
        labelVacationWeek(
          addCalendarWeeks(term.startDate, term.weekCount),
          lastNumber + 1,
          profile,
        ),
      );
    }
  }
  return new Map([...adjacentWeeks, ...termWeeks].map((week) => [week.startDate, week]));
}

/**
 * Returns contiguous weeks that cover `terms` and every date in `coveredDates`.
 * `terms` must be sorted, must not overlap, and must start on the profile's first weekday.
 */
export function labelWeeks(
  terms: readonly Term[],
  profile: CalendarProfile,
  coveredDates: readonly CalendarDate[] = [],
): LabeledWeek[] {
  const { firstWeekday, labelStyle } = profile.numbering;
  const termWeeks = indexTermWeeks(terms, profile);
  const startDates = [
    ...termWeeks.keys(),
    ...coveredDates.map((date) => getWeekStartDate(date, firstWeekday)),
  ].sort();
  const firstDate = startDates[0];
  const lastDate = startDates.at(-1);
  if (!firstDate || !lastDate) return [];

  return listWeekStartDates(firstDate, countWeeksBetween(firstDate, lastDate) + 1).map(
    (startDate) =>
      termWeeks.get(startDate) ??
      labelVacationWeek(
        startDate,
        labelStyle === 'iso' ? getIsoWeekNumber(startDate) : null,
        profile,
      ),
  );
}
