import { eq, inArray, type SQL, sql } from 'drizzle-orm';

import type { DrawingElement } from '@/domain/drawing/drawingElement';

import type { QueryExecutor } from './Database';
import { readInBatches } from './readInBatches';
import { assets } from './schema/assets';
import { drawingElements } from './schema/drawings';
import { writeInChunks } from './writeInChunks';

/** Returns the note's elements in the order in which they were added. */
export async function listDrawingElements(
  transaction: QueryExecutor,
  noteId: string,
): Promise<DrawingElement[]> {
  const rows = await readInBatches((limit, offset) =>
    transaction
      .select({
        id: drawingElements.id,
        sortIndex: drawingElements.sortIndex,
        data: drawingElements.data,
      })
      .from(drawingElements)
      .where(eq(drawingElements.noteId, noteId))
      .orderBy(drawingElements.sortIndex, sql`rowid`)
      .limit(limit)
      .offset(offset),
  );
  return rows.map(({ id, sortIndex, data }) => ({ ...data, id, sortIndex }));
}

export interface DrawingSummary {
  hasDrawing: boolean;
  drawingAssetIds: string[];
}

export async function getDrawingSummary(
  executor: QueryExecutor,
  noteId: string,
): Promise<DrawingSummary> {
  const rows = await executor
    .selectDistinct({ assetId: drawingElements.assetId })
    .from(drawingElements)
    .where(eq(drawingElements.noteId, noteId));
  return {
    hasDrawing: rows.length > 0,
    drawingAssetIds: rows.flatMap(({ assetId }) => assetId ?? []),
  };
}

/** Undo can restore an image after its asset was deleted. A null reference keeps the row valid. */
function buildAssetReference(assetId: string): SQL {
  return sql`(select ${assets.id} from ${assets} where ${eq(assets.id, assetId)})`;
}

export function upsertDrawingElements(
  executor: QueryExecutor,
  noteId: string,
  elements: readonly DrawingElement[],
): Promise<void> {
  const rows = elements.map(({ id, sortIndex, ...data }) => ({
    id,
    noteId,
    sortIndex,
    data,
    assetId: data.kind === 'picture' ? buildAssetReference(data.assetId) : null,
  }));
  return writeInChunks(rows, (chunk) =>
    executor
      .insert(drawingElements)
      .values(chunk)
      .onConflictDoUpdate({
        target: drawingElements.id,
        set: { noteId, sortIndex: sql`excluded.sort_index`, data: sql`excluded.data` },
      }),
  );
}

export function deleteDrawingElements(
  executor: QueryExecutor,
  elementIds: readonly string[],
): Promise<void> {
  return writeInChunks(elementIds, (chunk) =>
    executor.delete(drawingElements).where(inArray(drawingElements.id, chunk)),
  );
}
