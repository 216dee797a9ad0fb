import { removeNoteIfEmpty, updateNote } from '@/database/notes';
import type { NoteDocument } from '@/domain/document/noteDocument';
import type { NoteTypography } from '@/domain/notes/note';
import type { NoteKey } from '@/domain/notes/noteEdit';

import type { AppContext } from '../AppContext';
import { getOrCreateNoteId } from '../note-storage/noteStorage';
import { replaceNoteBody } from '../note-storage/saveWorkingCopy';

/** Replaces the note's body, whether or not it is open. Both bodies are kept in its history. */
export function saveNote(context: AppContext, noteKey: NoteKey, body: NoteDocument): Promise<void> {
  return context.noteSessions.runWithNotesUnloaded([noteKey], () =>
    replaceNoteBody(context, noteKey, body),
  );
}

export function setNoteTypography(
  context: AppContext,
  noteKey: NoteKey,
  changes: Partial<NoteTypography>,
): Promise<void> {
  return context.database.runTransaction(async (transaction) => {
    const noteId = await getOrCreateNoteId(context, transaction, noteKey);
    await updateNote(transaction, noteId, changes);
    await removeNoteIfEmpty(transaction, noteId);
  });
}
