import { and, between, eq, isNull } from 'drizzle-orm';

import { addCalendarDays, toCalendarDate } from '@/domain/calendar/calendarDate';
import { DAYS_PER_WEEK } from '@/domain/calendar/week';
import { expandSeries, type TimetableClass } from '@/domain/schedule/classSeries';

import type { QueryExecutor } from './Database';
import { weeks } from './schema/calendar';
import { classSeries, modules } from './schema/modules';

const seriesColumns = {
  id: classSeries.id,
  moduleId: classSeries.moduleId,
  termId: classSeries.termId,
  segments: classSeries.segments,
  movedClasses: classSeries.movedClasses,
  cancelledDates: classSeries.cancelledDates,
};

/** Returns the classes entered by hand with `start <= startsAt < end`, cancelled ones included. */
export async function listSeriesClassesBetween(
  executor: QueryExecutor,
  start: Date,
  end: Date,
): Promise<TimetableClass[]> {
  const allSeries = await executor
    .select(seriesColumns)
    .from(classSeries)
    .innerJoin(modules, eq(modules.id, classSeries.moduleId))
    .where(and(isNull(classSeries.deletedAt), isNull(modules.deletedAt)));
  if (allSeries.length === 0) return [];

  const earliestStartDate = addCalendarDays(toCalendarDate(start), 1 - DAYS_PER_WEEK);
  const rangeWeeks = await executor
    .select()
    .from(weeks)
    .where(between(weeks.startDate, earliestStartDate, toCalendarDate(end)));
  return allSeries
    .flatMap((series) => expandSeries(series, rangeWeeks))
    .filter(({ startsAt }) => start <= startsAt && startsAt < end);
}
