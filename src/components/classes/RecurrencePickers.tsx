import type { ReactElement } from 'react';

import { parseCalendarDate } from '@/domain/calendar/calendarDate';
import { DAYS_PER_WEEK } from '@/domain/calendar/week';
import { listWeekDates } from '@/domain/schedule/classSeries';
import type { LabeledWeek } from '@/domain/terms/labelWeeks';
import { toggleItem } from '@/domain/toggleItem';
import { Grid } from '@/ui/Grid';
import { useDateFormatter } from '@/ui/TimeProvider';
import { useWindowLayout } from '@/ui/useWindowLayout';

import { TOGGLE_GAP, ToggleCircle } from './ToggleCircle';

interface WeekdayPickerProps {
  /** Sets the order of the days. */
  week: LabeledWeek;
  weekdays: readonly number[];
  onChange: (weekdays: number[]) => void;
}

export function WeekdayPicker({ week, weekdays, onChange }: WeekdayPickerProps): ReactElement {
  const { formatNarrowWeekday, formatLongWeekday } = useDateFormatter();
  const days = listWeekDates(week).map(parseCalendarDate);
  return (
    <Grid columnCount={DAYS_PER_WEEK} gap={TOGGLE_GAP}>
      {days.map((day) => (
        <ToggleCircle
          key={day.getDay()}
          label={formatNarrowWeekday(day)}
          accessibilityLabel={formatLongWeekday(day)}
          isChecked={weekdays.includes(day.getDay())}
          onToggle={() => onChange(toggleItem(weekdays, day.getDay()))}
        />
      ))}
    </Grid>
  );
}

interface WeekNumberPickerProps {
  termWeeks: readonly LabeledWeek[];
  weekNumbers: readonly number[];
  onChange: (weekNumbers: number[]) => void;
}

export function WeekNumberPicker({
  termWeeks,
  weekNumbers,
  onChange,
}: WeekNumberPickerProps): ReactElement {
  const { isLargeText } = useWindowLayout();
  const teachingWeeks = termWeeks.flatMap(({ isTeaching, number, label }) =>
    isTeaching && number !== null ? { number, label } : [],
  );
  return (
    <Grid columnCount={isLargeText ? 5 : DAYS_PER_WEEK} gap={TOGGLE_GAP}>
      {teachingWeeks.map(({ number, label }) => (
        <ToggleCircle
          key={number}
          label={String(number)}
          accessibilityLabel={label}
          isChecked={weekNumbers.includes(number)}
          onToggle={() => onChange(toggleItem(weekNumbers, number))}
        />
      ))}
    </Grid>
  );
}
