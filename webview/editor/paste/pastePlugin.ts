import { Fragment, type Node, Slice } from '@tiptap/pm/model';
import { Plugin, Selection } from '@tiptap/pm/state';
import { isInTable } from '@tiptap/pm/tables';
import type { EditorView } from '@tiptap/pm/view';

import { assertTextSize } from '@/domain/document/inputLimits';

import { insertPastedBlocks, shouldReplaceListItem } from './insertPastedBlocks';
import {
  type ClipboardContent,
  isBareLink,
  parseClipboard,
  restoreEdgeSpaces,
} from './parseClipboard';
import { sendEmbeddedImages, sendImageFiles } from './sendPastedImages';
import type { AppChannel } from '../bridge/AppChannel';
import { hasType } from '../document/documentQueries';

/** The line break or tab between two lines or cells. */
const SEPARATOR_PATTERN = /[\n\t]/;

/** ProseMirror's clipboard HTML carries the attributes of the nodes around the copied text. */
function unlinkTodos(node: Node): Node {
  if (node.isLeaf || node.isTextblock) return node;
  return node.type.create({ ...node.attrs, todoId: null }, node.children.map(unlinkTodos));
}

/** Returns false to leave `content` to ProseMirror's own paste handling. */
function pasteContent(view: EditorView, channel: AppChannel, content: ClipboardContent): boolean {
  assertTextSize(content.text);
  const { selection } = view.state;
  const isLinkingSelection = !selection.empty && isBareLink(content.text);
  if (selection.$from.parent.type.spec.code || isLinkingSelection) return false;

  const parsedClipboard = parseClipboard(view.state, content);
  if (!parsedClipboard) return false;
  const { blocks, images } = parsedClipboard;
  // In the middle of a line, "> 5" is a comparison and "- 2" is a subtraction.
  const isPhrase =
    !content.html && !content.text.includes('\n') && selection.$from.parentOffset > 0;
  if (isPhrase && !hasType(blocks.firstChild, 'paragraph', 'blockMath', 'table')) return false;

  insertPastedBlocks(view, restoreEdgeSpaces(blocks, content.text));
  sendEmbeddedImages(channel, images).catch((error: unknown) => channel.reportError(error));
  return true;
}

/** ProseMirror would discard the blocks copied from a note that a table cell cannot hold. */
function pasteBlocksInCell(view: EditorView, { content }: Slice): boolean {
  const hasUnsupportedBlock = content.content.some(
    (node) => node.isBlock && !hasType(node, 'paragraph') && !node.type.spec.tableRole,
  );
  if (!hasUnsupportedBlock || !isInTable(view.state)) return false;
  insertPastedBlocks(view, content);
  return true;
}

/** ProseMirror would nest a whole list copied from a note under an empty list item. */
function pasteWholeList(view: EditorView, { content, openStart }: Slice): boolean {
  if (openStart > 0 || !shouldReplaceListItem(view.state.selection, content)) return false;
  insertPastedBlocks(view, content);
  return true;
}

/** Converts pasted and dropped content, and refuses what exceeds a limit. */
export function createPastePlugin(channel: AppChannel): Plugin {
  function handleContent(view: EditorView, event: Event, content: ClipboardContent): void {
    try {
      if (view.editable && pasteContent(view, channel, content)) event.preventDefault();
    } catch (error) {
      event.preventDefault();
      channel.reportError(error);
    }
  }

  function handleTransfer(view: EditorView, event: Event, data: DataTransfer | null): void {
    if (!data || !view.editable) return;
    const text = data.getData('text/plain');
    const images = [...data.files].filter(({ type }) => type.startsWith('image/'));
    // Office apps add an image of the copied text. Other apps add an image's address or name.
    const isImageLabel = isBareLink(text) || text.trim() === images[0]?.name;
    if (images.length > 0 && (text.trim() === '' || isImageLabel)) {
      event.preventDefault();
      sendImageFiles(channel, images).catch((error: unknown) => channel.reportError(error));
      return;
    }
    handleContent(view, event, { text, html: data.getData('text/html') });
  }

  return new Plugin({
    props: {
      handleDOMEvents: {
        paste: (view, event) => handleTransfer(view, event, event.clipboardData),
        drop: (view, event) => {
          const target = view.posAtCoords({ left: event.clientX, top: event.clientY });
          if (view.dragging || !target) return;
          const { doc, tr: transaction } = view.state;
          view.dispatch(transaction.setSelection(Selection.near(doc.resolve(target.pos))));
          handleTransfer(view, event, event.dataTransfer);
        },
        // An Android keyboard's clipboard key inserts its text with no paste event.
        beforeinput: (view, event) => {
          const text = event.inputType === 'insertText' ? (event.data ?? '') : '';
          if (SEPARATOR_PATTERN.test(text.trim())) handleContent(view, event, { text, html: '' });
        },
      },
      handlePaste: (view, _event, slice) =>
        pasteBlocksInCell(view, slice) || pasteWholeList(view, slice),
      transformPasted: ({ content, openStart, openEnd }) =>
        new Slice(Fragment.from(content.content.map(unlinkTodos)), openStart, openEnd),
    },
  });
}
