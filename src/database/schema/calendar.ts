import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { CalendarDate } from '@/domain/calendar/calendarDate';
import type { ClinicalPattern } from '@/domain/terms/calendarSystem';
import { TERM_EDIT_SCOPES } from '@/domain/terms/term';
import type { WeekNumbering } from '@/domain/terms/weekNumbering';
import type { ModuleIdentity } from '@/domain/timetable/detectedTimetable';

import { createBooleanColumn, createInstantColumn } from './columns';

/** At most one row. */
export const calendarProfiles = sqliteTable('calendar_profiles', {
  systemId: text().notNull(),
  universityId: text(),
  clinicalPatternId: text().$type<ClinicalPattern['id']>(),
  numbering: text({ mode: 'json' }).$type<WeekNumbering>().notNull(),
});

export const terms = sqliteTable('terms', {
  id: text().primaryKey(),
  name: text().notNull(),
  startDate: text().notNull(),
  weekCount: integer().notNull(),
  breakStartDates: text({ mode: 'json' }).$type<CalendarDate[]>().notNull().default([]),
  firstWeekNumber: integer(),
  breakName: text(),
  /** The `TermChange.key` of each difference from the timetable that the student has kept. */
  declinedChangeKeys: text({ mode: 'json' }).$type<string[]>().notNull().default([]),
  editScope: text({ enum: TERM_EDIT_SCOPES }).notNull().default('none'),
  /** A term that the student deleted or declined keeps its row, so that no sync offers it again. */
  isDismissed: createBooleanColumn().notNull().default(false),
  /** Set while a dismissed term is in Recently deleted. Once it is purged, a sync can offer it. */
  deletedAt: createInstantColumn(),
});

/** Contiguous, and never deleted: a note's week always exists and can be browsed to. */
export const weeks = sqliteTable('weeks', {
  id: text().primaryKey(),
  /** Null in a vacation. */
  termId: text().references(() => terms.id, { onDelete: 'set null' }),
  startDate: text().notNull().unique(),
  isTeaching: createBooleanColumn().notNull(),
  number: integer(),
  label: text().notNull(),
});

/** The device's own ids for these calendars are in `device_state`. */
export const connectedCalendars = sqliteTable('connected_calendars', {
  id: text().primaryKey(),
  title: text().notNull(),
  sourceName: text().notNull(),
});

/** The exams and deadlines in the last imported `.ics` timetable, which cannot be read again. */
export const importedAssessments = sqliteTable('imported_assessments', {
  kind: text({ enum: ['exam', 'deadline', 'cancellation'] }).notNull(),
  eventId: text().notNull(),
  title: text().notNull(),
  module: text({ mode: 'json' }).$type<ModuleIdentity>(),
  location: text(),
  startsAt: createInstantColumn().notNull(),
  endsAt: createInstantColumn().notNull(),
  isAllDay: createBooleanColumn().notNull(),
});
