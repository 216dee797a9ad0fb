import type { QueryExecutor } from '@/database/Database';
import { defineQuery } from '@/database/defineQuery';
import { FLASHCARD_TABLES, listFlashcards } from '@/database/flashcards';
import { getNoteBodyById } from '@/database/noteBodies';
import { noteBodies } from '@/database/schema/notes';
import { groupByKey } from '@/domain/collections';
import type { PlannedFlashcard } from '@/domain/flashcards/examDeadlines';
import { findFlashcards } from '@/domain/flashcards/findFlashcards';
import type { Flashcard } from '@/domain/flashcards/flashcard';
import { type FlashcardContent, getFlashcardContent } from '@/domain/flashcards/flashcardContent';

import type { AppContext } from '../AppContext';

export interface FlashcardDetails {
  content: FlashcardContent;
  /** The nearest heading above the flashcard. */
  heading: string | null;
}

/** Reads each note once. A flashcard that has left its note since it was listed is omitted. */
async function addDetails<Item extends Flashcard>(
  executor: QueryExecutor,
  flashcards: readonly Item[],
): Promise<(Item & FlashcardDetails)[]> {
  const results: (Item & FlashcardDetails)[] = [];
  for (const [noteId, noteFlashcards] of groupByKey(flashcards, (flashcard) => flashcard.noteId)) {
    const sources = findFlashcards(await getNoteBodyById(executor, noteId));
    const sourcesById = new Map(sources.map((source) => [source.id, source]));
    for (const flashcard of noteFlashcards) {
      const source = sourcesById.get(flashcard.id);
      if (!source) continue;
      const heading = source.headings.at(-1) ?? null;
      results.push({ ...flashcard, heading, content: getFlashcardContent(source) });
    }
  }
  return results;
}

export async function loadModuleFlashcards(
  { database }: AppContext,
  moduleId: string,
): Promise<(Flashcard & FlashcardDetails)[]> {
  return addDetails(database, await listFlashcards(database, [moduleId]));
}

export const moduleFlashcardsQuery = defineQuery(
  [...FLASHCARD_TABLES, noteBodies],
  loadModuleFlashcards,
);

export const flashcardDetailsQuery = defineQuery(
  [noteBodies],
  async ({ database }, flashcard: PlannedFlashcard | null) => {
    const [details] = await addDetails(database, flashcard ? [flashcard] : []);
    return details;
  },
);
