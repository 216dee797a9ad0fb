import { and, between, eq, isNotNull, isNull } from 'drizzle-orm';

import { addCalendarDays, toCalendarDate } from '@/domain/calendar/calendarDate';
import { DAYS_PER_WEEK } from '@/domain/calendar/week';
import type { DeletedItemSummary } from '@/domain/deleted-items/deletedItem';
import { formatClassName } from '@/domain/schedule/classLabels';
import { type ClassSeries, expandSeries, type TimetableClass } from '@/domain/schedule/classSeries';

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

/** Omits deleted series and those of deleted modules. */
export function listClassSeries(executor: QueryExecutor): Promise<ClassSeries[]> {
  return executor
    .select(seriesColumns)
    .from(classSeries)
    .innerJoin(modules, eq(modules.id, classSeries.moduleId))
    .where(and(isNull(classSeries.deletedAt), isNull(modules.deletedAt)));
}

/** Returns the classes entered by hand with `start <= startsAt < end`, cancelled ones included. */
export async function listSeriesClassesBetween(
  executor: QueryExecutor,
  start: Date,
  end: Date,
): Promise<TimetableClass[]> {
  const allSeries = await listClassSeries(executor);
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

/** Returns `undefined` for a deleted series. */
export async function findClassSeries(
  executor: QueryExecutor,
  seriesId: string,
): Promise<ClassSeries | undefined> {
  const [series] = await executor
    .select(seriesColumns)
    .from(classSeries)
    .where(and(eq(classSeries.id, seriesId), isNull(classSeries.deletedAt)));
  return series;
}

export async function findDeletedClassSeries(
  executor: QueryExecutor,
  seriesId: string,
): Promise<typeof classSeries.$inferSelect | undefined> {
  const [row] = await executor
    .select()
    .from(classSeries)
    .where(and(eq(classSeries.id, seriesId), isNotNull(classSeries.deletedAt)));
  return row;
}

export async function listDeletedClassSeries(
  executor: QueryExecutor,
): Promise<DeletedItemSummary[]> {
  const rows = await executor
    .select({ ...seriesColumns, moduleTitle: modules.title })
    .from(classSeries)
    .innerJoin(modules, eq(modules.id, classSeries.moduleId))
    .where(isNotNull(classSeries.deletedAt));
  return rows.map(({ id, moduleId, segments, moduleTitle }) => ({
    id,
    moduleId,
    title: formatClassName({ classType: segments[0]?.classType ?? null }, { title: moduleTitle }),
  }));
}

export async function upsertClassSeries(
  executor: QueryExecutor,
  row: typeof classSeries.$inferInsert,
): Promise<void> {
  await executor
    .insert(classSeries)
    .values(row)
    .onConflictDoUpdate({ target: classSeries.id, set: row });
}
