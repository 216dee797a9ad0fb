import type { ReactElement } from 'react';

import { SHARED_CALENDARS } from '@/database/shareInbox';
import { useAction } from '@/hooks/useAction';
import { useDeviceState } from '@/hooks/useDeviceState';
import { removeSharedCalendar } from '@/use-cases/share-intake/sharedCalendars';

import { SharedFileSheet } from './components/SharedFileSheet';
import { SharedLinkSheet } from './components/SharedLinkSheet';

/** Offers each calendar that another app has shared, one at a time. */
export function SharedCalendarHost(): ReactElement | null {
  const calendar = useDeviceState(SHARED_CALENDARS)?.[0];
  const remove = useAction(removeSharedCalendar);
  if (!calendar) return null;

  const closeOffer = (): void => remove.run(calendar.id);
  if ('url' in calendar)
    return <SharedLinkSheet key={calendar.id} sharedLink={calendar} onClose={closeOffer} />;
  return <SharedFileSheet key={calendar.id} sharedFile={calendar} onClose={closeOffer} />;
}
