import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ToastClearance } from '@/ui/ToastClearance';
import { useWindowLayout } from '@/ui/useWindowLayout';

import { BROWSING_SCREENS, TAB_SCREENS } from './features';
import { PinnedNextStep } from './PinnedNextStep';
import { TabBar } from './TabBar';

const Stack = createNativeStackNavigator();
const Tab = createBottomTabNavigator();

interface BrowsingNavigatorProps {
  activeTabName: string;
  onTabFocus: (tabName: string) => void;
}

/** The tabs and the screens pushed over them, with the side rail in a split view. */
export function BrowsingNavigator({
  activeTabName,
  onTabFocus,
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
      <View style={styles.content}>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Tabs">{renderTabs}</Stack.Screen>
          {BROWSING_SCREENS.map(([name, component]) => (
            <Stack.Screen key={name} name={name} component={component} />
          ))}
        </Stack.Navigator>
        {isSplitView && <PinnedNextStep />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, flexDirection: 'row' },
  content: { flex: 1 },
});
