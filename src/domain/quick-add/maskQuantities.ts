import {
  DURATION_UNIT_SOURCE,
  MEASURE_UNIT_SOURCE,
  MONTH_SOURCE,
  PLURAL_NOUN_SOURCE,
  WEEKDAY_SOURCE,
} from './datePatterns';
import { markFourDigitTimes } from './normalizeTimes';
import { createRange, maskMatches, maskRange } from './textRange';

/** A lookbehind that excludes the last part of "14:00", "26/2", "law204" and "@1400hrs". */
const NUMBER_START_SOURCE = '(?<![\\w@]|\\d[-:./])';
/** "30", "1.5", "2,000", "2k" or "10-15" */
const AMOUNT_SOURCE = `${NUMBER_START_SOURCE}\\d[\\d,]*(?:\\.\\d+)?(?:[-–]\\d[\\d,]*)?k?`;

const QUANTITY_PATTERNS = [
  // "£30", "1/2 of", "18/25 marks"
  /[£$€]\d[\d,.]*|\b\d\/\d\s+(?:of|page|hour)\b|\b\d+\/\d+\s+(?:marks|points)\b/gi,
  // "30%", "2000 words"
  new RegExp(`${AMOUNT_SOURCE}[\\s-]*${MEASURE_UNIT_SOURCE}`, 'gi'),
  // "10 mins", but not "in 10 mins" or "2 weeks from now".
  new RegExp(
    `(?<!\\b(?:in|within|next)\\s+)${AMOUNT_SOURCE}[\\s-]*${DURATION_UNIT_SOURCE}(?!\\s+(?:from|before|after|today|(?<=weeks )(?:tomorrow|on ${WEEKDAY_SOURCE}))\\b)`,
    'gi',
  ),
  // "2k", "1.5k", "2,000", "1500w"
  /\b\d+(?:\.\d)?k\b|\b\d{1,2},\d{3}\b|\b\d{3,5} ?(?:w|wds|wc)\b/gi,
  // A count of anything else: "6 sources", but not "march 5 stats quiz" or "at 4 stats quiz".
  new RegExp(
    `(?<!(?:\\b(?:at|by|in|within|next|${MONTH_SOURCE})|@)\\s+)${NUMBER_START_SOURCE}\\d{1,3}\\s+(?!${WEEKDAY_SOURCE}\\b|${DURATION_UNIT_SOURCE})[a-z]{2,}s\\b`,
    'gi',
  ),
];

/** Work whose length is given in words. */
const WRITTEN_WORK_PATTERN =
  /\b(?:abstract|assignment|blog|case (?:note|study)|commentary|coursework|critique|dissertation|draft|essay|paper|problem question|proposal|reflect(?:ion|ive)|report|review|summary|thesis|write|writeup)s?\b/i;
/** "1500" or "750" with no unit, but not "at 1500", "1500hrs", "0900" or a part of "5/3/2100". */
const ROUND_NUMBER_PATTERN = new RegExp(
  `(?<!(?:\\b(?:at|by)|@)\\s+)${NUMBER_START_SOURCE}[1-9]\\d{0,2}[05]0\\b(?![-–]\\d| ?[ap]m\\b|[\\s-]*(?:${MEASURE_UNIT_SOURCE}|${DURATION_UNIT_SOURCE}|${PLURAL_NOUN_SOURCE}))`,
  'gi',
);
/** "2000 words", "2k-word" or "1500w" */
const STATED_WORD_COUNT_PATTERN = /\dk?[\s-]*(?:words?|wds|wc)\b|\d{3}w\b/i;
/** "4pm", "14:00", "noon" or "at 4" */
const STATED_TIME_PATTERN = /\d ?[ap]\.?m\b|\d:\d\d|\b(?:noon|midday|midnight|at \d)/i;
/** Most word limits are a multiple of this. */
const WORD_LIMIT_STEP = 500;

/** Returns whether `digits`, at `index` of `text`, are more likely a time than a word count. */
function isLikelyTime(text: string, digits: string, index: number): boolean {
  if (markFourDigitTimes(text)[index - 1] !== '@' || STATED_TIME_PATTERN.test(text)) return false;
  return Number(digits) % WORD_LIMIT_STEP !== 0 || STATED_WORD_COUNT_PATTERN.test(text);
}

/** Masks the word count in "essay fri 1500", but not the time in "essay fri 1400". */
export function maskWordCounts(text: string): string {
  if (!WRITTEN_WORK_PATTERN.test(text)) return text;
  return [...text.matchAll(ROUND_NUMBER_PATTERN)]
    .filter((match) => !isLikelyTime(text, match[0], match.index))
    .map((match) => createRange(match.index, match[0]))
    .reduce(maskRange, text);
}

/** "30" in "5 march 30", with a plural after it, unless it starts a time or abbreviates `years`. */
function createTrailingNumberPattern(years: number[]): RegExp {
  const dateSource = `(?:\\d(?:st|nd|rd|th)?\\s+(?:of\\s+)?${MONTH_SOURCE}|end of ${MONTH_SOURCE}|\\b${MONTH_SOURCE}\\s+\\d{1,2}(?:st|nd|rd|th)?)`;
  const yearSource = `(?:${years.map((year) => year % 100).join('|')})(?!\\s+[a-z]+s\\b)`;
  const timeEndSource = '[-–:.]\\d|\\s*(?:[ap]\\.?m|noon|midday|midnight|o.?clock)\\b';
  return new RegExp(
    `(?<=${dateSource},?\\s+)(?!${yearSource})\\d{1,3}\\b(?!${timeEndSource})(?:\\s+[a-z]+s\\b)?`,
    'gi',
  );
}

/** Masks the amounts that chrono-node would read as the day, year or hour of an adjacent date. */
export function maskQuantities(text: string, now: Date): string {
  const year = now.getFullYear();
  return [...QUANTITY_PATTERNS, createTrailingNumberPattern([year, year + 1])].reduce(
    maskMatches,
    text,
  );
}
