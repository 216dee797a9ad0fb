import type { Parser } from 'chrono-node/en';
import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { addWeeks } from 'date-fns/addWeeks';
import { endOfMonth } from 'date-fns/endOfMonth';
import { max } from 'date-fns/max';
import { setDay } from 'date-fns/setDay';
import { startOfMonth } from 'date-fns/startOfMonth';

import {
  getWeekdayIndex,
  MONTH_SOURCE,
  PHRASE_END_SOURCE,
  TIME_SOURCE,
  WEEKDAY_SOURCE,
} from './datePatterns';
import { DAYS_PER_WEEK } from '../calendar/week';
import { FRIDAY_INDEX } from '../todos/deadline';

const MONTH_PREFIXES = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');
const ORDINAL_SOURCE = '\\d{1,2}(?:st|nd|rd|th)';
/** Every day of the month, including the 31st, occurs within this many days. */
const DAY_OF_MONTH_SEARCH_DAYS = 62;

const RELATIVE_DAY_NAMES = ['today', 'tomorrow'];
const DAY_NAME_SOURCE = `(?:${RELATIVE_DAY_NAMES.join('|')}|${WEEKDAY_SOURCE})`;
const WEEK_COUNTS: Record<string, number> = { a: 1, week: 1, one: 1, two: 2, three: 3, four: 4 };
/** "a week", "fortnight" or "two weeks" */
const WEEK_OFFSET_SOURCE = '(?:(?:\\d|one|two|three|four) weeks?|(?:a )?(?:week|fortnight))';

/** `offset` matches `WEEK_OFFSET_SOURCE`. */
function parseWeekCount(offset: string): number {
  const words = offset.toLowerCase().split(' ');
  const [count = ''] = words;
  return words.includes('fortnight') ? 2 : (WEEK_COUNTS[count] ?? Number(count));
}

function getMonthIndex(name: string): number {
  return MONTH_PREFIXES.indexOf(name.slice(0, 3).toLowerCase());
}

function getUpcomingWeekday(now: Date, weekdayName: string): Date {
  const dayOffset = getWeekdayIndex(weekdayName) - now.getDay();
  return addDays(now, (dayOffset + DAYS_PER_WEEK) % DAYS_PER_WEEK);
}

function getWeekdayOfNextWeek(now: Date, weekdayName: string): Date {
  const weekdayIndex = getWeekdayIndex(weekdayName);
  return setDay(addWeeks(now, 1), weekdayIndex, { weekStartsOn: 1 });
}

function getUpcomingMonthEnd(now: Date, monthName: string): Date {
  const monthOffset = getMonthIndex(monthName) - now.getMonth();
  return endOfMonth(addMonths(now, (monthOffset + MONTH_PREFIXES.length) % MONTH_PREFIXES.length));
}

/** `ordinal` is, for example, "15th". */
function findUpcomingDayOfMonth(now: Date, ordinal: string): Date | undefined {
  const days = Array.from({ length: DAY_OF_MONTH_SEARCH_DAYS }, (_, index) => addDays(now, index));
  return days.find((day) => day.getDate() === Number.parseInt(ordinal, 10));
}

/** `phrase` is, for example, "sunday 14". Returns the next 14th only if it is a Sunday. */
function findMatchingDayOfMonth(now: Date, phrase: string): Date | undefined {
  const [weekdayName = '', dayOfMonth = ''] = phrase.split(' ');
  const day = findUpcomingDayOfMonth(now, dayOfMonth);
  return day?.getDay() === getWeekdayIndex(weekdayName) ? day : undefined;
}

function findDayOfNextMonth(now: Date, ordinal: string): Date | undefined {
  return findUpcomingDayOfMonth(startOfMonth(addMonths(now, 1)), ordinal);
}

