import type { QueryExecutor } from '@/database/Database';
import { getNoteBody } from '@/database/noteBodies';
import { removeNoteIfEmpty } from '@/database/notes';
import type { DocumentNode } from '@/domain/document/noteDocument';
import { removeBlocks } from '@/domain/notes/matchBlocks';
import type { NoteKey } from '@/domain/notes/noteEdit';

import type { AppContext } from '../AppContext';
import { getOrCreateNoteId, writeNoteBody } from '../note-storage/noteStorage';

/** Returns false, and changes nothing, if `nodes` have been edited. The note must be unloaded. */
export async function removeAppendedNodes(
  context: AppContext,
  transaction: QueryExecutor,
  noteKey: NoteKey,
  nodes: readonly DocumentNode[],
): Promise<boolean> {
  const remainingBody = removeBlocks(await getNoteBody(transaction, noteKey), nodes);
  if (!remainingBody) return false;
  const noteId = await getOrCreateNoteId(context, transaction, noteKey);
  await writeNoteBody(transaction, noteId, remainingBody, context.services.clock.getCurrentTime());
  await removeNoteIfEmpty(transaction, noteId);
  return true;
}
