import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { LEARNING_PHASES, REVIEW_ACTIONS } from '@/domain/flashcards/schedule';

import { createInstantColumn, createParentIdColumn } from './columns';
import { notes } from './notes';

/** Derived from each body as it is saved. The question and answer are only in the body. */
export const flashcards = sqliteTable(
  'flashcards',
  {
    id: text().primaryKey(),
    noteId: createParentIdColumn(() => notes.id),
    sortIndex: integer().notNull(),
    /** The headings of the sections around the flashcard, outermost first. */
    headings: text({ mode: 'json' }).$type<string[]>().notNull(),
  },
  (table) => [index('flashcards_note').on(table.noteId)],
);

// The tables below have no foreign key: a flashcard that was cut, or that is only in an old
// version, has no row in `flashcards` until it returns.

/** Append-only. */
export const flashcardReviews = sqliteTable(
  'flashcard_reviews',
  {
    id: integer().primaryKey({ autoIncrement: true }),
    flashcardId: text().notNull(),
    action: text({ enum: REVIEW_ACTIONS }).notNull(),
    reviewedAt: createInstantColumn().notNull(),
    reviewDate: text().notNull(),
  },
  (table) => [index('flashcard_reviews_flashcard').on(table.flashcardId)],
);

/** Derived from `flashcard_reviews`. See `FlashcardSchedule`. */
export const flashcardSchedules = sqliteTable('flashcard_schedules', {
  flashcardId: text().primaryKey(),
  phase: text({ enum: LEARNING_PHASES }).notNull(),
  stability: real().notNull(),
  difficulty: real().notNull(),
  answerCount: integer().notNull(),
  reviewedAt: createInstantColumn().notNull(),
  reviewDate: text().notNull(),
  dueDate: text().notNull(),
  previousReviewDate: text(),
  previousDueDate: text(),
  forgottenAt: createInstantColumn(),
});

/** The flashcards that no review asks. */
export const suspendedFlashcards = sqliteTable('suspended_flashcards', {
  flashcardId: text().primaryKey(),
});
