import { collapseWhitespace } from '../text/normalizeText';
import { toggleItem } from '../toggleItem';
import { UserFacingError } from '../UserFacingError';
import { findClinicalPattern } from './calendarCatalog';
import { type CalendarProfile, DEFAULT_BREAK_NAME, getCalendarRules } from './calendarProfile';
import { countMissingWeeks, getDefaultTermName } from './deriveTerms';
import { NOMINAL_TOLERANCE_WEEKS } from './fitTermDates';
import { type LabeledWeek, labelWeeks } from './labelWeeks';
import { listNominalTerms } from './nominalTerms';
import { findOverlappingTerm, getTermEndDate, prependWeeks, sortTerms, type Term } from './term';
import type { CalendarDate } from '../calendar/calendarDate';
import { findWeekContaining } from '../calendar/week';
import {
  addCalendarWeeks,
  countWeeksBetween,
  getWeekStartDate,
  listWeekStartDates,
} from '../calendar/weekGrid';

export const MAX_TERM_WEEK_COUNT = 52;
const MAX_TERM_NAME_LENGTH = 40;
export const WEEK_NUMBER_RANGE = { minimum: -2, maximum: 53 };
/** About ten years. Every week in between gets a row. */
export const MAX_WEEK_DISTANCE = 522;
const DEFAULT_TERM_WEEK_COUNT = 12;
const READING_WEEK_NAME = 'Reading week';

export type TermErrors = Partial<Record<'name' | 'startDate' | 'weekCount', string>>;

/** Returns a message for each invalid field. `terms` may contain the previous state of `term`. */
export function validateTerm(term: Term, terms: readonly Term[], today: CalendarDate): TermErrors {
  const errors: TermErrors = {};
  const name = collapseWhitespace(term.name);
  if (name === '') errors.name = 'Give this term a name.';
  if (name.length > MAX_TERM_NAME_LENGTH) {
    errors.name = `Use ${MAX_TERM_NAME_LENGTH} characters or fewer.`;
  }
  if (Math.abs(countWeeksBetween(today, term.startDate)) > MAX_WEEK_DISTANCE) {
    errors.startDate = 'Pick a date within ten years of today.';
  }
  // A timetable without vacations gives a longer term, which must remain editable.
  const maxWeekCount = Math.max(
    MAX_TERM_WEEK_COUNT,
    terms.find(({ id }) => id === term.id)?.weekCount ?? 0,
  );
  if (!Number.isInteger(term.weekCount) || term.weekCount < 1 || term.weekCount > maxWeekCount) {
    return { ...errors, weekCount: `Enter between 1 and ${maxWeekCount} weeks.` };
  }
  const overlappingTerm = findOverlappingTerm(
    terms.filter(({ id }) => id !== term.id),
    term,
  );
  if (overlappingTerm) {
    const field = overlappingTerm.startDate > term.startDate ? 'weekCount' : 'startDate';
    errors[field] = `These weeks overlap ${overlappingTerm.name}.`;
  }
  return errors;
}

function getEditScope(previous: Term | undefined, term: Term): Term['editScope'] {
  if (!previous) return term.editScope;
  if (getTermEndDate(previous) !== getTermEndDate(term)) return 'endDate';
  if (previous.editScope !== 'none') return previous.editScope;
  return areTermsEqual(previous, term) ? 'none' : 'details';
}

/** Compares the fields that the student sees. */
export function areTermsEqual(first: Term, second: Term): boolean {
  return (
    first.name === second.name &&
    first.startDate === second.startDate &&
    first.weekCount === second.weekCount &&
    first.firstWeekNumber === second.firstWeekNumber &&
    (first.breakName ?? null) === (second.breakName ?? null) &&
    first.breakStartDates.join() === second.breakStartDates.join()
  );
}

/** Returns `terms` with the student's `editedTerm` added or replaced. Throws if it is invalid. */
export function applyTermEdit(
  terms: readonly Term[],
  editedTerm: Term,
  today: CalendarDate,
): Term[] {
  const [error] = Object.entries(validateTerm(editedTerm, terms, today));
  if (error) {
    const [field, userMessage] = error;
    throw new UserFacingError(`editedTerm.${field} is invalid`, { userMessage });
  }
  const term = {
    ...editedTerm,
    name: collapseWhitespace(editedTerm.name),
    breakStartDates: listWeekStartDates(editedTerm.startDate, editedTerm.weekCount).filter((date) =>
      editedTerm.breakStartDates.includes(date),
    ),
  };
  const previous = terms.find(({ id }) => id === term.id);
  return sortTerms([
    ...terms.filter((other) => other !== previous),
    { ...term, editScope: getEditScope(previous, term) },
  ]);
}

