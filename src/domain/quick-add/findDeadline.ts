import { addDays } from 'date-fns/addDays';
import { max } from 'date-fns/max';

import { MONTH_SOURCE, WEEKDAY_SOURCE } from './datePatterns';
import { findNamedWeek } from './findNamedWeek';
import { maskUnsupportedPhrases } from './maskNonDates';
import { type DatePhrase, parseDatePhrases } from './parseDatePhrases';
import type { TextRange } from './textRange';
import { parseCalendarDate, toCalendarDate } from '../calendar/calendarDate';
import type { Week } from '../calendar/week';
import {
  createDeadline,
  getDefaultDueDay,
  getWeekdayInWeek,
  isOverdue,
  type TimeOfDay,
} from '../todos/deadline';
import type { Deadline } from '../todos/todo';

export interface DeadlineOptions {
  now: Date;
  locale: string;
  weeks: readonly Week[];
}

/** "start of " in "start of week 6" */
const WEEK_START_PREFIX_PATTERN = /\b(?:start|beginning) of $/i;

/** "30 feb", "feb 30", "31/4" or "fri" */
const DAY_WORD_PATTERN = new RegExp(
  `\\d\\w* (?:of )?${MONTH_SOURCE}\\b|\\b${MONTH_SOURCE} \\d|\\d/\\d|\\b${WEEKDAY_SOURCE}\\b(?!['’])`,
  'i',
);

/** A date outranks a week number, which a weekday refines. */
function findDay(
  text: string,
  dayPhrase: DatePhrase | undefined,
  { now, weeks }: DeadlineOptions,
): { date: Date; ranges: TextRange[] } | null {
  const weekMatch = findNamedWeek(text, weeks, toCalendarDate(now));
  if (weekMatch && dayPhrase?.dayKind === 'weekday') {
    const date = getWeekdayInWeek(weekMatch.week, dayPhrase.date.getDay());
    return { date, ranges: [weekMatch.range, dayPhrase] };
  }
  if (dayPhrase) return { date: dayPhrase.date, ranges: [dayPhrase] };
  if (!weekMatch) return null;

  const { week, range } = weekMatch;
  const date = WEEK_START_PREFIX_PATTERN.test(text.slice(0, range.startIndex))
    ? max([parseCalendarDate(week.startDate), now])
    : getDefaultDueDay(week, now);
  return { date, ranges: [range] };
}

/** Returns `time` today or, once that has passed, tomorrow. */
export function createNextDeadline(time: TimeOfDay | null, now: Date): Deadline {
  const deadlineToday = createDeadline(now, time);
  return isOverdue(deadlineToday, now) ? createDeadline(addDays(now, 1), time) : deadlineToday;
}

/** Returns the deadline that `text` names, and the ranges that name it. The last date counts. */
export function findDeadline(
  text: string,
  options: DeadlineOptions,
): { deadline: Deadline; ranges: TextRange[] } | null {
  const { now, locale } = options;
  const supportedText = maskUnsupportedPhrases(text);
  const phrases = parseDatePhrases(supportedText, now, locale);
  const dayPhrase = phrases.findLast(({ dayKind }) => dayKind !== null);
  const timePhrase = phrases.findLast(({ dayKind }) => dayKind === null);
  const day = findDay(supportedText, dayPhrase, options);

  if (dayPhrase?.time || !timePhrase) {
    return day && { deadline: createDeadline(day.date, dayPhrase?.time), ranges: day.ranges };
  }
  if (day) {
    const deadline = createDeadline(day.date, timePhrase.time);
    return { deadline, ranges: [...day.ranges, timePhrase] };
  }
  // The time of a day that was not understood, as in "30 feb 5pm", is not a time today.
  if (supportedText !== text || DAY_WORD_PATTERN.test(text)) return null;
  return { deadline: createNextDeadline(timePhrase.time, now), ranges: [timePhrase] };
}
