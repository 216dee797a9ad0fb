import { sql } from 'drizzle-orm';
import { index, integer, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';

import { type BriefPart, STEP_STATES, type Substep, WORK_KINDS } from '@/domain/plans/plan';

import { createBooleanColumn, createInstantColumn, createParentIdColumn } from './columns';
import { todos } from './todos';

export const plans = sqliteTable(
  'plans',
  {
    id: text().primaryKey(),
    /** The assignment, which carries the title, module, deadline and reminders. */
    todoId: createParentIdColumn(() => todos.id),
    workKind: text({ enum: WORK_KINDS }).notNull(),
    wordCount: integer(),
    /** The assignment's due date when the steps were last scheduled. */
    scheduledDueDate: text().notNull(),
    includesHolidays: createBooleanColumn().notNull(),
    createdAt: createInstantColumn().notNull(),
    deletedAt: createInstantColumn(),
    // After the often-read columns, so that reading those does not traverse its overflow pages.
    briefText: text().notNull(),
    parts: text({ mode: 'json' }).$type<BriefPart[]>().notNull().default([]),
  },
  (table) => [
    uniqueIndex('plans_active_todo')
      .on(table.todoId)
      .where(sql`deleted_at is null`),
  ],
);

const stepColumns = {
  id: text().primaryKey(),
  planId: createParentIdColumn(() => plans.id),
  /** Zero-based and without gaps within a plan. */
  sortIndex: integer().notNull(),
  title: text().notNull(),
  estimatedMinutes: integer().notNull(),
  wordCount: integer(),
  marksLabel: text(),
  interimDueDate: text(),
  dueDate: text().notNull(),
  state: text({ enum: STEP_STATES }).notNull(),
  completedAt: createInstantColumn(),
  substeps: text({ mode: 'json' }).$type<Substep[]>().notNull(),
  details: text({ mode: 'json' }).$type<string[]>().notNull().default([]),
  sourceKey: text(),
};

export const planSteps = sqliteTable('plan_steps', stepColumns, (table) => [
  index('plan_steps_plan').on(table.planId, table.sortIndex),
]);

/** `sortIndex` is the index that the step had when it was deleted. */
export const deletedPlanSteps = sqliteTable('deleted_plan_steps', {
  ...stepColumns,
  deletedAt: createInstantColumn().notNull(),
});
