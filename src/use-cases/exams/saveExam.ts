import { moveExamTodos, updateExam, upsertExam } from '@/database/exams';
import type { ExamInput } from '@/domain/exams/exam';
import { collapseWhitespace } from '@/domain/text/normalizeText';

import type { AppContext } from '../AppContext';

/** Adds an exam, or edits the one with `examId`. Returns its id. */
export async function saveExam(
  { database, services }: AppContext,
  input: ExamInput,
  examId: string = services.idGenerator.createId(),
): Promise<string> {
  const location = collapseWhitespace(input.location ?? '') || null;
  const name = collapseWhitespace(input.name ?? '') || null;
  await database.runTransaction(async (transaction) => {
    await moveExamTodos(transaction, examId, input.moduleId);
    await upsertExam(transaction, examId, { ...input, name, location });
  });
  return examId;
}

/** Overrules a cancellation. Later syncs do not cancel the exam again. */
export function reinstateExam({ database }: AppContext, examId: string): Promise<void> {
  return updateExam(database, examId, { isCancelled: false });
}
