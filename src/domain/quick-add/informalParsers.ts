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

/** `getDay` receives the text of the first capture group of `source`. */
function createDayParser(
  source: string,
  getDay: (now: Date, capturedText: string) => Date | undefined,
): Parser {
  const pattern = new RegExp(`\\b(?:${source})\\b`, 'i');
  return {
    pattern: () => pattern,
    extract({ refDate }, [, capturedText = '']) {
      const day = getDay(refDate, capturedText);
      if (!day) return null;
      return { year: day.getFullYear(), month: day.getMonth() + 1, day: day.getDate() };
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

/** Parsers for the informal times and days that chrono-node misses or reads only in part. */
export const INFORMAL_PARSERS: Parser[] = [
  { pattern: () => /\b12\s*(?:noon|midday|midnight)\b/i, extract: () => ({ hour: 12, minute: 0 }) },
  { pattern: () => /\b(?:eod|end of (?:the )?day)\b/i, extract: () => ({ hour: 23, minute: 59 }) },
  WEDNESDAY_PARSER,
  MONTH_AND_ORDINAL_PARSER,
  createDayParser('this (?:morning|afternoon|evening)', (now) => now),
  createDayParser('tomm?orr?ow|tomoz|tmw|2morr?ow?', (now) => addDays(now, 1)),
  createDayParser(`this week,? (?:on )?(${WEEKDAY_SOURCE})`, getUpcomingWeekday),
  createDayParser('eow|end of (?:the |this )?week|this week', (now) =>
    max([now, setDay(now, FRIDAY_INDEX, { weekStartsOn: 1 })]),
  ),
  createDayParser('end of next week', (now) => getWeekdayOfNextWeek(now, 'friday')),
  createDayParser('next (weds)', getWeekdayOfNextWeek),
  createDayParser(`next week,? (?:on )?(${WEEKDAY_SOURCE})`, getWeekdayOfNextWeek),
  ...[`(?:a )?week (?:on|from) (${WEEKDAY_SOURCE})`, `(${WEEKDAY_SOURCE}) week`].map((source) =>
    createDayParser(source, (now, weekdayName) =>
      addWeeks(getUpcomingWeekday(now, weekdayName), 1),
    ),
  ),
  createDayParser('next wk|in a wk', (now) => addWeeks(now, 1)),
  createDayParser('in (\\d{1,2}) ?wks?', (now, count) => addWeeks(now, Number(count))),
  createDayParser('(\\d) weeks today', (now, count) => addWeeks(now, Number(count))),
  createDayParser('in a fortnight', (now) => addWeeks(now, 2)),
  createDayParser('eom|end of (?:the |this )?month|this month', (now) => endOfMonth(now)),
  createDayParser('end of next month', (now) => endOfMonth(addMonths(now, 1))),
  createDayParser('next month|in a month', (now) => addMonths(now, 1)),
  createDayParser('in (\\d{1,2}) months?', (now, count) => addMonths(now, Number(count))),
  createDayParser(`(${ORDINAL_SOURCE}) (?:of )?next month`, findDayOfNextMonth),
  createDayParser(`end of (${MONTH_SOURCE})(?! \\d{4})`, getUpcomingMonthEnd),
  // "Friday 12th" or "by the 15th", but not "the 5th edition" or "the 15th of March".
  createDayParser(
    `(?:${WEEKDAY_SOURCE},? (?:the )?|(?:by|on|due) (?:the )?)(${ORDINAL_SOURCE})(?! (?!at |by |noon|midday|midnight)[a-z])`,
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
