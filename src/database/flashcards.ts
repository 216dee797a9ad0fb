import { and, eq, inArray, isNull, lte, not, type SQL, sql } from 'drizzle-orm';

import type { CalendarDate } from '@/domain/calendar/calendarDate';
import type { FlashcardSummary, NoteFlashcards } from '@/domain/flashcards/examDeadlines';
import type { Flashcard, NoteLocation } from '@/domain/flashcards/flashcard';
import type { FlashcardProgress } from '@/domain/flashcards/progress';
import { KNOWN_DAYS_PER_STABILITY } from '@/domain/flashcards/scheduler';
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

const IS_ACTIVE = isNull(suspendedFlashcards.flashcardId);

const locationColumns = {
  noteId: noteLocations.id,
  moduleId: noteLocations.moduleId,
  weekStartDate: weeks.startDate,
};

function buildIsKnown(today: CalendarDate): SQL {
  const { phase, forgottenAt, reviewDate, stability } = flashcardSchedules;
  return sql`${phase} is 'review' and ${forgottenAt} is null
    and julianday(${today}) - julianday(${reviewDate}) <= ${stability} * ${KNOWN_DAYS_PER_STABILITY}`;
}

function selectFlashcards(
  executor: QueryExecutor,
  condition: SQL,
  today: CalendarDate,
): Promise<Flashcard[]> {
  return executor
    .select({
      ...locationColumns,
      id: flashcards.id,
      isSuspended: not(IS_ACTIVE).mapWith(Boolean),
      isKnown: buildIsKnown(today).mapWith(Boolean),
      schedule: scheduleColumns,
    })
    .from(flashcards)
    .innerJoin(noteLocations, eq(noteLocations.id, flashcards.noteId))
    .innerJoin(weeks, eq(weeks.id, noteLocations.weekId))
    .leftJoin(flashcardSchedules, eq(flashcardSchedules.flashcardId, flashcards.id))
    .leftJoin(suspendedFlashcards, eq(suspendedFlashcards.flashcardId, flashcards.id))
    .where(condition)
    .orderBy(flashcards.sortIndex);
}

export async function findFlashcard(
  executor: QueryExecutor,
  flashcardId: string,
  today: CalendarDate,
): Promise<Flashcard | undefined> {
  const [flashcard] = await selectFlashcards(executor, eq(flashcards.id, flashcardId), today);
  return flashcard;
}

export function listFlashcards(
  executor: QueryExecutor,
  noteId: string,
  today: CalendarDate,
): Promise<Flashcard[]> {
  return selectFlashcards(executor, eq(flashcards.noteId, noteId), today);
}

/**
 * Returns the modules' notes in teaching order, each with the JSON that `aggregate` computes from
 * its flashcards that are not suspended. Drizzle is too slow to map a row for each flashcard.
 */
function aggregateByNote<Result>(
  executor: QueryExecutor,
  moduleIds: readonly string[],
  aggregate: SQL<Result>,
): Promise<(NoteLocation & { result: Result })[]> {
  const subquery = executor
    .select({ aggregate })
    .from(flashcards)
    .leftJoin(flashcardSchedules, eq(flashcardSchedules.flashcardId, flashcards.id))
    .leftJoin(suspendedFlashcards, eq(suspendedFlashcards.flashcardId, flashcards.id))
    .where(and(eq(flashcards.noteId, noteLocations.id), IS_ACTIVE));
  return executor
    .select({
      ...locationColumns,
      result: sql`${subquery}`.mapWith((json): Result => JSON.parse(json)),
    })
    .from(modules)
    .innerJoin(noteLocations, eq(noteLocations.moduleId, modules.id))
    .innerJoin(weeks, eq(weeks.id, noteLocations.weekId))
    .where(
      and(
        inArray(modules.id, moduleIds),
        isNull(modules.deletedAt),
        isNull(noteLocations.deletedAt),
      ),
    )
    .orderBy(weeks.startDate, modules.sortIndex);
}

export async function listFlashcardSummaries(
  executor: QueryExecutor,
  moduleIds: readonly string[],
): Promise<NoteFlashcards[]> {
  const schedule = sql`json_object(
    'answerCount', ${flashcardSchedules.answerCount},
    'reviewedAt', ${flashcardSchedules.reviewedAt},
    'reviewDate', ${flashcardSchedules.reviewDate},
    'dueDate', ${flashcardSchedules.dueDate},
    'previousReviewDate', ${flashcardSchedules.previousReviewDate},
    'previousDueDate', ${flashcardSchedules.previousDueDate})`;
  const summary = sql`json_object(
    'id', ${flashcards.id},
    'schedule', iif(${flashcardSchedules.flashcardId} is null, null, ${schedule}))`;
  const rows = await aggregateByNote(
    executor,
    moduleIds,
    sql<FlashcardSummary[]>`json_group_array(${summary} order by ${flashcards.sortIndex})`,
  );
  return rows.map(({ result, ...location }) => ({ ...location, flashcards: result }));
}

export async function listNoteProgress(
  executor: QueryExecutor,
  moduleIds: readonly string[],
  today: CalendarDate,
): Promise<(NoteLocation & FlashcardProgress)[]> {
  const rows = await aggregateByNote(
    executor,
    moduleIds,
    sql<FlashcardProgress>`json_object(
      'knownCount', count(*) filter (where ${buildIsKnown(today)}),
      'totalCount', count(*))`,
  );
  return rows.map(({ result, ...location }) => ({ ...location, ...result }));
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
    .where(and(inArray(flashcards.noteId, noteIds), lte(forgottenAt, now), IS_ACTIVE));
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
