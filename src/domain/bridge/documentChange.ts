import type { DocumentNode, NoteDocument } from '../document/noteDocument';

/**
 * A splice of one node's children. If `path` ends at a text node, the splice applies to its
 * UTF-16 code units and inserts the text of `nodes`.
 */
export interface DocumentChange {
  /** Child indexes from the document to the spliced node. Empty for the document itself. */
  path: number[];
  startIndex: number;
  deleteCount: number;
  nodes: DocumentNode[];
}

function assertRangeFits({ startIndex, deleteCount }: DocumentChange, length: number): void {
  if (startIndex + deleteCount > length) {
    throw new RangeError(
      `startIndex ${startIndex} plus deleteCount ${deleteCount} exceeds length ${length}`,
    );
  }
}

function spliceText(text: string, change: DocumentChange): string {
  assertRangeFits(change, text.length);
  const { startIndex, deleteCount, nodes } = change;
  const insertedText = nodes.map((node) => node.text ?? '').join('');
  return text.slice(0, startIndex) + insertedText + text.slice(startIndex + deleteCount);
}

function spliceContent(
  content: DocumentNode[],
  change: DocumentChange,
  depth: number,
): DocumentNode[] {
  const { path, startIndex, deleteCount, nodes } = change;
  const childIndex = path[depth];
  if (childIndex === undefined) {
    assertRangeFits(change, content.length);
    return content.slice(0, startIndex).concat(nodes, content.slice(startIndex + deleteCount));
  }

  const child = content[childIndex];
  if (!child) throw new RangeError(`path [${path.join(', ')}] has no node at depth ${depth}`);
  const updatedContent = content.slice();
  updatedContent[childIndex] = spliceNode(child, change, depth + 1);
  return updatedContent;
}

function spliceNode(node: DocumentNode, change: DocumentChange, depth: number): DocumentNode {
  if (node.text !== undefined) return { ...node, text: spliceText(node.text, change) };
  const { content = [], ...emptyNode } = node;
  const updatedContent = spliceContent(content, change, depth);
  // ProseMirror's JSON has no `content` on an empty node.
  return updatedContent.length > 0 ? { ...node, content: updatedContent } : emptyNode;
}

/**
 * Returns a copy of `document` with `change` applied. Unchanged nodes are shared.
 * Throws a `RangeError` if `change` does not fit `document`.
 */
export function applyDocumentChange(document: NoteDocument, change: DocumentChange): NoteDocument {
  return { ...document, content: spliceContent(document.content, change, 0) };
}
