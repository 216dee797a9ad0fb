import { listPurchasedEntitlements, setPurchasedEntitlements } from '@/database/entitlements';
import {
  createPurchasedEntitlement,
  getPassExpiry,
  mergeEntitlements,
  PURCHASE_PLANS,
  type PurchasePlan,
} from '@/domain/entitlement/entitlement';
import type { PurchaseResult } from '@/services/PurchaseService';
import type { DeviceServices } from '@/services/Services';

import type { AppContext } from '../AppContext';
import { awaitStoreResponse } from './storeRequest';

export interface PlanOffer {
  plan: PurchasePlan;
  displayPrice: string;
}

export async function listPlanOffers({ services }: AppContext): Promise<PlanOffer[]> {
  const products = await awaitStoreResponse(services.purchases.listProducts());
  return PURCHASE_PLANS.flatMap((plan) => {
    const product = products.find(
      ({ productId }) => productId === services.configuration.productIds[plan],
    );
    return product ? { plan, displayPrice: product.displayPrice } : [];
  });
}

/** With `notStored`, the store has charged and the entitlement could not be written. */
export type PurchaseStatus = PurchaseResult['status'] | 'refused' | 'notStored';

/**
 * Google Play sells a pass again only once the previous one is consumed. Consuming is permanent and
 * the device's clock can be wrong, so it waits until the student buys another.
 */
async function consumeExpiredPasses({
  purchases,
  configuration,
  clock,
}: DeviceServices): Promise<void> {
  for (const purchase of await awaitStoreResponse(purchases.listPurchases())) {
    const isExpiredPass =
      purchase.productId === configuration.productIds.yearPass &&
      getPassExpiry(purchase.transactionDate) <= clock.getCurrentTime();
    if (isExpiredPass) await awaitStoreResponse(purchases.consumePurchase(purchase));
  }
}

async function requestPurchase(
  services: DeviceServices,
  plan: PurchasePlan,
): Promise<PurchaseResult | { status: 'refused' }> {
  try {
    if (plan === 'yearPass') await consumeExpiredPasses(services);
    return await services.purchases.purchase(services.configuration.productIds[plan]);
  } catch (error) {
    services.diagnostics.reportError(error);
    return { status: 'refused' };
  }
}

export async function purchasePlan(
  { database, services }: AppContext,
  plan: PurchasePlan,
): Promise<PurchaseStatus> {
  const { purchases, clock } = services;
  const result = await requestPurchase(services, plan);
  if (result.status !== 'purchased') return result.status;

  const entitlement = createPurchasedEntitlement(plan, result.purchase, clock.getCurrentTime());
  try {
    await database.runTransaction(async (transaction) => {
      const storedEntitlements = await listPurchasedEntitlements(transaction);
      await setPurchasedEntitlements(
        transaction,
        mergeEntitlements([entitlement], storedEntitlements),
      );
    });
  } catch (error) {
    services.diagnostics.reportError(error);
    return 'notStored';
  }
  // The next refresh repeats an acknowledgement that fails.
  void Promise.allSettled([purchases.finishPurchase(result.purchase)]);
  return 'purchased';
}
