import { index, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { TODO_TYPES } from '@/domain/todos/todo';

import { createBooleanColumn, createInstantColumn } from './columns';
import { exams } from './exams';
import { modules } from './modules';
import { notes } from './notes';

export const todos = sqliteTable(
  'todos',
  {
    id: text().primaryKey(),
    title: text().notNull(),
    type: text({ enum: TODO_TYPES }).notNull(),
    dueDate: text(),
    /** Set when the to-do has a due time. */
    dueAt: createInstantColumn(),
    moduleId: text().references(() => modules.id, { onDelete: 'cascade' }),
    examId: text().references(() => exams.id, { onDelete: 'set null' }),
    /** The note that holds this to-do as a checkbox. */
    noteId: text().references(() => notes.id, { onDelete: 'set null' }),
    /** The checkbox's state in the last saved body. Null until a saved body contains it. */
    isCheckedInNote: createBooleanColumn(),
    createdAt: createInstantColumn().notNull(),
    completedAt: createInstantColumn(),
    deletedAt: createInstantColumn(),
  },
  (table) => [
    index('todos_completed_at').on(table.completedAt, table.dueDate),
    index('todos_due_date').on(table.dueDate),
    index('todos_note').on(table.noteId),
  ],
);
