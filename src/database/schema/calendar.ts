import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { CalendarDate } from '@/domain/calendar/calendarDate';

import { createBooleanColumn } from './columns';

export const terms = sqliteTable('terms', {
  id: text().primaryKey(),
  name: text().notNull(),
  startDate: text().notNull(),
  weekCount: integer().notNull(),
  breakStartDates: text({ mode: 'json' }).$type<CalendarDate[]>().notNull().default([]),
  firstWeekNumber: integer(),
});

/** Contiguous: every week from the first row to the last has a row. */
export const weeks = sqliteTable('weeks', {
  id: text().primaryKey(),
  /** Null in a vacation. */
  termId: text().references(() => terms.id, { onDelete: 'set null' }),
  startDate: text().notNull().unique(),
  isTeaching: createBooleanColumn().notNull(),
  number: integer(),
  label: text().notNull(),
});
