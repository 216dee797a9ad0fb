import { sum } from 'd3-array';

import {
  type Column,
  type ColumnSelection,
  isTotalLabel,
  type Series,
  toLenientSeries,
} from './chartColumns';
import type { ChartType } from './chartType';
import { isNumericColumn } from './columnKinds';
import type { ChartSource } from './selectColumns';
import { findNamedTotals, isSumOfOthers } from './totals';
import { collapseWhitespace } from '../text/normalizeText';

/** In 10, 20, 30 or 10, 20, 30, 60 the last number is a sum by chance. */
const MIN_PART_COUNT_FOR_UNNAMED_TOTAL = 3;
const MIN_CELL_COUNT_FOR_UNNAMED_TOTAL = 4;
/** "Mean" or "Std dev:", which describe a sample and are not part of it. */
const STATISTIC_LABEL_PATTERN =
  /^(?:mean|average|median|variance|std\.? ?dev\.?|standard deviation):?$/i;

function endsWithUnnamedTotal(rows: readonly Series[], lastRow: Series): boolean {
  const partCount = rows.length - 1;
  // A share of 50% always equals the sum of the other shares.
  const arePercentages = Math.round(sum(rows, ({ values }) => values[0])) === 100;
  return (
    partCount >= MIN_PART_COUNT_FOR_UNNAMED_TOTAL &&
    partCount * lastRow.values.length >= MIN_CELL_COUNT_FOR_UNNAMED_TOTAL &&
    !arePercentages &&
    isSumOfOthers(lastRow, rows)
  );
}

function findTotalRowIndexes(
  type: ChartType,
  names: Column,
  { values }: ColumnSelection,
): number[] {
  const allSeries = values.map(toLenientSeries);
  const rows = names.cells.map((name, rowIndex) => ({
    name,
    values: allSeries.map((series) => series.values[rowIndex] ?? null),
  }));
  const totals = findNamedTotals(rows);
  const lastRow = rows.at(-1);
  const showsParts = (type === 'pie' || type === 'stackedBar') && !isNumericColumn(names);
  if (showsParts && lastRow && endsWithUnnamedTotal(rows, lastRow)) totals.add(lastRow);
  const isSample = type === 'histogram' || type === 'boxPlot';
  return rows.flatMap((row, rowIndex) =>
    totals.has(row) || (isSample && STATISTIC_LABEL_PATTERN.test(row.name)) ? rowIndex : [],
  );
}

/**
 * Returns the rows that a chart omits. `indexes` refer to the cells of `columns`, which already lack
 * the rows labelled "Total"; `names` includes those rows.
 */
export function findTotalRows(
  { type, rows, includesTotals }: ChartSource,
  columns: readonly Column[],
  selection: ColumnSelection,
): { indexes: number[]; names: string[] } {
  const nameColumn = selection.label ?? columns[0];
  if (includesTotals || !nameColumn) return { indexes: [], names: [] };

  const indexes = findTotalRowIndexes(type, nameColumn, selection);
  const inferredNames = indexes.map((rowIndex) => nameColumn.cells[rowIndex] || 'Last row');
  const rowLabels = rows.slice(1).map(([label = '']) => collapseWhitespace(label));
  return { indexes, names: [...inferredNames, ...rowLabels.filter(isTotalLabel)] };
}
