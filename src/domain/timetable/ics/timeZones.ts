import { millisecondsInDay, millisecondsInMinute, millisecondsInSecond } from 'date-fns/constants';
import ICAL from 'ical.js';
import { findIana } from 'windows-iana';

import { memoizeByKey } from '../memoizeByKey';
import { formatLine, readText, readValue } from './icsComponents';
import { createInvalidLineError, createLimitError } from './icsErrors';

/** Returns the offset from UTC at an instant. Both are in milliseconds. */
export type TimeZone = (instant: number) => number;
export type TimeZoneResolver = (timeZoneId: string) => TimeZone;

export const UTC_ZONE: TimeZone = () => 0;
export const DEVICE_ZONE: TimeZone = (instant) =>
  -new Date(instant).getTimezoneOffset() * millisecondsInMinute;

/** "Europe/Paris" in "/mozilla.org/20050126_1/Europe/Paris" */
const IANA_SUFFIX_PATTERN =
  /(Africa|America|Asia|Atlantic|Australia|Europe|Indian|Pacific)\/[\w/-]+$/;
/** "UTC+8", "GMT+05:30" */
const FIXED_OFFSET_PATTERN = /^(?:UTC|GMT) ?([+-])(\d\d?):?(\d\d)?$/;
/** One part of a daylight-saving rule. ical.js may never finish expanding any other. */
const TRANSITION_RULE_PART_PATTERN =
  /^(FREQ=YEARLY|INTERVAL=1|BYMONTH=\d\d?|BYDAY=[+-]?[1-4][A-Z]{2}|(UNTIL|COUNT|WKST)=\w+)$/;
const MAX_TRANSITION_RULE_COUNT = 50;
const MAX_TIME_ZONE_COUNT = 100;

/** `tzOffset` of @date-fns/tz needs the `longOffset` format, for which Hermes needs a polyfill. */
function createIanaZone(timeZone: string): TimeZone | null {
  let formatter: Intl.DateTimeFormat;
  try {
    formatter = new Intl.DateTimeFormat('en-US', {
      timeZone,
      hour12: false,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
    });
  } catch {
    // The constructor is the only test of whether the engine knows `timeZone`.
    return null;
  }
  return (instant) => {
    const numbers = formatter.format(instant).match(/\d+/g)?.map(Number) ?? [];
    const [month = 1, day = 1, year = 0, hour = 0, minute = 0] = numbers;
    const minuteStart = Math.floor(instant / millisecondsInMinute) * millisecondsInMinute;
    return Date.UTC(year, month - 1, day, hour % 24, minute) - minuteStart;
  };
}

function createFixedZone(timeZoneId: string): TimeZone | null {
  const [, sign, hours, minutes = '0'] = FIXED_OFFSET_PATTERN.exec(timeZoneId) ?? [];
  if (!sign) return null;
  const offset = (Number(hours) * 60 + Number(minutes)) * millisecondsInMinute;
  return () => (sign === '-' ? -offset : offset);
}

export function toFloatingTime(wallTime: number): ICAL.Time {
  const time = ICAL.Time.fromJSDate(new Date(wallTime), true);
  time.zone = ICAL.Timezone.localTimezone;
  return time;
}

function createDefinedZone(timeZoneId: string, component: ICAL.Component): TimeZone {
  let definition: ICAL.Timezone | undefined;
  function getWallTimeOffset(wallTime: number): number {
    try {
      // `component` holds text values. Parsing it on its own gives them their types.
      definition ??= new ICAL.Timezone(ICAL.Component.fromString(component.toString()));
      return definition.utcOffset(toFloatingTime(wallTime)) * millisecondsInSecond;
    } catch (error) {
      throw createInvalidLineError(`TZID:${timeZoneId}`, error);
    }
  }
  return (instant) => getWallTimeOffset(instant + getWallTimeOffset(instant));
}

/** Offset lookups are slow, and an offset changes on only two days of a year. */
function cacheOffsetsByDay(timeZone: TimeZone): TimeZone {
  const getDayOffset = memoizeByKey((dayIndex: number) => timeZone(dayIndex * millisecondsInDay));
  return (instant) => {
    const dayIndex = Math.floor(instant / millisecondsInDay);
    const offset = getDayOffset(dayIndex);
    return offset === getDayOffset(dayIndex + 1) ? offset : timeZone(instant);
  };
}

/**
 * Resolves a TZID as a Windows or IANA name, else by its VTIMEZONE in `definitions`, else as the
 * device's zone. Names come first because exporters embed outdated and partial definitions.
 */
export function createTimeZoneResolver(definitions: readonly ICAL.Component[]): TimeZoneResolver {
  const definitionsById = new Map(
    definitions.map((component) => [readText(component, 'tzid'), component]),
  );
  let ruleCount = 0;
  let timeZoneCount = 0;

  function findDefinedZone(timeZoneId: string): TimeZone | null {
    const component = definitionsById.get(timeZoneId);
    if (!component) return null;
    const observances = component.getAllSubcomponents();
    for (const rule of observances.flatMap((observance) => observance.getAllProperties('rrule'))) {
      const parts = readValue(rule).split(';').filter(Boolean);
      if (!parts.every((part) => TRANSITION_RULE_PART_PATTERN.test(part))) {
        throw createInvalidLineError(formatLine(rule));
      }
      ruleCount += 1;
    }
    if (ruleCount > MAX_TRANSITION_RULE_COUNT) {
      throw createLimitError(
        `VTIMEZONE rule count exceeds ${MAX_TRANSITION_RULE_COUNT}`,
        `defines more than ${MAX_TRANSITION_RULE_COUNT} clock changes`,
      );
    }
    return createDefinedZone(timeZoneId, component);
  }

  return memoizeByKey((timeZoneId: string) => {
    timeZoneCount += 1;
    if (timeZoneCount > MAX_TIME_ZONE_COUNT) {
      throw createLimitError(
        `TZID count exceeds ${MAX_TIME_ZONE_COUNT}`,
        `uses more than ${MAX_TIME_ZONE_COUNT} time zones`,
      );
    }
    const ianaName = findIana(timeZoneId, '001')[0] ?? IANA_SUFFIX_PATTERN.exec(timeZoneId)?.[0];
    const timeZone =
      createFixedZone(timeZoneId) ??
      createIanaZone(ianaName ?? timeZoneId) ??
      findDefinedZone(timeZoneId);
    return timeZone ? cacheOffsetsByDay(timeZone) : DEVICE_ZONE;
  });
}
