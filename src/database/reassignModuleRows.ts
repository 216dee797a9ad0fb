import { and, eq, isNull } from 'drizzle-orm';

import type { QueryExecutor } from './Database';
import { addModuleTerms } from './moduleTerms';
import { platformCourses } from './schema/assessments';
import { examModules, exams } from './schema/exams';
import { gradeItems } from './schema/grades';
import { classes, classSeries, moduleMatchKeys, moduleTerms } from './schema/modules';
import { notes } from './schema/notes';
import { todos, todoSeries } from './schema/todos';

const CONTENT_TABLES = [
  notes,
  todos,
  todoSeries,
  exams,
  examModules,
  classes,
  classSeries,
  platformCourses,
  gradeItems,
];

/** Deleted rows count as content, because they can be restored. */
export async function isModuleEmpty(executor: QueryExecutor, moduleId: string): Promise<boolean> {
  for (const table of CONTENT_TABLES) {
    if ((await executor.$count(table, eq(table.moduleId, moduleId))) > 0) return false;
  }
  return true;
}

/** Includes empty notes, which may hold history. */
export function listModuleNoteRows(
  executor: QueryExecutor,
  moduleId: string,
): Promise<{ id: string; weekId: string }[]> {
  return executor
    .select({ id: notes.id, weekId: notes.weekId })
    .from(notes)
    .where(and(eq(notes.moduleId, moduleId), isNull(notes.deletedAt)));
}

/**
 * Points every row that refers to `sourceId` at `targetId`. Plans follow their to-dos. The modules
 * must not both have a note in the same week.
 */
export async function reassignModuleRows(
  transaction: QueryExecutor,
  sourceId: string,
  targetId: string,
): Promise<void> {
  for (const table of [...CONTENT_TABLES, moduleMatchKeys]) {
    await transaction.update(table).set({ moduleId: targetId }).where(eq(table.moduleId, sourceId));
  }
  const sourceTerms = await transaction
    .select()
    .from(moduleTerms)
    .where(eq(moduleTerms.moduleId, sourceId));
  await addModuleTerms(
    transaction,
    sourceTerms.map(({ termId }) => ({ moduleId: targetId, termId })),
  );
}
