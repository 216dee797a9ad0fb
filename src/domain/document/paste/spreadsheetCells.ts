import { collapseWhitespace } from '../../text/normalizeText';

/** A cell and its terminator. Spreadsheets quote a cell that contains a line break: `"a\nb"\t`. */
const CELL_PATTERN = /(?:"([^"]*(?:""[^"]*)*)"|([^\t\r\n]*))(\t|\r\n?|\n|$)/g;
/** The "•" or "1." that word processors put before a tab in a copied list. */
const LIST_MARKER_PATTERN = /^(?:[-*+•◦▪·]|\d+[.)])$/;
const MAX_TITLE_COUNT = 5;
/** A line that reads as prose and not as a cell: "Prices rose.", or one of over 60 characters. */
const PROSE_PATTERN = /^.{61}|\s\S{4,}[.!?]$/;

interface SpreadsheetCells {
  /** The single-cell rows above the headings. */
  titles: string[];
  rows: string[][];
}

function splitRows(text: string): string[][] {
  const rows: string[][] = [];
  let cells: string[] = [];
  for (const [, quotedText, bareText = '', terminator] of text.matchAll(CELL_PATTERN)) {
    cells.push(collapseWhitespace(quotedText?.replaceAll('""', '"') ?? bareText));
    if (terminator === '\t') continue;
    rows.push(cells);
    cells = [];
  }
  return rows;
}

/** Returns false for a line of tab-indented text and for a list item. */
function hasMultipleCellValues(cells: readonly string[]): boolean {
  const [firstValue = '', secondValue] = cells.filter(Boolean);
  return secondValue !== undefined && !LIST_MARKER_PATTERN.test(firstValue);
}

function isGrid([headings = [], ...bodyRows]: readonly string[][]): boolean {
  return (
    bodyRows.length > 0 &&
    // A row is shorter than the first when its trailing tabs were trimmed.
    bodyRows.every((cells) => cells.length <= headings.length) &&
    bodyRows.filter(hasMultipleCellValues).length >= bodyRows.length / 2
  );
}

function countUsedColumns(cells: readonly string[]): number {
  return cells.findLastIndex(Boolean) + 1;
}

/** Returns the cells of tab-separated `text`, or null unless it is a grid of at least 2 by 2. */
export function parseSpreadsheetCells(text: string): SpreadsheetCells | null {
  if (!text.includes('\t') || text.includes('```')) return null;
  const allRows = splitRows(text).filter((cells) => cells.some(Boolean));
  const titleCount = allRows.findIndex((cells) => countUsedColumns(cells) > 1);
  const rows = allRows.slice(titleCount);
  if (titleCount < 0 || titleCount > MAX_TITLE_COUNT || !isGrid(rows)) return null;

  const columnCount = rows.reduce((count, cells) => Math.max(count, countUsedColumns(cells)), 0);
  // Filling many short rows under one very wide row would take quadratic memory.
  if (rows.length * columnCount > 2 * text.length) return null;
  return {
    titles: allRows.slice(0, titleCount).map(([title = '']) => title),
    rows: rows.map((cells) =>
      Array.from({ length: columnCount }, (_, index) => cells[index] ?? ''),
    ),
  };
}

/** Returns the cells of `text` if it is one row or one column. Empty cells keep their position. */
export function parseSingleRowOrColumn(text: string): string[][] | null {
  const allRows = splitRows(text);
  const rows = allRows.slice(0, allRows.findLastIndex((cells) => cells.some(Boolean)) + 1);
  if (rows.length === 1) return rows.every(hasMultipleCellValues) ? rows : null;
  const values = rows.flat().filter(Boolean);
  const isColumn =
    values.length > 1 &&
    rows.every((cells) => cells.length === 1) &&
    !values.some((value) => PROSE_PATTERN.test(value));
  return isColumn ? rows : null;
}
