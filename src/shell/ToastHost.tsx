import type { ReactElement } from 'react';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Toaster } from 'sonner-native';
import { useStore } from 'zustand';

import { useAppContext } from '@/hooks/AppContextProvider';
import { SPACING } from '@/theme/layout';
import { useToastPaneLayout } from '@/ui/ToastClearance';

interface ToastHostProps {
  isSheetOpen: boolean;
  /** A root screen covers the tabs and the note pane. */
  isRootScreenOpen: boolean;
}

/** Toasts sit above the active pane's bottom controls. Over a sheet, they move to the top. */
export function ToastHost({ isSheetOpen, isRootScreenOpen }: ToastHostProps): ReactElement {
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState(({ height }) => height);
  const isNoteOpen = useStore(
    useAppContext().noteSessions.store,
    ({ request }) => request !== null,
  );
  const { width, clearance } = useToastPaneLayout(
    isNoteOpen && !isRootScreenOpen ? 'note' : 'screen',
  );
  const controlsHeight = Math.max(0, clearance - insets.bottom);
  const bottomOffset = Math.max(insets.bottom, keyboardHeight) + controlsHeight + SPACING.sm;

  return (
    <Toaster
      position={isSheetOpen ? 'top-center' : 'bottom-center'}
      // The iOS overlay is modal: VoiceOver could reach nothing else while a toast is shown.
      fullWindowOverlay={false}
      swipeToDismissDirection="left"
      gap={8}
      offset={isSheetOpen ? undefined : bottomOffset}
      positionerStyle={width && !isSheetOpen ? { right: 0, width } : undefined}
    />
  );
}
