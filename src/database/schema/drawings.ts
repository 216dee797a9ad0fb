import { sql } from 'drizzle-orm';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { DrawingElement, ElementContent } from '@/domain/drawing/drawingElement';

import { assets } from './assets';
import { createInstantColumn, createParentIdColumn } from './columns';
import { notes } from './notes';

/** One row per stroke or placed image. */
export const drawingElements = sqliteTable(
  'drawing_elements',
  {
    id: text().primaryKey(),
    noteId: createParentIdColumn(() => notes.id),
    sortIndex: integer().notNull(),
    assetId: text().references(() => assets.id),
    data: text({ mode: 'json' }).$type<ElementContent>().notNull(),
  },
  (table) => [
    index('drawing_elements_note').on(table.noteId, table.sortIndex),
    index('drawing_elements_asset')
      .on(table.assetId)
      .where(sql`asset_id IS NOT NULL`),
  ],
);

/** One row per deleted lasso selection. */
export const deletedSelections = sqliteTable('deleted_selections', {
  id: text().primaryKey(),
  noteId: createParentIdColumn(() => notes.id),
  deletedAt: createInstantColumn().notNull(),
  assetIds: text({ mode: 'json' }).$type<string[]>().notNull(),
  // Last, so that reading the other columns does not traverse its overflow pages.
  elements: text({ mode: 'json' }).$type<readonly DrawingElement[]>().notNull(),
});
