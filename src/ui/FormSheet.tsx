import { type ReactElement, useState } from 'react';

import { DiscardChangesSheet } from './DiscardChangesSheet';
import { Sheet, type SheetProps } from './Sheet';

interface FormSheetProps extends Omit<SheetProps, 'canSwipeToClose'> {
  hasUnsavedChanges: boolean;
}

/** A sheet that asks before it discards input. */
export function FormSheet({
  hasUnsavedChanges,
  onClose,
  ...sheetProps
}: FormSheetProps): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Sheet
        {...sheetProps}
        canSwipeToClose={!hasUnsavedChanges}
        onClose={hasUnsavedChanges ? () => setIsConfirming(true) : onClose}
      />
      {isConfirming && (
        <DiscardChangesSheet onDiscard={onClose} onClose={() => setIsConfirming(false)} />
      )}
    </>
  );
}
