import { and, eq, gte, isNull, lt } from 'drizzle-orm';

import type { ModuleClass } from '@/domain/modules/moduleClass';

import type { QueryExecutor } from './Database';
import { classes, modules } from './schema/modules';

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
