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

/** Toasts sit above the bottom controls of the open sheet, or else of the active pane. */
export function ToastHost({ isSheetOpen, isRootScreenOpen }: ToastHostProps): ReactElement {
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState(({ height }) => height);
  const isNoteOpen = useStore(
    useAppContext().noteSessions.store,
    ({ request }) => request !== null,
  );
  const activePaneName = isNoteOpen && !isRootScreenOpen ? 'note' : 'screen';
  const { width, clearance } = useToastPaneLayout(isSheetOpen ? 'sheet' : activePaneName);
  // The keyboard covers a screen's bottom inset, but lifts a sheet together with its inset.
  const keyboardOffset = isSheetOpen ? keyboardHeight : Math.max(0, keyboardHeight - insets.bottom);
  const bottomOffset = Math.max(insets.bottom, keyboardHeight, keyboardOffset + clearance);

  return (
    <Toaster
      position="bottom-center"
      // The iOS overlay is modal: VoiceOver could reach nothing else while a toast is shown.
      fullWindowOverlay={false}
      // At the bottom this means downwards. With "left", a tap pauses the toast's timer permanently.
      swipeToDismissDirection="up"
      gap={8}
      offset={bottomOffset + SPACING.sm}
      positionerStyle={width ? { right: 0, width } : undefined}
    />
  );
}
