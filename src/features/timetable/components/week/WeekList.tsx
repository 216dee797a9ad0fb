import FlagIcon from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';

import { parseCalendarDate } from '@/domain/calendar/calendarDate';
import type { ModuleClass } from '@/domain/modules/moduleClass';
import { hasOverlap } from '@/domain/schedule/classSchedule';
import { isCancelled } from '@/domain/schedule/classSeries';
import { isDayEmpty } from '@/domain/schedule/timetableGrid';
import { ListGroup } from '@/ui/ListGroup';
import { ListRow } from '@/ui/ListRow';
import { Section } from '@/ui/Section';
import { useDateFormatter, useToday } from '@/ui/TimeProvider';

import { EventRow } from './EventRow';
import type { WeekViewProps } from './WeekViewProps';

export function WeekList({
  days,
  classes,
  onEventPress,
  onDeadlinesPress,
}: WeekViewProps & { classes: readonly ModuleClass[] }): ReactElement[] {
  const today = useToday();
  const { formatLongWeekday, formatDayMonth } = useDateFormatter();

  return days
    .filter((day) => !isDayEmpty(day))
    .map(({ date, blocks, allDayEvents, deadlines }) => (
      <Section
        key={date}
        title={date === today ? 'Today' : formatLongWeekday(parseCalendarDate(date))}
        titleColor={date === today ? 'accent' : 'text'}
        detail={formatDayMonth(parseCalendarDate(date))}
      >
        <ListGroup>
          {[...allDayEvents, ...blocks.map(({ event }) => event)].map((event) => (
            <EventRow
              key={event.item.id}
              event={event}
              isOverlapping={
                event.kind === 'class' &&
                !isCancelled(event.item) &&
                hasOverlap(event.item, classes)
              }
              onPress={() => onEventPress(event)}
            />
          ))}
          {deadlines.length > 0 && (
            <ListRow
              icon={FlagIcon}
              iconVariant="plain"
              title={deadlines.map(({ title }) => title).join(', ')}
              titleColor="secondaryText"
              titleLineCount={2}
              value={`${deadlines.length} due`}
              onPress={() => onDeadlinesPress(date)}
            />
          )}
        </ListGroup>
      </Section>
    ));
}
