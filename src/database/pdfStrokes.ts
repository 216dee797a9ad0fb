import { and, eq, inArray, isNull, sql } from 'drizzle-orm';

import type { DeletedItemSummary } from '@/domain/deleted-items/deletedItem';
import type { Stroke } from '@/domain/drawing/drawingElement';
import { getStrokePageIndex } from '@/domain/pdf/pageInk';
import type { PdfLayout } from '@/domain/pdf/pdfLayout';

import type { QueryExecutor } from './Database';
import { defineQuery } from './defineQuery';
import { readInBatches } from './readInBatches';
import { assets, noteAssets } from './schema/assets';
import { modules } from './schema/modules';
import { notes } from './schema/notes';
import { deletedPdfSelections, pdfStrokes } from './schema/pdfs';
import { writeInChunks } from './writeInChunks';

type DeletedPdfSelectionRow = typeof deletedPdfSelections.$inferSelect;

export async function listPdfStrokes(
  transaction: QueryExecutor,
  assetId: string,
): Promise<Stroke[]> {
  const rows = await readInBatches((limit, offset) =>
    transaction
      .select({ id: pdfStrokes.id, sortIndex: pdfStrokes.sortIndex, data: pdfStrokes.data })
      .from(pdfStrokes)
      .where(eq(pdfStrokes.assetId, assetId))
      .orderBy(pdfStrokes.pageIndex, sql`rowid`)
      .limit(limit)
      .offset(offset),
  );
  return rows.map(({ id, sortIndex, data }) => ({ ...data, id, sortIndex }));
}

/** Returns the strokes as a JSON array without parsing them, or null if there is none. */
export async function serializePdfStrokes(
  executor: QueryExecutor,
  assetId: string,
): Promise<string | null> {
  const { id, sortIndex, data } = pdfStrokes;
  const stroke = sql`json_set(${data}, '$.id', ${id}, '$.sortIndex', ${sortIndex})`;
  const [row] = await executor
    .select({ json: sql<string | null>`nullif(json_group_array(${stroke}), '[]')` })
    .from(pdfStrokes)
    .where(eq(pdfStrokes.assetId, assetId));
  return row?.json ?? null;
}

export function upsertPdfStrokes(
  executor: QueryExecutor,
  { assetId, layout, savedAt }: { assetId: string; layout: PdfLayout; savedAt: Date },
  strokes: readonly Stroke[],
): Promise<void> {
  const rows = strokes.map((stroke) => {
    const { id, sortIndex, ...data } = stroke;
    return { id, assetId, pageIndex: getStrokePageIndex(layout, stroke), sortIndex, savedAt, data };
  });
  return writeInChunks(rows, (chunk) =>
    executor
      .insert(pdfStrokes)
      .values(chunk)
      .onConflictDoUpdate({
        target: pdfStrokes.id,
        set: { savedAt, pageIndex: sql`excluded.page_index`, data: sql`excluded.data` },
      }),
  );
}

export function deletePdfStrokes(
  executor: QueryExecutor,
  strokeIds: readonly string[],
): Promise<void> {
  return writeInChunks(strokeIds, (chunk) =>
    executor.delete(pdfStrokes).where(inArray(pdfStrokes.id, chunk)),
  );
}

export async function insertDeletedPdfSelection(
  executor: QueryExecutor,
  selection: DeletedPdfSelectionRow,
): Promise<void> {
  await executor.insert(deletedPdfSelections).values(selection);
}

/** Returns the removed row, if there was one. */
export async function removeDeletedPdfSelection(
  executor: QueryExecutor,
  deletionId: string,
): Promise<DeletedPdfSelectionRow | undefined> {
  const [row] = await executor
    .delete(deletedPdfSelections)
    .where(eq(deletedPdfSelections.id, deletionId))
    .returning();
  return row;
}

/** The selections of a PDF that no note shows are hidden with it. */
export function listDeletedPdfSelections(executor: QueryExecutor): Promise<DeletedItemSummary[]> {
  // The cross join makes SQLite start from the selections instead of scanning every attachment.
  return executor
    .select({
      id: deletedPdfSelections.id,
      title: assets.fileName,
      moduleId: notes.moduleId,
      weekId: notes.weekId,
    })
    .from(deletedPdfSelections)
    .crossJoin(noteAssets)
    .innerJoin(assets, eq(assets.id, noteAssets.assetId))
    .innerJoin(notes, and(eq(notes.id, noteAssets.noteId), isNull(notes.deletedAt)))
    .innerJoin(modules, and(eq(modules.id, notes.moduleId), isNull(modules.deletedAt)))
    .where(and(eq(noteAssets.assetId, deletedPdfSelections.assetId), eq(noteAssets.isInBody, true)))
    .groupBy(deletedPdfSelections.id);
}

/** Returns the index of each page that has ink. */
export const pdfInkPagesQuery = defineQuery([pdfStrokes], async ({ database }, assetId: string) => {
  const rows = await database
    .selectDistinct({ pageIndex: pdfStrokes.pageIndex })
    .from(pdfStrokes)
    .where(eq(pdfStrokes.assetId, assetId));
  return rows.map(({ pageIndex }) => pageIndex);
});
