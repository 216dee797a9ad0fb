import type { QueryExecutor } from '@/database/Database';
import { getNoteBodyById } from '@/database/noteBodies';
import { getNoteById } from '@/database/notes';
import { insertPendingNoteEdit } from '@/database/pendingNoteEdits';
import type { DocumentNode } from '@/domain/document/noteDocument';
import { applyEditToBody, type NoteEdit, type NoteKey } from '@/domain/notes/noteEdit';

import type { AppContext } from '../AppContext';
import { getOrCreateNoteId, writeNoteBody } from '../note-storage/noteStorage';
import { assignAppendedFlashcardIds } from '../note-storage/uniqueFlashcardIds';

/**
 * Applies an outside edit inside the caller's transaction, whether or not the note is open.
 * The stored body gets the edit at once, so a crash after the commit needs no recovery.
 */
export async function applyNoteEdit(
  context: AppContext,
  transaction: QueryExecutor,
  noteId: string,
  requestedEdit: NoteEdit,
): Promise<void> {
  const { services, noteSessions } = context;
  const edit = await assignAppendedFlashcardIds(context, transaction, requestedEdit);
  const note = await getNoteById(transaction, noteId);
  const body = applyEditToBody(await getNoteBodyById(transaction, noteId), edit);
  // Before the write, which may add pending edits that must follow this one.
  if (note.deletedAt === null && noteSessions.hasSession(note)) {
    await insertPendingNoteEdit(transaction, noteId, edit);
  }
  await writeNoteBody(transaction, noteId, body, services.clock.getCurrentTime());
}

/** Appends `nodes` in a transaction of its own, creating the note if necessary. */
export function appendToNote(
  context: AppContext,
  noteKey: NoteKey,
  nodes: DocumentNode[],
): Promise<void> {
  return context.database.runTransaction(async (transaction) => {
    const noteId = await getOrCreateNoteId(context, transaction, noteKey);
    await applyNoteEdit(context, transaction, noteId, { type: 'appendNodes', nodes });
  });
}
