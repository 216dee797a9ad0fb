import { listPurchasedEntitlements, setPurchasedEntitlements } from '@/database/entitlements';
import {
  createPurchasedEntitlement,
  getPassExpiry,
  mergeEntitlements,
  PLUS_PRODUCTS,
  type PlusProduct,
} from '@/domain/entitlement/entitlement';
import type { PurchaseResult } from '@/services/PurchaseService';
import type { DeviceServices } from '@/services/Services';

import type { AppContext } from '../AppContext';
import { awaitStoreResponse } from './storeRequest';

export interface ProductOffer {
  product: PlusProduct;
  displayPrice: string;
}

export async function listProductOffers({ services }: AppContext): Promise<ProductOffer[]> {
  const storeProducts = await awaitStoreResponse(services.purchases.listProducts());
  return PLUS_PRODUCTS.flatMap((product) => {
    const storeProduct = storeProducts.find(
      ({ productId }) => productId === services.configuration.productIds[product],
    );
    return storeProduct ? { product, displayPrice: storeProduct.displayPrice } : [];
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
  product: PlusProduct,
): Promise<PurchaseResult | { status: 'refused' }> {
  try {
    if (product === 'yearPass') await consumeExpiredPasses(services);
    return await services.purchases.purchase(services.configuration.productIds[product]);
  } catch (error) {
    services.diagnostics.reportError(error);
    return { status: 'refused' };
  }
}

export async function purchaseProduct(
  { database, services }: AppContext,
  product: PlusProduct,
): Promise<PurchaseStatus> {
  const { purchases, clock } = services;
  const result = await requestPurchase(services, product);
  if (result.status !== 'purchased') return result.status;

  const entitlement = createPurchasedEntitlement(product, result.purchase, clock.getCurrentTime());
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
