import { getChartSource } from '@/domain/document/getChartSource';
import { getLatex } from '@/domain/document/nodeAttributes';
import type { DocumentNode } from '@/domain/document/noteDocument';

import { renderChartHtml } from './renderChart';
import { renderMathHtml, renderMathSource } from './renderMath';

// These repeat page.css and charts.css, because a chart is rendered before its element exists.
const MAX_NOTE_WIDTH = 704;
const MIN_WIDE_NOTE_WIDTH = 600;
const NOTE_PADDING = { narrow: 16, wide: 56 };
const CHART_INSET = 13;

export function getNoteWidth(): number {
  // The window of a WebView that is not laid out yet has a width of 0.
  return Math.min(document.documentElement.clientWidth || MAX_NOTE_WIDTH, MAX_NOTE_WIDTH);
}

/** Returns the width of a chart in a note that fills the window. */
export function getChartWidth(): number {
  const noteWidth = getNoteWidth();
  const padding = noteWidth < MIN_WIDE_NOTE_WIDTH ? NOTE_PADDING.narrow : NOTE_PADDING.wide;
  return noteWidth - 2 * (padding + CHART_INSET);
}

/** Ignores changes of height alone, which a phone's browser reports while the page scrolls. */
export function subscribeToChartWidth(listener: () => void): void {
  let chartWidth = getChartWidth();
  window.addEventListener('resize', () => {
    if (getChartWidth() === chartWidth) return;
    chartWidth = getChartWidth();
    listener();
  });
}

/** Renders a node that needs a library: a table's chart, or maths. */
export function renderEmbedHtml(node: DocumentNode, chartWidth: number): string {
  const chartSource = getChartSource(node);
  return chartSource
    ? renderChartHtml(chartSource, chartWidth)
    : renderMathHtml(getLatex(node), node.type === 'blockMath');
}

/** Returns what stands for `renderEmbedHtml` until it runs: an empty plot, or a formula's source. */
export function renderEmbedPlaceholderHtml(node: DocumentNode, chartWidth: number): string {
  const chartSource = getChartSource(node);
  return chartSource
    ? renderChartHtml(chartSource, chartWidth, { isPlotEmpty: true })
    : renderMathSource(getLatex(node));
}
