import {
  hasDeadlineShape,
  MEETING_WORDS,
  parseGenericEntry,
  parsePlatformEntry,
  type PlatformEntry,
} from './parsePlatformEntry';
import { selectDeadlines } from './selectDeadlines';
import { groupByKey } from '../../collections';
import {
  type Computation,
  filterInSteps,
  flatMapInSteps,
  mapInSteps,
  scaleProgress,
} from '../../computation';
import type { CalendarEvent } from '../calendarEvent';
import type { PlatformDeadline } from '../detectedTimetable';
import { CLASS_TYPES } from '../vocabulary/classTypes';
import { KIND_KEYWORDS } from '../vocabulary/eventKinds';
import { splitWords } from '../vocabulary/Vocabulary';
import { getWeeklySlotKey } from '../weekIndex';

/** The minimum event count from which a pattern is inferred. */
const MIN_EVENT_COUNT = 3;
const MIN_DISTINCT_TITLE_SHARE = 0.5;

function parseEntries(events: readonly CalendarEvent[]): Computation<PlatformEntry[]> {
  return flatMapInSteps(events, (event) => {
    const entry = !event.isCancelled && parsePlatformEntry(event);
    return entry ? [entry] : [];
  });
}

/** A timetable without end times has the shape of a platform's feed, but its titles repeat. */
function isPlatformFeed(entries: readonly PlatformEntry[]): boolean {
  if (entries.some(({ isCertain }) => isCertain)) return true;
  const instants = entries.filter(({ role, event }) => role !== null && !event.isAllDay);
  const titleCount = new Set(instants.map(({ event }) => event.title)).size;
  return titleCount >= MIN_EVENT_COUNT && titleCount > instants.length * MIN_DISTINCT_TITLE_SHARE;
}

/** Returns the entries of one course that may be classes or exams. Some universities publish both. */
function listTimetableEntries(courseEntries: readonly PlatformEntry[]): PlatformEntry[] {
  const entries = courseEntries.filter(
    ({ role, title }) => role === null && !MEETING_WORDS.hasMatch(splitWords(title)),
  );
  const timedEntries = entries.filter(({ event }) => !hasDeadlineShape(event));
  const weeklySlots = groupByKey(timedEntries, ({ event }) => getWeeklySlotKey(event.startsAt));
  const typedEntries = timedEntries.filter(({ title }) => CLASS_TYPES.hasMatch(splitWords(title)));
  const hasClasses = [typedEntries, ...weeklySlots.values()].some(
    ({ length }) => length >= MIN_EVENT_COUNT,
  );
  if (hasClasses) return entries;
  return entries.filter(({ title }) =>
    KIND_KEYWORDS.findMatches(splitWords(title)).some(({ value }) => value === 'exam'),
  );
}

/** Removes the entries of learning platforms from `events`, except their classes and exams. */
export function* separatePlatformEvents(events: readonly CalendarEvent[]): Computation<{
  timetableEvents: CalendarEvent[];
  platformDeadlines: PlatformDeadline[];
}> {
  const parsedEntries = yield* parseEntries(events);
  const entries = [...groupByKey(parsedEntries, ({ platform }) => platform).values()]
    .filter(isPlatformFeed)
    .flat();
  const removedEvents = new Set(entries.map(({ event }) => event));
  for (const courseEntries of groupByKey(entries, ({ course }) => course).values()) {
    for (const { event } of listTimetableEntries(courseEntries)) removedEvents.delete(event);
    yield;
  }
  return {
    timetableEvents: yield* filterInSteps(events, (event) => !removedEvents.has(event)),
    platformDeadlines: yield* selectDeadlines(entries),
  };
}

/** Returns the deadlines in `events`, which the student has declared to come from a learning platform. */
export function* detectPlatformDeadlines(
  events: readonly CalendarEvent[],
): Computation<PlatformDeadline[]> {
  const entries = yield* scaleProgress(parseEntries(events), 0, 0.5);
  const activeEvents = events.filter(({ isCancelled }) => !isCancelled);
  const parsedEntries = yield* scaleProgress(mapInSteps(activeEvents, parseGenericEntry), 0.5, 1);
  const genericEntries = parsedEntries.filter(({ role }) => role !== null);
  const isKnownPlatform =
    entries.some(({ isCertain }) => isCertain) || entries.length * 2 > genericEntries.length;
  return yield* selectDeadlines(isKnownPlatform ? entries : genericEntries);
}
