import type { CalendarProfile } from './calendarProfile';
import { areTermsEqual } from './editTerms';
import { NOMINAL_TOLERANCE_WEEKS } from './fitTermDates';
import { type LabeledWeek, labelWeeks } from './labelWeeks';
import { prependWeeks, type Term } from './term';
import {
  applyTermChanges,
  listTermChanges,
  matchDerivedTerm,
  type TermChange,
} from './termChanges';
import type { CalendarDate } from '../calendar/calendarDate';
import { findWeekContaining } from '../calendar/week';
import { addCalendarWeeks, countWeeksBetween } from '../calendar/weekGrid';

export interface StoredCalendar {
  terms: readonly Term[];
  profile: CalendarProfile;
  /** By term id. */
  declinedChangeKeys: ReadonlyMap<string, readonly string[]>;
}

export interface RenumberedWeek {
  before: LabeledWeek;
  after: LabeledWeek;
}

/** Returns the weeks that `changedTerms` renumber. A vacation week that gains a number is not one. */
export function listRenumberedWeeks(
  { terms, profile }: Pick<StoredCalendar, 'terms' | 'profile'>,
  changedTerms: readonly Term[],
): RenumberedWeek[] {
  const weeks = labelWeeks(terms, profile).filter(
    ({ termId, number }) => termId !== null || number !== null,
  );
  const changedWeeks = labelWeeks(
    changedTerms,
    profile,
    weeks.map(({ startDate }) => startDate),
  );
  return weeks.flatMap((before) => {
    const after = findWeekContaining(changedWeeks, before.startDate);
    return after && after.number !== before.number ? { before, after } : [];
  });
}

/** Many feeds omit past events, so a short one that begins mid-term says nothing of the term's start. */
function keepElapsedWeeks(derivedTerm: Term, term: Term, today: CalendarDate): Term {
  const lateWeekCount = countWeeksBetween(term.startDate, derivedTerm.startDate);
  const lacksElapsedWeeks =
    lateWeekCount > NOMINAL_TOLERANCE_WEEKS &&
    derivedTerm.weekCount < term.weekCount &&
    derivedTerm.startDate <= addCalendarWeeks(today, 1);
  if (!lacksElapsedWeeks) return derivedTerm;
  const elapsedBreakDates = term.breakStartDates.filter((date) => date < derivedTerm.startDate);
  return {
    ...prependWeeks(derivedTerm, lateWeekCount),
    breakStartDates: [...elapsedBreakDates, ...derivedTerm.breakStartDates],
  };
}

/** Returns the changes that bring the stored terms in line with `derivedTerms`, declined or not. */
export function compareTerms(
  terms: readonly Term[],
  derivedTerms: readonly Term[],
  today: CalendarDate,
): TermChange[] {
  return terms.flatMap((term) => {
    const derivedTerm = matchDerivedTerm(derivedTerms, term);
    if (!derivedTerm) return [];
    const isApplicable = (change: TermChange): boolean =>
      !applyTermChanges(terms, [change]).some((changedTerm) => areTermsEqual(changedTerm, term));
    return listTermChanges(term, keepElapsedWeeks(derivedTerm, term, today)).filter(isApplicable);
  });
}

export function isChangeDeclined(calendar: StoredCalendar, { termId, key }: TermChange): boolean {
  return calendar.declinedChangeKeys.get(termId)?.includes(key) ?? false;
}

function needsConfirmation(
  calendar: StoredCalendar,
  change: TermChange,
  today: CalendarDate,
): boolean {
  const editScope = calendar.terms.find(({ id }) => id === change.termId)?.editScope;
  const followsTimetable = {
    start: false,
    earlierEnd: false,
    laterEnd: editScope !== 'endDate',
    addBreak: editScope === 'none' && change.date > today,
    removeBreak: editScope === 'none',
  }[change.kind];
  return (
    !followsTimetable ||
    isChangeDeclined(calendar, change) ||
    listRenumberedWeeks(calendar, applyTermChanges(calendar.terms, [change])).length > 0
  );
}

/** Returns the terms after the changes that alter no week's number and undo no edit. */
export function applyAutomaticChanges(
  calendar: StoredCalendar,
  derivedTerms: readonly Term[],
  today: CalendarDate,
): readonly Term[] {
  let { terms } = calendar;
  for (const change of compareTerms(terms, derivedTerms, today)) {
    if (!needsConfirmation({ ...calendar, terms }, change, today)) {
      terms = applyTermChanges(terms, [change]);
    }
  }
  return terms;
}
