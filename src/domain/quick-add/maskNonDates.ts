import {
  DURATION_UNIT_SOURCE,
  MEASURE_UNIT_SOURCE,
  MONTH_SOURCE,
  PLURAL_NOUN_SOURCE,
  WEEKDAY_SOURCE,
} from './datePatterns';
import { WEEK_NUMBER_PATTERN } from './findNamedWeek';
import { maskQuantities } from './maskQuantities';
import { maskMatches } from './textRange';

const REFERENCE_LABEL_SOURCE =
  '(?:ch|chap|chapters?|pp?|pages?|qs?|questions?|ss?|sections?|ex|exercises?|arts?|paras?|fig|figure|table|rule|reg|regulation|directive|[ct]-)';
const NUMBERED_ITEM_SOURCE = '(?:part|lecture|article)';
const ITEM_LABEL_SOURCE = `(?:${NUMBERED_ITEM_SOURCE}|set|sheet|pset|lab|quiz|essay|assignment|homework|hw|seminar|tutorial|tute|prac|practical|workshop|worksheet|assessment|coursework|task|project|paper|draft|exam|midterm|test|unit|module|discussion)`;
/** "26" or "26th", but not the start of "12:00", "5 pm", "30%" or "6 sources". */
const DAY_OF_MONTH_SOURCE = `\\d{1,2}(?:st|nd|rd|th)?\\b(?![-–:.,/]\\d|[\\s-]*(?:[ap]\\.?m\\b|noon|mid(?:day|night)|o.?clock|${PLURAL_NOUN_SOURCE}|${MEASURE_UNIT_SOURCE}|${DURATION_UNIT_SOURCE}))`;

const TERM_SOURCE = '(?:term|sem|semester|trimester|quarter)';

/** Phrases that no parser reads whole, and of which a part alone would give the wrong day. */
const UNSUPPORTED_PHRASE_PATTERNS = [
  // "first monday of march"
  `(?:first|second|third|fourth|1st|2nd|3rd|4th) ${WEEKDAY_SOURCE} (?:of|in) (?:next )?\\w+`,
  // "friday after easter" or "fri of reading week", but not "friday after class".
  `${WEEKDAY_SOURCE} (?:after|before|of|in) (?:the )?(?:[a-z-]+ )?(?:easter|christmas|thanksgiving|break|holidays?|hols|vacation|exams|finals|reading week|swotvac|${TERM_SOURCE}|${MONTH_SOURCE}(?! \\d))`,
  // "week 6 next term", "sem 2 week 6"
  `(?:${WEEKDAY_SOURCE} )?(?:week|wk) ?\\d+,? (?:of )?(?:next ${TERM_SOURCE}|${TERM_SOURCE} \\d)`,
  `(?:next ${TERM_SOURCE}|${TERM_SOURCE} \\d),? (?:week|wk) ?\\d+(?: ${WEEKDAY_SOURCE})?`,
  // "the day before 26 feb"
  `(?<!\\b(?:a|one|1) )(?:day|night|week) (?:before|after) (?:${WEEKDAY_SOURCE} ?|\\d\\w* ${MONTH_SOURCE}|${MONTH_SOURCE} \\d\\w*|\\d+/\\d+)+`,
  // Speakers disagree on which week these mean.
  `(?:following ${WEEKDAY_SOURCE}|${WEEKDAY_SOURCE} after next)`,
].map((source) => new RegExp(`\\b${source}\\b`, 'gi'));

const NON_DATE_PATTERNS = [
  WEEK_NUMBER_PATTERN,
  // An ordinal that is not a day: "Sam's 21st", "a 1st", "Henry the 8th", the edition "(3rd)".
  /(?<=(?:['’]s|\b(?:an?|and|or|my|his|her|their|our|charles|edward|elizabeth|george|henry|james|louis|richard))\s+(?:the\s+)?)\d+(?:st|nd|rd|th)\b(?!\s+\w)|\(\d+(?:st|nd|rd|th)\)/gi,
  // A noun: "the sun", "last friday", "monday's", "24/7".
  /\b(?:the\s+(?:sun|sat)|sun (?:cream|screen)|sat nav|(?<!(?:due|by) )24\/7(?= [a-z])|last\s+[a-z]+|[a-z]+['’]s)\b/gi,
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
  // A number before a day's name: "12" in "lecture 12 tomorrow", but not in "at 12 tomorrow".
  new RegExp(
    `(?<=\\s)(?<!(?:\\b(?:at|by|${MONTH_SOURCE})|@)\\s+)\\d+(?:[-–.]\\d+)?(?=\\s+(?:by\\s+|on\\s+)?(?:today|tonight|tomorrow|tmrw?|${WEEKDAY_SOURCE})\\b)`,
    'gi',
  ),
  // A course number that would be read as the year: "3710" in "ece 3710 2/5".
  /\b\d{4}(?=\s+\d{1,2}\/\d)/g,
  // A name that begins like a weekday: "Sun Alliance case", "Sunday Times", "SAT practice".
  /\b(?:(?:Sun|Mon|Sat)(?= [A-Z][a-z]+ (?:v|case)\b)|Sunday Times\b|SAT(?= (?:prep|practice|test)))/g,
];

/**
 * Matches "3" in "problem set 3 feb 26". Where the day comes first, the number needs a label and is
 * at most 12, and "set 3 feb 27" is matched whole in 2027 because it has two readings.
 */
function createItemNumberPattern(isDayFirst: boolean, year: number): RegExp {
  const dateLookahead = `(?=\\s+${MONTH_SOURCE}\\s+${DAY_OF_MONTH_SOURCE})`;
  const source = isDayFirst
    ? `(?:\\b${ITEM_LABEL_SOURCE}\\s+|#)(?:\\d|1[0-2])${dateLookahead}(?:\\s+${MONTH_SOURCE}\\s+${year % 100}\\b)?`
    : `(?<=[\\s#])(?<!\\bat\\s)\\d+${dateLookahead}`;
  return new RegExp(source, 'gi');
}

export function maskUnsupportedPhrases(text: string): string {
  return UNSUPPORTED_PHRASE_PATTERNS.reduce(maskMatches, text);
}

/** Masks text that chrono-node would read as a date, or as the year or time of an adjacent date. */
export function maskNonDates(text: string, now: Date, isDayFirst: boolean): string {
  const patterns = [...NON_DATE_PATTERNS, createItemNumberPattern(isDayFirst, now.getFullYear())];
  return maskQuantities(patterns.reduce(maskMatches, text), now);
}
