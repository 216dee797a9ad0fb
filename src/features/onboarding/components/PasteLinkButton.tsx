import { type ReactElement, useState } from 'react';

import { CalendarLinkSheet } from '@/components/calendars/CalendarLinkSheet';
import { Button } from '@/ui/Button';
import { useAppNavigation } from '@/ui/navigation/AppNavigation';

export function PasteLinkButton({ variant }: { variant: 'tinted' | 'plain' }): ReactElement {
  const { navigateTo } = useAppNavigation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Button label="Paste a link" variant={variant} onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && (
        <CalendarLinkSheet
          purpose="timetable"
          onSubmit={(_context, { calendar, ...linkCopy }) =>
            navigateTo('SetupReview', { linkCopy })
          }
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
