import {
  deepLinkToSubscriptions,
  fetchProducts,
  finishTransaction,
  getAppTransactionIOS,
  initConnection,
  purchaseUpdatedListener,
  restorePurchases,
} from 'expo-iap';
import { Platform } from 'react-native';

import type { AppConfiguration } from '@/services/AppConfiguration';
import type { PurchaseService } from '@/services/PurchaseService';

import { cacheUntilRejected } from './cacheUntilRejected';
import { requestStorePurchase } from './requestStorePurchase';
import { listPaidPurchases, listStorePurchases, listUnfinishedPurchases } from './storePurchases';

export function createNativePurchases(
  productIds: AppConfiguration['productIds'],
  applicationId: string,
): PurchaseService {
  const ensureConnected = cacheUntilRejected(async () => {
    if (!(await initConnection())) throw new Error('initConnection returned false');
  });

  return {
    async listProducts() {
      await ensureConnected();
      const products = await fetchProducts({ skus: Object.values(productIds), type: 'all' });
      return (products ?? []).map(({ id, displayPrice }) => ({ productId: id, displayPrice }));
    },
    async purchase(productId) {
      await ensureConnected();
      return requestStorePurchase(productId, productIds);
    },
    async listPurchases() {
      await ensureConnected();
      return listStorePurchases(productIds);
    },
    async restore() {
      await ensureConnected();
      await restorePurchases();
      return listStorePurchases(productIds);
    },
    async finishPurchase({ productId }) {
      await ensureConnected();
      for (const purchase of await listUnfinishedPurchases(productId)) {
        await finishTransaction({ purchase, isConsumable: false });
      }
    },
    async consumePurchase({ productId, transactionId }) {
      if (Platform.OS !== 'android') return;
      await ensureConnected();
      const purchase = (await listPaidPurchases([productId])).find(
        ({ id }) => id === transactionId,
      );
      if (purchase) await finishTransaction({ purchase, isConsumable: true });
    },
    subscribeToPurchases(listener) {
      const subscription = purchaseUpdatedListener(() => listener());
      return () => subscription.remove();
    },
    async getOriginalDownloadDate() {
      // A development build has no receipt, so StoreKit would ask for a sign-in.
      if (Platform.OS !== 'ios' || __DEV__) return null;
      await ensureConnected();
      const transaction = await getAppTransactionIOS();
      // The sandbox always reports a date in 2013.
      return transaction?.environment.toLowerCase() === 'production'
        ? new Date(transaction.originalPurchaseDate)
        : null;
    },
    async openSubscriptionManagement(productId) {
      await deepLinkToSubscriptions({ skuAndroid: productId, packageNameAndroid: applicationId });
    },
  };
}
