import { foldText } from '../text/normalizeText';

const APOSTROPHE_PATTERN = /['’]/g;
/** ", " in "California, Berkeley" */
const WORD_SEPARATOR_PATTERN = /[^\p{L}\p{N}]+/u;

/** Returns comparable words: "King’s Collège" becomes `['kings', 'college']`. */
export function splitNameWords(text: string): string[] {
  return foldText(text)
    .replace(APOSTROPHE_PATTERN, '')
    .split(WORD_SEPARATOR_PATTERN)
    .filter(Boolean);
}
