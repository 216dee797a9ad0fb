import * as z from 'zod/mini';

import { getCalendarSourceId } from '@/domain/exams/assessment';
import type { ConnectedCalendar } from '@/domain/setup/connectedCalendar';
import type { DeviceCalendar } from '@/domain/timetable/calendarEvent';

import type { QueryExecutor } from './Database';
import { type DeviceStateEntry, getDeviceState, setDeviceState } from './deviceState';
import { examCalendars } from './schema/exams';

/** The device's calendar id by source id. */
const EXAM_CALENDAR_IDS: DeviceStateEntry<Record<string, string>> = {
  key: 'examCalendarIds',
  schema: z.record(z.string(), z.string()),
  defaultValue: {},
};

export async function listExamCalendars(executor: QueryExecutor): Promise<ConnectedCalendar[]> {
  const calendarIds = await getDeviceState(executor, EXAM_CALENDAR_IDS);
  const rows = await executor.select().from(examCalendars);
  return rows.map((row) => ({
    ...row,
    deviceCalendarId: calendarIds[getCalendarSourceId(row)] ?? null,
  }));
}

export async function addExamCalendar(
  transaction: QueryExecutor,
  calendar: DeviceCalendar,
): Promise<void> {
  const { id, sourceName, title } = calendar;
  await transaction.insert(examCalendars).values({ sourceName, title }).onConflictDoNothing();
  const calendarIds = await getDeviceState(transaction, EXAM_CALENDAR_IDS);
  await setDeviceState(transaction, EXAM_CALENDAR_IDS, {
    ...calendarIds,
    [getCalendarSourceId(calendar)]: id,
  });
}
