import type { Node } from '@tiptap/pm/model';

import type { DocumentChange } from '@/domain/bridge/documentChange';

import { serializeNode } from '../document/serializeNode';

/** `current.slice(startIndex, endIndex)` replaces `deleteCount` items at `startIndex`. */
interface Splice {
  startIndex: number;
  endIndex: number;
  deleteCount: number;
}

/** ProseMirror shares unchanged nodes between documents, so identity finds the changed ones. */
function findSplice<Item>(previous: ArrayLike<Item>, current: ArrayLike<Item>): Splice {
  const sharedLength = Math.min(previous.length, current.length);
  let prefixLength = 0;
  while (prefixLength < sharedLength && previous[prefixLength] === current[prefixLength]) {
    prefixLength += 1;
  }
  let suffixLength = 0;
  while (
    prefixLength + suffixLength < sharedLength &&
    previous[previous.length - 1 - suffixLength] === current[current.length - 1 - suffixLength]
  ) {
    suffixLength += 1;
  }
  return {
    startIndex: prefixLength,
    endIndex: current.length - suffixLength,
    deleteCount: previous.length - suffixLength - prefixLength,
  };
}

function diffText(previous: string, current: string, path: number[]): DocumentChange {
  const { startIndex, endIndex, deleteCount } = findSplice(previous, current);
  const text = current.slice(startIndex, endIndex);
  return { path, startIndex, deleteCount, nodes: text ? [{ type: 'text', text }] : [] };
}

function diffContent(previous: Node, current: Node, path: number[]): DocumentChange {
  if (previous.isText) return diffText(previous.textContent, current.textContent, path);

  const { startIndex, endIndex, deleteCount } = findSplice(previous.children, current.children);
  const isOneChildChanged = deleteCount === 1 && endIndex === startIndex + 1;
  if (isOneChildChanged && previous.child(startIndex).sameMarkup(current.child(startIndex))) {
    return diffContent(previous.child(startIndex), current.child(startIndex), [
      ...path,
      startIndex,
    ]);
  }
  const nodes = current.children.slice(startIndex, endIndex).map(serializeNode);
  return { path, startIndex, deleteCount, nodes };
}

/** Returns the deepest single splice that turns `previous` into `current`. */
export function diffDocuments(previous: Node, current: Node): DocumentChange {
  return diffContent(previous, current, []);
}
