import { truncateText } from '@/domain/text/truncateText';
import { estimateTextWidth } from '@/theme/textWidth';
import type { ScaledFont } from '@/theme/typography';

/** "Glossopharyngeal" of "Glossopharyngeal nerve". */
const FIRST_WORD_PATTERN = /^[A-Za-z\u00c0-\u052f]+/;

/**
 * Returns the length of the longest prefix of `text` that fits `width`. It includes the whole first
 * word, which `Text` reduces to fit.
 */
function getFittingLength(text: string, width: number, font: ScaledFont): number {
  let remainingWidth = width;
  let length = 0;
  for (const character of text) {
    remainingWidth -= estimateTextWidth(character, font);
    if (remainingWidth < 0) break;
    length += character.length;
  }
  return Math.max(length, text.match(FIRST_WORD_PATTERN)?.[0].length ?? 0);
}

/** Returns the whole words of `text` that are expected to fit `lineCount` lines of `width`. */
export function truncateToLines(
  text: string,
  { lineCount, width, font }: { lineCount: number; width: number; font: ScaledFont },
): string {
  let remainingText = text;
  for (let lineNumber = 1; lineNumber < lineCount; lineNumber += 1) {
    const length = getFittingLength(remainingText, width, font);
    const wordStart = remainingText.lastIndexOf(' ', length) + 1;
    remainingText = remainingText.slice(wordStart || length);
  }
  if (getFittingLength(remainingText, width, font) === remainingText.length) return text;

  const lastLineLength = getFittingLength(
    remainingText,
    width - estimateTextWidth('…', font),
    font,
  );
  return truncateText(text, text.length - remainingText.length + lastLineLength);
}
