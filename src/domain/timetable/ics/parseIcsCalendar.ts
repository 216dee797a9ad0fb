import { sumValues } from '../../collections';
import type { CalendarEvent } from '../calendarEvent';
import { expandEvent, type ExpansionContext } from './expandEvent';
import { createRecurrenceExpander } from './expandRecurrence';
import { createLimitError } from './icsErrors';
import { type ContentLine, readIcsComponents, readText } from './readIcsComponents';
import { createTimeZoneResolver, type TimeZoneResolver } from './timeZones';
import { DATE_LIST_PROPERTY_NAMES, readZonedTimes, toInstant } from './zonedTime';

export const MAX_ICS_BYTE_COUNT = 20 * 1024 * 1024;
const MAX_OCCURRENCE_COUNT = 50_000;
const MAX_HOST_COUNT = 10;
const MAX_HOST_EVENT_COUNT = 1000;
const MAX_ADDRESS_LENGTH = 300;
const ADDRESS_PROPERTY_NAMES = new Set(['UID', 'URL', 'SOURCE', 'ORGANIZER']);
/** "example.ac.uk" in "123@example.ac.uk" or "https://example.ac.uk/timetable" */
const HOST_PATTERN = /(?:@|\/\/)((?:[a-z\d-]+\.)+[a-z]{2,})/i;

export interface IcsCalendar {
  name: string | null;
  /** The exporter's PRODID, the calendar's description, and host names in UIDs and URLs. */
  sourceHints: string[];
  /** In start order. */
  events: CalendarEvent[];
}

function listHosts(lines: readonly ContentLine[]): string[] {
  const hosts = lines
    .filter(({ name }) => ADDRESS_PROPERTY_NAMES.has(name))
    .flatMap(
      ({ value }) =>
        HOST_PATTERN.exec(value.slice(0, MAX_ADDRESS_LENGTH))?.[1]?.toLowerCase() ?? [],
    );
  return [...new Set(hosts)].slice(0, MAX_HOST_COUNT);
}

function assertOccurrenceCount(count: number): void {
  if (count <= MAX_OCCURRENCE_COUNT) return;
  throw createLimitError(
    `Occurrence count exceeds ${MAX_OCCURRENCE_COUNT}`,
    'has more than 50,000 events',
  );
}

/** Counts the RDATE and EXDATE values without parsing them. One line can hold millions. */
function countListedDates(lines: readonly ContentLine[]): number {
  const listLines = lines.filter(({ name }) => DATE_LIST_PROPERTY_NAMES.includes(name));
  return sumValues(listLines.map(({ value }) => value.split(',', MAX_OCCURRENCE_COUNT + 1).length));
}

function indexReplacedInstants(
  events: readonly ContentLine[][],
  resolveTimeZone: TimeZoneResolver,
): Map<string, Set<number>> {
  const instantsByUid = new Map<string, Set<number>>();
  for (const lines of events) {
    const [replacedTime] = readZonedTimes(lines, 'RECURRENCE-ID', resolveTimeZone);
    if (!replacedTime) continue;
    const uid = readText(lines, 'UID');
    const instants = instantsByUid.get(uid) ?? new Set();
    instantsByUid.set(uid, instants.add(toInstant(replacedTime)));
  }
  return instantsByUid;
}

/**
 * Reads an iCalendar file and expands its recurrences. Floating times and dates are in the device's
 * time zone. Throws `UserFacingError` if `text` is invalid or exceeds a limit.
 */
export function parseIcsCalendar(text: string): IcsCalendar {
  if (text.length > MAX_ICS_BYTE_COUNT) {
    throw createLimitError(
      `text length must be at most ${MAX_ICS_BYTE_COUNT}, received ${text.length}`,
      'is larger than 20 MB',
    );
  }
  const { calendarLines, events: eventComponents, timeZones } = readIcsComponents(text);
  assertOccurrenceCount(sumValues(eventComponents.map(countListedDates)));
  const resolveTimeZone = createTimeZoneResolver(timeZones);
  const context: ExpansionContext = {
    resolveTimeZone,
    expandRecurrence: createRecurrenceExpander(resolveTimeZone),
    replacedInstants: indexReplacedInstants(eventComponents, resolveTimeZone),
  };

  let occurrenceCount = 0;
  const events = eventComponents.flatMap((lines) => {
    const occurrences = expandEvent(lines, context);
    occurrenceCount += occurrences.length;
    assertOccurrenceCount(occurrenceCount);
    return occurrences;
  });

  return {
    name: readText(calendarLines, 'X-WR-CALNAME') || readText(calendarLines, 'NAME') || null,
    sourceHints: [
      readText(calendarLines, 'PRODID'),
      readText(calendarLines, 'X-WR-CALDESC'),
      ...listHosts([calendarLines, ...eventComponents.slice(0, MAX_HOST_EVENT_COUNT)].flat()),
    ].filter(Boolean),
    events: events.sort((left, right) => left.startsAt.getTime() - right.startsAt.getTime()),
  };
}
