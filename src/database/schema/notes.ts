import { sql } from 'drizzle-orm';
import { index, integer, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';

import type { DocumentNode, NoteDocument } from '@/domain/document/noteDocument';
import type { NoteEdit } from '@/domain/notes/noteEdit';
import { FONT_IDS, LINE_SPACINGS, TEXT_SIZES } from '@/theme/appearance';

import { weeks } from './calendar';
import {
  createBooleanColumn,
  createBytesColumn,
  createInstantColumn,
  createParentIdColumn,
} from './columns';
import { modules } from './modules';

/** What lists show. The body is in `note_bodies`, so that a list never reads it. */
export const notes = sqliteTable(
  'notes',
  {
    id: text().primaryKey(),
    moduleId: createParentIdColumn(() => modules.id),
    weekId: text()
      .notNull()
      .references(() => weeks.id),
    /** False when the row only holds a drawing, a font choice or the history of an emptied note. */
    hasBody: createBooleanColumn().notNull().default(false),
    preview: text().notNull().default(''),
    wordCount: integer().notNull().default(0),
    imageCount: integer().notNull().default(0),
    chartCount: integer().notNull().default(0),
    fontId: text({ enum: FONT_IDS }),
    textSize: text({ enum: TEXT_SIZES }),
    lineSpacing: text({ enum: LINE_SPACINGS }),
    createdAt: createInstantColumn().notNull(),
    updatedAt: createInstantColumn().notNull(),
    deletedAt: createInstantColumn(),
  },
  (table) => [
    uniqueIndex('notes_week_module')
      .on(table.weekId, table.moduleId)
      .where(sql`deleted_at IS NULL`),
    index('notes_module').on(table.moduleId),
    index('notes_created_at').on(table.createdAt),
    index('notes_updated_at').on(table.updatedAt),
    index('notes_deleted_at')
      .on(table.deletedAt)
      .where(sql`deleted_at IS NOT NULL`),
  ],
);

export const noteBodies = sqliteTable('note_bodies', {
  /** An explicit rowid, which the full-text index refers to. */
  id: integer().primaryKey(),
  noteId: createParentIdColumn(() => notes.id).unique(),
  plainText: text().notNull(),
  body: text({ mode: 'json' }).$type<NoteDocument>().notNull(),
  /** `buildIndexText(plainText)`, which the full-text index reads. */
  indexText: text().notNull().default(''),
});

export const noteVersions = sqliteTable(
  'note_versions',
  {
    /** Increases with each version, so the order survives a change of the device's clock. */
    id: integer().primaryKey({ autoIncrement: true }),
    noteId: createParentIdColumn(() => notes.id),
    savedAt: createInstantColumn().notNull(),
    preview: text().notNull(),
    wordCount: integer().notNull(),
    assetIds: text({ mode: 'json' }).$type<string[]>().notNull(),
    compressedBody: createBytesColumn().notNull(),
    /** The note in which the version was saved, if a merge has moved it to another. */
    originalNoteId: text(),
  },
  (table) => [index('note_versions_note').on(table.noteId)],
);

/**
 * Outside edits that the stored body contains and the editor's copy may not. Each save replays them
 * onto that copy; the first save whose copy contains an edit deletes its row.
 */
export const pendingNoteEdits = sqliteTable('pending_note_edits', {
  id: integer().primaryKey({ autoIncrement: true }),
  noteId: createParentIdColumn(() => notes.id),
  edit: text({ mode: 'json' }).$type<NoteEdit>().notNull(),
});

/** Tables, images and attachments deleted from a note. */
export const undoEntries = sqliteTable('undo_entries', {
  id: text().primaryKey(),
  noteId: createParentIdColumn(() => notes.id),
  node: text({ mode: 'json' }).$type<DocumentNode>().notNull(),
  deletedAt: createInstantColumn().notNull(),
});
