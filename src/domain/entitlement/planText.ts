import { differenceInCalendarDays } from 'date-fns';

import { DAYS_PER_WEEK } from '../calendar/week';
import { formatCount } from '../text/formatText';
import { type Entitlement, getPassExpiry, type PurchasePlan } from './entitlement';

export const PLAN_NAMES: Record<Entitlement['plan'], string> = {
  yearPass: 'Academic-year pass',
  yearly: 'Yearly',
  monthly: 'Monthly',
  legacy: 'Free for early users',
};

/** With this many weeks or fewer before it ends, the pass says how many are left. */
const MAX_SHORT_PASS_WEEK_COUNT = 16;

function formatPassEnd(now: Date): string {
  const dayCount = differenceInCalendarDays(getPassExpiry(now), now);
  const weekCount = Math.floor(dayCount / DAYS_PER_WEEK);
  if (weekCount > MAX_SHORT_PASS_WEEK_COUNT) return 'Ends 31 August.';
  if (dayCount === 0) return 'Ends today, 31 August.';
  return `Ends 31 August, in only ${weekCount > 0 ? formatCount(weekCount, 'week') : formatCount(dayCount, 'day')}.`;
}

export function formatPlanTerms(plan: PurchasePlan, now: Date): string {
  switch (plan) {
    case 'yearPass':
      return `${formatPassEnd(now)} Never renews.`;
    case 'yearly':
      return 'Renews each year. We remind you a week before.';
    case 'monthly':
      return 'Renews each month.';
  }
}
