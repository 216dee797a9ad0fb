import FolderInputIcon from 'lucide-react-native/icons/folder-input';
import { type ReactElement, useState } from 'react';

import { NoteDestinationSheet } from '@/components/notes/NoteDestinationSheet';
import { getModuleShortName } from '@/domain/modules/module';
import { isSameNoteKey } from '@/domain/notes/note';
import { useAction } from '@/hooks/useAction';
import { showToast } from '@/ui/showToast';
import { moveNote } from '@/use-cases/notes/moveNote';

import { usePane } from '../../hooks/PaneContext';
import { type NoteDetails, useNoteSummary } from '../../hooks/useNoteDetails';

export function MoveNoteSheet({ details }: { details: NoteDetails }): ReactElement {
  const { noteKey, closeSheet } = usePane();
  const [destination, setDestination] = useState({ module: details.module, week: details.week });
  const { module, week } = destination;
  const destinationKey = { moduleId: module.id, weekId: week.id };
  const isUnchanged = isSameNoteKey(noteKey, destinationKey);
  const isMerge = useNoteSummary(destinationKey) !== undefined && !isUnchanged;
  const moveAction = useAction(moveNote, {
    onSuccess: () =>
      showToast({
        icon: FolderInputIcon,
        message: `Moved to ${getModuleShortName(module)}, ${week.label}`,
      }),
  });

  function confirmMove(): void {
    closeSheet();
    moveAction.run(noteKey, destinationKey);
  }

  return (
    <NoteDestinationSheet
      title="Move note"
      description={
        isMerge
          ? 'There’s already a note there. This one will be added to the end of it.'
          : 'Its drawing, pictures and history move too.'
      }
      primaryAction={{
        label: isMerge ? 'Combine' : 'Move',
        isDisabled: isUnchanged,
        onPress: confirmMove,
      }}
      destination={destination}
      onChange={setDestination}
      onClose={closeSheet}
    />
  );
}
