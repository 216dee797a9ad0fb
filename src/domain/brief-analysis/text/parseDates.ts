import { GB, type ParsedResult, casual as US } from 'chrono-node/en';
import { isExists } from 'date-fns/isExists';
import { setYear } from 'date-fns/setYear';

import {
  addCalendarDays,
  type CalendarDate,
  parseCalendarDate,
  toCalendarDate,
} from '../../calendar/calendarDate';
import { groupByKey } from '../../collections';
import type { TimeOfDay } from '../../todos/deadline';

type ParsedComponents = ParsedResult['start'];

export interface DateContext {
  today: CalendarDate;
  /** The order of day and month in 03/04 when no weekday disambiguates it. */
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
const ACADEMIC_YEAR_START_MONTH = 8;
/** An undated year is the one that puts the date at most this far in the past. */
const MAX_PAST_DAY_COUNT = 90;
/** "Week 7" and "12 noon", whose numbers chrono would read as part of an adjacent date. */
const NON_DATE_NUMBER_PATTERN =
  /\b(?:week|part|task|stage|assignment|milestone) \d{1,2}\b|\b12 ?(?:noon|midday|midnight)/gi;

function listCandidateYears(components: ParsedComponents, context: DateContext): number[] {
  const year = components.get('year');
  if (year !== null && components.isCertain('year')) return [year];
  const isAutumn = (components.get('month') ?? 0) >= ACADEMIC_YEAR_START_MONTH;
  const statedYears = isAutumn ? context.statedYears : [...context.statedYears].reverse();

  const earliest = parseCalendarDate(addCalendarDays(context.today, -MAX_PAST_DAY_COUNT));
  const isPast = setYear(components.date(), earliest.getFullYear()) < earliest;
  return [...statedYears, earliest.getFullYear() + (isPast ? 1 : 0)];
}

/** Returns the dates that `components` can mean, likeliest first. */
function listCandidateDates(components: ParsedComponents, context: DateContext): Date[] {
  const monthIndex = (components.get('month') ?? 0) - 1;
  const day = components.get('day') ?? 0;
  return listCandidateYears(components, context)
    .filter((year) => isExists(year, monthIndex, day))
    .map((year) => new Date(year, monthIndex, day));
}

function isExplicitDate({ start, text }: ParsedResult): boolean {
  return start.isCertain('day') && start.isCertain('month') && DATE_PATTERN.test(text);
}

/** A month name beside a digit, or a numeric date. Text with no match is not passed to chrono. */
export const DATE_PATTERN =
  /\d(?:st|nd|rd|th)?(?: of)?[ ,-]{0,2}(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)(?!k)|\b(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]{0,6}\.? \d|\b\d\d?\/\d\d?\b|\d[.-]\d\d?[.-]\d\d/i;

/** "9:00am", "11.59 p.m.", "5 PM", "17:30", "noon" or "midnight" */
const TIME_PATTERN =
  /\b(1[0-2]|0?\d)(?:[:.]([0-5]\d))? ?([ap])\.?m\b|\b(?:12(?:[:.]00)? ?)?(noon|midday|midnight)\b|\b([01]?\d|2[0-3]):([0-5]\d)\b/i;

/** Returns the first time of day in `text`. A deadline at midnight is at the end of its day. */
export function parseTime(text: string): TimeOfDay | null {
  const match = TIME_PATTERN.exec(text.toLowerCase());
  if (!match) return null;
  const [, hours12, minutes12 = '0', meridiem, timeName, hours24, minutes24] = match;
  if (timeName === 'midnight') return { hours: 23, minutes: 59 };
  if (timeName) return { hours: 12, minutes: 0 };
  if (!meridiem) return { hours: Number(hours24), minutes: Number(minutes24) };
  return {
    hours: (Number(hours12) % 12) + (meridiem === 'p' ? 12 : 0),
    minutes: Number(minutes12),
  };
}

/** Returns the dates in `text` that state a day and a month. */
export function parseDates(text: string, context: DateContext): DateMention[] {
  const maskedText = text.replace(NON_DATE_NUMBER_PATTERN, (match) => '_'.repeat(match.length));
  const parseExplicitDates = (parser: typeof GB): ParsedResult[] =>
    parser.parse(maskedText, parseCalendarDate(context.today)).filter(isExplicitDate);
  const results = (context.isMonthFirst ? [US, GB] : [GB, US])
    .flatMap(parseExplicitDates)
    .sort((first, second) => first.index - second.index);

  return [...groupByKey(results, ({ index }) => index).values()].flatMap((interpretations) => {
    const [result] = interpretations;
    const candidates = interpretations.flatMap(({ start, end }) =>
      listCandidateDates(end?.isCertain('day') ? end : start, context),
    );
    const isStatedYear = (date: Date): boolean => context.statedYears.includes(date.getFullYear());
    candidates.sort((first, second) => Number(isStatedYear(second)) - Number(isStatedYear(first)));
    const weekday = result.start.isCertain('weekday') ? result.start.get('weekday') : null;
    const date = candidates.find((candidate) => candidate.getDay() === weekday) ?? candidates[0];
    if (!date) return [];
    const endIndex = result.index + result.text.length;
    return [{ date: toCalendarDate(date), startIndex: result.index, endIndex }];
  });
}
