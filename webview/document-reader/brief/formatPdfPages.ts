import { greatest, median, quantile, sum } from 'd3-array';

import { parseListMarker } from '@/domain/brief-analysis/parsing/listMarker';
import { parsePartLabel } from '@/domain/brief-analysis/parsing/partLabel';
import { CELL_SEPARATOR } from '@/domain/brief-analysis/text/sentences';
import { groupByKey } from '@/domain/collections';

import { groupIntoLines, type PdfFragment, type PdfLine, removeRunningLines } from './pdfLines';
import { formatRuns, type TextRun } from './textRuns';

/** The font and margins of the document's ordinary text. */
interface BodyStyle {
  fontName: string;
  fontSize: number;
  left: number;
  right: number;
  /** The distance between the lines of a paragraph, as a multiple of the font size. */
  lineSpacing: number;
}

type Paragraph = [PdfLine, ...PdfLine[]];

// Multiples of the font size.
const DEFAULT_LINE_SPACING = 1.4;
const MIN_PARAGRAPH_GAP = 0.3;
const MAX_MID_SENTENCE_LINE_SPACING = 2.6;
const CHARACTER_WIDTH = 0.6;
const MIN_HEADING_SIZE = 1.12;

const POINTS_PER_INDENT_SPACE = 6;
const RIGHT_MARGIN_PERCENTILE = 0.85;
const LOWERCASE_START_PATTERN = /^\(?\p{Ll}/u;
/** "distri-" */
const HYPHENATED_END_PATTERN = /\p{Ll}-$/u;
/** "end.", "end.”" or "(5 marks)" */
const SENTENCE_END_PATTERN = /(?:[.:?!][)"”]?|(?:marks?|points|words)[)\]])$/;

function getSpacing(previous: PdfLine, line: PdfLine): number {
  return (line.baseline - previous.baseline) / line.fontSize;
}

/** Measures the median over lines that start in lower case, which continue their paragraph. */
function getLineSpacing(lines: readonly PdfLine[]): number {
  const spacings = lines
    .flatMap((line, index) => {
      const previous = lines[index - 1];
      return previous && LOWERCASE_START_PATTERN.test(line.text) && !parseListMarker(line.text)
        ? getSpacing(previous, line)
        : [];
    })
    .filter((spacing) => spacing >= 1 && spacing < MAX_MID_SENTENCE_LINE_SPACING);
  return median(spacings) ?? DEFAULT_LINE_SPACING;
}

function getBodyStyle(lines: readonly PdfLine[]): BodyStyle | null {
  const fonts = groupByKey(
    lines.flatMap(({ fragments }) => fragments),
    ({ fontName, fontSize }) => `${fontName} ${Math.round(fontSize)}`,
  );
  const bodyFragments = greatest(fonts.values(), (group) => sum(group, ({ text }) => text.length));
  if (!bodyFragments) return null;

  const rightEdges = lines.map(({ right }) => right);
  return {
    fontName: bodyFragments[0].fontName,
    fontSize: bodyFragments[0].fontSize,
    left: lines.reduce((minimum, { left }) => Math.min(minimum, left), Infinity),
    right: quantile(rightEdges, RIGHT_MARGIN_PERCENTILE) ?? 0,
    lineSpacing: getLineSpacing(lines),
  };
}

/** Text content has no font weights, so any font other than the body's counts as emphasis. */
function isEmphasized({ fontName, fontSize }: PdfFragment, body: BodyStyle): boolean {
  return fontName !== body.fontName || fontSize > body.fontSize * MIN_HEADING_SIZE;
}

function isContinuation(previous: PdfLine, line: PdfLine, body: BodyStyle): boolean {
  if (parseListMarker(line.text) || line.text.includes(CELL_SEPARATOR)) return false;
  if (Math.abs(line.fontSize - previous.fontSize) > 1) return false;

  const spacing = getSpacing(previous, line);
  const endsSentence = SENTENCE_END_PATTERN.test(previous.text);
  if (!endsSentence && LOWERCASE_START_PATTERN.test(line.text)) {
    return spacing < MAX_MID_SENTENCE_LINE_SPACING;
  }
  if (spacing <= 0 || spacing > body.lineSpacing + MIN_PARAGRAPH_GAP) return false;
  if (endsSentence && parsePartLabel(line.text)) return false;

  const startsEmphasized = line.fragments.slice(0, 1).some((first) => isEmphasized(first, body));
  if (endsSentence && startsEmphasized) return false;

  // A line wrapped if the next word would not have fitted on it.
  const [firstWord = ''] = line.text.split(' ', 1);
  return previous.right + (firstWord.length + 3) * line.fontSize * CHARACTER_WIDTH > body.right;
}

function groupIntoParagraphs(lines: readonly PdfLine[], body: BodyStyle): Paragraph[] {
  const paragraphs: Paragraph[] = [];
  for (const line of lines) {
    const paragraph = paragraphs.at(-1);
    const previous = paragraph?.at(-1);
    if (paragraph && previous && isContinuation(previous, line, body)) paragraph.push(line);
    else paragraphs.push([line]);
  }
  return paragraphs;
}

function listRuns(line: PdfLine, body: BodyStyle): TextRun[] {
  const isHyphenated = HYPHENATED_END_PATTERN.test(line.text);
  return line.fragments.map((fragment, index) => {
    const lineEndText = isHyphenated ? fragment.text.slice(0, -1) : `${fragment.text} `;
    return {
      text: index === line.fragments.length - 1 ? lineEndText : fragment.text,
      isEmphasized: isEmphasized(fragment, body),
    };
  });
}

function removeLeadingCharacters(runs: readonly TextRun[], characterCount: number): TextRun[] {
  let remainingCount = characterCount;
  return runs.map((run) => {
    const text = run.text.slice(remainingCount);
    remainingCount = Math.max(0, remainingCount - run.text.length);
    return { ...run, text };
  });
}

function formatParagraph(paragraph: Paragraph, body: BodyStyle, isListItem: boolean): string {
  const [firstLine] = paragraph;
  const runs = paragraph.flatMap((line) => listRuns(line, body));
  const indent = ' '.repeat(Math.round((firstLine.left - body.left) / POINTS_PER_INDENT_SPACE));
  const marker = parseListMarker(firstLine.text);
  if (marker)
    return indent + marker.text + formatRuns(removeLeadingCharacters(runs, marker.text.length));
  if (firstLine.text.includes(CELL_SEPARATOR)) return `| ${formatRuns(runs)} |`;
  return isListItem ? `${indent}- ${formatRuns(runs)}` : formatRuns(runs);
}

/** A browser prints bullets as shapes. Their items show as indented paragraphs after a colon. */
function findUnmarkedItems(paragraphs: readonly Paragraph[]): Set<Paragraph> {
  const items = new Set<Paragraph>();
  paragraphs.forEach((paragraph, index) => {
    const previous = paragraphs[index - 1];
    if (!previous || parseListMarker(paragraph[0].text)) return;
    const shift = paragraph[0].left - previous[0].left;
    const startsList = shift > POINTS_PER_INDENT_SPACE && previous.at(-1)?.text.endsWith(':');
    if (startsList || (items.has(previous) && Math.abs(shift) < 1)) items.add(paragraph);
  });
  return items;
}

/** Returns Markdown with one line per paragraph, list item or table row. */
export function formatPdfPages(pages: readonly PdfFragment[][]): string {
  const lines = removeRunningLines(pages.map(groupIntoLines));
  const body = getBodyStyle(lines);
  if (!body) return '';
  const paragraphs = groupIntoParagraphs(lines, body);
  const unmarkedItems = findUnmarkedItems(paragraphs);
  return paragraphs
    .map((paragraph) => formatParagraph(paragraph, body, unmarkedItems.has(paragraph)))
    .join('\n\n');
}
