import { and, eq, gte, inArray, isNull, lt, min, notInArray } from 'drizzle-orm';

import type { CachedClass, ModuleClass } from '@/domain/modules/moduleClass';
import { filterTaughtClasses } from '@/domain/modules/moduleTerms';
import { isCancelled, mergeClasses, type TimetableClass } from '@/domain/schedule/classSeries';

import { listSeriesClassesBetween } from './classSeries';
import type { QueryExecutor } from './Database';
import { listTermsOfModules } from './moduleTerms';
import { terms, weeks } from './schema/calendar';
import { classes, classSeries, modules, moduleTerms } from './schema/modules';
import { listTerms } from './terms';
import { writeInChunks } from './writeInChunks';

/** The tables that `listClassesBetween` reads. */
export const CLASS_TABLES = [classes, classSeries, modules, moduleTerms, terms, weeks];

const classColumns = {
  id: classes.id,
  moduleId: classes.moduleId,
  title: classes.title,
  classType: classes.classType,
  location: classes.location,
  startsAt: classes.startsAt,
  endsAt: classes.endsAt,
};

/** Returns the result of `listClassesBetween` with the cancelled classes too. */
export async function listTimetableClasses(
  executor: QueryExecutor,
  start: Date,
  end: Date,
): Promise<TimetableClass[]> {
  const feedClasses = await executor
    .select(classColumns)
    .from(classes)
    .innerJoin(modules, eq(modules.id, classes.moduleId))
    .where(and(gte(classes.startsAt, start), lt(classes.startsAt, end), isNull(modules.deletedAt)));
  const allClasses = mergeClasses(
    feedClasses,
    await listSeriesClassesBetween(executor, start, end),
  );
  const moduleIds = new Set(allClasses.map(({ moduleId }) => moduleId));
  return filterTaughtClasses(
    allClasses,
    await listTerms(executor),
    await listTermsOfModules(executor, [...moduleIds]),
  );
}

/**
 * Returns the classes with `start <= startsAt < end` in time order, whether read from a feed or
 * entered by hand. It omits cancelled classes, and those of a module that is deleted or is not
 * taught in their term.
 */
export async function listClassesBetween(
  executor: QueryExecutor,
  start: Date,
  end: Date,
): Promise<ModuleClass[]> {
  const timetableClasses = await listTimetableClasses(executor, start, end);
  return timetableClasses.filter((timetableClass) => !isCancelled(timetableClass));
}

/** Returns the classes with `start <= startsAt < end` in time order, including those of deleted modules. */
export function listCachedClasses(
  executor: QueryExecutor,
  start?: Date,
  end?: Date,
): Promise<CachedClass[]> {
  return executor
    .select()
    .from(classes)
    .where(and(start && gte(classes.startsAt, start), end && lt(classes.startsAt, end)))
    .orderBy(classes.startsAt);
}

export function insertClasses(
  executor: QueryExecutor,
  rows: readonly CachedClass[],
): Promise<void> {
  return writeInChunks(rows, (chunk) => executor.insert(classes).values(chunk));
}

export function deleteClasses(executor: QueryExecutor, classIds: readonly string[]): Promise<void> {
  return writeInChunks(classIds, (chunk) =>
    executor.delete(classes).where(inArray(classes.id, chunk)),
  );
}

/** Keeps one of each set of the module's classes that have the same times, type and room. */
export async function deleteDuplicateClasses(
  executor: QueryExecutor,
  moduleId: string,
): Promise<void> {
  const isInModule = eq(classes.moduleId, moduleId);
  const keptIds = executor
    .select({ id: min(classes.id) })
    .from(classes)
    .where(isInModule)
    .groupBy(classes.startsAt, classes.endsAt, classes.classType, classes.location);
  await executor.delete(classes).where(and(isInModule, notInArray(classes.id, keptIds)));
}
