import { type ReactElement, useState } from 'react';

import { toCalendarDate } from '@/domain/calendar/calendarDate';
import { findSeriesTermId, validateClassTimes } from '@/domain/schedule/classInput';
import {
  type DatedClass,
  findOccurrenceSegment,
  getMinuteOfDay,
  type SeriesOccurrence,
  type TimetableClass,
} from '@/domain/schedule/classSeries';
import { useModules, useWeeks } from '@/hooks/CoreDataProvider';
import { useAction } from '@/hooks/useAction';
import { Footnote } from '@/ui/Footnote';
import { FormSheet } from '@/ui/FormSheet';
import { ListGroup } from '@/ui/ListGroup';
import { editClassSeries, moveClass, resetMovedClass } from '@/use-cases/classes/editClasses';

import { ClassEditorSheet } from './ClassEditorSheet';
import { ClassDateRow, ClassLocationRow, ClassTimesRow } from './ClassFields';

interface EditSheetProps {
  occurrence: SeriesOccurrence;
  onSaved: () => void;
  onClose: () => void;
}

export function EditSeriesSheet({
  scope,
  occurrence,
  onSaved,
  onClose,
}: EditSheetProps & { scope: 'later' | 'all' }): ReactElement | null {
  const { series, originalDate } = occurrence;
  const weeks = useWeeks();
  const modules = useModules();
  const editAction = useAction(editClassSeries, { onSuccess: onSaved });
  const pattern = findOccurrenceSegment(occurrence);
  const termId = series.termId ?? findSeriesTermId(weeks, originalDate);
  if (!pattern || !termId) return null;

  const isSingleClass = pattern.recurrence.kind === 'once';
  const seriesTitle = scope === 'all' ? 'Every class' : 'This and later classes';
  const range = { seriesId: series.id, fromDate: scope === 'all' ? null : originalDate };
  return (
    <ClassEditorSheet
      title={isSingleClass ? 'Edit class' : seriesTitle}
      mode={isSingleClass ? 'edit' : 'editSeries'}
      initialInput={{ moduleId: series.moduleId, termId, pattern }}
      defaultDate={originalDate}
      modules={modules.filter(({ id }) => scope === 'all' || id === series.moduleId)}
      weeks={weeks}
      isSaving={editAction.isPending}
      onSubmit={(input) => editAction.run(range, input)}
      onClose={onClose}
    />
  );
}

export function MoveClassSheet({
  timetableClass: { classType, location, startsAt, endsAt },
  occurrence: { series, originalDate, status },
  onSaved,
  onClose,
}: EditSheetProps & { timetableClass: TimetableClass }): ReactElement {
  const [changes, setChanges] = useState<Partial<DatedClass> | null>(null);
  const moveAction = useAction(moveClass, { onSuccess: onSaved });
  const resetAction = useAction(resetMovedClass, { onSuccess: onSaved });
  const key = { seriesId: series.id, originalDate };
  const movedClass: DatedClass = {
    classType,
    location,
    date: toCalendarDate(startsAt),
    startMinute: getMinuteOfDay(startsAt),
    endMinute: getMinuteOfDay(endsAt),
    ...changes,
  };

  function submitForm(): void {
    if (changes === null) onSaved();
    else if (validateClassTimes(movedClass) === null) moveAction.run(key, movedClass);
  }

  return (
    <FormSheet
      title="Only this class"
      hasUnsavedChanges={changes !== null}
      action={
        status === 'moved' ? { label: 'Move back', onPress: () => resetAction.run(key) } : undefined
      }
      primaryAction={{ label: 'Save', isLoading: moveAction.isPending, onPress: submitForm }}
      onClose={onClose}
    >
      <ListGroup>
        <ClassDateRow
          value={movedClass.date}
          onChange={(date) => setChanges({ ...changes, date })}
        />
        <ClassTimesRow
          value={movedClass}
          onChange={(times) => setChanges({ ...changes, ...times })}
        />
        <ClassLocationRow
          value={movedClass.location}
          onChange={(text) => setChanges({ ...changes, location: text })}
        />
      </ListGroup>
      <Footnote>The other weeks stay as they are.</Footnote>
    </FormSheet>
  );
}
