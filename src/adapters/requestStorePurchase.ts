import {
  ErrorCode,
  fetchProducts,
  type MutationRequestPurchaseArgs,
  type Purchase,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
  type RequestSubscriptionAndroidProps,
} from 'expo-iap';
import { Platform } from 'react-native';
import * as z from 'zod/mini';

import type { AppConfiguration } from '@/services/AppConfiguration';
import type { PurchaseResult } from '@/services/PurchaseService';

import { convertPurchase, listPaidPurchases } from './storePurchases';

type ProductIds = AppConfiguration['productIds'];

const storeErrorSchema = z.object({ code: z.string() });

async function fetchOfferToken(productId: string): Promise<string> {
  const [product] = (await fetchProducts({ skus: [productId], type: 'subs' })) ?? [];
  const offerToken = product?.subscriptionOffers?.[0]?.offerTokenAndroid;
  if (!offerToken) throw new Error(`Google Play has no offer for productId ${productId}`);
  return offerToken;
}

async function buildPlaySubscription(
  sku: string,
  { monthly, yearly }: ProductIds,
): Promise<RequestSubscriptionAndroidProps> {
  const offerToken = await fetchOfferToken(sku);
  const request = { skus: [sku], subscriptionOffers: [{ sku, offerToken }] };
  const [otherSubscription] = await listPaidPurchases([sku === monthly ? yearly : monthly]);
  if (!otherSubscription) return request;

  // Google Play bills both subscriptions unless the request replaces the other one.
  return {
    ...request,
    purchaseToken: otherSubscription.purchaseToken,
    subscriptionProductReplacementParams: {
      oldProductId: otherSubscription.productId,
      replacementMode: 'with-time-proration',
    },
  };
}

async function buildRequest(
  sku: string,
  productIds: ProductIds,
): Promise<MutationRequestPurchaseArgs> {
  if (sku === productIds.yearPass) {
    return { type: 'in-app', request: { apple: { sku }, google: { skus: [sku] } } };
  }
  if (Platform.OS === 'ios') return { type: 'subs', request: { apple: { sku } } };
  return { type: 'subs', request: { google: await buildPlaySubscription(sku, productIds) } };
}

/** The result arrives as an event, as the request's own result, or as both. The first one counts. */
function waitForPurchase(
  productId: string,
  request: MutationRequestPurchaseArgs,
): Promise<Purchase> {
  const subscriptions: { remove: () => void }[] = [];
  return new Promise<Purchase>((resolve, reject) => {
    subscriptions.push(
      purchaseErrorListener(reject),
      purchaseUpdatedListener((purchase) => {
        if (purchase.productId === productId) resolve(purchase);
      }),
    );
    requestPurchase(request).then((result) => {
      const purchase = Array.isArray(result) ? result[0] : result;
      if (purchase) resolve(purchase);
    }, reject);
  }).finally(() => {
    for (const subscription of subscriptions) subscription.remove();
  });
}

export async function requestStorePurchase(
  productId: string,
  productIds: ProductIds,
): Promise<PurchaseResult> {
  try {
    const purchase = await waitForPurchase(productId, await buildRequest(productId, productIds));
    if (purchase.purchaseState !== 'purchased') return { status: 'pending' };
    return { status: 'purchased', purchase: convertPurchase(purchase) };
  } catch (error) {
    const code = storeErrorSchema.safeParse(error).data?.code;
    if (code === ErrorCode.UserCancelled) return { status: 'canceled' };
    if (code === ErrorCode.DeferredPayment || code === ErrorCode.Pending)
      return { status: 'pending' };
    throw error;
  }
}
