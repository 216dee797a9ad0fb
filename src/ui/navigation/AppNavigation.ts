import { createRequiredContext } from '@/services/createRequiredContext';

import type { RouteParams } from './routes';

export type RouteName = keyof RouteParams;

/** `params` is optional exactly when the route accepts `undefined`. */
type RouteArguments<Name extends RouteName> = undefined extends RouteParams[Name]
  ? [params?: RouteParams[Name]]
  : [params: RouteParams[Name]];

export interface AppNavigation {
  /** Shows any screen from anywhere, uncovering it if the note pane or a root screen is above it. */
  navigateTo<Name extends RouteName>(name: Name, ...args: RouteArguments<Name>): void;
  goBack(): void;
  /** Closes every root screen. */
  dismissRootScreens(): void;
}

export const [AppNavigationContext, useAppNavigation] =
  createRequiredContext<AppNavigation>('AppNavigationContext');
