import { type ReactElement, useState } from 'react';

import { NoteDestinationSheet } from '@/components/notes/NoteDestinationSheet';
import type { ShareDestination } from '@/use-cases/share-intake/moveAppendedShare';

interface MoveShareSheetProps {
  source: ShareDestination;
  onSelect: (destination: ShareDestination) => void;
  onClose: () => void;
}

export function MoveShareSheet({ source, onSelect, onClose }: MoveShareSheetProps): ReactElement {
  const [destination, setDestination] = useState(source);
  const isUnchanged =
    destination.module.id === source.module.id && destination.week.id === source.week.id;

  function confirmMove(): void {
    onClose();
    onSelect(destination);
  }

  return (
    <NoteDestinationSheet
      title="Move to"
      primaryAction={{ label: 'Move', isDisabled: isUnchanged, onPress: confirmMove }}
      destination={destination}
      onChange={setDestination}
      onClose={onClose}
    />
  );
}
