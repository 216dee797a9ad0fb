import { Platform } from 'react-native';

import { storeModule } from '@test/support/nativeModules';

import { createNativePurchases } from './nativePurchases';

const PURCHASE = {
  id: 'transaction',
  transactionId: 'transaction',
  store: Platform.select({ ios: 'apple', android: 'google' }),
  quantity: 1,
  productId: 'yearly',
  purchaseState: 'purchased',
  purchaseToken: 'token',
  transactionDate: 1000,
  isAutoRenewing: true,
};

let purchases;

beforeEach(() => {
  jest.clearAllMocks();
  storeModule.fetchProducts.mockResolvedValue([
    {
      id: 'yearly',
      platform: Platform.OS,
      displayPrice: '£19.99',
      subscriptionOffers: [{ offerTokenAndroid: 'offer' }],
    },
  ]);
  storeModule.getActiveSubscriptions.mockResolvedValue([]);
  storeModule.getAvailableItems.mockResolvedValue([]);
  storeModule.getPendingTransactionsIOS.mockResolvedValue([]);
  purchases = createNativePurchases(
    { monthly: 'monthly', yearly: 'yearly', yearPass: 'pass' },
    'app',
  );
});

function respondWithPurchase(purchase) {
  storeModule.requestPurchase.mockImplementation(async () =>
    storeModule.emit('purchase-updated', purchase),
  );
}

function respondWithError(code) {
  storeModule.requestPurchase.mockImplementation(async () => {
    storeModule.emit('purchase-error', { code });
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

  it('resolves a repeated transaction, whose event the library drops on iOS', async () => {
    const purchase = { ...PURCHASE, id: 'repeated' };
    storeModule.requestPurchase.mockImplementation(async () => {
      storeModule.emit('purchase-updated', purchase);
      return purchase;
    });
    await purchases.purchase('yearly');

    expect(await purchases.purchase('yearly')).toMatchObject({ status: 'purchased' });
  });

  it('replaces the other subscription where the store does not', async () => {
    storeModule.getAvailableItems.mockResolvedValue([{ ...PURCHASE, productId: 'monthly' }]);
    respondWithPurchase({ ...PURCHASE, id: 'replacement' });

    await purchases.purchase('yearly');

    const google = {
      subscriptionOffers: [{ sku: 'yearly', offerToken: 'offer' }],
      purchaseToken: 'token',
      subscriptionProductReplacementParams: { oldProductId: 'monthly' },
    };
    expect(storeModule.requestPurchase.mock.lastCall[0]).toMatchObject(
      Platform.select({ ios: { request: { apple: { sku: 'yearly' } } }, android: google }),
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
    storeModule.getActiveSubscriptions.mockResolvedValue([
      { ...PURCHASE, expirationDateIOS: 5000, renewalInfoIOS },
    ]);
    storeModule.getAvailableItems.mockResolvedValue([PURCHASE]);

    expect(await purchases.listPurchases()).toMatchObject([
      { productId: 'yearly', expiresAt: Platform.select({ ios: new Date(9000), android: null }) },
    ]);
  });

  it('omits a revoked or suspended purchase', async () => {
    const fields = Platform.select({
      ios: { productId: 'pass', revocationDateIOS: 2000 },
      android: { isSuspendedAndroid: true },
    });
    storeModule.getAvailableItems.mockResolvedValue([{ ...PURCHASE, ...fields }]);

    expect(await purchases.listPurchases()).toEqual([]);
  });

  it('connects again after a failed connection', async () => {
    storeModule.initConnection.mockRejectedValueOnce(new Error('offline'));
    await Promise.allSettled([purchases.listPurchases()]);

    await expect(purchases.listPurchases()).resolves.toEqual([]);
  });
});

it('finishes the pass without consuming it', async () => {
  const purchase = { ...PURCHASE, productId: 'pass' };
  Platform.select({
    ios: storeModule.getPendingTransactionsIOS,
    android: storeModule.getAvailableItems,
  }).mockResolvedValue([purchase]);

  await purchases.finishPurchase({ productId: 'pass' });

  const finish = Platform.select({
    ios: storeModule.finishTransaction,
    android: storeModule.acknowledgePurchaseAndroid,
  });
  expect(finish.mock.calls).toEqual([
    Platform.select({ ios: [purchase, false], android: ['token'] }),
  ]);
});

it('lists products with the store’s prices', async () => {
  expect(await purchases.listProducts()).toEqual([{ productId: 'yearly', displayPrice: '£19.99' }]);
});

describe('getOriginalDownloadDate', () => {
  afterEach(() => {
    globalThis.__DEV__ = true;
  });

  it('makes no request in a development build', async () => {
    await purchases.getOriginalDownloadDate();

    expect(storeModule.getAppTransactionIOS).not.toHaveBeenCalled();
  });

  it.each([
    ['Production', Platform.select({ ios: new Date(1000), android: null })],
    ['Sandbox', null],
  ])('converts the %s answer to %p', async (environment, expected) => {
    globalThis.__DEV__ = false;
    storeModule.getAppTransactionIOS.mockResolvedValue({ environment, originalPurchaseDate: 1000 });

    expect(await purchases.getOriginalDownloadDate()).toEqual(expected);
  });
});
