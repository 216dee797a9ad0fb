import { createElement, type ReactElement, type ReactNode, useMemo } from 'react';

import {
  type AppNavigation,
  AppNavigationContext,
  useAppNavigation,
} from '@/ui/navigation/AppNavigation';
import type { DetailRoute } from '@/ui/navigation/DetailPane';

import { BROWSING_SCREENS } from './features';

type DetailRoutesSetter = (routes: DetailRoute[]) => void;

const BROWSING_SCREENS_BY_NAME = new Map(BROWSING_SCREENS);

/** Returns `navigation`, except that a browsing screen is passed to `onNavigate`. */
function redirectBrowsingScreens(
  navigation: AppNavigation,
  onNavigate: (route: DetailRoute) => void,
): AppNavigation {
  return {
    ...navigation,
    navigateTo(name, ...args) {
      if (BROWSING_SCREENS_BY_NAME.has(name)) onNavigate({ name, params: args[0] });
      else navigation.navigateTo(name, ...args);
    },
  };
}

/** Makes a screen that is opened from the list replace the detail pane's screens. */
export function ListNavigationProvider({
  onSetDetailRoutes,
  children,
}: {
  /** Null if the list has no detail pane. */
  onSetDetailRoutes: DetailRoutesSetter | null;
  children: ReactNode;
}): ReactElement {
  const appNavigation = useAppNavigation();
  const navigation = useMemo(
    () =>
      onSetDetailRoutes
        ? redirectBrowsingScreens(appNavigation, (route) => onSetDetailRoutes([route]))
        : appNavigation,
    [appNavigation, onSetDetailRoutes],
  );
  return <AppNavigationContext value={navigation}>{children}</AppNavigationContext>;
}

/** The detail shown until a row is selected. It joins the stack only when it pushes another screen. */
export function DefaultDetailScreen({
  route,
  onSetDetailRoutes,
}: {
  route: DetailRoute;
  onSetDetailRoutes: DetailRoutesSetter;
}): ReactElement {
  const appNavigation = useAppNavigation();
  const navigation = useMemo(
    () => ({
      ...redirectBrowsingScreens(appNavigation, (nextRoute) =>
        onSetDetailRoutes([route, nextRoute]),
      ),
      goBack: () => undefined,
    }),
    [appNavigation, onSetDetailRoutes, route],
  );
  const screen = BROWSING_SCREENS_BY_NAME.get(route.name);
  if (!screen) throw new Error(`route.name ${route.name} is not a browsing screen`);
  const screenProps = { key: route.name, route };
  return (
    <AppNavigationContext value={navigation}>
      {createElement(screen, screenProps)}
    </AppNavigationContext>
  );
}
