import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { WelcomeScreen } from '@/features/onboarding';
import { useSettings } from '@/hooks/CoreDataProvider';

import { ROOT_SCREENS } from './features';
import { MainScreen } from './MainScreen';

const Stack = createNativeStackNavigator();

export function RootNavigator(): ReactElement {
  const { isSetupComplete } = useSettings();

  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {isSetupComplete ? (
        <Stack.Screen name="Main" component={MainScreen} />
      ) : (
        <Stack.Screen name="Welcome" component={WelcomeScreen} />
      )}
      {/* Changing the key closes these screens when set-up ends. */}
      <Stack.Group navigationKey={isSetupComplete ? 'main' : 'onboarding'}>
        {ROOT_SCREENS.map(([name, component]) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Stack.Group>
    </Stack.Navigator>
  );
}
