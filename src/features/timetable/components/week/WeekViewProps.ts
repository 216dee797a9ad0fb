import type { CalendarDate } from '@/domain/calendar/calendarDate';
import type { TimetableDay, TimetableEvent } from '@/domain/schedule/timetableGrid';

export interface WeekViewProps {
  days: readonly TimetableDay[];
  onEventPress: (event: TimetableEvent) => void;
  onDeadlinesPress: (date: CalendarDate) => void;
}
