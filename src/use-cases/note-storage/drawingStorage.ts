import { insertDeletedSelection, removeDeletedSelection } from '@/database/deletedSelections';
import {
  deleteDrawingElements,
  listDrawingElements,
  upsertDrawingElements,
} from '@/database/drawingElements';
import { findNote, removeNoteIfEmpty, updateNote } from '@/database/notes';
import type { DrawingElement } from '@/domain/drawing/drawingElement';
import type { NoteKey } from '@/domain/notes/noteEdit';

import { getOrCreateNoteId, type StorageContext } from './noteStorage';

export interface SelectionDeletion {
  id: string;
  /** Empty when the deletion is undone. */
  elements: readonly DrawingElement[];
}

/** Where the elements of one ink surface are kept: a note's drawing, or a PDF. */
export interface DrawingStorage {
  loadElements: () => Promise<DrawingElement[]>;
  /** Writes everything in one transaction. */
  saveElements: (
    elements: readonly DrawingElement[],
    deletedIds: readonly string[],
    selectionDeletions: readonly SelectionDeletion[],
  ) => Promise<void>;
}

export function loadDrawingElements(
  { database }: StorageContext,
  noteKey: NoteKey,
): Promise<DrawingElement[]> {
  return database.runTransaction(async (transaction) => {
    const note = await findNote(transaction, noteKey);
    return note ? listDrawingElements(transaction, note.id) : [];
  });
}

/** Creates the note with its first element, and removes it again if nothing is left in it. */
export function saveDrawingElements(
  context: StorageContext,
  noteKey: NoteKey,
  elements: readonly DrawingElement[],
  deletedIds: readonly string[] = [],
  selectionDeletions: readonly SelectionDeletion[] = [],
): Promise<void> {
  return context.database.runTransaction(async (transaction) => {
    const noteId = await getOrCreateNoteId(context, transaction, noteKey);
    const now = context.services.clock.getCurrentTime();
    for (const deletion of selectionDeletions) {
      await removeDeletedSelection(transaction, deletion.id);
      if (deletion.elements.length > 0)
        await insertDeletedSelection(transaction, { ...deletion, noteId, deletedAt: now });
    }
    await deleteDrawingElements(transaction, deletedIds);
    await upsertDrawingElements(transaction, noteId, elements);
    await updateNote(transaction, noteId, { updatedAt: now });
    if (elements.length === 0) await removeNoteIfEmpty(transaction, noteId);
  });
}

export function createNoteDrawingStorage(
  context: StorageContext,
  noteKey: NoteKey,
): DrawingStorage {
  return {
    loadElements: () => loadDrawingElements(context, noteKey),
    saveElements: (...changes) => saveDrawingElements(context, noteKey, ...changes),
  };
}
