import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { createBooleanColumn, createInstantColumn, createParentIdColumn } from './columns';
import { notes } from './notes';

export const assets = sqliteTable('assets', {
  id: text().primaryKey(),
  kind: text({ enum: ['image', 'pdf'] }).notNull(),
  /** Relative to the document directory: `assets/<id>.<extension>`. */
  path: text().notNull(),
  fileName: text().notNull(),
  byteCount: integer().notNull(),
  width: integer(),
  height: integer(),
  createdAt: createInstantColumn().notNull(),
});

/** The assets that a note's body refers to, or once did. */
export const noteAssets = sqliteTable(
  'note_assets',
  {
    noteId: createParentIdColumn(() => notes.id),
    assetId: text()
      .notNull()
      .references(() => assets.id),
    /** False once only the note's versions can refer to the asset. */
    isInBody: createBooleanColumn().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.noteId, table.assetId] }),
    index('note_assets_asset').on(table.assetId),
  ],
);
