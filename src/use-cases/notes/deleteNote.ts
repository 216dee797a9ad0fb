import { findNote, getNoteById, updateNote } from '@/database/notes';
import type { NoteKey } from '@/domain/notes/noteEdit';

import type { AppContext } from '../AppContext';
import { assignNoteKey } from '../note-storage/mergeNotes';

/** Closes and soft-deletes the note. Returns its id, or null if it was never stored. */
export function deleteNote(
  { database, services, noteSessions }: AppContext,
  noteKey: NoteKey,
): Promise<string | null> {
  return noteSessions.runWithNotesUnloaded([noteKey], async () => {
    const note = await findNote(database, noteKey);
    if (note) await updateNote(database, note.id, { deletedAt: services.clock.getCurrentTime() });
    noteSessions.redirectRequest(noteKey, null);
    return note?.id ?? null;
  });
}

/** Undeletes the note. If its week has a new note by now, the restored one is appended to it. */
export async function restoreNote(
  { database, services, noteSessions }: AppContext,
  noteId: string,
): Promise<void> {
  const note = await getNoteById(database, noteId);
  await noteSessions.runWithNotesUnloaded([note], () =>
    database.runTransaction((transaction) =>
      assignNoteKey(transaction, noteId, note, services.clock.getCurrentTime()),
    ),
  );
}
