import type { ReactElement } from 'react';

import { parseCalendarDate } from '@/domain/calendar/calendarDate';
import type { ScoreText } from '@/domain/grades/gradeInput';
import type { GradePart } from '@/domain/grades/gradeItem';
import { useDateFormatter } from '@/ui/TimeProvider';

import { NumberInput, NumberRow } from './NumberRow';

interface ScoreRowProps {
  part: GradePart & ScoreText;
  errorMessage?: string;
  shouldFocus: boolean;
  onChange: (changes: Partial<ScoreText>) => void;
}

export function ScoreRow({
  part,
  errorMessage,
  shouldFocus,
  onChange,
}: ScoreRowProps): ReactElement {
  const formatter = useDateFormatter();
  const dateText =
    part.occurrenceDate && formatter.formatDate(parseCalendarDate(part.occurrenceDate));
  const labelSuffix = dateText ? `, ${dateText}` : '';
  return (
    <NumberRow
      title={dateText ?? 'Mark'}
      subtitle={dateText ? undefined : 'Percentage or points'}
      errorMessage={errorMessage}
    >
      <NumberInput
        accessibilityLabel={`Mark${labelSuffix}`}
        suffix="/"
        autoFocus={shouldFocus}
        value={part.pointsText}
        onChangeText={(pointsText) => onChange({ pointsText })}
      />
      <NumberInput
        accessibilityLabel={`Out of${labelSuffix}`}
        placeholder="100"
        value={part.maxPointsText}
        onChangeText={(maxPointsText) => onChange({ maxPointsText })}
      />
    </NumberRow>
  );
}
