import { createContextState } from '@/use-cases/createContextState';

/** Holds the action to run after a purchase, because a route parameter cannot be a function. */
export const getPaywallRequest = createContextState<{ onActivated?: () => void }>(() => ({}));
