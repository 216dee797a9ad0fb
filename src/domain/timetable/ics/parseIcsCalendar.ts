import ICAL from 'ical.js';

import type { CalendarEvent } from '../calendarEvent';

export const MAX_ICS_BYTE_COUNT = 20 * 1024 * 1024;
const MAX_SERIES_LENGTH = 500;

export interface IcsCalendar {
  name: string | null;
  /** The exporter's PRODID, the calendar's description, and host names in UIDs and URLs. */
  sourceHints: string[];
  events: CalendarEvent[];
}

export function parseIcsCalendar(text: string): IcsCalendar {
  const calendar = ICAL.Component.fromString(text);
  const events = calendar.getAllSubcomponents('vevent').flatMap((component) => {
    const event = new ICAL.Event(component);
    const iterator = event.iterator();
    const occurrences: CalendarEvent[] = [];
    for (
      let time = iterator.next();
      time && occurrences.length < MAX_SERIES_LENGTH;
      time = iterator.next()
    ) {
      const startsAt = time.toJSDate();
      occurrences.push({
        id: event.uid,
        title: event.summary ?? '',
        notes: event.description ?? '',
        location: event.location ?? '',
        startsAt,
        endsAt: new Date(startsAt.getTime() + event.duration.toSeconds() * 1000),
        isAllDay: time.isDate,
      });
    }
    return occurrences;
  });
  return {
    name: calendar.getFirstPropertyValue('x-wr-calname')?.toString() ?? null,
    sourceHints: [String(calendar.getFirstPropertyValue('prodid') ?? '')],
    events,
  };
}
