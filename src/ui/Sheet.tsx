import { useId, useLayoutEffect } from 'react';
import { KeyboardController } from 'react-native-keyboard-controller';

import type { SheetProps } from './SheetProps';
import { useSheetStack } from './SheetProvider';

export type { SheetProps };

/**
 * A sheet that is open while it is mounted. One that mounts while another is open is pushed inside
 * it, and its Back button calls `onClose`. It renders in `SheetProvider`, so its children see only
 * the app-wide contexts.
 */
export function Sheet(props: SheetProps): null {
  const sheetId = useId();
  const { showSheet, removeSheet } = useSheetStack();

  useLayoutEffect(() => {
    // A keyboard that belongs to the screen below would cover the sheet.
    if (KeyboardController.isVisible()) void KeyboardController.dismiss();
    return () => removeSheet(sheetId);
  }, [removeSheet, sheetId]);

  // A layout effect delivers the props before the next keystroke can arrive.
  useLayoutEffect(() => showSheet(sheetId, props), [showSheet, sheetId, props]);

  return null;
}
