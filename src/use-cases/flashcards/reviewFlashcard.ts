import {
  findFlashcardSchedule,
  insertReviewLogEntry,
  listReviewLog,
  setFlashcardSchedule,
} from '@/database/flashcardReviews';
import { updateFlashcardSuspension } from '@/database/flashcards';
import { toCalendarDate } from '@/domain/calendar/calendarDate';
import type { FlashcardSummary } from '@/domain/flashcards/examDeadlines';
import type { FlashcardSchedule, RecallRating, ReviewLogEntry } from '@/domain/flashcards/schedule';
import { applyAnswer, replayReviewLog } from '@/domain/flashcards/scheduler';

import type { AppContext } from '../AppContext';

function getReviewTime({ services }: AppContext): Omit<ReviewLogEntry, 'action'> {
  const reviewedAt = services.clock.getCurrentTime();
  return { reviewedAt, reviewDate: toCalendarDate(reviewedAt) };
}

/** Returns the new schedule, or null, storing nothing, if the flashcard has been answered since it was read. */
export function answerFlashcard(
  context: AppContext,
  { id, schedule: displayedSchedule }: FlashcardSummary,
  rating: RecallRating,
): Promise<FlashcardSchedule | null> {
  return context.database.runTransaction(async (transaction) => {
    const schedule = await findFlashcardSchedule(transaction, id);
    if (schedule?.answerCount !== displayedSchedule?.answerCount) return null;
    const answer = { ...getReviewTime(context), action: rating };
    await insertReviewLogEntry(transaction, id, answer);
    const nextSchedule = applyAnswer(schedule, answer);
    await setFlashcardSchedule(transaction, id, nextSchedule);
    return nextSchedule;
  });
}

export function undoFlashcardAnswer(context: AppContext, flashcardId: string): Promise<void> {
  return context.database.runTransaction(async (transaction) => {
    await insertReviewLogEntry(transaction, flashcardId, {
      ...getReviewTime(context),
      action: 'undo',
    });
    const schedule = replayReviewLog(await listReviewLog(transaction, flashcardId));
    await setFlashcardSchedule(transaction, flashcardId, schedule);
  });
}

export function setFlashcardSuspended(
  { database }: AppContext,
  flashcardId: string,
  isSuspended: boolean,
): Promise<void> {
  return updateFlashcardSuspension(database, flashcardId, isSuspended);
}
