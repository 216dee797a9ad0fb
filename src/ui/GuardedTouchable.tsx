import type { ReactElement } from 'react';
import { type GestureResponderEvent, StyleSheet } from 'react-native';
import { createStore, useStore } from 'zustand';

import { useServices } from '@/services/ServicesContext';

import { Touchable, type TouchableProps } from './Touchable';

// One state for the whole app: the second tap often lands on a control that replaced the first.
const isGuardActiveStore = createStore(() => false);
let releaseTimer: ReturnType<typeof setTimeout> | undefined;

/** Makes every `GuardedTouchable` ignore presses for `timeoutMs`. */
export function activateDoubleTapGuard(timeoutMs: number): void {
  clearTimeout(releaseTimer);
  isGuardActiveStore.setState(timeoutMs > 0);
  releaseTimer = setTimeout(() => isGuardActiveStore.setState(false), timeoutMs);
}

/** A `Touchable` that saves or shows the next item. It ignores the second tap of a double tap. */
export function GuardedTouchable({ onPress, style, ...props }: TouchableProps): ReactElement {
  const { deviceSettings } = useServices();
  const isGuardActive = useStore(isGuardActiveStore);

  function handlePress(event: GestureResponderEvent): void {
    // Both taps can arrive before the next render.
    if (isGuardActiveStore.getState()) return;
    activateDoubleTapGuard(deviceSettings.getDoubleTapTimeoutMs());
    onPress?.(event);
  }

  return (
    <Touchable {...props} style={[style, isGuardActive && styles.inert]} onPress={handlePress} />
  );
}

const styles = StyleSheet.create({
  inert: { pointerEvents: 'none' },
});
