import * as z from 'zod/mini';

import type { ConnectedCalendar } from '@/domain/setup/connectedCalendar';
import type { DeviceCalendar } from '@/domain/timetable/calendarEvent';
import type { IdGenerator } from '@/services/IdGenerator';

import type { QueryExecutor } from './Database';
import { type DeviceStateEntry, getDeviceState, setDeviceState } from './deviceState';
import { connectedCalendars } from './schema/calendar';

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
