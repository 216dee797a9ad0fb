import { hide } from 'expo-splash-screen';
import { AppState } from 'react-native';

import type { AppLifecycle, LifecycleState } from '@/services/AppLifecycle';

export const nativeAppLifecycle: AppLifecycle = {
  subscribeToStateChange(listener) {
    let previousState: LifecycleState | undefined;
    const subscription = AppState.addEventListener('change', (status) => {
      // `inactive` counts as background: iOS can end the app from the app switcher in that state.
      const state = status === 'active' ? 'foreground' : 'background';
      if (state === previousState) return;
      previousState = state;
      listener(state);
    });
    return () => subscription.remove();
  },
  hideSplashScreen: hide,
};
