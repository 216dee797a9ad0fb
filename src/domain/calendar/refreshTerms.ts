import type { CalendarDate } from './calendarDate';
import { countSharedWeeks, findOverlappingTerm, getTermEndDate, type Term } from './term';
import { countWeeksBetween } from './weekGrid';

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

/** Applies a sync's `derivedTerms`. It keeps the student's edits and the labels of past weeks. */
export function refreshTerms(
  terms: readonly Term[],
  derivedTerms: readonly Term[],
  today: CalendarDate,
): Term[] {
  return updateTerms(terms, derivedTerms, (term, derivedTerm) => {
    if (term.editScope === 'endDate') return term;
    const endDate = getTermEndDate(term);
    if (term.editScope === 'details' || endDate < today)
      return extendTerm(term, derivedTerm, endDate);
    if (term.startDate <= today) return extendTerm(term, derivedTerm, today);
    return { ...derivedTerm, id: term.id };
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
