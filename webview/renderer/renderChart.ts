import escapeHtml from 'escape-html';

import { buildChart, type Chart } from '@/domain/chart/buildChart';
import type { ChartType } from '@/domain/chart/chartType';
import { describeChart, getLegendEntries } from '@/domain/chart/describeChart';
import { UserFacingError } from '@/domain/UserFacingError';

import { getSeriesColor } from './seriesColor';

/** Also applies to a container that is not laid out yet, whose width is 0. */
const MIN_PLOT_WIDTH = 240;
const MIN_PLOT_HEIGHT = 220;
const MAX_PLOT_HEIGHT = 280;
const PLOT_ASPECT_RATIO = 2.2;
const LABEL_FONT_SCALE = 0.72;
const MIN_FONT_SIZE = 12;
/** Larger labels would leave no room for the plot on a phone. */
const MAX_FONT_SIZE = 22;
/** The pixels of height that a plot gains for each pixel of font size above the minimum. */
const HEIGHT_PER_FONT_PIXEL = 12;

/** Returns the size of a chart's labels, which follows the size of the note's text. */
export function getChartFontSize(): number {
  const noteFontSize = Number.parseFloat(getComputedStyle(document.body).fontSize);
  const fontSize = Math.round(noteFontSize * LABEL_FONT_SCALE);
  return Math.min(Math.max(fontSize, MIN_FONT_SIZE), MAX_FONT_SIZE);
}

function renderLegend(chart: Chart): string {
  const entries = getLegendEntries(chart).map(({ name, detail }, index) => {
    const swatch = `<span class="chart-swatch" style="background:${getSeriesColor(index)}"></span>`;
    return `<span>${swatch}${escapeHtml(name)}${detail ? `: <b>${escapeHtml(detail)}</b>` : ''}</span>`;
  });
  // Other charts have the headings on their axes.
  const title = chart.type === 'pie' ? `<strong>${escapeHtml(chart.title)}</strong>` : '';
  return `<div class="chart-legend" aria-hidden="true">${title}${entries.join('')}</div>`;
}

function renderPlot(chart: Chart, containerWidth: number): string {
  const width = Math.max(containerWidth, MIN_PLOT_WIDTH);
  const fontSize = getChartFontSize();
  const baseHeight = Math.round(
    Math.min(Math.max(width / PLOT_ASPECT_RATIO, MIN_PLOT_HEIGHT), MAX_PLOT_HEIGHT),
  );
  const height = baseHeight + (fontSize - MIN_FONT_SIZE) * HEIGHT_PER_FONT_PIXEL;
  const svg = window.renderChartSvg?.(chart, {
    width,
    height,
    fontSize,
    fontFamily: getComputedStyle(document.body).fontFamily,
  });
  const label = escapeHtml(describeChart(chart));
  return `<div class="chart-plot" role="img" aria-label="${label}" style="height:${height}px">${svg ?? ''}</div>`;
}

/**
 * Returns the content of a chart card: the legend and plot, or the reason that `rows` cannot be
 * charted. The plot is empty, at its final height, until the chart library is installed.
 */
export function renderChartHtml(type: ChartType, rows: readonly string[][], width: number): string {
  try {
    const chart = buildChart(type, rows);
    return renderLegend(chart) + renderPlot(chart, width);
  } catch (error) {
    if (!(error instanceof UserFacingError)) throw error;
    return `<div class="chart-message"><strong>No chart yet</strong>${escapeHtml(error.userMessage)}</div>`;
  }
}
