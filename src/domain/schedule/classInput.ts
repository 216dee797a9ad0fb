import {
  type ClassDetails,
  type ClassPattern,
  listSegmentDates,
  MINUTES_PER_HOUR,
  type SeriesWeek,
} from './classSeries';
import type { CalendarDate } from '../calendar/calendarDate';
import { findWeekContaining } from '../calendar/week';
import { collapseWhitespace } from '../text/normalizeText';

export const CLASS_TYPE_NAMES = [
  'Lecture',
  'Seminar',
  'Tutorial',
  'Lab',
  'Workshop',
  'Practical',
  'Discussion',
  'Class',
] as const;
export const MAX_LOCATION_LENGTH = 100;

const DEFAULT_CLASS_TYPE = CLASS_TYPE_NAMES[0];
const DEFAULT_START_MINUTE = 9 * MINUTES_PER_HOUR;
const LAST_MINUTE = 24 * MINUTES_PER_HOUR - 1;

export type ClassTimes = Pick<ClassDetails, 'startMinute' | 'endMinute'>;

/** Keeps the duration of `times`, up to the end of the day. */
export function moveStartMinute(times: ClassTimes, startMinute: number): ClassTimes {
  const durationMinutes = Math.max(0, times.endMinute - times.startMinute);
  return { startMinute, endMinute: Math.min(startMinute + durationMinutes, LAST_MINUTE) };
}

/** A new class lasts as long as a lecture in `existingPatterns`, preferably one on `weekday`. */
export function suggestClassPattern(
  existingPatterns: readonly ClassPattern[],
  weekday?: number,
  startMinute = DEFAULT_START_MINUTE,
): ClassPattern {
  const weekdays = weekday === undefined ? [] : [weekday];
  const lectures = existingPatterns.filter(({ classType }) => classType === DEFAULT_CLASS_TYPE);
  const similarLecture =
    lectures.findLast((lecture) => weekdays.some((day) => lecture.weekdays.includes(day))) ??
    lectures.at(-1);
  return {
    classType: DEFAULT_CLASS_TYPE,
    location: null,
    weekdays,
    recurrence: { kind: 'everyWeek' },
    ...moveStartMinute(
      similarLecture ?? { startMinute: 0, endMinute: MINUTES_PER_HOUR },
      startMinute,
    ),
  };
}

/** Returns the first module without a class, because a timetable is entered module by module. */
export function suggestClassModule<Item extends { id: string }>(
  modules: readonly Item[],
  existingClasses: readonly { moduleId: string }[],
): Item | undefined {
  const taughtIds = new Set(existingClasses.map(({ moduleId }) => moduleId));
  return modules.find(({ id }) => !taughtIds.has(id)) ?? modules[0];
}

/** Returns the term that contains `date`, else the next term, else the last. */
export function findSeriesTermId(weeks: readonly SeriesWeek[], date: CalendarDate): string | null {
  const termWeeks = weeks.filter(({ termId }) => termId !== null);
  const week =
    findWeekContaining(termWeeks, date) ??
    termWeeks.find(({ startDate }) => startDate > date) ??
    termWeeks.at(-1);
  return week?.termId ?? null;
}

export function countPatternClasses(
  pattern: ClassPattern,
  termWeeks: readonly SeriesWeek[],
): number {
  return listSegmentDates({ ...pattern, startDate: null, endDate: null }, termWeeks).length;
}

/** Returns a message for the student, or null if `times` is valid. */
export function validateClassTimes({ startMinute, endMinute }: ClassTimes): string | null {
  return endMinute > startMinute ? null : 'The class must end after it starts.';
}

/** Each field is a message for the student, or null. */
type ClassPatternErrors = Record<'weekdays' | 'times' | 'recurrence', string | null>;

export function validateClassPattern(
  pattern: ClassPattern,
  termWeeks: readonly SeriesWeek[],
): ClassPatternErrors {
  const hasDay = pattern.recurrence.kind === 'once' || pattern.weekdays.length > 0;
  const hasWeek = !hasDay || countPatternClasses(pattern, termWeeks) > 0;
  return {
    weekdays: hasDay ? null : 'Choose at least one day.',
    times: validateClassTimes(pattern),
    recurrence: hasWeek ? null : 'Choose at least one week.',
  };
}

export function normalizeLocation<Details extends ClassDetails>(details: Details): Details {
  return { ...details, location: collapseWhitespace(details.location ?? '') || null };
}
