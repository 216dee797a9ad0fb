import { casual, type Chrono, GB, type ParsedResult } from 'chrono-node/en';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { subYears } from 'date-fns/subYears';

import { convertDottedDates } from './convertDottedDates';
import { TIME_UNIT_SOURCE, WEEKDAY_SOURCE } from './datePatterns';
import { INFORMAL_PARSERS } from './informalParsers';
import { maskNonDates } from './maskNonDates';
import { markFourDigitTimes, normalizeTimes } from './normalizeTimes';
import { createRange, type TextRange } from './textRange';
import { isDayBeforeMonth } from '../text/dateOrder';
import type { TimeOfDay } from '../todos/deadline';

export interface DatePhrase extends TextRange {
  /** Only its day is meaningful. For a time alone, it is today. */
  date: Date;
  /** `weekday` for "Friday", `date` for "26 Feb" or "tomorrow", and null for a time alone. */
  dayKind: 'date' | 'weekday' | null;
  time: TimeOfDay | null;
}

/** A length of time, such as "for 2 hours" or "10 min", unlike "in 2 weeks" or "Friday week". */
const DURATION_PATTERN = new RegExp(
  `^(?!(?:in|within|next)\\b|.*(?: in |@\\d{4})).*(?:\\b|\\d)(?<!(?:next|this|of|of the|today|tomorrow|${WEEKDAY_SOURCE}) )${TIME_UNIT_SOURCE}$`,
  'i',
);
/** A time that is unambiguous without a day: "5pm", "17:00" or "noon", but not "at 5" or "3:16". */
const EXPLICIT_TIME_PATTERN = /\d\s*[ap]\.?m|\d\d:\d\d|@\d{4}|noon|midday|midnight|eod|end of/i;
const NOW_PATTERN = /^now$/i;
const MIDNIGHT_PATTERN = /midnight/i;
const MORNING_PATTERN = /morning/i;
/** "11:59" and "11:55", which course sites use for the end of a day. */
const END_OF_DAY_PATTERN = /\b11[:.]?5[59]\b/;

const MAX_PAST_DAY_COUNT = 30;
const MAX_FUTURE_DAY_COUNT = 3650;
const EARLIEST_IMPLICIT_MORNING_HOUR = 8;

const DAY_FIRST_PARSER = extendParser(GB);
const MONTH_FIRST_PARSER = extendParser(casual);

function extendParser(baseParser: Chrono): Chrono {
  const parser = baseParser.clone();
  parser.parsers.unshift(...INFORMAL_PARSERS);
  return parser;
}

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
  const isImplicitlyAfterNoon =
    (isAmbiguous && hours < EARLIEST_IMPLICIT_MORNING_HOUR) ||
    (hours === 11 && END_OF_DAY_PATTERN.test(text) && !start.isCertain('meridiem'));
  const isAfterNoon = isImplicitlyAfterNoon && !MORNING_PATTERN.test(text);
  return { hours: isAfterNoon ? hours + 12 : hours, minutes: date.getMinutes() };
}

function isDeadlinePhrase(result: ParsedResult): boolean {
  if (NOW_PATTERN.test(result.text) || DURATION_PATTERN.test(result.text)) return false;
  if (getDayKind(result) !== null) return true;
  return !result.start.isCertain('month') && EXPLICIT_TIME_PATTERN.test(result.text);
}

/** "Fri 25 Feb" has no reading if that date is a Thursday. */
function hasConsistentWeekday(result: ParsedResult, now: Date): boolean {
  const { start, end } = result;
  if (end || start.isCertain('timezoneOffset')) return true;
  if (!start.isCertain('weekday') || !start.isCertain('day')) return true;
  return start.get('weekday') === getDate(result, now).getDay();
}

function runParser(parser: Chrono, text: string, now: Date): DatePhrase[] {
  return parser
    .parse(text, now, { forwardDate: true })
    .filter((result) => isDeadlinePhrase(result) && hasConsistentWeekday(result, now))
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
  const isDayFirst = isDayBeforeMonth(locale);
  const maskedText = maskNonDates(markFourDigitTimes(text), now, isDayFirst);
  const normalizedText = convertDottedDates(normalizeTimes(maskedText));
  if (isDayFirst) {
    const phrases = runParser(DAY_FIRST_PARSER, normalizedText, now);
    // The day-first parser finds no day in "Feb 26", which it takes for February 2026.
    if (phrases.some(({ dayKind }) => dayKind !== null)) return phrases;
  }
  return runParser(MONTH_FIRST_PARSER, normalizedText, now);
}
