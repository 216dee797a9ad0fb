import type { Node } from '@tiptap/pm/model';
import { Selection } from '@tiptap/pm/state';
import type { NodeView, ViewMutationRecord } from '@tiptap/pm/view';

import { CHART_TYPE_LABELS, type ChartType } from '@/domain/chart/chartType';
import { getNumericColumnsAttribute } from '@/domain/chart/numericColumns';
import { getTableRows } from '@/domain/document/documentText';
import { getChartSource } from '@/domain/document/getChartSource';

import type { NodeViewProps } from './NodeViewProps';
import { getChartFontSize } from '../../renderer/chartLayout';
import { observeNearViewport } from '../../renderer/observeNearViewport';
import { renderChartHtml } from '../../renderer/renderChart';
import { getChartWidth } from '../../renderer/renderEmbed';
import { findAncestor } from '../document/documentQueries';
import { serializeNode } from '../document/serializeNode';
import { createButton, createElement, preventFocusChange } from '../dom/elements';

/** Drawing a chart would delay a keystroke, so this exceeds the gap between keys on a phone. */
const TYPING_DEBOUNCE_MS = 400;
const RESIZE_DEBOUNCE_MS = 150;
/** By then the chart menu has opened and shortened the page. */
const MENU_OPENING_DELAY_MS = 400;

/** A table that scrolls sideways, with its live chart below. The plot is drawn only near the viewport. */
export class TableView implements NodeView {
  readonly dom: HTMLElement;
  readonly contentDOM = createElement('tbody');
  private readonly table = createElement('table', '', this.contentDOM);
  private readonly typeButton = createButton('chart-type-button', () => this.requestChartMenu());
  private readonly chartContent = createElement('div', 'chart-content');
  private readonly chart = createElement('figure', 'chart', this.typeButton, this.chartContent);
  private readonly resizeObserver = new ResizeObserver(() => this.handleChartResize());
  private readonly viewportObserver = observeNearViewport(this.chart, (isNearViewport) => {
    this.isChartNearViewport = isNearViewport;
    this.fillEmptyPlot();
  });
  private node: Node;
  private isChartNearViewport = false;
  private chartWidth = 0;
  private chartFontSize = 0;
  private renderTimer: number | undefined;

  constructor(private readonly props: NodeViewProps) {
    this.node = props.node;
    // With the focus on this button, the arrow keys scroll a wide table, also in a self-test.
    const entryButton = createButton('table-entry', () => {
      this.selectTable();
      props.view.focus();
    });
    entryButton.ariaLabel = 'Go to table';
    entryButton.contentEditable = 'false';
    const scroller = createElement('div', 'table-scroll', entryButton, this.table);
    this.dom = createElement('div', 'table-block', scroller);
    this.chart.contentEditable = 'false';
    preventFocusChange(this.chart);
    this.resizeObserver.observe(this.chart);
    // The button's width follows the text size.
    this.resizeObserver.observe(this.typeButton);
    this.render();
  }

  update(node: Node): boolean {
    const previousNode = this.node;
    this.node = node;
    if (!node.sameMarkup(previousNode)) this.render();
    else if (node !== previousNode) this.scheduleRender(TYPING_DEBOUNCE_MS);
    return true;
  }

  ignoreMutation({ type, target }: ViewMutationRecord): boolean {
    return type !== 'selection' && !this.contentDOM.contains(target);
  }

  stopEvent(event: Event): boolean {
    return event.composedPath().includes(this.chart);
  }

  destroy(): void {
    window.clearTimeout(this.renderTimer);
    this.resizeObserver.disconnect();
    this.viewportObserver.disconnect();
  }

  private get chartType(): ChartType | null {
    return this.node.attrs.chartType;
  }

  private handleChartResize(): void {
    const isStale =
      getChartWidth() !== this.chartWidth || getChartFontSize() !== this.chartFontSize;
    if (isStale) this.scheduleRender(RESIZE_DEBOUNCE_MS);
  }

  private fillEmptyPlot(): void {
    if (this.isChartNearViewport && this.chart.querySelector('.chart-plot:empty')) this.render();
  }

  private scheduleRender(delayMs: number): void {
    window.clearTimeout(this.renderTimer);
    this.renderTimer = window.setTimeout(() => this.render(), delayMs);
  }

  private render(): void {
    const table = serializeNode(this.node);
    const source = getChartSource(table);
    const rows = source?.rows ?? getTableRows(table);
    this.table.dataset.numericColumns = getNumericColumnsAttribute(rows);
    if (!source) {
      this.chart.remove();
      return;
    }
    if (!this.chart.parentNode) this.dom.append(this.chart);
    this.typeButton.textContent = CHART_TYPE_LABELS[source.type];
    this.typeButton.ariaLabel = `Chart type: ${CHART_TYPE_LABELS[source.type]}`;
    this.props.resources.loadLibrary('chart', () => this.fillEmptyPlot());
    this.chartWidth = getChartWidth();
    this.chartFontSize = getChartFontSize();
    this.chartContent.innerHTML = renderChartHtml(source, this.chartWidth, {
      isPlotEmpty: !this.isChartNearViewport,
    });
  }

  private selectTable(): void {
    const { view, getPosition } = this.props;
    const { doc, selection, tr: transaction } = view.state;
    const position = getPosition();
    if (position === undefined || findAncestor(selection, 'table')?.pos === position) return;
    view.dispatch(transaction.setSelection(Selection.near(doc.resolve(position + 1))));
  }

  private requestChartMenu(): void {
    if (!this.props.view.editable || !this.chartType) return;
    this.selectTable();
    this.props.channel.send({ type: 'chartMenuRequested', chartType: this.chartType });
    window.setTimeout(() => this.chart.scrollIntoView({ block: 'nearest' }), MENU_OPENING_DELAY_MS);
  }
}
