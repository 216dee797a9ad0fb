import { eq, sql } from 'drizzle-orm';

import { offsetAppendedElements } from '@/domain/drawing/transforms';

import type { QueryExecutor } from './Database';
import { listDrawingElements, upsertDrawingElements } from './drawingElements';
import { noteAssets } from './schema/assets';
import { noteVersions, undoEntries } from './schema/notes';
import { todos } from './schema/todos';

async function appendDrawing(
  transaction: QueryExecutor,
  sourceNoteId: string,
  targetNoteId: string,
): Promise<void> {
  const elements = offsetAppendedElements(
    await listDrawingElements(transaction, sourceNoteId),
    await listDrawingElements(transaction, targetNoteId),
  );
  await upsertDrawingElements(transaction, targetNoteId, elements);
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
