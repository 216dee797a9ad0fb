import { findListedNoteKey } from '@/database/findListedNoteKey';
import { UserFacingError } from '@/domain/UserFacingError';

import type { AppContext } from '../AppContext';
import type { OpenNoteOptions } from './OpenNoteController';

/** Opens a note that a to-do or a notification refers to. Either can outlive the note. */
export async function openNoteById(
  { database, openNote }: AppContext,
  noteId: string,
  options?: OpenNoteOptions,
): Promise<void> {
  const noteKey = await findListedNoteKey(database, noteId);
  if (!noteKey) {
    throw new UserFacingError(`noteId ${noteId} matches no listed note`, {
      userMessage: 'That note has been deleted.',
    });
  }
  await openNote.open(noteKey, options);
}
