import CalendarIcon from 'lucide-react-native/icons/calendar';
import CheckIcon from 'lucide-react-native/icons/check';
import CircleAlertIcon from 'lucide-react-native/icons/circle-alert';
import FileDownIcon from 'lucide-react-native/icons/file-down';
import LinkIcon from 'lucide-react-native/icons/link';
import { type ReactElement, useState } from 'react';

import { CalendarLinkSheet } from '@/components/calendars/CalendarLinkSheet';
import { CalendarOptions } from '@/components/calendars/CalendarOptions';
import { SourceLoadingState } from '@/components/deadlines/SourceLoadingState';
import type { AssessmentFeed } from '@/domain/exams/assessment';
import type { DeviceCalendar } from '@/domain/timetable/calendarEvent';
import { getUserMessage } from '@/domain/UserFacingError';
import { useAppContext } from '@/hooks/AppContextProvider';
import { useCancellableAction } from '@/hooks/useCancellableAction';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { ListGroup } from '@/ui/ListGroup';
import { ListRow } from '@/ui/ListRow';
import { useAppNavigation } from '@/ui/navigation/AppNavigation';
import { ScreenHeader } from '@/ui/ScreenHeader';
import { ScrollScreen } from '@/ui/ScrollScreen';
import { Section } from '@/ui/Section';
import { Sheet } from '@/ui/Sheet';
import { showToast } from '@/ui/showToast';
import { TopBar } from '@/ui/TopBar';
import {
  connectDeadlineCalendar,
  connectDeadlineLink,
  pickDeadlineFile,
} from '@/use-cases/exams/connectPlatform';
import { setPlatformSuggested } from '@/use-cases/exams/setPlatformSuggested';

import { ConnectedSources } from './components/ConnectedSources';
import { LinkDirections } from './components/LinkDirections';

export function DeadlineSourcesScreen(): ReactElement {
  const appContext = useAppContext();
  const { navigateTo } = useAppNavigation();
  const [openSheet, setOpenSheet] = useState<'link' | 'calendar' | null>(null);
  const [error, setError] = useState<Error | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  function reviewFeeds(feeds: AssessmentFeed[] | null): void {
    setError(null);
    if (!feeds) return;
    setPlatformSuggested(appContext, false);
    if (feeds.length > 0) navigateTo('DeadlineReview', { feeds });
    else showToast({ message: 'Connected. It has no deadlines yet.', icon: CheckIcon });
  }

  const callbacks = { onSuccess: reviewFeeds, onError: setError };
  const fileAction = useCancellableAction(pickDeadlineFile, callbacks);
  const calendarAction = useCancellableAction<[DeviceCalendar], AssessmentFeed[]>(
    (context, task, calendar) => connectDeadlineCalendar(context, calendar, task),
    callbacks,
  );
  const pendingAction = [fileAction, calendarAction].find(({ isPending }) => isPending);

  function selectCalendar(calendar: DeviceCalendar): void {
    closeSheet();
    calendarAction.run(calendar);
  }

  if (pendingAction) {
    return (
      <ScrollScreen topBar={<TopBar />}>
        <ScreenHeader title="Course site" />
        <SourceLoadingState label="Looking for deadlines…" action={pendingAction} />
      </ScrollScreen>
    );
  }
  return (
    <ScrollScreen
      topBar={<TopBar />}
      hasFooterBorder
      footer={
        <Button label="Paste the link" icon={LinkIcon} onPress={() => setOpenSheet('link')} />
      }
    >
      <ScreenHeader
        title="Course site"
        description="Connect it once. Deadlines arrive as to-dos, and move when they’re moved."
      />
      {error && (
        <Banner
          icon={CircleAlertIcon}
          tone="danger"
          title="Nothing was added"
          message={getUserMessage(error)}
        />
      )}
      <ConnectedSources />
      <LinkDirections />
      <Section title="No link?">
        <ListGroup>
          <ListRow
            icon={CalendarIcon}
            title="Use a calendar on this device"
            onPress={() => setOpenSheet('calendar')}
          />
          <ListRow
            icon={FileDownIcon}
            tone="green"
            title="Choose an .ics file"
            subtitle="A file doesn’t update itself"
            onPress={fileAction.run}
          />
        </ListGroup>
      </Section>
      {openSheet === 'link' && (
        <CalendarLinkSheet
          purpose="deadlines"
          onSubmit={async (context, link, task) =>
            reviewFeeds(await connectDeadlineLink(context, link, task))
          }
          onClose={closeSheet}
        />
      )}
      {openSheet === 'calendar' && (
        <Sheet title="Which calendar?" onClose={closeSheet}>
          <CalendarOptions onSelect={selectCalendar} />
        </Sheet>
      )}
    </ScrollScreen>
  );
}
