import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { ASSESSMENT_KINDS, type Booking } from '@/domain/exams/assessment';
import type { ModuleIdentity } from '@/domain/timetable/detectedTimetable';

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
  location: text(),
  previousBooking: text({ mode: 'json' }).$type<Booking>(),
});
