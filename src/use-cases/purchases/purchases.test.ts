import { listPurchasedEntitlements } from '@/database/entitlements';
import { getSettings } from '@/database/settings';
import { findActiveEntitlement } from '@/domain/entitlement/entitlement';
import { createTestContext, restartTestContext } from '@test/support/createTestContext';

import { listProductOffers, purchaseProduct } from './purchaseProduct';
import { refreshEntitlements, restorePurchases } from './refreshEntitlements';
import { reconcileNotifications } from '../reminders/reconcileNotifications';

describe.each(['ios', 'android'])('purchases on %s', (platform) => {
  let context;
  let store;

  beforeEach(async () => {
    context = await createTestContext({ platform });
    store = context.services.purchases;
  });

  afterEach(() => jest.useRealTimers());

  async function getActiveProduct() {
    const entitlements = await listPurchasedEntitlements(context.database);
    return findActiveEntitlement(entitlements, context.services.clock.getCurrentTime())?.product;
  }

  async function refreshAt(time) {
    context.services.clock.setCurrentTime(time);
    await refreshEntitlements(context);
  }

  async function listNotificationTimes() {
    context.services.notifications.permissionStatus = 'granted';
    await reconcileNotifications(context);
    return context.services.notifications.getPendingNotifications().map(({ fireAt }) => fireAt);
  }

  it.each(['refused', 'canceled', 'pending'])(
    'stores nothing for a %s purchase',
    async (status) => {
      store.purchaseStatus = status;

      await purchaseProduct(context, 'monthly');

      expect(await listPurchasedEntitlements(context.database)).toEqual([]);
    },
  );

  it('acknowledges a stored purchase', async () => {
    await purchaseProduct(context, 'monthly');
    await new Promise(setImmediate);

    expect(store.finishedTransactionIds.size).toBe(1);
  });

  it('reports a paid purchase that could not be stored', async () => {
    context.services.sqlDriver.failures.inject('write');

    expect(await purchaseProduct(context, 'monthly')).toBe('notStored');
  });

  it('stores a paid purchase at the refresh after a failed write', async () => {
    context.services.sqlDriver.failures.inject('write');
    await purchaseProduct(context, 'monthly');

    await refreshEntitlements(context);

    expect(await getActiveProduct()).toBe('monthly');
  });

  it('activates a pending purchase once it is approved', async () => {
    store.purchaseStatus = 'pending';
    await purchaseProduct(context, 'yearly');
    store.approvePendingPurchase();

    await refreshEntitlements(context);

    expect(await getActiveProduct()).toBe('yearly');
  });

  it('removes a refunded purchase', async () => {
    await purchaseProduct(context, 'yearPass');
    store.refundPurchase('plus_year_pass');

    await refreshEntitlements(context);

    expect(await getActiveProduct()).toBeUndefined();
  });

  it('extends a subscription that the store renewed', async () => {
    await purchaseProduct(context, 'monthly');

    await refreshAt(new Date(2027, 5, 1));

    expect(await getActiveProduct()).toBe('monthly');
  });

  it('ends a canceled subscription with its period', async () => {
    await purchaseProduct(context, 'monthly');
    store.cancelRenewal();

    await refreshAt(new Date(2027, 2, 4));

    expect(await getActiveProduct()).toBeUndefined();
  });

  it('keeps the end date of a subscription that the store no longer lists', async () => {
    await purchaseProduct(context, 'monthly');
    store.cancelRenewal();

    await refreshAt(new Date(2027, 2, 4));

    expect(await listPurchasedEntitlements(context.database)).toEqual([
      { product: 'monthly', expiresAt: new Date(2027, 2, 3, 10, 24).getTime(), willRenew: false },
    ]);
  });

  it('keeps a subscription across its renewal date while the store is unreachable', async () => {
    await purchaseProduct(context, 'monthly');
    store.connectionState = 'unreachable';

    await refreshAt(new Date(2027, 2, 10));

    expect(await getActiveProduct()).toBe('monthly');
  });

  it('ignores a slow response that predates a purchase', async () => {
    store.listPurchases = jest
      .fn()
      .mockResolvedValue([])
      .mockImplementationOnce(async () => {
        await purchaseProduct(context, 'monthly');
        return [];
      });

    await refreshEntitlements(context);

    expect(await getActiveProduct()).toBe('monthly');
  });

  it('sells the pass again after it expires', async () => {
    await purchaseProduct(context, 'yearPass');
    await refreshAt(new Date(2027, 8, 20));

    await purchaseProduct(context, 'yearPass');

    expect(await getActiveProduct()).toBe('yearPass');
  });

  it('keeps a pass after the clock was wrongly past its expiry', async () => {
    await purchaseProduct(context, 'yearPass');
    await refreshAt(new Date(2028, 1, 3));
    await new Promise(setImmediate);

    await refreshAt(new Date(2027, 1, 4));

    expect(await getActiveProduct()).toBe('yearPass');
  });

  it('stores a restored purchase when a refresh ends during the sign-in', async () => {
    await purchaseProduct(context, 'monthly');
    store.refundPurchase('plus_monthly');
    store.restore = async () => {
      await refreshEntitlements(context);
      return [store.addPurchase('plus_yearly')];
    };

    await restorePurchases(context);

    expect(await getActiveProduct()).toBe('yearly');
  });

  it('schedules the notice of a yearly subscription bought after an earlier one lapsed', async () => {
    await purchaseProduct(context, 'yearly');
    store.refundPurchase('plus_yearly');
    context.services.clock.setCurrentTime(new Date(2028, 5, 10, 12));

    await purchaseProduct(context, 'yearly');

    expect(await listNotificationTimes()).toEqual([new Date(2029, 5, 3, 9)]);
  });

  it('restores a purchase made on another device', async () => {
    store.addPurchase('plus_yearly');

    await restorePurchases(context);

    expect(await getActiveProduct()).toBe('yearly');
  });

  it('schedules a notice seven days before a yearly renewal', async () => {
    await purchaseProduct(context, 'yearly');

    expect(await listNotificationTimes()).toEqual([new Date(2028, 0, 27, 9)]);
  });

  it('schedules no notice for a canceled yearly subscription', async () => {
    await purchaseProduct(context, 'yearly');
    store.cancelRenewal();

    await refreshEntitlements(context);

    expect(await listNotificationTimes()).toEqual([]);
  });

  it('stops waiting for prices after 15 seconds', async () => {
    jest.useFakeTimers();
    store.connectionState = 'unresponsive';

    const offers = listProductOffers(context);
    jest.advanceTimersByTime(15_000);

    await expect(offers).rejects.toThrow('The store request failed');
  });
});

