import type { NoteListContent, NoteListTarget } from '@/domain/bridge/previewMessages';
import type { NoteDocument } from '@/domain/document/noteDocument';

import { postMessage } from './appChannel';
import { NoteSection } from './NoteSection';
import type { NoteView } from './NoteView';
import { FormulaQueue } from '../renderer/FormulaQueue';

/** A note is rendered while it is within two viewport heights of the viewport. */
const RENDER_MARGIN = '200% 0px';
/** The note that crosses this line near the top of the viewport is the one being read. */
const READING_LINE_MARGIN = '-10% 0px -89.9%';

function reportVisibleNote(entries: IntersectionObserverEntry[]): void {
  const entry = entries.findLast(({ isIntersecting }) => isIntersecting);
  if (entry) postMessage({ type: 'visibleNoteChanged', noteId: entry.target.id });
}

/** Several notes as one scrolling page. */
export class NoteList {
  private sections = new Map<string, NoteSection>();
  private pendingTarget: NoteListTarget | null = null;
  private readonly heights = new WeakMap<Element, number>();
  /** The queue has already compensated for the heights that it changed. */
  private readonly formulaQueue = new FormulaQueue(() => this.recordHeights());

  private readonly observers = [
    new IntersectionObserver((entries) => this.updateLoadedSections(entries), {
      root: document,
      rootMargin: RENDER_MARGIN,
    }),
    new IntersectionObserver(reportVisibleNote, {
      root: document,
      rootMargin: READING_LINE_MARGIN,
    }),
    new ResizeObserver(() => this.preserveScrollPosition()),
  ];

  update({ entries, color }: NoteListContent): void {
    document.body.style.setProperty('--module-color', `var(--color-${color})`);

    const sections = new Map<string, NoteSection>();
    for (const entry of entries) {
      const section = this.sections.get(entry.noteId) ?? new NoteSection(entry, this.formulaQueue);
      section.update(entry);
      sections.set(entry.noteId, section);
      for (const observer of this.observers) observer.observe(section.element);
    }
    this.sections = sections;
    document.body.replaceChildren(...[...sections.values()].map(({ element }) => element));
  }

  receiveBody(noteId: string, body: NoteDocument): void {
    this.sections.get(noteId)?.receiveBody(body);
    this.preserveScrollPosition();
    if (this.pendingTarget?.noteId !== noteId) return;
    this.revealTarget(this.pendingTarget);
    this.pendingTarget = null;
  }

  listViews(): NoteView[] {
    return [...this.sections.values()].map(({ view }) => view);
  }

  /** Scrolls to the note at once, which loads it, and to its heading when the body arrives. */
  revealTarget(target: NoteListTarget): void {
    const section = this.sections.get(target.noteId);
    const heading = target.headingText ? section?.findHeading(target.headingText) : undefined;
    this.pendingTarget = target.headingText && !heading ? target : null;
    (heading ?? section?.element)?.scrollIntoView();
  }

  /** Compensates for notes above the viewport that changed height. WebKit has no scroll anchoring. */
  private preserveScrollPosition(): void {
    let heightChange = 0;
    for (const { element } of this.sections.values()) {
      const { top, height } = element.getBoundingClientRect();
      const previousHeight = this.heights.get(element) ?? height;
      const previousBottom = top - heightChange + previousHeight;
      if (previousBottom < 1) heightChange += height - previousHeight;
    }
    this.recordHeights();
    if (heightChange !== 0) window.scrollBy(0, heightChange);
  }

  /** Height changes up to now will not move the scroll position. */
  recordHeights(): void {
    for (const { element } of this.sections.values()) {
      this.heights.set(element, element.getBoundingClientRect().height);
    }
  }

  private updateLoadedSections(entries: IntersectionObserverEntry[]): void {
    for (const { target, isIntersecting } of entries) {
      const section = this.sections.get(target.id);
      if (isIntersecting) section?.loadBody();
      else section?.unloadBody();
    }
  }
}
