import { collapseWhitespace } from '../text/normalizeText';

/** A cell and its terminator. Spreadsheets quote a cell that contains a line break: `"a\nb"\t`. */
const CELL_PATTERN = /(?:"([^"]*(?:""[^"]*)*)"|([^\t\r\n]*))(\t|\r\n?|\n|$)/g;
/** The "•" or "1." that word processors put before a tab in a copied list. */
const LIST_MARKER_PATTERN = /^(?:[-*+•◦▪·]|\d+[.)])$/;

function splitRows(text: string): string[][] {
  const rows: string[][] = [];
  let cells: string[] = [];
  for (const [, quotedText, bareText = '', terminator] of text.matchAll(CELL_PATTERN)) {
    cells.push(collapseWhitespace(quotedText?.replaceAll('""', '"') ?? bareText));
    if (terminator === '\t') continue;
    if (cells.some(Boolean)) rows.push(cells);
    cells = [];
  }
  return rows;
}

/** Returns false for a line of tab-indented text and for a list item. */
function hasSeveralValues(cells: readonly string[]): boolean {
  const [firstValue = '', secondValue] = cells.filter(Boolean);
  return secondValue !== undefined && !LIST_MARKER_PATTERN.test(firstValue);
}

/** Returns the cells of tab-separated `text`, or null unless it is a grid of at least 2 by 2. */
export function parseSpreadsheetCells(text: string): string[][] | null {
  if (!text.includes('\t')) return null;
  const rows = splitRows(text);
  const columnCount = rows[0]?.length ?? 0;
  if (rows.length < 2 || columnCount < 2) return null;

  // A row is shorter than the first when its trailing tabs were trimmed. The first test bounds
  // the cells that filling such rows would add.
  const isGrid =
    rows.length * columnCount <= 2 * text.length &&
    rows.every((cells) => cells.length <= columnCount) &&
    rows.slice(1).filter(hasSeveralValues).length >= (rows.length - 1) / 2;
  if (!isGrid) return null;
  return rows.map((cells) => Array.from({ length: columnCount }, (_, index) => cells[index] ?? ''));
}
