import {
  type Column,
  createColumnError,
  getColumns,
  parseValueColumns,
  type Series,
} from './chartColumns';
import { type ChartSource, selectColumns } from './selectColumns';
import { findTotalRows } from './totalRows';
import { UserFacingError } from '../UserFacingError';

const MAX_GROUP_COUNT = 24;

export interface ChartData {
  label?: Column;
  group?: Column;
  series: [Series, ...Series[]];
  /** The names of the rows that are omitted because they summarize the others. */
  omittedTotals: string[];
}

/** Returns the selected columns, without their rows of totals. */
export function readChartData(source: ChartSource): ChartData {
  const columns = getColumns(source);
  const selection = selectColumns(source, columns);
  const { label, group, values } = selection;
  if (values.length === 0 && source.chosenRoles.length > 0) {
    throw new UserFacingError('chosenRoles must include a value column', {
      userMessage: 'Choose a column of numbers in the chart’s Columns.',
    });
  }

  const totalRows = findTotalRows(source, columns, selection);
  const omitTotals = ({ heading, cells }: Column): Column => ({
    heading,
    cells: cells.filter((_, rowIndex) => !totalRows.indexes.includes(rowIndex)),
  });
  return {
    label: label && omitTotals(label),
    group: group && omitTotals(group),
    series: parseValueColumns(values.map(omitTotals)),
    omittedTotals: totalRows.names,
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
