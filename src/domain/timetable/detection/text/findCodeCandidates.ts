import { listPatternMatches } from './listPatternMatches';
import { CLASS_TYPES } from '../../vocabulary/classTypes';
import { COURSEWORK_WORDS, KIND_KEYWORDS } from '../../vocabulary/eventKinds';
import { DELIVERY_WORDS, NUMBERED_QUALIFIERS } from '../../vocabulary/qualifiers';
import { splitWords } from '../../vocabulary/Vocabulary';

/** A token with the shape of a module code. Rooms, sections and cohorts have such shapes too. */
export interface CodeCandidate {
  code: string;
  index: number;
  /** A subject and at least three digits, which is by far the most common shape. */
  isConventional: boolean;
  /** "CS 61A" and "Math 101" read like the names "FISICA 2" and "Europe 1914". */
  isNameLike: boolean;
  /** Only a space separates it from the word before it, so it may be the end of a name. */
  isAfterWord: boolean;
}

/** "ECON", "I&C", "CSCI-UA", "CPEN_V", "CSE P" */
const SUBJECT = String.raw`\p{Lu}[\p{Lu}&]{1,7}(?:[-_]\p{Lu}{1,4}| \p{Lu}(?= ))?`;
/** "ECON2061", "MATH 231", "CSC207H1", "CS-A1110", "COMS W3134", "MATH 1ZA3", "ECON-UA 2" */
const CONVENTIONAL_SHAPE = String.raw`${SUBJECT}(?:[-_* ]?[A-Z]?\d{3,7}(?:[A-Z]{1,3}\d?|[a-z])?| \d[A-Z][A-Z\d]\d|(?<=-[GU][ABY]) \d\d?)`;
const OTHER_SHAPES = [
  // "01:198:111", which a section may follow
  String.raw`\d\d:\d{3}:\d{3}`,
  // "252-0027-00L", "15-213", "185.A91", "21W.755", "INB.04000UF"
  String.raw`(?:\d{1,4}|(?:\d\d?[A-Z]|[A-Z]{1,4})(?=\.))(?:[-.:][A-Z]?\d{2,6}){1,3}[A-Z]{0,2}`,
  // "CS3AI", "BSALGOR1KU", "MSLANG1A"
  String.raw`[A-Z]{2,8}\d[A-Z]{2,5}|[A-Z]{6,8}\d[A-Z]`,
  // "X_400999", "E_ABC1_MICRO"
  String.raw`[A-Z]_(?:\d{4,6}|[A-Z]{2,4}\d_[A-Z]{2,8})`,
  // "C2.2", "R1.01"
  String.raw`[A-Z]{1,3}\d(?:\.[A-Z\d]{1,2}){1,2}`,
  // "4TIN918U", "2IL50", "EDAA45", "H01A0B", "IP-18AN1E", "013107"
  String.raw`(?:[A-Z]{1,4}-)?(?=[A-Z]*\d[A-Z]*\d)[A-Z\d]{4,14}`,
];
const NAME_LIKE_SHAPES = [
  // "CS 61A", "DATA C8"
  String.raw`[A-Z]{2,7}(?:-| [CNRW]?)\d\d?[A-Z]{0,2}(?![.:]\d)`,
  // "BI-LIN", "KMA/LA1", "3F1", "Math 101" and "cs101", at the start of the text or of a bracket
  String.raw`(?<=^|[[(])(?:[A-Z]{2,3}-[A-Z]{2,4}\d?|[A-Z]{3}/[A-Z]{2,4}\d?(?![- ]\d)|\d[A-Z]\d|[A-Za-z]{2,7} ?\d{3,5}[A-Za-z]?(?![.:]\d|(?<=\d{4})-\d\d))`,
];
const CODE_PATTERN = new RegExp(
  String.raw`(?<![\p{L}\d])(?:(${CONVENTIONAL_SHAPE})|${OTHER_SHAPES.join('|')}|(${NAME_LIKE_SHAPES.join('|')}))(?![\p{L}\d])`,
  'gu',
);

