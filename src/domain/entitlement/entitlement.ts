import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInMonths } from 'date-fns/differenceInMonths';

import { type CalendarDate, toCalendarDate } from '../calendar/calendarDate';

export const PLUS_PRODUCTS = ['yearPass', 'yearly', 'monthly'] as const;
export type PlusProduct = (typeof PLUS_PRODUCTS)[number];

export interface Entitlement {
  product: PlusProduct | 'legacy';
  /** Epoch milliseconds. */
  expiresAt: number;
  willRenew: boolean;
}

/** How long a renewing subscription stays valid past its renewal date while the store cannot be reached. */
const OFFLINE_GRACE_DAY_COUNT = 14;
const AUGUST_INDEX = 7;
const PERIOD_MONTH_COUNTS = { monthly: 1, yearly: 12 };

/** Returns the first 31 August, 23:59 local time, after `purchasedAt`. */
export function getPassExpiry(purchasedAt: Date): Date {
  const createExpiry = (year: number): Date => new Date(year, AUGUST_INDEX, 31, 23, 59);
  const sameYearExpiry = createExpiry(purchasedAt.getFullYear());
  return purchasedAt < sameYearExpiry
    ? sameYearExpiry
    : createExpiry(purchasedAt.getFullYear() + 1);
}

/** Google Play reports no expiry, so it is the first end of a whole period after `now`. */
function estimateRenewal(purchasedAt: Date, periodMonthCount: number, now: Date): Date {
  let periodCount = Math.max(
    1,
    Math.floor(differenceInMonths(now, purchasedAt) / periodMonthCount),
  );
  while (addMonths(purchasedAt, periodCount * periodMonthCount) <= now) periodCount += 1;
  return addMonths(purchasedAt, periodCount * periodMonthCount);
}

interface PurchaseRecord {
  transactionDate: Date;
  expiresAt: Date | null;
  willRenew: boolean;
}

export function createPurchasedEntitlement(
  product: PlusProduct,
  { transactionDate, expiresAt, willRenew }: PurchaseRecord,
  now: Date,
): Entitlement {
  if (product === 'yearPass')
    return { product, expiresAt: getPassExpiry(transactionDate).getTime(), willRenew: false };
  const periodEnd =
    expiresAt ?? estimateRenewal(transactionDate, PERIOD_MONTH_COUNTS[product], now);
  return { product, expiresAt: periodEnd.getTime(), willRenew };
}

/** Returns the free entitlement of a student who had the app before Plus existed, or null. */
export function getLegacyEntitlement(
  firstLaunchAt: number | null,
  paidTierLaunchDate: CalendarDate,
): Entitlement | null {
  if (firstLaunchAt === null || toCalendarDate(new Date(firstLaunchAt)) >= paidTierLaunchDate)
    return null;
  return {
    product: 'legacy',
    expiresAt: new Date(2027, 11, 31, 23, 59, 59, 999).getTime(),
    willRenew: false,
  };
}

function isEntitlementValid({ expiresAt, willRenew }: Entitlement, now: Date): boolean {
  return now < addDays(expiresAt, willRenew ? OFFLINE_GRACE_DAY_COUNT : 0);
}

/** Prefers a renewing entitlement, because the student is paying for it, then the longest. */
export function findActiveEntitlement(
  entitlements: readonly Entitlement[],
  now: Date,
): Entitlement | undefined {
  return entitlements
    .filter((entitlement) => isEntitlementValid(entitlement, now))
    .sort(
      (left, right) =>
        Number(right.willRenew) - Number(left.willRenew) || right.expiresAt - left.expiresAt,
    )[0];
}

/** Returns the entitlements whose period has ended, marked so that they get no offline grace. */
export function listEndedEntitlements(
  entitlements: readonly Entitlement[],
  now: Date,
): Entitlement[] {
  return entitlements
    .filter(({ expiresAt }) => expiresAt <= now.getTime())
    .map((entitlement) => ({ ...entitlement, willRenew: false }));
}

export function findYearlyRenewal(entitlements: readonly Entitlement[]): Date | null {
  const entitlement = entitlements.find(
    ({ product, willRenew }) => product === 'yearly' && willRenew,
  );
  return entitlement ? new Date(entitlement.expiresAt) : null;
}

/** Keeps the entitlement of each product that expires last, or on a tie the one in `preferred`. */
export function mergeEntitlements(
  preferred: readonly Entitlement[],
  others: readonly Entitlement[],
): Entitlement[] {
  const latestFirst = [...preferred, ...others].sort(
    (left, right) => right.expiresAt - left.expiresAt,
  );
  return PLUS_PRODUCTS.flatMap(
    (product) => latestFirst.find((entitlement) => entitlement.product === product) ?? [],
  );
}
