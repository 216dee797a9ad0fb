import { sum } from 'd3-array';

import { createColumnError, parseValueColumns, type Series } from './chartColumns';
import {
  type ChartData,
  getCategorySeries,
  getLabelColumn,
  readChartData,
  splitSeriesByGroup,
} from './chartData';
import type { ChartType } from './chartType';
import { formatChartNumber } from './formatChartNumber';
import { type AxisPositions, EQUAL_SPACING, getLinePositions } from './linePositions';
import type { ChartSource } from './selectColumns';
import { type BoxSummary, countValuesByBin, getBinEdges, getBoxSummary } from './statistics';

interface AxisTitles {
  xTitle: string;
  yTitle: string;
}

export interface CategoryChart extends AxisTitles, AxisPositions {
  type: 'bar' | 'line' | 'area' | 'stackedBar' | 'histogram';
  categories: string[];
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

function buildCategoryChart(type: CategoryChart['type'], data: ChartData): Chart {
  const { categories, series } = getCategorySeries(data);
  return {
    type,
    xTitle: getLabelColumn(data).heading,
    yTitle: joinNames(data.series),
    categories,
    ...(type === 'line' || type === 'area' ? getLinePositions(categories) : EQUAL_SPACING),
    series,
  };
}

function buildScatterChart(data: ChartData): Chart {
  const [xSeries] = parseValueColumns([getLabelColumn(data)]);
  const series = splitSeriesByGroup(data).map(({ name, values }) => ({
    name,
    points: values.flatMap<[number, number]>((y, rowIndex) => {
      const x = xSeries.values[rowIndex] ?? null;
      return x === null || y === null ? [] : [[x, y]];
    }),
  }));
  return { type: 'scatter', xTitle: xSeries.name, yTitle: joinNames(data.series), series };
}

function buildPieChart(data: ChartData): Chart {
  const [series] = data.series;
  const values = omitGaps(series);
  if (values.some((value) => value < 0)) {
    throw createColumnError(series.name, 'has a negative number, which a pie chart can’t show.');
  }
  const total = sum(values);
  if (total === 0) throw createColumnError(series.name, 'needs a number above zero.');

  const slices = series.values.flatMap((value, rowIndex) => {
    const name = data.label?.cells[rowIndex] || `Row ${rowIndex + 1}`;
    return value === null ? [] : { name, value, percentage: (100 * value) / total };
  });
  const title = data.label ? `${series.name} by ${data.label.heading}` : series.name;
  return { type: 'pie', title, slices };
}

function formatBinLabels(edges: readonly number[]): string[] {
  const separator = edges.some((edge) => edge < 0) ? ' to ' : '–';
  const labels = edges.map(formatChartNumber);
  return labels.slice(1).map((upperLabel, index) => `${labels[index]}${separator}${upperLabel}`);
}

function buildHistogram(data: ChartData): Chart {
  // With a label column, the table is already binned.
  if (data.label) return buildCategoryChart('histogram', data);
  const edges = getBinEdges(data.series.flatMap(omitGaps));
  return {
    type: 'histogram',
    xTitle: joinNames(data.series),
    yTitle: 'Frequency',
    categories: formatBinLabels(edges),
    ...EQUAL_SPACING,
    series: splitSeriesByGroup(data).map((sample) => ({
      name: sample.name,
      values: countValuesByBin(omitGaps(sample), edges),
    })),
  };
}

function buildBoxPlot(data: ChartData): Chart {
  const series = splitSeriesByGroup(data).map((sample) => ({
    name: sample.name,
    ...getBoxSummary(omitGaps(sample)),
  }));
  return {
    type: 'boxPlot',
    xTitle: data.group?.heading ?? '',
    yTitle: joinNames(data.series),
    series,
  };
}

function buildChartOfType(type: ChartType, data: ChartData): Chart {
  switch (type) {
    case 'scatter':
      return buildScatterChart(data);
    case 'pie':
      return buildPieChart(data);
    case 'histogram':
      return buildHistogram(data);
    case 'boxPlot':
      return buildBoxPlot(data);
    default:
      return buildCategoryChart(type, data);
  }
}

/** Throws a `UserFacingError` that names the column if `source` cannot be charted. */
export function buildChart(source: ChartSource): Chart & Pick<ChartData, 'omittedTotals'> {
  const data = readChartData(source);
  return { ...buildChartOfType(source.type, data), omittedTotals: data.omittedTotals };
}
