import { getNoteById } from '@/database/notes';
import { findNoteVersion } from '@/database/noteVersions';

import type { AppContext } from '../AppContext';
import { applyLinkedTodoStates } from '../note-storage/linkedTodos';
import { replaceNoteBody } from '../note-storage/saveWorkingCopy';

/** Makes the version's body current, as a new version. Linked to-dos keep their present state. */
export async function restoreNoteVersion(context: AppContext, versionId: number): Promise<void> {
  const { database, noteSessions } = context;
  const version = await findNoteVersion(database, versionId);
  if (!version) throw new Error(`versionId ${versionId} matches no version`);
  const note = await getNoteById(database, version.noteId);
  await noteSessions.runWithNotesUnloaded([note], async () => {
    const body = await applyLinkedTodoStates(database, note.id, version.body);
    await replaceNoteBody(context, note, body);
  });
}
