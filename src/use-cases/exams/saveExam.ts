import { upsertExam } from '@/database/exams';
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
  await upsertExam(database, examId, { ...input, location });
  return examId;
}
