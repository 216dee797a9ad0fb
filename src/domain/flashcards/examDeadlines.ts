import { type ExamRange, type Flashcard, isInRange } from './flashcard';
import type { FlashcardSchedule } from './schedule';
import { addCalendarDays, type CalendarDate } from '../calendar/calendarDate';
import { groupByKey, splitIntoChunks } from '../collections';

const MIN_FINAL_REVIEWS_PER_DAY = 50;
const MAX_FINAL_REVIEW_DAYS = 14;

interface ExamDeadline {
  examDate: CalendarDate;
  /** The flashcard is asked at least once from this day until the exam. */
  finalReviewDate: CalendarDate;
}

export interface PlannedFlashcard extends Flashcard {
  /** Of the next exam that covers the flashcard. */
  deadline: ExamDeadline | null;
}

/** Spreads each exam's final reviews over the days before it. `exams` must be sorted by date. */
export function addExamDeadlines(
  flashcards: readonly Flashcard[],
  exams: readonly ExamRange[],
): PlannedFlashcard[] {
  const flashcardsByExam = groupByKey(flashcards, (flashcard) =>
    exams.find((exam) => isInRange(flashcard, exam)),
  );
  const deadlines = new Map<Flashcard, ExamDeadline>();
  for (const [exam, examFlashcards] of flashcardsByExam) {
    if (!exam) continue;
    const { examDate } = exam;
    const dailyCount = Math.max(
      MIN_FINAL_REVIEWS_PER_DAY,
      Math.ceil(examFlashcards.length / MAX_FINAL_REVIEW_DAYS),
    );
    splitIntoChunks(examFlashcards, dailyCount).forEach((chunk, index, { length }) => {
      const deadline = { examDate, finalReviewDate: addCalendarDays(examDate, index - length) };
      for (const flashcard of chunk) deadlines.set(flashcard, deadline);
    });
  }
  return flashcards.map((flashcard) => ({
    ...flashcard,
    deadline: deadlines.get(flashcard) ?? null,
  }));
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
