import { and, eq, gte, inArray, isNull, lt } from 'drizzle-orm';

import type { CachedClass, ModuleClass } from '@/domain/modules/moduleClass';

import type { QueryExecutor } from './Database';
import { classes, modules } from './schema/modules';
import { writeInChunks } from './writeInChunks';

const classColumns = {
  id: classes.id,
  moduleId: classes.moduleId,
  classType: classes.classType,
  location: classes.location,
  startsAt: classes.startsAt,
  endsAt: classes.endsAt,
};

/** Returns the classes with `start <= startsAt < end`, in time order, without those of deleted modules. */
export function listClassesBetween(
  executor: QueryExecutor,
  start: Date,
  end: Date,
): Promise<ModuleClass[]> {
  return executor
    .select(classColumns)
    .from(classes)
    .innerJoin(modules, eq(modules.id, classes.moduleId))
    .where(and(gte(classes.startsAt, start), lt(classes.startsAt, end), isNull(modules.deletedAt)))
    .orderBy(classes.startsAt);
}

/** Returns every class from `start` onwards in time order, including those of deleted modules. */
export function listCachedClasses(executor: QueryExecutor, start?: Date): Promise<CachedClass[]> {
  return executor
    .select()
    .from(classes)
    .where(start && gte(classes.startsAt, start))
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
