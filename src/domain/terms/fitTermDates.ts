import { pairs } from 'd3-array';

import type { CalendarProfile } from './calendarProfile';
import { findNominalTerm, listNominalTerms, type NominalTerm } from './nominalTerms';
import {
  countSharedWeeks,
  joinTermDates,
  listTeachingWeekStartDates,
  type TermDates,
} from './term';
import type { CalendarDate } from '../calendar/calendarDate';
import { addCalendarWeeks, countWeeksBetween } from '../calendar/weekGrid';

/** How far a real term's start or length may differ from its nominal value. */
export const NOMINAL_TOLERANCE_WEEKS = 2;

/** Returns the dates that span `teachingWeeks`, or no element if it is empty. */
function toTermDates(teachingWeeks: readonly CalendarDate[], source: TermDates): TermDates[] {
  const startDate = teachingWeeks[0];
  const lastWeek = teachingWeeks.at(-1);
  if (!startDate || !lastWeek) return [];
  const weekCount = countWeeksBetween(startDate, lastWeek) + 1;
  const breakStartDates = source.breakStartDates.filter(
    (week) => startDate < week && week < lastWeek,
  );
  return [{ startDate, weekCount, breakStartDates }];
}

/** Returns the week of `span` in which `next` starts, if the span continues from `previous`. */
function findBoundary(
  span: TermDates,
  previous: NominalTerm,
  next: NominalTerm,
): CalendarDate | undefined {
  const coversBothTerms = [previous, next].every(
    (nominalTerm) => countSharedWeeks(nominalTerm, span) > NOMINAL_TOLERANCE_WEEKS,
  );
  if (!coversBothTerms || span.weekCount <= Math.max(previous.weekCount, next.weekCount)) {
    return undefined;
  }
  const weekAfterBreak = listTeachingWeekStartDates(span).find(
    (week) =>
      span.breakStartDates.includes(addCalendarWeeks(week, -1)) &&
      Math.abs(countWeeksBetween(next.startDate, week)) <= NOMINAL_TOLERANCE_WEEKS,
  );
  const areTermsAdjacent =
    addCalendarWeeks(previous.startDate, previous.weekCount) >= next.startDate;
  return weekAfterBreak ?? (areTermsAdjacent ? next.startDate : undefined);
}

/** Splits a span that runs through several terms with little or no vacation between them. */
function splitSpan(span: TermDates, profile: CalendarProfile): TermDates[] {
  const nominalTerms = listNominalTerms(profile, span.startDate);
  const boundaries = pairs(nominalTerms).flatMap(
    ([previous, next]) => findBoundary(span, previous, next) ?? [],
  );
  const teachingWeeks = listTeachingWeekStartDates(span);
  return [span.startDate, ...boundaries].flatMap((startDate, index) => {
    const endDate = boundaries[index];
    const weeks = teachingWeeks.filter((week) => week >= startDate && (!endDate || week < endDate));
    return toTermDates(weeks, span);
  });
}

function areSameTerm(first: TermDates, second: TermDates, profile: CalendarProfile): boolean {
  const nominalTerm = findNominalTerm(profile, first);
  return (
    nominalTerm !== undefined &&
    nominalTerm.startDate === findNominalTerm(profile, second)?.startDate &&
    joinTermDates(first, second).weekCount <= nominalTerm.weekCount + NOMINAL_TOLERANCE_WEEKS
  );
}

/**
 * Regroups observed `spans` into the system's terms: it splits consecutive quarters and joins the
 * parts of a semester on either side of Easter. Every teaching week stays a teaching week.
 */
export function fitTermDates(spans: readonly TermDates[], profile: CalendarProfile): TermDates[] {
  const parts = profile.clinicalPatternId
    ? spans
    : spans.flatMap((span) => splitSpan(span, profile));
  const terms: TermDates[] = [];
  for (const part of parts) {
    const previous = terms.at(-1);
    if (previous && areSameTerm(previous, part, profile)) {
      terms[terms.length - 1] = joinTermDates(previous, part);
    } else {
      terms.push(part);
    }
  }
  return terms;
}
