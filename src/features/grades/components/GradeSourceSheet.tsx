import type { ReactElement } from 'react';

import { parseCalendarDate } from '@/domain/calendar/calendarDate';
import type { GradeSource } from '@/domain/grades/gradeItem';
import { formatCount } from '@/domain/text/formatText';
import { ListGroup } from '@/ui/ListGroup';
import { ListRow } from '@/ui/ListRow';
import { Sheet } from '@/ui/Sheet';
import { useDateFormatter } from '@/ui/TimeProvider';

interface GradeSourceSheetProps {
  sources: readonly GradeSource[];
  /** `source` is null for work that is neither a to-do nor an exam. */
  onSelect: (source: GradeSource | null) => void;
  onClose: () => void;
}

export function GradeSourceSheet({
  sources,
  onSelect,
  onClose,
}: GradeSourceSheetProps): ReactElement {
  const formatter = useDateFormatter();

  function formatSchedule({ sourceKind, parts, date }: GradeSource): string | undefined {
    if (sourceKind === 'series') return formatCount(parts.length, 'time');
    return date === null ? undefined : formatter.formatDayMonth(parseCalendarDate(date));
  }

  return (
    <Sheet title="Add an assessment" onClose={onClose}>
      <ListGroup>
        {sources.map((source) => (
          <ListRow
            key={source.sourceId}
            title={source.title}
            titleLineCount={2}
            value={formatSchedule(source)}
            onPress={() => onSelect(source)}
          />
        ))}
        <ListRow title="Something else" titleColor="accent" onPress={() => onSelect(null)} />
      </ListGroup>
    </Sheet>
  );
}
