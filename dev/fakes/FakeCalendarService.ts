import { addYears } from 'date-fns/addYears';
import { min } from 'date-fns/min';

import type { CalendarEvent, DeviceCalendar } from '@/domain/timetable/calendarEvent';
import type { CalendarService } from '@/services/CalendarService';

import { FailureInjector } from './FailureInjector';
import { FakePermission } from './FakePermission';

const MAX_RANGE_YEARS = 4;

interface CalendarEntry {
  calendar: DeviceCalendar;
  events: readonly CalendarEvent[];
}

export class FakeCalendarService extends FakePermission implements CalendarService {
  readonly failures = new FailureInjector<'read'>();
  readonly entries = new Map<string, CalendarEntry>();

  async listCalendars(): Promise<DeviceCalendar[]> {
    return this.readEntries().map(({ calendar }) => calendar);
  }

  async listEvents(
    calendarIds: readonly string[],
    range: { start: Date; end: Date },
  ): Promise<CalendarEvent[]> {
    const end = min([range.end, addYears(range.start, MAX_RANGE_YEARS)]);
    return this.readEntries()
      .filter(({ calendar }) => calendar.isSynced && calendarIds.includes(calendar.id))
      .flatMap(({ events }) => events)
      .filter(({ startsAt, endsAt }) => startsAt < end && endsAt >= range.start);
  }

  /** Adds a calendar, or replaces the one with the same `id`. By default it is a synced subscription. */
  setCalendar(
    calendar: Pick<DeviceCalendar, 'id' | 'title'> & Partial<DeviceCalendar>,
    events: readonly CalendarEvent[],
  ): void {
    const defaults = { sourceName: 'Subscribed Calendars', isSubscribed: true, isSynced: true };
    this.entries.set(calendar.id, { calendar: { ...defaults, ...calendar }, events });
  }

  removeCalendar(calendarId: string): void {
    this.entries.delete(calendarId);
  }

  private readEntries(): CalendarEntry[] {
    this.failures.throwIfInjected('read');
    if (this.permissionStatus !== 'granted') {
      throw new Error(`Calendar permission must be granted, received ${this.permissionStatus}`);
    }
    return [...this.entries.values()];
  }
}
