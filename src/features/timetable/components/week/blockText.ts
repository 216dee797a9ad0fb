export const BLOCK_PADDING = 5;

/** A narrower block cuts most words, so its text is rotated. */
const MIN_HORIZONTAL_WIDTH = 40;
/** The average width of a bold letter, as a fraction of the font size. */
const LETTER_WIDTH_RATIO = 0.6;
const MAX_TITLE_LINE_COUNT = 3;
/** "N" in "ECON201", or "/" in "Lecture/Lab": a word that is too long may break after it. */
const WORD_PART_END_PATTERN = /[A-Z](?=\d{3})|\//g;

interface TextArea {
  width: number;
  fontSize: number;
}

interface BlockTextLayout extends TextArea {
  isRotated: boolean;
  lineCount: number;
  /** The space before the first line. It shrinks in a block that fits only one line. */
  inset: number;
}

export function getBlockTextLayout(
  block: { width: number; height: number },
  { fontSize, lineHeight }: { fontSize: number; lineHeight: number },
): BlockTextLayout {
  const isRotated = block.width < MIN_HORIZONTAL_WIDTH && block.height > block.width;
  const [width, height] = isRotated ? [block.height, block.width] : [block.width, block.height];
  const lineCount = Math.max(1, Math.floor((height - BLOCK_PADDING) / lineHeight));
  const centeredInset = (height - lineCount * lineHeight) / 2;
  const topInset = Math.min(BLOCK_PADDING, (height - lineHeight) / 2);
  const inset = isRotated ? centeredInset : topInset;
  return { isRotated, lineCount, inset, fontSize, width: width - BLOCK_PADDING };
}

/** Breaks `text` between words only. The last of `maxLineCount` lines holds all that remains. */
function wrapWords(text: string, { width, fontSize }: TextArea, maxLineCount: number): string[] {
  if (maxLineCount < 1) return [];
  const maxLength = width / (fontSize * LETTER_WIDTH_RATIO);
  const lines: string[] = [];
  const words = text
    .split(' ')
    .flatMap((word) =>
      word.length + 1 > maxLength ? word.replace(WORD_PART_END_PATTERN, '$& ').split(' ') : word,
    );
  for (const word of words.filter(Boolean)) {
    const extendedLine = `${lines.at(-1)} ${word}`;
    const startsLine =
      lines.length === 0 || (extendedLine.length > maxLength && lines.length < maxLineCount);
    if (startsLine) lines.push(word);
    else lines[lines.length - 1] = extendedLine;
  }
  return lines;
}

/** Shares a block's lines among `title` and `details`. The title may use the last detail's line. */
export function splitBlockLines(
  title: string,
  details: readonly string[],
  layout: BlockTextLayout,
): { titleLines: string[]; detailLines: string[] } {
  const titleLimit = Math.min(
    MAX_TITLE_LINE_COUNT,
    Math.max(1, layout.lineCount - Math.max(0, details.length - 1)),
  );
  const titleLines = wrapWords(title, layout, titleLimit);
  const detailLines: string[] = [];
  for (const [index, detail] of details.entries()) {
    const freeCount = layout.lineCount - titleLines.length - detailLines.length;
    const laterCount = details.length - index - 1;
    const limit = Math.min(freeCount, Math.max(1, freeCount - laterCount));
    detailLines.push(...wrapWords(detail, layout, limit));
  }
  return { titleLines, detailLines };
}
