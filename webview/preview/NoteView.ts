import type { EditorResource } from '@/domain/bridge/editorResource';
import { type RenderedNote, renderNoteHtml } from '@/domain/document/html/renderNoteHtml';
import { getNodeLibrary, LIBRARY_NAMES, type LibraryName } from '@/domain/document/libraries';
import { getLatex } from '@/domain/document/nodeAttributes';
import type { DocumentNode } from '@/domain/document/noteDocument';

import { requestFontsAndLibraries, requestImage } from './appChannel';
import type { FormulaQueue } from '../renderer/FormulaQueue';
import { isLibraryInstalled } from '../renderer/libraries';
import { observeNearViewport } from '../renderer/observeNearViewport';
import {
  getChartWidth,
  renderEmbedHtml,
  renderEmbedPlaceholderHtml,
} from '../renderer/renderEmbed';
import { renderMathHtml } from '../renderer/renderMath';

/** The elements that hold the results of `getEmbedHtml`, in the order of its calls. */
const EMBED_SELECTOR = '.math-inline, .math-block, .chart-content';

/** A read-only note in `container`. Its text is shown first, then its images, charts and maths. */
export class NoteView {
  private note: RenderedNote | null = null;
  private embedNodes: DocumentNode[] = [];
  private chartObservers: IntersectionObserver[] = [];
  /** As `HtmlResources.getImageSource` returns them, for each requested image. */
  private readonly imageSources = new Map<string, string | null | undefined>();

  constructor(
    private readonly container: HTMLElement,
    private readonly formulaQueue: FormulaQueue,
  ) {}

  showNote(note: RenderedNote): void {
    this.discardEmbeds();
    this.note = note;
    requestFontsAndLibraries(note.body);
    const chartWidth = getChartWidth();
    this.container.innerHTML = renderNoteHtml(note, {
      getEmbedHtml: (node) => {
        this.embedNodes.push(node);
        return renderEmbedPlaceholderHtml(node, chartWidth);
      },
      getImageSource: (assetId) => this.getImageSource(assetId),
    });
    for (const name of LIBRARY_NAMES.filter(isLibraryInstalled)) this.renderEmbeds(name);
  }

  clearNote(): void {
    this.discardEmbeds();
    this.note = null;
    this.imageSources.clear();
    this.container.replaceChildren();
  }

  /** A library must already be installed. */
  receiveResource(resource: EditorResource): void {
    if (resource.type === 'library') this.renderEmbeds(resource.name);
    if (resource.type === 'image') this.showImage(resource.assetId, resource.dataUri);
  }

  resizeCharts(): void {
    this.disconnectChartObservers();
    const chartWidth = getChartWidth();
    for (const { element, node } of this.listEmbeds('chart'))
      element.innerHTML = renderEmbedPlaceholderHtml(node, chartWidth);
    if (isLibraryInstalled('chart')) this.renderEmbeds('chart');
  }

  private getImageSource(assetId: string): string | null | undefined {
    if (!this.imageSources.has(assetId)) {
      this.imageSources.set(assetId, undefined);
      requestImage(assetId);
    }
    return this.imageSources.get(assetId);
  }

  private showImage(assetId: string, dataUri: string | null): void {
    if (!this.note || !this.imageSources.has(assetId)) return;
    this.imageSources.set(assetId, dataUri);
    if (dataUri === null) return this.showNote(this.note);
    for (const image of this.container.querySelectorAll('img')) {
      if (image.dataset.assetId === assetId) image.src = dataUri;
    }
  }

  private listEmbeds(libraryName: LibraryName): { element: Element; node: DocumentNode }[] {
    const elements = this.container.querySelectorAll(EMBED_SELECTOR);
    return this.embedNodes.flatMap((node, index) => {
      const element = elements[index];
      return element && getNodeLibrary(node) === libraryName ? { element, node } : [];
    });
  }

  private renderEmbeds(libraryName: LibraryName): void {
    for (const { element, node } of this.listEmbeds(libraryName)) {
      if (libraryName === 'chart') this.renderChartNearViewport(element, node);
      else this.queueFormula(element, node);
    }
  }

  private queueFormula(element: Element, formula: DocumentNode): void {
    this.formulaQueue.addFormula(element, () => {
      element.innerHTML = renderMathHtml(getLatex(formula), formula.type === 'blockMath');
    });
  }

  private renderChartNearViewport(element: Element, table: DocumentNode): void {
    const observer = observeNearViewport(element, (isNearViewport) => {
      if (!isNearViewport) return;
      observer.disconnect();
      element.innerHTML = renderEmbedHtml(table, getChartWidth());
    });
    this.chartObservers.push(observer);
  }

  private disconnectChartObservers(): void {
    for (const observer of this.chartObservers) observer.disconnect();
    this.chartObservers = [];
  }

  private discardEmbeds(): void {
    this.disconnectChartObservers();
    this.embedNodes = [];
  }
}
