import { updateExam } from '@/database/exams';

import type { AppContext } from '../AppContext';

export function restoreExam({ database }: AppContext, examId: string): Promise<void> {
  return updateExam(database, examId, { deletedAt: null });
}
