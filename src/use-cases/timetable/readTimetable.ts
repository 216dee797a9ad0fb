import { listConnectedCalendars } from '@/database/connectedCalendars';
import { getEventCorrections } from '@/database/eventCorrections';
import { getModuleIdsByMatchKey } from '@/database/moduleMatchKeys';
import { toCalendarDate } from '@/domain/calendar/calendarDate';
import { getCalendarReadRange } from '@/domain/calendar/getCalendarReadRange';
import type { LinkCopy } from '@/domain/calendar-links/calendarLink';
import { getLinkHost } from '@/domain/calendar-links/linkUrl';
import {
  type CalendarCandidate,
  rankCalendars,
  scoreCalendar,
} from '@/domain/setup/calendarCandidates';
import { findDeviceCalendar } from '@/domain/setup/connectedCalendar';
import { createSetupDraft, type SetupDraft } from '@/domain/setup/setupDraft';
import {
  type CorrectedTimetable,
  correctTimetable,
  type SourceTimetable,
} from '@/domain/setup/sourceTimetable';
import {
  areEventListsEqual,
  type CalendarEvent,
  type DeviceCalendar,
  mergeEventLists,
} from '@/domain/timetable/calendarEvent';
import { areCorrectionsEqual } from '@/domain/timetable/corrections/eventGroups';
import type { DetectedTimetable } from '@/domain/timetable/detectedTimetable';
import { detectTimetableInSteps } from '@/domain/timetable/detection/detectTimetable';
import {
  type IcsCalendar,
  MAX_ICS_BYTE_COUNT,
  parseIcsCalendarInSteps,
} from '@/domain/timetable/ics/parseIcsCalendar';
import { UserFacingError } from '@/domain/UserFacingError';
import type { PickedFile } from '@/services/FilePicker';

import type { AppContext } from '../AppContext';
import { parseLinkCopy } from '../calendar-links/parseLinkCopy';
import { createSubtask, runInTimeSlices, type TaskOptions } from '../runInTimeSlices';

/** Most foreground syncs read the same events as the last one, and reuse its result. */
async function getDetectedTimetable(
  context: AppContext,
  events: readonly CalendarEvent[],
  task?: TaskOptions,
): Promise<DetectedTimetable> {
  const { sourceTimetable } = context.timetableSync.store.getState();
  if (sourceTimetable && areEventListsEqual(sourceTimetable.events, events))
    return sourceTimetable.uncorrected;
  const moduleIds = await getModuleIdsByMatchKey(context.database);
  return runInTimeSlices(detectTimetableInSteps(events, new Set(moduleIds.keys())), task);
}

async function getCorrectedTimetable(
  context: AppContext,
  events: readonly CalendarEvent[],
  task?: TaskOptions,
): Promise<CorrectedTimetable> {
  const uncorrected = await getDetectedTimetable(context, events, task);
  const corrections = await getEventCorrections(context.database);
  const { sourceTimetable: previous } = context.timetableSync.store.getState();
  if (
    previous?.uncorrected === uncorrected &&
    areCorrectionsEqual(previous.corrections, corrections)
  )
    return { uncorrected, corrections, detected: previous.detected };
  return correctTimetable(uncorrected, corrections);
}

export function readCalendarEvents(
  { services }: AppContext,
  calendars: readonly DeviceCalendar[],
): Promise<CalendarEvent[]> {
  const now = services.clock.getCurrentTime();
  return services.calendar.listEvents(
    calendars.map(({ id }) => id),
    getCalendarReadRange(now),
  );
}

