import type { AppContext } from '@/use-cases/AppContext';

/** What opened the paywall, to run after a purchase. A route parameter cannot hold a function. */
export const pendingActions = new WeakMap<AppContext, (() => void) | undefined>();
