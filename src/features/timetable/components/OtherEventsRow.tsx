import CalendarSearchIcon from 'lucide-react-native/icons/calendar-search';
import { type ReactElement, useState } from 'react';

import type { TimetableOffer } from '@/domain/setup/timetableOffer';
import { Footnote } from '@/ui/Footnote';
import { ListRow } from '@/ui/ListRow';
import { Sheet } from '@/ui/Sheet';

import { OfferForm } from './OfferForm';

/** Opens the groups of events that were not suggested as modules. */
export function OtherEventsRow({ offer }: { offer: TimetableOffer }): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = (): void => setIsSheetOpen(false);

  return (
    <>
      <ListRow
        icon={CalendarSearchIcon}
        tone="purple"
        title="Other events"
        subtitle="Add any that are modules"
        value={String(offer.modules.length)}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet title="Other events" onClose={closeSheet}>
          <Footnote>These didn’t look like modules. Tick any that are.</Footnote>
          <OfferForm offer={offer} onConfirmed={closeSheet} />
        </Sheet>
      )}
    </>
  );
}
