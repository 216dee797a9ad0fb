import type { Exam } from '@/domain/exams/exam';
import type { ExamTopics } from '@/domain/revision/revisionQueue';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useToday } from '@/ui/TimeProvider';
import { EXAM_TOPIC_TABLES, loadExamTopics } from '@/use-cases/revision/loadExamTopics';

export function useExamTopics(exams: readonly Exam[]): ExamTopics[] | undefined {
  return useDatabaseQuery({
    key: ['examTopics', exams, useToday()],
    tables: EXAM_TOPIC_TABLES,
    read: (context) => Promise.all(exams.map((exam) => loadExamTopics(context, exam))),
    shouldKeepPreviousData: true,
  });
}
