import { isTitleCase } from './sentences';
import { FUNCTION_WORDS } from '../vocabulary/wordLists';
import { hasWorkNoun } from '../vocabulary/workNouns';

/** "Market" or "A", but not "SWOT" or "McDonald". */
const FIRST_WORD_PATTERN = /^(?:[A-Z][a-z]+|A(?= ))\b/;
/** "Results and Discussion" in "Results and Discussion of Experiment B". */
const LEADING_WORDS_PATTERN = /^(?:(?:[A-Z][a-z]+|A|and)\b[ ,-]*)+/;
/** "METHOD" or "MARKET ANALYSIS", but not the acronyms of "REST API". */
const UPPER_CASE_PATTERN = /^(?=.*[A-Z]{5})[^a-z]{6,}$/;

/** Lowercases the start of `text` so that it can follow a verb. A title that may hold names is kept. */
export function toMidSentenceCase(text: string): string {
  const toLowerCase = (match: string): string => match.toLowerCase();
  if (UPPER_CASE_PATTERN.test(text)) return text.toLowerCase();
  if (hasWorkNoun(LEADING_WORDS_PATTERN.exec(text)?.[0] ?? '')) {
    return text.replace(LEADING_WORDS_PATTERN, toLowerCase);
  }
  const [firstWord = ''] = text.split(' ', 1);
  const mayBeName =
    / [A-Z][a-z]/.test(text) && isTitleCase(text) && !FUNCTION_WORDS.has(firstWord.toLowerCase());
  return mayBeName ? text : text.replace(FIRST_WORD_PATTERN, toLowerCase);
}
