import { listPurchasedEntitlements, setPurchasedEntitlements } from '@/database/entitlements';
import {
  createPurchasedEntitlement,
  PURCHASE_PLANS,
  type PurchasePlan,
} from '@/domain/entitlement/entitlement';
import type { PurchaseResult } from '@/services/PurchaseService';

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

export type PurchaseStatus = PurchaseResult['status'] | 'refused';

export async function purchasePlan(
  { database, services }: AppContext,
  plan: PurchasePlan,
): Promise<PurchaseStatus> {
  const { purchases, configuration, clock } = services;
  const result = await purchases
    .purchase(configuration.productIds[plan])
    .catch(() => ({ status: 'refused' as const }));
  if (result.status !== 'purchased') return result.status;

  const entitlement = createPurchasedEntitlement(plan, result.purchase, clock.getCurrentTime());
  await database.runTransaction(async (transaction) => {
    await setPurchasedEntitlements(transaction, [
      ...(await listPurchasedEntitlements(transaction)),
      entitlement,
    ]);
  });
  // The next refresh repeats an acknowledgement that fails.
  void Promise.allSettled([purchases.finishPurchase(result.purchase)]);
  return 'purchased';
}
