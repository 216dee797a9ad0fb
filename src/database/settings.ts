import { sql } from 'drizzle-orm';

import { type Settings, settingsSchema } from '@/domain/settings';

import type { QueryExecutor } from './Database';
import { settings } from './schema/settings';

export async function getSettings(executor: QueryExecutor): Promise<Settings> {
  const rows = await executor.select().from(settings);
  return settingsSchema.parse(Object.fromEntries(rows.map(({ key, value }) => [key, value])));
}

export async function updateSettings(
  executor: QueryExecutor,
  changes: Partial<Settings>,
): Promise<void> {
  await executor
    .insert(settings)
    .values(Object.entries(changes).map(([key, value]) => ({ key, value })))
    .onConflictDoUpdate({ target: settings.key, set: { value: sql`excluded.value` } });
}

/** Stores `launchedAtMs` as `firstLaunchAt` unless an earlier time is stored. */
export async function recordFirstLaunch(
  executor: QueryExecutor,
  launchedAtMs: number,
): Promise<void> {
  const { firstLaunchAt } = await getSettings(executor);
  if (launchedAtMs < (firstLaunchAt ?? Infinity)) {
    await updateSettings(executor, { firstLaunchAt: launchedAtMs });
  }
}
