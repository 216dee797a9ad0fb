import type { ReactElement } from 'react';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Toaster } from 'sonner-native';
import { useStore } from 'zustand';

import { useAppContext } from '@/features/app-data';

/** Clears the tab bar and a screen's main button. */
const SCREEN_CLEARANCE = 68;
/** Clears the format bar and the row of tools above it. */
const NOTE_CLEARANCE = 112;

/** Toasts move to the top while a sheet is open, so that they cover none of its controls. */
export function ToastHost({ isSheetOpen }: { isSheetOpen: boolean }): ReactElement {
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState(({ height }) => height);
  const isNoteOpen = useStore(useAppContext().openNote.store, ({ request }) => request !== null);
  const clearance = isNoteOpen ? NOTE_CLEARANCE : SCREEN_CLEARANCE;

  return (
    <Toaster
      position={isSheetOpen ? 'top-center' : 'bottom-center'}
      // The iOS overlay is modal: VoiceOver could reach nothing else while a toast is shown.
      fullWindowOverlay={false}
      swipeToDismissDirection="left"
      gap={8}
      offset={isSheetOpen ? undefined : Math.max(insets.bottom, keyboardHeight) + clearance}
    />
  );
}
