import { millisecondsInDay } from 'date-fns/constants';
import ICAL from 'ical.js';

import { createInvalidLineError, createLimitError } from './icsErrors';
import { type TimeZoneResolver, toFloatingTime } from './timeZones';
import { parseZonedTime, toInstant, type ZonedTime } from './zonedTime';

/** Returns the occurrences of the RRULE value `rule` for an event that begins at `start`. */
export type RecurrenceExpander = (rule: string, start: ZonedTime) => ZonedTime[];
type RuleParts = Map<string, string>;

interface Frequency {
  /** With a longer INTERVAL the second occurrence is over a year away, and is not read. */
  maxInterval: number;
  /** The parts that add occurrences. ical.js receives only these. */
  expandingParts: string[];
  /** ical.js tests every day against every BYDAY value, and each test counts as a step. */
  scansDays: boolean;
}

const FREQUENCIES = new Map<string, Frequency>([
  ['DAILY', { maxInterval: 366, expandingParts: [], scansDays: false }],
  ['WEEKLY', { maxInterval: 52, expandingParts: ['BYDAY'], scansDays: false }],
  [
    'MONTHLY',
    { maxInterval: 12, expandingParts: ['BYDAY', 'BYMONTHDAY', 'BYSETPOS'], scansDays: true },
  ],
  [
    'YEARLY',
    {
      maxInterval: 1,
      expandingParts: ['BYDAY', 'BYMONTHDAY', 'BYSETPOS', 'BYMONTH', 'BYYEARDAY'],
      scansDays: true,
    },
  ],
]);
const SHARED_PARTS = ['FREQ', 'INTERVAL', 'WKST', 'BYHOUR', 'BYMINUTE'];
const SUB_DAILY_FREQUENCIES = ['SECONDLY', 'MINUTELY', 'HOURLY'];
const WEEKDAY_CODES = ['SU', 'MO', 'TU', 'WE', 'TH', 'FR', 'SA'];

const OPEN_SERIES_DAY_COUNT = 366;
const MAX_SERIES_DAY_COUNT = 4 * 366;
const MAX_RULE_LENGTH = 300;
const MAX_STEP_COUNT = 100_000;
const RULE_STEP_COUNT = 10;
/** ical.js scans 28 years before it abandons a rule that no day matches. */
const FAILED_SCAN_DAY_COUNT = 28 * 366;

/** Tolerates spaces, lower case and empty parts: "freq=weekly;BYDAY=MO ,WE,;COUNT=;" */
function parseRuleParts(rule: string): RuleParts {
  const parts: RuleParts = new Map();
  for (const part of rule
    .toUpperCase()
    .replace(/[\s\\]|RRULE:/g, '')
    .split(';')) {
    const [name, value] = part.split('=');
    if (name && value) parts.set(name, value.split(',').filter(Boolean).join(','));
  }
  return parts;
}

/** Applies the parts that remove occurrences. ical.js never returns if they remove them all. */
function matchesLimitingParts(wallTime: number, parts: RuleParts, frequency: Frequency): boolean {
  const date = new Date(wallTime);
  const day = date.getUTCDate();
  const month = date.getUTCMonth() + 1;
  const dayFromEnd = day - ICAL.Time.daysInMonth(month, date.getUTCFullYear()) - 1;
  const matchesPart = (name: string, isMatch: (value: string) => boolean): boolean =>
    frequency.expandingParts.includes(name) || (parts.get(name)?.split(',').some(isMatch) ?? true);
  return (
    matchesPart('BYMONTH', (value) => Number(value) === month) &&
    matchesPart('BYMONTHDAY', (value) => [day, dayFromEnd].includes(Number(value))) &&
    matchesPart('BYDAY', (value) => value === WEEKDAY_CODES[date.getUTCDay()])
  );
}

