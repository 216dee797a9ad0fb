import { useMemo } from 'react';

import type { Exam } from '@/domain/exams/exam';
import { getCurrentTimetableWeek, listTimetableWeeks } from '@/domain/schedule/timetableWeeks';
import { useWeeks } from '@/hooks/CoreDataProvider';
import { useWeekSelection, type WeekSelection } from '@/hooks/useWeekSelection';
import type { RouteParams } from '@/ui/navigation/routes';
import { useToday } from '@/ui/TimeProvider';

/** Returns `undefined` until `exams` and the week are read. */
export function useTimetableSelection(
  exams: readonly Exam[] | undefined,
  routeParams: RouteParams['Timetable'],
): WeekSelection | undefined {
  const storedWeeks = useWeeks();
  const weeks = useMemo(
    () => (exams ? listTimetableWeeks(storedWeeks, exams) : []),
    [storedWeeks, exams],
  );
  return useWeekSelection(weeks, getCurrentTimetableWeek(weeks, useToday()), routeParams);
}
