import CalendarArrowDownIcon from 'lucide-react-native/icons/calendar-arrow-down';
import CoffeeIcon from 'lucide-react-native/icons/coffee';
import GraduationCapIcon from 'lucide-react-native/icons/graduation-cap';
import HourglassIcon from 'lucide-react-native/icons/hourglass';
import PartyPopperIcon from 'lucide-react-native/icons/party-popper';
import PlusIcon from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';

import { ChangeNotices } from '@/components/deadlines/ChangeNotices';
import { OfferBanner } from '@/components/deadlines/OfferBanners';
import { ExamButton } from '@/components/exams/ExamButton';
import { ExamRow } from '@/components/exams/ExamRow';
import { type ExamActions, useExamActions } from '@/components/exams/useExamActions';
import { ReminderBanner } from '@/components/reminders/ReminderBanner';
import { allExamsQuery } from '@/database/exams';
import { countDaysToExam, type Exam, formatDaysToExam, isExamOver } from '@/domain/exams/exam';
import { selectInterleavedExams } from '@/domain/revision/revisionQueue';
import { TodayFlashcardsCard } from '@/features/flashcards';
import { NextRevision } from '@/features/revision';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { Card } from '@/ui/Card';
import { EmptyState } from '@/ui/EmptyState';
import { IconButton } from '@/ui/IconButton';
import { ListGroup } from '@/ui/ListGroup';
import { useAppNavigation } from '@/ui/navigation/AppNavigation';
import { useDefaultDetailRoute, useDetailPane } from '@/ui/navigation/DetailPane';
import { ScreenHeader } from '@/ui/ScreenHeader';
import { ScrollScreen } from '@/ui/ScrollScreen';
import { Section } from '@/ui/Section';
import { useNow } from '@/ui/TimeProvider';

import { ExamHeader } from './components/ExamHeader';

function formatOverline(nextExam: Exam | undefined, now: Date): string {
  if (!nextExam) return 'Nothing coming up';
  const countdown = formatDaysToExam(nextExam, now).toLowerCase();
  return countDaysToExam(nextExam, now) > 1 ? `Next in ${countdown}` : `Next exam ${countdown}`;
}

function ExamListSection({
  title,
  exams,
  actions,
}: {
  title: string;
  exams: Exam[];
  actions: ExamActions;
}): ReactElement | null {
  if (exams.length === 0) return null;
  return (
    <Section title={title}>
      <ListGroup>
        {exams.map((exam) => (
          <ExamRow key={exam.id} exam={exam} actions={actions} />
        ))}
      </ListGroup>
    </Section>
  );
}

export function ExamsScreen(): ReactElement | null {
  const now = useNow();
  const allExams = useDatabaseQuery(allExamsQuery);
  const actions = useExamActions();
  const { navigateTo } = useAppNavigation();
  const exams = (allExams ?? []).filter(({ isCancelled }) => !isCancelled);
  const [nextExam, ...laterExams] = exams.filter((exam) => !isExamOver(exam, now));
  useDefaultDetailRoute(
    'Exams',
    nextExam ? { name: 'Exam', params: { examId: nextExam.id } } : null,
  );
  const hasDetailPane = useDetailPane().isVisible;
  if (!allExams) return null;

  const interleavedExams = selectInterleavedExams(exams, now);
  // The detail pane shows the revision for a single exam.
  const isRevisionVisible = !hasDetailPane || interleavedExams.length > 1;
  const hasExamToday = nextExam !== undefined && countDaysToExam(nextExam, now) === 0;
  const cancelledExams = allExams.filter(({ isCancelled }) => isCancelled);
  const pastExams = exams.filter((exam) => isExamOver(exam, now)).reverse();
  const openImport = (): void => navigateTo('ExamImport');

  return (
    <ScrollScreen>
      <ScreenHeader title="Exams" overline={formatOverline(nextExam, now)}>
        <IconButton
          icon={CalendarArrowDownIcon}
          accessibilityLabel="Import exam timetable"
          onPress={openImport}
        />
        <IconButton icon={PlusIcon} accessibilityLabel="New exam" onPress={actions.addExam} />
      </ScreenHeader>
      <ChangeNotices kind="exam" />
      <OfferBanner />
      {!hasExamToday && <TodayFlashcardsCard />}
      {nextExam && (
        <>
          <ReminderBanner />
          <Card key={nextExam.id} isPadded={false}>
            <ExamButton exam={nextExam} actions={actions}>
              <ExamHeader exam={nextExam} isSummary />
            </ExamButton>
            {isRevisionVisible && <NextRevision exams={interleavedExams} />}
          </Card>
        </>
      )}
      {hasExamToday && <TodayFlashcardsCard />}
      {allExams.length === 0 && (
        <EmptyState
          icons={[CalendarArrowDownIcon, GraduationCapIcon, HourglassIcon]}
          title="No exams yet"
          message="Add them for a countdown, and a reminder the day before."
          action={{ label: 'Import your exams', onPress: openImport }}
        />
      )}
      {!nextExam && pastExams.length > 0 && (
        <EmptyState
          icons={[CoffeeIcon, PartyPopperIcon, GraduationCapIcon]}
          tone="orange"
          title="That’s all your exams done"
          message="Well done. Your notes stay here."
        />
      )}
      <ExamListSection title="Later" exams={laterExams} actions={actions} />
      <ExamListSection title="Cancelled" exams={cancelledExams} actions={actions} />
      <ExamListSection title="Past" exams={pastExams} actions={actions} />
      {actions.sheets}
    </ScrollScreen>
  );
}
