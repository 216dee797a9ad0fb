import { PHRASE_END_SOURCE, WEEKDAY_SOURCE } from './datePatterns';

/** "26.2" or "5.03", capturing the day and the month, but not a part of "£5.10" or "1.2.3". */
const DOTTED_NUMBER_PATTERN = /(?<![^\s(])([0-3]?\d)\.(0?[1-9]|1[0-2])\b(?![.-]\d)/g;
/** Text that a date follows and a section number does not: "due ", "essay ". */
const DATE_CUE_PATTERN =
  /\b(?:by|due|deadline|hand in|essay|(?<!lab )report|coursework|presentation|dissertation|portfolio|exam)[\s:,|]+$/i;
const PHRASE_END_PATTERN = new RegExp(`^${PHRASE_END_SOURCE}`, 'i');
/** "9.05" or "21.10" */
const CLOCK_TIME_PATTERN = /^(?:[01]?\d|2[0-3])\.\d\d$/;
/** Text that a time follows: "at ", "friday by ". */
const TIME_CUE_PATTERN = new RegExp(
  `(?:@|\\b(?:at|today|tonight|tomorrow|${WEEKDAY_SOURCE})(?: by)?)\\s*$`,
  'i',
);
/** Few textbooks have more chapters, so "26.2" is a date whereas "14.3" may be a section. */
const MAX_CHAPTER_NUMBER = 20;

/** Rewrites "26.2" as "26/2", which chrono-node reads, where it is not a section number or a time. */
export function convertDottedDates(text: string): string {
  return text.replace(DOTTED_NUMBER_PATTERN, (match, day: string, month: string, index: number) => {
    const textBefore = text.slice(0, index);
    const isTime = CLOCK_TIME_PATTERN.test(match) && TIME_CUE_PATTERN.test(textBefore);
    if (isTime || !PHRASE_END_PATTERN.test(text.slice(index + match.length))) return match;

    const isDate =
      DATE_CUE_PATTERN.test(textBefore) ||
      month.startsWith('0') ||
      Number(day) > MAX_CHAPTER_NUMBER;
    return isDate ? `${day}/${month}` : match;
  });
}
