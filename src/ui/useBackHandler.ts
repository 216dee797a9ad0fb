import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

/**
 * Handles Android's back button while `isEnabled`. The handler enabled last runs. The handlers of a
 * covered screen are skipped but stay subscribed, so they keep their order when it is uncovered.
 */
export function useBackHandler(isEnabled: boolean, onBack: () => void): void {
  const screenNavigation = use(NavigationContext);
  const handleBack = useEffectEvent(() => {
    if (screenNavigation && !screenNavigation.isFocused()) return false;
    onBack();
    return true;
  });

  useEffect(() => {
    if (!isEnabled) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBack());
    return () => subscription.remove();
  }, [isEnabled]);
}
