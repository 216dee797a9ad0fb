import { keydownHandler, keymap } from '@tiptap/pm/keymap';
import { type Command, NodeSelection, Plugin, Selection } from '@tiptap/pm/state';
import type { EditorView } from '@tiptap/pm/view';

import { isAllowedLink } from '@/domain/document/links';

import { convertPendingMath } from './inputRules';
import type { AppChannel } from '../bridge/AppChannel';
import { goToCellBelow } from '../commands/tableCommands';
import { moveCaretAfterSelection } from '../document/insertBlocks';
import { renderAllBlocks } from '../virtualization/renderRequests';

function getLinkHref({ target }: MouseEvent): string | null {
  return target instanceof Element ? (target.closest('a')?.getAttribute('href') ?? null) : null;
}

/** While the student is writing, a plain tap puts the caret in the link so that it can be edited. */
function shouldOpenLink(view: EditorView, { ctrlKey, metaKey }: MouseEvent): boolean {
  return !view.editable || !view.hasFocus() || ctrlKey || metaKey;
}

/** By default, input would replace a selected image, attachment or formula. */
function deselectNode({ state, dispatch, editable }: EditorView): boolean {
  if (editable && state.selection instanceof NodeSelection) {
    dispatch(moveCaretAfterSelection(state.tr));
  }
  return false;
}

function insertTextAfterSelectedNode({ state, dispatch }: EditorView, text: string): boolean {
  if (!(state.selection instanceof NodeSelection)) return false;
  dispatch(moveCaretAfterSelection(state.tr).insertText(text).scrollIntoView());
  return true;
}

const prepareLineBreak: Command = (_state, _dispatch, view) =>
  view !== undefined && deselectNode(view);

/**
 * Chromium anchors the caret of a newly focused editor to the editor, not to its first paragraph.
 * If a table is then inserted above that paragraph, the next letter is typed into the table's frame.
 */
function anchorInitialCaret(view: EditorView): void {
  const { doc, selection } = view.state;
  if (!selection.empty || !selection.eq(Selection.atStart(doc))) return;
  const { node, offset } = view.domAtPos(selection.head);
  window.getSelection()?.collapse(node, offset);
}

/** The browser then moves the caret by a page, which it can do only through rendered blocks. */
const preparePageMove: Command = (_state, _dispatch, view) => {
  if (view) renderAllBlocks(view);
  return false;
};

/** Must precede every other handler of these keys. */
export function createPendingMathPlugin(): Plugin {
  return keymap({
    Enter: convertPendingMath,
    'Shift-Enter': convertPendingMath,
    Tab: convertPendingMath,
  });
}

/** Handles the keys and taps whose behavior differs from Tiptap's. */
export function createInputHandlersPlugin(channel: AppChannel): Plugin {
  function sendShortcut(action: 'editLink' | 'find'): boolean {
    channel.send({ type: 'shortcutPressed', action });
    return true;
  }

  return new Plugin({
    props: {
      handleKeyDown: keydownHandler({
        Enter: (_state, _dispatch, view) => view !== undefined && goToCellBelow(view),
        'Shift-Enter': prepareLineBreak,
        'Mod-Enter': prepareLineBreak,
        'Mod-k': () => sendShortcut('editLink'),
        'Mod-f': () => sendShortcut('find'),
        PageUp: preparePageMove,
        PageDown: preparePageMove,
        'Shift-PageUp': preparePageMove,
        'Shift-PageDown': preparePageMove,
        // Tab indents in lists and tables, so a keyboard user needs another way to leave.
        Escape: (_state, _dispatch, view) => {
          view?.dom.blur();
          return true;
        },
      }),
      handleTextInput: (view, _from, _to, text) => insertTextAfterSelectedNode(view, text),
      handleDOMEvents: {
        compositionstart: deselectNode,
        paste: deselectNode,
        focus: anchorInitialCaret,
        mousedown: (view, event) => {
          if (getLinkHref(event) !== null && shouldOpenLink(view, event)) event.preventDefault();
        },
        click: (view, event) => {
          const href = getLinkHref(event);
          if (href === null) return;
          event.preventDefault();
          if (isAllowedLink(href) && shouldOpenLink(view, event)) {
            channel.send({ type: 'linkPressed', href });
          }
        },
      },
    },
  });
}
