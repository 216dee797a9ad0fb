export interface TextRange {
  startIndex: number;
  /** Exclusive. */
  endIndex: number;
}

/** Belongs to no word, number or date, so nothing matches within it or across it. */
const MASK_CHARACTER = '|';

export function createRange(startIndex: number, text: string): TextRange {
  return { startIndex, endIndex: startIndex + text.length };
}

export function doRangesOverlap(first: TextRange, second: TextRange): boolean {
  return first.startIndex < second.endIndex && second.startIndex < first.endIndex;
}

/** Hides `range` from later parsers. Every index stays valid. */
export function maskRange(text: string, { startIndex, endIndex }: TextRange): string {
  const mask = MASK_CHARACTER.repeat(endIndex - startIndex);
  return text.slice(0, startIndex) + mask + text.slice(endIndex);
}

export function maskMatches(text: string, pattern: RegExp): string {
  return text.replace(pattern, (match) => MASK_CHARACTER.repeat(match.length));
}

/** Extends `range` over the text before it that matches `prefixPattern`, which must end in `$`. */
export function extendRangeStart(text: string, range: TextRange, prefixPattern: RegExp): TextRange {
  const match = prefixPattern.exec(text.slice(0, range.startIndex));
  return match ? { ...range, startIndex: match.index } : range;
}

/** Splits `text` at the bounds of `ranges`, which must be sorted and must not overlap. */
export function splitByRanges<Range extends TextRange>(
  text: string,
  ranges: readonly Range[],
): { text: string; range: Range | null }[] {
  const segments: { text: string; range: Range | null }[] = [];
  let index = 0;
  for (const range of ranges) {
    segments.push({ text: text.slice(index, range.startIndex), range: null });
    segments.push({ text: text.slice(range.startIndex, range.endIndex), range });
    index = range.endIndex;
  }
  segments.push({ text: text.slice(index), range: null });
  return segments.filter((segment) => segment.text !== '');
}