const NON_CODE_PATTERNS = [
  // A year or a range of years: "2026", "2026-27", "1789-1914"
  /^(19|20)\d\d$|^(1\d|20)\d\d-(\d\d|(1\d|20)\d\d)$/,
  // A period of history: "SINCE 1865"
  /^(SINCE|TO|FROM|AFTER|BEFORE|UNTIL) 1\d{3}$/,
  // A term: "2026FA", "2026S1"
  /^20\d\d[A-Z]{1,2}\d?$/,
  // A date: "2026-10-05", "5.10.2026"
  /^20\d\d[-.]\d\d[-.]\d\d$|^[0-3]?\d[-.][01]\d[-.](20)?\d\d$/,
  // A time: "09:00", "10AM", "14H30"
  /^\d\d?(:\d\d(?!\d).*|[AP]M|H\d\d)$/,
];
/** The language level in "Spanish B2.1" or the year in "Europe since 1815" */
const NAME_SUFFIX_PATTERN = /^([ABC][12]\.[12]|1[4-8]\d\d)$/;
/** "COM " before "SCI 131" */
const SUBJECT_PREFIX_PATTERN = /^[A-Z&]{2,4} $/;
/** "CM1005", but not the booking number "ID 482913" */
const SHORT_SUBJECT_PATTERN = /^[A-Z]{2,3}(?:[- ]\d{3,4}|\d{3,6})(?!\d)/;
/** "-B1-" */
const IDENTIFIER_JOINER_PATTERN = /^-[A-Z\d]{1,3}-$/;
const AFTER_WORD_PATTERN = /\p{L} $/u;
const BEFORE_LOWER_CASE_PATTERN = /^ \p{Ll}/u;

function startsWithKeyword(words: readonly string[]): boolean {
  return [CLASS_TYPES, KIND_KEYWORDS, DELIVERY_WORDS, COURSEWORK_WORDS].some((list) =>
    list.matchAt(words, 0),
  );
}

function isPlausibleCode(
  { code, index, isAfterWord, isNameLike }: CodeCandidate,
  text: string,
  isFirst: boolean,
): boolean {
  if (NON_CODE_PATTERNS.some((pattern) => pattern.test(code))) return false;
  // "DBS-LAB" is an abbreviated name and a class type.
  if (isNameLike && CLASS_TYPES.matchAt(splitWords(code), 1)) return false;
  if (!isAfterWord) return true;
  const isInsideName = !isFirst && BEFORE_LOWER_CASE_PATTERN.test(text.slice(index + code.length));
  return !isInsideName && !NAME_SUFFIX_PATTERN.test(code);
}

/** True for a section, a room or a period: "LEC0101", "ROOM 101", "FALL 2026". */
function isNumberedKeyword({ code }: CodeCandidate): boolean {
  const words = splitWords(code);
  const isAbbreviated = words[0]?.length === 1;
  return (
    !isAbbreviated && (NUMBERED_QUALIFIERS.matchAt(words, 0) !== null || startsWithKeyword(words))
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

/** Removes the later parts of a hyphenated identifier, such as "1E25" in "5100-B1-1E25". */
function removeCodeSuffixes(candidates: CodeCandidate[], text: string): CodeCandidate[] {
  return candidates.filter(({ index, isConventional }, candidateIndex) => {
    const previous = candidates[candidateIndex - 1];
    if (!previous || isConventional) return true;
    return !IDENTIFIER_JOINER_PATTERN.test(
      text.slice(previous.index + previous.code.length, index),
    );
  });
}

/** Extends a spaced code at the start of `text` to a subject of two words. */
function includeSubjectPrefix(candidate: CodeCandidate, text: string): CodeCandidate {
  const prefix = text.slice(0, candidate.index);
  const isSubjectPrefix =
    candidate.code.includes(' ') &&
    SUBJECT_PREFIX_PATTERN.test(prefix) &&
    !startsWithKeyword(splitWords(prefix));
  return isSubjectPrefix
    ? { ...candidate, code: prefix + candidate.code, index: 0, isAfterWord: false }
    : candidate;
}

export function findCodeCandidates(text: string): CodeCandidate[] {
  const candidates = listPatternMatches(text, CODE_PATTERN)
    .map((match) => ({
      code: match[0],
      index: match.index,
      isConventional: match[1] !== undefined,
      isNameLike: match[2] !== undefined,
      isAfterWord: AFTER_WORD_PATTERN.test(text.slice(Math.max(match.index - 2, 0), match.index)),
    }))
    .filter((candidate, index) => isPlausibleCode(candidate, text, index === 0));
  return removeNumberedKeywords(removeCodeSuffixes(candidates, text)).map((candidate) =>
    includeSubjectPrefix(candidate, text),
  );
}
