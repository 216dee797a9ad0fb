import type { QueryExecutor } from './Database';
import { moduleMatchKeys } from './schema/modules';

/** Returns the module id by match key. Null marks a declined or purged module. */
export async function getModuleIdsByMatchKey(
  executor: QueryExecutor,
): Promise<Map<string, string | null>> {
  const rows = await executor.select().from(moduleMatchKeys);
  return new Map(rows.map(({ matchKey, moduleId }) => [matchKey, moduleId]));
}

export async function setModuleMatchKey(
  executor: QueryExecutor,
  matchKey: string,
  moduleId: string | null,
): Promise<void> {
  await executor
    .insert(moduleMatchKeys)
    .values({ matchKey, moduleId })
    .onConflictDoUpdate({ target: moduleMatchKeys.matchKey, set: { moduleId } });
}
