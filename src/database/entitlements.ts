import * as z from 'zod/mini';

import { type Entitlement, PURCHASE_PLANS } from '@/domain/entitlement/entitlement';

import type { QueryExecutor } from './Database';
import { type DeviceStateEntry, getDeviceState, setDeviceState } from './deviceState';

const PURCHASED_ENTITLEMENTS: DeviceStateEntry<Entitlement[]> = {
  key: 'purchasedEntitlements',
  schema: z.array(
    z.object({ plan: z.enum(PURCHASE_PLANS), expiresAt: z.number(), willRenew: z.boolean() }),
  ),
  defaultValue: [],
};

/** Returns what the store last reported, and the plans that have ended. */
export function listPurchasedEntitlements(executor: QueryExecutor): Promise<Entitlement[]> {
  return getDeviceState(executor, PURCHASED_ENTITLEMENTS);
}

export function setPurchasedEntitlements(
  executor: QueryExecutor,
  entitlements: Entitlement[],
): Promise<void> {
  return setDeviceState(executor, PURCHASED_ENTITLEMENTS, entitlements);
}

/** The store's answer, or `null` before it has given one. Google Play's answer has no date. */
export const ORIGINAL_DOWNLOAD: DeviceStateEntry<{ downloadedAt: number | null } | null> = {
  key: 'originalDownload',
  schema: z.nullable(z.object({ downloadedAt: z.nullable(z.number()) })),
  defaultValue: null,
};
