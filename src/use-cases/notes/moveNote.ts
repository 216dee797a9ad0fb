import { findNote } from '@/database/notes';
import { moveLinkedTodos } from '@/database/todos';
import type { NoteKey } from '@/domain/notes/noteEdit';

import type { AppContext } from '../AppContext';
import { assignNoteKey } from '../note-storage/mergeNotes';

/** Moves a note, appending it to any note at `targetKey`. If it is open, the pane follows it. */
export function moveNote(
  { database, services, noteSessions }: AppContext,
  sourceKey: NoteKey,
  targetKey: NoteKey,
): Promise<void> {
  return noteSessions.runWithNotesUnloaded([sourceKey, targetKey], async () => {
    await database.runTransaction(async (transaction) => {
      const note = await findNote(transaction, sourceKey);
      if (!note) return;
      await moveLinkedTodos(transaction, note, targetKey.moduleId);
      await assignNoteKey(transaction, note.id, targetKey, services.clock.getCurrentTime());
    });
    noteSessions.redirectRequest(sourceKey, targetKey);
  });
}
