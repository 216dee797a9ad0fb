import { removeNoteIfEmpty } from '@/database/notes';
import { addNoteVersion } from '@/database/noteVersions';
import { deletePendingNoteEdits, listPendingNoteEdits } from '@/database/pendingNoteEdits';
import { deleteUndoEntries, insertUndoEntry } from '@/database/undoEntries';
import type { DocumentNode, NoteDocument } from '@/domain/document/noteDocument';
import { applyEditToBody, type NoteKey } from '@/domain/notes/noteEdit';

import { addStoredBodyVersion, getOrCreateNoteId, type StorageContext } from './noteStorage';
import { writeBodyWithUniqueIds } from './uniqueFlashcardIds';

export interface UndoEntryChange {
  entryId: string;
  /** The deleted node, or null once it is back in the note. */
  node: DocumentNode | null;
}

interface SaveRequest {
  noteKey: NoteKey;
  body: NoteDocument;
  /** The latest outside edit that `body` contains, or 0. */
  lastAppliedEditId: number;
  undoEntryChanges: UndoEntryChange[];
  shouldVersionStoredBody: boolean;
  /** An earlier body to add to the history, because `body` removes some of its text. */
  earlierVersionBody: NoteDocument | null;
  shouldVersionNewBody: boolean;
}

/** Writes the editor's copy of a note in one transaction, with the outside edits that it lacks. */
export function saveWorkingCopy(context: StorageContext, request: SaveRequest): Promise<void> {
  const { noteKey, lastAppliedEditId, earlierVersionBody } = request;
  const now = context.services.clock.getCurrentTime();

  return context.database.runTransaction(async (transaction) => {
    const noteId = await getOrCreateNoteId(context, transaction, noteKey);
    await deletePendingNoteEdits(transaction, noteId, lastAppliedEditId);
    const pendingEdits = await listPendingNoteEdits(transaction, noteKey);
    const body = pendingEdits.map(({ edit }) => edit).reduce(applyEditToBody, request.body);

    if (request.shouldVersionStoredBody) await addStoredBodyVersion(transaction, noteId);
    if (earlierVersionBody) await addNoteVersion(transaction, noteId, earlierVersionBody, now);
    const newBody = await writeBodyWithUniqueIds(context, transaction, { noteId, body, now });
    if (request.shouldVersionNewBody) await addNoteVersion(transaction, noteId, newBody, now);

    for (const { entryId, node } of request.undoEntryChanges) {
      await deleteUndoEntries(transaction, [entryId]);
      if (node) await insertUndoEntry(transaction, { id: entryId, noteId, node, deletedAt: now });
    }
    await removeNoteIfEmpty(transaction, noteId);
  });
}

/** Replaces the body of a note that is not in memory. Both bodies are kept in its history. */
export function replaceNoteBody(
  context: StorageContext,
  noteKey: NoteKey,
  body: NoteDocument,
): Promise<void> {
  return saveWorkingCopy(context, {
    noteKey,
    body,
    // `body` supersedes every earlier outside edit.
    lastAppliedEditId: Number.MAX_SAFE_INTEGER,
    undoEntryChanges: [],
    shouldVersionStoredBody: true,
    earlierVersionBody: null,
    shouldVersionNewBody: true,
  });
}
