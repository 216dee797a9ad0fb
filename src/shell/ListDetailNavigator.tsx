import {
  createNavigatorFactory,
  type ParamListBase,
  type StackActionHelpers,
  StackActions,
  type StackNavigationState,
  StackRouter,
  type StackRouterOptions,
  type TypedNavigator,
  useNavigationBuilder,
} from '@react-navigation/native';
import {
  type NativeStackNavigationEventMap,
  type NativeStackNavigationOptions,
  type NativeStackTypeBag,
  NativeStackView,
} from '@react-navigation/native-stack';
import { type ReactElement, type ReactNode, useCallback, useMemo, useState } from 'react';
import { shallow } from 'zustand/shallow';

import { useNoteNavigation } from '@/hooks/useNoteNavigation';
import { IsBesideListContext, ListDetailLayout } from '@/ui/ListDetailLayout';
import { type DetailRoute, DetailPaneContext } from '@/ui/navigation/DetailPane';

import { DefaultDetailScreen, ListNavigationProvider } from './DetailNavigation';

interface ListDetailNavigatorProps {
  activeTabName: string;
  /** Screens are pushed into the detail pane instead of over the first screen. */
  hasDetailPane: boolean;
  /** The panes do not fit side by side, so a pushed screen hides the list. */
  isCompact: boolean;
  listFooter: ReactNode;
  onScreenFocus: (screenName: string) => void;
  children: ReactNode;
}

function isSameRoute(first?: DetailRoute | null, second?: DetailRoute | null): boolean {
  return first?.name === second?.name && shallow(first?.params, second?.params);
}

/** A native stack whose first screen, the list, can stay visible beside the screens pushed from it. */
function ListDetailNavigator({
  activeTabName,
  hasDetailPane,
  isCompact,
  listFooter,
  onScreenFocus,
  children,
}: ListDetailNavigatorProps): ReactElement {
  const { closeNote } = useNoteNavigation();
  const { state, describe, descriptors, navigation, render } = useNavigationBuilder<
    StackNavigationState<ParamListBase>,
    StackRouterOptions,
    StackActionHelpers<ParamListBase>,
    NativeStackNavigationOptions,
    NativeStackNavigationEventMap
  >(StackRouter, {
    children,
    screenOptions: { headerShown: false },
    screenListeners: ({ route }) => ({ focus: () => onScreenFocus(route.name) }),
  });

  // Pushed screens stay in the pane that they opened in, so a resize does not remount them.
  const [isStackSplit, setIsStackSplit] = useState(hasDetailPane);
  if (state.index === 0 && isStackSplit !== hasDetailPane) setIsStackSplit(hasDetailPane);
  const listRoutes = isStackSplit ? state.routes.slice(0, 1) : state.routes;
  const detailRoutes = state.routes.slice(listRoutes.length);

  const [defaultRoutes, setDefaultRoutes] = useState<Record<string, DetailRoute | null>>({});
  const setDefaultRoute = useCallback(
    (tabName: string, route: DetailRoute | null) =>
      setDefaultRoutes((routes) =>
        isSameRoute(routes[tabName], route) ? routes : { ...routes, [tabName]: route },
      ),
    [],
  );
  const defaultRoute = isStackSplit ? defaultRoutes[activeTabName] : null;
  const selectedRoute = isStackSplit ? state.routes[1] : undefined;
  const detailRoute = selectedRoute ?? defaultRoute ?? null;
  const canShowBoth = isStackSplit && hasDetailPane && !isCompact;
  const detailPane = useMemo(
    () => (canShowBoth ? { route: detailRoute, setDefaultRoute } : null),
    [canShowBoth, detailRoute, setDefaultRoute],
  );

  const setDetailRoutes = useCallback(
    (routes: DetailRoute[]) => {
      closeNote();
      if (navigation.getState().index > 0) navigation.dispatch(StackActions.popToTop());
      for (const { name, params } of routes) navigation.dispatch(StackActions.push(name, params));
    },
    [navigation, closeNote],
  );

  const renderStack = (routes: typeof state.routes): ReactElement => (
    <NativeStackView
      key={routes[0]?.key}
      state={{ ...state, routes, index: routes.length - 1 }}
      navigation={navigation}
      descriptors={descriptors}
      describe={describe}
    />
  );
  const list = (
    <DetailPaneContext value={detailPane}>
      <ListNavigationProvider onSetDetailRoutes={isStackSplit ? setDetailRoutes : null}>
        {renderStack(listRoutes)}
        {listFooter}
      </ListNavigationProvider>
    </DetailPaneContext>
  );
  const detail = selectedRoute ? (
    <IsBesideListContext value={canShowBoth && detailRoutes.length === 1}>
      {renderStack(detailRoutes)}
    </IsBesideListContext>
  ) : (
    defaultRoute && <DefaultDetailScreen route={defaultRoute} onSetDetailRoutes={setDetailRoutes} />
  );
  const singlePane = selectedRoute ? 'detail' : 'list';

  return render(
    <ListDetailLayout
      visiblePane={canShowBoth && detailRoute ? 'both' : singlePane}
      list={list}
      detail={detail}
    />,
  );
}

type ListDetailTypeBag = Omit<NativeStackTypeBag, 'Navigator'> & {
  Navigator: typeof ListDetailNavigator;
};

export const ListDetailStack: TypedNavigator<ListDetailTypeBag> =
  createNavigatorFactory(ListDetailNavigator)();
