import {
  countSharedWeeks,
  findClosestTerm,
  findOverlappingTerm,
  getTermEndDate,
  isDateInTerm,
  joinTermDates,
  type Term,
} from './term';
import type { CalendarDate } from '../calendar/calendarDate';
import { countWeeksBetween, listWeekStartDates } from '../calendar/weekGrid';

type TermChangeKind = 'start' | 'earlierEnd' | 'laterEnd' | 'addBreak' | 'removeBreak';

/** One difference between a stored term and the timetable. */
export interface TermChange {
  /** The same in every sync that finds the same difference. */
  key: string;
  termId: string;
  kind: TermChangeKind;
  /** The new first or last day of the term, or the first day of the break week. */
  date: CalendarDate;
  /** The term as the timetable gives it. */
  derivedTerm: Term;
}

/** Joins the derived terms that lie mostly within `term`, as after a long gap in its classes. */
export function matchDerivedTerm(derivedTerms: readonly Term[], term: Term): Term | undefined {
  const [firstPart, ...laterParts] = derivedTerms.filter(
    (derivedTerm) => countSharedWeeks(derivedTerm, term) > derivedTerm.weekCount / 2,
  );
  if (!firstPart) return findClosestTerm(derivedTerms, term);
  return { ...firstPart, ...laterParts.reduce(joinTermDates, firstPart) };
}

export function listTermChanges(term: Term, derivedTerm: Term): TermChange[] {
  const changes: TermChange[] = [];
  function addChange(kind: TermChangeKind, date: CalendarDate): void {
    // A feed that publishes a few weeks ahead has a new last week in every sync.
    const key = [term.id, kind, kind === 'earlierEnd' ? '' : date].join(':');
    changes.push({ key, termId: term.id, kind, date, derivedTerm });
  }

  if (derivedTerm.startDate !== term.startDate) addChange('start', derivedTerm.startDate);
  for (const date of listWeekStartDates(term.startDate, term.weekCount)) {
    const isBreak = derivedTerm.breakStartDates.includes(date);
    if (isDateInTerm(derivedTerm, date) && isBreak !== term.breakStartDates.includes(date)) {
      addChange(isBreak ? 'addBreak' : 'removeBreak', date);
    }
  }
  const endDate = getTermEndDate(derivedTerm);
  if (endDate < getTermEndDate(term)) addChange('earlierEnd', endDate);
  if (endDate > getTermEndDate(term)) addChange('laterEnd', endDate);
  return changes;
}

/** The weeks that `term` gains take their breaks from `derivedTerm`. */
function resizeTerm(
  term: Term,
  derivedTerm: Term,
  { startDate = term.startDate, endDate = getTermEndDate(term) },
): Term {
  const weekCount = countWeeksBetween(startDate, endDate);
  const breakStartDates = listWeekStartDates(startDate, weekCount).filter((date) =>
    (isDateInTerm(term, date) ? term : derivedTerm).breakStartDates.includes(date),
  );
  return { ...term, startDate, weekCount, breakStartDates };
}

function applyTermChange(term: Term, { kind, date, derivedTerm }: TermChange): Term {
  const otherBreakDates = term.breakStartDates.filter((breakDate) => breakDate !== date);
  switch (kind) {
    case 'start': {
      const { firstWeekNumber } = term.editScope === 'none' ? derivedTerm : term;
      return { ...resizeTerm(term, derivedTerm, { startDate: date }), firstWeekNumber };
    }
    case 'earlierEnd':
    case 'laterEnd': {
      const editScope = term.editScope === 'endDate' ? 'details' : term.editScope;
      return { ...resizeTerm(term, derivedTerm, { endDate: date }), editScope };
    }
    case 'addBreak':
      return { ...term, breakStartDates: [...otherBreakDates, date].sort() };
    case 'removeBreak':
      return { ...term, breakStartDates: otherBreakDates };
  }
}

/** Skips a change that would leave its term empty or overlapping another. */
export function applyTermChanges(terms: readonly Term[], changes: readonly TermChange[]): Term[] {
  const changedTerms = [...terms];
  for (const change of changes) {
    const term = changedTerms.find(({ id }) => id === change.termId);
    if (!term) continue;
    const changedTerm = applyTermChange(term, change);
    const otherTerms = changedTerms.filter((other) => other !== term);
    if (changedTerm.weekCount < 1 || findOverlappingTerm(otherTerms, changedTerm)) continue;
    changedTerms[changedTerms.indexOf(term)] = changedTerm;
  }
  return changedTerms;
}
