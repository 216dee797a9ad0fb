import type { ReactElement } from 'react';

import { type CalendarDate, parseCalendarDate } from '@/domain/calendar/calendarDate';
import { getWeekEndDate } from '@/domain/calendar/week';
import { formatTermDates } from '@/domain/terms/formatTerm';
import type { Term } from '@/domain/terms/term';
import { formatCount } from '@/domain/text/formatText';
import { ListGroup } from '@/ui/ListGroup';
import { ListRow } from '@/ui/ListRow';
import { Section } from '@/ui/Section';
import { useDateFormatter, useToday } from '@/ui/TimeProvider';

import { TermList } from './TermList';

interface TermsSectionProps {
  terms: readonly Term[];
  /** Shown beside the first term if it falls later in that term's first week. */
  firstClassDate?: CalendarDate;
  onEdit: (term: Term | 'new') => void;
}

export function TermsSection({ terms, firstClassDate, onEdit }: TermsSectionProps): ReactElement {
  const today = useToday();
  const formatter = useDateFormatter();

  function formatFirstClass(term: Term): string | null {
    if (
      !firstClassDate ||
      firstClassDate <= term.startDate ||
      firstClassDate > getWeekEndDate(term)
    )
      return null;
    return `First class ${formatter.formatDate(parseCalendarDate(firstClassDate))}`;
  }

  return (
    <Section
      title="Terms"
      action={{ label: 'Add', accessibilityLabel: 'Add term', onPress: () => onEdit('new') }}
    >
      {terms.length === 0 ? (
        <ListGroup>
          <ListRow title="No terms yet" subtitle="Tick a module below, or add a term." />
        </ListGroup>
      ) : (
        <TermList
          terms={terms}
          renderRow={(term) => (
            <ListRow
              key={term.id}
              title={term.name}
              subtitle={[formatTermDates(term, today, formatter), formatFirstClass(term)]
                .filter(Boolean)
                .join('\n')}
              value={formatCount(term.weekCount, 'week')}
              onPress={() => onEdit(term)}
            />
          )}
        />
      )}
    </Section>
  );
}
