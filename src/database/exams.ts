import { and, eq, isNull } from 'drizzle-orm';

import type { Exam, ExamInput } from '@/domain/exams/exam';

import type { QueryExecutor } from './Database';
import { defineQuery } from './defineQuery';
import { moduleColumns } from './modules';
import { exams } from './schema/exams';
import { modules } from './schema/modules';
import { todos } from './schema/todos';

/** Returns past, future and cancelled exams, earliest first. */
export function listAllExams(executor: QueryExecutor): Promise<Exam[]> {
  return executor
    .select({
      id: exams.id,
      module: moduleColumns,
      name: exams.name,
      isCancelled: exams.isCancelled,
      startsAt: exams.startsAt,
      isAllDay: exams.isAllDay,
      durationMinutes: exams.durationMinutes,
      format: exams.format,
      location: exams.location,
    })
    .from(exams)
    .innerJoin(modules, eq(modules.id, exams.moduleId))
    .where(and(isNull(exams.deletedAt), isNull(modules.deletedAt)))
    .orderBy(exams.startsAt);
}

/** Returns the past and future exams that are not cancelled, earliest first. */
export async function listExams(executor: QueryExecutor): Promise<Exam[]> {
  return (await listAllExams(executor)).filter(({ isCancelled }) => !isCancelled);
}

/** Moves the exam's to-dos, except those in another module. Call it before the exam itself moves. */
export async function moveExamTodos(
  transaction: QueryExecutor,
  examId: string,
  moduleId: string,
): Promise<void> {
  const [exam] = await transaction.select().from(exams).where(eq(exams.id, examId));
  if (!exam || exam.moduleId === moduleId) return;
  await transaction
    .update(todos)
    .set({ moduleId })
    .where(and(eq(todos.examId, examId), eq(todos.moduleId, exam.moduleId)));
}

/** Inserts the exam, or replaces and undeletes the one with `examId`. */
export async function upsertExam(
  executor: QueryExecutor,
  examId: string,
  input: ExamInput,
): Promise<void> {
  await executor
    .insert(exams)
    .values({ ...input, id: examId })
    .onConflictDoUpdate({ target: exams.id, set: { ...input, deletedAt: null } });
}

export async function updateExam(
  executor: QueryExecutor,
  examId: string,
  changes: Partial<Omit<typeof exams.$inferSelect, 'id'>>,
): Promise<void> {
  await executor.update(exams).set(changes).where(eq(exams.id, examId));
}

export const examsQuery = defineQuery([exams, modules], ({ database }) => listExams(database));

export const allExamsQuery = defineQuery([exams, modules], ({ database }) =>
  listAllExams(database),
);
