import BookOpenIcon from 'lucide-react-native/icons/book-open';
import CalendarIcon from 'lucide-react-native/icons/calendar';
import FolderInputIcon from 'lucide-react-native/icons/folder-input';
import { type ReactElement, useState } from 'react';

import { formatWeekTitle } from '@/domain/calendar/week';
import { getModuleShortName } from '@/domain/modules/module';
import { isSameNoteKey } from '@/domain/notes/note';
import { useAction, useModules } from '@/features/app-data';
import { WeekPickerSheet } from '@/features/week-picker';
import { Button } from '@/ui/Button';
import { Footnote } from '@/ui/Footnote';
import { ListGroup } from '@/ui/ListGroup';
import { ListRow } from '@/ui/ListRow';
import { ModulePickerSheet } from '@/ui/ModulePickerSheet';
import { Sheet } from '@/ui/Sheet';
import { showToast } from '@/ui/showToast';
import { moveNote } from '@/use-cases/notes/moveNote';

import { usePane } from '../PaneContext';
import { type NoteDetails, useNoteSummary } from '../useNoteDetails';

type MoveTarget = Pick<NoteDetails, 'module' | 'week'>;

export function MoveNoteSheet({ details }: { details: NoteDetails }): ReactElement {
  const { noteKey, closeSheet } = usePane();
  const modules = useModules();
  const [{ module, week }, setTarget] = useState<MoveTarget>(details);
  const [picker, setPicker] = useState<keyof MoveTarget | null>(null);
  const targetKey = { moduleId: module.id, weekId: week.id };
  const isTargetSelected = !isSameNoteKey(noteKey, targetKey);
  const isTargetOccupied = useNoteSummary(targetKey) !== undefined && isTargetSelected;
  const moveAction = useAction(moveNote, {
    onSuccess: () =>
      showToast({
        icon: FolderInputIcon,
        message: `Moved to ${getModuleShortName(module)}, ${week.label}`,
      }),
  });

  function updateTarget(changes: Partial<MoveTarget>): void {
    setTarget({ module, week, ...changes });
    setPicker(null);
  }

  function confirmMove(): void {
    closeSheet();
    moveAction.run(noteKey, targetKey);
  }

  return (
    <>
      <Sheet title="Move note" onClose={closeSheet}>
        <ListGroup>
          <ListRow
            icon={BookOpenIcon}
            tone={module.color}
            title="Module"
            value={module.title}
            onPress={() => setPicker('module')}
          />
          <ListRow
            icon={CalendarIcon}
            title="Week"
            value={formatWeekTitle(week)}
            onPress={() => setPicker('week')}
          />
        </ListGroup>
        <Footnote>
          {isTargetOccupied
            ? 'There’s already a note there. This one will be added to the end of it.'
            : 'Its drawing, pictures and history move with it.'}
        </Footnote>
        <Button
          label={isTargetOccupied ? 'Add to that note' : 'Move note'}
          isDisabled={!isTargetSelected}
          onPress={confirmMove}
        />
      </Sheet>
      {picker === 'module' && (
        <ModulePickerSheet
          modules={modules}
          selectedModuleId={module.id}
          onSelect={(selectedModule) => updateTarget({ module: selectedModule })}
          onClose={() => setPicker(null)}
        />
      )}
      {picker === 'week' && (
        <WeekPickerSheet
          title="Week"
          selectedWeekId={week.id}
          onSelect={(selectedWeek) => updateTarget({ week: selectedWeek })}
          onClose={() => setPicker(null)}
        />
      )}
    </>
  );
}
