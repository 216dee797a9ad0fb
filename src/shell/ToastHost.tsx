import type { ReactElement } from 'react';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Toaster } from 'sonner-native';
import { useStore } from 'zustand';

import { useAppContext, useSettings } from '@/features/app-data';

/** Clears the tab bar and a screen's main button. */
const SCREEN_CLEARANCE = 68;
/** Clears the format bar and the row of tools above it. */
const NOTE_CLEARANCE = 112;

/** Toasts move to the top in onboarding and over a sheet, whose controls fill the bottom. */
export function ToastHost({ isSheetOpen }: { isSheetOpen: boolean }): ReactElement {
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState(({ height }) => height);
  const isNoteOpen = useStore(useAppContext().openNote.store, ({ request }) => request !== null);
  const { isSetupComplete } = useSettings();
  const isAtTop = isSheetOpen || !isSetupComplete;
  const clearance = isNoteOpen ? NOTE_CLEARANCE : SCREEN_CLEARANCE;

  return (
    <Toaster
      position={isAtTop ? 'top-center' : 'bottom-center'}
      // The iOS overlay is modal: VoiceOver could reach nothing else while a toast is shown.
      fullWindowOverlay={false}
      swipeToDismissDirection="left"
      gap={8}
      offset={isAtTop ? undefined : Math.max(insets.bottom, keyboardHeight) + clearance}
    />
  );
}
