import { createContext, use, useLayoutEffect } from 'react';

import type { RouteName } from './AppNavigation';
import type { RouteParams } from './routes';

export type AppRoute = {
  [Name in RouteName]: { name: Name; params: RouteParams[Name] };
}[RouteName];

interface DetailPane {
  /** The first screen of the pane, or null if it has nothing to show. */
  route: AppRoute | null;
  setDefaultRoute: (tabName: RouteName, route: AppRoute | null) => void;
}

/** Null unless the active tab has room for a detail pane beside its list. */
export const DetailPaneContext = createContext<DetailPane | null>(null);

/** Returns the screen that is shown beside the list, so that the list can mark its row. */
export function useDetailRoute(): AppRoute | null {
  return use(DetailPaneContext)?.route ?? null;
}

/** Shows `route` beside the tab's list until a row is selected. `route` must be memoized. */
export function useDefaultDetailRoute(tabName: RouteName, route: AppRoute | null): void {
  const setDefaultRoute = use(DetailPaneContext)?.setDefaultRoute;
  useLayoutEffect(() => setDefaultRoute?.(tabName, route), [setDefaultRoute, tabName, route]);
}
