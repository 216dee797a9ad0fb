import { isMissingValue, isNumericCell } from './parseNumbers';

/**
 * Returns the 1-based numbers of the columns that align right, as in "2 3". The first column
 * labels the rows and always aligns left.
 */
export function getNumericColumnsAttribute(rows: readonly string[][]): string {
  const [headings = [], ...bodyRows] = rows;
  const columnNumbers = headings.flatMap((_, columnIndex) => {
    const cells = bodyRows
      .map((row) => row[columnIndex] ?? '')
      .filter((cell) => !isMissingValue(cell));
    return columnIndex > 0 && cells.length > 0 && cells.every(isNumericCell) ? columnIndex + 1 : [];
  });
  return columnNumbers.join(' ');
}
