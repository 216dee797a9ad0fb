import { and, eq, isNull } from 'drizzle-orm';

import type { Exam } from '@/domain/exams/exam';

import type { QueryExecutor } from './Database';
import { exams } from './schema/exams';
import { modules } from './schema/modules';

/** Returns past and future exams, earliest first. */
export function listExams(executor: QueryExecutor): Promise<Exam[]> {
  return executor
    .select({
      id: exams.id,
      module: { id: modules.id, code: modules.code, title: modules.title, color: modules.color },
      startsAt: exams.startsAt,
      format: exams.format,
      location: exams.location,
    })
    .from(exams)
    .innerJoin(modules, eq(modules.id, exams.moduleId))
    .where(and(isNull(exams.deletedAt), isNull(modules.deletedAt)))
    .orderBy(exams.startsAt);
}

export async function updateExam(
  executor: QueryExecutor,
  examId: string,
  changes: Partial<typeof exams.$inferInsert>,
): Promise<void> {
  await executor.update(exams).set(changes).where(eq(exams.id, examId));
}
