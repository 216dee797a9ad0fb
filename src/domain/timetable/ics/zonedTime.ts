import { millisecondsInDay } from 'date-fns/constants';
import type ICAL from 'ical.js';

import { formatLine, readValue } from './icsComponents';
import { createInvalidLineError } from './icsErrors';
import { DEVICE_ZONE, type TimeZone, type TimeZoneResolver, UTC_ZONE } from './timeZones';

export interface ZonedTime {
  /** The clock reading in `timeZone`, encoded as if it were epoch milliseconds in UTC. */
  wallTime: number;
  timeZone: TimeZone;
  isDate: boolean;
}

/** "20261005", "20261005T090000Z", and the irregular "2026-10-05T09:00" and "20261005T90000" */
const DATE_TIME_PATTERN =
  /^(\d{4})-?(\d\d)-?(\d\d)(?:[T ](\d\d?):?([0-5]\d)(?::?([0-5]\d|60)(?:\.\d+)?)?|T)?(Z{0,2}|[+-]\d\d:?\d\d)$/i;
export const DATE_LIST_PROPERTY_NAMES = ['rdate', 'exdate'];
/** "/PT1H" in "20261005T090000/PT1H" */
const PERIOD_END_PATTERN = /\/.*/;
const DIGIT_PATTERN = /\d/;

/** Returns null if `value` is no valid DATE or DATE-TIME. Dates are in the device's zone. */
export function parseZonedTime(
  value: string,
  defaultZone: TimeZone,
  resolveTimeZone: TimeZoneResolver,
): ZonedTime | null {
  const match = DATE_TIME_PATTERN.exec(value.trim());
  if (!match) return null;
  const year = Number(match[1]);
  const monthIndex = Number(match[2]) - 1;
  const day = Number(match[3]);
  const hour = Number(match[4] ?? 0);
  const minute = Number(match[5] ?? 0);
  const second = Number(match[6] ?? 0);
  const isExistingDay = new Date(Date.UTC(year, monthIndex, day)).getUTCMonth() === monthIndex;
  if (!isExistingDay || hour > 24) return null;

  const wallTime = Date.UTC(year, monthIndex, day, hour, minute, second);
  if (match[4] === undefined) return { wallTime, timeZone: DEVICE_ZONE, isDate: true };
  const suffix = match[7];
  if (!suffix) return { wallTime, timeZone: defaultZone, isDate: false };
  const timeZone = DIGIT_PATTERN.test(suffix) ? resolveTimeZone(`UTC${suffix}`) : UTC_ZONE;
  return { wallTime, timeZone, isDate: false };
}

/**
 * Returns the values of every property called `name`. A value without digits, such as the "TBA" of
 * an unscheduled course, is omitted. A PERIOD is read as its start.
 */
export function readZonedTimes(
  event: ICAL.Component,
  name: string,
  resolveTimeZone: TimeZoneResolver,
): ZonedTime[] {
  const times: ZonedTime[] = [];
  for (const property of event.getAllProperties(name)) {
    const timeZoneId = property.getFirstParameter('tzid');
    const timeZone = timeZoneId ? resolveTimeZone(timeZoneId) : DEVICE_ZONE;
    const text = readValue(property);
    const values = DATE_LIST_PROPERTY_NAMES.includes(name) ? text.split(',') : [text];
    for (const value of values) {
      if (!DIGIT_PATTERN.test(value)) continue;
      const time = parseZonedTime(value.replace(PERIOD_END_PATTERN, ''), timeZone, resolveTimeZone);
      if (!time) throw createInvalidLineError(formatLine(property));
      times.push(time);
    }
  }
  return times;
}

/** As RFC 5545 requires, a repeated or skipped clock reading takes the offset before the change. */
export function toInstant({
  wallTime,
  timeZone,
}: Pick<ZonedTime, 'wallTime' | 'timeZone'>): number {
  const earlierOffset = timeZone(wallTime - millisecondsInDay);
  const laterOffset = timeZone(wallTime - earlierOffset);
  const isAfterChange =
    laterOffset !== earlierOffset && timeZone(wallTime - laterOffset) === laterOffset;
  return wallTime - (isAfterChange ? laterOffset : earlierOffset);
}
