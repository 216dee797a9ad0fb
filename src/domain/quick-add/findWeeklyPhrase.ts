import { getWeekdayIndex, WEEKDAY_SOURCE } from './datePatterns';
import { createRange, type TextRange } from './textRange';
import type { WeeklyRule } from '../todos/todo';

const LIST_SEPARATOR_SOURCE = '(?:\\s*[,/&+]\\s*|,?\\s+and\\s+|\\s+)';
/** "mon, wed and fri" */
const WEEKDAY_LIST_SOURCE = `${WEEKDAY_SOURCE}s?(?:${LIST_SEPARATOR_SOURCE}${WEEKDAY_SOURCE}s?\\b)*`;
const EVERY_SOURCE = '(?:every|each)\\s+(?:(?:other|second|2nd|two|2)\\s+)?';
const WEEKLY_PHRASE_SOURCES = [
  // "weekly", "every other week on tue and thu"
  `(?:(?:bi-?)?weekly|fortnightly|${EVERY_SOURCE}(?:(?:teaching\\s+)?weeks?|fortnight))(?:\\s+(?:on\\s+)?${WEEKDAY_LIST_SOURCE})?`,
  // "every other friday"
  `${EVERY_SOURCE}${WEEKDAY_LIST_SOURCE}`,
  // "on mondays and thursdays", but not "mondays lecture", which lacks an apostrophe.
  `(?:on\\s+)?(?=[a-z]+days\\b)${WEEKDAY_LIST_SOURCE}(?=\\W*$|\\s+(?:\\d|at\\b|by\\b|noon))`,
  '(?:every|each)\\s+(?:week)?day',
];
const WEEKLY_PHRASE_PATTERN = new RegExp(
  `\\b(?:${WEEKLY_PHRASE_SOURCES.join('|')})\\b(?!['’])`,
  'gi',
);
const WEEKDAY_PATTERN = new RegExp(`\\b${WEEKDAY_SOURCE}`, 'gi');
/** "other" in "every other week" */
const TWO_WEEK_INTERVAL_PATTERN = /other|second|two|2|fortnight|^bi/i;
const WORKING_DAY_INDEXES = [1, 2, 3, 4, 5];

/** `weekdayIndexes` is empty if the phrase names no day, as "weekly" does. */
type WeeklyPhrase = Omit<WeeklyRule, 'kind'> & { range: TextRange };

function parseWeekdayIndexes(phrase: string): number[] {
  const names = phrase.match(WEEKDAY_PATTERN);
  if (names) return [...new Set(names.map(getWeekdayIndex))];
  if (phrase.endsWith('weekday')) return WORKING_DAY_INDEXES;
  return phrase.endsWith('day') ? [0, ...WORKING_DAY_INDEXES, 6] : [];
}

/** The last phrase counts, so that "weekly quiz every friday" keeps its name. */
export function findWeeklyPhrase(text: string): WeeklyPhrase | null {
  const match = Array.from(text.matchAll(WEEKLY_PHRASE_PATTERN)).at(-1);
  if (!match) return null;
  return {
    intervalWeekCount: TWO_WEEK_INTERVAL_PATTERN.test(match[0]) ? 2 : 1,
    weekdayIndexes: parseWeekdayIndexes(match[0].toLowerCase()),
    range: createRange(match.index, match[0]),
  };
}
