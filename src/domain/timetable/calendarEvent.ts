import { millisecondsInHour } from 'date-fns/constants';

/** Only this many characters of an event's title, notes or location are read. */
export const MAX_EVENT_TEXT_LENGTH = 2000;
/** The day on which the clocks go back. */
export const LONGEST_DAY_MS = 25 * millisecondsInHour;

/** One occurrence from a device calendar or an `.ics` file. */
export interface CalendarEvent {
  /** Shared by all occurrences of a recurring event. */
  id: string;
  title: string;
  notes: string;
  location: string;
  /** For an all-day event, local midnight of its first day. */
  startsAt: Date;
  /** Exclusive. For an all-day event, local midnight after its last day. */
  endsAt: Date;
  isAllDay: boolean;
  url?: string;
  isCancelled?: boolean;
}

export interface DeviceCalendar {
  id: string;
  title: string;
  /** The account or subscription that the calendar belongs to. */
  sourceName: string;
  isSubscribed: boolean;
  /** `false` for an Android calendar that is hidden or not synced, which returns no events. */
  isSynced: boolean;
}

function getOccurrenceKey({ title, startsAt, endsAt }: CalendarEvent): string {
  return `${title}\n${startsAt.getTime()}\n${endsAt.getTime()}`;
}

/** Appends the events of `second` that `first` lacks. One feed can be both a calendar and a link. */
export function mergeEventLists(first: CalendarEvent[], second: CalendarEvent[]): CalendarEvent[] {
  if (first.length === 0) return second;
  const firstKeys = new Set(first.map(getOccurrenceKey));
  return [...first, ...second.filter((event) => !firstKeys.has(getOccurrenceKey(event)))];
}
