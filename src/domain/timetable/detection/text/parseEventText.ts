import { type CodeCandidate, findCodeCandidates } from './findCodeCandidates';
import { joinWordLists } from './joinWordLists';
import { parsePhrase, type Phrase } from './parsePhrase';
import { collapseWhitespace } from '../../../text/normalizeText';
import { NUMBERED_QUALIFIERS } from '../../vocabulary/qualifiers';

/** The text between two separators. */
export interface Segment extends Phrase {
  text: string;
  /** The separator before the segment, as written. Null after a code. */
  separator: string | null;
  isBracketed: boolean;
  /** Follows a code that starts a field, as "Algebra" does in "Sam Lee, AB1234 Algebra". */
  isAttachedToCode: boolean;
}

export interface ParsedText {
  codeCandidates: CodeCandidate[];
  segments: Segment[];
}

/** Replaces a code while the text is split. */
const CODE_PLACEHOLDER = '¦';
/** A run of brackets, list punctuation and spaced dashes: " - ", ", ", ") [" */
const SEPARATOR_PATTERN = /((?: ?[()[\]{}<>|;,:/@•·¦（）【】，：]| [-–—]+(?= ))+ ?)/;
const FIELD_START_CODE_PATTERN = /[-–,;|] ¦ $/;
/** The last bracket of a separator, captured if it is an opening one. */
const LAST_BRACKET_PATTERN = /([([{<（【])[^)\]}>）】]*$|[)\]}>）】][^([{<（【]*$/;
const URL_PATTERN = /https?:\/\/\S+/g;
/** "10:30 AM", "9am", "14h30", "5.10.2026", "5/10/26", "2026FA" */
const TIME_OR_DATE_PATTERN =
  /\b\d\d?(?:[:.]\d\d)? ?[ap]\.?m\b\.?|\b\d\d?[:h]\d\d\b|\b\d\d?\.\d\d?\.(?:\d{4})?|\b\d\d?\/\d\d?\/\d{2,4}\b|\b20\d\d[a-z]{1,2}\d?\b/gi;
/** The position of a class in its series: " #3", " 3/12", " 3 of 12" */
const COUNTER_PATTERN = / #\d+| \d\d?(?:\/| of )\d\d?$/g;
/** The faculty joined to a code: "SC/" in "SC/MATH 1300" */
const CODE_PREFIX_PATTERN = /^[A-Z]{2}\/$/;
/** The offering or section joined to a code: "-4-FY", "_AUT_U_1", "-vl", but not "-DATA MINING". */
const CODE_SUFFIX_PATTERN =
  /^(?:[-_.*](?:[A-Z]*\d[A-Z\d]*|[A-Z]{1,6}(?! [A-Z])|[a-z]{2})(?![\p{L}\d]))+/u;
/** The section after a code: " 001", " L2A", or " AB" with no name after it. */
const SECTION_PATTERN = /^ (?:\d{2,4}|[A-Z]{1,2}\d[A-Z\d]{0,2}|[A-Z]{1,3}(?! ?[\p{L}&]))(?= |$)/u;

/** Replaces each code with a placeholder, and returns the suffixes and sections removed with them. */
function removeCodes(
  text: string,
  candidates: CodeCandidate[],
): { remainder: string; suffixes: string[] } {
  let remainder = text.slice(0, candidates[0]?.index).replace(CODE_PREFIX_PATTERN, '');
  const suffixes = candidates.map(({ code, index }, candidateIndex) => {
    const followingText = text.slice(index + code.length, candidates[candidateIndex + 1]?.index);
    const suffix =
      (CODE_SUFFIX_PATTERN.exec(followingText) ?? SECTION_PATTERN.exec(followingText))?.[0] ?? '';
    remainder += CODE_PLACEHOLDER + followingText.slice(suffix.length);
    return suffix;
  });
  return { remainder, suffixes: suffixes.filter(Boolean) };
}

function splitSegments(text: string, getPhrase: (text: string) => Phrase): Segment[] {
  // The pattern captures, so the parts alternate between segments and separators.
  const parts = joinWordLists(text.split(SEPARATOR_PATTERN));
  const segments: Segment[] = [];
  let isBracketed = false;
  for (let index = 0; index < parts.length; index += 2) {
    const separator = parts[index - 1] ?? '';
    const segmentText = parts[index] ?? '';
    const lastBracket = LAST_BRACKET_PATTERN.exec(separator);
    if (lastBracket) isBracketed = lastBracket[1] !== undefined;
    if (segmentText === '') continue;
    const { words, name, stem, classType } = getPhrase(segmentText);
    // "Room" stands alone once "B204" has been removed as a code candidate.
    const isCodeLabel =
      parts[index + 1]?.startsWith(` ${CODE_PLACEHOLDER}`) && NUMBERED_QUALIFIERS.getValue(words);
    if (words.length === 0 || isCodeLabel) continue;
    segments.push({
      words,
      name,
      stem,
      classType,
      text: segmentText.trim(),
      separator: separator.includes(CODE_PLACEHOLDER) ? null : separator,
      isBracketed,
      isAttachedToCode: FIELD_START_CODE_PATTERN.test(separator),
    });
  }
  return segments;
}

/**
 * Splits one line of an event into the tokens that may be codes and the segments around them. A
 * caller with many lines passes a memoized `getPhrase`, because distinct lines share segments.
 */
export function parseEventText(
  line: string,
  { allowsNameLikeCodes = true, getPhrase = parsePhrase } = {},
): ParsedText {
  const text = collapseWhitespace(line.replace(URL_PATTERN, ''));
  const codeCandidates = findCodeCandidates(text).filter(
    ({ isNameLike }) => allowsNameLikeCodes || !isNameLike,
  );
  const { remainder, suffixes } = removeCodes(text, codeCandidates);
  const plainText = remainder
    .replace(TIME_OR_DATE_PATTERN, '|')
    .replace(COUNTER_PATTERN, '|')
    .replaceAll('_', ' ');
  // A suffix names no module, but it may give the class type: "COMP1001_LEC".
  const suffixSegments = suffixes
    .flatMap((suffix) => splitSegments(suffix, getPhrase))
    .map((segment) => ({ ...segment, name: '', stem: '' }));
  return {
    codeCandidates,
    segments: [...splitSegments(collapseWhitespace(plainText), getPhrase), ...suffixSegments],
  };
}
