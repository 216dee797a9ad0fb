import { sum } from 'd3-array';

import {
  type Column,
  type ColumnSelection,
  createColumnError,
  getColumns,
  parseValueColumns,
  type Series,
  toLenientSeries,
} from './chartColumns';
import type { ChartType } from './chartType';
import { isNumericColumn } from './columnKinds';
import { type ChartSource, selectColumns } from './selectColumns';
import { findNamedTotals, isSumOfOthers } from './totals';
import { UserFacingError } from '../UserFacingError';

/** In 10, 20, 30 or 10, 20, 30, 60 the last number is a sum by chance. */
const MIN_PART_COUNT_FOR_UNNAMED_TOTAL = 3;
const MIN_CELL_COUNT_FOR_UNNAMED_TOTAL = 4;
const MAX_GROUP_COUNT = 24;

export interface ChartData {
  label?: Column;
  group?: Column;
  series: [Series, ...Series[]];
  /** The names of the rows that are omitted because they sum the others. */
  omittedTotals: string[];
}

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
  return rows.flatMap((row, rowIndex) => (totals.has(row) ? rowIndex : []));
}

/** Returns the selected columns, without their rows of totals. */
export function readChartData(source: ChartSource): ChartData {
  const columns = getColumns(source.rows);
  const selection = selectColumns(source, columns);
  const { label, group, values } = selection;
  if (values.length === 0 && source.chosenRoles.length > 0) {
    throw new UserFacingError('chosenRoles must include a value column', {
      userMessage: 'Choose a column of numbers in the chart’s Columns.',
    });
  }

  const names = label ?? columns[0];
  const totalIndexes = names ? findTotalRowIndexes(source.type, names, selection) : [];
  const omitTotals = ({ heading, cells }: Column): Column => ({
    heading,
    cells: cells.filter((_, rowIndex) => !totalIndexes.includes(rowIndex)),
  });
  return {
    label: label && omitTotals(label),
    group: group && omitTotals(group),
    series: parseValueColumns(values.map(omitTotals)),
    omittedTotals: totalIndexes.map((rowIndex) => names?.cells[rowIndex] || 'Last row'),
  };
}

/** Without a label column, the rows are numbered. */
export function getLabelColumn({ label, series }: ChartData): Column {
  return label ?? { heading: 'Row', cells: series[0].values.map((_, index) => String(index + 1)) };
}

/** Returns a series for each value column and group, with a gap in the rows of other groups. */
export function splitSeriesByGroup({ group, series }: ChartData): Series[] {
  if (!group) return series;
  const groupNames = [...new Set(group.cells)];
  if (groupNames.length > MAX_GROUP_COUNT) {
    throw createColumnError(
      group.heading,
      `has over ${MAX_GROUP_COUNT} groups. Choose another in Columns.`,
    );
  }
  return series
    .flatMap(({ name, values }) =>
      groupNames.map((groupName) => ({
        name: (series.length > 1 ? `${name}: ` : '') + (groupName || 'No group'),
        values: values.map((value, rowIndex) =>
          group.cells[rowIndex] === groupName ? value : null,
        ),
      })),
    )
    .filter(({ values }) => values.some((value) => value !== null));
}

/** With a group column, the rows that share a label become one category. */
export function getCategorySeries(data: ChartData): { categories: string[]; series: Series[] } {
  const label = getLabelColumn(data);
  if (!data.group) return { categories: label.cells, series: data.series };

  const categories = [...new Set(label.cells)];
  const series = splitSeriesByGroup(data).map(({ name, values }) => {
    const valuesByCategory = new Map<string, number>();
    for (const [rowIndex, category] of label.cells.entries()) {
      const value = values[rowIndex] ?? null;
      if (value === null) continue;
      if (valuesByCategory.has(category)) {
        throw createColumnError(label.heading, `has “${category}” more than once for “${name}”.`);
      }
      valuesByCategory.set(category, value);
    }
    return { name, values: categories.map((category) => valuesByCategory.get(category) ?? null) };
  });
  return { categories, series };
}
