import { areTermsEqual } from './editTerms';
import { countSharedWeeks, findOverlappingTerm, getTermEndDate, type Term } from './term';
import type { CalendarDate } from '../calendar/calendarDate';
import { countWeeksBetween } from '../calendar/weekGrid';

type TermUpdater = (term: Term, derivedTerm: Term) => Term;

function findClosestTerm(derivedTerms: readonly Term[], term: Term): Term | undefined {
  return derivedTerms
    .filter((derivedTerm) => countSharedWeeks(derivedTerm, term) > 0)
    .sort((first, second) => countSharedWeeks(second, term) - countSharedWeeks(first, term))[0];
}

/** Updates each term from its closest derived term, unless the result would overlap another term. */
function updateTerms(
  terms: readonly Term[],
  derivedTerms: readonly Term[],
  updateTerm: TermUpdater,
): Term[] {
  const updatedTerms = [...terms];
  terms.forEach((term, index) => {
    const derivedTerm = findClosestTerm(derivedTerms, term);
    if (!derivedTerm) return;
    const updatedTerm = updateTerm(term, derivedTerm);
    const otherTerms = updatedTerms.filter((other) => other !== term);
    if (!findOverlappingTerm(otherTerms, updatedTerm)) updatedTerms[index] = updatedTerm;
  });
  return updatedTerms;
}

/** Adds the later weeks of `derivedTerm`, and takes its breaks after `fixedUntil`. */
function extendTerm(term: Term, derivedTerm: Term, fixedUntil: CalendarDate): Term {
  const derivedWeekCount =
    countWeeksBetween(term.startDate, derivedTerm.startDate) + derivedTerm.weekCount;
  return {
    ...term,
    weekCount: Math.max(term.weekCount, derivedWeekCount),
    breakStartDates: [
      ...term.breakStartDates.filter((date) => date <= fixedUntil),
      ...derivedTerm.breakStartDates.filter((date) => date > fixedUntil),
    ],
  };
}

function haveSameFutureLabels(first: Term, second: Term, today: CalendarDate): boolean {
  const [firstBreaks, secondBreaks] = [first, second].map(({ breakStartDates }) =>
    breakStartDates.filter((date) => date > today).join(),
  );
  return first.startDate === second.startDate && firstBreaks === secondBreaks;
}

/**
 * Applies the difference between the terms derived before and after a sync. It keeps the student's
 * edits and the labels of past weeks.
 */
export function refreshTerms(
  terms: readonly Term[],
  derived: { previous: readonly Term[]; next: readonly Term[] },
  today: CalendarDate,
): Term[] {
  return updateTerms(terms, derived.next, (term, nextTerm) => {
    const previousTerm = findClosestTerm(derived.previous, term);
    const isUnchanged = previousTerm && areTermsEqual(previousTerm, nextTerm);
    if (term.editScope === 'endDate' || isUnchanged) return term;

    // In a distant time zone, Monday classes fall on Sunday and no longer give the stored term.
    const isReproducible = previousTerm && haveSameFutureLabels(previousTerm, term, today);
    const endDate = getTermEndDate(term);
    if (term.editScope === 'details' || !isReproducible || endDate < today) {
      return extendTerm(term, nextTerm, endDate);
    }
    if (term.startDate <= today) return extendTerm(term, nextTerm, today);
    return { ...nextTerm, id: term.id };
  });
}

/** Applies the terms derived under another calendar system to those that the student has not edited. */
export function replaceUneditedTerms(
  terms: readonly Term[],
  derivedTerms: readonly Term[],
): Term[] {
  return updateTerms(terms, derivedTerms, (term, derivedTerm) =>
    term.editScope === 'none' ? { ...derivedTerm, id: term.id } : term,
  );
}
