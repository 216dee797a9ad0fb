import { updateExam } from '@/database/exams';

import type { AppContext } from '../AppContext';

/** The exam's revision to-dos stay, and count down to it again if it is restored. */
export function deleteExam({ database, services }: AppContext, examId: string): Promise<void> {
  return updateExam(database, examId, { deletedAt: services.clock.getCurrentTime() });
}

export function restoreExam({ database }: AppContext, examId: string): Promise<void> {
  return updateExam(database, examId, { deletedAt: null });
}
