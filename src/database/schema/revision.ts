import { primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { CONFIDENCE_LEVELS } from '@/domain/revision/topic';

import { createInstantColumn, createParentIdColumn } from './columns';
import { exams } from './exams';
import { notes } from './notes';

/** Derived from each body as it is saved, so that lists of topics read no bodies. */
export const noteTopics = sqliteTable('note_topics', {
  noteId: text()
    .primaryKey()
    .references(() => notes.id, { onDelete: 'cascade' }),
  /** What the note is about, if its headings say. */
  title: text(),
  headings: text({ mode: 'json' }).$type<string[]>().notNull(),
});

/** The latest rating of each topic for each exam. */
export const topicRatings = sqliteTable(
  'topic_ratings',
  {
    examId: createParentIdColumn(() => exams.id),
    noteId: createParentIdColumn(() => notes.id),
    headingKey: text().notNull(),
    confidence: text({ enum: CONFIDENCE_LEVELS }).notNull(),
    revisedAt: createInstantColumn().notNull(),
  },
  (table) => [primaryKey({ columns: [table.examId, table.noteId, table.headingKey] })],
);
