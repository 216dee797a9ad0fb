import { eq, max, sql } from 'drizzle-orm';

import type { QueryExecutor } from './Database';
import { noteAssets } from './schema/assets';
import { drawingElements } from './schema/drawings';
import { noteVersions, undoEntries } from './schema/notes';
import { todos } from './schema/todos';

async function appendDrawing(
  transaction: QueryExecutor,
  sourceNoteId: string,
  targetNoteId: string,
): Promise<void> {
  const [target] = await transaction
    .select({ maxSortIndex: max(drawingElements.sortIndex) })
    .from(drawingElements)
    .where(eq(drawingElements.noteId, targetNoteId));
  const sortOffset = (target?.maxSortIndex ?? -1) + 1;
  await transaction
    .update(drawingElements)
    .set({ noteId: targetNoteId, sortIndex: sql`${drawingElements.sortIndex} + ${sortOffset}` })
    .where(eq(drawingElements.noteId, sourceNoteId));
}

/** Gives the source note's drawing, versions, undo entries, to-do links and assets to the target. */
export async function reassignNoteRows(
  transaction: QueryExecutor,
  sourceNoteId: string,
  targetNoteId: string,
): Promise<void> {
  await appendDrawing(transaction, sourceNoteId, targetNoteId);
  for (const table of [noteVersions, undoEntries, todos]) {
    await transaction
      .update(table)
      .set({ noteId: targetNoteId })
      .where(eq(table.noteId, sourceNoteId));
  }
  await transaction
    .insert(noteAssets)
    .select(
      sql`select ${targetNoteId}, ${noteAssets.assetId}, false from ${noteAssets} where ${eq(noteAssets.noteId, sourceNoteId)}`,
    )
    .onConflictDoNothing();
}