/** `dayName` matches `DAY_NAME_SOURCE`, and `offset` matches `WEEK_OFFSET_SOURCE`. */
function getDayAfterWeeks(now: Date, dayName: string, offset: string): Date {
  const dayOffset = RELATIVE_DAY_NAMES.indexOf(dayName.toLowerCase());
  const day = dayOffset < 0 ? getUpcomingWeekday(now, dayName) : addDays(now, dayOffset);
  return addWeeks(day, parseWeekCount(offset));
}

/** Returns that weekday in the week that is `offset` from now, as in "friday in 2 weeks". */
function getWeekdayInLaterWeek(now: Date, weekdayName: string, offset: string): Date {
  return addWeeks(getWeekdayOfNextWeek(now, weekdayName), parseWeekCount(offset) - 1);
}

function toDayComponents(day: Date): { year: number; month: number; day: number } {
  return { year: day.getFullYear(), month: day.getMonth() + 1, day: day.getDate() };
}

/** `getDay` receives the text of the first two capture groups of `source`. */
function createDayParser(
  source: string,
  getDay: (now: Date, firstText: string, secondText: string) => Date | undefined,
): Parser {
  const pattern = new RegExp(`\\b(?:${source})\\b`, 'i');
  return {
    pattern: () => pattern,
    extract({ refDate }, [, firstText = '', secondText = '']) {
      const day = getDay(refDate, firstText, secondText);
      return day ? toDayComponents(day) : null;
    },
  };
}

/** Only the weekday is certain, so an adjacent date or week number takes precedence. */
const WEDNESDAY_PARSER: Parser = {
  pattern: () => /\bweds\b/i,
  extract(context) {
    const day = getUpcomingWeekday(context.refDate, 'wednesday');
    return context
      .createParsingComponents({ weekday: day.getDay() })
      .imply('year', day.getFullYear())
      .imply('month', day.getMonth() + 1)
      .imply('day', day.getDate());
  },
};

/** "March the 15th" */
const MONTH_AND_ORDINAL_PATTERN = new RegExp(
  `\\b(${MONTH_SOURCE}) the (${ORDINAL_SOURCE})\\b`,
  'i',
);
const MONTH_AND_ORDINAL_PARSER: Parser = {
  pattern: () => MONTH_AND_ORDINAL_PATTERN,
  extract: (_, [, monthName = '', ordinal = '']) => ({
    month: getMonthIndex(monthName) + 1,
    day: Number.parseInt(ordinal, 10),
  }),
};

/** Excludes "the 5th edition" and "the 15th of March". */
const ORDINAL_END_SOURCE = '(?! (?!at |by |noon|midday|midnight)[a-z])';
/** "Friday 12th" */
const WEEKDAY_AND_ORDINAL_PATTERN = new RegExp(
  `\\b(${WEEKDAY_SOURCE}),? (?:the )?(${ORDINAL_SOURCE})\\b${ORDINAL_END_SOURCE}`,
  'i',
);
const WEEKDAY_AND_ORDINAL_PARSER: Parser = {
  pattern: () => WEEKDAY_AND_ORDINAL_PATTERN,
  extract({ refDate }, [, weekdayName = '', ordinal = '']) {
    const day = findUpcomingDayOfMonth(refDate, ordinal);
    return day ? { ...toDayComponents(day), weekday: getWeekdayIndex(weekdayName) } : null;
  },
};

/** "@1400" or "at@0930hrs", as `markFourDigitTimes` writes them. */
const FOUR_DIGIT_TIME_PARSER: Parser = {
  pattern: () => /(?:\b(?:at|by)|@)?@([01]\d|2[0-3])([0-5]\d)(?: ?(?:h|hrs))?\b(?! ?[ap]m)/i,
  extract: (_, [, hour, minute]) => ({ hour: Number(hour), minute: Number(minute) }),
};

