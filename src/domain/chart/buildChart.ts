import { sum } from 'd3-array';

import {
  type Column,
  createColumnError,
  getColumns,
  omitLabelColumn,
  omitTextColumns,
  parseValueColumns,
  type Series,
} from './chartColumns';
import type { ChartType } from './chartType';
import { formatChartNumber } from './formatChartNumber';
import { parseNumberColumn } from './parseNumbers';
import { type BoxSummary, countValuesByBin, getBinEdges, getBoxSummary } from './statistics';

interface AxisTitles {
  xTitle: string;
  yTitle: string;
}

export interface CategoryChart extends AxisTitles {
  type: 'bar' | 'line' | 'area' | 'stackedBar' | 'histogram';
  categories: string[];
  /** The position of each category on a numeric x-axis, or null to space them equally. */
  positions: number[] | null;
  series: Series[];
}

export interface ScatterChart extends AxisTitles {
  type: 'scatter';
  series: { name: string; points: [number, number][] }[];
}

export interface PieChart {
  type: 'pie';
  title: string;
  slices: { name: string; value: number; percentage: number }[];
}

export interface BoxPlotChart extends AxisTitles {
  type: 'boxPlot';
  series: (BoxSummary & { name: string })[];
}

export type Chart = CategoryChart | ScatterChart | PieChart | BoxPlotChart;

function joinNames(series: readonly Series[]): string {
  return series.map(({ name }) => name).join(', ');
}

function omitGaps({ values }: Series): number[] {
  return values.filter((value) => value !== null);
}

/** Returns the values of `cells` if every cell is a number, otherwise an empty array. */
function parseCompleteColumn(cells: readonly string[] = []): number[] {
  const result = parseNumberColumn(cells);
  if (result.type !== 'numbers') return [];
  return result.values.every((value) => value !== null) ? result.values : [];
}

function getIntervals(values: readonly number[]): number[] {
  return values.slice(1).map((value, index) => value - (values[index] ?? value));
}

/** Times such as 0, 1, 5, 30 would misstate a line's slope if they were spaced equally. */
function getUnevenPositions(categories: readonly string[]): number[] | null {
  const positions = parseCompleteColumn(categories);
  const intervals = getIntervals(positions);
  const isUneven = intervals.every((interval) => interval > 0) && new Set(intervals).size > 1;
  return isUneven ? positions : null;
}

function buildCategoryChart(type: CategoryChart['type'], columns: readonly Column[]): Chart {
  const series = parseValueColumns(columns.slice(1));
  const categories = columns[0]?.cells ?? [];
  return {
    type,
    xTitle: columns[0]?.heading ?? '',
    yTitle: joinNames(series),
    categories,
    positions: type === 'line' || type === 'area' ? getUnevenPositions(categories) : null,
    series,
  };
}

function buildScatterChart(columns: readonly Column[]): Chart {
  // With only two columns the first must be numeric, and the error should name it.
  const valueColumns = columns.length > 2 ? omitLabelColumn(columns) : columns;
  const [xSeries] = parseValueColumns(valueColumns.slice(0, 1));
  const ySeries = parseValueColumns(valueColumns.slice(1));
  const series = ySeries.map(({ name, values }) => ({
    name,
    points: values.flatMap<[number, number]>((y, rowIndex) => {
      const x = xSeries.values[rowIndex] ?? null;
      return x === null || y === null ? [] : [[x, y]];
    }),
  }));
  return { type: 'scatter', xTitle: xSeries.name, yTitle: joinNames(ySeries), series };
}

function buildPieChart(columns: readonly Column[]): Chart {
  const [series] = parseValueColumns(columns.slice(1, 2));
  const values = omitGaps(series);
  if (values.some((value) => value < 0)) {
    throw createColumnError(series.name, 'has a negative number, which a pie chart can’t show.');
  }
  const total = sum(values);
  if (total === 0) throw createColumnError(series.name, 'needs a number above zero.');

  const slices = series.values.flatMap((value, rowIndex) => {
    const name = columns[0]?.cells[rowIndex] || `Row ${rowIndex + 1}`;
    return value === null ? [] : { name, value, percentage: (100 * value) / total };
  });
  return { type: 'pie', title: `${series.name} by ${columns[0]?.heading}`, slices };
}

function formatBinLabels(edges: readonly number[]): string[] {
  const separator = edges.some((edge) => edge < 0) ? ' to ' : '–';
  const labels = edges.map(formatChartNumber);
  return labels.slice(1).map((upperLabel, index) => `${labels[index]}${separator}${upperLabel}`);
}

/** Returns each column as a sample, except a first column of names, row numbers or years. */
function parseSamples(columns: readonly Column[]): Series[] {
  const intervals = getIntervals(parseCompleteColumn(columns[0]?.cells));
  const hasCounterColumn =
    columns.length > 1 && intervals.length > 1 && intervals.every((interval) => interval === 1);
  return parseValueColumns(hasCounterColumn ? columns.slice(1) : omitLabelColumn(columns));
}

function buildHistogram(columns: readonly Column[]): Chart {
  const samples = parseSamples(columns);
  const edges = getBinEdges(samples.flatMap(omitGaps));
  return {
    type: 'histogram',
    xTitle: joinNames(samples),
    yTitle: 'Frequency',
    categories: formatBinLabels(edges),
    positions: null,
    series: samples.map((sample) => ({
      name: sample.name,
      values: countValuesByBin(omitGaps(sample), edges),
    })),
  };
}

function buildBoxPlot(columns: readonly Column[]): Chart {
  const samples = parseSamples(columns);
  const series = samples.map((sample) => ({
    name: sample.name,
    ...getBoxSummary(omitGaps(sample)),
  }));
  return { type: 'boxPlot', xTitle: '', yTitle: joinNames(samples), series };
}

/**
 * The first of `rows` holds the headings. Throws a `UserFacingError` that names the column if the
 * table cannot be charted.
 */
export function buildChart(type: ChartType, rows: readonly string[][]): Chart {
  const columns = omitTextColumns(getColumns(rows));
  switch (type) {
    case 'scatter':
      return buildScatterChart(columns);
    case 'pie':
      return buildPieChart(columns);
    case 'histogram':
      return buildHistogram(columns);
    case 'boxPlot':
      return buildBoxPlot(columns);
    default:
      return buildCategoryChart(type, columns);
  }
}
