import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { EXAM_FORMATS } from '@/domain/exams/exam';

import { weeks } from './calendar';
import { createBooleanColumn, createInstantColumn, createParentIdColumn } from './columns';
import { modules } from './modules';

export const exams = sqliteTable(
  'exams',
  {
    id: text().primaryKey(),
    moduleId: createParentIdColumn(() => modules.id),
    startsAt: createInstantColumn().notNull(),
    isAllDay: createBooleanColumn().notNull().default(false),
    durationMinutes: integer(),
    format: text({ enum: EXAM_FORMATS }).notNull(),
    location: text(),
    name: text(),
    isCancelled: createBooleanColumn().notNull().default(false),
    /** The covered weeks. See `ExamCoverage`. */
    firstWeekId: text().references(() => weeks.id),
    lastWeekId: text().references(() => weeks.id),
    deletedAt: createInstantColumn(),
  },
  (table) => [index('exams_starts_at').on(table.startsAt)],
);

/** The modules that an exam covers in addition to its own. */
export const examModules = sqliteTable(
  'exam_modules',
  {
    examId: createParentIdColumn(() => exams.id),
    moduleId: createParentIdColumn(() => modules.id),
  },
  (table) => [index('exam_modules_exam').on(table.examId)],
);

/** The device calendars that exams were imported from. Their ids are in `device_state`. */
export const examCalendars = sqliteTable(
  'exam_calendars',
  { sourceName: text().notNull(), title: text().notNull() },
  (table) => [primaryKey({ columns: [table.sourceName, table.title] })],
);
