import { eq } from 'drizzle-orm';
import type * as z from 'zod/mini';

import type { QueryExecutor } from './Database';
import { defineQuery } from './defineQuery';
import { deviceState } from './schema/settings';

/** Describes one value in `device_state`. The module that owns the value declares its entry. */
export interface DeviceStateEntry<Value> {
  key: string;
  schema: z.ZodMiniType<Value>;
  /** Returned when the stored value is absent or invalid. */
  defaultValue: Value;
}

async function getStoredValue(executor: QueryExecutor, key: string): Promise<unknown> {
  const [row] = await executor.select().from(deviceState).where(eq(deviceState.key, key));
  return row?.value;
}

export const deviceStateQuery = defineQuery([deviceState], async ({ database }, key: string) => ({
  storedValue: await getStoredValue(database, key),
}));

export function parseDeviceState<Value>(
  entry: DeviceStateEntry<Value>,
  storedValue: unknown,
): Value {
  const result = entry.schema.safeParse(storedValue);
  return result.success ? result.data : entry.defaultValue;
}

export async function getDeviceState<Value>(
  executor: QueryExecutor,
  entry: DeviceStateEntry<Value>,
): Promise<Value> {
  return parseDeviceState(entry, await getStoredValue(executor, entry.key));
}

export async function setDeviceState<Value>(
  executor: QueryExecutor,
  { key }: DeviceStateEntry<Value>,
  value: Value,
): Promise<void> {
  await executor
    .insert(deviceState)
    .values({ key, value })
    .onConflictDoUpdate({ target: deviceState.key, set: { value } });
}
