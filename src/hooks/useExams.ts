import { EXAM_TABLES, listExams } from '@/database/exams';
import type { Exam } from '@/domain/exams/exam';

import { useDatabaseQuery } from './useDatabaseQuery';

/** Returns past and future exams, earliest first. */
export function useExams(): Exam[] | undefined {
  return useDatabaseQuery({
    key: ['exams'],
    tables: EXAM_TABLES,
    read: ({ database }) => listExams(database),
  });
}
