import type { ReactElement } from 'react';

import { formatWeekTitle, type Week } from '@/domain/calendar/week';
import type { NoteRange } from '@/domain/flashcards/flashcard';
import { ListGroup } from '@/ui/ListGroup';
import { PickerRow } from '@/ui/PickerRow';

interface WeekRangeRowsProps {
  /** The weeks to choose from, sorted. */
  weeks: readonly Week[];
  range: NoteRange;
  onChange: (range: NoteRange) => void;
}

/** Each row offers only the weeks that keep the range in order. */
export function WeekRangeRows({ weeks, range, onChange }: WeekRangeRowsProps): ReactElement {
  const options = weeks.map((week) => ({ value: week.startDate, label: formatWeekTitle(week) }));
  const firstDate = range.firstWeekDate ?? weeks[0]?.startDate ?? '';
  const lastDate = range.lastWeekDate ?? weeks.at(-1)?.startDate ?? '';
  return (
    <ListGroup>
      <PickerRow
        title="From"
        options={options.filter(({ value }) => value <= lastDate)}
        selectedValue={firstDate}
        onSelect={(firstWeekDate) => onChange({ ...range, firstWeekDate })}
      />
      <PickerRow
        title="To"
        options={options.filter(({ value }) => value >= firstDate)}
        selectedValue={lastDate}
        onSelect={(lastWeekDate) => onChange({ ...range, lastWeekDate })}
      />
    </ListGroup>
  );
}
