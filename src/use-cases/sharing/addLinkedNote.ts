import type { QueryExecutor } from '@/database/Database';
import { defineQuery } from '@/database/defineQuery';
import { getNoteBody } from '@/database/noteBodies';
import { notes, noteBodies, pendingNoteEdits } from '@/database/schema/notes';
import type { DocumentNode } from '@/domain/document/noteDocument';
import type { NoteKey } from '@/domain/notes/noteEdit';
import type { LinkDestination } from '@/domain/share-link/linkDestination';
import { listNewBlocks } from '@/domain/share-link/listNewBlocks';
import type { LinkedNote } from '@/domain/share-link/noteLink';
import { UserFacingError } from '@/domain/UserFacingError';

import type { AppContext } from '../AppContext';
import { createModule } from '../modules/editModules';
import { getOrCreateNoteId } from '../note-storage/noteStorage';
import { applyNoteEdit } from '../notes/applyNoteEdit';
import { removeAppendedNodes } from '../notes/removeAppendedNodes';

interface AddedLink {
  noteKey: NoteKey;
  nodes: DocumentNode[];
}

/** Returns true if the note already has every line of `linkedNote`, as its sender's note does. */
export async function hasLinkedNote(
  executor: QueryExecutor,
  noteKey: NoteKey,
  linkedNote: LinkedNote,
): Promise<boolean> {
  return listNewBlocks(await getNoteBody(executor, noteKey), linkedNote.body).length === 0;
}

/** Appends `linkedNote` to the recipient's own note, except what an earlier copy of it added. */
export function addLinkedNote(
  context: AppContext,
  linkedNote: LinkedNote,
  { module, week }: LinkDestination,
): Promise<AddedLink> {
  const { code, title } = linkedNote.header.module;
  const moduleInput = { code, title, termIds: week.termId === null ? [] : [week.termId] };
  return context.database.runTransaction(async (transaction) => {
    const noteKey = {
      moduleId:
        module?.id ??
        (await createModule(transaction, context.services.idGenerator, moduleInput)).id,
      weekId: week.id,
    };
    const noteId = await getOrCreateNoteId(context, transaction, noteKey);
    const nodes = listNewBlocks(await getNoteBody(transaction, noteKey), linkedNote.body);
    await applyNoteEdit(context, transaction, noteId, { type: 'appendNodes', nodes });
    return { noteKey, nodes };
  });
}

export async function undoAddLinkedNote(
  context: AppContext,
  { noteKey, nodes }: AddedLink,
): Promise<void> {
  const isRemoved = await context.noteSessions.runWithNotesUnloaded([noteKey], () =>
    context.database.runTransaction((transaction) =>
      removeAppendedNodes(context, transaction, noteKey, nodes),
    ),
  );
  if (!isRemoved) {
    throw new UserFacingError('The body of noteKey no longer contains nodes', {
      userMessage: 'It has been edited since, so it’s still in your note.',
    });
  }
}

export const hasLinkedNoteQuery = defineQuery(
  [notes, noteBodies, pendingNoteEdits],
  async ({ database }, { noteKey, note }: { noteKey: NoteKey | null; note: LinkedNote }) =>
    noteKey !== null && hasLinkedNote(database, noteKey, note),
);
