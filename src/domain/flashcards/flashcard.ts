import type { FlashcardSchedule } from './schedule';
import type { CalendarDate } from '../calendar/calendarDate';

/** A flashcard without its content, which only its note holds. */
export interface Flashcard {
  id: string;
  noteId: string;
  moduleId: string;
  weekStartDate: CalendarDate;
  isSuspended: boolean;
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

export function isInRange(
  { moduleId, weekStartDate }: Flashcard,
  { moduleIds, firstWeekDate, lastWeekDate }: NoteRange,
): boolean {
  return (
    moduleIds.includes(moduleId) &&
    (firstWeekDate === null || weekStartDate >= firstWeekDate) &&
    (lastWeekDate === null || weekStartDate <= lastWeekDate)
  );
}
