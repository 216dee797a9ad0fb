import type { ReactElement } from 'react';

import { ConfirmSheet } from './ConfirmSheet';

export function DiscardChangesSheet({
  onDiscard,
  onClose,
}: {
  onDiscard: () => void;
  onClose: () => void;
}): ReactElement {
  return (
    <ConfirmSheet
      title="Discard your changes?"
      message="What you entered hasn’t been saved yet."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      onConfirm={onDiscard}
      onClose={onClose}
    />
  );
}
