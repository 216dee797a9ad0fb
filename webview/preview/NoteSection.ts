import escapeHtml from 'escape-html';

import type { NoteListEntry } from '@/domain/bridge/previewMessages';
import { getPlainText } from '@/domain/document/documentText';
import { renderNodeHtml } from '@/domain/document/html/renderNodeHtml';
import { getRequiredLibraries, type LibraryName } from '@/domain/document/libraries';
import type { NoteDocument } from '@/domain/document/noteDocument';
import { collapseWhitespace } from '@/domain/text/normalizeText';

import { createImageRequest, postMessage, requestFontsAndLibraries } from './appChannel';
import { getChartWidth, renderEmbedHtml } from '../renderer/renderEmbed';

/** For the height of a note that has not been rendered yet. */
const ESTIMATED_EM_PER_WORD = 0.25;

/** One note of a `NoteList`. It holds its body only while it is near the viewport. */
export class NoteSection {
  readonly element = document.createElement('section');
  private readonly header = document.createElement('header');
  private readonly content = document.createElement('div');
  private readonly imageSources = new Map<string, string | null | undefined>();
  private body: NoteDocument | null = null;
  private isNearViewport = false;

  constructor(private entry: NoteListEntry) {
    const { noteId, wordCount } = entry;
    this.element.id = noteId;
    this.element.className = 'listed-note';
    this.element.append(this.header, this.content);
    this.content.style.height = `${wordCount * ESTIMATED_EM_PER_WORD}em`;
    this.header.addEventListener('click', () => postMessage({ type: 'openNotePressed', noteId }));
  }

  update(entry: NoteListEntry): void {
    const isEdited = entry.updatedAt !== this.entry.updatedAt;
    this.entry = entry;
    const weekTitle = escapeHtml(entry.weekTitle);
    const label = entry.hasDrawing ? 'Open to see the Pad' : 'Open';
    this.header.innerHTML = `<h1>${weekTitle}</h1><button aria-label="${label}, ${weekTitle}">${label}</button>`;
    if (isEdited && this.isNearViewport) this.loadBody();
  }

  loadBody(): void {
    this.isNearViewport = true;
    postMessage({ type: 'noteBodyRequested', noteId: this.entry.noteId });
  }

  /** Keeps the height, so that nothing moves. */
  unloadBody(): void {
    this.isNearViewport = false;
    if (!this.body) return;
    this.content.style.height = `${this.content.getBoundingClientRect().height}px`;
    this.content.replaceChildren();
    this.imageSources.clear();
    this.body = null;
  }

  receiveBody(body: NoteDocument): void {
    if (!this.isNearViewport) return;
    this.body = body;
    requestFontsAndLibraries(body);
    this.renderBody();
  }

  receiveImage(assetId: string, dataUri: string | null): void {
    if (!this.imageSources.has(assetId)) return;
    this.imageSources.set(assetId, dataUri);
    if (dataUri === null) return this.renderBody();
    for (const image of this.content.querySelectorAll('img')) {
      if (image.dataset.assetId === assetId) image.src = dataUri;
    }
  }

  renderEmbeds(libraryName: LibraryName): void {
    if (this.body && getRequiredLibraries(this.body).includes(libraryName)) this.renderBody();
  }

  /** Returns `undefined` while the body is not loaded. */
  findHeading(text: string): Element | undefined {
    const headings =
      this.body?.content.filter(({ type, content }) => type === 'heading' && content?.length) ?? [];
    const index = headings.findIndex(
      (heading) => collapseWhitespace(getPlainText(heading)) === text,
    );
    return this.content.querySelectorAll('.note > :is(h1, h2, h3)')[index];
  }

  private getImageSource(assetId: string): string | null | undefined {
    if (!this.imageSources.has(assetId)) {
      this.imageSources.set(assetId, undefined);
      postMessage({ type: 'resourceRequested', request: createImageRequest(assetId) });
    }
    return this.imageSources.get(assetId);
  }

  private renderBody(): void {
    if (!this.body) return;
    const chartWidth = getChartWidth();
    this.content.innerHTML = renderNodeHtml(this.body, {
      getEmbedHtml: (node) => renderEmbedHtml(node, chartWidth),
      getImageSource: (assetId) => this.getImageSource(assetId),
    });
    this.content.style.height = '';
  }
}
