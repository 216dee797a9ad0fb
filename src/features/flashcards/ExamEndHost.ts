import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

import { examsQuery } from '@/database/exams';
import { isExamOver } from '@/domain/exams/exam';
import { refreshTableQueries } from '@/hooks/AppContextProvider';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useNow } from '@/ui/TimeProvider';

/** An exam that ends changes the day's review, although nothing is written. */
export function ExamEndHost(): null {
  const queryClient = useQueryClient();
  const exams = useDatabaseQuery(examsQuery);
  const now = useNow();
  const previousTime = useRef(now);

  useEffect(() => {
    const hasExamEnded = exams?.some(
      (exam) => isExamOver(exam, now) && !isExamOver(exam, previousTime.current),
    );
    previousTime.current = now;
    if (hasExamEnded) void refreshTableQueries(queryClient, ['exams']);
  }, [exams, now, queryClient]);

  return null;
}
