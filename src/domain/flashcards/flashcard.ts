import type { FlashcardSchedule } from './schedule';
import type { CalendarDate } from '../calendar/calendarDate';

export interface NoteLocation {
  noteId: string;
  moduleId: string;
  weekStartDate: CalendarDate;
}

/** A flashcard without its content, which only its note holds. */
export interface Flashcard extends NoteLocation {
  id: string;
  isSuspended: boolean;
  /** Whether it has been learnt and FSRS expects it to be recalled today. */
  isKnown: boolean;
  /** Null for a new flashcard. */
  schedule: FlashcardSchedule | null;
}

/** The notes of some modules. A null date leaves that end of the weeks open. */
export interface NoteRange {
  moduleIds: string[];
  firstWeekDate: CalendarDate | null;
  lastWeekDate: CalendarDate | null;
}

export interface ExamRange extends NoteRange {
  examId: string;
  examDate: CalendarDate;
}

/** `daily` is the current term's modules and the notes of each exam to come. */
export type ReviewScope = 'daily' | NoteRange;

export function createModuleRange(...moduleIds: string[]): NoteRange {
  return { moduleIds, firstWeekDate: null, lastWeekDate: null };
}

export function listModuleIds(ranges: readonly NoteRange[]): string[] {
  return [...new Set(ranges.flatMap(({ moduleIds }) => moduleIds))];
}

export function isInRange(
  { moduleId, weekStartDate }: NoteLocation,
  { moduleIds, firstWeekDate, lastWeekDate }: NoteRange,
): boolean {
  return (
    moduleIds.includes(moduleId) &&
    (firstWeekDate === null || weekStartDate >= firstWeekDate) &&
    (lastWeekDate === null || weekStartDate <= lastWeekDate)
  );
}

export function filterByRanges<Note extends NoteLocation>(
  notes: readonly Note[],
  ranges: readonly NoteRange[],
): Note[] {
  return notes.filter((note) => ranges.some((range) => isInRange(note, range)));
}

/** Opens each end of `range` whose week has none of `notes`. */
export function removeUnusedBounds(range: NoteRange, notes: readonly NoteLocation[]): NoteRange {
  function getUsedDate(date: CalendarDate | null): CalendarDate | null {
    return notes.some(({ weekStartDate }) => weekStartDate === date) ? date : null;
  }
  return {
    ...range,
    firstWeekDate: getUsedDate(range.firstWeekDate),
    lastWeekDate: getUsedDate(range.lastWeekDate),
  };
}
