import type { ReactElement } from 'react';

import { CalendarLinkSheet } from '@/components/calendars/CalendarLinkSheet';
import { useAppNavigation } from '@/ui/navigation/AppNavigation';

export function SetupLinkSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { navigateTo } = useAppNavigation();
  return (
    <CalendarLinkSheet
      purpose="timetable"
      onSubmit={(_context, { calendar, ...linkCopy }) => navigateTo('SetupReview', { linkCopy })}
      onClose={onClose}
    />
  );
}
