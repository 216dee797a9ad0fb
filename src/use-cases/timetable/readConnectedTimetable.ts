import { listConnectedCalendars } from '@/database/connectedCalendars';
import { findDeviceCalendar } from '@/domain/setup/connectedCalendar';
import type { SourceTimetable } from '@/domain/setup/sourceTimetable';
import type { DeviceCalendar } from '@/domain/timetable/calendarEvent';

import type { AppContext } from '../AppContext';
import { readLinkedCalendars } from '../calendar-links/readLinkedCalendars';
import type { SyncProblem } from '../syncState';
import { readCalendarTimetable } from './readTimetable';

async function findReadableCalendars({
  database,
  services,
}: AppContext): Promise<{ calendars: DeviceCalendar[]; problem: SyncProblem | null }> {
  const connectedCalendars = await listConnectedCalendars(database);
  if (connectedCalendars.length === 0) return { calendars: [], problem: null };
  if ((await services.calendar.getPermissionStatus()) !== 'granted')
    return { calendars: [], problem: 'accessRevoked' };

  const deviceCalendars = await services.calendar.listCalendars();
  const calendars = connectedCalendars
    .flatMap((connected) => findDeviceCalendar(deviceCalendars, connected) ?? [])
    .filter(({ isSynced }) => isSynced);
  const isComplete = calendars.length === connectedCalendars.length;
  return { calendars, problem: isComplete ? null : 'calendarMissing' };
}

/**
 * Reads the connected device calendars and the stored copies of the timetable links as one
 * timetable. `sourceTimetable` is null if there is no source that can be read.
 */
export async function readConnectedTimetable(
  context: AppContext,
): Promise<{ sourceTimetable: SourceTimetable | null; problem: SyncProblem | null }> {
  const { calendars, problem } = await findReadableCalendars(context);
  const linkedCalendars = await readLinkedCalendars(context, 'timetable');
  if (calendars.length + linkedCalendars.length === 0) return { sourceTimetable: null, problem };

  const icsCalendars = linkedCalendars.map(({ calendar }) => calendar);
  const timetable = await readCalendarTimetable(context, calendars, icsCalendars);
  const isComplete = timetable.isComplete && problem === null;
  return { sourceTimetable: { ...timetable, isComplete }, problem };
}
