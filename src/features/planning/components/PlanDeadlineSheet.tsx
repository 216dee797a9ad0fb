import { type ReactElement, useState } from 'react';

import { findDueDateError } from '@/domain/brief-analysis/briefForm';
import { addCalendarDays, parseCalendarDate, toCalendarDate } from '@/domain/calendar/calendarDate';
import type { Plan } from '@/domain/plans/plan';
import { useAction } from '@/hooks/useAction';
import { useEntitlement } from '@/hooks/useEntitlement';
import { ChipGroup } from '@/ui/ChipGroup';
import { DateTimeRow } from '@/ui/DateTimeRow';
import { Footnote } from '@/ui/Footnote';
import { ListGroup } from '@/ui/ListGroup';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { useToday } from '@/ui/TimeProvider';
import { movePlanDeadline } from '@/use-cases/planning/editPlan';

const EXTENSIONS = [
  { label: '3 more days', dayCount: 3 },
  { label: '1 more week', dayCount: 7 },
  { label: '2 more weeks', dayCount: 14 },
];

interface PlanDeadlineSheetProps {
  plan: Plan;
  onClose: () => void;
}

/** Moving the deadline is free, as it is in To-dos. With Plus the steps are spread to match. */
export function PlanDeadlineSheet({ plan, onClose }: PlanDeadlineSheetProps): ReactElement {
  const today = useToday();
  const { isPlus } = useEntitlement();
  const [dueDate, setDueDate] = useState(plan.dueDate < today ? today : plan.dueDate);
  const moveAction = useAction(movePlanDeadline, { onSuccess: onClose });
  const errorMessage = findDueDateError(dueDate, today);
  const extensionOptions = EXTENSIONS.map(({ label, dayCount }) => ({
    label,
    value: addCalendarDays(plan.dueDate, dayCount),
  })).filter(({ value }) => value >= today);

  return (
    <Sheet
      title="Change the deadline"
      primaryAction={{
        label: 'Set deadline',
        isDisabled: errorMessage !== null || dueDate === plan.dueDate,
        isLoading: moveAction.isPending,
        onPress: () => moveAction.run(plan, { dueDate, shouldReschedule: isPlus }),
      }}
      onClose={onClose}
    >
      {extensionOptions.length > 0 && (
        <ChipGroup
          accessibilityLabel="Extension"
          options={extensionOptions}
          selectedValue={dueDate}
          onSelect={setDueDate}
        />
      )}
      <ListGroup>
        <DateTimeRow
          mode="date"
          title="New deadline"
          value={parseCalendarDate(dueDate)}
          onChange={(date) => setDueDate(toCalendarDate(date))}
        />
      </ListGroup>
      {errorMessage === null ? (
        <Footnote>
          {isPlus
            ? 'The reminders move too, and what’s left is spread over the time you now have.'
            : 'The reminders move too. The steps stay in their weeks.'}
        </Footnote>
      ) : (
        <Text role="alert" variant="caption" color="danger">
          {errorMessage}
        </Text>
      )}
    </Sheet>
  );
}
