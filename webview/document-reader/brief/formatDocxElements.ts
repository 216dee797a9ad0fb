import { parseListMarker } from '@/domain/brief-analysis/parsing/listMarker';

import { formatRuns, MIN_VISIBLE_FONT_SIZE, type TextRun } from './textRuns';

/** The part of mammoth's untyped document tree that is read here. */
export interface DocxElement {
  type: string;
  children?: DocxElement[];
  value?: string;
  styleName?: string | null;
  numbering?: { isOrdered: boolean; level: string } | null;
  isBold?: boolean;
  isUnderline?: boolean;
  fontSize?: number | null;
}

/** "Heading 2" */
const HEADING_STYLE_PATTERN = /^heading ([1-6])$/i;
/** "toc 1", "TOC Heading" */
const CONTENTS_STYLE_PATTERN = /^toc\b/i;
/** A cell with more paragraphs lays out the page instead of holding one value. */
const MAX_DATA_CELL_PARAGRAPH_COUNT = 2;

const LINE_BREAK: TextRun = { text: '\n', isEmphasized: false };

function listRuns(element: DocxElement, isEmphasized = false): TextRun[] {
  if (element.type === 'text') return [{ text: element.value ?? '', isEmphasized }];
  if (element.type === 'tab') return [{ text: ' ', isEmphasized }];
  if (element.type === 'break') return [LINE_BREAK];
  if (element.fontSize && element.fontSize < MIN_VISIBLE_FONT_SIZE) return [];
  return (element.children ?? []).flatMap((child) =>
    listRuns(child, element.isBold || element.isUnderline),
  );
}

function getLinePrefix({ numbering, styleName }: DocxElement): string {
  const headingLevel = HEADING_STYLE_PATTERN.exec(styleName ?? '')?.[1];
  if (headingLevel) return `${'#'.repeat(Number(headingLevel))} `;
  if (!numbering) return '';
  // As in Markdown, every ordered item is written "1." and the reader counts them.
  return '  '.repeat(Number(numbering.level)) + (numbering.isOrdered ? '1. ' : '- ');
}

/** Authors often put a heading and its text in one paragraph, with a line break between them. */
function formatParagraph(paragraph: DocxElement): string[] {
  const lines: TextRun[][] = [[]];
  for (const run of listRuns(paragraph)) {
    if (run === LINE_BREAK) lines.push([]);
    else lines.at(-1)?.push(run);
  }
  const prefix = getLinePrefix(paragraph);
  const indent = paragraph.numbering ? ' '.repeat(prefix.length) : '';
  return lines
    .map(formatRuns)
    .filter((text) => text !== '')
    .map((text, index) => (index === 0 ? prefix : indent) + text);
}

function formatTableRow(row: DocxElement): string[] {
  const cells = (row.children ?? [])
    .map((cell) => formatDocxElements(cell.children ?? []))
    .filter((lines) => lines.length > 0);
  const hasLongCell = cells.some((lines) => lines.length > MAX_DATA_CELL_PARAGRAPH_COUNT);
  const hasList = cells.some(
    (lines) => lines.length > 1 && lines.some((line) => parseListMarker(line)),
  );
  if (cells.length <= 1 || (cells.length === 2 && (hasLongCell || hasList))) return cells.flat();
  return [`| ${cells.map((lines) => lines.join(' ')).join(' | ')} |`];
}

/** Returns one line of Markdown per paragraph or table row. */
export function formatDocxElements(elements: readonly DocxElement[]): string[] {
  return elements.flatMap((element) => {
    if (element.type === 'table') return (element.children ?? []).flatMap(formatTableRow);
    if (CONTENTS_STYLE_PATTERN.test(element.styleName ?? '')) return [];
    return formatParagraph(element);
  });
}
