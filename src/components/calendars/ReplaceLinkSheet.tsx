import type { ReactElement } from 'react';

import type { CalendarLink } from '@/domain/calendar-links/calendarLink';
import { addCalendarLink } from '@/use-cases/calendar-links/editCalendarLinks';

import { CalendarLinkSheet } from './CalendarLinkSheet';

interface ReplaceLinkSheetProps {
  link: CalendarLink;
  onClose: () => void;
}

export function ReplaceLinkSheet({
  link: { id, purpose },
  onClose,
}: ReplaceLinkSheetProps): ReactElement {
  return (
    <CalendarLinkSheet
      purpose={purpose}
      onSubmit={(context, link) => addCalendarLink(context, link, { purpose, replacedId: id })}
      onClose={onClose}
    />
  );
}
