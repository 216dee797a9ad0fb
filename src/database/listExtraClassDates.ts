import { and, eq, gte, isNull, lt, or } from 'drizzle-orm';

import {
  type CalendarDate,
  parseCalendarDate,
  toCalendarDate,
} from '@/domain/calendar/calendarDate';
import type { Week } from '@/domain/calendar/week';
import { filterTaughtClasses } from '@/domain/modules/moduleTerms';
import { expandSeries, isCancelled } from '@/domain/schedule/classSeries';
import { listBreakRanges } from '@/domain/terms/annotateWeeks';

import { listClassSeries } from './classSeries';
import type { QueryExecutor } from './Database';
import { listModuleTerms } from './moduleTerms';
import { classes, modules } from './schema/modules';
import { listTerms } from './terms';

/**
 * Returns the dates of the timetable's classes in the `weeks` without teaching, and of every moved or
 * single class entered by hand. It runs at launch, so it reads no weekly class of a teaching week.
 */
export async function listExtraClassDates(
  executor: QueryExecutor,
  weeks: readonly Week[],
): Promise<CalendarDate[]> {
  const rangeConditions = listBreakRanges(weeks).map(({ startDate, endDate }) =>
    and(
      gte(classes.startsAt, parseCalendarDate(startDate)),
      lt(classes.startsAt, parseCalendarDate(endDate)),
    ),
  );
  if (rangeConditions.length === 0) return [];

  const feedClasses = await executor
    .select({ moduleId: classes.moduleId, startsAt: classes.startsAt })
    .from(classes)
    .innerJoin(modules, eq(modules.id, classes.moduleId))
    .where(and(or(...rangeConditions), isNull(modules.deletedAt)));
  const seriesClasses = (await listClassSeries(executor))
    .flatMap((series) => expandSeries(series, []))
    .filter((seriesClass) => !isCancelled(seriesClass));
  const taughtClasses = filterTaughtClasses(
    [...feedClasses, ...seriesClasses],
    await listTerms(executor),
    await listModuleTerms(executor),
  );
  return taughtClasses.map(({ startsAt }) => toCalendarDate(startsAt));
}