export async function readCalendarTimetable(
  context: AppContext,
  calendars: DeviceCalendar[],
  linkedCalendars: readonly IcsCalendar[] = [],
  task?: TaskOptions,
): Promise<SourceTimetable> {
  // A student with only links has not granted calendar access.
  const deviceEvents = calendars.length > 0 ? await readCalendarEvents(context, calendars) : [];
  const linkEventLists = linkedCalendars.map((calendar) => calendar.events);
  const events = linkEventLists.reduce(mergeEventLists, deviceEvents);
  return {
    source: 'calendar',
    calendars,
    sourceTexts: calendars.flatMap(({ title, sourceName }) => [title, sourceName]),
    // Some servers answer an expired link with an empty calendar.
    isComplete:
      calendars.every(({ isSynced }) => isSynced) &&
      linkEventLists.every(({ length }) => length > 0),
    events,
    ...(await getCorrectedTimetable(context, events, task)),
  };
}

/** Reads a link that is not stored yet. */
export async function readLinkTimetable(
  context: AppContext,
  linkCopy: LinkCopy,
  task?: TaskOptions,
): Promise<SourceTimetable> {
  const calendar = await parseLinkCopy(context, linkCopy);
  return {
    ...(await readCalendarTimetable(context, [], [calendar], task)),
    sourceTexts: [getLinkHost(linkCopy.url), calendar.name ?? '', ...calendar.sourceHints],
    newLink: { ...linkCopy, calendar },
  };
}

export async function readIcsFile(
  { services }: AppContext,
  file: PickedFile,
  task?: TaskOptions,
): Promise<IcsCalendar> {
  if (file.byteCount > MAX_ICS_BYTE_COUNT) {
    throw new UserFacingError(
      `file.byteCount must be at most ${MAX_ICS_BYTE_COUNT}, received ${file.byteCount}`,
      { userMessage: 'That file is over 20 MB. Export just your timetable and try again.' },
    );
  }
  const text = await services.fileStorage.readText(file.path);
  return runInTimeSlices(parseIcsCalendarInSteps(text), task);
}

export async function readFileTimetable(
  context: AppContext,
  file: PickedFile,
  task: TaskOptions = {},
): Promise<SourceTimetable> {
  const { name, sourceHints, events } = await readIcsFile(
    context,
    file,
    createSubtask(task, 0, 0.5),
  );
  return {
    source: 'file',
    calendars: [],
    sourceTexts: [file.fileName, name ?? '', ...sourceHints],
    isComplete: true,
    events,
    ...(await getCorrectedTimetable(context, events, createSubtask(task, 0.5, 1))),
  };
}

interface CalendarChoices {
  hasAccess: boolean;
  /** The likely timetable comes first. */
  candidates: CalendarCandidate[];
  /** The connected calendars, otherwise the likely timetable. */
  defaultIds: string[];
}

export async function getCalendarChoices(context: AppContext): Promise<CalendarChoices> {
  const { database, services } = context;
  const hasAccess = (await services.calendar.getPermissionStatus()) === 'granted';
  const calendars = hasAccess ? await services.calendar.listCalendars() : [];
  const scoredCalendars: CalendarCandidate[] = [];
  for (const calendar of calendars) {
    const { detected } = await readCalendarTimetable(context, [calendar]);
    scoredCalendars.push(scoreCalendar(calendar, detected.modules));
  }
  const candidates = rankCalendars(scoredCalendars);

  const connectedIds = (await listConnectedCalendars(database)).flatMap(
    (connected) => findDeviceCalendar(calendars, connected)?.id ?? [],
  );
  const likelyIds = candidates[0]?.classCount ? [candidates[0].calendar.id] : [];
  return { hasAccess, candidates, defaultIds: connectedIds.length > 0 ? connectedIds : likelyIds };
}

export function createDraftFromTimetable(
  { services }: AppContext,
  sourceTimetable: SourceTimetable,
): SetupDraft {
  return createSetupDraft(sourceTimetable, {
    today: toCalendarDate(services.clock.getCurrentTime()),
    regionCode: services.deviceSettings.getRegionCode(),
  });
}

export async function createDraftFromCalendars(
  context: AppContext,
  calendars: DeviceCalendar[],
  task?: TaskOptions,
): Promise<SetupDraft> {
  return createDraftFromTimetable(
    context,
    await readCalendarTimetable(context, calendars, [], task),
  );
}
