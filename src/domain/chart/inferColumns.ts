import { type Column, type ColumnSelection, isEmptyColumn, toLenientSeries } from './chartColumns';
import type { ChartType } from './chartType';
import {
  hasRepeatedCells,
  isFrequencyColumn,
  isGroupColumn,
  isMeasurementColumn,
  isNumericColumn,
  isRangeColumn,
  isRowKeyColumn,
} from './columnKinds';
import { findNamedTotals, isSumOfOthers } from './totals';

/** In a single row, a number can be the sum of the others by chance. */
const MIN_ROW_COUNT_FOR_UNNAMED_TOTAL = 2;

function omitTotalColumns(columns: readonly Column[]): Column[] {
  const allSeries = columns.map(toLenientSeries);
  const namedTotals = findNamedTotals(allSeries);
  const isTotalByIndex = allSeries.map(
    (series) =>
      namedTotals.has(series) ||
      (series.values.length >= MIN_ROW_COUNT_FOR_UNNAMED_TOTAL && isSumOfOthers(series, allSeries)),
  );
  return columns.filter((_, index) => !isTotalByIndex[index]);
}

/** Returns true for a table such as Year, Country, GDP, with one row for each year and country. */
function hasOneRowPerPair(label: Column, group: Column): boolean {
  const pairKeys = label.cells.map((cell, rowIndex) => `${cell}\n${group.cells[rowIndex]}`);
  return hasRepeatedCells(label) && new Set(pairKeys).size === pairKeys.length;
}

function inferLabeledColumns(type: ChartType, label: Column, others: Column[]): ColumnSelection {
  if (type === 'pie') return { label, values: others.filter(isMeasurementColumn) };
  const group = others.find((column) => isGroupColumn(column) && hasOneRowPerPair(label, column));
  const values = others.filter((column) => column !== group && isMeasurementColumn(column));
  return { label, group, values: type === 'stackedBar' ? omitTotalColumns(values) : values };
}

function inferScatterColumns(first: Column, others: Column[]): ColumnSelection {
  const columns = [first, ...others];
  const [label, ...values] = columns.filter(isMeasurementColumn);
  if (values.length === 0) return { label: first, values: others.filter(isMeasurementColumn) };
  const group = columns.find((column) => !isMeasurementColumn(column) && isGroupColumn(column));
  return { label, values, group };
}

function inferSampleColumns(first: Column, others: Column[]): Column[] {
  const candidates = others.filter((column) => !isEmptyColumn(column) && !isGroupColumn(column));
  const samples = candidates.filter(isMeasurementColumn);
  if (!isMeasurementColumn(first)) return samples;
  if (candidates.length === 0) return [first];
  // Charting the first column alone would hide that the column beside it has no numbers.
  if (samples.length === 0) return candidates;
  return isRowKeyColumn(first) || isGroupColumn(first) ? samples : [first, ...samples];
}

function inferHistogramColumns(first: Column, others: Column[]): ColumnSelection {
  const frequencies = others.filter(isFrequencyColumn);
  const hasRanges = isRangeColumn(first) && !isRowKeyColumn(first);
  if (frequencies.length > 0 && (hasRanges || isMeasurementColumn(first))) {
    return { label: first, values: frequencies };
  }
  if (hasRanges) return { label: first, values: others.filter(isMeasurementColumn) };
  return { values: inferSampleColumns(first, others) };
}

function inferBoxPlotColumns(first: Column, others: Column[]): ColumnSelection {
  const group = [first, ...others].find(isGroupColumn);
  return { group, values: inferSampleColumns(first, others) };
}

function inferColumnsForType(type: ChartType, first: Column, others: Column[]): ColumnSelection {
  switch (type) {
    case 'scatter':
      return inferScatterColumns(first, others);
    case 'histogram':
      return inferHistogramColumns(first, others);
    case 'boxPlot':
      return inferBoxPlotColumns(first, others);
    default:
      return inferLabeledColumns(type, first, others);
  }
}

/** Returns the columns that a chart shows until the student chooses. */
export function inferColumns(type: ChartType, columns: readonly Column[]): ColumnSelection {
  const [first, ...others] = columns;
  if (!first) return { values: [] };
  const selection = inferColumnsForType(type, first, others);
  if (selection.values.length > 0) return selection;

  // With no numbers at all, the text columns are selected so that the error names one of them.
  const candidates = columns.filter((column) => column !== selection.label);
  const numericColumns = candidates.filter(isNumericColumn);
  return {
    label: selection.label,
    values: numericColumns.length > 0 ? numericColumns : candidates,
  };
}
