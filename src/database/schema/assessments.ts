import { integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { ASSESSMENT_KINDS, type Booking } from '@/domain/exams/assessment';
import type { ModuleIdentity } from '@/domain/timetable/detectedTimetable';

import { createBooleanColumn } from './columns';
import { modules } from './modules';

/** See `AssessmentRecord`. */
export const assessmentRecords = sqliteTable('assessment_records', {
  id: text().primaryKey(),
  sourceId: text().notNull(),
  kind: text({ enum: ASSESSMENT_KINDS }).notNull(),
  /** Not a foreign key: a record outlives its exam or to-do, so that no import adds that again. */
  targetId: text(),
  eventId: text().notNull(),
  title: text().notNull(),
  module: text({ mode: 'json' }).$type<ModuleIdentity>(),
  start: text().notNull(),
  durationMinutes: integer(),
  location: text(),
  previousBooking: text({ mode: 'json' }).$type<Booking>(),
  isCancelled: createBooleanColumn().notNull().default(false),
  notice: text({ enum: ['added', 'cancelled'] }),
});

/** The student's choice for each course of a learning platform. */
export const platformCourses = sqliteTable(
  'platform_courses',
  {
    sourceId: text().notNull(),
    courseKey: text().notNull(),
    moduleId: text().references(() => modules.id, { onDelete: 'cascade' }),
    isAccepted: createBooleanColumn().notNull(),
  },
  (table) => [primaryKey({ columns: [table.sourceId, table.courseKey] })],
);

/** The device calendars that deadlines are read from. Their ids are in `device_state`. */
export const deadlineCalendars = sqliteTable(
  'deadline_calendars',
  { sourceName: text().notNull(), title: text().notNull() },
  (table) => [primaryKey({ columns: [table.sourceName, table.title] })],
);
