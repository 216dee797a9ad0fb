import CircleAlertIcon from 'lucide-react-native/icons/circle-alert';
import FileDownIcon from 'lucide-react-native/icons/file-down';
import { type ReactElement, useState } from 'react';

import { CalendarOptions } from '@/components/calendars/CalendarOptions';
import { SourceLoadingState } from '@/components/deadlines/SourceLoadingState';
import type { AssessmentFeed } from '@/domain/exams/assessment';
import type { DeviceCalendar } from '@/domain/timetable/calendarEvent';
import { getUserMessage } from '@/domain/UserFacingError';
import { useCancellableAction } from '@/hooks/useCancellableAction';
import { Banner } from '@/ui/Banner';
import { Footnote } from '@/ui/Footnote';
import { ListGroup } from '@/ui/ListGroup';
import { ListRow } from '@/ui/ListRow';
import { useAppNavigation } from '@/ui/navigation/AppNavigation';
import { ScreenHeader } from '@/ui/ScreenHeader';
import { ScrollScreen } from '@/ui/ScrollScreen';
import { Section } from '@/ui/Section';
import { TopBar } from '@/ui/TopBar';
import { pickExamFile, readExamCalendar } from '@/use-cases/exams/readExamTimetable';

export function ImportSourceScreen(): ReactElement {
  const { navigateTo } = useAppNavigation();
  const [error, setError] = useState<Error | null>(null);

  function reviewFeed(feed: AssessmentFeed | null): void {
    setError(null);
    if (feed) navigateTo('ExamImportReview', { feed });
  }

  const callbacks = { onSuccess: reviewFeed, onError: setError };
  const fileAction = useCancellableAction(pickExamFile, callbacks);
  const calendarAction = useCancellableAction<[DeviceCalendar], AssessmentFeed>(
    (context, task, calendar) => readExamCalendar(context, calendar, task),
    callbacks,
  );
  const pendingAction = [fileAction, calendarAction].find(({ isPending }) => isPending);

  return (
    <ScrollScreen topBar={<TopBar />}>
      <ScreenHeader
        title="Import exams"
        description="Pick your exam timetable. You’ll check the list before anything is added."
      />
      {pendingAction ? (
        <SourceLoadingState label="Looking for exams…" action={pendingAction} />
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
