import escapeHtml from 'escape-html';

import { buildChart, type Chart } from '@/domain/chart/buildChart';
import { describeChart, getLegendEntries } from '@/domain/chart/describeChart';
import type { ChartSource } from '@/domain/chart/selectColumns';
import { UserFacingError } from '@/domain/UserFacingError';

import { layOutChart } from './chartLayout';
import { getSeriesColor } from './seriesColor';

function renderLegendEntries(chart: Chart): string {
  const entries = getLegendEntries(chart).map(({ name, detail }, index) => {
    const swatch = `<span class="chart-swatch" style="background:${getSeriesColor(index)}"></span>`;
    return `<span>${swatch}${escapeHtml(name)}${detail ? `<b>${escapeHtml(detail)}</b>` : ''}</span>`;
  });
  return entries.join('');
}

function renderPlot(chart: Chart, containerWidth: number, isPlotEmpty: boolean): string {
  const layout = layOutChart(chart, containerWidth);
  const svg = isPlotEmpty ? '' : window.renderChartSvg?.(chart, layout);
  const label = escapeHtml(describeChart(chart));
  return `<div class="chart-plot" role="img" aria-label="${label}" style="height:${layout.height}px">${svg ?? ''}</div>`;
}

function addLegend(chart: Chart, plot: string): string {
  // The x-axis names each box.
  if (chart.type === 'boxPlot') return plot;
  const entries = renderLegendEntries(chart);
  if (chart.type !== 'pie')
    return `<div class="chart-legend" aria-hidden="true">${entries}</div>${plot}`;
  const title = `<div class="chart-legend" aria-hidden="true"><strong>${escapeHtml(chart.title)}</strong></div>`;
  return `${title}${plot}<div class="chart-slices" aria-hidden="true">${entries}</div>`;
}

function renderOmittedTotals(names: readonly string[]): string {
  if (names.length === 0) return '';
  return `<div class="chart-footnote">Left out of the chart: ${escapeHtml(names.join(', '))}</div>`;
}

/**
 * Returns the content of a chart card: the legend and plot, or the reason that `source` cannot be
 * charted. With `isPlotEmpty`, or without the chart library, the plot has only its final height.
 */
export function renderChartHtml(
  source: ChartSource,
  width: number,
  { isPlotEmpty = false } = {},
): string {
  try {
    const chart = buildChart(source);
    const plot = renderPlot(chart, width, isPlotEmpty);
    return addLegend(chart, plot) + renderOmittedTotals(chart.omittedTotals);
  } catch (error) {
    if (!(error instanceof UserFacingError)) throw error;
    return `<div class="chart-message"><strong>No chart yet</strong>${escapeHtml(error.userMessage)}</div>`;
  }
}
