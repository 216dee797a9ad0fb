import { defineQuery } from '@/database/defineQuery';
import { FLASHCARD_TABLES, listFlashcards } from '@/database/flashcards';
import { getCurrentTermRange, listExamRanges, NOTE_RANGE_TABLES } from '@/database/noteRanges';
import { toCalendarDate } from '@/domain/calendar/calendarDate';
import { addExamDeadlines, type PlannedFlashcard } from '@/domain/flashcards/examDeadlines';
import { isInRange, type ReviewScope } from '@/domain/flashcards/flashcard';
import { buildReviewQueue, type ReviewQueue } from '@/domain/flashcards/reviewQueue';

import type { AppContext } from '../AppContext';

export const REVIEW_TABLES = [...FLASHCARD_TABLES, ...NOTE_RANGE_TABLES];

export interface ReviewRequest {
  scope: ReviewScope;
  /** The flashcards to ask although they are not due. */
  addedIds: string[];
}

export const DAILY_REVIEW: ReviewRequest = { scope: 'daily', addedIds: [] };

/** Returns the flashcards in `scope` that are not suspended. It reads no other module's. */
export async function loadPlannedFlashcards(
  { database, services }: AppContext,
  scope: ReviewScope,
): Promise<PlannedFlashcard[]> {
  const now = services.clock.getCurrentTime();
  const exams = await listExamRanges(database, now);
  const ranges =
    scope === 'daily'
      ? [await getCurrentTermRange(database, toCalendarDate(now)), ...exams]
      : [scope];
  const moduleIds = ranges.flatMap((range) => range.moduleIds);
  const flashcards = (await listFlashcards(database, moduleIds)).filter(
    ({ isSuspended }) => !isSuspended,
  );
  return addExamDeadlines(flashcards, exams).filter((flashcard) =>
    ranges.some((range) => isInRange(flashcard, range)),
  );
}

export async function loadReviewQueue(
  context: AppContext,
  { scope, addedIds }: ReviewRequest,
): Promise<ReviewQueue> {
  const flashcards = await loadPlannedFlashcards(context, scope);
  return buildReviewQueue(flashcards, context.services.clock.getCurrentTime(), addedIds);
}

export const reviewQueueQuery = defineQuery(REVIEW_TABLES, loadReviewQueue);
