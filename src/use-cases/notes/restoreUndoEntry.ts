import { getNoteBodyById } from '@/database/noteBodies';
import { getNoteById } from '@/database/notes';
import { deleteUndoEntries, findUndoEntry } from '@/database/undoEntries';
import type { NodeDeletion } from '@/domain/bridge/pageMessage';
import { hasBlock } from '@/domain/notes/matchBlocks';

import type { AppContext } from '../AppContext';
import { applyNoteEdit } from './applyNoteEdit';
import type { EditorInstance } from '../note-sessions/EditorInstance';
import { getOrCreateNoteId } from '../note-storage/noteStorage';

/** Appends a deleted table, image or attachment to the note of its module and week, once. */
export async function restoreUndoEntry(context: AppContext, entryId: string): Promise<void> {
  await context.noteSessions.flush();
  await context.database.runTransaction(async (transaction) => {
    const entry = await findUndoEntry(transaction, entryId);
    if (!entry) return;
    const noteKey = await getNoteById(transaction, entry.noteId);
    const noteId = await getOrCreateNoteId(context, transaction, noteKey);
    // A restored version may already have brought the node back.
    if (!hasBlock(await getNoteBodyById(transaction, noteId), entry.node))
      await applyNoteEdit(context, transaction, noteId, {
        type: 'appendNodes',
        nodes: [entry.node],
      });
    await deleteUndoEntries(transaction, [entryId]);
  });
}

/** Puts the nodes back where they were, or at the end of their note if `editor` has closed. */
export async function undoNodeDeletions(
  context: AppContext,
  editor: EditorInstance,
  deletions: NodeDeletion[],
): Promise<void> {
  for (const deletion of deletions) {
    if (editor.isClosed) await restoreUndoEntry(context, deletion.deletionId);
    else editor.sendCommand({ type: 'restoreNode', ...deletion });
  }
}
