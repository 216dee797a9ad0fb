import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

import { type Entitlement, getPassExpiry, type PlusProduct } from './entitlement';
import { DAYS_PER_WEEK } from '../calendar/week';
import type { DateFormatter } from '../text/dateFormatter';
import { formatCount } from '../text/formatText';

export const PRODUCT_NAMES: Record<Entitlement['product'], string> = {
  yearPass: 'Academic-year pass',
  yearly: 'Yearly',
  monthly: 'Monthly',
  legacy: 'Free for early users',
};

/** Below this many remaining weeks, the pass states its length and is not preselected. */
const MIN_FULL_PASS_WEEK_COUNT = 17;

function countPassDays(now: Date): number {
  return differenceInCalendarDays(getPassExpiry(now), now);
}

function isPassNearExpiry(now: Date): boolean {
  return countPassDays(now) < MIN_FULL_PASS_WEEK_COUNT * DAYS_PER_WEEK;
}

export function getDefaultProduct(now: Date): PlusProduct {
  return isPassNearExpiry(now) ? 'yearly' : 'yearPass';
}

function formatPassEnd(now: Date, { formatDayMonth }: DateFormatter): string {
  const endText = formatDayMonth(getPassExpiry(now));
  if (!isPassNearExpiry(now)) return `Ends ${endText}.`;
  const dayCount = countPassDays(now);
  const weekCount = Math.floor(dayCount / DAYS_PER_WEEK);
  if (dayCount === 0) return `Ends today, ${endText}.`;
  return `Ends ${endText}, in only ${weekCount > 0 ? formatCount(weekCount, 'week') : formatCount(dayCount, 'day')}.`;
}

export function formatProductTerms(
  product: PlusProduct,
  now: Date,
  formatter: DateFormatter,
): string {
  switch (product) {
    case 'yearPass':
      return `${formatPassEnd(now, formatter)} Never renews.`;
    case 'yearly':
      return 'Renews each year. We remind you a week before.';
    case 'monthly':
      return 'Renews each month.';
  }
}
