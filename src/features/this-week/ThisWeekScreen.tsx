import CalendarClockIcon from 'lucide-react-native/icons/calendar-clock';
import type { ReactElement } from 'react';

import { getWeekEndDate } from '@/domain/calendar/week';
import { formatCount } from '@/domain/text/formatText';
import { useSettings } from '@/features/app-data';
import { MoveNotices, OfferBanner, UpcomingExamsSection } from '@/features/exams';
import { NextStepPanel } from '@/features/planning';
import { DueTodosSection } from '@/features/todos';
import { ListGroup } from '@/ui/ListGroup';
import { ListRow } from '@/ui/ListRow';
import { useAppNavigation } from '@/ui/navigation/AppNavigation';
import { ScrollScreen } from '@/ui/ScrollScreen';
import { Section } from '@/ui/Section';
import { useToday } from '@/ui/TimeProvider';
import { useWindowLayout } from '@/ui/useWindowLayout';

import { ClassCard } from './ClassCard';
import { ModuleGrid } from './ModuleGrid';
import { NoTeachingState } from './NoTeachingState';
import { useWeekSelection } from './useWeekSelection';
import { WeekBanners } from './WeekBanners';
import { WeekHeader } from './WeekHeader';
import { WeekSwipeArea } from './WeekSwipeArea';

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
      <ScrollScreen>
        <WeekHeader selection={selection} />
        {isCurrentWeek && <WeekBanners currentWeek={week} />}
        {isCurrentWeek && <MoveNotices />}
        {isAfterLastTerm && <UpcomingExamsSection week={week} />}
        {isCurrentWeek && <ClassCard overview={overview} />}
        {isCurrentWeek && <OfferBanner />}
        {!week.isTeaching && <NoTeachingState week={week} />}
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
