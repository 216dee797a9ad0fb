import { listLinkCopies } from '@/database/calendarLinks';
import { listConnectedCalendars } from '@/database/connectedCalendars';
import { getEventCorrections } from '@/database/eventCorrections';
import { getModuleIdsByMatchKey } from '@/database/moduleMatchKeys';
import type { LinkCopy } from '@/domain/calendar-links/calendarLink';
import { findDeviceCalendar } from '@/domain/setup/connectedCalendar';
import {
  type CorrectedTimetable,
  correctTimetable,
  type FeedDetection,
  type SourceTimetable,
} from '@/domain/setup/sourceTimetable';
import {
  type CalendarEvent,
  type DeviceCalendar,
  mergeEventLists,
} from '@/domain/timetable/calendarEvent';
import { areCorrectionsEqual } from '@/domain/timetable/corrections/eventGroups';
import type { DetectedTimetable } from '@/domain/timetable/detectedTimetable';
import { detectTimetableInSteps } from '@/domain/timetable/detection/detectTimetable';

import type { AppContext } from '../AppContext';
import { parseLinkCopy } from '../calendar-links/parseLinkCopy';
import {
  createSubtask,
  forEachAsSubtask,
  runInTimeSlices,
  type TaskOptions,
} from '../runInTimeSlices';
import type { SyncProblem } from '../syncState';
import { readCalendarEvents } from './readTimetable';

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

async function detectFeed(
  context: AppContext,
  deviceEvents: CalendarEvent[],
  linkCopies: readonly LinkCopy[],
  task: TaskOptions,
): Promise<FeedDetection> {
  const matchKeys = [...(await getModuleIdsByMatchKey(context.database)).keys()];
  const inputs = [matchKeys, deviceEvents, linkCopies.map(({ icsText }) => icsText)];
  return context.timetableCache.getOrCompute(inputs, async () => {
    const parsingShare = linkCopies.length > 0 ? 0.5 : 0;
    const linkEventLists: CalendarEvent[][] = [];
    await forEachAsSubtask(
      linkCopies,
      createSubtask(task, 0, parsingShare),
      async (copy, subtask) => {
        linkEventLists.push((await parseLinkCopy(context, copy, subtask)).events);
      },
    );
    const events = linkEventLists.reduce(mergeEventLists, deviceEvents);
    const uncorrected = await runInTimeSlices(
      detectTimetableInSteps(events, new Set(matchKeys)),
      createSubtask(task, parsingShare, 1),
    );
    return { uncorrected, hasEmptyLink: linkEventLists.some(({ length }) => length === 0) };
  });
}

/** Reuses the result of the previous sync if neither `uncorrected` nor a correction has changed. */
async function getCorrectedTimetable(
  { database, timetableSync }: AppContext,
  uncorrected: DetectedTimetable,
): Promise<CorrectedTimetable> {
  const corrections = await getEventCorrections(database);
  const { sourceTimetable: previous } = timetableSync.store.getState();
  if (
    previous?.uncorrected === uncorrected &&
    areCorrectionsEqual(previous.corrections, corrections)
  )
    return { uncorrected, corrections, detected: previous.detected };
  return correctTimetable(uncorrected, corrections);
}

/**
 * Reads the connected device calendars and the stored copies of the timetable links as one
 * timetable. `sourceTimetable` is null if there is no source that can be read.
 */
export async function readConnectedTimetable(
  context: AppContext,
  task: TaskOptions,
): Promise<{ sourceTimetable: SourceTimetable | null; problem: SyncProblem | null }> {
  const { calendars, problem } = await findReadableCalendars(context);
  const linkCopies = await listLinkCopies(context.database, 'timetable');
  if (calendars.length + linkCopies.length === 0) {
    await context.timetableCache.clearResult();
    return { sourceTimetable: null, problem };
  }

  // A student with only links has not granted calendar access.
  const deviceEvents = calendars.length > 0 ? await readCalendarEvents(context, calendars) : [];
  const { uncorrected, hasEmptyLink } = await detectFeed(context, deviceEvents, linkCopies, task);
  const sourceTimetable: SourceTimetable = {
    source: 'calendar',
    calendars,
    isComplete: problem === null && !hasEmptyLink,
    ...(await getCorrectedTimetable(context, uncorrected)),
  };
  return { sourceTimetable, problem };
}
