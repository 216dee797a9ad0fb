import { CLASS_TYPES } from '../vocabulary/classTypes';
import { COURSEWORK_WORDS, KIND_KEYWORDS } from '../vocabulary/eventKinds';
import { DELIVERY_WORDS, NUMBERED_QUALIFIERS } from '../vocabulary/qualifiers';
import { splitWords } from '../vocabulary/Vocabulary';

/** A token with the shape of a module code. Rooms, sections and cohorts have such shapes too. */
export interface CodeCandidate {
  code: string;
  index: number;
  /** A subject and at least three digits, which is by far the most common shape. */
  isConventional: boolean;
  /** "CS 61A" and "Math 101" read like the names "FISICA 2" and "Europe 1914". */
  isNameLike: boolean;
}

/** "ECON", "I&C", "CSCI-UA", "CPEN_V", "CSE P" */
const SUBJECT = String.raw`\p{Lu}[\p{Lu}&]{1,7}(?:[-_]\p{Lu}{1,4}| \p{Lu}(?= ))?`;
/** "ECON2061", "MATH 231", "CSC207H1", "CS-A1110", "COMS W3134", "MATH 1ZA3" */
const CONVENTIONAL_SHAPE = String.raw`${SUBJECT}(?:[-_* ]?[A-Z]?\d{3,7}(?:[A-Z]{1,3}\d?|[a-z])?| \d[A-Z][A-Z\d]\d)`;
const OTHER_SHAPES = [
  // "252-0027-00L", "15-213", "01:198:111", "185.A91", "6.006", "INB.04000UF"
  String.raw`(?:\d{1,4}|[A-Z]{1,4}(?=\.))(?:[-.:][A-Z]?\d{2,6}){1,3}[A-Z]{0,2}`,
  // "CS3AI"
  String.raw`[A-Z]{2,4}\d[A-Z]{2,5}`,
  // "C2.2", "R1.01"
  String.raw`[A-Z]{1,3}\d(?:\.[A-Z\d]{1,2}){1,2}`,
  // "4TIN918U", "2IL50", "EDAA45", "H01A0B", "IP-18AN1E", "013107"
  String.raw`(?:[A-Z]{1,4}-)?(?=[A-Z]*\d[A-Z]*\d)[A-Z\d]{4,14}`,
];
const NAME_LIKE_SHAPES = [
  // "CS 61A"
  String.raw`[A-Z]{2,7}[- ]\d\d?[A-Z]{0,2}(?![.:]\d)`,
  // "BI-LIN", "Math 101" and "cs101", at the start of the text or of a bracket
  String.raw`(?<=^|[[(])(?:[A-Z]{2,3}-[A-Z]{2,4}\d?|[A-Za-z]{2,7} ?\d{3,5}[A-Za-z]?(?![.:]\d|(?<=\d{4})-\d\d))`,
];
const CODE_PATTERN = new RegExp(
  String.raw`(?<![\p{L}\d])(?:(${CONVENTIONAL_SHAPE})|${OTHER_SHAPES.join('|')}|(${NAME_LIKE_SHAPES.join('|')}))(?![\p{L}\d])`,
  'gu',
);

const NON_CODE_PATTERNS = [
  // A year or a range of years: "2026", "2026-27", "1789-1914"
  /^(19|20)\d\d$|^(1\d|20)\d\d-(\d\d|(1\d|20)\d\d)$/,
  // A term: "2026FA", "2026S1"
  /^20\d\d[A-Z]{1,2}\d?$/,
  // A date: "2026-10-05", "5.10.2026"
  /^20\d\d[-.]\d\d[-.]\d\d$|^[0-3]?\d[-.][01]\d[-.](20)?\d\d$/,
  // A time: "09:00", "10AM", "14H30"
  /^\d\d?(:\d\d(?!\d).*|[AP]M|H\d\d)$/,
];
/** "B2.1" in "Spanish B2.1" */
const LANGUAGE_LEVEL_PATTERN = /^[ABC][12]\.[12]$/;
/** "COM " before "SCI 131" */
const SUBJECT_PREFIX_PATTERN = /^[A-Z&]{2,4} $/;
/** "CM1005", but not the booking number "ID 482913" */
const SHORT_SUBJECT_PATTERN = /^[A-Z]{2,3}(?:[- ]\d{3,4}|\d{3,6})(?!\d)/;
const AFTER_WORD_PATTERN = /\p{L} $/u;
const BEFORE_LOWER_CASE_PATTERN = /^ \p{Ll}/u;

function startsWithKeyword(text: string): boolean {
  const words = splitWords(text);
  return [CLASS_TYPES, KIND_KEYWORDS, DELIVERY_WORDS, COURSEWORK_WORDS].some((list) =>
    list.matchAt(words, 0),
  );
}

function isPlausibleCode({ code, index }: CodeCandidate, text: string, isFirst: boolean): boolean {
  if (NON_CODE_PATTERNS.some((pattern) => pattern.test(code))) return false;
  if (!AFTER_WORD_PATTERN.test(text.slice(Math.max(index - 2, 0), index))) return true;
  const isInsideName = !isFirst && BEFORE_LOWER_CASE_PATTERN.test(text.slice(index + code.length));
  return !isInsideName && !LANGUAGE_LEVEL_PATTERN.test(code);
}

/** True for a section, a room or a period: "LEC0101", "ROOM 101", "FALL 2026". */
function isNumberedKeyword({ code }: CodeCandidate): boolean {
  const words = splitWords(code);
  const isAbbreviated = words[0]?.length === 1;
  return (
    !isAbbreviated && (NUMBERED_QUALIFIERS.matchAt(words, 0) !== null || startsWithKeyword(code))
  );
}

/** Subjects such as "CM", "SEC" and "HS" are spelled like keywords, so their position decides. */
function removeNumberedKeywords(candidates: CodeCandidate[]): CodeCandidate[] {
  const remaining = candidates.filter((candidate) => !isNumberedKeyword(candidate));
  const [first] = candidates;
  if (!first || first === remaining[0] || !SHORT_SUBJECT_PATTERN.test(first.code)) return remaining;
  const isOnlyCode =
    !first.code.includes(' ') && !remaining.some(({ isConventional }) => isConventional);
  return first.index === 0 || isOnlyCode ? [first, ...remaining] : remaining;
}

/** Extends a spaced code at the start of `text` to a subject of two words. */
function includeSubjectPrefix(candidate: CodeCandidate, text: string): CodeCandidate {
  const prefix = text.slice(0, candidate.index);
  const isSubjectPrefix =
    candidate.code.includes(' ') &&
    SUBJECT_PREFIX_PATTERN.test(prefix) &&
    !startsWithKeyword(prefix);
  return isSubjectPrefix ? { ...candidate, code: prefix + candidate.code, index: 0 } : candidate;
}

export function findCodeCandidates(text: string): CodeCandidate[] {
  const candidates = [...text.matchAll(CODE_PATTERN)]
    .map((match) => ({
      code: match[0],
      index: match.index,
      isConventional: match[1] !== undefined,
      isNameLike: match[2] !== undefined,
    }))
    .filter((candidate, index) => isPlausibleCode(candidate, text, index === 0));
  return removeNumberedKeywords(candidates).map((candidate) =>
    includeSubjectPrefix(candidate, text),
  );
}
