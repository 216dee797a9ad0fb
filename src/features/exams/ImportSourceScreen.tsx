import CircleAlertIcon from 'lucide-react-native/icons/circle-alert';
import FileDownIcon from 'lucide-react-native/icons/file-down';
import { type ReactElement, useState } from 'react';

import { CalendarOptions } from '@/components/calendars/CalendarOptions';
import type { AssessmentFeed } from '@/domain/exams/assessment';
import { getUserMessage } from '@/domain/UserFacingError';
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
import { pickExamFile, readExamCalendar } from '@/use-cases/exams/readExamTimetable';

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
