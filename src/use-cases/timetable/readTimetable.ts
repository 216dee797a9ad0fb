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
  type NewSourceTimetable,
} from '@/domain/setup/sourceTimetable';
import type { CalendarEvent, DeviceCalendar } from '@/domain/timetable/calendarEvent';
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

async function detectCorrectedTimetable(
  { database }: AppContext,
  events: readonly CalendarEvent[],
  task?: TaskOptions,
): Promise<CorrectedTimetable> {
  const knownMatchKeys = new Set((await getModuleIdsByMatchKey(database)).keys());
  const uncorrected = await runInTimeSlices(detectTimetableInSteps(events, knownMatchKeys), task);
  return correctTimetable(uncorrected, await getEventCorrections(database));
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

async function readCalendarTimetable(
  context: AppContext,
  calendars: DeviceCalendar[],
  task?: TaskOptions,
): Promise<NewSourceTimetable> {
  const events = await readCalendarEvents(context, calendars);
  return {
    source: 'calendar',
    calendars,
    sourceTexts: calendars.flatMap(({ title, sourceName }) => [title, sourceName]),
    isComplete: calendars.every(({ isSynced }) => isSynced),
    events,
    ...(await detectCorrectedTimetable(context, events, task)),
  };
}

/** Reads a link that is not stored yet. */
export async function readLinkTimetable(
  context: AppContext,
  linkCopy: LinkCopy,
  task?: TaskOptions,
): Promise<NewSourceTimetable> {
  const calendar = await parseLinkCopy(context, linkCopy);
  return {
    source: 'calendar',
    calendars: [],
    sourceTexts: [getLinkHost(linkCopy.url), calendar.name ?? '', ...calendar.sourceHints],
    newLink: { ...linkCopy, calendar },
    isComplete: calendar.events.length > 0,
    events: calendar.events,
    ...(await detectCorrectedTimetable(context, calendar.events, task)),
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
): Promise<NewSourceTimetable> {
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
    ...(await detectCorrectedTimetable(context, events, createSubtask(task, 0.5, 1))),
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
  sourceTimetable: NewSourceTimetable,
): Promise<SetupDraft> {
  return runInTimeSlices(
    createSetupDraft(sourceTimetable, {
      today: toCalendarDate(services.clock.getCurrentTime()),
      regionCode: services.deviceSettings.getRegionCode(),
    }),
  );
}

export async function createDraftFromCalendars(
  context: AppContext,
  calendars: DeviceCalendar[],
  task?: TaskOptions,
): Promise<SetupDraft> {
  return createDraftFromTimetable(context, await readCalendarTimetable(context, calendars, task));
}
