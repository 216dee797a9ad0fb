import { range, sum } from 'd3-array';

import { type ExamRange, type Flashcard, isInRange, type NoteLocation } from './flashcard';
import type { FlashcardSchedule, ScheduleSummary } from './schedule';
import { addCalendarDays, type CalendarDate } from '../calendar/calendarDate';
import { groupByKey } from '../collections';
import { type Computation, mapInSteps } from '../computation';

const MIN_FINAL_REVIEWS_PER_DAY = 50;
const MAX_FINAL_REVIEW_DAYS = 14;

interface ExamDeadline {
  examDate: CalendarDate;
  /** The flashcard is asked at least once from this day until the exam. */
  finalReviewDate: CalendarDate;
}

export interface FlashcardSummary {
  id: string;
  /** Null for a new flashcard. */
  schedule: ScheduleSummary | null;
}

export interface PlannedFlashcard extends FlashcardSummary {
  /** Of the next exam that covers the flashcard. */
  deadline: ExamDeadline | null;
}

export type ReviewFlashcard = Flashcard & Pick<PlannedFlashcard, 'deadline'>;

export interface NoteFlashcards<Item = FlashcardSummary> extends NoteLocation {
  /** In document order. */
  flashcards: Item[];
}

/** Returns one deadline for each flashcard, spreading the final reviews over the days before `examDate`. */
function listDeadlines(examDate: CalendarDate, flashcardCount: number): ExamDeadline[] {
  const dailyCount = Math.max(
    MIN_FINAL_REVIEWS_PER_DAY,
    Math.ceil(flashcardCount / MAX_FINAL_REVIEW_DAYS),
  );
  const dayCount = Math.ceil(flashcardCount / dailyCount);
  const deadlines = new Array<ExamDeadline>(flashcardCount);
  for (const dayIndex of range(dayCount)) {
    const finalReviewDate = addCalendarDays(examDate, dayIndex - dayCount);
    const startIndex = dayIndex * dailyCount;
    deadlines.fill({ examDate, finalReviewDate }, startIndex, startIndex + dailyCount);
  }
  return deadlines;
}

/** `notes` must be in teaching order, and `exams` sorted by date. */
export function* addExamDeadlines(
  notes: readonly NoteFlashcards[],
  exams: readonly ExamRange[],
): Computation<NoteFlashcards<PlannedFlashcard>[]> {
  const notesByExam = groupByKey(notes, (note) => exams.find((exam) => isInRange(note, exam)));
  const deadlinesByNote = new Map<NoteFlashcards, ExamDeadline[]>();
  for (const [exam, examNotes] of notesByExam) {
    if (!exam) continue;
    const flashcardCount = sum(examNotes, (note) => note.flashcards.length);
    const deadlines = listDeadlines(exam.examDate, flashcardCount);
    for (const note of examNotes) {
      deadlinesByNote.set(note, deadlines.splice(0, note.flashcards.length));
    }
    yield;
  }
  return yield* mapInSteps(notes, (note) => {
    const deadlines = deadlinesByNote.get(note);
    const flashcards = note.flashcards.map(({ id, schedule }, index) => ({
      id,
      schedule,
      deadline: deadlines?.[index] ?? null,
    }));
    return { ...note, flashcards };
  });
}

/** Returns `dueDate`, or the day of the final review if that is earlier and still to come. */
export function getEffectiveDueDate(
  { reviewDate, dueDate }: Pick<FlashcardSchedule, 'reviewDate' | 'dueDate'>,
  deadline: ExamDeadline | null,
): CalendarDate {
  if (!deadline) return dueDate;
  const { finalReviewDate } = deadline;
  return reviewDate < finalReviewDate && finalReviewDate < dueDate ? finalReviewDate : dueDate;
}
