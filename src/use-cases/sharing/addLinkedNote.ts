import type { QueryExecutor } from '@/database/Database';
import { defineQuery } from '@/database/defineQuery';
import { getNoteBody } from '@/database/noteBodies';
import { notes, noteBodies, pendingNoteEdits } from '@/database/schema/notes';
import { serializeMarkdown } from '@/domain/document/markdown/serializeMarkdown';
import type { NoteKey } from '@/domain/notes/noteEdit';
import type { LinkDestination } from '@/domain/share-link/linkDestination';
import type { LinkedNote } from '@/domain/share-link/noteLink';

import type { AppContext } from '../AppContext';
import { createModule } from '../modules/editModules';
import { getOrCreateNoteId } from '../note-storage/noteStorage';
import { applyNoteEdit } from '../notes/applyNoteEdit';

/** Returns true if the note already has every block of `linkedNote`, as its sender's note does. */
export async function hasLinkedNote(
  executor: QueryExecutor,
  noteKey: NoteKey,
  linkedNote: LinkedNote,
): Promise<boolean> {
  const markdown = serializeMarkdown(await getNoteBody(executor, noteKey));
  return `\n${markdown}\n`.includes(`\n${serializeMarkdown(linkedNote.body)}\n`);
}

/** Appends `linkedNote` to the recipient's own note and returns that note's key. */
export function addLinkedNote(
  context: AppContext,
  linkedNote: LinkedNote,
  { module, week }: LinkDestination,
): Promise<NoteKey> {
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
    await applyNoteEdit(context, transaction, noteId, {
      type: 'appendNodes',
      nodes: linkedNote.body.content,
    });
    return noteKey;
  });
}

export const hasLinkedNoteQuery = defineQuery(
  [notes, noteBodies, pendingNoteEdits],
  async ({ database }, { noteKey, note }: { noteKey: NoteKey | null; note: LinkedNote }) =>
    noteKey !== null && hasLinkedNote(database, noteKey, note),
);
