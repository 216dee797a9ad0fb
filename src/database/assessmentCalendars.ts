import { and, eq } from 'drizzle-orm';
import * as z from 'zod/mini';

import { type AssessmentKind, getCalendarSourceId } from '@/domain/exams/assessment';
import type { ConnectedCalendar } from '@/domain/setup/connectedCalendar';
import type { DeviceCalendar } from '@/domain/timetable/calendarEvent';

import type { Database, QueryExecutor } from './Database';
import { defineQuery } from './defineQuery';
import { type DeviceStateEntry, getDeviceState, setDeviceState } from './deviceState';
import { deadlineCalendars } from './schema/assessments';
import { importedAssessments } from './schema/calendar';
import { calendarLinks } from './schema/calendarLinks';
import { examCalendars } from './schema/exams';
import { deviceState } from './schema/settings';

const CALENDAR_TABLES = { exam: examCalendars, deadline: deadlineCalendars };

/** The device's calendar id by source id, for both kinds of calendar. */
const CALENDAR_IDS: DeviceStateEntry<Record<string, string>> = {
  key: 'examCalendarIds',
  schema: z.record(z.string(), z.string()),
  defaultValue: {},
};

export async function listAssessmentCalendars(
  executor: QueryExecutor,
  kind: AssessmentKind,
): Promise<ConnectedCalendar[]> {
  const calendarIds = await getDeviceState(executor, CALENDAR_IDS);
  const rows = await executor.select().from(CALENDAR_TABLES[kind]);
  return rows.map((row) => ({
    ...row,
    deviceCalendarId: calendarIds[getCalendarSourceId(row)] ?? null,
  }));
}

export async function addAssessmentCalendar(
  transaction: QueryExecutor,
  kind: AssessmentKind,
  calendar: DeviceCalendar,
): Promise<void> {
  const { id, sourceName, title } = calendar;
  await transaction
    .insert(CALENDAR_TABLES[kind])
    .values({ sourceName, title })
    .onConflictDoNothing();
  const calendarIds = await getDeviceState(transaction, CALENDAR_IDS);
  await setDeviceState(transaction, CALENDAR_IDS, {
    ...calendarIds,
    [getCalendarSourceId(calendar)]: id,
  });
}

export async function deleteDeadlineCalendar(
  executor: QueryExecutor,
  { sourceName, title }: ConnectedCalendar,
): Promise<void> {
  await executor
    .delete(deadlineCalendars)
    .where(and(eq(deadlineCalendars.sourceName, sourceName), eq(deadlineCalendars.title, title)));
}

export const deadlineCalendarsQuery = defineQuery(
  [deadlineCalendars, deviceState],
  ({ database }) => listAssessmentCalendars(database, 'deadline'),
);

export function subscribeToAssessmentSources(database: Database, listener: () => void): () => void {
  return database.subscribeToTables(
    [calendarLinks, deadlineCalendars, importedAssessments],
    listener,
  );
}
