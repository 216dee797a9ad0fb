import CalendarDaysIcon from 'lucide-react-native/icons/calendar-days';
import ClockIcon from 'lucide-react-native/icons/clock';
import MapPinIcon from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';

import { WeekArrows } from '@/components/weeks/WeekArrows';
import { toCalendarDate } from '@/domain/calendar/calendarDate';
import { formatWeekTitle } from '@/domain/calendar/week';
import { groupByKey } from '@/domain/collections';
import { hasOverlap } from '@/domain/schedule/classSchedule';
import { useWeekSelection } from '@/hooks/useWeekSelection';
import { EmptyState } from '@/ui/EmptyState';
import { ListGroup } from '@/ui/ListGroup';
import { useAppNavigation } from '@/ui/navigation/AppNavigation';
import type { ScreenProps } from '@/ui/navigation/routes';
import { ScreenHeader } from '@/ui/ScreenHeader';
import { ScrollScreen } from '@/ui/ScrollScreen';
import { Section } from '@/ui/Section';
import { useDateFormatter, useToday } from '@/ui/TimeProvider';
import { TopBar } from '@/ui/TopBar';

import { ClassRow } from './components/ClassRow';

export function TimetableScreen({ route }: ScreenProps<'Timetable'>): ReactElement | null {
  const selection = useWeekSelection(route.params.weekId);
  const today = useToday();
  const { navigateTo } = useAppNavigation();
  const { formatLongWeekday, formatDayMonth } = useDateFormatter();
  if (!selection) return null;

  const { week, classes } = selection.overview;
  const classesByDate = groupByKey(classes, ({ startsAt }) => toCalendarDate(startsAt));

  return (
    <ScrollScreen topBar={<TopBar />}>
      <ScreenHeader overline={formatWeekTitle(week)} title="Timetable">
        <WeekArrows selection={selection} />
      </ScreenHeader>
      {[...classesByDate].map(([date, dayClasses]) => (
        <Section
          key={date}
          title={date === today ? 'Today' : formatLongWeekday(dayClasses[0].startsAt)}
          titleColor={date === today ? 'accent' : 'text'}
          detail={formatDayMonth(dayClasses[0].startsAt)}
        >
          <ListGroup>
            {dayClasses.map((moduleClass) => (
              <ClassRow
                key={moduleClass.id}
                moduleClass={moduleClass}
                weekId={week.id}
                isOverlapping={hasOverlap(moduleClass, dayClasses)}
              />
            ))}
          </ListGroup>
        </Section>
      ))}
      {classes.length === 0 && (
        <EmptyState
          icons={[ClockIcon, CalendarDaysIcon, MapPinIcon]}
          title="No classes this week"
          message="Expecting some? Check your calendars."
          action={{ label: 'Timetable settings', onPress: () => navigateTo('TimetableSettings') }}
        />
      )}
    </ScrollScreen>
  );
}
