import {
  EMPTY_RETENTION_LEDGER,
  evaluateRetention,
  type RetainedItem,
  type RetentionLedger,
  retentionLedgerSchema,
  type RetentionResult,
} from '@/domain/deleted-items/retention';

import type { QueryExecutor } from './Database';
import { type DeviceStateEntry, getDeviceState, setDeviceState } from './deviceState';

interface RetentionQuery<Item> {
  scope: 'deletedItems' | 'restorePoints';
  /** Every stored item of `scope`, including the expired ones. */
  items: readonly Item[];
  now: Date;
}

function getLedgerEntry(scope: string): DeviceStateEntry<RetentionLedger> {
  return {
    key: `retention.${scope}`,
    schema: retentionLedgerSchema,
    defaultValue: EMPTY_RETENTION_LEDGER,
  };
}

/** Returns the items to show, each with its expiry time. Writes nothing. */
export async function filterUnexpiredItems<Item extends RetainedItem>(
  executor: QueryExecutor,
  { scope, items, now }: RetentionQuery<Item>,
): Promise<RetentionResult<Item>['unexpiredItems']> {
  const ledger = await getDeviceState(executor, getLedgerEntry(scope));
  return evaluateRetention(ledger, items, now).unexpiredItems;
}

/**
 * Records the clock reading `now` and returns the items whose data may be purged. Call it on each
 * foreground, also when `items` is empty: earlier readings are what reveals a clock that is behind.
 */
export async function recordRetentionCheck<Item extends RetainedItem>(
  executor: QueryExecutor,
  { scope, items, now }: RetentionQuery<Item>,
): Promise<Item[]> {
  const entry = getLedgerEntry(scope);
  const { ledger, purgeableItems } = evaluateRetention(
    await getDeviceState(executor, entry),
    items,
    now,
  );
  await setDeviceState(executor, entry, ledger);
  return purgeableItems;
}
