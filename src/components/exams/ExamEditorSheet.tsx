import { sort } from 'd3-array';
import { addDays } from 'date-fns/addDays';
import { type ReactElement, useState } from 'react';

import {
  createExamTime,
  type Exam,
  EXAM_FORMAT_LABELS,
  EXAM_FORMATS,
  type ExamInput,
  MAX_EXAM_NAME_LENGTH,
} from '@/domain/exams/exam';
import { formatMinutes } from '@/domain/plans/plan';
import { MAX_EVENT_TEXT_LENGTH } from '@/domain/timetable/calendarEvent';
import { getTimeOfDay } from '@/domain/todos/deadline';
import { useModules } from '@/hooks/CoreDataProvider';
import { useAction } from '@/hooks/useAction';
import { ChipGroup } from '@/ui/ChipGroup';
import { DateTimeRow } from '@/ui/DateTimeRow';
import { FormSheet } from '@/ui/FormSheet';
import { ListGroup } from '@/ui/ListGroup';
import { ListRow } from '@/ui/ListRow';
import { PickerRow } from '@/ui/PickerRow';
import { SwitchRow } from '@/ui/SwitchRow';
import { Text } from '@/ui/Text';
import { TextInputRow } from '@/ui/TextInputRow';
import { useNow } from '@/ui/TimeProvider';
import { saveExam } from '@/use-cases/exams/saveExam';

import { ExamModuleSheet } from './ExamModuleSheet';

const DEFAULT_DAY_OFFSET = 14;
const DEFAULT_TIME = { hours: 9, minutes: 30 };
const COMMON_DURATION_MINUTES = [30, 45, 50, 60, 75, 90, 120, 150, 180, 240];
const FORMAT_OPTIONS = EXAM_FORMATS.map((value) => ({ value, label: EXAM_FORMAT_LABELS[value] }));

type ExamDraft = Omit<ExamInput, 'moduleId'> & { moduleId?: string };

interface ExamEditorSheetProps {
  /** Omitted for a new exam. */
  exam?: Exam;
  defaultModuleId?: string;
  onClose: () => void;
}

function createDraft({ exam, defaultModuleId }: ExamEditorSheetProps, now: Date): ExamDraft {
  const { startsAt, isAllDay } =
    exam ?? createExamTime(addDays(now, DEFAULT_DAY_OFFSET), DEFAULT_TIME);
  return {
    moduleId: exam?.module.id ?? defaultModuleId,
    startsAt,
    isAllDay,
    durationMinutes: exam?.durationMinutes ?? null,
    name: exam?.name ?? null,
    format: exam?.format ?? 'essay',
    location: exam?.location ?? null,
  };
}

/** Includes `storedMinutes`, because an imported exam can have any duration. */
function listDurationOptions(
  storedMinutes?: number | null,
): { value: number | null; label: string }[] {
  const values = new Set(COMMON_DURATION_MINUTES.concat(storedMinutes ?? []));
  const options = sort(values).map((value) => ({ value, label: formatMinutes(value) }));
  return [{ value: null, label: 'Not known' }, ...options];
}

export function ExamEditorSheet(props: ExamEditorSheetProps): ReactElement {
  const { exam, onClose } = props;
  const now = useNow();
  const [initialDraft] = useState(() => createDraft(props, now));
  const [draft, setDraft] = useState(initialDraft);
  const [isPickingModule, setIsPickingModule] = useState(false);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const module = useModules().find(({ id }) => id === draft.moduleId);
  const saveAction = useAction(saveExam, { onSuccess: onClose });
  const time = draft.isAllDay ? null : getTimeOfDay(draft.startsAt);

  const changeDraft = (changes: Partial<ExamDraft>): void => setDraft({ ...draft, ...changes });

  function selectModule({ id }: { id: string }): void {
    changeDraft({ moduleId: id });
    setIsPickingModule(false);
  }

  function submitForm(): void {
    setHasSubmitted(true);
    if (module) saveAction.run({ ...draft, moduleId: module.id }, exam?.id);
  }

  const moduleError = hasSubmitted && !module && (
    <Text role="alert" variant="caption" color="danger">
      Choose this exam’s module.
    </Text>
  );

  return (
    <>
      <FormSheet
        title={exam ? 'Edit exam' : 'New exam'}
        primaryAction={{
          label: exam ? 'Save' : 'Add exam',
          isLoading: saveAction.isPending,
          onPress: submitForm,
        }}
        hasUnsavedChanges={draft !== initialDraft}
        onClose={onClose}
      >
        <ChipGroup
          accessibilityLabel="Format"
          options={FORMAT_OPTIONS}
          selectedValue={draft.format}
          onSelect={(format) => changeDraft({ format })}
        />
        <ListGroup>
          <ListRow
            title="Module"
            subtitle={moduleError}
            value={module?.title ?? 'Choose'}
            onPress={() => setIsPickingModule(true)}
          />
          <TextInputRow
            title="Name"
            accessibilityLabel="Name (optional)"
            placeholder="Paper 2, Midterm…"
            value={draft.name ?? ''}
            maxLength={MAX_EXAM_NAME_LENGTH}
            onChangeText={(name) => changeDraft({ name })}
          />
          <DateTimeRow
            mode="date"
            title="Date"
            value={draft.startsAt}
            onChange={(day) => changeDraft(createExamTime(day, time))}
          />
          <SwitchRow
            title="At a set time"
            isOn={!draft.isAllDay}
            onChange={(isOn) =>
              changeDraft(createExamTime(draft.startsAt, isOn ? DEFAULT_TIME : null))
            }
          />
          {!draft.isAllDay && (
            <DateTimeRow
              mode="time"
              title="Time"
              value={draft.startsAt}
              onChange={(value) => changeDraft(createExamTime(draft.startsAt, getTimeOfDay(value)))}
            />
          )}
          {!draft.isAllDay && (
            <PickerRow
              title="Length"
              options={listDurationOptions(exam?.durationMinutes)}
              selectedValue={draft.durationMinutes ?? null}
              onSelect={(durationMinutes) => changeDraft({ durationMinutes })}
            />
          )}
          <TextInputRow
            title="Location"
            accessibilityLabel="Location (optional)"
            placeholder="Room and seat"
            value={draft.location ?? ''}
            maxLength={MAX_EVENT_TEXT_LENGTH}
            autoCapitalize="words"
            onChangeText={(location) => changeDraft({ location })}
          />
        </ListGroup>
      </FormSheet>
      {isPickingModule && (
        <ExamModuleSheet
          selectedModuleId={draft.moduleId}
          onSelect={selectModule}
          onClose={() => setIsPickingModule(false)}
        />
      )}
    </>
  );
}
