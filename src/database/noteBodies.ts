import { eq, sql } from 'drizzle-orm';

import { createEmptyDocument, isDocumentEmpty } from '@/domain/document/documentContent';
import { getPlainText, summarizeDocument } from '@/domain/document/documentText';
import type { NoteDocument } from '@/domain/document/noteDocument';
import type { NoteKey, WorkingCopy } from '@/domain/notes/noteEdit';
import { buildIndexText } from '@/domain/search/searchText';

import type { QueryExecutor } from './Database';
import { buildMatchesNoteKey, updateNote } from './notes';
import { noteBodies, notes, pendingNoteEdits } from './schema/notes';

/** Reads in one statement, so no outside edit can fall between the body and the edit id. */
export async function getStoredCopy(
  executor: QueryExecutor,
  noteKey: NoteKey,
): Promise<WorkingCopy> {
  const lastEditId = sql<number | null>`(
    select max(${pendingNoteEdits.id}) from ${pendingNoteEdits} where ${pendingNoteEdits.noteId} = ${notes.id})`;
  const [row] = await executor
    .select({ body: noteBodies.body, lastEditId })
    .from(notes)
    .leftJoin(noteBodies, eq(noteBodies.noteId, notes.id))
    .where(buildMatchesNoteKey(noteKey));
  return { body: row?.body ?? createEmptyDocument(), lastAppliedEditId: row?.lastEditId ?? 0 };
}

/** Returns the stored body, which contains every outside edit, or an empty document. */
export async function getNoteBody(
  executor: QueryExecutor,
  noteKey: NoteKey,
): Promise<NoteDocument> {
  return (await getStoredCopy(executor, noteKey)).body;
}

/** Also reads the body of a deleted note. */
export async function getNoteBodyById(
  executor: QueryExecutor,
  noteId: string,
): Promise<NoteDocument> {
  const [row] = await executor
    .select({ body: noteBodies.body })
    .from(noteBodies)
    .where(eq(noteBodies.noteId, noteId));
  return row?.body ?? createEmptyDocument();
}

export function buildSearchColumns(body: NoteDocument): { plainText: string; indexText: string } {
  const plainText = getPlainText(body);
  return { plainText, indexText: buildIndexText(plainText) };
}

/** Stores `body` with its search text and summary. An empty body has no row. */
export async function setNoteBody(
  transaction: QueryExecutor,
  noteId: string,
  body: NoteDocument,
  updatedAt: Date,
): Promise<void> {
  const hasBody = !isDocumentEmpty(body);
  await updateNote(transaction, noteId, { ...summarizeDocument(body), hasBody, updatedAt });
  if (!hasBody) {
    await transaction.delete(noteBodies).where(eq(noteBodies.noteId, noteId));
    return;
  }
  await transaction
    .insert(noteBodies)
    .values({ noteId, body, ...buildSearchColumns(body) })
    .onConflictDoUpdate({
      target: noteBodies.noteId,
      set: {
        body: sql`excluded.body`,
        plainText: sql`excluded.plain_text`,
        indexText: sql`excluded.index_text`,
      },
    });
}
