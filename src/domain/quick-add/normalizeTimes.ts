import {
  DURATION_UNIT_SOURCE,
  MEASURE_UNIT_SOURCE,
  MONTH_SOURCE,
  PLURAL_NOUN_SOURCE,
  WEEKDAY_SOURCE,
} from './datePatterns';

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
/** "by" in "friday by 4" */
const HOUR_PREPOSITION_PATTERN = new RegExp(
  `(?<=\\b${WEEKDAY_SOURCE} )by(?= (?:[1-9]|1[0-2])\\W*$)`,
  'gi',
);
/** "p.m." in "11 p.m." */
const DOTTED_MERIDIEM_PATTERN = /(?<=\d\s*)[ap]\.m\b\.?/gi;
const HOUR_SOURCE = '(?:[01]\\d|2[0-3])';
/** The space before "1400". Without "at" or "hrs", a number that may be a year, as 1914 is, does not count. */
const FOUR_DIGIT_TIME_SPACE_PATTERN = new RegExp(
  [
    `(?<=(?:${DATE_SOURCE}|\\b(?:${WEEKDAY_SOURCE}|today|tonight|tomorrow|tmrw?))(?: 20\\d\\d)?,?(?: by)?) (?=(?:0\\d[0-5]\\d|(?!20)${HOUR_SOURCE}(?:00|30)|(?:11|23)5[59])\\b(?![\\s-]*(?:${MEASURE_UNIT_SOURCE}|${DURATION_UNIT_SOURCE}|${PLURAL_NOUN_SOURCE})|[-–]\\d))`,
    `(?<=\\bat|@) (?=${HOUR_SOURCE}[0-5]\\d\\W*$)`,
    ` (?=${HOUR_SOURCE}[0-5]\\d ?(?:h|hrs)\\b)`,
  ].join('|'),
  'gi',
);

/** Rewrites "26 feb 1400" as "26 feb@1400", which `INFORMAL_PARSERS` reads. A colon would shift the indexes. */
export function markFourDigitTimes(text: string): string {
  return text.replace(FOUR_DIGIT_TIME_SPACE_PATTERN, '@');
}

/** Rewrites the times whose hour chrono-node would miss or read as a year. Every index stays valid. */
export function normalizeTimes(text: string): string {
  return DOTTED_TIME_PATTERNS.reduce(
    (result, pattern) => result.replace(pattern, '$1:$2'),
    text
      .replace(REDUNDANT_HOUR_PATTERN, 'at')
      .replace(HOUR_PREPOSITION_PATTERN, 'at')
      .replace(DOTTED_MERIDIEM_PATTERN, (match) =>
        match.replaceAll('.', '').padStart(match.length),
      ),
  );
}
