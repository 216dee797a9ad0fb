import { bisector, sort } from 'd3-array';
import type ICAL from 'ical.js';

import { readText } from './icsComponents';
import type { TimeZoneResolver } from './timeZones';
import { readZonedTimes, toInstant, type ZonedTime } from './zonedTime';
import { groupByKey } from '../../collections';

/** An event whose RECURRENCE-ID has RANGE=THISANDFUTURE, which also changes the later occurrences. */
export interface RangeOverride {
  event: ICAL.Component;
  start: ZonedTime;
  replacedInstant: number;
}

const overrideBisector = bisector(({ replacedInstant }: RangeOverride) => replacedInstant);

/** Returns the overrides among `events` by UID, in the order of the occurrences that they replace. */
export function indexRangeOverrides(
  events: readonly ICAL.Component[],
  resolveTimeZone: TimeZoneResolver,
): Map<string, RangeOverride[]> {
  const overrides = events.flatMap((event) => {
    const range = event.getFirstProperty('recurrence-id')?.getFirstParameter('range');
    if (range !== 'THISANDFUTURE') return [];
    const [replacedTime] = readZonedTimes(event, 'recurrence-id', resolveTimeZone);
    if (!replacedTime) return [];
    const [start = replacedTime] = readZonedTimes(event, 'dtstart', resolveTimeZone);
    return { event, start, replacedInstant: toInstant(replacedTime) };
  });
  return groupByKey(
    sort(overrides, ({ replacedInstant }) => replacedInstant),
    ({ event }) => readText(event, 'uid'),
  );
}

/** Returns the last of the sorted `overrides` that replaces an occurrence before `time`. */
export function findRangeOverride(
  overrides: readonly RangeOverride[],
  time: ZonedTime,
): RangeOverride | undefined {
  return overrides[overrideBisector.left(overrides, toInstant(time)) - 1];
}

/** Moves `time` as `override` moved its own occurrence, by the clock and not by elapsed time. */
export function shiftTime(time: ZonedTime, { start, replacedInstant }: RangeOverride): ZonedTime {
  const toWallTime = (instant: number): number => instant + time.timeZone(instant);
  const offsetMs = toWallTime(toInstant(start)) - toWallTime(replacedInstant);
  return { ...time, wallTime: time.wallTime + offsetMs };
}
