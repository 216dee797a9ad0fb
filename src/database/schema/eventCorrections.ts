import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { EVENT_ROLES } from '@/domain/timetable/corrections/timetableEntry';
import type { ModuleIdentity } from '@/domain/timetable/detectedTimetable';

import { createBooleanColumn, createInstantColumn } from './columns';

/** See `EventCorrection`. It names its module by match key, so it follows a merge or a deletion. */
export const eventCorrections = sqliteTable('event_corrections', {
  groupKey: text().primaryKey(),
  role: text({ enum: EVENT_ROLES }).notNull(),
  module: text({ mode: 'json' }).$type<ModuleIdentity>(),
});

/** The events of imported files before any correction. A file cannot be read again. */
export const importedEntries = sqliteTable('imported_entries', {
  role: text({ enum: EVENT_ROLES }).notNull(),
  eventId: text().notNull(),
  title: text().notNull(),
  module: text({ mode: 'json' }).$type<ModuleIdentity>(),
  classType: text(),
  location: text(),
  startsAt: createInstantColumn().notNull(),
  endsAt: createInstantColumn().notNull(),
  isAllDay: createBooleanColumn().notNull(),
});
