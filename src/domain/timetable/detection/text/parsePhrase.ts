import { listPatternMatches } from './listPatternMatches';
import { foldText } from '../../../text/normalizeText';
import { CLASS_TYPES, STANDALONE_CLASS_TYPES } from '../../vocabulary/classTypes';
import { KIND_KEYWORDS, STANDALONE_EXAM_WORDS, SUBJECT_PHRASES } from '../../vocabulary/eventKinds';
import {
  CONNECTIVES,
  DELIVERY_WORDS,
  HONORIFICS,
  NUMBERED_QUALIFIERS,
} from '../../vocabulary/qualifiers';
import { type PhraseMatch, WORD_PATTERN } from '../../vocabulary/Vocabulary';

/** The reading of a text without separators, such as "Organic Chemistry Lab Group 2". */
export interface Phrase {
  words: string[];
  /** "Organic Chemistry Lab". Empty if the text holds only types, groups, rooms or staff. */
  name: string;
  /** `name` without a class type or exam word at either end: "Organic Chemistry". */
  stem: string;
  classType: string | null;
}

interface Token {
  word: string;
  startIndex: number;
  endIndex: number;
}

type WordRange = Pick<PhraseMatch<unknown>, 'startIndex' | 'endIndex'>;

const MASKED_WORD = '_';
const NUMBER_PATTERN = /^\d/;
const LATIN_WORD_PATTERN = /^[a-z]+$/;
/** A number or one Latin letter. One Chinese character can be a name. */
const SIMPLE_IDENTIFIER_PATTERN = /^(\d+|[a-z])$/;
/** The signs that belong to the word before them: "C++", "C#", "Why War?" */
const WORD_SUFFIX_PATTERN = /^[+#?!]+/;
/** A name that ends with its honorific: "LEE SAM DR" */
const STAFF_NAME_PATTERN = /^(\S+ ){1,3}(dr|prof)\.?$/i;
/** The initial of a class type: "V Statik", "Statik Ü" */
const TYPE_INITIAL_PATTERN = /^[VÜUSPTLW] | [VÜUSPTLW]$/;

/** True for a number, a single letter, and the letters of "AL1" or "CLAa02". */
function isIdentifier(tokens: readonly Token[], index: number): boolean {
  const token = tokens[index];
  if (!token) return false;
  if (SIMPLE_IDENTIFIER_PATTERN.test(token.word)) return true;
  const next = tokens[index + 1];
  if (next?.startIndex !== token.endIndex || !NUMBER_PATTERN.test(next.word)) return false;
  return token.word.length <= (next.word.length > 1 ? 4 : 2) && LATIN_WORD_PATTERN.test(token.word);
}

/** Returns `tokens` up to the first group, room, period or member of staff. */
function removeQualifiers(tokens: Token[], words: string[]): Token[] {
  const qualifierIndex = words.findIndex((_, index) => {
    const qualifier = NUMBERED_QUALIFIERS.matchAt(words, index);
    if (qualifier) return isIdentifier(tokens, qualifier.endIndex);
    return index + 1 < words.length && HONORIFICS.matchAt(words, index) !== null;
  });
  if (qualifierIndex === -1) return tokens;
  // "G1 Algebra" and "S3 Algebra" start with an abbreviated qualifier.
  const isPrefix = qualifierIndex === 0 && tokens[0]?.endIndex === tokens[1]?.startIndex;
  return isPrefix
    ? removeQualifiers(tokens.slice(2), words.slice(2))
    : tokens.slice(0, qualifierIndex);
}

function isInRanges(ranges: readonly WordRange[], index: number): boolean {
  return ranges.some(({ startIndex, endIndex }) => startIndex <= index && index < endIndex);
}

function sliceText(text: string, tokens: readonly Token[]): string {
  const [first] = tokens;
  const last = tokens.at(-1);
  if (!first || !last) return '';
  const suffix = WORD_SUFFIX_PATTERN.exec(text.slice(last.endIndex))?.[0] ?? '';
  return text.slice(first.startIndex, last.endIndex) + suffix;
}

/** Returns the words that remain without the `activities` before and after the name. */
function findStemRange(
  words: string[],
  activities: WordRange[],
  isNameWord: boolean[],
  typeEndsName: boolean,
): WordRange {
  const firstNameIndex = isNameWord.indexOf(true);
  const lastNameIndex = isNameWord.lastIndexOf(true);
  // What follows "TD" or "Lecture with" is a room or a person, unlike "Advanced Lab Techniques".
  const endsName = ({ startIndex, endIndex }: WordRange): boolean =>
    startIndex > firstNameIndex &&
    (typeEndsName ||
      words[startIndex]?.length === 2 ||
      CONNECTIVES.matchAt(words, endIndex)?.value === 'other');
  const trailingActivity = activities.find(
    (activity) => activity.startIndex > lastNameIndex || endsName(activity),
  );
  let endIndex = trailingActivity?.startIndex ?? words.length;
  while (trailingActivity && DELIVERY_WORDS.matchAt(words, endIndex - 1)) endIndex -= 1;

  const hasLeadingActivity = activities.some(({ startIndex }) => startIndex < firstNameIndex);
  if (!hasLeadingActivity || trailingActivity) return { startIndex: 0, endIndex };
  // "Übung zu Optik" and "Übung zur Vorlesung Optik" both name "Optik".
  const startIndex = CONNECTIVES.matchAt(words, firstNameIndex)?.endIndex ?? firstNameIndex;
  return { startIndex: Math.max(isNameWord.indexOf(true, startIndex), startIndex), endIndex };
}

/** Returns the words of `text`. Those of the `SUBJECT_PHRASES` are masked, so that no list has them. */
function splitTokens(text: string): Token[] {
  const tokens = listPatternMatches(text, WORD_PATTERN).map((match) => ({
    word: foldText(match[0]),
    startIndex: match.index,
    endIndex: match.index + match[0].length,
  }));
  const subjects = SUBJECT_PHRASES.findMatches(tokens.map(({ word }) => word));
  return tokens.map((token, index) =>
    isInRanges(subjects, index) ? { ...token, word: MASKED_WORD } : token,
  );
}

/** With `typeEndsName`, what follows a class type is no part of the stem: "Optics Lab Sam Lee". */
export function parsePhrase(text: string, typeEndsName = false): Phrase {
  const allTokens = splitTokens(text);
  const allWords = allTokens.map(({ word }) => word);
  const tokens = STAFF_NAME_PATTERN.test(text) ? [] : removeQualifiers(allTokens, allWords);
  const words = tokens.map(({ word }) => word);

  const classTypes = CLASS_TYPES.findMatches(words);
  const standaloneTypes = STANDALONE_CLASS_TYPES.findMatches(words);
  const assessments = KIND_KEYWORDS.findMatches(words).filter(
    ({ value }) => value !== 'nonTeaching',
  );
  const activities = [...classTypes, ...assessments].sort(
    (left, right) => left.startIndex - right.startIndex,
  );
  const keywords = [...activities, ...DELIVERY_WORDS.findMatches(words)];
  const isNameWord = words.map(
    (_, index) => !isIdentifier(tokens, index) && !isInRanges(keywords, index),
  );

  const standaloneKeywords = [
    ...standaloneTypes,
    ...STANDALONE_EXAM_WORDS.findMatches(words),
    ...(activities.length > 0 ? CONNECTIVES.findMatches(words) : []),
  ];
  // "Clinical Practice" is a name, although each of its words can be a class type.
  const hasName =
    (classTypes.length === 0 &&
      standaloneTypes.length > 0 &&
      standaloneTypes.length + assessments.length > 1) ||
    isNameWord.some((isName, index) => isName && !isInRanges(standaloneKeywords, index));
  if (!hasName) {
    const classType = (classTypes[0] ?? standaloneTypes[0])?.value ?? null;
    return { words: allWords, name: '', stem: '', classType };
  }

  const stemRange = findStemRange(words, activities, isNameWord, typeEndsName);
  const name = sliceText(text, tokens);
  const stem = sliceText(text, tokens.slice(stemRange.startIndex, stemRange.endIndex));
  return {
    words: allWords,
    name,
    stem: stem.replace(TYPE_INITIAL_PATTERN, '') || name,
    classType:
      classTypes.find(({ startIndex }) => !isInRanges([stemRange], startIndex))?.value ?? null,
  };
}
