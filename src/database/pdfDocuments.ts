import {
  and,
  desc,
  eq,
  getTableColumns,
  gt,
  inArray,
  isNull,
  min,
  or,
  type SQL,
  sql,
} from 'drizzle-orm';

import type { Size } from '@/domain/drawing/geometry';
import type { Asset } from '@/domain/notes/asset';
import type { NoteKey } from '@/domain/notes/noteEdit';
import { MAX_PDF_PAGE_COUNT } from '@/domain/pdf/PdfError';
import { buildIndexText } from '@/domain/search/searchText';

import type { QueryExecutor } from './Database';
import { defineQuery } from './defineQuery';
import { assets, noteAssets } from './schema/assets';
import { notes } from './schema/notes';
import { pdfDocuments, pdfPages, pdfStrokes } from './schema/pdfs';

export async function findPdfDocument(
  executor: QueryExecutor,
  assetId: string,
): Promise<typeof pdfDocuments.$inferSelect | undefined> {
  const [row] = await executor.select().from(pdfDocuments).where(eq(pdfDocuments.assetId, assetId));
  return row;
}

/** Empty `pageSizes` record that the file is unreadable. Stored sizes never change, as ink relies on them. */
export async function storePageSizes(
  executor: QueryExecutor,
  assetId: string,
  pageSizes: Size[],
): Promise<void> {
  const values = { pageSizes, pageCount: pageSizes.length };
  await executor
    .insert(pdfDocuments)
    .values({ assetId, ...values })
    .onConflictDoUpdate({
      target: pdfDocuments.assetId,
      set: values,
      setWhere: eq(pdfDocuments.pageCount, 0),
    });
}

export async function updatePdfDocument(
  executor: QueryExecutor,
  assetId: string,
  values: { readingPosition: number; openedAt: Date },
): Promise<void> {
  await executor.update(pdfDocuments).set(values).where(eq(pdfDocuments.assetId, assetId));
}

export function countIndexedPages(executor: QueryExecutor, assetId: string): Promise<number> {
  return executor.$count(pdfPages, eq(pdfPages.assetId, assetId));
}

/** Each PDF takes a block of ids below the others, so id order is the latest PDF first, by page. */
async function getFirstPageId(executor: QueryExecutor, assetId: string): Promise<number> {
  const findMinId = async (condition?: SQL): Promise<number | null> => {
    const [row] = await executor
      .select({ id: min(pdfPages.id) })
      .from(pdfPages)
      .where(condition);
    return row?.id ?? null;
  };
  const firstPageId = await findMinId(eq(pdfPages.assetId, assetId));
  return firstPageId ?? ((await findMinId()) ?? 0) - MAX_PDF_PAGE_COUNT;
}

export async function insertPageTexts(
  executor: QueryExecutor,
  assetId: string,
  startIndex: number,
  texts: readonly string[],
): Promise<void> {
  const firstPageId = await getFirstPageId(executor, assetId);
  const rows = texts.map((plainText, index) => ({
    id: firstPageId + startIndex + index,
    assetId,
    pageIndex: startIndex + index,
    plainText,
    indexText: buildIndexText(plainText),
  }));
  await executor.insert(pdfPages).values(rows);
}

/** Returns the attached PDFs that have unindexed pages: the last opened first, then the newest. */
export function listUnindexedPdfs(executor: QueryExecutor): Promise<Asset[]> {
  const attachedIds = executor
    .select({ id: noteAssets.assetId })
    .from(noteAssets)
    .where(eq(noteAssets.isInBody, true));
  const lastIndex = sql`(select coalesce(max(${pdfPages.pageIndex}), -1) from ${pdfPages} where ${eq(pdfPages.assetId, assets.id)})`;
  const isIncomplete = or(
    isNull(pdfDocuments.assetId),
    gt(pdfDocuments.pageCount, sql`${lastIndex} + 1`),
  );
  return executor
    .select(getTableColumns(assets))
    .from(assets)
    .leftJoin(pdfDocuments, eq(pdfDocuments.assetId, assets.id))
    .where(and(eq(assets.kind, 'pdf'), inArray(assets.id, attachedIds), isIncomplete))
    .orderBy(desc(pdfDocuments.openedAt), desc(assets.createdAt));
}

/** Returns the text of each page that is indexed so far. */
export const pdfPageTextsQuery = defineQuery([pdfPages], async ({ database }, assetId: string) => {
  const rows = await database
    .select({ plainText: pdfPages.plainText })
    .from(pdfPages)
    .where(eq(pdfPages.assetId, assetId))
    .orderBy(pdfPages.pageIndex);
  return rows.map(({ plainText }) => plainText);
});

export const pdfPageTextQuery = defineQuery(
  [pdfPages],
  async ({ database }, { assetId, pageIndex }: { assetId: string; pageIndex: number }) => {
    const [row] = await database
      .select({ plainText: pdfPages.plainText })
      .from(pdfPages)
      .where(and(eq(pdfPages.assetId, assetId), eq(pdfPages.pageIndex, pageIndex)));
    return row?.plainText;
  },
);

export const noteAttachmentsQuery = defineQuery(
  [notes, noteAssets, assets, pdfStrokes],
  ({ database }, { moduleId, weekId }: NoteKey) =>
    database
      .select({
        assetId: assets.id,
        inkPageCount: sql<number>`(select count(distinct ${pdfStrokes.pageIndex}) from ${pdfStrokes} where ${eq(pdfStrokes.assetId, assets.id)})`,
      })
      .from(notes)
      .innerJoin(noteAssets, and(eq(noteAssets.noteId, notes.id), eq(noteAssets.isInBody, true)))
      .innerJoin(assets, and(eq(assets.id, noteAssets.assetId), eq(assets.kind, 'pdf')))
      .where(and(eq(notes.moduleId, moduleId), eq(notes.weekId, weekId), isNull(notes.deletedAt))),
);
