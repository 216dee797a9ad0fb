import { capitalizeFirstLetter } from '../text/formatText';
import { listGroupNames } from '../timetable/detection/text/listGroupNames';
import { KIND_KEYWORDS, RESIT_WORDS } from '../timetable/vocabulary/eventKinds';
import { createWordList, splitWords } from '../timetable/vocabulary/Vocabulary';

/** "2", "B" or "II", but not the start of "2:30", "2h" or "2 hours" */
const ORDINAL = String.raw`(?:\d|[A-D]|I{1,3})(?![\w:./]| h)`;
/** "Paper 2", "Midterm 1", "Mock" or "Final" */
const NAME_PART_PATTERN = new RegExp(
  String.raw`\b(?:(paper|part|exam|test|quiz|prelim|mid-?term|osce) ?#?(${ORDINAL})|(mid-?term|final|mock|osce|viva|oral|practical|re-?sit|retake)\b)`,
  'gi',
);
const RESCHEDULING_WORDS =
  createWordList(`rescheduled, re-scheduled, postponed, moved, new date, new time
  extended, extension, reporté, reportée, verschoben, verlegt, verplaatst, aplazado, flyttad, rinviato`);
const FILLER_WORDS = new Set(
  'an and by deadline due for hand in is of on submission submit the to'.split(' '),
);
const NUMBER_PATTERN = /^\d+$/;

function formatNamePart([, noun, ordinal = '', word = '']: RegExpMatchArray): string {
  const name = (noun ?? word).toLowerCase().replace('-', '');
  const label = name === 'osce' ? 'OSCE' : capitalizeFirstLetter(name);
  return `${label} ${ordinal.toUpperCase()}`.trim();
}

/** Returns "Paper 2" for "LAW204 Exam (paper 2)", or null if `text` holds no name. */
export function findExamName(text: string): string | null {
  const parts = new Set([...text.matchAll(NAME_PART_PATTERN)].map(formatNamePart));
  return [...parts].slice(0, 3).join(' ') || null;
}

export function hasReschedulingWord(title: string): boolean {
  return RESCHEDULING_WORDS.hasMatch(splitWords(title));
}

function isSubset(first: readonly string[], second: readonly string[]): boolean {
  return first.every((item) => second.includes(item));
}

function isEitherSubset(first: readonly string[], second: readonly string[]): boolean {
  return isSubset(first, second) || isSubset(second, first);
}

/** False if the titles name different groups or papers, or only one is a resit. */
export function canBeSameExam(firstTitle: string, secondTitle: string): boolean {
  const listNameWords = (title: string): string[] => splitWords(findExamName(title) ?? '');
  return (
    RESIT_WORDS.hasMatch(splitWords(firstTitle)) ===
      RESIT_WORDS.hasMatch(splitWords(secondTitle)) &&
    isEitherSubset(listGroupNames(firstTitle), listGroupNames(secondTitle)) &&
    isEitherSubset(listNameWords(firstTitle), listNameWords(secondTitle))
  );
}

/** Omits filler words and those that announce a move or a cancellation. */
function listSignificantWords(title: string): string[] {
  const words = splitWords(title);
  const announcements = [
    ...RESCHEDULING_WORDS.findMatches(words),
    ...KIND_KEYWORDS.findMatches(words).filter(({ value }) => value === 'cancellation'),
  ];
  return words.filter(
    (word, index) =>
      !FILLER_WORDS.has(word) &&
      !announcements.some(({ startIndex, endIndex }) => index >= startIndex && index < endIndex),
  );
}

/** True if `title` has all the significant words of `part`: "LAW204 Essay 1" has those of "Essay due". */
export function includesTitle(title: string, part: string): boolean {
  const words = listSignificantWords(part);
  return words.length > 0 && isSubset(words, listSignificantWords(title));
}

export function isEitherTitleContained(firstTitle: string, secondTitle: string): boolean {
  return includesTitle(firstTitle, secondTitle) || includesTitle(secondTitle, firstTitle);
}

/** True if the titles share half of the shorter one's words, and their numbers agree. */
export function canBeSameWork(firstTitle: string, secondTitle: string): boolean {
  const first = listSignificantWords(firstTitle);
  const second = listSignificantWords(secondTitle);
  const isNumber = (word: string): boolean => NUMBER_PATTERN.test(word);
  const countNames = (words: string[]): number => words.filter((word) => !isNumber(word)).length;
  const sharedCount = countNames(first.filter((word) => second.includes(word)));
  return (
    sharedCount > 0 &&
    sharedCount * 2 >= Math.min(countNames(first), countNames(second)) &&
    isEitherSubset(first.filter(isNumber), second.filter(isNumber))
  );
}
