import { listCachedClasses } from '@/database/classes';
import { defineQuery } from '@/database/defineQuery';
import { listModules } from '@/database/modules';
import { classes, modules } from '@/database/schema/modules';
import { toTermClasses } from '@/domain/modules/moduleClass';

export const termClassesQuery = defineQuery([classes, modules], async ({ database }) =>
  toTermClasses(await listCachedClasses(database), await listModules(database)),
);
