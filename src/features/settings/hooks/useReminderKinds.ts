import { findYearlyRenewal } from '@/domain/entitlement/entitlement';
import { REMINDER_KINDS, type ReminderKind } from '@/domain/reminders/reminder';
import { usePurchasedEntitlements } from '@/hooks/CoreDataProvider';

/** Returns the kinds that have a switch. `renewal` needs a yearly subscription that will renew. */
export function useReminderKinds(): ReminderKind[] {
  const hasRenewal = findYearlyRenewal(usePurchasedEntitlements()) !== null;
  return REMINDER_KINDS.filter((kind) => kind !== 'renewal' || hasRenewal);
}
