import { foldText } from '../../../text/normalizeText';

/** Everything but letters, digits, numerals such as "Ⅱ" and the signs of "C++" and "C#". */
const INSIGNIFICANT_PATTERN = /[^\p{L}\p{M}\p{Nl}\d+#]/gu;

/** Returns a key that is equal for spellings of one code or name, such as "CS 101" and "cs-101". */
export function toComparisonKey(text: string): string {
  return foldText(text).replace(INSIGNIFICANT_PATTERN, '');
}

export function getTitleMatchKey(title: string): string {
  return `title:${toComparisonKey(title)}`;
}
