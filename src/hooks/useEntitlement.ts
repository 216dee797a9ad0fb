import {
  type Entitlement,
  findActiveEntitlement,
  getLegacyEntitlement,
} from '@/domain/entitlement/entitlement';
import { useServices } from '@/services/ServicesContext';
import { useAppNavigation } from '@/ui/navigation/AppNavigation';
import { useNow } from '@/ui/TimeProvider';

import { usePurchasedEntitlements, useSettings } from './CoreDataProvider';
import { usePaywallRequestStore } from './paywallRequest';

/** Returns the current and the ended entitlements. */
export function useAllEntitlements(): Entitlement[] {
  const purchased = usePurchasedEntitlements();
  const legacy = getLegacyEntitlement(
    useSettings().firstLaunchAt,
    useServices().configuration.paidTierLaunchDate,
  );
  return legacy ? [...purchased, legacy] : purchased;
}

export function useActiveEntitlement(): Entitlement | undefined {
  return findActiveEntitlement(useAllEntitlements(), useNow());
}

interface EntitlementGate {
  isPlus: boolean;
  /**
   * Runs `action` now with Plus. Without it, opens the paywall and runs `action` after a purchase.
   * Close any sheet first, because sheets cover the paywall.
   */
  requirePlus: (action?: () => void) => void;
}

/** Gates every paid feature. */
export function useEntitlement(): EntitlementGate {
  const paywallRequestStore = usePaywallRequestStore();
  const { navigateTo } = useAppNavigation();
  const isPlus = useActiveEntitlement() !== undefined;

  function requirePlus(action?: () => void): void {
    if (isPlus) {
      action?.();
      return;
    }
    paywallRequestStore.setState({ onActivated: action });
    navigateTo('Paywall');
  }

  return { isPlus, requirePlus };
}
