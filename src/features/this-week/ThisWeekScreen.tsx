import CalendarClockIcon from 'lucide-react-native/icons/calendar-clock';
import type { ReactElement } from 'react';

import { ChangeNotices } from '@/components/deadlines/ChangeNotices';
import { OfferBanner, PlatformBanner } from '@/components/deadlines/OfferBanners';
import { UpcomingExamsSection } from '@/components/exams/ExamSections';
import { DueTodosSection } from '@/components/todo-list/TodoSections';
import { WeekSwipeArea } from '@/components/weeks/WeekSwipeArea';
import { getWeekEndDate } from '@/domain/calendar/week';
import { formatCount } from '@/domain/text/formatText';
import { NextStepPanel } from '@/features/planning';
import { useSettings } from '@/hooks/CoreDataProvider';
import { useWeekSelection } from '@/hooks/useWeekSelection';
import { ListGroup } from '@/ui/ListGroup';
import { ListRow } from '@/ui/ListRow';
import { useAppNavigation } from '@/ui/navigation/AppNavigation';
import { ScrollScreen } from '@/ui/ScrollScreen';
import { Section } from '@/ui/Section';
import { useToday } from '@/ui/TimeProvider';
import { useWindowLayout } from '@/ui/useWindowLayout';

import { ClassCard } from './components/ClassCard';
import { ModuleGrid } from './components/ModuleGrid';
import { NoTeachingState } from './components/NoTeachingState';
import { WeekBanners } from './components/WeekBanners';
import { WeekHeader } from './components/WeekHeader';

export function ThisWeekScreen(): ReactElement | null {
  const selection = useWeekSelection();
  const { navigateTo } = useAppNavigation();
  const today = useToday();
  const { isSplitView } = useWindowLayout();
  const { isNextStepPinned } = useSettings();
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
        {isCurrentWeek && <WeekBanners currentWeek={week} />}
        {isCurrentWeek && <ChangeNotices />}
        {isAfterLastTerm && <UpcomingExamsSection week={week} />}
        {isCurrentWeek && <ClassCard overview={overview} />}
        {isCurrentWeek && <OfferBanner />}
        {isCurrentWeek && <PlatformBanner />}
        {!week.isTeaching && classes.length === 0 && <NoTeachingState week={week} />}
        {!week.isTeaching && !isAfterLastTerm && <UpcomingExamsSection week={week} />}
        {isAfterLastTerm && week.isTeaching ? (
          <Section title="Last week of term">{moduleGrid}</Section>
        ) : (
          moduleGrid
        )}
        {isSplitView && !isNextStepPinned && <NextStepPanel />}
        <DueTodosSection week={week} />
        {(week.isTeaching || classes.length > 0) && (
          <ListGroup>
            <ListRow
              icon={CalendarClockIcon}
              title="Timetable"
              value={
                classes.length > 0 ? formatCount(classes.length, 'class', 'classes') : 'No classes'
              }
              onPress={() => navigateTo('Timetable', { weekId: week.id })}
            />
          </ListGroup>
        )}
      </ScrollScreen>
    </WeekSwipeArea>
  );
}
