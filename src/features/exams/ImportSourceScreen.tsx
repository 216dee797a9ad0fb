import { useQuery } from '@tanstack/react-query';
import CalendarIcon from 'lucide-react-native/icons/calendar';
import CircleAlertIcon from 'lucide-react-native/icons/circle-alert';
import FileDownIcon from 'lucide-react-native/icons/file-down';
import LockIcon from 'lucide-react-native/icons/lock';
import { type ReactElement, useState } from 'react';

import type { AssessmentFeed } from '@/domain/exams/assessment';
import type { DeviceCalendar } from '@/domain/timetable/calendarEvent';
import { getUserMessage } from '@/domain/UserFacingError';
import { useAppContext } from '@/hooks/AppContextProvider';
import { useAction } from '@/hooks/useAction';
import { Banner } from '@/ui/Banner';
import { Footnote } from '@/ui/Footnote';
import { ListGroup } from '@/ui/ListGroup';
import { ListRow } from '@/ui/ListRow';
import { LoadingState } from '@/ui/LoadingState';
import { useAppNavigation } from '@/ui/navigation/AppNavigation';
import { ScreenHeader } from '@/ui/ScreenHeader';
import { ScrollScreen } from '@/ui/ScrollScreen';
import { Section } from '@/ui/Section';
import { TopBar } from '@/ui/TopBar';
import { useForegroundEffect } from '@/ui/useForegroundEffect';
import {
  listDeviceCalendars,
  pickExamFile,
  readExamCalendar,
} from '@/use-cases/exams/readExamTimetable';
import { restoreCalendarAccess } from '@/use-cases/timetable/syncTimetable';

function CalendarOptions({
  onSelect,
}: {
  onSelect: (calendar: DeviceCalendar) => void;
}): ReactElement {
  const context = useAppContext();
  const {
    data: calendars,
    isError,
    refetch,
  } = useQuery({
    queryKey: ['examImportCalendars'],
    queryFn: () => listDeviceCalendars(context),
    gcTime: 0,
  });
  const reloadCalendars = (): void => void refetch({ cancelRefetch: false });
  const accessAction = useAction(restoreCalendarAccess, { onSuccess: reloadCalendars });
  useForegroundEffect(reloadCalendars);
  // A published timetable is usually a subscription.
  const sortedCalendars = [...(calendars ?? [])].sort(
    (first, second) => Number(second.isSubscribed) - Number(first.isSubscribed),
  );

  return (
    <ListGroup>
      {isError && (
        <ListRow
          icon={CircleAlertIcon}
          tone="danger"
          title="Couldn’t read your calendars"
          subtitle="Tap to try again"
          onPress={reloadCalendars}
        />
      )}
      {calendars === null && (
        <ListRow
          icon={LockIcon}
          title="Allow calendar access"
          subtitle="We only read it, and it stays on this device"
          onPress={accessAction.run}
        />
      )}
      {calendars?.length === 0 && (
        <ListRow
          icon={CalendarIcon}
          tone="slate"
          title="No calendars yet"
          subtitle="Subscribe to your exam timetable in your calendar app"
        />
      )}
      {sortedCalendars.map((calendar) => (
        <ListRow
          key={calendar.id}
          icon={CalendarIcon}
          tone={calendar.isSubscribed ? 'accent' : 'slate'}
          title={calendar.title}
          subtitle={
            calendar.isSynced
              ? calendar.sourceName
              : 'Turn on sync for this calendar in your calendar app'
          }
          onPress={calendar.isSynced ? () => onSelect(calendar) : undefined}
        />
      ))}
    </ListGroup>
  );
}

export function ImportSourceScreen(): ReactElement {
  const { navigateTo } = useAppNavigation();
  const [error, setError] = useState<Error | null>(null);

  function reviewFeed(feed: AssessmentFeed | null): void {
    setError(null);
    if (feed) navigateTo('ExamImportReview', { feed });
  }

  const fileAction = useAction(pickExamFile, { onSuccess: reviewFeed, onError: setError });
  const calendarAction = useAction(readExamCalendar, { onSuccess: reviewFeed, onError: setError });

  return (
    <ScrollScreen topBar={<TopBar />}>
      <ScreenHeader
        title="Import exams"
        description="Pick your exam timetable. You’ll check the list before anything is added."
      />
      {fileAction.isPending || calendarAction.isPending ? (
        <LoadingState label="Looking for exams…" />
      ) : (
        <>
          {error && (
            <Banner
              icon={CircleAlertIcon}
              tone="danger"
              title="Nothing was imported"
              message={getUserMessage(error)}
            />
          )}
          <Section title="From a file">
            <ListGroup>
              <ListRow
                icon={FileDownIcon}
                tone="green"
                title="Choose an .ics file"
                subtitle="From your university’s exams page"
                onPress={fileAction.run}
              />
            </ListGroup>
          </Section>
          <Section title="From a calendar">
            <CalendarOptions onSelect={calendarAction.run} />
            <Footnote>
              If an exam moves in the calendar, it moves here too and we’ll tell you.
            </Footnote>
          </Section>
        </>
      )}
    </ScrollScreen>
  );
}
