import { createStoreContext } from './createStoreContext';

/** Holds the action to run after a purchase, because a route parameter cannot be a function. */
export const [PaywallRequestProvider, usePaywallRequestStore] = createStoreContext<{
  onActivated?: () => void;
}>('PaywallRequest', {});
