import { and, eq, inArray, ne, type SQL, sql } from 'drizzle-orm';

import type { NoteDocument } from '@/domain/document/noteDocument';
import { findFlashcards } from '@/domain/flashcards/findFlashcards';

import type { QueryExecutor } from './Database';
import { flashcards } from './schema/flashcards';
import { writeInChunks } from './writeInChunks';

/** Binds `ids` as one parameter, however many there are. */
function buildHasId(ids: readonly string[]): SQL {
  return inArray(flashcards.id, sql`(select value from json_each(${JSON.stringify(ids)}))`);
}

/** Writes only the rows that differ, so that ordinary typing outdates no flashcard query. */
export async function setNoteFlashcards(
  transaction: QueryExecutor,
  noteId: string,
  body: NoteDocument,
): Promise<void> {
  const storedRows = await transaction
    .select()
    .from(flashcards)
    .where(eq(flashcards.noteId, noteId));
  const missingRows = new Map(
    findFlashcards(body).map(({ id, headings }, sortIndex) => [
      id,
      { id, noteId, sortIndex, headings },
    ]),
  );
  const outdatedIds: string[] = [];
  for (const row of storedRows) {
    if (JSON.stringify(row) === JSON.stringify(missingRows.get(row.id))) missingRows.delete(row.id);
    else outdatedIds.push(row.id);
  }

  if (outdatedIds.length > 0) await transaction.delete(flashcards).where(buildHasId(outdatedIds));
  await writeInChunks([...missingRows.values()], (chunk) =>
    transaction.insert(flashcards).values(chunk).onConflictDoNothing(),
  );
}

/** Returns the flashcard ids in `body` that a stored note has, ignoring `excludedNoteId`. */
export async function listUsedFlashcardIds(
  executor: QueryExecutor,
  body: NoteDocument,
  excludedNoteId?: string,
): Promise<string[]> {
  const ids = findFlashcards(body).map(({ id }) => id);
  if (ids.length === 0) return [];
  const rows = await executor
    .select({ id: flashcards.id })
    .from(flashcards)
    .where(
      and(buildHasId(ids), excludedNoteId ? ne(flashcards.noteId, excludedNoteId) : undefined),
    );
  return rows.map(({ id }) => id);
}
