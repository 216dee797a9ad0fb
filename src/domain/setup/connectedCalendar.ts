import type { DeviceCalendar } from '../timetable/calendarEvent';

export interface ConnectedCalendar extends Pick<DeviceCalendar, 'title' | 'sourceName'> {
  /** Null after a restore on another device. */
  deviceCalendarId: string | null;
}

/**
 * Within the same source, matches by name, which survives a restore, then by id, which survives a
 * rename. The id alone is not enough: Android numbers its calendars anew on each device.
 */
export function findDeviceCalendar(
  deviceCalendars: readonly DeviceCalendar[],
  connected: ConnectedCalendar,
): DeviceCalendar | undefined {
  const sourceCalendars = deviceCalendars.filter(
    ({ sourceName }) => sourceName === connected.sourceName,
  );
  const idMatch = sourceCalendars.find(({ id }) => id === connected.deviceCalendarId);
  if (idMatch?.title === connected.title) return idMatch;
  return sourceCalendars.find(({ title }) => title === connected.title) ?? idMatch;
}
