import type { ReactElement } from 'react';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Toaster } from 'sonner-native';

/** Clears the tab bar, the format bar and a screen's main button. */
const BOTTOM_CLEARANCE = 68;

export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState(({ height }) => height);
  return (
    <Toaster
      position="bottom-center"
      // The iOS overlay is modal: VoiceOver could reach nothing else while a toast is shown.
      fullWindowOverlay={false}
      swipeToDismissDirection="left"
      gap={8}
      offset={Math.max(insets.bottom, keyboardHeight) + BOTTOM_CLEARANCE}
    />
  );
}
