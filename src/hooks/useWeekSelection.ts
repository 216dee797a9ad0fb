import { useState } from 'react';

import type { CalendarDate } from '@/domain/calendar/calendarDate';
import type { Week } from '@/domain/calendar/week';
import { useToday } from '@/ui/TimeProvider';
import { type WeekOverview, weekOverviewQuery } from '@/use-cases/timetable/loadWeekOverview';

import { useDatabaseQuery } from './useDatabaseQuery';

export interface WeekSelection {
  overview: WeekOverview;
  weeks: readonly Week[];
  currentWeek: Week;
  previousWeek: Week | undefined;
  nextWeek: Week | undefined;
  /** Ignores `undefined`, so that a missing neighbour needs no check. */
  selectWeek: (week: Week | undefined) => void;
}

/**
 * Follows `currentWeek`. Selecting another of `weeks` lasts until the date changes. Each new
 * `request` object, such as a route's parameters, selects its week.
 */
export function useWeekSelection(
  weeks: readonly Week[],
  currentWeek: Week | undefined,
  request?: Pick<Week, 'startDate'>,
): WeekSelection | undefined {
  const today = useToday();
  const [selection, setSelection] = useState<{
    startDate: CalendarDate;
    selectedOn: CalendarDate;
  }>();
  const [handledRequest, setHandledRequest] = useState<typeof request>();
  if (request && request !== handledRequest) {
    setHandledRequest(request);
    setSelection({ startDate: request.startDate, selectedOn: today });
  }

  const selectedDate = selection?.selectedOn === today ? selection.startDate : undefined;
  const week = weeks.find(({ startDate }) => startDate === selectedDate) ?? currentWeek;
  const overview = useDatabaseQuery(weekOverviewQuery, week, { shouldKeepPreviousData: true });

  if (!week || !currentWeek || !overview) return undefined;
  const weekIndex = weeks.indexOf(week);
  return {
    overview,
    weeks,
    currentWeek,
    previousWeek: weeks[weekIndex - 1],
    nextWeek: weeks[weekIndex + 1],
    selectWeek: (targetWeek) =>
      targetWeek && setSelection({ startDate: targetWeek.startDate, selectedOn: today }),
  };
}
