import { createDocument, createParagraph } from '../documentContent';
import { assertTextSize } from '../inputLimits';
import { parseMarkdown } from '../markdown/parseMarkdown';
import type { DocumentNode, NoteDocument } from '../noteDocument';
import { parseSpreadsheetCells } from './spreadsheetCells';

/** The first of `rows` holds the headings. */
export function createTable(rows: readonly string[][]): DocumentNode {
  return {
    type: 'table',
    content: rows.map((cells, rowIndex) => ({
      type: 'tableRow',
      content: cells.map((cell) => ({
        type: rowIndex === 0 ? 'tableHeader' : 'tableCell',
        content: [createParagraph(cell)],
      })),
    })),
  };
}

/** Converts pasted or shared text. Spreadsheet cells become a table; other text is Markdown. */
export function parsePastedText(text: string): NoteDocument {
  assertTextSize(text);
  const cells = parseSpreadsheetCells(text);
  if (!cells) return parseMarkdown(text);
  const titleBlocks = cells.titles.flatMap((title) => parseMarkdown(title).content);
  return createDocument([...titleBlocks, createTable(cells.rows)]);
}
