import { UserFacingError } from '@/domain/UserFacingError';

import { createInertElement, renameElement, selectElements } from './htmlElements';

/** A few bytes of `colspan` can describe millions of cells. */
const MAX_CELL_COUNT = 50_000;
const NESTED_BLOCK_SELECTOR =
  ':is(td, th) :is(h1, h2, h3, ul, ol, li, blockquote, pre, hr, table, tr, td, th)';

function assertCellCount(cellCount: number): void {
  if (cellCount <= MAX_CELL_COUNT) return;
  throw new UserFacingError(`cellCount must be at most ${MAX_CELL_COUNT}, received ${cellCount}`, {
    userMessage: 'That table has over 50,000 cells, so nothing was added. Add it in smaller parts.',
  });
}

/** Splits merged cells. The text stays in the first, so every other cell keeps its column. */
function splitMergedCells(table: HTMLTableElement): void {
  const rows = [...table.rows];
  /** For each column, the index of the first row that no cell above covers. */
  const nextFreeRowIndexes: number[] = [];
  rows.forEach((row, rowIndex) => {
    let columnIndex = 0;
    for (const cell of [...row.cells]) {
      for (; (nextFreeRowIndexes[columnIndex] ?? 0) > rowIndex; columnIndex += 1) {
        cell.before(createInertElement(cell, 'td'));
      }
      assertCellCount((columnIndex + cell.colSpan) * rows.length);
      for (let spanIndex = 0; spanIndex < cell.colSpan; spanIndex += 1, columnIndex += 1) {
        nextFreeRowIndexes[columnIndex] = rowIndex + cell.rowSpan;
        if (spanIndex > 0) cell.after(createInertElement(cell, 'td'));
      }
    }
  });
}

/** Makes each table a plain grid of paragraphs. One cell from a spreadsheet becomes text. */
export function normalizeTables(body: HTMLElement): void {
  selectElements(body, NESTED_BLOCK_SELECTOR).forEach((block) => renameElement(block, 'div'));
  for (const table of body.querySelectorAll('table')) {
    const { caption } = table;
    if (caption) {
      table.before(caption);
      renameElement(caption, 'p');
    }
    const [firstCell, secondCell] = selectElements(table, 'td, th');
    if (secondCell) splitMergedCells(table);
    else table.replaceWith(...(firstCell?.childNodes ?? []));
  }
}
