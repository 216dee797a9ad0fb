import { useState } from 'react';

import type { CalendarDate } from '@/domain/calendar/calendarDate';
import type { Week } from '@/domain/calendar/week';
import { useToday } from '@/ui/TimeProvider';
import { type WeekOverview, weekOverviewQuery } from '@/use-cases/timetable/loadWeekOverview';

import { useCurrentWeek, useWeeks } from './CoreDataProvider';
import { useDatabaseQuery } from './useDatabaseQuery';

export interface WeekSelection {
  overview: WeekOverview;
  currentWeek: Week;
  previousWeek: Week | undefined;
  nextWeek: Week | undefined;
  /** Ignores `undefined`, so that a missing neighbour needs no check. */
  selectWeek: (week: Week | undefined) => void;
}

/** Follows the current week. Selecting another week lasts until the date changes. */
export function useWeekSelection(): WeekSelection | undefined {
  const weeks = useWeeks();
  const today = useToday();
  const currentWeek = useCurrentWeek();
  const [selection, setSelection] = useState<{ weekId?: string; selectedOn: CalendarDate }>({
    selectedOn: today,
  });

  const selectedWeekId = selection.selectedOn === today ? selection.weekId : undefined;
  const week = weeks.find(({ id }) => id === selectedWeekId) ?? currentWeek;
  const overview = useDatabaseQuery(weekOverviewQuery, week, { shouldKeepPreviousData: true });

  if (!week || !currentWeek || !overview) return undefined;
  const weekIndex = weeks.indexOf(week);
  return {
    overview,
    currentWeek,
    previousWeek: weeks[weekIndex - 1],
    nextWeek: weeks[weekIndex + 1],
    selectWeek: (targetWeek) =>
      targetWeek && setSelection({ weekId: targetWeek.id, selectedOn: today }),
  };
}
