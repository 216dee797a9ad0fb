import { index, integer, primaryKey, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { CalendarDate } from '@/domain/calendar/calendarDate';
import { CLASS_SOURCES } from '@/domain/modules/moduleClass';
import type { DatedClass, SeriesSegment } from '@/domain/schedule/classSeries';
import type { DetectedClass } from '@/domain/timetable/detectedTimetable';
import { MODULE_COLORS } from '@/theme/appearance';

import { terms } from './calendar';
import { createBooleanColumn, createInstantColumn, createParentIdColumn } from './columns';

export const modules = sqliteTable('modules', {
  id: text().primaryKey(),
  code: text(),
  title: text().notNull(),
  color: text({ enum: MODULE_COLORS }).notNull(),
  sortIndex: integer().notNull(),
  credits: real(),
  /** Deleting a module hides its notes, to-dos, exams and plans without changing their rows. */
  deletedAt: createInstantColumn(),
});

/** Maps each group of timetable events to its module. A merged module has several keys. */
export const moduleMatchKeys = sqliteTable('module_match_keys', {
  matchKey: text().primaryKey(),
  /** Null for a declined or purged module, which the review lists as left out. */
  moduleId: text().references(() => modules.id, { onDelete: 'set null' }),
});

export const moduleTerms = sqliteTable(
  'module_terms',
  {
    moduleId: createParentIdColumn(() => modules.id),
    termId: createParentIdColumn(() => terms.id),
  },
  (table) => [primaryKey({ columns: [table.termId, table.moduleId] })],
);

/** A module that the timetable has added to a term or dropped from it, until the student accepts. */
export const moduleTermOffers = sqliteTable(
  'module_term_offers',
  {
    moduleId: createParentIdColumn(() => modules.id),
    termId: createParentIdColumn(() => terms.id),
    kind: text({ enum: ['add', 'remove'] }).notNull(),
    isDeclined: createBooleanColumn().notNull().default(false),
  },
  (table) => [primaryKey({ columns: [table.termId, table.moduleId, table.kind] })],
);

/** The groups of events in imported files that are not stored modules. A file cannot be read again. */
export const importedModules = sqliteTable('imported_modules', {
  matchKey: text().primaryKey(),
  code: text(),
  title: text().notNull(),
  isLikelyModule: createBooleanColumn().notNull(),
  classes: text({ mode: 'json' })
    .$type<(Omit<DetectedClass, 'startsAt' | 'endsAt'> & { startsAt: number; endsAt: number })[]>()
    .notNull(),
});

/** The classes read from calendars and files. */
export const classes = sqliteTable(
  'classes',
  {
    id: text().primaryKey(),
    moduleId: createParentIdColumn(() => modules.id),
    /** The event's own title. */
    title: text(),
    /** As displayed: "Lecture", "Lab". */
    classType: text(),
    location: text(),
    startsAt: createInstantColumn().notNull(),
    endsAt: createInstantColumn().notNull(),
    source: text({ enum: CLASS_SOURCES }).notNull().default('calendar'),
  },
  (table) => [index('classes_starts_at').on(table.startsAt)],
);

/** The classes entered by hand. */
export const classSeries = sqliteTable('class_series', {
  id: text().primaryKey(),
  moduleId: createParentIdColumn(() => modules.id),
  termId: text().references(() => terms.id, { onDelete: 'cascade' }),
  segments: text({ mode: 'json' }).$type<SeriesSegment[]>().notNull(),
  movedClasses: text({ mode: 'json' }).$type<Record<CalendarDate, DatedClass>>().notNull(),
  cancelledDates: text({ mode: 'json' }).$type<CalendarDate[]>().notNull(),
  /** For the deleted later classes of a series, the series that restoring them rejoins. */
  splitFromId: text(),
  deletedAt: createInstantColumn(),
});
