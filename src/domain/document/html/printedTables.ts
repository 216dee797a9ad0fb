// A printed page cannot scroll or run scripts, so column widths are estimated from text.
import { max, sum } from 'd3-array';

import { getLatex } from '../nodeAttributes';
import type { DocumentNode } from '../noteDocument';

// Every width is in em. The character widths are upper estimates for the note fonts.
const CHARACTER_WIDTH = 0.68;
const WIDE_CHARACTER_WIDTH = 1;
/** Repeats print.css. */
const CELL_PADDING = 1.2;
/** A longer word, such as a URL, wraps. */
const MAX_WORD_WIDTH = 16;
/** A formula cannot always wrap, so it may take most of the page. */
const MAX_FORMULA_WIDTH = 42;
/** A sentence gets this width, so that it does not print one word a line. */
const MIN_PROSE_WIDTH = 10;
/** A table of this width fills the page in about 8 pt. */
const MAX_TABLE_WIDTH = 62;

/** The "W" and "%" of "Wage 5%", and any character beyond Latin-1. */
const WIDE_CHARACTER_PATTERN = /[MWmw%@\u0100-\uffff]/g;
/** The "\alpha" of "\alpha^{2}". */
const LATEX_COMMAND_PATTERN = /\\[a-z]+/gi;
/** The "^", "{" and "}" of "x^{2}", which take no space. */
const LATEX_SYNTAX_PATTERN = /[{}^_\s]/g;

export interface PrintedTable {
  /** The cells of each row. The first row has the headings. */
  rows: DocumentNode[][];
  /** For each column, the width in em at which no word or number breaks. */
  minWidths: number[];
}

function estimateTextWidth(text: string): number {
  const wideCount = text.match(WIDE_CHARACTER_PATTERN)?.length ?? 0;
  return wideCount * WIDE_CHARACTER_WIDTH + (text.length - wideCount) * CHARACTER_WIDTH;
}

function estimateFormulaWidth(formula: DocumentNode): number {
  const symbols = getLatex(formula)
    .replace(LATEX_COMMAND_PATTERN, 'xx')
    .replace(LATEX_SYNTAX_PATTERN, '');
  return Math.min(estimateTextWidth(symbols), MAX_FORMULA_WIDTH);
}

function estimateParagraphWidth({ content = [] }: DocumentNode): number {
  const text = content.map((node) => node.text ?? ' ').join('');
  const widths = [
    Math.min(estimateTextWidth(text), MIN_PROSE_WIDTH),
    ...text.split(' ').map((word) => Math.min(estimateTextWidth(word), MAX_WORD_WIDTH)),
    ...content.filter(({ type }) => type === 'inlineMath').map(estimateFormulaWidth),
  ];
  return max(widths) ?? 0;
}

function estimateColumnWidth(rows: readonly DocumentNode[][], columnIndex: number): number {
  const contentWidth = rows
    .flatMap((cells) => cells[columnIndex]?.content ?? [])
    .reduce((width, paragraph) => Math.max(width, estimateParagraphWidth(paragraph)), 1);
  return Math.ceil(contentWidth + CELL_PADDING);
}

/** Splits a table that is too wide for a page by its columns. Each part repeats the first column. */
export function splitTableForPrint(table: DocumentNode): PrintedTable[] {
  const rows = (table.content ?? []).map(({ content = [] }) => content);
  const columnCount = max(rows, ({ length }) => length) ?? 0;
  const labelWidth = estimateColumnWidth(rows, 0);
  const createPart = (): PrintedTable => ({
    rows: rows.map((cells) => cells.slice(0, 1)),
    minWidths: [labelWidth],
  });

  let part = createPart();
  const parts = [part];
  for (let columnIndex = 1; columnIndex < columnCount; columnIndex += 1) {
    const width = estimateColumnWidth(rows, columnIndex);
    if (getMinTableWidth(part) + width > MAX_TABLE_WIDTH) {
      part = createPart();
      parts.push(part);
    }
    part.minWidths.push(width);
    for (const [rowIndex, cells] of rows.entries()) {
      part.rows[rowIndex]?.push(...cells.slice(columnIndex, columnIndex + 1));
    }
  }
  return parts;
}

export function getMinTableWidth({ minWidths }: PrintedTable): number {
  return sum(minWidths);
}
