import { set } from 'date-fns/set';

import { addCalendarDays, type CalendarDate, parseCalendarDate } from '../calendar/calendarDate';
import { DAYS_PER_WEEK, type Week } from '../calendar/week';
import { getSlotKey, type ModuleClass } from '../modules/moduleClass';

export const MINUTES_PER_HOUR = 60;

/** Weeks are identified by number, so a series follows edits of its term. */
export type ClassRecurrence =
  | { kind: 'everyWeek' | 'oddWeeks' | 'evenWeeks' }
  | { kind: 'selectedWeeks'; weekNumbers: number[] }
  | { kind: 'once'; date: CalendarDate };

export interface ClassDetails {
  classType: string | null;
  location: string | null;
  /** Wall-clock minutes after midnight, so a class keeps its time across a clock change. */
  startMinute: number;
  endMinute: number;
}

/** The fields of the class editor. */
export interface ClassPattern extends ClassDetails {
  /** 0 is Sunday. Ignored when `recurrence.kind` is `once`. */
  weekdays: number[];
  recurrence: ClassRecurrence;
}

/** A pattern that applies when `startDate <= date < endDate`. A null bound is open. */
export interface SeriesSegment extends ClassPattern {
  startDate: CalendarDate | null;
  endDate: CalendarDate | null;
}

export interface DatedClass extends ClassDetails {
  date: CalendarDate;
}

/** Classes that the student entered. Occurrences are derived on each read and never stored. */
export interface ClassSeries {
  id: string;
  moduleId: string;
  /** Null for a class that occurs once. */
  termId: string | null;
  /** They never overlap. Each edit of "this and later classes" adds one. */
  segments: SeriesSegment[];
  /** By the date on which the pattern scheduled the class. */
  movedClasses: Record<CalendarDate, DatedClass>;
  cancelledDates: CalendarDate[];
}

export interface SeriesOccurrence {
  series: ClassSeries;
  /** The date on which the pattern scheduled the class, before any move. */
  originalDate: CalendarDate;
  status: 'scheduled' | 'moved' | 'cancelled';
}

export interface TimetableClass extends ModuleClass {
  /** Absent for a class from a calendar or file. */
  occurrence?: SeriesOccurrence;
}

export type SeriesWeek = Pick<Week, 'termId' | 'startDate' | 'isTeaching' | 'number'>;

export function getMinuteOfDay(instant: Date): number {
  return instant.getHours() * MINUTES_PER_HOUR + instant.getMinutes();
}

export function createInstant(date: CalendarDate, minuteOfDay: number): Date {
  return set(parseCalendarDate(date), {
    hours: Math.floor(minuteOfDay / MINUTES_PER_HOUR),
    minutes: minuteOfDay % MINUTES_PER_HOUR,
  });
}

export function getWeekday(date: CalendarDate): number {
  return parseCalendarDate(date).getDay();
}

export function listWeekDates({ startDate }: Pick<Week, 'startDate'>): CalendarDate[] {
  return Array.from({ length: DAYS_PER_WEEK }, (_, index) => addCalendarDays(startDate, index));
}

function includesWeekNumber(recurrence: ClassRecurrence, weekNumber: number): boolean {
  switch (recurrence.kind) {
    case 'everyWeek':
      return true;
    case 'oddWeeks':
      return weekNumber % 2 !== 0;
    case 'evenWeeks':
      return weekNumber % 2 === 0;
    case 'selectedWeeks':
      return recurrence.weekNumbers.includes(weekNumber);
    case 'once':
      return false;
  }
}

function isInSegment({ startDate, endDate }: SeriesSegment, date: CalendarDate): boolean {
  return (startDate === null || startDate <= date) && (endDate === null || date < endDate);
}

export function findOccurrenceSegment({
  series,
  originalDate,
}: SeriesOccurrence): SeriesSegment | undefined {
  return series.segments.find((segment) => isInSegment(segment, originalDate));
}

/** Returns the dates on which `segment` has a class in the teaching weeks among `termWeeks`. */
export function listSegmentDates(
  segment: SeriesSegment,
  termWeeks: readonly SeriesWeek[],
): CalendarDate[] {
  const { recurrence, weekdays } = segment;
  if (recurrence.kind === 'once') return [recurrence.date];
  return termWeeks
    .filter(
      ({ isTeaching, number }) =>
        isTeaching && number !== null && includesWeekNumber(recurrence, number),
    )
    .flatMap(listWeekDates)
    .filter((date) => weekdays.includes(getWeekday(date)) && isInSegment(segment, date));
}

function createSeriesClass(
  series: ClassSeries,
  originalDate: CalendarDate,
  { date, classType, location, startMinute, endMinute }: DatedClass,
): TimetableClass {
  const activeStatus = originalDate in series.movedClasses ? 'moved' : 'scheduled';
  const status = series.cancelledDates.includes(originalDate) ? 'cancelled' : activeStatus;
  return {
    id: `${series.id}:${originalDate}`,
    moduleId: series.moduleId,
    title: null,
    classType,
    location,
    startsAt: createInstant(date, startMinute),
    endsAt: createInstant(date, endMinute),
    occurrence: { series, originalDate, status },
  };
}

/** Returns the classes of `series` in `weeks`, plus its moved and single classes of any date. */
export function expandSeries(series: ClassSeries, weeks: readonly SeriesWeek[]): TimetableClass[] {
  const termWeeks = weeks.filter(({ termId }) => termId === series.termId);
  const regularClasses = series.segments.flatMap((segment) =>
    listSegmentDates(segment, termWeeks)
      .filter((date) => !(date in series.movedClasses))
      .map((date) => createSeriesClass(series, date, { ...segment, date })),
  );
  const movedClasses = Object.entries(series.movedClasses).map(([originalDate, movedClass]) =>
    createSeriesClass(series, originalDate, movedClass),
  );
  return [...regularClasses, ...movedClasses];
}

export function isCancelled({ occurrence }: TimetableClass): boolean {
  return occurrence?.status === 'cancelled';
}

/** Returns both lists in time order. A feed's class replaces the same class entered by hand. */
export function mergeClasses(
  feedClasses: readonly ModuleClass[],
  seriesClasses: readonly TimetableClass[],
): TimetableClass[] {
  const feedSlotKeys = new Set(feedClasses.map(getSlotKey));
  return [
    ...feedClasses,
    ...seriesClasses.filter((seriesClass) => !feedSlotKeys.has(getSlotKey(seriesClass))),
  ].sort((first, second) => first.startsAt.getTime() - second.startsAt.getTime());
}
