// The editor keeps flashcard ids unique within a note. These functions keep them unique across notes.
import type { QueryExecutor } from '@/database/Database';
import { getNoteBodyById } from '@/database/noteBodies';
import { listUsedFlashcardIds } from '@/database/noteFlashcards';
import { insertPendingNoteEdit } from '@/database/pendingNoteEdits';
import { createDocument } from '@/domain/document/documentContent';
import { mapFlashcardIds } from '@/domain/document/flashcardIds';
import type { NoteDocument } from '@/domain/document/noteDocument';
import { findFlashcards } from '@/domain/flashcards/findFlashcards';
import { applyEditToBody, type NoteEdit } from '@/domain/notes/noteEdit';

import { type StorageContext, writeNoteBody } from './noteStorage';

/**
 * Stores `body` with a new id for each flashcard that another note has, and tells the editor.
 * Returns the body with those ids.
 */
export async function writeBodyWithUniqueIds(
  { services: { idGenerator } }: StorageContext,
  transaction: QueryExecutor,
  { noteId, body, now }: { noteId: string; body: NoteDocument; now: Date },
): Promise<NoteDocument> {
  const { copiedFlashcardIds } = await writeNoteBody(transaction, noteId, body, now);
  if (copiedFlashcardIds.length === 0) return body;
  const edit: NoteEdit = {
    type: 'replaceFlashcardIds',
    replacements: copiedFlashcardIds.map((id) => [id, idGenerator.createId()]),
  };
  await insertPendingNoteEdit(transaction, noteId, edit);
  const uniqueBody = applyEditToBody(await getNoteBodyById(transaction, noteId), edit);
  await writeNoteBody(transaction, noteId, uniqueBody, now);
  return uniqueBody;
}

/** Returns `edit` with a new id for each appended flashcard whose id is missing or in use. */
export async function assignAppendedFlashcardIds(
  { services: { idGenerator } }: StorageContext,
  transaction: QueryExecutor,
  edit: NoteEdit,
): Promise<NoteEdit> {
  if (edit.type !== 'appendNodes') return edit;
  const ids = findFlashcards(createDocument(edit.nodes)).map(({ id }) => id);
  const usedIds = new Set(await listUsedFlashcardIds(transaction, ids));
  const getId = (id: string | null): string =>
    id === null || usedIds.has(id) ? idGenerator.createId() : id;
  return { ...edit, nodes: edit.nodes.map((node) => mapFlashcardIds(node, getId)) };
}
