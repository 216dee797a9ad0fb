import { and, eq, getTableColumns } from 'drizzle-orm';

import type { TimetableEntry } from '@/domain/timetable/corrections/timetableEntry';
import type { DetectedAssessment, DetectedTimetable } from '@/domain/timetable/detectedTimetable';

import type { QueryExecutor } from './Database';
import { importedAssessments } from './schema/calendar';
import { writeInChunks } from './writeInChunks';

type Assessments = Pick<DetectedTimetable, 'exams' | 'deadlines' | 'cancellations'>;
type AssessmentRow = typeof importedAssessments.$inferInsert;

const { kind: kindColumn, ...assessmentColumns } = getTableColumns(importedAssessments);

export async function getImportedAssessments(executor: QueryExecutor): Promise<Assessments> {
  const listByKind = (kind: AssessmentRow['kind']): Promise<DetectedAssessment[]> =>
    executor.select(assessmentColumns).from(importedAssessments).where(eq(kindColumn, kind));
  return {
    exams: await listByKind('exam'),
    deadlines: await listByKind('deadline'),
    cancellations: await listByKind('cancellation'),
  };
}

export async function setImportedAssessments(
  transaction: QueryExecutor,
  { exams, deadlines, platformDeadlines, cancellations }: DetectedTimetable,
): Promise<void> {
  const rows = [
    ...exams.map((exam): AssessmentRow => ({ ...exam, kind: 'exam' })),
    ...[...deadlines, ...platformDeadlines].map((deadline): AssessmentRow => ({
      ...deadline,
      kind: 'deadline',
    })),
    ...cancellations.map((event): AssessmentRow => ({ ...event, kind: 'cancellation' })),
  ];
  await transaction.delete(importedAssessments);
  await writeInChunks(rows, (chunk) => transaction.insert(importedAssessments).values(chunk));
}

/** Stores each of `entries` under its role, in place of the exam or deadline that it was. */
export async function replaceImportedAssessments(
  transaction: QueryExecutor,
  entries: readonly TimetableEntry[],
): Promise<void> {
  for (const entry of entries) {
    await transaction
      .delete(importedAssessments)
      .where(
        and(
          eq(importedAssessments.eventId, entry.eventId),
          eq(importedAssessments.title, entry.title),
          eq(importedAssessments.startsAt, entry.startsAt),
        ),
      );
    if (entry.role === 'exam' || entry.role === 'deadline')
      await transaction.insert(importedAssessments).values({ ...entry, kind: entry.role });
  }
}
