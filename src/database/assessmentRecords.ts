import { inArray, isNotNull, or } from 'drizzle-orm';

import type { AssessmentRecord } from '@/domain/exams/assessment';
import type { PlatformCourse } from '@/domain/exams/platformCourses';

import type { QueryExecutor } from './Database';
import { assessmentRecords, platformCourses } from './schema/assessments';
import { moduleMatchKeys } from './schema/modules';
import { TODO_TABLES } from './todos';
import { writeInChunks } from './writeInChunks';

/** The tables that an import compares a feed with. */
export const ASSESSMENT_TABLES = [
  assessmentRecords,
  platformCourses,
  moduleMatchKeys,
  ...TODO_TABLES,
];

export function listAssessmentRecords(executor: QueryExecutor): Promise<AssessmentRecord[]> {
  return executor.select().from(assessmentRecords).orderBy(assessmentRecords.start);
}

export function listRecordsWithNotices(executor: QueryExecutor): Promise<AssessmentRecord[]> {
  return executor
    .select()
    .from(assessmentRecords)
    .where(or(isNotNull(assessmentRecords.previousBooking), isNotNull(assessmentRecords.notice)))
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

export async function clearNotices(
  transaction: QueryExecutor,
  recordIds: readonly string[],
): Promise<void> {
  await writeInChunks(recordIds, (ids) =>
    transaction
      .update(assessmentRecords)
      .set({ previousBooking: null, notice: null })
      .where(inArray(assessmentRecords.id, ids)),
  );
}

export function listPlatformCourses(executor: QueryExecutor): Promise<PlatformCourse[]> {
  return executor.select().from(platformCourses);
}

export async function upsertPlatformCourse(
  executor: QueryExecutor,
  course: PlatformCourse,
): Promise<void> {
  await executor
    .insert(platformCourses)
    .values(course)
    .onConflictDoUpdate({
      target: [platformCourses.sourceId, platformCourses.courseKey],
      set: course,
    });
}
