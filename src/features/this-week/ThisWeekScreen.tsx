import { type ReactElement, useState } from 'react';

import { ClassDetailsSheet } from '@/components/classes/ClassDetailsSheet';
import { ChangeNotices } from '@/components/deadlines/ChangeNotices';
import {
  OfferBanner,
  PlatformBanner,
  PlatformSuggestionBanner,
} from '@/components/deadlines/OfferBanners';
import { UpcomingExamsSection } from '@/components/exams/ExamSections';
import { DueTodosSection } from '@/components/todo-list/TodoSections';
import { WeekSwipeArea } from '@/components/weeks/WeekSwipeArea';
import { getWeekEndDate } from '@/domain/calendar/week';
import { DueFlashcardsRow, useAgendaFlashcardCount } from '@/features/flashcards';
import { NextStepPanel } from '@/features/planning';
import { useCurrentWeek, useSettings, useWeeks } from '@/hooks/CoreDataProvider';
import { useWeekSelection } from '@/hooks/useWeekSelection';
import { ScrollScreen } from '@/ui/ScrollScreen';
import { Section } from '@/ui/Section';
import { useToday } from '@/ui/TimeProvider';
import { useWindowLayout } from '@/ui/useWindowLayout';

import { AgendaCard } from './components/AgendaCard';
import { ClassCard } from './components/ClassCard';
import { ModuleGrid } from './components/ModuleGrid';
import { NoTeachingState } from './components/NoTeachingState';
import { TimetableLink } from './components/TimetableLink';
import { WeekBanners } from './components/WeekBanners';
import { WeekHeader } from './components/WeekHeader';

export function ThisWeekScreen(): ReactElement | null {
  const selection = useWeekSelection(useWeeks(), useCurrentWeek());
  const today = useToday();
  const { isSplitView } = useWindowLayout();
  const { isNextStepPinned } = useSettings();
  const [openClassId, setOpenClassId] = useState<string | null>(null);
  const dueFlashcardCount = useAgendaFlashcardCount();
  if (!selection) return null;

  const { overview, currentWeek } = selection;
  const { week, classes } = overview;
  const isCurrentWeek = week.id === currentWeek.id;
  const isAfterLastTerm = isCurrentWeek && today > getWeekEndDate(week);
  const moduleGrid = <ModuleGrid overview={overview} />;

  return (
    <WeekSwipeArea selection={selection}>
      <ScrollScreen compactTitle={week.label}>
        <WeekHeader selection={selection} />
        {isCurrentWeek && (
          <>
            <WeekBanners currentWeek={week} />
            <ChangeNotices />
            {isAfterLastTerm && <UpcomingExamsSection week={week} />}
            <ClassCard overview={overview} />
            <AgendaCard
              overview={overview}
              extraRow={
                dueFlashcardCount > 0 ? <DueFlashcardsRow dueCount={dueFlashcardCount} /> : null
              }
              includesExams={week.isTeaching && !isAfterLastTerm}
              onClassPress={setOpenClassId}
            />
            <OfferBanner />
            <PlatformBanner />
          </>
        )}
        {!week.isTeaching && classes.length === 0 && <NoTeachingState week={week} />}
        {!week.isTeaching && !isAfterLastTerm && <UpcomingExamsSection week={week} />}
        {isAfterLastTerm && week.isTeaching ? (
          <Section title="Last week of term">{moduleGrid}</Section>
        ) : (
          moduleGrid
        )}
        {isSplitView && !isNextStepPinned && <NextStepPanel />}
        {isCurrentWeek && <PlatformSuggestionBanner />}
        <DueTodosSection week={week} />
        {classes.length > 0 && <TimetableLink overview={overview} />}
      </ScrollScreen>
      {openClassId !== null && (
        <ClassDetailsSheet
          overview={overview}
          classId={openClassId}
          onClose={() => setOpenClassId(null)}
        />
      )}
    </WeekSwipeArea>
  );
}
