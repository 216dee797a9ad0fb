import type { CalendarDate } from '../calendar/calendarDate';

export const RECALL_RATINGS = ['again', 'hard', 'good', 'easy'] as const;
export type RecallRating = (typeof RECALL_RATINGS)[number];

/** `undo` cancels the flashcard's latest answer. */
export const REVIEW_ACTIONS = [...RECALL_RATINGS, 'undo'] as const;

export const LEARNING_PHASES = ['learning', 'review', 'relearning'] as const;

export interface ReviewLogEntry {
  action: (typeof REVIEW_ACTIONS)[number];
  reviewedAt: Date;
  /** The student's day at `reviewedAt`, so that a replay does not depend on the time zone. */
  reviewDate: CalendarDate;
}

/** The result of a flashcard's review log. It does not depend on exams. */
export interface FlashcardSchedule {
  phase: (typeof LEARNING_PHASES)[number];
  stability: number;
  difficulty: number;
  answerCount: number;
  /** Of the latest answer. */
  reviewedAt: Date;
  reviewDate: CalendarDate;
  /** Equals `reviewDate` while the flashcard is to be repeated on the same day. */
  dueDate: CalendarDate;
  /** The values at the start of `reviewDate`. Null if the flashcard was new then. */
  previousReviewDate: CalendarDate | null;
  previousDueDate: CalendarDate | null;
  /** The latest `again`, until the flashcard is recalled on a later day. */
  forgottenAt: Date | null;
}

/** The part of a schedule that the review queue depends on. */
export interface ScheduleSummary extends Pick<
  FlashcardSchedule,
  'answerCount' | 'reviewDate' | 'dueDate' | 'previousReviewDate' | 'previousDueDate'
> {
  /** A number is epoch milliseconds. */
  reviewedAt: Date | number;
}

/** The delay before a flashcard is repeated on the same day. FSRS derives `hard` from `again`. */
export const REPEAT_DELAY_MINUTES = { again: 10, hard: 15 } as const;
