import { type ReactElement, useState } from 'react';

import { CalendarLinkSheet } from '@/components/calendars/CalendarLinkSheet';
import type { DownloadedLink, LinkPurpose } from '@/domain/calendar-links/calendarLink';
import type { SharedCalendarLink } from '@/domain/share-intake/sharedCalendar';
import { useSettings } from '@/hooks/CoreDataProvider';
import { useAppNavigation } from '@/ui/navigation/AppNavigation';
import { SegmentedControl } from '@/ui/SegmentedControl';
import type { AppContext } from '@/use-cases/AppContext';
import { connectDeadlineLink } from '@/use-cases/exams/connectPlatform';
import type { TaskOptions } from '@/use-cases/runInTimeSlices';
import { addTimetableLink } from '@/use-cases/timetable/syncTimetable';

import { useImportResultHandler } from '../hooks/useImportResultHandler';

const PURPOSE_OPTIONS = [
  { value: 'timetable', label: 'Classes' },
  { value: 'deadlines', label: 'Deadlines' },
] as const;

interface SharedLinkSheetProps {
  sharedLink: SharedCalendarLink;
  onClose: () => void;
}

export function SharedLinkSheet({ sharedLink, onClose }: SharedLinkSheetProps): ReactElement {
  const { isSetupComplete } = useSettings();
  const { navigateTo } = useAppNavigation();
  const showImportResult = useImportResultHandler('Link added');
  const [purpose, setPurpose] = useState<LinkPurpose>('timetable');

  async function addLink(
    context: AppContext,
    link: DownloadedLink,
    task: TaskOptions,
  ): Promise<void> {
    if (purpose === 'timetable') return showImportResult(await addTimetableLink(context, link));
    await connectDeadlineLink(context, link, task);
    showImportResult(null);
  }

  function startSetup(_context: AppContext, { calendar, ...linkCopy }: DownloadedLink): void {
    navigateTo('SetupReview', { linkCopy });
  }

  return (
    <CalendarLinkSheet
      purpose={purpose}
      sharedUrl={sharedLink.url}
      onSubmit={isSetupComplete ? addLink : startSetup}
      onClose={onClose}
    >
      {isSetupComplete && (
        <SegmentedControl
          accessibilityLabel="What the link holds"
          options={PURPOSE_OPTIONS}
          selectedValue={purpose}
          onSelect={setPurpose}
        />
      )}
    </CalendarLinkSheet>
  );
}
