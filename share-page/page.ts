import { renderNoteHtml } from '@/domain/document/html/renderNoteHtml';
import { getRequiredLibraries, type LibraryName } from '@/domain/document/libraries';
import { type LinkedNote, parseNoteLink } from '@/domain/share-link/noteLink';
import { formatRecipientNotice } from '@/domain/share-link/omittedContent';
import { joinDetails } from '@/domain/text/formatText';
import { getUserMessage } from '@/domain/UserFacingError';

import { renderPrintedEmbedHtml } from '../webview/renderer/printEmbed';
import {
  getChartWidth,
  renderEmbedHtml,
  subscribeToChartWidth,
} from '../webview/renderer/renderEmbed';

/** The app's URL scheme. scripts/buildSharePage.ts defines it. */
declare const APP_SCHEME: string;

function getElement(id: string): HTMLElement {
  const element = document.getElementById(id);
  if (!element) throw new Error(`index.html has no element with id "${id}"`);
  return element;
}

function renderNote(note: LinkedNote, { isPrint }: { isPrint: boolean }): void {
  const chartWidth = getChartWidth();
  getElement('note').innerHTML = renderNoteHtml(note, {
    getEmbedHtml: (node) =>
      isPrint ? renderPrintedEmbedHtml(node) : renderEmbedHtml(node, chartWidth),
    getImageSource: () => null,
    isPrint,
  });
}

function loadLibrary(name: LibraryName, onLoad: () => void): void {
  const script = document.createElement('script');
  script.src = `/assets/${name}.js`;
  script.addEventListener('load', onLoad);
  document.head.append(script);
}

function showNote(note: LinkedNote): void {
  const renderForScreen = (): void => renderNote(note, { isPrint: false });
  renderForScreen();
  // The text is readable at once. Charts and maths follow when their library has loaded.
  getRequiredLibraries(note.body).forEach((name) => loadLibrary(name, renderForScreen));
  subscribeToChartWidth(renderForScreen);
  window.addEventListener('beforeprint', () => renderNote(note, { isPrint: true }));
  window.addEventListener('afterprint', renderForScreen);

  if (note.omittedContent) {
    const notice = getElement('omitted-content');
    notice.textContent = formatRecipientNotice(note.omittedContent);
    notice.hidden = false;
  }
  document.title = joinDetails([note.header.module.title, note.header.weekTitle]);
  getElement('open-in-app').setAttribute('href', `${APP_SCHEME}://n${location.hash}`);
  getElement('print').addEventListener('click', () => window.print());
  for (const id of ['note', 'open-in-app', 'footer']) getElement(id).hidden = false;
}

// A browser does not reload for another link to this page, because only the fragment differs.
window.addEventListener('hashchange', () => location.reload());

try {
  showNote(parseNoteLink(location.href));
} catch (error) {
  getElement('error').hidden = false;
  getElement('error-message').textContent = getUserMessage(error);
}
