import type { CalendarEvent, DeviceCalendar } from '@/domain/timetable/calendarEvent';

import type { PermissionStatus } from './PermissionStatus';

/** Read-only access to the device's calendars. Both lists reject without permission. */
export interface CalendarService {
  getPermissionStatus(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  listCalendars(): Promise<DeviceCalendar[]>;
  /**
   * Returns the occurrences that overlap `range`, of which iOS reads at most four years. An id
   * whose calendar no longer exists contributes no events.
   */
  listEvents(
    calendarIds: readonly string[],
    range: { start: Date; end: Date },
  ): Promise<CalendarEvent[]>;
}
