import { CELL_SEPARATOR } from '@/domain/brief-analysis/text/sentences';
import { groupByKey } from '@/domain/collections';

/** A piece of text in one font. Positions are in points from the page's top left corner. */
export interface PdfFragment {
  text: string;
  fontName: string;
  fontSize: number;
  left: number;
  right: number;
  baseline: number;
}

export interface PdfLine {
  /** Each text starts with its separator from the previous fragment. */
  fragments: PdfFragment[];
  text: string;
  fontSize: number;
  left: number;
  right: number;
  baseline: number;
}

// Distances as multiples of the font size.
const MAX_BASELINE_SHIFT = 0.6;
const MIN_WORD_GAP = 0.12;
const MIN_CELL_GAP = 1.8;

/** "•", "12." or "(a)" with no text after it yet. */
const LONE_MARKER_PATTERN = /^(?:\S|\(?\w{1,3}[.)]|\d\.\d)$/;
/** "3", "- 3 -", "Page 3 of 6" */
const PAGE_NUMBER_PATTERN = /^\W*(?:page\W*)?\d{1,3}(?:\s*(?:of|\/)\s*\d+)?\W*(?:p ?a ?g ?e)?$/i;
/** "Question 2" at the top of each page is content, although only its number varies. */
const PART_HEADING_PATTERN = /^(?:question|problem|exercise|task|part|section)\b/i;
const MARGIN_LINE_COUNT = 2;

function getSeparator(line: PdfLine, fragment: PdfFragment): string {
  const gap = (fragment.left - line.right) / line.fontSize;
  if (gap > MIN_CELL_GAP && !LONE_MARKER_PATTERN.test(line.text)) return CELL_SEPARATOR;
  return Math.abs(gap) > MIN_WORD_GAP ? ' ' : '';
}

/** Keeps the file's own order, in which each table cell or column is complete before the next. */
export function groupIntoLines(fragments: readonly PdfFragment[]): PdfLine[] {
  const lines: PdfLine[] = [];
  for (const fragment of fragments) {
    const line = lines.at(-1);
    if (!line || Math.abs(fragment.baseline - line.baseline) > line.fontSize * MAX_BASELINE_SHIFT) {
      lines.push({ ...fragment, fragments: [fragment] });
      continue;
    }
    const text = getSeparator(line, fragment) + fragment.text;
    line.fragments.push({ ...fragment, text });
    line.text += text;
    line.right = fragment.right;
    line.fontSize = Math.max(line.fontSize, fragment.fontSize);
  }
  return lines;
}

function listMarginLines(lines: readonly PdfLine[]): PdfLine[] {
  return [...lines]
    .sort((first, second) => first.baseline - second.baseline)
    .filter((_, index) => index < MARGIN_LINE_COUNT || index >= lines.length - MARGIN_LINE_COUNT);
}

/**
 * Returns the lines of all pages without page numbers, headers and footers. The first page's header
 * is kept, because it is often the only place for a worksheet's title, year and deadline.
 */
export function removeRunningLines(pages: readonly PdfLine[][]): PdfLine[] {
  const marginLines = pages
    .flatMap(listMarginLines)
    .filter(({ text }) => !PART_HEADING_PATTERN.test(text));
  const groups = groupByKey(
    marginLines,
    ({ text, baseline }) => `${Math.round(baseline)} ${text.replace(/\d+/g, '')}`,
  );
  const minRepeatCount = Math.max(2, pages.length / 2);
  const firstHeaderLines = listMarginLines(pages[0] ?? []).slice(0, MARGIN_LINE_COUNT);
  const repeatedLines = [...groups.values()]
    .filter((group) => group.length >= minRepeatCount)
    .flat();
  const runningLines = new Set([
    ...repeatedLines.filter((line) => !firstHeaderLines.includes(line)),
    ...marginLines.filter(({ text }) => PAGE_NUMBER_PATTERN.test(text)),
  ]);
  return pages.flat().filter((line) => !runningLines.has(line));
}
