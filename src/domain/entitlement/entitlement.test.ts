import {
  createPurchasedEntitlement,
  findActiveEntitlement,
  getLegacyEntitlement,
  getPassExpiry,
} from './entitlement';
import { formatProductTerms } from './productText';
import { createDateFormatter } from '../text/dateFormatter';

it.each([
  [new Date(2026, 9, 10), 2027],
  [new Date(2027, 0, 5), 2027],
  [new Date(2027, 7, 31, 23, 58), 2027],
  [new Date(2027, 7, 31, 23, 59, 30), 2028],
])('expires a pass bought at %s on 31 August %i', (purchasedAt, expectedYear) => {
  expect(getPassExpiry(purchasedAt)).toEqual(new Date(expectedYear, 7, 31, 23, 59));
});

it.each([
  ['monthly', new Date(2027, 2, 31, 12)],
  ['yearly', new Date(2028, 0, 31, 12)],
])('estimates the renewal of a %s subscription that has no expiry', (product, expectedExpiry) => {
  const purchase = { transactionDate: new Date(2026, 0, 31, 12), expiresAt: null, willRenew: true };

  const { expiresAt } = createPurchasedEntitlement(product, purchase, new Date(2027, 2, 1));

  expect(new Date(expiresAt)).toEqual(expectedExpiry);
});

describe('findActiveEntitlement', () => {
  it.each([
    [true, new Date(2027, 1, 14, 23), true],
    [true, new Date(2027, 1, 15), false],
    [false, new Date(2027, 1, 1), false],
  ])(
    'with an expiry of 1 February and willRenew=%s, at %s is active: %s',
    (willRenew, now, expectedResult) => {
      const entitlement = {
        product: 'monthly',
        expiresAt: new Date(2027, 1, 1).getTime(),
        willRenew,
      };

      expect(findActiveEntitlement([entitlement], now) !== undefined).toBe(expectedResult);
    },
  );
});

describe('getLegacyEntitlement', () => {
  it('lasts through 2027 for a first launch before the paid tier', () => {
    const { expiresAt } = getLegacyEntitlement(new Date(2026, 11, 31, 23).getTime(), '2027-01-01');

    expect(new Date(expiresAt + 1)).toEqual(new Date(2028, 0, 1));
  });

  it('is null for a first launch on the launch date', () => {
    expect(getLegacyEntitlement(new Date(2027, 0, 1).getTime(), '2027-01-01')).toBeNull();
  });
});

it.each([
  [new Date(2027, 1, 3), 'Ends 31 Aug. Never renews.'],
  [new Date(2027, 6, 20), 'Ends 31 Aug, in only 6 weeks. Never renews.'],
  [new Date(2027, 7, 28), 'Ends 31 Aug, in only 3 days. Never renews.'],
])('describes the pass at %s', (now, expectedText) => {
  expect(formatProductTerms('yearPass', now, createDateFormatter('en-GB'))).toBe(expectedText);
});

it('formats the end of the pass for the locale', () => {
  const terms = formatProductTerms('yearPass', new Date(2027, 1, 3), createDateFormatter('en-US'));

  expect(terms).toBe('Ends Aug 31. Never renews.');
});
