import { type ReactElement, useState } from 'react';

import { findWeekContaining } from '@/domain/calendar/week';
import type { CalendarProfile } from '@/domain/terms/calendarProfile';
import { assignWeekNumber, WEEK_NUMBER_RANGE } from '@/domain/terms/editTerms';
import { labelWeeks } from '@/domain/terms/labelWeeks';
import type { Term } from '@/domain/terms/term';
import { Footnote } from '@/ui/Footnote';
import { ListGroup } from '@/ui/ListGroup';
import { Sheet } from '@/ui/Sheet';
import { StepperRow } from '@/ui/StepperRow';
import { useToday } from '@/ui/TimeProvider';

interface WeekNumberSheetProps {
  terms: readonly Term[];
  profile: CalendarProfile;
  onSaveTerm: (term: Term) => void;
  onClose: () => void;
}

export function WeekNumberSheet({
  terms,
  profile,
  onSaveTerm,
  onClose,
}: WeekNumberSheetProps): ReactElement {
  const today = useToday();
  const [weekNumber, setWeekNumber] = useState(
    () => findWeekContaining(labelWeeks(terms, profile), today)?.number ?? 1,
  );

  function saveWeekNumber(): void {
    const term = assignWeekNumber(terms, profile, { date: today, weekNumber });
    if (term) onSaveTerm(term);
    onClose();
  }

  return (
    <Sheet
      title="Which week is it?"
      primaryAction={{ label: 'Save', onPress: saveWeekNumber }}
      onClose={onClose}
    >
      <ListGroup>
        <StepperRow
          title="This is week"
          value={weekNumber}
          {...WEEK_NUMBER_RANGE}
          onChange={setWeekNumber}
        />
      </ListGroup>
      <Footnote>The rest of this term is numbered to match.</Footnote>
    </Sheet>
  );
}
