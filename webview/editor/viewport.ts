import type { EditorView } from '@tiptap/pm/view';

import { getPlainText } from '@/domain/document/documentText';
import { collapseWhitespace } from '@/domain/text/normalizeText';

import { findAncestor, findBlocks, hasType } from './document/documentQueries';
import { serializeNode } from './document/serializeNode';
import { getEditedMath } from './plugins/mathEditing';
import { renderBlockAt } from './virtualization/renderRequests';

/** The space kept between the caret and the edges of the visible area, in CSS pixels. */
const CARET_MARGIN = 28;
/** The space kept above a revealed heading, in CSS pixels. */
const HEADING_MARGIN = 12;

/** Scrolls to the formula being edited, or else to the caret if the student is writing. */
export function revealEditingPosition(view: EditorView): void {
  const math = getEditedMath(view.state);
  const mathElement = math && view.nodeDOM(math.pos);
  if (mathElement instanceof Element) mathElement.scrollIntoView({ block: 'nearest' });
  else if (view.hasFocus()) view.dispatch(view.state.tr.scrollIntoView());
}

/** Scrolls to the chart of the table that has the selection. */
export function revealChart(view: EditorView): void {
  const table = findAncestor(view.state.selection, 'table');
  const tableElement = table && view.nodeDOM(table.pos);
  if (!(tableElement instanceof Element)) return;
  tableElement.querySelector('.chart')?.scrollIntoView({ block: 'nearest' });
}

export function revealBlock(view: EditorView, position: number): void {
  renderBlockAt(view, position);
  const element = view.nodeDOM(position);
  if (element instanceof Element)
    window.scrollBy(0, element.getBoundingClientRect().top - HEADING_MARGIN);
}

/** Scrolls to the first heading with `text`. The note's first block is already in view. */
export function revealHeading(view: EditorView, text: string): void {
  const heading = findBlocks(view.state.doc, (node) => hasType(node, 'heading')).find(
    ({ node }) => collapseWhitespace(getPlainText(serializeNode(node))) === text,
  );
  if (heading && heading.pos > 0) revealBlock(view, heading.pos);
}

/**
 * Returns true if the caret needs no scrolling. It takes one measurement, whereas ProseMirror
 * measures every ancestor on each keystroke, which only a table's sideways scrolling requires.
 */
function isCaretInView({ state }: EditorView): boolean {
  if (!state.selection.empty || findAncestor(state.selection, 'table')) return false;
  const viewport = window.visualViewport;
  const caret = window.getSelection()?.getRangeAt(0).getBoundingClientRect();
  if (!viewport || !caret) return false;
  return caret.top >= CARET_MARGIN && caret.bottom <= viewport.height - CARET_MARGIN;
}

export function setCaretMargin(view: EditorView): void {
  document.documentElement.style.scrollPaddingBlock = `${CARET_MARGIN}px`;
  view.setProps({
    scrollMargin: CARET_MARGIN,
    scrollThreshold: { top: CARET_MARGIN, right: 0, bottom: CARET_MARGIN, left: 0 },
    handleScrollToSelection: isCaretInView,
  });
}

/** iOS zooms in on focused text under 16 px, which would push the ends of lines off the screen. */
export function preventFocusZoom(): void {
  const isIos = CSS.supports('-webkit-touch-callout', 'none');
  const viewport = document.querySelector<HTMLMetaElement>('meta[name=viewport]');
  if (isIos && viewport) viewport.content += ', maximum-scale=1';
}
