import CalendarIcon from 'lucide-react-native/icons/calendar-1';
import CalendarArrowIcon from 'lucide-react-native/icons/calendar-arrow-down';
import CalendarCheckIcon from 'lucide-react-native/icons/calendar-check';
import CalendarDaysIcon from 'lucide-react-native/icons/calendar-days';
import CalendarXIcon from 'lucide-react-native/icons/calendar-x';
import PencilIcon from 'lucide-react-native/icons/pencil';
import TrashIcon from 'lucide-react-native/icons/trash-2';
import { type ReactElement, useState } from 'react';

import type { SeriesOccurrence, TimetableClass } from '@/domain/schedule/classSeries';
import { useAction } from '@/hooks/useAction';
import { ListGroup } from '@/ui/ListGroup';
import { ListRow } from '@/ui/ListRow';
import { type MenuItem, MenuSheet } from '@/ui/MenuSheet';
import { showUndoToast } from '@/ui/showToast';
import { deleteSeriesClasses, restoreClasses } from '@/use-cases/classes/deleteClasses';
import { setClassCancelled } from '@/use-cases/classes/editClasses';

import { EditSeriesSheet, MoveClassSheet } from './EditClassSheets';

type SheetName = 'editMenu' | 'cancelMenu' | 'one' | 'later' | 'all';

interface SeriesActionsProps {
  timetableClass: TimetableClass;
  occurrence: SeriesOccurrence;
  onChanged: () => void;
}

/** The rows that move, edit, cancel and delete a class entered by hand. */
export function SeriesActions({
  timetableClass,
  occurrence,
  onChanged,
}: SeriesActionsProps): ReactElement {
  const { series, originalDate, status } = occurrence;
  const [sheetName, setSheetName] = useState<SheetName | null>(null);
  const closeSheet = (): void => setSheetName(null);
  const key = { seriesId: series.id, originalDate };
  const isSingleClass = series.termId === null;
  const cancelMenuTitle = status === 'cancelled' ? 'Delete classes' : 'Cancel or delete';

  const reinstateAction = useAction((context) => setClassCancelled(context, key, false));
  const cancelAction = useAction((context) => setClassCancelled(context, key, true), {
    onSuccess() {
      onChanged();
      showUndoToast('Class cancelled', () => reinstateAction.run());
    },
  });
  const restoreAction = useAction(restoreClasses);
  const deleteAction = useAction(deleteSeriesClasses, {
    onSuccess(deletedId) {
      onChanged();
      showUndoToast(isSingleClass ? 'Class deleted' : 'Classes deleted', () =>
        restoreAction.run(deletedId),
      );
    },
  });
  const deleteAllClasses = (): void => deleteAction.run({ seriesId: series.id, fromDate: null });

  const singleClassItems: MenuItem[] = [
    { title: 'Move or edit', icon: PencilIcon, onPress: () => setSheetName('all') },
    { title: 'Delete class', icon: TrashIcon, tone: 'danger', onPress: deleteAllClasses },
  ];
  const seriesItems: MenuItem[] = [
    status === 'cancelled'
      ? { title: 'Put this class back', icon: CalendarCheckIcon, onPress: reinstateAction.run }
      : { title: 'Move or edit', icon: PencilIcon, onPress: () => setSheetName('editMenu') },
    {
      title: cancelMenuTitle,
      icon: CalendarXIcon,
      tone: 'danger',
      onPress: () => setSheetName('cancelMenu'),
    },
  ];
  const editItems: MenuItem[] = [
    { title: 'Only this class', icon: CalendarIcon, onPress: () => setSheetName('one') },
    {
      title: 'This and later classes',
      icon: CalendarArrowIcon,
      onPress: () => setSheetName('later'),
    },
    { title: 'Every class', icon: CalendarDaysIcon, onPress: () => setSheetName('all') },
  ];
  const cancelItems: MenuItem[] = [
    { title: 'Cancel only this class', icon: CalendarXIcon, onPress: cancelAction.run },
    {
      title: 'Delete this and later classes',
      icon: CalendarArrowIcon,
      tone: 'danger',
      onPress: () => deleteAction.run({ seriesId: series.id, fromDate: originalDate }),
    },
    { title: 'Delete every class', icon: TrashIcon, tone: 'danger', onPress: deleteAllClasses },
  ];
  const editProps = { occurrence, onSaved: onChanged, onClose: closeSheet };

  return (
    <>
      <ListGroup>
        {(isSingleClass ? singleClassItems : seriesItems).map((item) => (
          <ListRow
            key={item.title}
            {...item}
            iconVariant="plain"
            titleColor={item.tone}
            hasChevron={false}
          />
        ))}
      </ListGroup>
      {sheetName === 'editMenu' && (
        <MenuSheet title="Move or edit" items={editItems} onClose={closeSheet} />
      )}
      {sheetName === 'cancelMenu' && (
        <MenuSheet
          title={cancelMenuTitle}
          items={cancelItems.filter(({ tone }) => status !== 'cancelled' || tone === 'danger')}
          onClose={closeSheet}
        />
      )}
      {sheetName === 'one' && <MoveClassSheet timetableClass={timetableClass} {...editProps} />}
      {(sheetName === 'later' || sheetName === 'all') && (
        <EditSeriesSheet scope={sheetName} {...editProps} />
      )}
    </>
  );
}
