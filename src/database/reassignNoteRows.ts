import { and, eq, inArray, isNull, sql } from 'drizzle-orm';

import { offsetAppendedElements } from '@/domain/drawing/transforms';

import type { QueryExecutor } from './Database';
import { listDrawingElements, upsertDrawingElements } from './drawingElements';
import { noteAssets } from './schema/assets';
import { deletedSelections } from './schema/drawings';
import { noteVersions, undoEntries } from './schema/notes';
import { topicRatings } from './schema/revision';
import { todos } from './schema/todos';
import { upsertTopicRating } from './topicRatings';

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

/** Where both notes have a rating for one heading, the later rating is kept. */
async function mergeTopicRatings(
  transaction: QueryExecutor,
  sourceNoteId: string,
  targetNoteId: string,
): Promise<void> {
  const ratings = await transaction
    .select()
    .from(topicRatings)
    .where(inArray(topicRatings.noteId, [sourceNoteId, targetNoteId]))
    .orderBy(topicRatings.revisedAt);
  for (const rating of ratings)
    await upsertTopicRating(transaction, { ...rating, noteId: targetNoteId });
}

/** Gives the target the source note's drawing, ratings, versions, undo entries, to-do links and assets. */
export async function reassignNoteRows(
  transaction: QueryExecutor,
  sourceNoteId: string,
  targetNoteId: string,
): Promise<void> {
  await appendDrawing(transaction, sourceNoteId, targetNoteId);
  await mergeTopicRatings(transaction, sourceNoteId, targetNoteId);
  await transaction
    .update(noteVersions)
    .set({ originalNoteId: sourceNoteId })
    .where(and(eq(noteVersions.noteId, sourceNoteId), isNull(noteVersions.originalNoteId)));
  for (const table of [noteVersions, undoEntries, deletedSelections, todos]) {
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
