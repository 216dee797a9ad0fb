import { listFlashcards, listNoteProgress } from '@/database/flashcards';
import { listModules } from '@/database/modules';
import { toCalendarDate } from '@/domain/calendar/calendarDate';
import { mapFlashcardIds } from '@/domain/document/flashcardIds';
import { parseMarkdown } from '@/domain/document/markdown/parseMarkdown';

/** Numbers the highlights and two-sided flashcards from "id-0". */
export function parseWithFlashcardIds(markdown) {
  let idCount = 0;
  return mapFlashcardIds(parseMarkdown(markdown), () => `id-${idCount++}`);
}

/** Returns Markdown with one highlight in each of `count` sentences. */
export function buildClozeMarkdown(count) {
  return Array.from({ length: count }, (_, index) => `Fact ${index} is ==true==.`).join('\n\n');
}

/** Returns the flashcards of every module in teaching order, including suspended ones. */
export async function listAllFlashcards({ database, services }) {
  const today = toCalendarDate(services.clock.getCurrentTime());
  const moduleIds = (await listModules(database)).map(({ id }) => id);
  const notes = await listNoteProgress(database, moduleIds, today);
  const flashcardLists = await Promise.all(
    notes.map(({ noteId }) => listFlashcards(database, noteId, today)),
  );
  return flashcardLists.flat();
}
