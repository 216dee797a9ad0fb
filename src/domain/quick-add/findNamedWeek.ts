import { DURATION_UNIT_SOURCE, MEASURE_UNIT_SOURCE } from './datePatterns';
import { createRange, type TextRange } from './textRange';
import type { CalendarDate } from '../calendar/calendarDate';
import { getWeekEndDate, type Week } from '../calendar/week';

/** "week 6", "wk. 6" or "w6", but not "week 1-6", "next week 6 sources" or "friday week 10 mins". */
const CARDINAL_WEEK_SOURCE = `(?<!\\b(?:next|this|in a|end of the) )(?:(?:week|wk\\.?)\\s*|w)(\\d{1,2})(?![-–.,/]w?k?\\d|[\\s-]*(?:${MEASURE_UNIT_SOURCE}|${DURATION_UNIT_SOURCE}))`;
/** Also matches "6th week". */
export const WEEK_NUMBER_PATTERN = new RegExp(
  `\\b(?<!\\d[-–])(?:${CARDINAL_WEEK_SOURCE}|(\\d{1,2})(?:st|nd|rd|th)\\s+week(?! \\d+$))\\b`,
  'gi',
);

const END_OF_TERM_PATTERN = /\bend of (?:the |this )?(?:term|sem|semester)\b/i;

/**
 * Finds "end of term", or the last week that `text` names by number and that has not ended. A number
 * that the current term has passed, as in "revise week 2", names a topic and not a later week.
 */
export function findNamedWeek(
  text: string,
  weeks: readonly Week[],
  today: CalendarDate,
): { week: Week; range: TextRange } | null {
  const hasNotEnded = (week: Week): boolean => getWeekEndDate(week) >= today;
  const currentTermId = weeks.find((week) => week.termId !== null && hasNotEnded(week))?.termId;

  const endOfTermMatch = END_OF_TERM_PATTERN.exec(text);
  const lastWeek = weeks.findLast(
    ({ termId, number }) => termId === currentTermId && number !== null,
  );
  if (endOfTermMatch && lastWeek) {
    return { week: lastWeek, range: createRange(endOfTermMatch.index, endOfTermMatch[0]) };
  }

  for (const match of Array.from(text.matchAll(WEEK_NUMBER_PATTERN)).reverse()) {
    const weekNumber = Number(match[1] ?? match[2]);
    const week = weeks
      .filter(({ number }) => number === weekNumber)
      .find((candidate) => candidate.termId === currentTermId || hasNotEnded(candidate));
    if (week && hasNotEnded(week)) return { week, range: createRange(match.index, match[0]) };
  }
  return null;
}
