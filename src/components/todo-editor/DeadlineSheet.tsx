import { type ReactElement, useState } from 'react';

import {
  addCalendarDays,
  type CalendarDate,
  parseCalendarDate,
} from '@/domain/calendar/calendarDate';
import { createDeadline, getTimeOfDay, moveDeadline } from '@/domain/todos/deadline';
import { type Deadline, NO_DEADLINE } from '@/domain/todos/todo';
import { ChipGroup } from '@/ui/ChipGroup';
import { DateTimeRow } from '@/ui/DateTimeRow';
import { ListGroup } from '@/ui/ListGroup';
import { Sheet } from '@/ui/Sheet';
import { SwitchRow } from '@/ui/SwitchRow';
import { useToday } from '@/ui/TimeProvider';

const PRESETS = [
  { label: 'Today', dayOffset: 0 },
  { label: 'Tomorrow', dayOffset: 1 },
  { label: 'In a week', dayOffset: 7 },
];
const DEFAULT_TIME = { hours: 12, minutes: 0 };

interface DeadlineSheetProps {
  initialDeadline: Deadline;
  /** Called before `onClose`, also when the sheet is dismissed after an edit. */
  onSubmit: (deadline: Deadline) => void;
  onClose: () => void;
}

export function DeadlineSheet({
  initialDeadline,
  onSubmit,
  onClose,
}: DeadlineSheetProps): ReactElement {
  const today = useToday();
  const [editedDeadline, setEditedDeadline] = useState<Deadline | null>(null);
  const deadline = editedDeadline ?? initialDeadline;
  const { dueDate, dueAt } = deadline;
  const displayedDate = dueDate ?? today;
  const day = parseCalendarDate(displayedDate);
  const presetOptions = PRESETS.map(({ label, dayOffset }) => ({
    label,
    value: addCalendarDays(today, dayOffset),
  }));

  function submitDate(date: CalendarDate | null): void {
    onSubmit(date === null ? NO_DEADLINE : moveDeadline(deadline, parseCalendarDate(date)));
    onClose();
  }

  function dismissSheet(): void {
    if (editedDeadline) onSubmit(editedDeadline);
    onClose();
  }

  return (
    <Sheet
      title="Due"
      primaryAction={{ label: 'Set date', onPress: () => submitDate(displayedDate) }}
      onClose={dismissSheet}
    >
      <ChipGroup
        accessibilityLabel="Due"
        options={[...presetOptions, { label: 'No date', value: null }]}
        selectedValue={dueDate}
        onSelect={submitDate}
      />
      <ListGroup>
        <DateTimeRow
          title="Date"
          mode="date"
          value={day}
          onChange={(value) => setEditedDeadline(moveDeadline(deadline, value))}
        />
        <SwitchRow
          title="At a set time"
          isOn={dueAt !== null}
          onChange={(isOn) => setEditedDeadline(createDeadline(day, isOn ? DEFAULT_TIME : null))}
        />
        {dueAt && (
          <DateTimeRow
            title="Time"
            mode="time"
            value={dueAt}
            onChange={(value) => setEditedDeadline(createDeadline(day, getTimeOfDay(value)))}
          />
        )}
      </ListGroup>
    </Sheet>
  );
}
