import { type ReactElement, useState } from 'react';

import type { CalendarDate } from '@/domain/calendar/calendarDate';
import {
  CLASS_TYPE_NAMES,
  countPatternClasses,
  validateClassPattern,
} from '@/domain/schedule/classInput';
import { RECURRENCE_LABELS } from '@/domain/schedule/classLabels';
import type { ClassPattern, ClassRecurrence } from '@/domain/schedule/classSeries';
import type { SeriesInput } from '@/domain/schedule/editSeries';
import type { ListedModule } from '@/domain/schedule/listedModules';
import type { LabeledWeek } from '@/domain/terms/labelWeeks';
import { formatCount } from '@/domain/text/formatText';
import { FormSheet } from '@/ui/FormSheet';
import { ListGroup } from '@/ui/ListGroup';
import { PickerRow } from '@/ui/PickerRow';
import type { SheetProps } from '@/ui/Sheet';

import { ClassDateRow, ClassLocationRow, ClassTimesRow, FieldError } from './ClassFields';
import { ClassModuleRow } from './ClassModuleRow';
import { WeekdayPicker, WeekNumberPicker } from './RecurrencePickers';

const CLASS_TYPE_OPTIONS = CLASS_TYPE_NAMES.map((name) => ({ value: name, label: name }));
const WEEKLY_KINDS = ['everyWeek', 'oddWeeks', 'evenWeeks', 'selectedWeeks'] as const;

interface ClassEditorSheetProps extends Pick<SheetProps, 'title' | 'action' | 'onClose'> {
  /** `editSeries` omits Once, which would discard the other classes of a stored series. */
  mode: 'add' | 'edit' | 'editSeries';
  initialInput: SeriesInput;
  /** The date that Once starts with. */
  defaultDate: CalendarDate;
  modules: readonly ListedModule[];
  weeks: readonly LabeledWeek[];
  isSaving?: boolean;
  onSubmit: (input: SeriesInput) => void;
}

export function ClassEditorSheet({
  mode,
  initialInput,
  defaultDate,
  modules,
  weeks,
  isSaving,
  onSubmit,
  ...sheetProps
}: ClassEditorSheetProps): ReactElement {
  const [editedInput, setEditedInput] = useState<SeriesInput | null>(null);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const input = editedInput ?? initialInput;
  const { pattern } = input;
  const { recurrence } = pattern;
  const termWeeks = weeks.filter(({ termId }) => termId === input.termId);
  const errors = validateClassPattern(pattern, termWeeks);
  const classCount = countPatternClasses(pattern, termWeeks);
  const addLabel =
    classCount > 1 ? `Add ${formatCount(classCount, 'class', 'classes')}` : 'Add class';
  const recurrenceKinds: readonly ClassRecurrence['kind'][] =
    mode === 'editSeries' ? WEEKLY_KINDS : [...WEEKLY_KINDS, 'once'];

  function changePattern(changes: Partial<ClassPattern>): void {
    setEditedInput({ ...input, pattern: { ...pattern, ...changes } });
  }

  function changeRecurrenceKind(kind: ClassRecurrence['kind']): void {
    if (kind === recurrence.kind) return;
    if (kind === 'once') changePattern({ recurrence: { kind, date: defaultDate } });
    else if (kind === 'selectedWeeks') changePattern({ recurrence: { kind, weekNumbers: [] } });
    else changePattern({ recurrence: { kind } });
  }

  function submitForm(): void {
    setIsSubmitted(true);
    if (!Object.values(errors).some(Boolean)) onSubmit(input);
  }

  return (
    <FormSheet
      {...sheetProps}
      hasUnsavedChanges={editedInput !== null}
      primaryAction={{
        label: mode === 'add' ? addLabel : 'Save',
        isLoading: isSaving,
        onPress: submitForm,
      }}
    >
      <ListGroup>
        <ClassModuleRow
          modules={modules}
          moduleId={input.moduleId}
          onChange={(moduleId) => setEditedInput({ ...input, moduleId })}
        />
        <PickerRow
          title="Type"
          options={CLASS_TYPE_OPTIONS}
          selectedValue={pattern.classType}
          onSelect={(classType) => changePattern({ classType })}
        />
      </ListGroup>
      {recurrence.kind !== 'once' && termWeeks[0] && (
        <WeekdayPicker
          week={termWeeks[0]}
          weekdays={pattern.weekdays}
          onChange={(weekdays) => changePattern({ weekdays })}
        />
      )}
      {isSubmitted && <FieldError message={errors.weekdays} />}
      <ListGroup>
        {recurrence.kind === 'once' && (
          <ClassDateRow
            value={recurrence.date}
            onChange={(date) => changePattern({ recurrence: { ...recurrence, date } })}
          />
        )}
        <ClassTimesRow value={pattern} onChange={changePattern} />
        <ClassLocationRow
          value={pattern.location}
          onChange={(location) => changePattern({ location })}
        />
        <PickerRow
          title="Weeks"
          options={recurrenceKinds.map((kind) => ({ value: kind, label: RECURRENCE_LABELS[kind] }))}
          selectedValue={recurrence.kind}
          onSelect={changeRecurrenceKind}
        />
      </ListGroup>
      {recurrence.kind === 'selectedWeeks' && (
        <WeekNumberPicker
          termWeeks={termWeeks}
          weekNumbers={recurrence.weekNumbers}
          onChange={(weekNumbers) => changePattern({ recurrence: { ...recurrence, weekNumbers } })}
        />
      )}
      {isSubmitted && <FieldError message={errors.recurrence} />}
    </FormSheet>
  );
}
