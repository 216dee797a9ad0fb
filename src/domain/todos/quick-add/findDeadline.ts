import { addDays, max } from 'date-fns';

import { parseCalendarDate, toCalendarDate } from '../../calendar/calendarDate';
import { DAYS_PER_WEEK, type Week } from '../../calendar/week';
import { createDeadline, isOverdue } from '../deadline';
import type { Deadline } from '../todo';
import { findNamedWeek } from './findNamedWeek';
import { type DatePhrase, parseDatePhrases } from './parseDatePhrases';
import type { TextRange } from './textRange';

const FRIDAY_INDEX = 5;

export interface DeadlineOptions {
  now: Date;
  locale: string;
  weeks: readonly Week[];
}

function getWeekdayInWeek(week: Week, weekdayIndex: number): Date {
  const start = parseCalendarDate(week.startDate);
  return addDays(start, (weekdayIndex - start.getDay() + DAYS_PER_WEEK) % DAYS_PER_WEEK);
}

/** A date outranks a week number, which a weekday refines. A week alone means its Friday. */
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

  const friday = getWeekdayInWeek(weekMatch.week, FRIDAY_INDEX);
  return { date: max([friday, now]), ranges: [weekMatch.range] };
}

/** Returns the deadline that `text` names, and the ranges that name it. The last date counts. */
export function findDeadline(
  text: string,
  options: DeadlineOptions,
): { deadline: Deadline; ranges: TextRange[] } | null {
  const { now, locale } = options;
  const phrases = parseDatePhrases(text, now, locale);
  const dayPhrase = phrases.findLast(({ dayKind }) => dayKind !== null);
  const timePhrase = phrases.findLast(({ dayKind }) => dayKind === null);
  const day = findDay(text, dayPhrase, options);

  if (dayPhrase?.time || !timePhrase) {
    return day && { deadline: createDeadline(day.date, dayPhrase?.time), ranges: day.ranges };
  }
  if (day) {
    const deadline = createDeadline(day.date, timePhrase.time);
    return { deadline, ranges: [...day.ranges, timePhrase] };
  }
  const deadlineToday = createDeadline(now, timePhrase.time);
  const deadlineTomorrow = createDeadline(addDays(now, 1), timePhrase.time);
  return {
    deadline: isOverdue(deadlineToday, now) ? deadlineTomorrow : deadlineToday,
    ranges: [timePhrase],
  };
}
