import { type DeadlineOptions, findDeadline } from './findDeadline';
import { findNamedWeek } from './findNamedWeek';
import { parseDatePhrases } from './parseDatePhrases';
import { createRange, type TextRange } from './textRange';
import { type CalendarDate, toCalendarDate } from '../calendar/calendarDate';
import { getWeekEndDate } from '../calendar/week';
import { getTimeOfDay, type TimeOfDay } from '../todos/deadline';

/** "until 12 march", up to masked text or "from 12 feb", but not "until 5pm" or "go through notes". */
const SERIES_END_PATTERN =
  /\b(?:until|till?|ending|(?<=\|.*)(?:through|thru|up to))\b(?! \d+(?::\d\d|[:.\d]* ?[ap]m)| noon| midnight).*?(?= from | starting |\||$)/i;
const PLACEHOLDER_DAY = 'monday';

interface SeriesEnd {
  /** The whole clause, in which no date is the start of the series. */
  clauseRange: TextRange;
  /** Absent if the clause is not understood, as in "until easter". */
  endDate?: CalendarDate;
  /** "5pm" in "every fri until 12 march 5pm" */
  dueTime?: TimeOfDay | null;
  ranges: TextRange[];
}

/** The phrase that names the rule must be masked in `text`. */
export function findSeriesEnd(text: string, options: DeadlineOptions): SeriesEnd | null {
  const match = SERIES_END_PATTERN.exec(text);
  if (!match) return null;
  const clauseRange = createRange(match.index, match[0]);
  const clauseText = match[0].padStart(clauseRange.endIndex);
  const { deadline, ranges = [] } = findDeadline(clauseText, options) ?? {};
  if (!deadline?.dueDate) return { clauseRange, ranges };

  const weekMatch = findNamedWeek(clauseText, options.weeks, toCalendarDate(options.now));
  return {
    clauseRange,
    endDate: weekMatch ? getWeekEndDate(weekMatch.week) : deadline.dueDate,
    dueTime: deadline.dueAt && getTimeOfDay(deadline.dueAt),
    ranges,
  };
}

/** Finds "at 5" after "every friday", which ends at `ruleEndIndex`. It is a time only next to a day. */
export function findSeriesTime(
  text: string,
  ruleEndIndex: number,
  { now, locale }: DeadlineOptions,
): { dueTime: TimeOfDay; range: TextRange } | null {
  const [phrase] = parseDatePhrases(PLACEHOLDER_DAY + text.slice(ruleEndIndex), now, locale);
  if (phrase?.startIndex !== 0 || phrase.dayKind !== 'weekday' || !phrase.time) return null;
  const endIndex = ruleEndIndex + phrase.endIndex - PLACEHOLDER_DAY.length;
  const timeText = text.slice(ruleEndIndex, endIndex).trimStart();
  return { dueTime: phrase.time, range: createRange(endIndex - timeText.length, timeText) };
}
