import { addHours } from 'date-fns/addHours';
import { addWeeks } from 'date-fns/addWeeks';

import type { CalendarEvent } from '@/domain/timetable/calendarEvent';

/** A title, or the fields that differ from a one-hour event on Monday 5 October 2026 at 09:00. */
type EventFields = string | Partial<CalendarEvent>;

export function buildCalendarEvent(fields: EventFields): CalendarEvent {
  const overrides = typeof fields === 'string' ? { title: fields } : fields;
  const { title = '', startsAt = new Date(2026, 9, 5, 9) } = overrides;
  return {
    id: title,
    title,
    notes: '',
    location: '',
    isAllDay: false,
    startsAt,
    endsAt: addHours(startsAt, 1),
    ...overrides,
  };
}

/** Returns the occurrences of a weekly event. */
export function buildEventSeries(fields: EventFields, weekCount = 8): CalendarEvent[] {
  const event = buildCalendarEvent(fields);
  return Array.from({ length: weekCount }, (_, index) => ({
    ...event,
    startsAt: addWeeks(event.startsAt, index),
    endsAt: addWeeks(event.endsAt, index),
  }));
}

/** Returns a timetable in which each of `series` recurs for eight weeks. */
export function buildWeeklyTimetable(series: readonly EventFields[]): CalendarEvent[] {
  return series.flatMap((fields) => buildEventSeries(fields));
}

/** Returns a one-hour event on each of `dayCount` days from 5 October 2026. */
export function buildDailyEvents(title: string, dayCount: number): CalendarEvent[] {
  return Array.from({ length: dayCount }, (_, index) =>
    buildCalendarEvent({ title, startsAt: new Date(2026, 9, 5 + index, 8) }),
  );
}
