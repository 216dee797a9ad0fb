import { eq, isNotNull } from 'drizzle-orm';

import type { AssessmentRecord } from '@/domain/exams/assessment';

import type { QueryExecutor } from './Database';
import { assessmentRecords } from './schema/assessments';
import { moduleMatchKeys } from './schema/modules';
import { TODO_TABLES } from './todos';

/** The tables that an import compares a feed with. */
export const ASSESSMENT_TABLES = [assessmentRecords, moduleMatchKeys, ...TODO_TABLES];

export function listAssessmentRecords(executor: QueryExecutor): Promise<AssessmentRecord[]> {
  return executor.select().from(assessmentRecords).orderBy(assessmentRecords.start);
}

export function listMovedRecords(executor: QueryExecutor): Promise<AssessmentRecord[]> {
  return executor
    .select()
    .from(assessmentRecords)
    .where(isNotNull(assessmentRecords.previousBooking))
    .orderBy(assessmentRecords.start);
}

export async function upsertAssessmentRecord(
  executor: QueryExecutor,
  record: AssessmentRecord,
): Promise<void> {
  await executor
    .insert(assessmentRecords)
    .values(record)
    .onConflictDoUpdate({ target: assessmentRecords.id, set: record });
}

export async function clearPreviousBooking(
  executor: QueryExecutor,
  recordId: string,
): Promise<void> {
  await executor
    .update(assessmentRecords)
    .set({ previousBooking: null })
    .where(eq(assessmentRecords.id, recordId));
}
