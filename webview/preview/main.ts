// The read-only page for a note or a list of notes. It also renders the charts and maths of a PDF.
import type { EditorResource } from '@/domain/bridge/editorResource';
import type { PreviewAppMessage, PreviewContent } from '@/domain/bridge/previewMessages';
import { renderNoteHtml } from '@/domain/document/html/renderNoteHtml';
import type { DocumentNode } from '@/domain/document/noteDocument';

import {
  createImageRequest,
  postMessage,
  requestFontsAndLibraries,
  requestResource,
} from './appChannel';
import { NoteList } from './NoteList';
import { presentFlashcard } from './presentFlashcard';
import { installLibrary } from '../renderer/libraries';
import { applyAppearance, installFonts } from '../renderer/pageStyles';
import { renderPrintedEmbedHtml } from '../renderer/printEmbed';
import { getChartWidth, renderEmbedHtml, subscribeToChartWidth } from '../renderer/renderEmbed';

/** Resources that arrive within this interval share one render. */
const RENDER_DELAY_MS = 30;

const noteList = new NoteList();
const imageSources = new Map<string, string | null>();
let content: PreviewContent | undefined;
let renderTimeoutId: number | undefined;

function getImageSource(assetId: string): string | null | undefined {
  requestResource(createImageRequest(assetId));
  return imageSources.get(assetId);
}

function renderContent(): void {
  if (!content) return;
  const { appearance, body } = content;
  applyAppearance(appearance);
  requestResource({ type: 'font', fontId: appearance.fontId });
  requestFontsAndLibraries(body);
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
    case 'showNoteList':
      noteList.update(message.content);
      break;
    case 'noteBody':
      noteList.receiveBody(message.noteId, message.body);
      break;
    case 'reveal':
      noteList.revealTarget(message.target);
      break;
    case 'resource':
      installResource(message.resource);
      noteList.receiveResource(message.resource);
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
subscribeToChartWidth(() => noteList.renderEmbeds('chart'));
postMessage({ type: 'ready' });
