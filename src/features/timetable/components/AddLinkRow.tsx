import CheckIcon from 'lucide-react-native/icons/check';
import LinkIcon from 'lucide-react-native/icons/link';
import { type ReactElement, useState } from 'react';

import { CalendarLinkSheet } from '@/components/calendars/CalendarLinkSheet';
import type { DownloadedLink } from '@/domain/calendar-links/calendarLink';
import { ListRow } from '@/ui/ListRow';
import { showToast } from '@/ui/showToast';
import type { AppContext } from '@/use-cases/AppContext';
import { addCalendarLink } from '@/use-cases/calendar-links/editCalendarLinks';

async function addTimetableLink(context: AppContext, link: DownloadedLink): Promise<void> {
  await addCalendarLink(context, link, { purpose: 'timetable' });
  showToast({ message: 'Link added', icon: CheckIcon });
}

export function AddLinkRow(): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <ListRow
        icon={LinkIcon}
        title="Paste a link"
        subtitle="From your university’s timetable site"
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <CalendarLinkSheet
          purpose="timetable"
          onSubmit={addTimetableLink}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
