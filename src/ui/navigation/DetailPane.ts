import { createContext, use, useLayoutEffect } from 'react';
import { shallow } from 'zustand/shallow';

import type { RouteName } from './AppNavigation';
import type { RouteParams } from './routes';

type AppRoute = { [Name in RouteName]: { name: Name; params: RouteParams[Name] } }[RouteName];

export interface DetailRoute {
  name: string;
  params?: object;
}

interface DetailPaneState {
  /** The first screen of the pane, or null if it has nothing to show. */
  route: DetailRoute | null;
  setDefaultRoute: (tabName: string, route: DetailRoute | null) => void;
}

interface DetailPane {
  isVisible: boolean;
  /** Without `params`, only the name is compared. */
  showsRoute: <Name extends RouteName>(name: Name, params?: RouteParams[Name]) => boolean;
}

/** Null unless the active tab has room for a detail pane beside its list. */
export const DetailPaneContext = createContext<DetailPaneState | null>(null);

/** Tells a list what is shown beside it, so that it can mark the selected row. */
export function useDetailPane(): DetailPane {
  const route = use(DetailPaneContext)?.route;
  return {
    isVisible: Boolean(route),
    showsRoute: (name, params) =>
      route?.name === name && (params === undefined || shallow<unknown>(route.params, params)),
  };
}

/** Shows `route` beside the tab's list until a row is selected. */
export function useDefaultDetailRoute(tabName: RouteName, route: AppRoute | null): void {
  const setDefaultRoute = use(DetailPaneContext)?.setDefaultRoute;
  useLayoutEffect(() => setDefaultRoute?.(tabName, route), [setDefaultRoute, tabName, route]);
}
