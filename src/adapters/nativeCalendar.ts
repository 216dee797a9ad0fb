import { addDays } from 'date-fns/addDays';
import { max } from 'date-fns/max';
import { startOfDay } from 'date-fns/startOfDay';
import {
  CalendarType,
  EntityTypes,
  type ExpoCalendar,
  type ExpoCalendarEvent,
  getCalendarPermissions,
  getCalendars,
  listEvents,
  requestCalendarPermissions,
} from 'expo-calendar';
import { PermissionsAndroid, Platform } from 'react-native';

import { convertDigitsToAscii } from '@/domain/text/convertDigitsToAscii';
import type { CalendarEvent, DeviceCalendar } from '@/domain/timetable/calendarEvent';
import type { CalendarService } from '@/services/CalendarService';

import { convertPermission } from './convertPermission';

// expo-calendar's helpers also require WRITE_CALENDAR on Android, which this app blocks.
const ANDROID_PERMISSION = 'android.permission.READ_CALENDAR';

/** iOS reports the first spelling and Android the second. */
const CANCELED_STATUSES: readonly string[] = ['cancelled', 'canceled'];

function convertCalendar(calendar: ExpoCalendar): DeviceCalendar {
  return {
    id: calendar.id,
    title: calendar.title ?? '',
    sourceName: calendar.source?.name ?? '',
    isSubscribed: calendar.type === CalendarType.SUBSCRIBED,
    isSynced: calendar.isSynced !== false && calendar.isVisible !== false,
  };
}

function convertUtcMidnight(instant: Date): Date {
  return new Date(instant.getUTCFullYear(), instant.getUTCMonth(), instant.getUTCDate());
}

/** Android formats the timestamp with the digits of the device's locale. */
function parseTimestamp(timestamp: string | Date): Date {
  return typeof timestamp === 'string' ? new Date(convertDigitsToAscii(timestamp)) : timestamp;
}

function getEventRange(event: ExpoCalendarEvent): Pick<CalendarEvent, 'startsAt' | 'endsAt'> {
  const startsAt = parseTimestamp(event.startDate);
  const endsAt = parseTimestamp(event.endDate ?? event.startDate);
  if (!event.allDay) return { startsAt, endsAt };
  if (Platform.OS === 'android') {
    return { startsAt: convertUtcMidnight(startsAt), endsAt: convertUtcMidnight(endsAt) };
  }
  // iOS ends an all-day event at 23:59:59 local time on its last day.
  const lastDay = startOfDay(max([startsAt, endsAt.getTime() - 1]));
  return { startsAt: startOfDay(startsAt), endsAt: addDays(lastDay, 1) };
}

// The native fields are nullable, although the library's types say otherwise.
function convertEvent(event: ExpoCalendarEvent): CalendarEvent {
  return {
    id: event.id,
    title: event.title ?? '',
    notes: event.notes ?? '',
    location: event.location ?? '',
    isAllDay: event.allDay,
    url: event.url ?? undefined,
    isCancelled: CANCELED_STATUSES.includes(event.status) || undefined,
    ...getEventRange(event),
  };
}

// Without EVENT, iOS also requires the Reminders permission.
async function listCalendars(): Promise<DeviceCalendar[]> {
  return (await getCalendars(EntityTypes.EVENT)).map(convertCalendar);
}

export const nativeCalendar: CalendarService = {
  async getPermissionStatus() {
    if (Platform.OS === 'ios') return convertPermission(await getCalendarPermissions());
    // Android reveals a denial only as the result of a request.
    return (await PermissionsAndroid.check(ANDROID_PERMISSION)) ? 'granted' : 'undetermined';
  },
  async requestPermission() {
    const isGranted =
      Platform.OS === 'ios'
        ? (await requestCalendarPermissions()).granted
        : (await PermissionsAndroid.request(ANDROID_PERMISSION)) === 'granted';
    return isGranted ? 'granted' : 'denied';
  },
  listCalendars,
  async listEvents(calendarIds, { start, end }) {
    const calendars = await listCalendars();
    const existingIds = calendars.map(({ id }) => id).filter((id) => calendarIds.includes(id));
    // Without an existing id, both platforms return the events of every calendar.
    if (existingIds.length === 0) return [];

    const events = await listEvents(existingIds, start, end);
    return events.map(convertEvent);
  },
};
