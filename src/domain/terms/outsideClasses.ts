import type { TermClass } from './observeTermDates';
import { filterTermClasses, findOverlappingTerm, prependWeeks, type Term } from './term';
import { toCalendarDate, countDaysBetween } from '../calendar/calendarDate';
import { DAYS_PER_WEEK } from '../calendar/week';

interface Timetable {
  classes: readonly TermClass[];
  derivedTerms: readonly Term[];
  otherTerms: readonly Term[];
}

/** Returns the classes that are in no term, although the timetable teaches them with `term`'s. */
export function listOutsideClasses(term: Term, timetable: Timetable): TermClass[] {
  const classes = timetable.derivedTerms
    .filter((derivedTerm) => findOverlappingTerm([term], derivedTerm))
    .flatMap((derivedTerm) => filterTermClasses(timetable.classes, derivedTerm));
  const coveredClasses = new Set(
    [term, ...timetable.otherTerms].flatMap((range) => filterTermClasses(classes, range)),
  );
  return classes.filter((item) => !item.isUnselected && !coveredClasses.has(item));
}

/** Returns `term` with as many weeks added at each end as it needs to contain `classes`. */
export function extendTermToClasses(term: Term, classes: readonly TermClass[]): Term {
  const weekIndexes = classes.map(({ startsAt }) =>
    Math.floor(countDaysBetween(term.startDate, toCalendarDate(startsAt)) / DAYS_PER_WEEK),
  );
  const weekCount = Math.max(term.weekCount - 1, ...weekIndexes) + 1;
  return prependWeeks({ ...term, weekCount }, -Math.min(0, ...weekIndexes));
}
