import type { Chart } from './buildChart';
import { formatChartNumber } from './formatChartNumber';
import { formatCount } from '../text/formatText';

/** The table above a chart has every value, so its description lists only the first few. */
const MAX_DESCRIBED_VALUE_COUNT = 12;

const CHART_NAMES = {
  bar: 'Bar chart',
  line: 'Line chart',
  area: 'Area chart',
  stackedBar: 'Stacked bar chart',
  histogram: 'Histogram',
};

interface LegendEntry {
  name: string;
  /** A pie slice's share, as in "25%". */
  detail?: string;
}

function formatPercentage(percentage: number): string {
  return percentage > 0 && percentage < 1 ? '<1%' : `${Math.round(percentage)}%`;
}

function formatValueList(values: readonly string[]): string {
  const omittedCount = values.length - MAX_DESCRIBED_VALUE_COUNT;
  const text = values.slice(0, MAX_DESCRIBED_VALUE_COUNT).join('; ');
  return omittedCount > 0 ? `${text}; and ${omittedCount} more` : text;
}

function getSentences(chart: Chart): string[] {
  switch (chart.type) {
    case 'pie':
      return [
        `Pie chart of ${chart.title}`,
        formatValueList(
          chart.slices.map(({ name, percentage }) => `${name}, ${formatPercentage(percentage)}`),
        ),
      ];
    case 'scatter':
      return [
        `Scatter chart of ${chart.yTitle} against ${chart.xTitle}`,
        ...chart.series.map(
          ({ name, points }) => `${name}: ${formatCount(points.length, 'point')}`,
        ),
      ];
    case 'boxPlot':
      return [
        `Box plot of ${chart.yTitle}`,
        ...chart.series.map(
          ({ name, median, lowerQuartile, upperQuartile, outliers }) =>
            `${name}: median ${formatChartNumber(median)}, quartiles ${formatChartNumber(lowerQuartile)}` +
            ` and ${formatChartNumber(upperQuartile)}, ${formatCount(outliers.length, 'outlier')}`,
        ),
      ];
    default:
      return [
        `${CHART_NAMES[chart.type]} of ${chart.yTitle} by ${chart.xTitle}`,
        ...chart.series.map(({ name, values }) => {
          const items = values.map(
            (value, index) => `${chart.categories[index]}, ${value ?? 'no value'}`,
          );
          return `${name}: ${formatValueList(items)}`;
        }),
      ];
  }
}

/** Returns the text alternative that a screen reader announces for `chart`. */
export function describeChart(chart: Chart): string {
  return `${getSentences(chart).join('. ')}.`;
}

/** Returns one entry for each series color, in order. */
export function getLegendEntries(chart: Chart): LegendEntry[] {
  return chart.type === 'pie'
    ? chart.slices.map(({ name, percentage }) => ({ name, detail: formatPercentage(percentage) }))
    : chart.series.map(({ name }) => ({ name }));
}
