import type { Exam } from '@/domain/exams/exam';
import type { ExamTopics } from '@/domain/revision/revisionQueue';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { examTopicsQuery } from '@/use-cases/revision/loadExamTopics';

export function useExamTopics(exams: readonly Exam[]): ExamTopics[] | undefined {
  return useDatabaseQuery(examTopicsQuery, exams, { shouldKeepPreviousData: true });
}
