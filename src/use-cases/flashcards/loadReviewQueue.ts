import type { QueryExecutor } from '@/database/Database';
import { defineQuery } from '@/database/defineQuery';
import { FLASHCARD_TABLES, listFlashcardSummaries } from '@/database/flashcards';
import { getCurrentTermRange, listExamRanges, NOTE_RANGE_TABLES } from '@/database/noteRanges';
import { toCalendarDate } from '@/domain/calendar/calendarDate';
import {
  type ExamRange,
  listModuleIds,
  type NoteRange,
  type ReviewScope,
} from '@/domain/flashcards/flashcard';
import { buildReviewQueue, type ReviewQueue } from '@/domain/flashcards/reviewQueue';

import type { AppContext } from '../AppContext';
import { runInTimeSlices } from '../runInTimeSlices';

export const REVIEW_TABLES = [...FLASHCARD_TABLES, ...NOTE_RANGE_TABLES];

export interface ReviewRequest {
  scope: ReviewScope;
  /** The flashcards to ask although they are not due. */
  addedIds: string[];
}

export const DAILY_REVIEW: ReviewRequest = { scope: 'daily', addedIds: [] };

export async function listScopeRanges(
  executor: QueryExecutor,
  scope: ReviewScope,
  exams: readonly ExamRange[],
  now: Date,
): Promise<NoteRange[]> {
  if (scope !== 'daily') return [scope];
  return [await getCurrentTermRange(executor, toCalendarDate(now)), ...exams];
}

/** An exam spreads the final reviews of all its modules together, including those outside `ranges`. */
function listPlannedModuleIds(ranges: readonly NoteRange[], exams: readonly ExamRange[]): string[] {
  const moduleIds = listModuleIds(ranges);
  const relatedExams = exams.filter((exam) => exam.moduleIds.some((id) => moduleIds.includes(id)));
  return listModuleIds([...ranges, ...relatedExams]);
}

export async function loadReviewQueue(
  { database, services }: AppContext,
  { scope, addedIds }: ReviewRequest,
): Promise<ReviewQueue> {
  const now = services.clock.getCurrentTime();
  const exams = await listExamRanges(database, now);
  const ranges = await listScopeRanges(database, scope, exams, now);
  const notes = await listFlashcardSummaries(database, listPlannedModuleIds(ranges, exams));
  return runInTimeSlices(buildReviewQueue({ notes, exams, ranges, addedIds }, now));
}

export const reviewQueueQuery = defineQuery(REVIEW_TABLES, loadReviewQueue);
