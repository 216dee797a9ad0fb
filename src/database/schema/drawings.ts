import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { ElementContent } from '@/domain/drawing/drawingElement';

import { assets } from './assets';
import { notes } from './notes';

/** One row per stroke or placed picture. */
export const drawingElements = sqliteTable(
  'drawing_elements',
  {
    id: text().primaryKey(),
    noteId: text()
      .notNull()
      .references(() => notes.id, { onDelete: 'cascade' }),
    sortIndex: integer().notNull(),
    assetId: text().references(() => assets.id),
    data: text({ mode: 'json' }).$type<ElementContent>().notNull(),
  },
  (table) => [index('drawing_elements_note').on(table.noteId, table.sortIndex)],
);
