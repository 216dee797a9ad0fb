import FolderInputIcon from 'lucide-react-native/icons/folder-input';
import { type ReactElement, useState } from 'react';

import { getModuleShortName } from '@/domain/modules/module';
import { isSameNoteKey } from '@/domain/notes/note';
import { useAction, useModules, useWeeks } from '@/features/app-data';
import { Footnote } from '@/ui/Footnote';
import { ListGroup } from '@/ui/ListGroup';
import { ModulePickerSheet } from '@/ui/ModulePickerSheet';
import { showToast } from '@/ui/showToast';
import { WeekStepperRow } from '@/ui/WeekStepperRow';
import { moveNote } from '@/use-cases/notes/moveNote';

import { usePane } from '../PaneContext';
import { type NoteDetails, useNoteSummary } from '../useNoteDetails';

export function MoveNoteSheet({ details }: { details: NoteDetails }): ReactElement {
  const { noteKey, closeSheet } = usePane();
  const modules = useModules();
  const weeks = useWeeks();
  const [module, setModule] = useState(details.module);
  const [week, setWeek] = useState(details.week);
  const targetKey = { moduleId: module.id, weekId: week.id };
  const targetName = `${getModuleShortName(module)}, ${week.label}`;
  const isTargetSelected = !isSameNoteKey(noteKey, targetKey);
  const targetDescription = useNoteSummary(targetKey)
    ? 'This note will be added to the end of the one there.'
    : 'Its drawing, pictures and history move with it.';
  const moveAction = useAction(moveNote, {
    onSuccess: () => showToast({ icon: FolderInputIcon, message: `Moved to ${targetName}` }),
  });

  function confirmMove(): void {
    closeSheet();
    moveAction.run(noteKey, targetKey);
  }

  return (
    <ModulePickerSheet
      title="Move note"
      action={isTargetSelected ? { label: 'Move here', onPress: confirmMove } : undefined}
      modules={modules}
      selectedModuleId={module.id}
      onSelect={setModule}
      onClose={closeSheet}
    >
      <Footnote>{isTargetSelected ? targetDescription : 'Choose another week or module.'}</Footnote>
      <ListGroup>
        <WeekStepperRow weeks={weeks} week={week} onChange={setWeek} />
      </ListGroup>
    </ModulePickerSheet>
  );
}
