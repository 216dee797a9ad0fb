import { sum } from 'd3-array';
import type ICAL from 'ical.js';

import {
  type Computation,
  filterInSteps,
  forEachInSteps,
  mapInSteps,
  runToCompletion,
  scaleProgress,
  sortInSteps,
} from '../../computation';
import type { CalendarEvent } from '../calendarEvent';
import { expandEvent, type ExpansionContext } from './expandEvent';
import { createRecurrenceExpander } from './expandRecurrence';
import { parseComponents, readText, readValue } from './icsComponents';
import { createLimitError } from './icsErrors';
import { indexRangeOverrides } from './rangeOverrides';
import { removeSupersededEvents } from './removeSupersededEvents';
import { createTimeZoneResolver, type TimeZoneResolver } from './timeZones';
import { DATE_LIST_PROPERTY_NAMES, readZonedTimes, toInstant } from './zonedTime';

export const MAX_ICS_BYTE_COUNT = 20 * 1024 * 1024;
const MAX_OCCURRENCE_COUNT = 50_000;
const MAX_HOST_COUNT = 10;
const MAX_HOST_EVENT_COUNT = 1000;
const MAX_ADDRESS_LENGTH = 300;
const ADDRESS_PROPERTY_NAMES = new Set(['uid', 'url', 'source', 'organizer']);
/** "example.ac.uk" in "123@example.ac.uk" or "https://example.ac.uk/timetable" */
const HOST_PATTERN = /(?:@|\/\/)((?:[a-z\d-]+\.)+[a-z]{2,})/i;

export interface IcsCalendar {
  name: string | null;
  /** The exporter's PRODID, the calendar's description, and host names in UIDs and URLs. */
  sourceHints: string[];
  /** In start order. */
  events: CalendarEvent[];
}

function listHosts(components: readonly ICAL.Component[]): string[] {
  const hosts = components
    .flatMap((component) => component.getAllProperties())
    .filter(({ name }) => ADDRESS_PROPERTY_NAMES.has(name))
    .flatMap(
      (property) =>
        HOST_PATTERN.exec(readValue(property).slice(0, MAX_ADDRESS_LENGTH))?.[1]?.toLowerCase() ??
        [],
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
function countListedDates(event: ICAL.Component): number {
  const lists = DATE_LIST_PROPERTY_NAMES.flatMap((name) => event.getAllProperties(name));
  return sum(lists.map((list) => readValue(list).split(',', MAX_OCCURRENCE_COUNT + 1).length));
}

function indexReplacedInstants(
  events: readonly ICAL.Component[],
  resolveTimeZone: TimeZoneResolver,
): Map<string, Set<number>> {
  const instantsByUid = new Map<string, Set<number>>();
  for (const event of events) {
    const [replacedTime] = readZonedTimes(event, 'recurrence-id', resolveTimeZone);
    if (!replacedTime) continue;
    const uid = readText(event, 'uid');
    const instants = instantsByUid.get(uid) ?? new Set();
    instantsByUid.set(uid, instants.add(toInstant(replacedTime)));
  }
  return instantsByUid;
}

function* createExpansionContext(
  events: readonly ICAL.Component[],
  resolveTimeZone: TimeZoneResolver,
): Computation<ExpansionContext> {
  const overrides = yield* filterInSteps(events, (event) => event.hasProperty('recurrence-id'));
  return {
    resolveTimeZone,
    expandRecurrence: createRecurrenceExpander(resolveTimeZone),
    replacedInstants: indexReplacedInstants(overrides, resolveTimeZone),
    rangeOverrides: indexRangeOverrides(overrides, resolveTimeZone),
  };
}

function* expandEvents(
  events: readonly ICAL.Component[],
  resolveTimeZone: TimeZoneResolver,
): Computation<CalendarEvent[]> {
  const listedDateCounts = yield* scaleProgress(mapInSteps(events, countListedDates), 0, 0.1);
  assertOccurrenceCount(sum(listedDateCounts));
  const context = yield* scaleProgress(createExpansionContext(events, resolveTimeZone), 0.1, 0.15);

  const occurrences: CalendarEvent[] = [];
  function addOccurrences(event: ICAL.Component): void {
    for (const occurrence of expandEvent(event, context)) occurrences.push(occurrence);
    assertOccurrenceCount(occurrences.length);
  }
  yield* scaleProgress(forEachInSteps(events, addOccurrences), 0.15, 1);
  return occurrences;
}

/**
 * Reads an iCalendar file and expands its recurrences. Floating times and dates are in the device's
 * time zone. Throws `UserFacingError` if `text` is invalid or exceeds a limit.
 */
export function* parseIcsCalendarInSteps(text: string): Computation<IcsCalendar> {
  if (text.length > MAX_ICS_BYTE_COUNT) {
    throw createLimitError(
      `text length must be at most ${MAX_ICS_BYTE_COUNT}, received ${text.length}`,
      'is larger than 20 MB',
    );
  }
  const { calendar, timeZones, events } = yield* scaleProgress(parseComponents(text), 0, 0.4);
  const resolveTimeZone = createTimeZoneResolver(timeZones);
  const currentEvents = yield* scaleProgress(
    removeSupersededEvents(events, resolveTimeZone),
    0.4,
    0.5,
  );
  const occurrences = yield* scaleProgress(expandEvents(currentEvents, resolveTimeZone), 0.5, 1);

  return {
    name: readText(calendar, 'x-wr-calname') || readText(calendar, 'name') || null,
    sourceHints: [
      readText(calendar, 'prodid'),
      readText(calendar, 'x-wr-caldesc'),
      ...listHosts([calendar, ...currentEvents.slice(0, MAX_HOST_EVENT_COUNT)]),
    ].filter(Boolean),
    events: yield* sortInSteps(occurrences, ({ startsAt }) => startsAt.getTime()),
  };
}

/** The blocking form, for scripts and tests. */
export function parseIcsCalendar(text: string): IcsCalendar {
  return runToCompletion(parseIcsCalendarInSteps(text));
}
