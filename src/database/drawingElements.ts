import { eq, inArray, type SQL, sql } from 'drizzle-orm';

import type { DrawingElement, ElementContent } from '@/domain/drawing/drawingElement';

import type { QueryExecutor } from './Database';
import { assets } from './schema/assets';
import { drawingElements } from './schema/drawings';
import { writeInChunks } from './writeInChunks';

/** An element whose content is still JSON, so that a caller can parse many in time slices. */
interface DrawingRow {
  id: string;
  sortIndex: number;
  contentJson: string;
}

/** Returns the note's rows in the order in which they were added. */
export function listDrawingRows(executor: QueryExecutor, noteId: string): Promise<DrawingRow[]> {
  const { id, sortIndex, data } = drawingElements;
  return executor
    .select({ id, sortIndex, contentJson: sql<string>`${data}` })
    .from(drawingElements)
    .where(eq(drawingElements.noteId, noteId))
    .orderBy(sortIndex);
}

export function parseDrawingRow({ id, sortIndex, contentJson }: DrawingRow): DrawingElement {
  const content: ElementContent = JSON.parse(contentJson);
  return { ...content, id, sortIndex };
}

export async function listDrawingElements(
  executor: QueryExecutor,
  noteId: string,
): Promise<DrawingElement[]> {
  return (await listDrawingRows(executor, noteId)).map(parseDrawingRow);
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
