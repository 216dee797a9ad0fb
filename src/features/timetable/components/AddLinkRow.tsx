import LinkIcon from 'lucide-react-native/icons/link';
import { type ReactElement, useState } from 'react';

import { CalendarLinkSheet } from '@/components/calendars/CalendarLinkSheet';
import { ListRow } from '@/ui/ListRow';
import { addTimetableLink } from '@/use-cases/timetable/syncTimetable';

import { useImportResultHandler } from '../hooks/useImportResultHandler';

export function AddLinkRow(): ReactElement {
  const showImportResult = useImportResultHandler('Link added');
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
          onSubmit={(context, link) => addTimetableLink(context, link).then(showImportResult)}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
