import { findListedNoteKey } from '@/database/findListedNoteKey';
import { UserFacingError } from '@/domain/UserFacingError';

import type { AppContext } from '../AppContext';
import type { OpenNoteOptions } from '../note-sessions/NoteSessionController';

/** Opens a note that a to-do or a notification refers to. Either can outlive the note. */
export async function openNoteById(
  { database, noteSessions }: AppContext,
  noteId: string,
  options?: OpenNoteOptions,
): Promise<void> {
  const noteKey = await findListedNoteKey(database, noteId);
  if (!noteKey) {
    throw new UserFacingError(`noteId ${noteId} matches no listed note`, {
      userMessage: 'That note has been deleted.',
    });
  }
  await noteSessions.open(noteKey, options);
}
