import { createDocument, createTable } from '../documentContent';
import { assertTextSize } from '../inputLimits';
import { parseMarkdown } from '../markdown/parseMarkdown';
import type { NoteDocument } from '../noteDocument';
import { parseSpreadsheetCells } from './spreadsheetCells';

/** Converts pasted or shared text. Spreadsheet cells become a table; other text is Markdown. */
export function parsePastedText(text: string): NoteDocument {
  assertTextSize(text);
  const cells = parseSpreadsheetCells(text);
  if (!cells) return parseMarkdown(text);
  const titleBlocks = cells.titles.flatMap((title) => parseMarkdown(title).content);
  return createDocument([...titleBlocks, createTable(cells.rows)]);
}
