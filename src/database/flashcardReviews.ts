import { eq, getTableColumns } from 'drizzle-orm';

import type { FlashcardSchedule, ReviewLogEntry } from '@/domain/flashcards/schedule';

import type { QueryExecutor } from './Database';
import { defineQuery } from './defineQuery';
import { flashcardReviews, flashcardSchedules } from './schema/flashcards';

const { flashcardId: scheduleIdColumn, ...scheduleColumns } = getTableColumns(flashcardSchedules);
export { scheduleColumns };

/** The tables that an answer writes. */
export const ANSWER_TABLES = [flashcardReviews, flashcardSchedules];

/** Returns the flashcard's entries in the order of writing. */
export function listReviewLog(
  executor: QueryExecutor,
  flashcardId: string,
): Promise<ReviewLogEntry[]> {
  const { action, reviewedAt, reviewDate } = flashcardReviews;
  return executor
    .select({ action, reviewedAt, reviewDate })
    .from(flashcardReviews)
    .where(eq(flashcardReviews.flashcardId, flashcardId))
    .orderBy(flashcardReviews.id);
}

export async function insertReviewLogEntry(
  transaction: QueryExecutor,
  flashcardId: string,
  entry: ReviewLogEntry,
): Promise<void> {
  await transaction.insert(flashcardReviews).values({ flashcardId, ...entry });
}

export async function findFlashcardSchedule(
  executor: QueryExecutor,
  flashcardId: string,
): Promise<FlashcardSchedule | null> {
  const [schedule] = await executor
    .select(scheduleColumns)
    .from(flashcardSchedules)
    .where(eq(scheduleIdColumn, flashcardId));
  return schedule ?? null;
}

export async function setFlashcardSchedule(
  transaction: QueryExecutor,
  flashcardId: string,
  schedule: FlashcardSchedule | null,
): Promise<void> {
  await transaction.delete(flashcardSchedules).where(eq(scheduleIdColumn, flashcardId));
  if (schedule) await transaction.insert(flashcardSchedules).values({ flashcardId, ...schedule });
}

export const hasReviewedQuery = defineQuery([flashcardReviews], async ({ database }) => {
  const rows = await database.select({ id: flashcardReviews.id }).from(flashcardReviews).limit(1);
  return rows.length > 0;
});
