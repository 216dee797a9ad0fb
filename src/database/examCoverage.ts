import { eq } from 'drizzle-orm';

import type { ExamCoverage } from '@/domain/revision/coverage';

import type { QueryExecutor } from './Database';
import { defineQuery } from './defineQuery';
import { updateExam } from './exams';
import { examModules, exams } from './schema/exams';

export async function getExamCoverage(
  executor: QueryExecutor,
  examId: string,
): Promise<ExamCoverage> {
  const [exam] = await executor.select().from(exams).where(eq(exams.id, examId));
  // Merging two covered modules leaves two equal rows.
  const moduleRows = await executor
    .selectDistinct()
    .from(examModules)
    .where(eq(examModules.examId, examId));
  return {
    extraModuleIds: moduleRows.map(({ moduleId }) => moduleId),
    firstWeekId: exam?.firstWeekId ?? null,
    lastWeekId: exam?.lastWeekId ?? null,
  };
}

export async function setExamCoverage(
  transaction: QueryExecutor,
  examId: string,
  { extraModuleIds, firstWeekId, lastWeekId }: ExamCoverage,
): Promise<void> {
  await updateExam(transaction, examId, { firstWeekId, lastWeekId });
  await transaction.delete(examModules).where(eq(examModules.examId, examId));
  for (const moduleId of extraModuleIds) {
    await transaction.insert(examModules).values({ examId, moduleId });
  }
}

export const examCoverageQuery = defineQuery([exams, examModules], ({ database }, examId: string) =>
  getExamCoverage(database, examId),
);
