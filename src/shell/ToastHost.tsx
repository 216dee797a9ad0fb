import type { ReactElement } from 'react';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Toaster } from 'sonner-native';
import { useStore } from 'zustand';

import { useAppContext } from '@/hooks/AppContextProvider';
import { useSettings } from '@/hooks/CoreDataProvider';
import { SPACING } from '@/theme/layout';
import { useToastClearance } from '@/ui/ToastClearance';
import { useWindowLayout } from '@/ui/useWindowLayout';

/** Clears the tab bar and a screen's main button. */
const SCREEN_CLEARANCE = 68;

interface ToastHostProps {
  isSheetOpen: boolean;
  /** A root screen covers the tabs and the note pane. */
  isRootScreenOpen: boolean;
}

/** Returns the height, above the safe area, of the controls at the bottom of the window. */
function useBottomClearance(isRootScreenOpen: boolean): number {
  const insets = useSafeAreaInsets();
  const { isSplitView } = useWindowLayout();
  const isNoteOpen = useStore(
    useAppContext().noteSessions.store,
    ({ request }) => request !== null,
  );
  const noteClearance = Math.max(0, useToastClearance() - insets.bottom) + SPACING.sm;

  if (!isNoteOpen || isRootScreenOpen) return SCREEN_CLEARANCE;
  return isSplitView ? Math.max(SCREEN_CLEARANCE, noteClearance) : noteClearance;
}

/** Toasts move to the top in onboarding and over a sheet, whose controls fill the bottom. */
export function ToastHost({ isSheetOpen, isRootScreenOpen }: ToastHostProps): ReactElement {
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState(({ height }) => height);
  const clearance = useBottomClearance(isRootScreenOpen);
  const { isSetupComplete } = useSettings();
  const isAtTop = isSheetOpen || !isSetupComplete;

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
