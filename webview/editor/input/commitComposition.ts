import type { EditorView } from '@tiptap/pm/view';

/** ProseMirror reads the last DOM changes of a composition 20 ms after it ends. */
const COMPOSITION_END_DELAY_MS = 30;

/**
 * Makes the keyboard commit the text that it is composing. Changing the document or selection
 * under a composition makes Android keyboards repeat or drop the word.
 */
export async function commitComposition(view: EditorView): Promise<void> {
  if (!view.composing) return;
  // Losing focus is the only way for a page to end a composition.
  view.dom.blur();
  view.dom.focus({ preventScroll: true });
  await new Promise((resolve) => setTimeout(resolve, COMPOSITION_END_DELAY_MS));
}
