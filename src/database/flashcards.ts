import { and, eq, inArray, isNotNull, isNull, lte, sql } from 'drizzle-orm';

import type { Flashcard } from '@/domain/flashcards/flashcard';
import type { ForgottenFlashcard } from '@/domain/revision/forgottenFlashcards';

import type { QueryExecutor } from './Database';
import { scheduleColumns } from './flashcardReviews';
import { noteLocations } from './noteLocations';
import { weeks } from './schema/calendar';
import { flashcards, flashcardSchedules, suspendedFlashcards } from './schema/flashcards';
import { modules } from './schema/modules';

/** The tables that a `Flashcard` is read from. */
export const FLASHCARD_TABLES = [
  flashcards,
  flashcardSchedules,
  suspendedFlashcards,
  noteLocations,
  modules,
  weeks,
];

/** Returns the flashcards of the modules' notes by week, then module, then position in the note. */
export function listFlashcards(
  executor: QueryExecutor,
  moduleIds: readonly string[],
): Promise<Flashcard[]> {
  return executor
    .select({
      id: flashcards.id,
      noteId: flashcards.noteId,
      moduleId: noteLocations.moduleId,
      weekStartDate: weeks.startDate,
      isSuspended: isNotNull(suspendedFlashcards.flashcardId).mapWith(Boolean),
      schedule: scheduleColumns,
    })
    .from(modules)
    .innerJoin(noteLocations, eq(noteLocations.moduleId, modules.id))
    .innerJoin(weeks, eq(weeks.id, noteLocations.weekId))
    .innerJoin(flashcards, eq(flashcards.noteId, noteLocations.id))
    .leftJoin(flashcardSchedules, eq(flashcardSchedules.flashcardId, flashcards.id))
    .leftJoin(suspendedFlashcards, eq(suspendedFlashcards.flashcardId, flashcards.id))
    .where(
      and(
        inArray(modules.id, moduleIds),
        isNull(modules.deletedAt),
        isNull(noteLocations.deletedAt),
      ),
    )
    .orderBy(weeks.startDate, modules.sortIndex, flashcards.sortIndex);
}

/** Omits suspended flashcards, and answers after `now`, which no rating could supersede. */
export function listForgottenFlashcards(
  executor: QueryExecutor,
  noteIds: readonly string[],
  now: Date,
): Promise<ForgottenFlashcard[]> {
  const { forgottenAt } = flashcardSchedules;
  return executor
    .select({
      noteId: flashcards.noteId,
      headings: flashcards.headings,
      forgottenAt: sql`${forgottenAt}`.mapWith(forgottenAt),
    })
    .from(flashcards)
    .innerJoin(flashcardSchedules, eq(flashcardSchedules.flashcardId, flashcards.id))
    .leftJoin(suspendedFlashcards, eq(suspendedFlashcards.flashcardId, flashcards.id))
    .where(
      and(
        inArray(flashcards.noteId, noteIds),
        lte(forgottenAt, now),
        isNull(suspendedFlashcards.flashcardId),
      ),
    );
}

export async function updateFlashcardSuspension(
  executor: QueryExecutor,
  flashcardId: string,
  isSuspended: boolean,
): Promise<void> {
  if (isSuspended) {
    await executor.insert(suspendedFlashcards).values({ flashcardId }).onConflictDoNothing();
  } else {
    await executor
      .delete(suspendedFlashcards)
      .where(eq(suspendedFlashcards.flashcardId, flashcardId));
  }
}
