import {
  deleteDrawingElements,
  listDrawingElements,
  upsertDrawingElements,
} from '@/database/drawingElements';
import { findNote, removeNoteIfEmpty, updateNote } from '@/database/notes';
import type { DrawingElement } from '@/domain/drawing/drawingElement';
import type { NoteKey } from '@/domain/notes/noteEdit';

import { getOrCreateNoteId, type StorageContext } from '../notes/noteStorage';

export async function loadDrawingElements(
  { database }: StorageContext,
  noteKey: NoteKey,
): Promise<DrawingElement[]> {
  const note = await findNote(database, noteKey);
  return note ? listDrawingElements(database, note.id) : [];
}

/** Creates the note with its first element, and removes it again if nothing is left in it. */
export function saveDrawingElements(
  context: StorageContext,
  noteKey: NoteKey,
  elements: readonly DrawingElement[],
  deletedIds: readonly string[] = [],
): Promise<void> {
  return context.database.runTransaction(async (transaction) => {
    const noteId = await getOrCreateNoteId(context, transaction, noteKey);
    await deleteDrawingElements(transaction, deletedIds);
    await upsertDrawingElements(transaction, noteId, elements);
    await updateNote(transaction, noteId, { updatedAt: context.services.clock.getCurrentTime() });
    if (elements.length === 0) await removeNoteIfEmpty(transaction, noteId);
  });
}
