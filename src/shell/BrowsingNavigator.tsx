import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ToastClearance } from '@/ui/ToastClearance';
import { useWindowLayout } from '@/ui/useWindowLayout';

import { BROWSING_SCREENS, TAB_SCREENS } from './features';
import { ListDetailStack } from './ListDetailNavigator';
import { PinnedNextStep } from './PinnedNextStep';
import { TabBar } from './TabBar';

const LIST_DETAIL_TAB_NAMES = ['Todos', 'Exams', 'Settings'];

const Tab = createBottomTabNavigator();

interface BrowsingNavigatorProps {
  activeTabName: string;
  /** A pushed screen hides its list instead of opening beside it. */
  isCompact: boolean;
  onTabFocus: (tabName: string) => void;
  onScreenFocus: (screenName: string) => void;
}

/** The tabs and the screens pushed over them, with the side rail in a split view. */
export function BrowsingNavigator({
  activeTabName,
  isCompact,
  onTabFocus,
  onScreenFocus,
}: BrowsingNavigatorProps): ReactElement {
  const { isSplitView } = useWindowLayout();

  const renderTabs = (): ReactElement => (
    <Tab.Navigator
      initialRouteName="ThisWeek"
      backBehavior="initialRoute"
      screenOptions={{ headerShown: false }}
      screenListeners={({ route }) => ({ focus: () => onTabFocus(route.name) })}
      tabBar={() =>
        !isSplitView && (
          <ToastClearance>
            <TabBar position="bottom" activeTabName={activeTabName} />
          </ToastClearance>
        )
      }
    >
      {TAB_SCREENS.map(([name, component]) => (
        <Tab.Screen key={name} name={name} component={component} />
      ))}
    </Tab.Navigator>
  );

  return (
    <View style={styles.container}>
      {isSplitView && <TabBar position="side" activeTabName={activeTabName} />}
      <ListDetailStack.Navigator
        activeTabName={activeTabName}
        hasDetailPane={isSplitView && LIST_DETAIL_TAB_NAMES.includes(activeTabName)}
        isCompact={isCompact}
        listFooter={isSplitView && <PinnedNextStep />}
        onScreenFocus={onScreenFocus}
      >
        <ListDetailStack.Screen name="Tabs">{renderTabs}</ListDetailStack.Screen>
        {BROWSING_SCREENS.map(([name, component]) => (
          <ListDetailStack.Screen key={name} name={name} component={component} />
        ))}
      </ListDetailStack.Navigator>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, flexDirection: 'row' },
});
