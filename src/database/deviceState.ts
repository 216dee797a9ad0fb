import { eq } from 'drizzle-orm';
import type * as z from 'zod/mini';

import type { QueryExecutor } from './Database';
import { deviceState } from './schema/settings';

/** Describes one value in `device_state`. The module that owns the value declares its entry. */
export interface DeviceStateEntry<Value> {
  key: string;
  schema: z.ZodMiniType<Value>;
  /** Returned when the stored value is absent or invalid. */
  defaultValue: Value;
}

export async function getDeviceState<Value>(
  executor: QueryExecutor,
  { key, schema, defaultValue }: DeviceStateEntry<Value>,
): Promise<Value> {
  const [row] = await executor.select().from(deviceState).where(eq(deviceState.key, key));
  const result = schema.safeParse(row?.value);
  return result.success ? result.data : defaultValue;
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
