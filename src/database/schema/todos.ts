import { sql } from 'drizzle-orm';
import { index, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { TimeOfDay } from '@/domain/todos/deadline';
import { type RepeatRule, TODO_TYPES } from '@/domain/todos/todo';

import { createBooleanColumn, createInstantColumn, createParentIdColumn } from './columns';
import { exams } from './exams';
import { modules } from './modules';
import { notes } from './notes';

export const todos = sqliteTable(
  'todos',
  {
    id: text().primaryKey(),
    title: text().notNull(),
    type: text({ enum: TODO_TYPES }).notNull(),
    details: text().notNull().default(''),
    /** The page of an imported to-do on its learning platform. */
    url: text(),
    dueDate: text(),
    /** Set when the to-do has a due time. */
    dueAt: createInstantColumn(),
    moduleId: text().references(() => modules.id, { onDelete: 'cascade' }),
    examId: text().references(() => exams.id, { onDelete: 'set null' }),
    /** The note that holds this to-do as a checkbox. */
    noteId: text().references(() => notes.id, { onDelete: 'set null' }),
    /** The checkbox's state in the last saved body. Null until a saved body contains it. */
    isCheckedInNote: createBooleanColumn(),
    /** The learning platform that it was imported from, such as "Canvas". */
    platformName: text(),
    /** Set while its source lists it as cancelled. */
    isCancelled: createBooleanColumn().notNull().default(false),
    createdAt: createInstantColumn().notNull(),
    completedAt: createInstantColumn(),
    deletedAt: createInstantColumn(),
  },
  (table) => [
    index('todos_completed_at').on(table.completedAt, table.dueDate),
    index('todos_due_date').on(table.dueDate),
    index('todos_note').on(table.noteId),
    index('todos_deleted_at')
      .on(table.deletedAt)
      .where(sql`deleted_at IS NOT NULL`),
  ],
);

/** A repeating to-do: its rule, and the values that a new occurrence starts with. */
export const todoSeries = sqliteTable('todo_series', {
  id: text().primaryKey(),
  title: text().notNull(),
  type: text({ enum: TODO_TYPES }).notNull(),
  details: text().notNull(),
  moduleId: text().references(() => modules.id, { onDelete: 'cascade' }),
  examId: text().references(() => exams.id, { onDelete: 'set null' }),
  /** Null once the student has stopped the repetition. */
  repeatRule: text({ mode: 'json' }).$type<RepeatRule>(),
  /** The rule applies from this day to the end of its term. */
  startDate: text().notNull(),
  dueTime: text({ mode: 'json' }).$type<TimeOfDay>(),
});

/** Makes a row of `todos` an occurrence of a series. */
export const todoOccurrences = sqliteTable(
  'todo_occurrences',
  {
    /** Not a foreign key: the row outlives a purged to-do, so that the series never adds it again. */
    todoId: text().primaryKey(),
    seriesId: createParentIdColumn(() => todoSeries.id),
    /** The deadline that the rule gave. The to-do's own differs if the student rescheduled it. */
    scheduledDate: text().notNull(),
    scheduledAt: createInstantColumn(),
    /** Hides the to-do while the rule gives it no deadline, as when its class is cancelled. */
    isCancelled: createBooleanColumn().notNull().default(false),
    /** On each occurrence deleted as "this and later ones", the `todoId` of the first. */
    deletedWithId: text(),
  },
  (table) => [index('todo_occurrences_series').on(table.seriesId)],
);