/** A term whose end follows the timetable keeps that end. Any other keeps its length. */
export function moveTermStart(term: Term, startDate: CalendarDate): Term {
  const resizedTerm = prependWeeks(term, countWeeksBetween(startDate, term.startDate));
  const canKeepEnd = resizedTerm.weekCount >= 1 && resizedTerm.weekCount <= MAX_TERM_WEEK_COUNT;
  return term.editScope !== 'endDate' && canKeepEnd ? resizedTerm : { ...term, startDate };
}

/** Returns the names that a one-week break can have. The first is the default for a new one. */
export function listBreakNames(profile: CalendarProfile): string[] {
  const { breakName } = getCalendarRules(profile);
  const systemNames = breakName === DEFAULT_BREAK_NAME ? [] : [breakName];
  return [...new Set([...systemNames, READING_WEEK_NAME, DEFAULT_BREAK_NAME])];
}

export function toggleBreakWeek(
  term: Term,
  startDate: CalendarDate,
  profile: CalendarProfile,
): Term {
  const breakStartDates = toggleItem(term.breakStartDates, startDate).sort();
  if (term.breakStartDates.length > 0) return { ...term, breakStartDates };
  return { ...term, breakStartDates, breakName: listBreakNames(profile)[0] };
}

export function canRenumberWeek(week: LabeledWeek, profile: CalendarProfile): boolean {
  return week.termId !== null && week.number !== null && profile.numbering.labelStyle !== 'iso';
}

/**
 * Returns the edited term in which the week of `date` has `weekNumber`, or `undefined` if that week
 * is not a numbered term week. A term that lacks its first weeks gains them; any other is renumbered.
 */
export function assignWeekNumber(
  terms: readonly Term[],
  profile: CalendarProfile,
  { date, weekNumber }: { date: CalendarDate; weekNumber: number },
): Term | undefined {
  const weeks = labelWeeks(terms, profile);
  const week = findWeekContaining(weeks, date);
  const term = terms.find(({ id }) => id === week?.termId);
  if (!term || !week || week.number === null) return undefined;

  const offset = weekNumber - week.number;
  if (offset === 0) return term;
  const extendedTerm = prependWeeks(term, offset);
  const missingWeekCount = countMissingWeeks(term, profile);
  const lacksFirstWeeks =
    missingWeekCount > 0 && offset > 0 && offset <= missingWeekCount + NOMINAL_TOLERANCE_WEEKS;
  if (lacksFirstWeeks && Object.keys(validateTerm(extendedTerm, terms, date)).length === 0)
    return extendedTerm;

  const firstNumberedWeek = weeks.find(
    ({ termId, number }) => termId === term.id && number !== null,
  );
  return { ...term, firstWeekNumber: (firstNumberedWeek?.number ?? week.number) + offset };
}

/** Returns the defaults for a new term: the system's current or next term after `terms`. */
export function suggestNextTerm(
  terms: readonly Term[],
  profile: CalendarProfile,
  today: CalendarDate,
): Omit<Term, 'id'> {
  const lastTerm = terms.at(-1);
  const firstUnassignedDate = lastTerm && addCalendarWeeks(lastTerm.startDate, lastTerm.weekCount);
  const searchDate =
    firstUnassignedDate && firstUnassignedDate > today ? firstUnassignedDate : today;
  const nominalTerm = listNominalTerms(profile, searchDate).find(
    ({ startDate, pattern }) =>
      startDate >= (firstUnassignedDate ?? '') &&
      addCalendarWeeks(startDate, pattern.minWeekCount) > today,
  );
  const range = {
    startDate:
      nominalTerm?.startDate ?? getWeekStartDate(searchDate, profile.numbering.firstWeekday),
    weekCount:
      findClinicalPattern(profile.clinicalPatternId)?.typicalWeekCount ??
      nominalTerm?.pattern.minWeekCount ??
      DEFAULT_TERM_WEEK_COUNT,
  };
  const name = getDefaultTermName(range, profile);
  return { ...range, name, breakStartDates: [], firstWeekNumber: null, editScope: 'endDate' };
}
