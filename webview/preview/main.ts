// The read-only page for a note or a list of notes. It also renders the charts and maths of a PDF.
import type { EditorResource } from '@/domain/bridge/editorResource';
import type { FlashcardPresentation, PreviewAppMessage } from '@/domain/bridge/previewMessages';
import type { DocumentNode } from '@/domain/document/noteDocument';
import type { NoteAppearance } from '@/theme/noteAppearance';

import { postMessage, requestResource } from './appChannel';
import { NoteList } from './NoteList';
import { NoteView } from './NoteView';
import { presentFlashcard } from './presentFlashcard';
import { FormulaQueue } from '../renderer/FormulaQueue';
import { installLibrary } from '../renderer/libraries';
import { applyAppearance, installFonts } from '../renderer/pageStyles';
import { preserveReadingPosition } from '../renderer/preserveReadingPosition';
import { renderPrintedEmbedHtml } from '../renderer/printEmbed';
import { subscribeToChartWidth } from '../renderer/renderEmbed';

const noteList = new NoteList();
const singleNoteView = new NoteView(document.body, new FormulaQueue(updateFlashcard));
let flashcard: FlashcardPresentation | undefined;

function updateFlashcard(): void {
  if (flashcard) presentFlashcard(flashcard);
}

function listViews(): NoteView[] {
  return [singleNoteView, ...noteList.listViews()];
}

function setAppearance(appearance: NoteAppearance): void {
  applyAppearance(appearance);
  requestResource({ type: 'font', fontId: appearance.fontId });
}

function receiveResource(resource: EditorResource): void {
  if (resource.type === 'font') return installFonts(resource.files);
  if (resource.type === 'library') installLibrary(resource.script);
  for (const view of listViews()) view.receiveResource(resource);
  updateFlashcard();
}

async function renderEmbeds(nodes: readonly DocumentNode[]): Promise<void> {
  await Promise.all([...document.fonts].map((face) => face.load()));
  const fragments = nodes.map(renderPrintedEmbedHtml);
  postMessage({ type: 'embedsRendered', embeds: { fragments, css: window.mathCss ?? '' } });
}

function handleMessage(message: PreviewAppMessage): void {
  switch (message.type) {
    case 'show':
      setAppearance(message.content.appearance);
      singleNoteView.showNote(message.content);
      flashcard = message.content.flashcard;
      updateFlashcard();
      break;
    case 'showNoteList':
      setAppearance(message.content.appearance);
      noteList.update(message.content);
      break;
    case 'noteBody':
      noteList.receiveBody(message.noteId, message.body);
      break;
    case 'reveal':
      noteList.revealTarget(message.target);
      break;
    case 'resource':
      receiveResource(message.resource);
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
subscribeToChartWidth(() => listViews().forEach((view) => view.resizeCharts()));
preserveReadingPosition(() => noteList.recordHeights());
postMessage({ type: 'ready' });
