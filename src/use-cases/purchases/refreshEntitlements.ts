import { getDeviceState, setDeviceState } from '@/database/deviceState';
import {
  listPurchasedEntitlements,
  ORIGINAL_DOWNLOAD,
  setPurchasedEntitlements,
} from '@/database/entitlements';
import { recordFirstLaunch } from '@/database/settings';
import {
  createPurchasedEntitlement,
  type Entitlement,
  findActiveEntitlement,
  listEndedEntitlements,
  mergeEntitlements,
  PLUS_PRODUCTS,
} from '@/domain/entitlement/entitlement';
import type { StorePurchase } from '@/services/PurchaseService';
import type { DeviceServices } from '@/services/Services';

import type { AppContext } from '../AppContext';
import { awaitStoreResponse } from './storeRequest';

/** Restoring can wait for the student to sign in. */
const RESTORE_TIMEOUT_MS = 120_000;

function convertPurchases(
  { configuration, clock }: DeviceServices,
  purchases: StorePurchase[],
): Entitlement[] {
  return PLUS_PRODUCTS.flatMap((product) =>
    purchases
      .filter(({ productId }) => productId === configuration.productIds[product])
      .map((purchase) => createPurchasedEntitlement(product, purchase, clock.getCurrentTime())),
  );
}

async function replaceEntitlements(
  { database, services }: AppContext,
  listPurchases: () => Promise<StorePurchase[]>,
): Promise<Entitlement[]> {
  const previousJson = JSON.stringify(await listPurchasedEntitlements(database));
  const purchases = await listPurchases();
  const entitlements = convertPurchases(services, purchases);

  await database.runTransaction(async (transaction) => {
    const storedEntitlements = await listPurchasedEntitlements(transaction);
    const storedJson = JSON.stringify(storedEntitlements);
    // A purchase that completed during the request may be missing from the response.
    const isResponseStale = storedJson !== previousJson;
    // The stores omit an ended subscription, whose date the Subscription screen still shows.
    const endedEntitlements = listEndedEntitlements(
      storedEntitlements,
      services.clock.getCurrentTime(),
    );
    const nextEntitlements = isResponseStale
      ? mergeEntitlements(storedEntitlements, entitlements)
      : mergeEntitlements(entitlements, endedEntitlements);
    if (storedJson !== JSON.stringify(nextEntitlements))
      await setPurchasedEntitlements(transaction, nextEntitlements);
  });
  // The next refresh repeats an acknowledgement that fails.
  void Promise.allSettled(purchases.map((purchase) => services.purchases.finishPurchase(purchase)));
  return entitlements;
}

/**
 * The request can show a sign-in prompt, and closing that prompt starts another refresh. It is
 * therefore made at most once in a launch, and never after the store has answered.
 */
async function requestOriginalDownloadDate(context: AppContext): Promise<void> {
  const { database, services, entitlementSync } = context;
  if (entitlementSync.hasRequestedDownloadDate) return;
  entitlementSync.hasRequestedDownloadDate = true;
  if (await getDeviceState(database, ORIGINAL_DOWNLOAD)) return;

  const downloadDate = await services.purchases.getOriginalDownloadDate();
  await setDeviceState(database, ORIGINAL_DOWNLOAD, {
    downloadedAt: downloadDate?.getTime() ?? null,
  });
}

/** A download on an earlier phone counts as the first launch, which decides the legacy entitlement. */
async function applyOriginalDownloadDate(context: AppContext): Promise<void> {
  await requestOriginalDownloadDate(context);
  const download = await getDeviceState(context.database, ORIGINAL_DOWNLOAD);
  if (download?.downloadedAt) await recordFirstLaunch(context.database, download.downloadedAt);
}

/** Stores what the store reports. If the store fails, the stored entitlements stay as they are. */
export async function refreshEntitlements(context: AppContext): Promise<void> {
  await Promise.allSettled([
    replaceEntitlements(context, () => context.services.purchases.listPurchases()),
    applyOriginalDownloadDate(context),
  ]);
}

/** Resolves to whether the store account holds an active purchase. */
export async function restorePurchases(context: AppContext): Promise<boolean> {
  const { purchases, clock } = context.services;
  const entitlements = await replaceEntitlements(context, () =>
    awaitStoreResponse(purchases.restore(), RESTORE_TIMEOUT_MS),
  );
  return findActiveEntitlement(entitlements, clock.getCurrentTime()) !== undefined;
}
