import { addMonths, startOfISOWeek } from 'date-fns';

import { listConnectedCalendars } from '@/database/connectedCalendars';
import { toCalendarDate } from '@/domain/calendar/calendarDate';
import {
  type CalendarCandidate,
  rankCalendars,
  scoreCalendar,
} from '@/domain/setup/calendarCandidates';
import { findDeviceCalendar } from '@/domain/setup/connectedCalendar';
import { createSetupDraft, type SetupDraft } from '@/domain/setup/setupDraft';
import type { TimetableSnapshot } from '@/domain/setup/timetableSnapshot';
import type { DeviceCalendar } from '@/domain/timetable/calendarEvent';
import { detectTimetable } from '@/domain/timetable/detectTimetable';
import { MAX_ICS_BYTE_COUNT, parseIcsCalendar } from '@/domain/timetable/ics/parseIcsCalendar';
import { UserFacingError } from '@/domain/UserFacingError';
import type { PickedFile } from '@/services/FilePicker';

import type { AppContext } from '../AppContext';

/** In each direction. It covers the whole current academic year on any day of it. */
const READ_RANGE_MONTHS = 12;

export async function readCalendarSnapshot(
  { services }: AppContext,
  calendars: DeviceCalendar[],
): Promise<TimetableSnapshot> {
  const now = services.clock.getCurrentTime();
  const events = await services.calendar.listEvents(
    calendars.map(({ id }) => id),
    {
      start: startOfISOWeek(addMonths(now, -READ_RANGE_MONTHS)),
      end: startOfISOWeek(addMonths(now, READ_RANGE_MONTHS)),
    },
  );
  return {
    source: 'calendar',
    calendars,
    sourceTexts: calendars.flatMap(({ title, sourceName }) => [title, sourceName]),
    isComplete: calendars.every(({ isSynced }) => isSynced),
    events,
    detected: detectTimetable(events),
  };
}

export async function readFileSnapshot(
  { services }: AppContext,
  file: PickedFile,
): Promise<TimetableSnapshot> {
  if (file.byteCount > MAX_ICS_BYTE_COUNT) {
    throw new UserFacingError(
      `file.byteCount must be at most ${MAX_ICS_BYTE_COUNT}, received ${file.byteCount}`,
      { userMessage: 'That file is over 20 MB. Export just your timetable and try again.' },
    );
  }
  const { name, sourceHints, events } = parseIcsCalendar(
    await services.fileStorage.readText(file.path),
  );
  return {
    source: 'file',
    calendars: [],
    sourceTexts: [file.fileName, name ?? '', ...sourceHints],
    isComplete: true,
    events,
    detected: detectTimetable(events),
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
    const { detected } = await readCalendarSnapshot(context, [calendar]);
    scoredCalendars.push(scoreCalendar(calendar, detected.modules));
  }
  const candidates = rankCalendars(scoredCalendars);

  const connectedIds = (await listConnectedCalendars(database)).flatMap(
    (connected) => findDeviceCalendar(calendars, connected)?.id ?? [],
  );
  const likelyIds = candidates[0]?.classCount ? [candidates[0].calendar.id] : [];
  return { hasAccess, candidates, defaultIds: connectedIds.length > 0 ? connectedIds : likelyIds };
}

export function createDraftFromSnapshot(
  { services }: AppContext,
  snapshot: TimetableSnapshot,
): SetupDraft {
  return createSetupDraft(snapshot, {
    today: toCalendarDate(services.clock.getCurrentTime()),
    regionCode: services.deviceSettings.getRegionCode(),
  });
}

export async function createDraftFromCalendars(
  context: AppContext,
  calendars: DeviceCalendar[],
): Promise<SetupDraft> {
  return createDraftFromSnapshot(context, await readCalendarSnapshot(context, calendars));
}
