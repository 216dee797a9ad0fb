import { estimateTextWidth } from '@/theme/textWidth';
import type { ScaledFont } from '@/theme/typography';

/** "N" in "ECON201", "/" in "Lecture/Lab" or "-" in "Check-in": a long word may break after it. */
const WORD_PART_END_PATTERN = /[A-Z](?=\d{3})|[/-]/g;
/** The start of "torships" in "Preceptorships": a consonant and a vowel, away from both ends. */
const SYLLABLE_START_PATTERN = /(?<=[a-z]{3})(?=[b-df-gj-np-tvwz]h?[aeiouy])(?=[a-z]{4})/g;

export interface TextArea {
  width: number;
  font: ScaledFont;
}

function fitsOneLine(text: string, { width, font }: TextArea): boolean {
  return estimateTextWidth(text, font) <= width;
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
