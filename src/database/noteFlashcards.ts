import { eq, inArray, type SQL, sql } from 'drizzle-orm';

import type { NoteDocument } from '@/domain/document/noteDocument';
import { findFlashcards } from '@/domain/flashcards/findFlashcards';

import type { QueryExecutor } from './Database';
import { flashcards } from './schema/flashcards';
import { writeInChunks } from './writeInChunks';

/** Binds `ids` as one parameter, however many there are. */
function buildHasId(ids: readonly string[]): SQL {
  return inArray(flashcards.id, sql`(select value from json_each(${JSON.stringify(ids)}))`);
}

/** Returns the `ids` that a stored note has. */
export async function listUsedFlashcardIds(
  executor: QueryExecutor,
  ids: readonly string[],
): Promise<string[]> {
  if (ids.length === 0) return [];
  const rows = await executor.select({ id: flashcards.id }).from(flashcards).where(buildHasId(ids));
  return rows.map(({ id }) => id);
}

/**
 * Writes only the rows that differ, so that ordinary typing outdates no flashcard query. Returns
 * the ids in `body` that it omitted because another note has them.
 */
export async function setNoteFlashcards(
  transaction: QueryExecutor,
  noteId: string,
  body: NoteDocument,
): Promise<string[]> {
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
  const copiedIds = await listUsedFlashcardIds(transaction, [...missingRows.keys()]);
  for (const id of copiedIds) missingRows.delete(id);
  await writeInChunks([...missingRows.values()], (chunk) =>
    transaction.insert(flashcards).values(chunk),
  );
  return copiedIds;
}
