import { isMissingValue, parseNumberColumn } from './parseNumbers';
import { collapseWhitespace } from '../text/normalizeText';
import { UserFacingError } from '../UserFacingError';

const MAX_QUOTED_CELL_LENGTH = 30;
/** "Total" or "Grand total:". Such a row would be half of a pie chart. */
const TOTAL_LABEL_PATTERN = /^(?:grand )?totals?:?$/i;

export interface ChartTable {
  /** The first row holds the headings. */
  rows: readonly string[][];
  /** True if the student chose to chart the rows that appear to be totals. */
  includesTotals: boolean;
}

export interface Column {
  heading: string;
  cells: string[];
}

export interface ColumnSelection {
  label?: Column;
  group?: Column;
  values: Column[];
}

export interface Series {
  name: string;
  /** Null is a gap. */
  values: (number | null)[];
}

export function isTotalLabel(label: string): boolean {
  return TOTAL_LABEL_PATTERN.test(label);
}

/** Returns the columns under the first of `rows`, without empty rows. */
export function getColumns({ rows, includesTotals }: ChartTable): Column[] {
  const [headings = [], ...bodyRows] = rows.map((row) => row.map(collapseWhitespace));
  const dataRows = bodyRows.filter(
    (row) => row.some(Boolean) && (includesTotals || !isTotalLabel(row[0] ?? '')),
  );
  return headings.map((heading, columnIndex) => ({
    heading: heading || `Column ${columnIndex + 1}`,
    cells: dataRows.map((row) => row[columnIndex] ?? ''),
  }));
}

export function isEmptyColumn({ cells }: Column): boolean {
  return cells.every(isMissingValue);
}

export function createColumnError(heading: string, reason: string): UserFacingError {
  return new UserFacingError('column cells are not valid for the chart type', {
    userMessage: `The “${heading}” column ${reason}`,
  });
}

function quoteCell(cell: string): string {
  return cell.length > MAX_QUOTED_CELL_LENGTH
    ? `“${cell.slice(0, MAX_QUOTED_CELL_LENGTH)}…”`
    : `“${cell}”`;
}

function parseSeries({ heading, cells }: Column): Series {
  const result = parseNumberColumn(cells);
  if (result.type === 'numbers') return { name: heading, values: result.values };
  const cell = quoteCell(result.cell);
  const reasons = {
    notNumber: `needs numbers, but it has ${cell}.`,
    mixedUnits: `mixes units. Write ${cell} in the same unit as the rest.`,
    mixedDecimalMarks: `mixes decimal points and commas, so ${cell} could mean two things.`,
  };
  throw createColumnError(heading, reasons[result.type]);
}

/** Returns a series for each of `columns` that has values. Throws if one is not numeric. */
export function parseValueColumns(columns: readonly Column[]): [Series, ...Series[]] {
  const [firstColumn] = columns;
  if (!firstColumn) {
    throw new UserFacingError('columns must not be empty', {
      userMessage: 'This chart needs another column of numbers. Add one on the right.',
    });
  }
  const filledColumns = columns.filter((column) => !isEmptyColumn(column));
  const [firstSeries, ...otherSeries] = filledColumns.map(parseSeries);
  if (!firstSeries) throw createColumnError(firstColumn.heading, 'has no numbers yet.');
  return [firstSeries, ...otherSeries];
}

/** Returns a series with no values if `column` is not numeric. */
export function toLenientSeries({ heading, cells }: Column): Series {
  const result = parseNumberColumn(cells);
  return { name: heading, values: result.type === 'numbers' ? result.values : [] };
}
