import * as z from 'zod/mini';

import { type Entitlement, PLUS_PRODUCTS } from '@/domain/entitlement/entitlement';

import type { QueryExecutor } from './Database';
import { type DeviceStateEntry, getDeviceState, setDeviceState } from './deviceState';

/** The stored JSON has `product` under the key `plan`. */
type StoredEntitlement = Omit<Entitlement, 'product'> & { plan: Entitlement['product'] };

const PURCHASED_ENTITLEMENTS: DeviceStateEntry<StoredEntitlement[]> = {
  key: 'purchasedEntitlements',
  schema: z.array(
    z.object({ plan: z.enum(PLUS_PRODUCTS), expiresAt: z.number(), willRenew: z.boolean() }),
  ),
  defaultValue: [],
};

/** Returns what the store last reported, and the entitlements that have expired. */
export async function listPurchasedEntitlements(executor: QueryExecutor): Promise<Entitlement[]> {
  const storedEntitlements = await getDeviceState(executor, PURCHASED_ENTITLEMENTS);
  return storedEntitlements.map(({ plan, ...fields }) => ({ product: plan, ...fields }));
}

export function setPurchasedEntitlements(
  executor: QueryExecutor,
  entitlements: Entitlement[],
): Promise<void> {
  const storedEntitlements = entitlements.map(({ product, ...fields }) => ({
    plan: product,
    ...fields,
  }));
  return setDeviceState(executor, PURCHASED_ENTITLEMENTS, storedEntitlements);
}

/** The store's answer, or `null` before it has given one. Google Play's answer has no date. */
export const ORIGINAL_DOWNLOAD: DeviceStateEntry<{ downloadedAt: number | null } | null> = {
  key: 'originalDownload',
  schema: z.nullable(z.object({ downloadedAt: z.nullable(z.number()) })),
  defaultValue: null,
};
