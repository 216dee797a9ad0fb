import { mapFlashcardIds } from '@/domain/document/flashcardIds';
import type { NoteDocument } from '@/domain/document/noteDocument';
import type { NoteKey } from '@/domain/notes/noteEdit';
import type { AppContext } from '@/use-cases/AppContext';

/** Opens the note, replaces its working copy as a change from the editor does, and closes it. */
export async function editNote(
  { noteSessions, services }: AppContext,
  noteKey: NoteKey,
  body: NoteDocument,
): Promise<void> {
  await noteSessions.open(noteKey);
  const { session } = noteSessions.store.getState();
  if (!session) throw new Error(`No session loaded for noteKey=${JSON.stringify(noteKey)}`);
  const { workingCopy } = session.saveQueue.store.getState();
  session.saveQueue.updateWorkingCopy({
    ...workingCopy,
    body: mapFlashcardIds(body, (id) => id ?? services.idGenerator.createId()),
  });
  await noteSessions.close();
  session.assertSaveSucceeded();
}