/** Parsers for the informal times and days that chrono-node misses or reads only in part. */
export const INFORMAL_PARSERS: Parser[] = [
  { pattern: () => /\b12\s*(?:noon|midday|midnight)\b/i, extract: () => ({ hour: 12, minute: 0 }) },
  { pattern: () => /\b(?:eod|end of (?:the )?day)\b/i, extract: () => ({ hour: 23, minute: 59 }) },
  FOUR_DIGIT_TIME_PARSER,
  WEDNESDAY_PARSER,
  WEEKDAY_AND_ORDINAL_PARSER,
  MONTH_AND_ORDINAL_PARSER,
  createDayParser('this (?:morning|afternoon|evening)', (now) => now),
  createDayParser('tomm?orr?ow|tomoz|tmw|2morr?ow?', (now) => addDays(now, 1)),
  createDayParser(`this week,? (?:on )?(${WEEKDAY_SOURCE})`, getUpcomingWeekday),
  createDayParser('eow|end of (?:the |this )?week|this week', (now) =>
    max([now, setDay(now, FRIDAY_INDEX, { weekStartsOn: 1 })]),
  ),
  createDayParser('end of next week', (now) => getWeekdayOfNextWeek(now, 'friday')),
  createDayParser('next (weds)', getWeekdayOfNextWeek),
  createDayParser(`nxt (${WEEKDAY_SOURCE})`, getWeekdayOfNextWeek),
  createDayParser(`next week,? (?:on )?(${WEEKDAY_SOURCE})`, getWeekdayOfNextWeek),
  createDayParser(`(${DAY_NAME_SOURCE}) (week|fortnight)`, getDayAfterWeeks),
  // "two weeks on friday" or "a week tomorrow", but not "plan the week on sunday".
  createDayParser(
    `(?<!\\b(?:the|this|next|my|reading|plan) )(?!week to)(${WEEK_OFFSET_SOURCE}) (?:on |from |(?=to))(${DAY_NAME_SOURCE})`,
    (now, offset, dayName) => getDayAfterWeeks(now, dayName, offset),
  ),
  createDayParser(`(${WEEKDAY_SOURCE}),? in (${WEEK_OFFSET_SOURCE})`, getWeekdayInLaterWeek),
  createDayParser(
    `in (${WEEK_OFFSET_SOURCE}),? (?:on )?(${WEEKDAY_SOURCE})`,
    (now, offset, weekdayName) => getWeekdayInLaterWeek(now, weekdayName, offset),
  ),
  createDayParser('next wk|in a wk', (now) => addWeeks(now, 1)),
  createDayParser('in (\\d{1,2}) ?wks?', (now, count) => addWeeks(now, Number(count))),
  createDayParser('in a fortnight', (now) => addWeeks(now, 2)),
  createDayParser('eom|end of (?:the |this )?month|this month', (now) => endOfMonth(now)),
  createDayParser('end of next month', (now) => endOfMonth(addMonths(now, 1))),
  createDayParser('next month|in a month', (now) => addMonths(now, 1)),
  createDayParser('in (\\d{1,2}) months?', (now, count) => addMonths(now, Number(count))),
  createDayParser(`(${ORDINAL_SOURCE}) (?:of )?next month`, findDayOfNextMonth),
  createDayParser(`end of (${MONTH_SOURCE})(?! \\d{4})`, getUpcomingMonthEnd),
  // "by the 15th"
  createDayParser(
    `(?:by|on|due) (?:the )?(${ORDINAL_SOURCE})${ORDINAL_END_SOURCE}`,
    findUpcomingDayOfMonth,
  ),
  // "sunday 14 17:00". Without a time after it, the number could be an hour.
  createDayParser(
    `${WEEKDAY_SOURCE},? (\\d{1,2})(?=,? (?!noon|mid)${TIME_SOURCE})`,
    findUpcomingDayOfMonth,
  ),
  createDayParser(
    `(${WEEKDAY_SOURCE} \\d{1,2})(?=\\W*$| (?<! 12 )(?:noon|mid))`,
    findMatchingDayOfMonth,
  ),
  // "essay 15th" or "15th 5pm", but not "2nd draft" or "19th-century".
  createDayParser(`(${ORDINAL_SOURCE})${PHRASE_END_SOURCE}`, findUpcomingDayOfMonth),
];
