import {
  type ActiveSubscription,
  getActiveSubscriptions,
  getAvailablePurchases,
  getPendingTransactionsIOS,
  type Purchase,
} from 'expo-iap';
import { Platform } from 'react-native';

import type { AppConfiguration } from '@/services/AppConfiguration';
import type { StorePurchase } from '@/services/PurchaseService';

function isPaid(purchase: Purchase): boolean {
  if ('isSuspendedAndroid' in purchase && purchase.isSuspendedAndroid) return false;
  if ('revocationDateIOS' in purchase && purchase.revocationDateIOS) return false;
  return purchase.purchaseState === 'purchased';
}

/** Returns the later of the paid period's end and the grace period's end. */
function getExpiry({
  expirationDateIOS,
  renewalInfoIOS,
}: Pick<ActiveSubscription, 'expirationDateIOS' | 'renewalInfoIOS'>): Date | null {
  if (!expirationDateIOS) return null;
  return new Date(Math.max(expirationDateIOS, renewalInfoIOS?.gracePeriodExpirationDate ?? 0));
}

export function convertPurchase(purchase: Purchase): StorePurchase {
  return {
    productId: purchase.productId,
    transactionId: purchase.id,
    transactionDate: new Date(purchase.transactionDate),
    expiresAt: 'expirationDateIOS' in purchase ? getExpiry(purchase) : null,
    willRenew: purchase.isAutoRenewing,
  };
}

function convertSubscription(subscription: ActiveSubscription): StorePurchase {
  return {
    productId: subscription.productId,
    transactionId: subscription.transactionId,
    transactionDate: new Date(subscription.transactionDate),
    expiresAt: getExpiry(subscription),
    // Renewal information can be absent offline. A subscription renews unless it was canceled.
    willRenew: subscription.renewalInfoIOS?.willAutoRenew ?? true,
  };
}

export async function listPaidPurchases(productIds: string[]): Promise<Purchase[]> {
  const purchases = await getAvailablePurchases();
  return purchases.filter(
    (purchase) => productIds.includes(purchase.productId) && isPaid(purchase),
  );
}

export async function listStorePurchases({
  monthly,
  yearly,
  yearPass,
}: AppConfiguration['productIds']): Promise<StorePurchase[]> {
  if (Platform.OS === 'android') {
    return (await listPaidPurchases([monthly, yearly, yearPass])).map(convertPurchase);
  }
  const subscriptions = await getActiveSubscriptions([monthly, yearly]);
  const passes = await listPaidPurchases([yearPass]);
  return [...subscriptions.map(convertSubscription), ...passes.map(convertPurchase)];
}

export async function listUnfinishedPurchases(productId: string): Promise<Purchase[]> {
  if (Platform.OS === 'ios') {
    return (await getPendingTransactionsIOS()).filter(
      (purchase) => purchase.productId === productId,
    );
  }
  return (await listPaidPurchases([productId])).filter(
    (purchase) => !('isAcknowledgedAndroid' in purchase && purchase.isAcknowledgedAndroid),
  );
}
