import {
  type ClassPattern,
  type ClassSeries,
  expandSeries,
  listSegmentDates,
  type SeriesWeek,
} from './classSeries';
import { addCalendarDays, type CalendarDate } from '../calendar/calendarDate';
import { findWeekContaining } from '../calendar/week';

export interface SeriesInput {
  moduleId: string;
  termId: string;
  pattern: ClassPattern;
}

export function createSeries(id: string, { moduleId, termId, pattern }: SeriesInput): ClassSeries {
  return {
    id,
    moduleId,
    termId: pattern.recurrence.kind === 'once' ? null : termId,
    segments: [{ ...pattern, startDate: null, endDate: null }],
    movedClasses: {},
    cancelledDates: [],
  };
}

function filterExceptions(
  series: ClassSeries,
  includesDate: (date: CalendarDate) => boolean,
): ClassSeries {
  const movedEntries = Object.entries(series.movedClasses).filter(([date]) => includesDate(date));
  return {
    ...series,
    movedClasses: Object.fromEntries(movedEntries),
    cancelledDates: series.cancelledDates.filter(includesDate),
  };
}

/** Splits `series` before `splitDate`. Returns null if it has no earlier class in `weeks`. */
export function splitSeries(
  series: ClassSeries,
  splitDate: CalendarDate,
  weeks: readonly SeriesWeek[],
): { earlier: ClassSeries; later: ClassSeries } | null {
  const segments = series.segments.flatMap((segment) => {
    const { startDate, endDate } = segment;
    const spansSplit = (!startDate || startDate < splitDate) && (!endDate || splitDate < endDate);
    if (!spansSplit) return segment;
    return [
      { ...segment, endDate: splitDate },
      { ...segment, startDate: splitDate },
    ];
  });
  const earlier = {
    ...filterExceptions(series, (date) => date < splitDate),
    segments: segments.filter(({ endDate }) => endDate !== null && endDate <= splitDate),
  };
  const later = {
    ...filterExceptions(series, (date) => date >= splitDate),
    segments: segments.filter((segment) => !earlier.segments.includes(segment)),
  };
  return expandSeries(earlier, weeks).length > 0 ? { earlier, later } : null;
}

/** Adds the classes of `part`, which `splitSeries` took from `series`. */
export function joinSeries(series: ClassSeries, part: ClassSeries): ClassSeries {
  return {
    ...series,
    segments: [...series.segments, ...part.segments],
    movedClasses: { ...series.movedClasses, ...part.movedClasses },
    cancelledDates: [...series.cancelledDates, ...part.cancelledDates],
  };
}

/** Keeps the moves and cancellations of the dates on which `input` still has a class. */
export function replacePattern(
  series: ClassSeries,
  input: SeriesInput,
  weeks: readonly SeriesWeek[],
): ClassSeries {
  const { moduleId, termId, pattern } = input;
  if (pattern.recurrence.kind === 'once') return createSeries(series.id, input);

  const segments = series.segments.map(({ startDate, endDate }) => ({
    ...pattern,
    startDate,
    endDate,
  }));
  const termWeeks = weeks.filter((week) => week.termId === termId);
  const dates = new Set(segments.flatMap((segment) => listSegmentDates(segment, termWeeks)));
  return filterExceptions({ ...series, moduleId, termId, segments }, (date) => dates.has(date));
}

/**
 * Applies `input` to the class of `fromDate` and all later ones. The change starts after the
 * previous class of the same week, so that this class can move to an earlier weekday.
 */
export function replaceLaterPattern(
  series: ClassSeries,
  fromDate: CalendarDate,
  input: SeriesInput,
  weeks: readonly SeriesWeek[],
): ClassSeries {
  const week = findWeekContaining(weeks, fromDate);
  const previousDate = series.segments
    .flatMap((segment) => listSegmentDates(segment, week ? [week] : []))
    .sort()
    .findLast((date) => date < fromDate);
  const splitDate = previousDate ? addCalendarDays(previousDate, 1) : (week?.startDate ?? fromDate);
  const parts = splitSeries(series, splitDate, weeks);
  if (!parts) return replacePattern(series, input, weeks);
  return joinSeries(parts.earlier, replacePattern(parts.later, input, weeks));
}
