import { removeNoteIfEmpty, updateNote } from '@/database/notes';
import type { NoteTypography } from '@/domain/notes/note';
import type { NoteKey } from '@/domain/notes/noteEdit';

import type { AppContext } from '../AppContext';
import { getOrCreateNoteId } from '../note-storage/noteStorage';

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
