import { median } from 'd3-array';

import type { CalendarProfile } from './calendarProfile';
import { findNominalTerm } from './nominalTerms';
import type { TermClass } from './observeTermDates';
import { listTeachingWeekStartDates, type TermDates } from './term';
import { type CalendarDate, toCalendarDate } from '../calendar/calendarDate';
import { countWeeksBetween, getWeekStartDate } from '../calendar/weekGrid';
import { groupByKey } from '../collections';
import { memoizeByKey } from '../timetable/memoizeByKey';
import { getWeeklySlotKey } from '../timetable/weekIndex';

const MAX_SPARSE_CLASS_COUNT = 2;
/** Of the term's median number of classes a week. */
const MAX_SPARSE_CLASS_SHARE = 0.25;

function getModuleSlotKey({ matchKey, startsAt }: TermClass): string {
  return `${matchKey}\n${getWeeklySlotKey(startsAt)}`;
}

/**
 * Adds the breaks into which a class or two was moved. A short teaching week, as at Thanksgiving,
 * is not one: its classes are at their usual times, and the system expects no break in it.
 */
export function addSparseBreaks(
  term: TermDates,
  classes: readonly TermClass[],
  profile: CalendarProfile,
): TermDates {
  const selectedClasses = classes.filter(({ isUnselected }) => !isUnselected);
  const classesBySlot = groupByKey(selectedClasses, getModuleSlotKey);
  const getWeekDate = memoizeByKey((date: CalendarDate) =>
    getWeekStartDate(date, profile.numbering.firstWeekday),
  );
  const classesByWeek = groupByKey(selectedClasses, ({ startsAt }) =>
    getWeekDate(toCalendarDate(startsAt)),
  );
  const weekDates = listTeachingWeekStartDates(term);
  const usualClassCount = median(weekDates, (date) => classesByWeek.get(date)?.length) ?? 0;
  const maxClassCount = Math.min(MAX_SPARSE_CLASS_COUNT, usualClassCount * MAX_SPARSE_CLASS_SHARE);
  const nominalBreakIndexes = findNominalTerm(profile, term)?.pattern.breakWeekIndexes ?? [];

  function isSparseBreak(date: CalendarDate): boolean {
    const weekClasses = classesByWeek.get(date);
    if (!weekClasses || weekClasses.length > maxClassCount) return false;
    return (
      nominalBreakIndexes.includes(countWeeksBetween(term.startDate, date)) ||
      weekClasses.every((item) => classesBySlot.get(getModuleSlotKey(item))?.length === 1)
    );
  }

  const sparseBreakDates = weekDates.slice(1, -1).filter(isSparseBreak);
  return { ...term, breakStartDates: [...term.breakStartDates, ...sparseBreakDates].sort() };
}
