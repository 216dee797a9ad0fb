import {
  casual as monthFirstParser,
  type Chrono,
  GB as dayFirstParser,
  type ParsedResult,
} from 'chrono-node/en';
import { differenceInCalendarDays, subYears } from 'date-fns';

import { isDayBeforeMonth } from '../../text/dateOrder';
import type { TimeOfDay } from '../deadline';
import { WEEK_NUMBER_PATTERN } from './findNamedWeek';
import { createRange, maskMatches, type TextRange } from './textRange';

export interface DatePhrase extends TextRange {
  /** Only its day is meaningful. For a time alone, it is today. */
  date: Date;
  /** `weekday` for "Friday", `date` for "26 Feb" or "tomorrow", and null for a time alone. */
  dayKind: 'date' | 'weekday' | null;
  time: TimeOfDay | null;
}

/** Text that chrono-node would read as a date, or as the year or time of an adjacent date. */
const NON_DATE_PATTERNS = [
  WEEK_NUMBER_PATTERN,
  // A reference: "ch 3", "pp. 10-12", "q1/2".
  /\b(?:ch|chap|chapters?|pp?|pages?|qs?|questions?|sections?|ex|exercises?)\.?\s*\d+(?:[-–.:/,]\d+)*\b/gi,
  // A quantity: "2000 words".
  /\b\d[\d,]*[\s-]*(?:words?|pages?|marks?|questions?|slides?)\b/gi,
  // An item's number before a month-first date: "set 3" in "problem set 3 feb 26".
  /\b(?:set|sheet|pset|lab|quiz|essay|assignment|homework|hw|part|lecture|seminar|tutorial)\s+\d+(?=\s+[a-z]{3,9}\s+\d{1,2}(?:st|nd|rd|th)?\b(?![:.]\d|\s*[ap]m))/gi,
  // A noun: "the sun", "last friday", "monday's".
  /\b(?:the\s+(?:sun|sat)|last\s+[a-z]+|[a-z]+['’]s)\b/gi,
];

/** A length of time, such as "for 2 hours" or "10 min", unlike the date "in 2 weeks". */
const DURATION_PATTERN =
  /^(?!(?:in|within|next|end|the end)\b).*(?:\b|\d)(?:s|m|h|d|w|y|(?:sec|second|min|minute|hr|hour|day|week|month|quarter|yr|year)s?)$/i;
/** A time that is unambiguous without a day: "5pm", "17:00" or "noon", but not "at 5" or "3:16". */
const EXPLICIT_TIME_PATTERN = /\d\s*[ap]\.?m|\d\d:\d\d|noon|midday|midnight/i;
const NOW_PATTERN = /^now$/i;
const MIDNIGHT_PATTERN = /midnight/i;

const MAX_PAST_DAY_COUNT = 30;
const MAX_FUTURE_DAY_COUNT = 3650;
const EARLIEST_IMPLICIT_MORNING_HOUR = 8;

function getDayKind({ start }: ParsedResult): DatePhrase['dayKind'] {
  if (start.isCertain('day')) return 'date';
  return start.isCertain('weekday') ? 'weekday' : null;
}

function getDate({ start, end }: ParsedResult, now: Date): Date {
  const components = end ?? start;
  const date = components.date();
  if (components.isCertain('year')) return date;

  // "1 Feb" typed on 3 February is overdue, not a year away.
  const previousDate = subYears(date, 1);
  return differenceInCalendarDays(now, previousDate) <= MAX_PAST_DAY_COUNT ? previousDate : date;
}

function getTime({ start, text }: ParsedResult): TimeOfDay | null {
  if (!start.isCertain('hour')) return null;
  // A deadline of "Friday midnight" is at the end of Friday.
  if (MIDNIGHT_PATTERN.test(text)) return { hours: 23, minutes: 59 };

  const date = start.date();
  const hours = date.getHours();
  const isAmbiguous = !start.isCertain('meridiem') && !EXPLICIT_TIME_PATTERN.test(text);
  const isAfternoon = isAmbiguous && hours < EARLIEST_IMPLICIT_MORNING_HOUR;
  return { hours: isAfternoon ? hours + 12 : hours, minutes: date.getMinutes() };
}

function isDeadlinePhrase(result: ParsedResult): boolean {
  if (NOW_PATTERN.test(result.text) || DURATION_PATTERN.test(result.text)) return false;
  if (getDayKind(result) !== null) return true;
  return !result.start.isCertain('month') && EXPLICIT_TIME_PATTERN.test(result.text);
}

function runParser(parser: Chrono, text: string, now: Date): DatePhrase[] {
  return parser
    .parse(NON_DATE_PATTERNS.reduce(maskMatches, text), now, { forwardDate: true })
    .filter(isDeadlinePhrase)
    .map((result) => {
      const dayKind = getDayKind(result);
      const date = dayKind === null ? now : getDate(result, now);
      return { ...createRange(result.index, result.text), date, dayKind, time: getTime(result) };
    })
    .filter(({ date }) => {
      const dayOffset = differenceInCalendarDays(date, now);
      return dayOffset >= -MAX_PAST_DAY_COUNT && dayOffset <= MAX_FUTURE_DAY_COUNT;
    });
}

/** Returns the English phrases in `text` that could be a deadline, in text order. */
export function parseDatePhrases(text: string, now: Date, locale: string): DatePhrase[] {
  if (isDayBeforeMonth(locale)) {
    const phrases = runParser(dayFirstParser, text, now);
    // The day-first parser finds no day in "Feb 26", which it takes for February 2026.
    if (phrases.some(({ dayKind }) => dayKind !== null)) return phrases;
  }
  return runParser(monthFirstParser, text, now);
}
