import { MONTH_SOURCE, WEEKDAY_SOURCE } from './datePatterns';

const DOTTED_TIME_SOURCE = '([01]?\\d|2[0-3])\\.([0-5]\\d)';
/** "26 feb", "feb 26th", "26/2", "sunday 14" or "the 14th" */
const DATE_SOURCE = `(?:\\d(?:st|nd|rd|th)?\\s+(?:of\\s+)?${MONTH_SOURCE}|\\b(?:${MONTH_SOURCE}|${WEEKDAY_SOURCE})\\s+\\d{1,2}|\\d/\\d+|\\d(?:st|nd|rd|th))`;
const DOTTED_TIME_PATTERNS = [
  // "11.59pm"
  new RegExp(`(?<![\\d.])${DOTTED_TIME_SOURCE}(?=\\s*[ap]\\.?m\\b)`, 'gi'),
  // "14.00" in "26 feb 14.00"
  new RegExp(`(?<=${DATE_SOURCE},?\\s+)${DOTTED_TIME_SOURCE}\\b(?!\\.\\d)`, 'gi'),
];
/** "12" in "26 feb 12 noon" */
const REDUNDANT_HOUR_PATTERN = new RegExp(
  `(?<=${DATE_SOURCE},?\\s+)12(?=\\s+(?:noon|midday|midnight)\\b)`,
  'gi',
);
/** "p.m." in "11 p.m." */
const DOTTED_MERIDIEM_PATTERN = /(?<=\d\s*)[ap]\.m\b\.?/gi;

/** Rewrites the times whose hour chrono-node would read as a year. Every index stays valid. */
export function normalizeTimes(text: string): string {
  return DOTTED_TIME_PATTERNS.reduce(
    (result, pattern) => result.replace(pattern, '$1:$2'),
    text
      .replace(REDUNDANT_HOUR_PATTERN, 'at')
      .replace(DOTTED_MERIDIEM_PATTERN, (match) =>
        match.replaceAll('.', '').padStart(match.length),
      ),
  );
}
