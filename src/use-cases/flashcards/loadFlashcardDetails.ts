import type { QueryExecutor } from '@/database/Database';
import { defineQuery } from '@/database/defineQuery';
import {
  findFlashcard,
  FLASHCARD_TABLES,
  listFlashcards,
  listNoteProgress,
} from '@/database/flashcards';
import { getNoteBodyById } from '@/database/noteBodies';
import { noteBodies } from '@/database/schema/notes';
import { toCalendarDate } from '@/domain/calendar/calendarDate';
import type { PlannedFlashcard } from '@/domain/flashcards/examDeadlines';
import { findFlashcards } from '@/domain/flashcards/findFlashcards';
import type { Flashcard } from '@/domain/flashcards/flashcard';
import { type FlashcardContent, getFlashcardContent } from '@/domain/flashcards/flashcardContent';

import type { AppContext } from '../AppContext';

const DETAIL_TABLES = [...FLASHCARD_TABLES, noteBodies];

export interface FlashcardDetails {
  content: FlashcardContent;
  /** The nearest heading above the flashcard. */
  heading: string | null;
}

/** Omits a flashcard that has left the note since it was read. */
async function addDetails<Item extends Flashcard>(
  executor: QueryExecutor,
  noteId: string,
  flashcards: readonly Item[],
): Promise<(Item & FlashcardDetails)[]> {
  if (flashcards.length === 0) return [];
  const sources = findFlashcards(await getNoteBodyById(executor, noteId));
  const sourcesById = new Map(sources.map((source) => [source.id, source]));
  return flashcards.flatMap((flashcard) => {
    const source = sourcesById.get(flashcard.id);
    if (!source) return [];
    const heading = source.headings.at(-1) ?? null;
    return { ...flashcard, heading, content: getFlashcardContent(source) };
  });
}

/** Reads one note at a time, so that no task grows with the module. */
export async function loadModuleFlashcards(
  { database, services }: AppContext,
  moduleId: string,
): Promise<(Flashcard & FlashcardDetails)[]> {
  const today = toCalendarDate(services.clock.getCurrentTime());
  const results: (Flashcard & FlashcardDetails)[] = [];
  for (const { noteId } of await listNoteProgress(database, [moduleId], today)) {
    const flashcards = await listFlashcards(database, noteId, today);
    results.push(...(await addDetails(database, noteId, flashcards)));
  }
  return results;
}

export const moduleFlashcardsQuery = defineQuery(DETAIL_TABLES, loadModuleFlashcards);

export const flashcardDetailsQuery = defineQuery(
  DETAIL_TABLES,
  async ({ database, services }: AppContext, plannedFlashcard: PlannedFlashcard | null) => {
    if (!plannedFlashcard) return undefined;
    const { id, deadline } = plannedFlashcard;
    const today = toCalendarDate(services.clock.getCurrentTime());
    const flashcard = await findFlashcard(database, id, today);
    if (!flashcard) return undefined;
    const [details] = await addDetails(database, flashcard.noteId, [{ ...flashcard, deadline }]);
    return details;
  },
);
