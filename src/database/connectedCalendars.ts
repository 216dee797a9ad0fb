import * as z from 'zod/mini';

import type { ConnectedCalendar } from '@/domain/setup/connectedCalendar';
import type { DeviceCalendar } from '@/domain/timetable/calendarEvent';
import type { IdGenerator } from '@/services/IdGenerator';

import { getCalendarProfile } from './calendarProfiles';
import type { QueryExecutor, Database } from './Database';
import { defineQuery } from './defineQuery';
import { type DeviceStateEntry, getDeviceState, setDeviceState } from './deviceState';
import { connectedCalendars, calendarProfiles } from './schema/calendar';
import { calendarLinks } from './schema/calendarLinks';
import { deviceState } from './schema/settings';

/** The device's calendar id for each row of `connected_calendars`. */
const DEVICE_CALENDAR_IDS: DeviceStateEntry<Record<string, string>> = {
  key: 'deviceCalendarIds',
  schema: z.record(z.string(), z.string()),
  defaultValue: {},
};

export async function listConnectedCalendars(
  executor: QueryExecutor,
): Promise<ConnectedCalendar[]> {
  const rows = await executor.select().from(connectedCalendars).orderBy(connectedCalendars.title);
  const deviceCalendarIds = await getDeviceState(executor, DEVICE_CALENDAR_IDS);
  return rows.map(({ id, ...calendar }) => ({
    ...calendar,
    deviceCalendarId: deviceCalendarIds[id] ?? null,
  }));
}

export async function setConnectedCalendars(
  transaction: QueryExecutor,
  idGenerator: IdGenerator,
  calendars: readonly DeviceCalendar[],
): Promise<void> {
  await transaction.delete(connectedCalendars);
  const deviceCalendarIds: Record<string, string> = {};
  for (const { id: deviceCalendarId, title, sourceName } of calendars) {
    const id = idGenerator.createId();
    deviceCalendarIds[id] = deviceCalendarId;
    await transaction.insert(connectedCalendars).values({ id, title, sourceName });
  }
  await setDeviceState(transaction, DEVICE_CALENDAR_IDS, deviceCalendarIds);
}

export function subscribeToTimetableSources(database: Database, listener: () => void): () => void {
  return database.subscribeToTables([connectedCalendars, calendarLinks], listener);
}

export const timetableSettingsQuery = defineQuery(
  [calendarProfiles, connectedCalendars, deviceState],
  async ({ database }) => ({
    profile: await getCalendarProfile(database),
    calendars: await listConnectedCalendars(database),
  }),
);
