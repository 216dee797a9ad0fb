import type { Editor, EditorEvents } from '@tiptap/core';
import type { Node } from '@tiptap/pm/model';
import type { EditorState } from '@tiptap/pm/state';

import {
  type BlockRange,
  buildHiddenRangesCss,
  findHiddenRanges,
  type HiddenRange,
  type VerticalBounds,
} from './hiddenRanges';
import { measureBlocks } from './measureBlocks';
import { getEdgeRanges, getSelectedRange, type PinnedRangesGetter } from './pinnedRanges';
import { getRequestedRanges, isRenderAllTransaction, renderAllBlocks } from './renderRequests';
import { setStylesheet } from '../../renderer/pageStyles';

/** The least distance, in CSS pixels, that stays rendered above and below the viewport. */
const SCROLLING_OVERSCAN = 800;
const TYPING_OVERSCAN = 50;
const WHOLE_NOTE_BOUNDS: VerticalBounds = { top: 0, bottom: Infinity };
/** A stylesheet hides the blocks, because ProseMirror reverts changes to its own elements. */
const STYLESHEET_ID = 'hidden-blocks';
/** Long enough for a font to decode and for the charts to be redrawn at a new size. */
const REMEASURE_DELAY_MS = 500;

function hasSameBlockIndexes(previous: EditorState, next: EditorState): boolean {
  return (
    previous.doc.childCount === next.doc.childCount &&
    previous.selection.$from.index(0) === next.selection.$from.index(0) &&
    previous.selection.$to.index(0) === next.selection.$to.index(0)
  );
}

/** The bounds move in steps, so that most scroll events leave the stylesheet unchanged. */
function getRenderedBounds(viewportTop: number, overscan: number): VerticalBounds {
  const stepTop = Math.floor(viewportTop / overscan) * overscan;
  return { top: stepTop - overscan, bottom: stepTop + window.innerHeight + 2 * overscan };
}

/**
 * On each keystroke the browser does layout, paint and input method work for every rendered block.
 * This replaces the blocks far from the viewport with spacers of their measured height, so nothing
 * moves. Measuring starts when the editor has focus: a note that is only read stays whole.
 */
export class BlockVirtualizer {
  /** Each includes the margin above the block. An edited block is a new node, so it has none. */
  private blockHeights: WeakMap<Node, number> | null = null;
  private readonly abortController = new AbortController();
  private readonly resizeObserver = new ResizeObserver(() => this.handleNoteResize());
  private overscan = SCROLLING_OVERSCAN;
  private renderedBounds: VerticalBounds = WHOLE_NOTE_BOUNDS;
  private hiddenRanges: HiddenRange[] = [];
  private windowWidth = window.innerWidth;
  private noteHeight = 0;
  private frameId = 0;
  private remeasureTimerId: number | undefined;

  constructor(
    private readonly editor: Editor,
    private readonly getPluginPinnedRanges: PinnedRangesGetter,
  ) {
    editor.on('beforeTransaction', this.handleTransaction);
    const options = { passive: true, signal: this.abortController.signal };
    window.addEventListener('scroll', this.scheduleUpdate, options);
    window.addEventListener('resize', () => this.handleWindowResize(), options);
    window.addEventListener('pointerdown', () => this.setOverscan(SCROLLING_OVERSCAN), options);
    window.addEventListener('wheel', () => this.setOverscan(SCROLLING_OVERSCAN), options);
    this.resizeObserver.observe(editor.view.dom);
    this.scheduleUpdate();
  }

  destroy(): void {
    this.editor.off('beforeTransaction', this.handleTransaction);
    this.abortController.abort();
    this.resizeObserver.disconnect();
    cancelAnimationFrame(this.frameId);
    window.clearTimeout(this.remeasureTimerId);
    setStylesheet(STYLESHEET_ID, '');
  }

  /** Runs before the view updates, because the browser cannot put the caret in a hidden block. */
  private readonly handleTransaction = (event: EditorEvents['beforeTransaction']): void => {
    const { editor, transaction, nextState } = event;
    if (transaction.docChanged) this.setOverscan(TYPING_OVERSCAN);
    if (transaction.docChanged && hasSameBlockIndexes(editor.state, nextState)) return;
    if (isRenderAllTransaction(transaction)) this.discardHeights();
    this.hideBlocks(nextState, getRequestedRanges(transaction));
    this.scheduleUpdate();
  };

  private handleWindowResize(): void {
    if (window.innerWidth !== this.windowWidth) renderAllBlocks(this.editor.view);
    this.windowWidth = window.innerWidth;
    this.scheduleUpdate();
  }

  /** A block that shrinks pulls the spacer below it into the viewport, with no scroll event. */
  private handleNoteResize(): void {
    const { offsetHeight } = this.editor.view.dom;
    if (offsetHeight < this.noteHeight) this.scheduleUpdate();
    this.noteHeight = offsetHeight;
  }

  private discardHeights(): void {
    this.blockHeights = null;
    this.renderedBounds = WHOLE_NOTE_BOUNDS;
    window.clearTimeout(this.remeasureTimerId);
    this.remeasureTimerId = window.setTimeout(() => {
      this.remeasureTimerId = undefined;
      this.scheduleUpdate();
    }, REMEASURE_DELAY_MS);
  }

  private setOverscan(overscan: number): void {
    if (overscan === this.overscan) return;
    this.overscan = overscan;
    this.scheduleUpdate();
  }

  private readonly scheduleUpdate = (): void => {
    cancelAnimationFrame(this.frameId);
    this.frameId = requestAnimationFrame(() => this.updateBlocks());
  };

  private updateBlocks(): void {
    const { view } = this.editor;
    if (view.hasFocus() && this.remeasureTimerId === undefined) this.blockHeights ??= new WeakMap();
    const { blockHeights } = this;
    if (!blockHeights) return;

    const noteTop = view.dom.getBoundingClientRect().top;
    const bounds = getRenderedBounds(-noteTop, this.overscan);
    // Hiding earlier text would change the offsets of the word that the keyboard is composing.
    if (view.composing) bounds.top = Math.min(bounds.top, this.renderedBounds.top);
    this.renderedBounds = bounds;
    measureBlocks(view, this.hiddenRanges, blockHeights);
    // Undo can replace a hidden block, which then cannot be measured.
    if (view.state.doc.children.every((block) => blockHeights.has(block)))
      this.hideBlocks(view.state);
    else renderAllBlocks(view);
  }

  private hideBlocks(state: EditorState, requestedRanges: BlockRange[] = []): void {
    const heights = state.doc.children.map((block) => this.blockHeights?.get(block));
    const selectedRange = getSelectedRange(state);
    const pinnedRanges = [
      selectedRange,
      ...requestedRanges,
      ...getEdgeRanges(state),
      ...this.getPluginPinnedRanges(state),
    ];
    this.hiddenRanges = findHiddenRanges(heights, this.renderedBounds, pinnedRanges);
    const css = buildHiddenRangesCss(this.hiddenRanges, selectedRange, state.doc.childCount);
    setStylesheet(STYLESHEET_ID, css);
  }
}
