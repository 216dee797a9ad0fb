import type { Mark, Node } from '@tiptap/pm/model';
import type { Transaction } from '@tiptap/pm/state';
import { sum } from 'd3-array';

import { findHighlightRuns } from '@/domain/document/highlightRuns';

import { hasType } from './documentQueries';
import { serializeNode } from './serializeNode';

/** The extent of one highlight or one two-sided flashcard. */
export interface FlashcardRange {
  from: number;
  to: number;
  flashcardId: string | null;
  /** True for a highlight that has been extended by marks without its id. */
  hasMissingId: boolean;
}

/** By top-level block, with positions relative to it. An edit recomputes only the changed blocks. */
const blockRangeCache = new WeakMap<Node, FlashcardRange[]>();

/** `crypto.randomUUID` needs a secure context, which a page loaded from a string is not. */
export function createFlashcardId(): string {
  const words = crypto.getRandomValues(new Uint32Array(3));
  return Array.from(words, (word) => word.toString(36)).join('-');
}

export function findHighlightMark(marks: readonly Mark[]): Mark | undefined {
  return marks.find(({ type }) => type.name === 'highlight');
}

export function hasHighlightMark({ marks }: Node): boolean {
  return findHighlightMark(marks) !== undefined;
}

function listHighlightRanges(textblock: Node, contentStart: number): FlashcardRange[] {
  const { children } = textblock;
  if (!children.some(hasHighlightMark)) return [];
  const getPosition = (index: number): number =>
    contentStart + sum(children.slice(0, index), ({ nodeSize }) => nodeSize);
  return findHighlightRuns(children.map(serializeNode)).map((run) => ({
    from: getPosition(run.startIndex),
    to: getPosition(run.endIndex),
    flashcardId: run.flashcardId,
    hasMissingId: children
      .slice(run.startIndex, run.endIndex)
      .some(({ marks }) => findHighlightMark(marks)?.attrs.flashcardId === null),
  }));
}

function listBlockRanges(block: Node): FlashcardRange[] {
  const ranges: FlashcardRange[] = [];
  function visitNode(node: Node, from: number): boolean {
    if (hasType(node, 'flashcard')) {
      const { flashcardId } = node.attrs;
      ranges.push({ from, to: from + node.nodeSize, flashcardId, hasMissingId: false });
    }
    if (node.isTextblock) ranges.push(...listHighlightRanges(node, from + 1));
    return !node.isTextblock;
  }
  if (visitNode(block, 0)) block.descendants((node, offset) => visitNode(node, offset + 1));
  return ranges;
}

export function listFlashcardRanges(doc: Node): FlashcardRange[] {
  const ranges: FlashcardRange[] = [];
  doc.forEach((block, position) => {
    const blockRanges = blockRangeCache.get(block) ?? listBlockRanges(block);
    blockRangeCache.set(block, blockRanges);
    for (const range of blockRanges) {
      ranges.push({ ...range, from: position + range.from, to: position + range.to });
    }
  });
  return ranges;
}

export function setFlashcardId(
  transaction: Transaction,
  { from, to }: FlashcardRange,
  flashcardId: string,
): void {
  const highlight = findHighlightMark(transaction.doc.nodeAt(from)?.marks ?? []);
  if (highlight) {
    transaction.addMark(from, to, highlight.type.create({ ...highlight.attrs, flashcardId }));
  } else {
    transaction.setNodeAttribute(from, 'flashcardId', flashcardId);
  }
}
