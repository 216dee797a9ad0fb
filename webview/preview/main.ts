// The read-only note page. It also renders the charts and maths of a PDF.
import type { EditorResource, EditorResourceRequest } from '@/domain/bridge/editorResource';
import type {
  PreviewAppMessage,
  PreviewContent,
  PreviewPageMessage,
} from '@/domain/bridge/previewMessages';
import { getMarkFontIds } from '@/domain/document/documentContent';
import { renderNoteHtml } from '@/domain/document/html/renderNoteHtml';
import { getRequiredLibraries } from '@/domain/document/libraries';
import type { DocumentNode } from '@/domain/document/noteDocument';

import { presentFlashcard } from './presentFlashcard';
import { installLibrary } from '../renderer/libraries';
import { applyAppearance, installFonts } from '../renderer/pageStyles';
import { renderPrintedEmbedHtml } from '../renderer/printEmbed';
import {
  getChartWidth,
  getNoteWidth,
  renderEmbedHtml,
  subscribeToChartWidth,
} from '../renderer/renderEmbed';

declare const ReactNativeWebView: { postMessage(message: string): void };

/** Resources that arrive within this interval share one render. */
const RENDER_DELAY_MS = 30;

const sentRequests = new Set<string>();
const imageSources = new Map<string, string | null>();
let content: PreviewContent | undefined;
let renderTimeoutId: number | undefined;

function postMessage(message: PreviewPageMessage): void {
  ReactNativeWebView.postMessage(JSON.stringify(message));
}

function requestResource(request: EditorResourceRequest): void {
  const key = JSON.stringify(request);
  if (sentRequests.has(key)) return;
  sentRequests.add(key);
  postMessage({ type: 'resourceRequested', request });
}

function getImageSource(assetId: string): string | null | undefined {
  requestResource({
    type: 'image',
    assetId,
    maxWidth: Math.ceil(getNoteWidth() * devicePixelRatio),
  });
  return imageSources.get(assetId);
}

function renderContent(): void {
  if (!content) return;
  const { appearance, body } = content;
  applyAppearance(appearance);
  for (const fontId of [appearance.fontId, ...getMarkFontIds(body)])
    requestResource({ type: 'font', fontId });
  for (const name of getRequiredLibraries(body)) requestResource({ type: 'library', name });
  const chartWidth = getChartWidth();
  document.body.innerHTML = renderNoteHtml(content, {
    getEmbedHtml: (node) => renderEmbedHtml(node, chartWidth),
    getImageSource,
  });
  if (content.flashcard) presentFlashcard(content.flashcard);
}

function installResource(resource: EditorResource): void {
  if (resource.type === 'font') {
    installFonts(resource.files);
    return;
  }
  if (resource.type === 'library') installLibrary(resource.script);
  else imageSources.set(resource.assetId, resource.dataUri);
  window.clearTimeout(renderTimeoutId);
  renderTimeoutId = window.setTimeout(renderContent, RENDER_DELAY_MS);
}

async function renderEmbeds(nodes: readonly DocumentNode[]): Promise<void> {
  await Promise.all([...document.fonts].map((face) => face.load()));
  const fragments = nodes.map(renderPrintedEmbedHtml);
  postMessage({ type: 'embedsRendered', embeds: { fragments, css: window.mathCss ?? '' } });
}

function handleMessage(message: PreviewAppMessage): void {
  switch (message.type) {
    case 'show':
      content = message.content;
      renderContent();
      break;
    case 'resource':
      installResource(message.resource);
      break;
    case 'renderEmbeds':
      message.libraryScripts.forEach(installLibrary);
      renderEmbeds(message.nodes).catch((error: unknown) =>
        postMessage({ type: 'error', message: String(error) }),
      );
      break;
  }
}

window.addEventListener('message', ({ data }) => {
  if (typeof data === 'string') handleMessage(JSON.parse(data));
});
window.addEventListener('error', ({ message }) => postMessage({ type: 'error', message }));
document.addEventListener('click', (event) => {
  const link = event.target instanceof Element ? event.target.closest('a') : null;
  if (!link) return;
  event.preventDefault();
  postMessage({ type: 'linkPressed', href: link.href });
});
subscribeToChartWidth(renderContent);
postMessage({ type: 'ready' });