describe('the original download date', () => {
  let context;
  let getDownloadDate;

  beforeEach(async () => {
    context = await createTestContext();
    context.services.purchases.originalDownloadDate = new Date(1_700_000_000_000);
    getDownloadDate = jest.spyOn(context.services.purchases, 'getOriginalDownloadDate');
  });

  it('is recorded as the first launch', async () => {
    await refreshEntitlements(context);

    expect((await getSettings(context.database)).firstLaunchAt).toBe(1_700_000_000_000);
  });

  it('is requested once in a launch whose sign-in is canceled', async () => {
    getDownloadDate.mockRejectedValue(new Error('The sign-in was canceled'));
    await Promise.all([refreshEntitlements(context), refreshEntitlements(context)]);

    await refreshEntitlements(context);

    expect(getDownloadDate).toHaveBeenCalledTimes(1);
  });

  it('is requested again at the launch after a failure', async () => {
    getDownloadDate.mockRejectedValue(new Error('The store is unreachable'));
    await refreshEntitlements(context);

    await refreshEntitlements(await restartTestContext(context));

    expect(getDownloadDate).toHaveBeenCalledTimes(2);
  });

  it('is not requested after a stored answer', async () => {
    await refreshEntitlements(context);

    await refreshEntitlements(await restartTestContext(context));

    expect(getDownloadDate).toHaveBeenCalledTimes(1);
  });
});
