import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { createBooleanColumn } from './columns';

export const terms = sqliteTable('terms', {
  id: text().primaryKey(),
  name: text().notNull(),
  startDate: text().notNull(),
  weekCount: integer().notNull(),
});

export const weeks = sqliteTable('weeks', {
  id: text().primaryKey(),
  /** Null in a vacation. */
  termId: text().references(() => terms.id, { onDelete: 'set null' }),
  startDate: text().notNull().unique(),
  isTeaching: createBooleanColumn().notNull(),
  /** As students say it: "Week 4", "0th week", "Break". */
  label: text().notNull(),
});
