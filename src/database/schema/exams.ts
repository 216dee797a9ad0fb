import { index, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { EXAM_FORMATS } from '@/domain/exams/exam';

import { createInstantColumn } from './columns';
import { modules } from './modules';

export const exams = sqliteTable(
  'exams',
  {
    id: text().primaryKey(),
    moduleId: text()
      .notNull()
      .references(() => modules.id, { onDelete: 'cascade' }),
    startsAt: createInstantColumn().notNull(),
    format: text({ enum: EXAM_FORMATS }).notNull(),
    location: text(),
    deletedAt: createInstantColumn(),
  },
  (table) => [index('exams_starts_at').on(table.startsAt)],
);