function* iterateWallTimes(
  parts: RuleParts,
  frequency: Frequency,
  range: { start: number; end: number },
): Generator<number> {
  const rule = [...parts]
    .filter(([name]) => SHARED_PARTS.includes(name) || frequency.expandingParts.includes(name))
    .map((part) => part.join('='))
    .join(';');
  try {
    const recurrence = ICAL.Recur.fromString(rule);
    recurrence.until = toFloatingTime(range.end);
    const iterator = recurrence.iterator(toFloatingTime(range.start));
    for (let time = iterator.next(); time; time = iterator.next()) {
      yield Date.UTC(time.year, time.month - 1, time.day, time.hour, time.minute, time.second);
    }
  } catch (error) {
    throw createInvalidLineError(`RRULE:${rule}`, error);
  }
}

/** A date-only UNTIL includes the whole of that day in the zone of `start`. */
function getLastInstant(
  parts: RuleParts,
  start: ZonedTime,
  resolveTimeZone: TimeZoneResolver,
): number {
  const value = parts.get('UNTIL');
  if (!value) return Infinity;
  const until = parseZonedTime(value, start.timeZone, resolveTimeZone);
  if (!until) throw createInvalidLineError(`UNTIL=${value}`);
  if (!until.isDate) return toInstant(until);
  return toInstant({ wallTime: until.wallTime + millisecondsInDay, timeZone: start.timeZone }) - 1;
}

/** Returns an expander for one file, whose rules share a limit of `MAX_STEP_COUNT` steps. */
export function createRecurrenceExpander(resolveTimeZone: TimeZoneResolver): RecurrenceExpander {
  let stepCount = 0;
  function countSteps(addedStepCount: number): void {
    stepCount += addedStepCount;
    if (stepCount > MAX_STEP_COUNT) {
      throw createLimitError(
        `Recurrence expansion exceeds ${MAX_STEP_COUNT} steps`,
        'has too many repeating events',
      );
    }
  }

  return (rule, start) => {
    const parts = parseRuleParts(rule);
    const frequencyName = parts.get('FREQ') ?? '';
    if (SUB_DAILY_FREQUENCIES.includes(frequencyName)) {
      throw createLimitError(
        `FREQ must be DAILY or longer, received ${frequencyName}`,
        'has an event that repeats every hour or more often',
      );
    }
    const frequency = FREQUENCIES.get(frequencyName);
    if (!frequency || rule.length > MAX_RULE_LENGTH) throw createInvalidLineError(`RRULE:${rule}`);
    if (parseInt(parts.get('INTERVAL') ?? '1', 10) > frequency.maxInterval) return [start];

    const maxCount = Number(parts.get('COUNT')) || Infinity;
    const lastInstant = getLastInstant(parts, start, resolveTimeZone);
    const isOpenEnded = maxCount === Infinity && lastInstant === Infinity;
    const dayCount = isOpenEnded ? OPEN_SERIES_DAY_COUNT : MAX_SERIES_DAY_COUNT;
    const range = { start: start.wallTime, end: start.wallTime + dayCount * millisecondsInDay };
    // Exporters write a single event as a series whose UNTIL is the midnight before it.
    if (toInstant(start) > lastInstant) return [start];

    const scanStepCount = frequency.scansDays ? (parts.get('BYDAY')?.split(',').length ?? 0) : 0;
    countSteps(RULE_STEP_COUNT + scanStepCount * dayCount);
    const occurrences: ZonedTime[] = [];
    for (const wallTime of iterateWallTimes(parts, frequency, range)) {
      countSteps(1);
      const occurrence = { ...start, wallTime };
      if (toInstant(occurrence) > lastInstant) return occurrences;
      if (matchesLimitingParts(wallTime, parts, frequency)) occurrences.push(occurrence);
      if (occurrences.length >= maxCount) return occurrences;
    }
    if (occurrences.length <= 1) countSteps(scanStepCount * FAILED_SCAN_DAY_COUNT);
    return occurrences;
  };
}
