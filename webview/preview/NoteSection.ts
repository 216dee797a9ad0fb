import escapeHtml from 'escape-html';

import type { NoteListEntry } from '@/domain/bridge/previewMessages';
import { getPlainText } from '@/domain/document/documentText';
import type { NoteDocument } from '@/domain/document/noteDocument';
import { collapseWhitespace } from '@/domain/text/normalizeText';

import { postMessage } from './appChannel';
import { NoteView } from './NoteView';
import type { FormulaQueue } from '../renderer/FormulaQueue';

/** For the height of a note that has not been rendered yet. */
const ESTIMATED_EM_PER_WORD = 0.25;

/** One note of a `NoteList`. It holds its body only while it is near the viewport. */
export class NoteSection {
  readonly element = document.createElement('section');
  readonly view: NoteView;
  private readonly header = document.createElement('header');
  private readonly content = document.createElement('div');
  private body: NoteDocument | null = null;
  private isNearViewport = false;

  constructor(
    private entry: NoteListEntry,
    formulaQueue: FormulaQueue,
  ) {
    const { noteId, wordCount } = entry;
    this.view = new NoteView(this.content, formulaQueue);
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
    this.view.clearNote();
    this.body = null;
  }

  receiveBody(body: NoteDocument): void {
    if (!this.isNearViewport) return;
    this.body = body;
    this.view.showNote({ body });
    this.content.style.height = '';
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
}
