import {
  CommonActions,
  type NavigationContainerRef,
  type ParamListBase,
  StackActions,
} from '@react-navigation/native';
import { type ReactElement, type ReactNode, useMemo } from 'react';

import { useAppContext } from '@/hooks/AppContextProvider';
import { type AppNavigation, AppNavigationContext } from '@/ui/navigation/AppNavigation';
import { useWindowLayout } from '@/ui/useWindowLayout';

import { ROOT_SCREENS } from './features';
import { EXPANDED_SIDEBAR, useSidebarStore } from './sidebarState';
import { TABS } from './tabs';

type Navigator = NavigationContainerRef<ParamListBase>;

function createAppNavigation(
  container: Navigator,
  uncoverBrowsingScreens: () => void,
): AppNavigation {
  function navigateTo(name: string, params?: object): void {
    if (ROOT_SCREENS.some(([rootName]) => rootName === name)) {
      container.dispatch(CommonActions.navigate(name, params, { pop: true }));
      return;
    }
    const screenTarget = { screen: name, params, pop: true };
    const isTab = TABS.some((tab) => tab.name === name);
    const target = isTab ? { screen: 'Tabs', params: screenTarget, pop: true } : screenTarget;
    uncoverBrowsingScreens();
    container.dispatch(CommonActions.navigate('Main', target, { pop: true }));
  }

  function dismissRootScreens(): void {
    const rootState = container.getRootState();
    if (rootState && rootState.index > 0)
      container.dispatch({ ...StackActions.popToTop(), target: rootState.key });
  }

  return { navigateTo, dismissRootScreens, goBack: () => container.goBack() };
}

export function AppNavigationProvider({
  navigationRef,
  children,
}: {
  navigationRef: Navigator;
  children: ReactNode;
}): ReactElement {
  const { noteSessions } = useAppContext();
  const { isSplitView } = useWindowLayout();
  const sidebarStore = useSidebarStore();

  const navigation = useMemo(
    () =>
      createAppNavigation(navigationRef, () => {
        if (isSplitView) sidebarStore.setState(EXPANDED_SIDEBAR);
        else void noteSessions.close();
      }),
    [navigationRef, isSplitView, sidebarStore, noteSessions],
  );

  return <AppNavigationContext value={navigation}>{children}</AppNavigationContext>;
}
