import * as Store from 'expo-iap';
import { Platform } from 'react-native';

import { createNativePurchases } from './nativePurchases';

jest.mock('expo-iap', () => ({
  ErrorCode: {
    UserCancelled: 'user-cancelled',
    DeferredPayment: 'deferred-payment',
    Pending: 'pending',
  },
  fetchProducts: jest.fn(),
  finishTransaction: jest.fn(),
  getActiveSubscriptions: jest.fn(),
  getAppTransactionIOS: jest.fn(),
  getAvailablePurchases: jest.fn(),
  getPendingTransactionsIOS: jest.fn(),
  initConnection: jest.fn(async () => true),
  purchaseErrorListener: jest.fn(() => ({ remove: jest.fn() })),
  purchaseUpdatedListener: jest.fn(() => ({ remove: jest.fn() })),
  requestPurchase: jest.fn(),
}));

const PURCHASE = {
  id: 'transaction',
  productId: 'yearly',
  purchaseState: 'purchased',
  purchaseToken: 'token',
  transactionDate: 1000,
  isAutoRenewing: true,
};

let purchases;

beforeEach(() => {
  jest.clearAllMocks();
  Store.fetchProducts.mockResolvedValue([{ subscriptionOffers: [{ offerTokenAndroid: 'offer' }] }]);
  Store.getActiveSubscriptions.mockResolvedValue([]);
  Store.getAvailablePurchases.mockResolvedValue([]);
  Store.getPendingTransactionsIOS.mockResolvedValue([]);
  purchases = createNativePurchases(
    { monthly: 'monthly', yearly: 'yearly', yearPass: 'pass' },
    'app',
  );
});

function respondWithPurchase(purchase) {
  Store.requestPurchase.mockImplementation(async () =>
    Store.purchaseUpdatedListener.mock.lastCall[0](purchase),
  );
}

function respondWithError(code) {
  Store.requestPurchase.mockImplementation(async () => {
    Store.purchaseErrorListener.mock.lastCall[0]({ code });
    if (Platform.OS === 'ios') throw Object.assign(new Error(code), { code });
  });
}

describe('purchase', () => {
  it('resolves with the purchase that arrives as an event', async () => {
    respondWithPurchase({ ...PURCHASE, ...Platform.select({ ios: { expirationDateIOS: 5000 } }) });

    expect((await purchases.purchase('yearly')).purchase).toEqual({
      productId: 'yearly',
      transactionId: 'transaction',
      transactionDate: new Date(1000),
      expiresAt: Platform.select({ ios: new Date(5000), android: null }),
      willRenew: true,
    });
  });

  it('replaces the other subscription where the store does not', async () => {
    Store.getAvailablePurchases.mockResolvedValue([{ ...PURCHASE, productId: 'monthly' }]);
    respondWithPurchase(PURCHASE);

    await purchases.purchase('yearly');

    const google = {
      subscriptionOffers: [{ sku: 'yearly', offerToken: 'offer' }],
      purchaseToken: 'token',
      subscriptionProductReplacementParams: { oldProductId: 'monthly' },
    };
    expect(Store.requestPurchase.mock.lastCall[0].request).toMatchObject(
      Platform.select({ ios: { apple: { sku: 'yearly' } }, android: { google } }),
    );
  });

  it('reports a cancellation', async () => {
    respondWithError('user-cancelled');

    expect(await purchases.purchase('pass')).toEqual({ status: 'canceled' });
  });

  it('reports a purchase that awaits approval', async () => {
    if (Platform.OS === 'ios') respondWithError('deferred-payment');
    else respondWithPurchase({ ...PURCHASE, purchaseState: 'pending' });

    expect(await purchases.purchase('yearly')).toEqual({ status: 'pending' });
  });

  it('rejects a refusal', async () => {
    respondWithError('billing-unavailable');

    await expect(purchases.purchase('pass')).rejects.toMatchObject({ code: 'billing-unavailable' });
  });
});

describe('listPurchases', () => {
  it('lists a subscription in its grace period', async () => {
    const renewalInfoIOS = { willAutoRenew: true, gracePeriodExpirationDate: 9000 };
    Store.getActiveSubscriptions.mockResolvedValue([
      { ...PURCHASE, expirationDateIOS: 5000, renewalInfoIOS },
    ]);
    Store.getAvailablePurchases.mockResolvedValue([PURCHASE]);

    expect(await purchases.listPurchases()).toMatchObject([
      { productId: 'yearly', expiresAt: Platform.select({ ios: new Date(9000), android: null }) },
    ]);
  });

  it('omits a revoked or suspended purchase', async () => {
    const fields = Platform.select({
      ios: { productId: 'pass', revocationDateIOS: 2000 },
      android: { isSuspendedAndroid: true },
    });
    Store.getAvailablePurchases.mockResolvedValue([{ ...PURCHASE, ...fields }]);

    expect(await purchases.listPurchases()).toEqual([]);
  });

  it('connects again after a failed connection', async () => {
    Store.initConnection.mockRejectedValueOnce(new Error('offline'));
    await Promise.allSettled([purchases.listPurchases()]);

    await expect(purchases.listPurchases()).resolves.toEqual([]);
  });
});

it('finishes the pass without consuming it', async () => {
  const purchase = { ...PURCHASE, productId: 'pass' };
  Platform.select({
    ios: Store.getPendingTransactionsIOS,
    android: Store.getAvailablePurchases,
  }).mockResolvedValue([purchase]);

  await purchases.finishPurchase({ productId: 'pass' });

  expect(Store.finishTransaction.mock.calls).toEqual([[{ purchase, isConsumable: false }]]);
});

it('ignores the sandbox’s original download date', async () => {
  Store.getAppTransactionIOS.mockResolvedValue({ environment: 'Sandbox', originalPurchaseDate: 1 });

  expect(await purchases.getOriginalDownloadDate()).toBeNull();
});
