import CalendarPlusIcon from 'lucide-react-native/icons/calendar-plus';
import type { ReactElement } from 'react';

import { parseCalendarDate } from '@/domain/calendar/calendarDate';
import { Footnote } from '@/ui/Footnote';
import { ListGroup } from '@/ui/ListGroup';
import { OptionRow } from '@/ui/OptionRow';
import { Section } from '@/ui/Section';
import { useDateFormatter } from '@/ui/TimeProvider';
import type { InterimDeadlineOffer } from '@/use-cases/planning/proposePlan';

interface InterimDeadlineListProps {
  offers: readonly InterimDeadlineOffer[];
  onChange: (offers: InterimDeadlineOffer[]) => void;
}

export function InterimDeadlineList({
  offers,
  onChange,
}: InterimDeadlineListProps): ReactElement | null {
  const { formatDate } = useDateFormatter();
  if (offers.length === 0) return null;

  function toggleOffer(toggledOffer: InterimDeadlineOffer): void {
    onChange(
      offers.map((offer) =>
        offer === toggledOffer ? { ...offer, isSelected: !offer.isSelected } : offer,
      ),
    );
  }

  return (
    <Section title="Earlier deadlines in the brief">
      <ListGroup>
        {offers.map((offer) => (
          <OptionRow
            key={offer.date}
            role="checkbox"
            icon={CalendarPlusIcon}
            title={offer.title}
            subtitle={formatDate(parseCalendarDate(offer.date))}
            isChecked={offer.isSelected}
            onPress={() => toggleOffer(offer)}
          />
        ))}
      </ListGroup>
      <Footnote>Ticked ones become assignments, with reminders.</Footnote>
    </Section>
  );
}
