import { type ReactElement, useState } from 'react';

import { countDaysBetween } from '@/domain/calendar/calendarDate';
import type { Term } from '@/domain/terms/term';
import { ListGroup } from '@/ui/ListGroup';
import { ListRow } from '@/ui/ListRow';
import { useToday } from '@/ui/TimeProvider';

const MAX_EXPANDED_TERM_COUNT = 4;
const RECENT_DAY_COUNT = 365;

interface TermListProps {
  terms: readonly Term[];
  renderRow: (term: Term) => ReactElement;
}

/** A long list hides the terms that started over a year ago until the student expands it. */
export function TermList({ terms, renderRow }: TermListProps): ReactElement {
  const today = useToday();
  const [isExpanded, setIsExpanded] = useState(terms.length <= MAX_EXPANDED_TERM_COUNT);
  const visibleTerms = terms.filter(
    ({ startDate }) => isExpanded || countDaysBetween(startDate, today) <= RECENT_DAY_COUNT,
  );

  return (
    <ListGroup>
      {visibleTerms.length < terms.length && (
        <ListRow
          title="Show earlier terms"
          titleColor="accent"
          hasChevron={false}
          onPress={() => setIsExpanded(true)}
        />
      )}
      {visibleTerms.map(renderRow)}
    </ListGroup>
  );
}
