import { sql } from 'drizzle-orm';
import { index, real, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';

import { createInstantColumn, createParentIdColumn } from './columns';
import { modules } from './modules';

/** A weighted piece of a module's work. Triggers copy its source's title and module into it. */
export const gradeItems = sqliteTable(
  'grade_items',
  {
    id: text().primaryKey(),
    moduleId: createParentIdColumn(() => modules.id),
    title: text().notNull(),
    /** A percentage of the module. */
    weight: real().notNull(),
    sourceKind: text({ enum: ['todo', 'series', 'exam'] }),
    /** Not a foreign key: the item and its grades outlive a purged source. */
    sourceId: text(),
    deletedAt: createInstantColumn(),
  },
  (table) => [
    uniqueIndex('grade_items_source')
      .on(table.sourceId)
      .where(sql`deleted_at is null`),
  ],
);

/** The result of an item, or of one occurrence if the item is a series. */
export const grades = sqliteTable(
  'grades',
  {
    id: text().primaryKey(),
    itemId: createParentIdColumn(() => gradeItems.id),
    /** The id of the occurrence's to-do, which the grade outlives. */
    occurrenceId: text(),
    occurrenceDate: text(),
    points: real().notNull(),
    /** Null if `points` is a percentage. */
    maxPoints: real(),
    deletedAt: createInstantColumn(),
  },
  (table) => [index('grades_item').on(table.itemId)],
);
