import { casual, type Chrono, GB, type ParsedResult } from 'chrono-node/en';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { subYears } from 'date-fns/subYears';

import { convertDottedDates } from './convertDottedDates';
import { TIME_UNIT_SOURCE, WEEKDAY_SOURCE } from './datePatterns';
import { INFORMAL_PARSERS } from './informalParsers';
import { maskNonDates } from './maskNonDates';
import { normalizeTimes } from './normalizeTimes';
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
  `^(?!(?:in|within|next)\\b).*(?:\\b|\\d)(?<!(?:next|this|of|of the|${WEEKDAY_SOURCE}) )${TIME_UNIT_SOURCE}$`,
  'i',
);
/** A time that is unambiguous without a day: "5pm", "17:00" or "noon", but not "at 5" or "3:16". */
const EXPLICIT_TIME_PATTERN = /\d\s*[ap]\.?m|\d\d:\d\d|noon|midday|midnight|eod|end of/i;
const NOW_PATTERN = /^now$/i;
const MIDNIGHT_PATTERN = /midnight/i;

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
    .parse(convertDottedDates(normalizeTimes(maskNonDates(text, now))), now, { forwardDate: true })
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
    const phrases = runParser(DAY_FIRST_PARSER, text, now);
    // The day-first parser finds no day in "Feb 26", which it takes for February 2026.
    if (phrases.some(({ dayKind }) => dayKind !== null)) return phrases;
  }
  return runParser(MONTH_FIRST_PARSER, text, now);
}
