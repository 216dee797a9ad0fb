import {
  DURATION_UNIT_SOURCE,
  MEASURE_UNIT_SOURCE,
  MONTH_SOURCE,
  WEEKDAY_SOURCE,
} from './datePatterns';
import { WEEK_NUMBER_PATTERN } from './findNamedWeek';
import { maskQuantities } from './maskQuantities';
import { maskMatches } from './textRange';

const REFERENCE_LABEL_SOURCE =
  '(?:ch|chap|chapters?|pp?|pages?|qs?|questions?|ss?|sections?|ex|exercises?|arts?|paras?|fig|figure|table|rule|reg|regulation|directive|[ct]-)';
const NUMBERED_ITEM_SOURCE = '(?:part|lecture|article)';
const ITEM_LABEL_SOURCE = `(?:${NUMBERED_ITEM_SOURCE}|set|sheet|pset|lab|quiz|essay|assignment|homework|hw|seminar|tutorial)`;
/** "26" or "26th", but not the start of "12:00", "5 pm", "30%" or "6 sources". */
const DAY_OF_MONTH_SOURCE = `\\d{1,2}(?:st|nd|rd|th)?\\b(?![-–:.,/]\\d|[\\s-]*(?:[ap]\\.?m\\b|noon|mid(?:day|night)|o.?clock|[a-z]+s\\b|${MEASURE_UNIT_SOURCE}|${DURATION_UNIT_SOURCE}))`;

const NON_DATE_PATTERNS = [
  WEEK_NUMBER_PATTERN,
  // An ordinal that is not a day: "Sam's 21st", "a 1st", "Henry the 8th", the edition "(3rd)".
  /(?<=(?:['’]s|\b(?:an?|and|or|my|his|her|their|our|charles|edward|elizabeth|george|henry|james|louis|richard))\s+(?:the\s+)?)\d+(?:st|nd|rd|th)\b(?!\s+\w)|\(\d+(?:st|nd|rd|th)\)/gi,
  // A noun: "the sun", "last friday", "monday's".
  /\b(?:the\s+(?:sun|sat)|last\s+[a-z]+|[a-z]+['’]s)\b/gi,
  // A reference: "ch 3", "pp. 10-12", "para 4.30" or "C-1/05", but not "question 26 feb".
  new RegExp(
    `\\b${REFERENCE_LABEL_SOURCE}\\.?\\s*\\d+(?:[-–.:/,]\\d+)*\\b(?!\\s+${MONTH_SOURCE}\\b(?!\\s+${DAY_OF_MONTH_SOURCE}))`,
    'gi',
  ),
  // An item's decimal number or a price: "lecture 21.2", "pay Sam 5.05".
  new RegExp(
    `(?<=\\b(?:${NUMBERED_ITEM_SOURCE}|pay \\w+)\\s+)\\d+\\.\\d+\\b(?!\\.\\d|\\s*[ap]m)`,
    'gi',
  ),
  // An item's number before a month-first date: "set 3" in "problem set 3 feb 26".
  new RegExp(
    `\\b${ITEM_LABEL_SOURCE}\\s+\\d+(?=\\s+${MONTH_SOURCE}\\s+${DAY_OF_MONTH_SOURCE})`,
    'gi',
  ),
  // A number before a day's name: "12" in "lecture 12 tomorrow", but not in "at 12 tomorrow".
  new RegExp(
    `(?<=\\s)(?<!(?:\\b(?:at|by|${MONTH_SOURCE})|@)\\s+)\\d+(?:[-–.]\\d+)?(?=\\s+(?:by\\s+|on\\s+)?(?:today|tonight|tomorrow|tmrw?|${WEEKDAY_SOURCE})\\b)`,
    'gi',
  ),
  // A name that begins like a weekday: "Sun Alliance case", "Sunday Times", "SAT practice".
  /\b(?:(?:Sun|Mon|Sat)(?= [A-Z][a-z]+ (?:v|case)\b)|Sunday Times\b|SAT(?= (?:prep|practice|test)))/g,
];

/** Masks text that chrono-node would read as a date, or as the year or time of an adjacent date. */
export function maskNonDates(text: string, now: Date): string {
  return maskQuantities(NON_DATE_PATTERNS.reduce(maskMatches, text), now);
}
