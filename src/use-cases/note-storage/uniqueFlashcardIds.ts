// The editor keeps flashcard ids unique within a note. These functions keep them unique across notes.
import type { QueryExecutor } from '@/database/Database';
import { listUsedFlashcardIds } from '@/database/noteFlashcards';
import { insertPendingNoteEdit } from '@/database/pendingNoteEdits';
import { createDocument } from '@/domain/document/documentContent';
import { mapFlashcardIds } from '@/domain/document/flashcardIds';
import type { NoteDocument } from '@/domain/document/noteDocument';
import { applyEditToBody, type NoteEdit } from '@/domain/notes/noteEdit';

import type { StorageContext } from './noteStorage';

/** Returns `body` with a new id for each flashcard that another note has, and tells the editor. */
export async function reassignCopiedFlashcardIds(
  { services: { idGenerator } }: StorageContext,
  transaction: QueryExecutor,
  noteId: string,
  body: NoteDocument,
): Promise<NoteDocument> {
  const copiedIds = await listUsedFlashcardIds(transaction, body, noteId);
  if (copiedIds.length === 0) return body;
  const edit: NoteEdit = {
    type: 'replaceFlashcardIds',
    replacements: copiedIds.map((id) => [id, idGenerator.createId()]),
  };
  await insertPendingNoteEdit(transaction, noteId, edit);
  return applyEditToBody(body, edit);
}

/** Returns `edit` with a new id for each appended flashcard whose id is missing or in use. */
export async function assignAppendedFlashcardIds(
  { services: { idGenerator } }: StorageContext,
  transaction: QueryExecutor,
  edit: NoteEdit,
): Promise<NoteEdit> {
  if (edit.type !== 'appendNodes') return edit;
  const usedIds = new Set(await listUsedFlashcardIds(transaction, createDocument(edit.nodes)));
  const getId = (id: string | null): string =>
    id === null || usedIds.has(id) ? idGenerator.createId() : id;
  return { ...edit, nodes: edit.nodes.map((node) => mapFlashcardIds(node, getId)) };
}
