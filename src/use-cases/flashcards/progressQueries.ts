import { defineQuery } from '@/database/defineQuery';
import { listExamRanges } from '@/database/noteRanges';
import { toCalendarDate } from '@/domain/calendar/calendarDate';
import { groupByKey } from '@/domain/collections';
import type { Flashcard, NoteRange } from '@/domain/flashcards/flashcard';
import { isKnown } from '@/domain/flashcards/scheduler';

import type { AppContext } from '../AppContext';
import { loadPlannedFlashcards, REVIEW_TABLES } from './loadReviewQueue';

export interface FlashcardProgress {
  knownCount: number;
  totalCount: number;
}

function getProgress(
  { services }: AppContext,
  flashcards: readonly Flashcard[],
): FlashcardProgress {
  const today = toCalendarDate(services.clock.getCurrentTime());
  return {
    knownCount: flashcards.filter(({ schedule }) => isKnown(schedule, today)).length,
    totalCount: flashcards.length,
  };
}

async function loadRangeProgress(
  context: AppContext,
  range: NoteRange,
): Promise<FlashcardProgress> {
  return getProgress(context, await loadPlannedFlashcards(context, range));
}

export const rangeProgressQuery = defineQuery(REVIEW_TABLES, loadRangeProgress);

/** The modules of the daily review that have flashcards. */
export const moduleProgressQuery = defineQuery(REVIEW_TABLES, async (context: AppContext) => {
  const flashcards = await loadPlannedFlashcards(context, 'daily');
  return [...groupByKey(flashcards, ({ moduleId }) => moduleId)].map(
    ([moduleId, moduleFlashcards]) => ({
      moduleId,
      ...getProgress(context, moduleFlashcards),
    }),
  );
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
