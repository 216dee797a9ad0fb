import type { FeatureDefinition } from '@/ui/navigation/FeatureDefinition';

import { PaywallScreen } from './PaywallScreen';
import { PurchaseHost } from './PurchaseHost';
import { SubscriptionScreen } from './SubscriptionScreen';

declare module '@/ui/navigation/routes' {
  interface RouteParams {
    Subscription: undefined;
    Paywall: undefined;
  }
}

export const plusFeature: FeatureDefinition = {
  browsingScreens: { Subscription: SubscriptionScreen },
  rootScreens: { Paywall: PaywallScreen },
  hosts: [PurchaseHost],
};
