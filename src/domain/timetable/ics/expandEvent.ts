import { millisecondsInDay, millisecondsInSecond } from 'date-fns/constants';
import ICAL from 'ical.js';

import type { CalendarEvent } from '../calendarEvent';
import type { RecurrenceExpander } from './expandRecurrence';
import { readText } from './icsComponents';
import { createInvalidLineError } from './icsErrors';
import { findRangeOverride, type RangeOverride, shiftTime } from './rangeOverrides';
import type { TimeZoneResolver } from './timeZones';
import { readZonedTimes, toInstant, type ZonedTime } from './zonedTime';

export interface ExpansionContext {
  resolveTimeZone: TimeZoneResolver;
  expandRecurrence: RecurrenceExpander;
  /** By UID, the instants of the occurrences that an event with a RECURRENCE-ID replaces. */
  replacedInstants: ReadonlyMap<string, ReadonlySet<number>>;
  rangeOverrides: ReadonlyMap<string, readonly RangeOverride[]>;
}

const MIN_WALL_TIME = Date.UTC(1971, 0, 1);
const MAX_WALL_TIME = Date.UTC(2100, 0, 1);
const MAX_DURATION_MS = 10 * 366 * millisecondsInDay;
const CANCELLED_STATUS_PATTERN = /^CANCELL?ED$/i;

function readDurationMs(
  event: ICAL.Component,
  start: ZonedTime,
  context: ExpansionContext,
): number {
  const [end] = readZonedTimes(event, 'dtend', context.resolveTimeZone);
  if (end) return start.isDate ? end.wallTime - start.wallTime : toInstant(end) - toInstant(start);
  const duration = readText(event, 'duration');
  if (!duration) return 0;
  try {
    return ICAL.Duration.fromString(duration.toUpperCase()).toSeconds() * millisecondsInSecond;
  } catch (error) {
    throw createInvalidLineError(`DURATION:${duration}`, error);
  }
}

function getEndInstant(start: ZonedTime, durationMs: number): number {
  if (!start.isDate) return toInstant(start) + Math.max(durationMs, 0);
  const dayCount = Math.max(Math.ceil(durationMs / millisecondsInDay), 1);
  return toInstant({ ...start, wallTime: start.wallTime + dayCount * millisecondsInDay });
}

/** An EXDATE that equals no occurrence excludes its day: exporters often write it as midnight. */
function removeExceptions(
  occurrences: ZonedTime[],
  exceptions: ZonedTime[],
  start: ZonedTime,
): ZonedTime[] {
  if (exceptions.length === 0) return occurrences;
  function getDayIndex(time: ZonedTime): number {
    const instant = toInstant(time);
    const wallTime = time.isDate ? time.wallTime : instant + start.timeZone(instant);
    return Math.floor(wallTime / millisecondsInDay);
  }
  const occurrenceInstants = new Set(occurrences.map(toInstant));
  const excludedInstants = new Set(exceptions.map(toInstant));
  const excludedDays = new Set(
    exceptions.filter((time) => !occurrenceInstants.has(toInstant(time))).map(getDayIndex),
  );
  return occurrences.filter(
    (time) => !excludedInstants.has(toInstant(time)) && !excludedDays.has(getDayIndex(time)),
  );
}

function mergeTimes(ruleTimes: ZonedTime[], addedTimes: ZonedTime[]): ZonedTime[] {
  const times = ruleTimes.concat(addedTimes);
  if (times.length === 1) return times;
  return [...new Map(times.map((time) => [toInstant(time), time])).values()];
}

function listStartTimes(
  event: ICAL.Component,
  start: ZonedTime,
  context: ExpansionContext,
): ZonedTime[] {
  if (readText(event, 'recurrence-id')) return [start];
  const rule = readText(event, 'rrule');
  const ruleTimes = rule ? context.expandRecurrence(rule, start) : [start];
  const addedTimes = readZonedTimes(event, 'rdate', context.resolveTimeZone);
  const replacedInstants = context.replacedInstants.get(readText(event, 'uid'));
  const exceptions = readZonedTimes(event, 'exdate', context.resolveTimeZone);
  return removeExceptions(mergeTimes(ruleTimes, addedTimes), exceptions, start).filter(
    (time) => !replacedInstants?.has(toInstant(time)),
  );
}

/** `CalendarEvent` has no categories, yet some exporters give the type or module only there. */
function readNotes(event: ICAL.Component): string {
  const description = readText(event, 'description');
  const categories = readText(event, 'categories');
  return categories ? `${description}\nCategories: ${categories}`.trimStart() : description;
}

function createOccurrenceBuilder(
  event: ICAL.Component,
  start: ZonedTime,
  context: ExpansionContext,
): (time: ZonedTime) => CalendarEvent {
  const title = readText(event, 'summary');
  const sharedFields = {
    id: readText(event, 'uid') || `${start.wallTime}:${title}`,
    title,
    notes: readNotes(event),
    location: readText(event, 'location'),
    isAllDay: start.isDate,
    url: readText(event, 'url') || undefined,
    isCancelled: CANCELLED_STATUS_PATTERN.test(readText(event, 'status')) || undefined,
  };
  const durationMs = Math.min(readDurationMs(event, start, context), MAX_DURATION_MS);
  return (time) => ({
    startsAt: new Date(toInstant(time)),
    endsAt: new Date(getEndInstant(time, durationMs)),
    ...sharedFields,
  });
}

/** Returns the occurrences of one VEVENT: none if it is unscheduled or out of range. */
export function expandEvent(event: ICAL.Component, context: ExpansionContext): CalendarEvent[] {
  const [start] = readZonedTimes(event, 'dtstart', context.resolveTimeZone);
  if (!start || start.wallTime < MIN_WALL_TIME || start.wallTime >= MAX_WALL_TIME) return [];

  const buildOccurrence = createOccurrenceBuilder(event, start, context);
  const overrides = readText(event, 'recurrence-id')
    ? undefined
    : context.rangeOverrides.get(readText(event, 'uid'));
  return listStartTimes(event, start, context).map((time) => {
    const override = overrides && findRangeOverride(overrides, time);
    if (!override) return buildOccurrence(time);
    const buildMovedOccurrence = createOccurrenceBuilder(override.event, override.start, context);
    return buildMovedOccurrence(shiftTime(time, override));
  });
}
