import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { CLASS_SOURCES } from '@/domain/modules/moduleClass';
import { MODULE_COLORS } from '@/theme/appearance';

import { terms } from './calendar';
import { createInstantColumn } from './columns';

export const modules = sqliteTable('modules', {
  id: text().primaryKey(),
  code: text(),
  title: text().notNull(),
  color: text({ enum: MODULE_COLORS }).notNull(),
  sortIndex: integer().notNull(),
  /** Deleting a module hides its notes, to-dos, exams and plans without changing their rows. */
  deletedAt: createInstantColumn(),
});

/** Maps each group of timetable events to its module. A merged module has several keys. */
export const moduleMatchKeys = sqliteTable('module_match_keys', {
  matchKey: text().primaryKey(),
  /** Null for a declined or purged module, which no sync offers again. */
  moduleId: text().references(() => modules.id, { onDelete: 'set null' }),
});

export const moduleTerms = sqliteTable(
  'module_terms',
  {
    moduleId: text()
      .notNull()
      .references(() => modules.id, { onDelete: 'cascade' }),
    termId: text()
      .notNull()
      .references(() => terms.id, { onDelete: 'cascade' }),
  },
  (table) => [primaryKey({ columns: [table.termId, table.moduleId] })],
);

export const classes = sqliteTable(
  'classes',
  {
    id: text().primaryKey(),
    moduleId: text()
      .notNull()
      .references(() => modules.id, { onDelete: 'cascade' }),
    /** As displayed: "Lecture", "Lab". */
    classType: text(),
    location: text(),
    startsAt: createInstantColumn().notNull(),
    endsAt: createInstantColumn().notNull(),
    source: text({ enum: CLASS_SOURCES }).notNull().default('calendar'),
  },
  (table) => [index('classes_starts_at').on(table.startsAt)],
);
