import { and, eq, gt, sql } from 'drizzle-orm';

import type { QueryExecutor } from '../Database';
import { assets } from '../schema/assets';
import { deletedSelections, drawingElements } from '../schema/drawings';
import { noteBodies, notes } from '../schema/notes';
import { deletedPdfSelections, pdfStrokes } from '../schema/pdfs';

interface InkSize {
  id: string;
  byteCount: number;
  changedAt: Date;
}

/** Returns the stored size of each PDF's ink with its deleted selections, by asset id. */
export function listPdfInkSizes(executor: QueryExecutor): Promise<InkSize[]> {
  const isOwnStroke = eq(pdfStrokes.assetId, assets.id);
  const byteCount = sql<number>`
    (select total(octet_length(${pdfStrokes.data})) from ${pdfStrokes} where ${isOwnStroke}) +
    (select total(octet_length(${deletedPdfSelections.elements})) from ${deletedPdfSelections} where ${eq(deletedPdfSelections.assetId, assets.id)})`;
  const changedAt = sql`(select coalesce(max(${pdfStrokes.savedAt}), 0) from ${pdfStrokes} where ${isOwnStroke})`;
  return executor
    .select({ id: assets.id, byteCount, changedAt: changedAt.mapWith(pdfStrokes.savedAt) })
    .from(assets)
    .where(and(eq(assets.kind, 'pdf'), gt(byteCount, 0)));
}

/** Returns each drawing's stored size with its deleted selections, by the id of its note. */
export function listDrawingSizes(executor: QueryExecutor): Promise<InkSize[]> {
  const byteCount = sql<number>`
    (select total(octet_length(${drawingElements.data})) from ${drawingElements} where ${eq(drawingElements.noteId, notes.id)}) +
    (select total(octet_length(${deletedSelections.elements})) from ${deletedSelections} where ${eq(deletedSelections.noteId, notes.id)})`;
  return executor
    .select({ id: notes.id, byteCount, changedAt: notes.updatedAt })
    .from(notes)
    .where(gt(byteCount, 0));
}

export async function getNoteBodyByteCount(executor: QueryExecutor): Promise<number> {
  const [row] = await executor
    .select({ byteCount: sql<number>`total(octet_length(${noteBodies.body}))` })
    .from(noteBodies);
  return row?.byteCount ?? 0;
}
