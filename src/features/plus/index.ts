import type { FeatureDefinition } from '@/ui/navigation/FeatureDefinition';

import { PaywallScreen } from './PaywallScreen';
import { PurchaseHost } from './PurchaseHost';
import { SubscriptionScreen } from './SubscriptionScreen';

export { type PlusAppearance, useActiveAppearance } from './useActiveAppearance';
export { useEntitlement } from './useEntitlement';

declare module '@/ui/navigation/routes' {
  interface RouteParams {
    Paywall: undefined;
    Subscription: undefined;
  }
}

export const plusFeature: FeatureDefinition = {
  browsingScreens: { Subscription: SubscriptionScreen },
  rootScreens: { Paywall: PaywallScreen },
  Host: PurchaseHost,
};
