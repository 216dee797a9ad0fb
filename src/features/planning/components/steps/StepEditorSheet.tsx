import { type ReactElement, useState } from 'react';

import { parseCalendarDate } from '@/domain/calendar/calendarDate';
import { findWeekContaining } from '@/domain/calendar/week';
import { findStepTitleError, type StepInput } from '@/domain/plans/editSteps';
import { formatMinutes } from '@/domain/plans/plan';
import type { WeekOption } from '@/domain/plans/planWeeks';
import { ChipGroup } from '@/ui/ChipGroup';
import { FormSheet } from '@/ui/FormSheet';
import { Section } from '@/ui/Section';
import { TextField } from '@/ui/TextField';
import { useDateFormatter } from '@/ui/TimeProvider';

interface StepEditorSheetProps {
  title: string;
  initialInput: StepInput;
  weekOptions: readonly WeekOption[];
  onSave: (input: StepInput) => void;
  onClose: () => void;
}

const MINUTE_PRESETS = [15, 30, 60, 120, 180, 240];

export function StepEditorSheet({
  title,
  initialInput,
  weekOptions,
  onSave,
  onClose,
}: StepEditorSheetProps): ReactElement {
  const { formatDayMonth } = useDateFormatter();
  const [changes, setChanges] = useState<Partial<StepInput>>({});
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const input = { ...initialInput, ...changes };
  const titleError = findStepTitleError(input.title);

  const minuteOptions = [...new Set([...MINUTE_PRESETS, initialInput.estimatedMinutes])]
    .sort((first, second) => first - second)
    .map((value) => ({ value, label: formatMinutes(value) }));
  const dateOptions = weekOptions.map(({ week, stepDueDate }) => ({
    value: findWeekContaining([week], initialInput.dueDate) ? initialInput.dueDate : stepDueDate,
    label: `${week.label} · ${formatDayMonth(parseCalendarDate(week.startDate))}`,
  }));

  function saveInput(): void {
    setHasSubmitted(true);
    if (titleError !== null) return;
    onSave(input);
    onClose();
  }

  return (
    <FormSheet
      title={title}
      hasUnsavedChanges={Object.keys(changes).length > 0}
      primaryAction={{ label: 'Save', onPress: saveInput }}
      onClose={onClose}
    >
      <TextField
        multiline
        label="Step"
        autoFocus={initialInput.title === ''}
        submitBehavior="blurAndSubmit"
        returnKeyType="done"
        value={input.title}
        errorMessage={hasSubmitted ? titleError : null}
        onChangeText={(text) => setChanges({ ...changes, title: text })}
      />
      <Section title="Time it needs">
        <ChipGroup
          accessibilityLabel="Time it needs"
          options={minuteOptions}
          selectedValue={input.estimatedMinutes}
          onSelect={(estimatedMinutes) => setChanges({ ...changes, estimatedMinutes })}
        />
      </Section>
      <Section title="Week">
        <ChipGroup
          accessibilityLabel="Week"
          options={dateOptions}
          selectedValue={input.dueDate}
          onSelect={(dueDate) => setChanges({ ...changes, dueDate })}
        />
      </Section>
    </FormSheet>
  );
}
