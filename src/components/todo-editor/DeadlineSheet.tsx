import { type ReactElement, useState } from 'react';

import { addCalendarDays, parseCalendarDate } from '@/domain/calendar/calendarDate';
import {
  createClassDeadline,
  createDeadline,
  getTimeOfDay,
  isSameDeadline,
  moveDeadline,
} from '@/domain/todos/deadline';
import { type Deadline, NO_DEADLINE } from '@/domain/todos/todo';
import { ChipGroup } from '@/ui/ChipGroup';
import { DateTimeRow } from '@/ui/DateTimeRow';
import { ListGroup } from '@/ui/ListGroup';
import { Sheet } from '@/ui/Sheet';
import { SwitchRow } from '@/ui/SwitchRow';
import { useToday } from '@/ui/TimeProvider';

import { useUpcomingClasses } from './useUpcomingClasses';

const DAY_PRESETS = [
  { label: 'Today', dayOffset: 0 },
  { label: 'Tomorrow', dayOffset: 1 },
  { label: 'In a week', dayOffset: 7 },
];
const DEFAULT_TIME = { hours: 12, minutes: 0 };

interface DeadlineSheetProps {
  initialDeadline: Deadline;
  /** The module whose next class is offered. */
  moduleId: string | null;
  /** Called before `onClose`, also when the sheet is dismissed after an edit. */
  onSubmit: (deadline: Deadline) => void;
  onClose: () => void;
}

export function DeadlineSheet({
  initialDeadline,
  moduleId,
  onSubmit,
  onClose,
}: DeadlineSheetProps): ReactElement {
  const today = useToday();
  const [editedDeadline, setEditedDeadline] = useState<Deadline | null>(null);
  const deadline = editedDeadline ?? initialDeadline;
  const { dueDate, dueAt } = deadline;
  const day = parseCalendarDate(dueDate ?? today);
  const nextClass = useUpcomingClasses().find((moduleClass) => moduleClass.moduleId === moduleId);
  const presets = [
    ...DAY_PRESETS.map(({ label, dayOffset }) => ({
      label,
      deadline: moveDeadline(deadline, parseCalendarDate(addCalendarDays(today, dayOffset))),
    })),
    ...(nextClass ? [{ label: 'Next class', deadline: createClassDeadline(nextClass) }] : []),
    { label: 'No date', deadline: NO_DEADLINE },
  ];

  function submitDeadline(submittedDeadline: Deadline): void {
    onSubmit(submittedDeadline);
    onClose();
  }

  function dismissSheet(): void {
    if (editedDeadline) onSubmit(editedDeadline);
    onClose();
  }

  return (
    <Sheet
      title="Due"
      primaryAction={{
        label: 'Set date',
        onPress: () => submitDeadline(moveDeadline(deadline, day)),
      }}
      onClose={dismissSheet}
    >
      <ChipGroup
        accessibilityLabel="Due"
        options={presets.map(({ label }, index) => ({ label, value: index }))}
        selectedValue={presets.findLastIndex((preset) => isSameDeadline(preset.deadline, deadline))}
        onSelect={(index) => submitDeadline(presets[index]?.deadline ?? deadline)}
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
