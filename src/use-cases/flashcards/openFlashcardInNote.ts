import { getNoteBodyById } from '@/database/noteBodies';
import { findFlashcards } from '@/domain/flashcards/findFlashcards';
import type { Flashcard } from '@/domain/flashcards/flashcard';
import { getFindTarget } from '@/domain/flashcards/flashcardContent';

import type { AppContext } from '../AppContext';
import { openNoteById } from '../notes/openNoteById';

export async function openFlashcardInNote(
  context: AppContext,
  { id, noteId }: Flashcard,
): Promise<void> {
  const body = await getNoteBodyById(context.database, noteId);
  const source = findFlashcards(body).find((candidate) => candidate.id === id);
  await openNoteById(context, noteId, source && getFindTarget(body, source));
}
