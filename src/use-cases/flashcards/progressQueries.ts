import { defineQuery } from '@/database/defineQuery';
import { listNoteProgress } from '@/database/flashcards';
import { listExamRanges } from '@/database/noteRanges';
import { toCalendarDate } from '@/domain/calendar/calendarDate';
import { groupByKey } from '@/domain/collections';
import {
  filterByRanges,
  listModuleIds,
  type NoteLocation,
  type NoteRange,
} from '@/domain/flashcards/flashcard';
import { type FlashcardProgress, sumProgress } from '@/domain/flashcards/progress';

import type { AppContext } from '../AppContext';
import { listScopeRanges, REVIEW_TABLES } from './loadReviewQueue';

async function loadNoteProgress(
  { database, services }: AppContext,
  ranges: readonly NoteRange[],
): Promise<(NoteLocation & FlashcardProgress)[]> {
  const today = toCalendarDate(services.clock.getCurrentTime());
  return filterByRanges(await listNoteProgress(database, listModuleIds(ranges), today), ranges);
}

async function loadRangeProgress(
  context: AppContext,
  range: NoteRange,
): Promise<FlashcardProgress> {
  return sumProgress(await loadNoteProgress(context, [range]));
}

export const rangeProgressQuery = defineQuery(REVIEW_TABLES, loadRangeProgress);

/** The modules of the daily review that have flashcards. */
export const moduleProgressQuery = defineQuery(REVIEW_TABLES, async (context: AppContext) => {
  const { database, services } = context;
  const now = services.clock.getCurrentTime();
  const ranges = await listScopeRanges(database, 'daily', await listExamRanges(database, now), now);
  const notes = await loadNoteProgress(context, ranges);
  return [...groupByKey(notes, ({ moduleId }) => moduleId)]
    .map(([moduleId, moduleNotes]) => ({ moduleId, ...sumProgress(moduleNotes) }))
    .filter(({ totalCount }) => totalCount > 0);
});

/** Null for an exam that is over or cancelled. */
export const examProgressQuery = defineQuery(
  REVIEW_TABLES,
  async (context: AppContext, examId: string) => {
    const ranges = await listExamRanges(context.database, context.services.clock.getCurrentTime());
    const range = ranges.find((candidate) => candidate.examId === examId);
    return range ? { range, ...(await loadRangeProgress(context, range)) } : null;
  },
);
