import { inArray } from 'drizzle-orm';

import type { DetectedModule } from '@/domain/timetable/detectedTimetable';

import type { QueryExecutor } from './Database';
import { importedModules } from './schema/modules';
import { writeInChunks } from './writeInChunks';

export async function listImportedModules(executor: QueryExecutor): Promise<DetectedModule[]> {
  const rows = await executor.select().from(importedModules);
  return rows.map((row) => ({
    ...row,
    classes: row.classes.map((item) => ({
      ...item,
      startsAt: new Date(item.startsAt),
      endsAt: new Date(item.endsAt),
    })),
  }));
}

export function insertImportedModules(
  executor: QueryExecutor,
  modules: readonly DetectedModule[],
): Promise<void> {
  const rows = modules.map((module) => ({
    ...module,
    classes: module.classes.map((item) => ({
      ...item,
      startsAt: item.startsAt.getTime(),
      endsAt: item.endsAt.getTime(),
    })),
  }));
  return writeInChunks(rows, (chunk) => executor.insert(importedModules).values(chunk));
}

export function deleteImportedModules(
  executor: QueryExecutor,
  modules: readonly Pick<DetectedModule, 'matchKey'>[],
): Promise<void> {
  return writeInChunks(
    modules.map(({ matchKey }) => matchKey),
    (chunk) => executor.delete(importedModules).where(inArray(importedModules.matchKey, chunk)),
  );
}
