import { median } from 'd3-array';
import { millisecondsInDay } from 'date-fns/constants';

import { formatDetails } from './formatDetails';
import { listPairedOpenings } from './listPairedOpenings';
import type { PlatformEntry } from './parsePlatformEntry';
import {
  type Computation,
  flatMapInSteps,
  groupInSteps,
  mapInSteps,
  sortInSteps,
} from '../../computation';
import type { PlatformDeadline } from '../detectedTimetable';

const MAX_COURSE_AGE_MS = 2 * 366 * millisecondsInDay;

function getStartTime({ event }: PlatformEntry): number {
  return event.startsAt.getTime();
}

function getItemKey({ course, title }: PlatformEntry): string {
  return `${course}\n${title}`;
}

/** Returns the deadlines among the `entries` of one assignment or quiz. */
function selectItemDeadlines(entries: readonly PlatformEntry[]): PlatformEntry[] {
  const dueTimes = new Set(entries.filter(({ role }) => role === 'due').map(getStartTime));
  return entries.filter(({ role, event }) => {
    if (role === 'closing') return dueTimes.size === 0;
    return role === 'completion' ? !dueTimes.has(event.startsAt.getTime()) : role === 'due';
  });
}

/** A Moodle extension is a later entry with no course. It replaces the only entry with its title. */
function applyExtension(entries: PlatformEntry[]): PlatformEntry[] {
  const original = entries.find(({ course }) => course !== null);
  const extension = entries.find(
    ({ platform, course }) => platform === 'moodle' && course === null,
  );
  if (entries.length !== 2 || !original || !extension) return entries;
  if (extension.event.startsAt <= original.event.startsAt) return entries;
  return [{ ...extension, course: original.course, itemId: original.event.id }];
}

/** A copied Brightspace course keeps the dates of earlier years. */
function removeCopiedDates(entries: PlatformEntry[]): PlatformEntry[] {
  const medianTime = median(entries, getStartTime) ?? 0;
  return entries.filter(
    ({ platform, event }) =>
      platform !== 'brightspace' || medianTime - event.startsAt.getTime() < MAX_COURSE_AGE_MS,
  );
}

function toDeadline({
  event,
  platform,
  title,
  course,
  itemId,
  url = event.url,
}: PlatformEntry): PlatformDeadline {
  const { id, startsAt, endsAt, isAllDay, notes } = event;
  return {
    eventId: id,
    itemId: itemId ?? id,
    platform,
    title,
    module: course === null ? null : { matchKey: `course:${course}`, code: null, title: course },
    location: null,
    startsAt,
    endsAt,
    isAllDay,
    url: url?.startsWith('https://') ? url : null,
    details: formatDetails(notes),
  };
}

/** Returns the deadlines among `entries`, earliest first. */
export function* selectDeadlines(
  entries: readonly PlatformEntry[],
): Computation<PlatformDeadline[]> {
  const candidates = yield* sortInSteps(
    entries.filter(({ role }) => role !== null),
    getStartTime,
  );
  const openings = new Set(yield* listPairedOpenings(candidates));
  const items = yield* groupInSteps(
    candidates.filter((entry) => !openings.has(entry)),
    getItemKey,
  );
  const dueEntries = yield* flatMapInSteps([...items.values()], selectItemDeadlines);
  const entriesByTitle = yield* groupInSteps(dueEntries, ({ title }) => title);
  const extendedEntries = yield* flatMapInSteps([...entriesByTitle.values()], applyExtension);
  const sortedEntries = yield* sortInSteps(removeCopiedDates(extendedEntries), getStartTime);
  return yield* mapInSteps(sortedEntries, toDeadline);
}
