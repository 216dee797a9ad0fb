import { GB, type ParsedResult, casual as US } from 'chrono-node/en';
import { setYear } from 'date-fns/setYear';

import {
  addCalendarDays,
  type CalendarDate,
  parseCalendarDate,
  toCalendarDate,
} from '../../calendar/calendarDate';
import { groupByKey } from '../../collections';
import type { TimeOfDay } from '../../todos/deadline';

export interface DateContext {
  today: CalendarDate;
  /** The order of day and month in 03/04. */
  isMonthFirst: boolean;
  /** The years in the brief's heading: one, or the two of an academic year. */
  statedYears: number[];
}

export interface DateMention {
  date: CalendarDate;
  startIndex: number;
  endIndex: number;
}

/** Months from August on fall in the first year of "2026/27". */
const AUGUST_MONTH_INDEX = 7;
/** An undated year is the one that puts the date at most this far in the past. */
const MAX_PAST_DAY_COUNT = 90;
/** "Week 7" and "12 noon", whose numbers chrono would read as part of an adjacent date. */
const NON_DATE_NUMBER_PATTERN =
  /\b(?:week|part|task|stage|assignment|milestone) \d{1,2}\b|\b12 ?(?:noon|midday|midnight)/gi;

/** Returns the date of `components`, in the brief's year or else the nearest one if it states none. */
function resolveDate(components: ParsedResult['start'], context: DateContext): Date {
  // `components.date()` would shift the day by any time zone in the text.
  const getValue = (unit: 'year' | 'month' | 'day'): number => components.get(unit) ?? 0;
  const date = new Date(getValue('year'), getValue('month') - 1, getValue('day'));
  if (components.isCertain('year')) return date;
  const statedYear = context.statedYears.at(date.getMonth() >= AUGUST_MONTH_INDEX ? 0 : -1);
  const earliest = parseCalendarDate(addCalendarDays(context.today, -MAX_PAST_DAY_COUNT));
  const isPast = setYear(date, earliest.getFullYear()) < earliest;
  return setYear(date, statedYear ?? earliest.getFullYear() + (isPast ? 1 : 0));
}

function isExplicitDate({ start, text }: ParsedResult): boolean {
  return start.isCertain('day') && start.isCertain('month') && DATE_PATTERN.test(text);
}

/** A month name beside a digit, or a numeric date. Text with no match is not passed to chrono. */
export const DATE_PATTERN =
  /\d(?:st|nd|rd|th)?(?: of)?[ ,-]{0,2}(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)(?!k)|\b(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]{0,6}\.? \d|\b\d\d?\/\d\d?\b|\d[.-]\d\d?[.-]\d\d/i;

/** "9:00am", "11.59 p.m.", "5 PM", "17:30", "noon" or "midnight" */
const TIME_PATTERN =
  /\b(?:(?:1[0-2]|0?\d)(?:[:.][0-5]\d)? ?[ap]\.?m|(?:12(?:[:.]00)? ?)?(noon|midday|midnight)|(?:[01]?\d|2[0-3]):[0-5]\d)\b/;

/** Returns the first time of day in `text`. A deadline at midnight is at the end of its day. */
export function parseTime(text: string): TimeOfDay | null {
  const [timeText = '', timeName] = TIME_PATTERN.exec(text.toLowerCase()) ?? [];
  if (timeName === 'midnight') return { hours: 23, minutes: 59 };
  const time = GB.parse(timeName ?? timeText.replace('.m', 'm'))[0]?.start;
  return time ? { hours: time.get('hour') ?? 0, minutes: time.get('minute') ?? 0 } : null;
}

/** Returns the dates in `text` that state a day and a month. */
export function parseDates(text: string, context: DateContext): DateMention[] {
  const maskedText = text.replace(NON_DATE_NUMBER_PATTERN, (match) => '_'.repeat(match.length));
  const parseExplicitDates = (parser: typeof GB): ParsedResult[] =>
    parser.parse(maskedText, parseCalendarDate(context.today)).filter(isExplicitDate);
  const results = (context.isMonthFirst ? [US, GB] : [GB, US])
    .flatMap(parseExplicitDates)
    .sort((first, second) => first.index - second.index);

  const resultsByIndex = groupByKey(results, ({ index }) => index);
  return [...resultsByIndex.values()].map(([{ start, end, index, text: dateText }]) => ({
    date: toCalendarDate(resolveDate(end?.isCertain('day') ? end : start, context)),
    startIndex: index,
    endIndex: index + dateText.length,
  }));
}
