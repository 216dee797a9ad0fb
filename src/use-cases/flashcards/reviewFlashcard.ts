import {
  findFlashcardSchedule,
  insertReviewLogEntry,
  listReviewLog,
  setFlashcardSchedule,
} from '@/database/flashcardReviews';
import { updateFlashcardSuspension } from '@/database/flashcards';
import { toCalendarDate } from '@/domain/calendar/calendarDate';
import type { Flashcard } from '@/domain/flashcards/flashcard';
import type { RecallRating, ReviewLogEntry } from '@/domain/flashcards/schedule';
import { applyAnswer, replayReviewLog } from '@/domain/flashcards/scheduler';

import type { AppContext } from '../AppContext';

function getReviewTime({ services }: AppContext): Omit<ReviewLogEntry, 'action'> {
  const reviewedAt = services.clock.getCurrentTime();
  return { reviewedAt, reviewDate: toCalendarDate(reviewedAt) };
}

/** Returns false, storing nothing, if the flashcard has been answered since it was read. */
export function answerFlashcard(
  context: AppContext,
  { id, schedule: displayedSchedule }: Pick<Flashcard, 'id' | 'schedule'>,
  rating: RecallRating,
): Promise<boolean> {
  return context.database.runTransaction(async (transaction) => {
    const schedule = await findFlashcardSchedule(transaction, id);
    if (schedule?.answerCount !== displayedSchedule?.answerCount) return false;
    const answer = { ...getReviewTime(context), action: rating };
    await insertReviewLogEntry(transaction, id, answer);
    await setFlashcardSchedule(transaction, id, applyAnswer(schedule, answer));
    return true;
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
