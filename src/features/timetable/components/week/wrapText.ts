import { sum } from 'd3-array';

/** "N" in "ECON201", "/" in "Lecture/Lab" or "-" in "Check-in": a long word may break after it. */
const WORD_PART_END_PATTERN = /[A-Z](?=\d{3})|[/-]/g;
/** The start of "torships" in "Preceptorships": a consonant and a vowel, away from both ends. */
const SYLLABLE_START_PATTERN = /(?<=[a-z]{3})(?=[b-df-gj-np-tvwz]h?[aeiouy][a-z]{2})/g;
const NARROW_CHARACTER_PATTERN = /[ijltfrI1 .,:'/()-]/;
const WIDE_CHARACTER_PATTERN = /[mwMW\u1100-\uffff]/;
const CAPITAL_PATTERN = /[A-Z]/;

export interface TextArea {
  width: number;
  fontSize: number;
}

/** Returns the approximate width of `character` in Inter, as a fraction of the font size. */
function getWidthRatio(character: string): number {
  if (NARROW_CHARACTER_PATTERN.test(character)) return 0.31;
  if (WIDE_CHARACTER_PATTERN.test(character)) return 0.9;
  return CAPITAL_PATTERN.test(character) ? 0.69 : 0.58;
}

function fitsOneLine(text: string, { width, fontSize }: TextArea): boolean {
  return sum(text, getWidthRatio) * fontSize <= width;
}

function hyphenateWord(word: string, area: TextArea): string[] {
  if (fitsOneLine(word, area)) return [word];
  const breakIndex = [...word.matchAll(SYLLABLE_START_PATTERN)]
    .map(({ index }) => index)
    .findLast((index) => fitsOneLine(`${word.slice(0, index)}-`, area));
  if (breakIndex === undefined) return [word];
  return [`${word.slice(0, breakIndex)}-`, ...hyphenateWord(word.slice(breakIndex), area)];
}

function splitLongWord(word: string, area: TextArea): string[] {
  return fitsOneLine(word, area) ? [word] : word.replace(WORD_PART_END_PATTERN, '$& ').split(' ');
}

/** The last of `maxLineCount` lines holds all the words that remain. */
function fillLines(words: readonly string[], area: TextArea, maxLineCount = Infinity): string[] {
  const lines: string[] = [];
  for (const word of words.filter(Boolean)) {
    const extendedLine = `${lines.at(-1)} ${word}`;
    const startsLine =
      lines.length === 0 || (!fitsOneLine(extendedLine, area) && lines.length < maxLineCount);
    if (startsLine) lines.push(word);
    else lines[lines.length - 1] = extendedLine;
  }
  return lines;
}

/** Hyphenates the words that are wider than `area` only if all of `text` then fits `maxLineCount`. */
export function wrapText(text: string, area: TextArea, maxLineCount = Infinity): string[] {
  if (maxLineCount < 1) return [];
  const words = text.split(' ').flatMap((word) => splitLongWord(word, area));
  const hyphenatedLines = fillLines(
    words.flatMap((word) => hyphenateWord(word, area)),
    area,
  );
  return hyphenatedLines.length <= maxLineCount
    ? hyphenatedLines
    : fillLines(words, area, maxLineCount);
}
