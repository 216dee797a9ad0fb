import { median } from 'd3-array';
import { millisecondsInDay } from 'date-fns/constants';

import { formatDetails } from './formatDetails';
import { listPairedOpenings } from './listPairedOpenings';
import type { PlatformEntry } from './parsePlatformEntry';
import { groupByKey } from '../../collections';
import type { PlatformDeadline } from '../detectedTimetable';

const MAX_COURSE_AGE_MS = 2 * 366 * millisecondsInDay;

function getItemKey({ course, title }: PlatformEntry): string {
  return `${course}\n${title}`;
}

/** Returns the deadlines among the `entries` of one assignment or quiz. */
function selectItemDeadlines(entries: readonly PlatformEntry[]): PlatformEntry[] {
  const dueTimes = new Set(
    entries.filter(({ role }) => role === 'due').map(({ event }) => event.startsAt.getTime()),
  );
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
  const medianTime = median(entries, ({ event }) => event.startsAt.getTime()) ?? 0;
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

function compareStartTimes(first: PlatformEntry, second: PlatformEntry): number {
  return first.event.startsAt.getTime() - second.event.startsAt.getTime();
}

/** Returns the deadlines among `entries`, earliest first. */
export function selectDeadlines(entries: readonly PlatformEntry[]): PlatformDeadline[] {
  const candidates = entries.filter(({ role }) => role !== null).sort(compareStartTimes);
  const openings = new Set(listPairedOpenings(candidates));
  const items = groupByKey(
    candidates.filter((entry) => !openings.has(entry)),
    getItemKey,
  );
  const dueEntries = [...items.values()].flatMap(selectItemDeadlines);
  const extendedEntries = [...groupByKey(dueEntries, ({ title }) => title).values()].flatMap(
    applyExtension,
  );
  return removeCopiedDates(extendedEntries).sort(compareStartTimes).map(toDeadline);
}
