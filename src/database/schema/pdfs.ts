// Every row here belongs to an asset, so it follows the attachment from note to note.
import { index, integer, real, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';

import type { DrawingElement, StrokeContent } from '@/domain/drawing/drawingElement';
import type { Size } from '@/domain/drawing/geometry';

import { assets } from './assets';
import { createInstantColumn, createParentIdColumn } from './columns';

/** One row per PDF that the app has tried to read. */
export const pdfDocuments = sqliteTable('pdf_documents', {
  assetId: text()
    .primaryKey()
    .references(() => assets.id, { onDelete: 'cascade' }),
  /** Zero if the file is locked, damaged or too long. */
  pageCount: integer().notNull(),
  readingPosition: real().notNull().default(0),
  openedAt: createInstantColumn(),
  pageSizes: text({ mode: 'json' }).$type<Size[]>().notNull(),
});

/** The text of each indexed page. A PDF is indexed from its first page, without gaps. */
export const pdfPages = sqliteTable(
  'pdf_pages',
  {
    id: integer().primaryKey(),
    assetId: createParentIdColumn(() => assets.id),
    pageIndex: integer().notNull(),
    plainText: text().notNull(),
    /** `plainText` as the full-text index compares it. */
    indexText: text().notNull(),
  },
  (table) => [uniqueIndex('pdf_pages_asset').on(table.assetId, table.pageIndex)],
);

export const pdfStrokes = sqliteTable(
  'pdf_strokes',
  {
    id: text().primaryKey(),
    assetId: createParentIdColumn(() => assets.id),
    /** The page under the stroke's center. */
    pageIndex: integer().notNull(),
    sortIndex: integer().notNull(),
    savedAt: createInstantColumn().notNull(),
    data: text({ mode: 'json' }).$type<StrokeContent>().notNull(),
  },
  (table) => [index('pdf_strokes_asset').on(table.assetId, table.pageIndex)],
);

/** One row per lasso selection that was deleted from a PDF. */
export const deletedPdfSelections = sqliteTable('deleted_pdf_selections', {
  id: text().primaryKey(),
  assetId: createParentIdColumn(() => assets.id),
  deletedAt: createInstantColumn().notNull(),
  elements: text({ mode: 'json' }).$type<readonly DrawingElement[]>().notNull(),
});
