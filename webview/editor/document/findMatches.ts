// Find reads the same plain text as Search, so it finds every match that a search result shows.
import type { Node } from '@tiptap/pm/model';
import { bisector } from 'd3-array';

import { getPlainText } from '@/domain/document/documentText';
import { findOccurrences, normalizeSearchText, type TextRange } from '@/domain/search/searchText';

import { serializeNode } from './serializeNode';

export interface FindMatch {
  from: number;
  to: number;
  /** The match is a whole formula, image or attachment. */
  isNode: boolean;
  /** The index at which the match ends in the plain text of the note. */
  endOffset: number;
}

/** A node without children, with its range in the plain text of its top-level block. */
interface Leaf extends TextRange {
  position: number;
  isText: boolean;
}

const leafBisector = bisector((leaf: Leaf) => leaf.end);
const blockTextCache = new WeakMap<Node, string>();

function getBlockText(block: Node): string {
  const text = blockTextCache.get(block) ?? getPlainText(serializeNode(block));
  blockTextCache.set(block, text);
  return text;
}

function listLeaves(block: Node, blockPosition: number): Leaf[] {
  const leaves: Leaf[] = [];
  function addLeaf(node: Node, position: number): void {
    if (!node.isLeaf) return;
    const text = node.text ?? getPlainText(serializeNode(node));
    const start = getBlockText(block).indexOf(text, leaves.at(-1)?.end);
    leaves.push({ start, end: start + text.length, position, isText: node.isText });
  }
  addLeaf(block, blockPosition);
  block.descendants((node, offset) => addLeaf(node, blockPosition + 1 + offset));
  return leaves;
}

function findInBlock(
  block: Node,
  position: number,
  textOffset: number,
  query: string,
): FindMatch[] {
  const ranges = findOccurrences(getBlockText(block), query);
  if (ranges.length === 0) return [];

  const leaves = listLeaves(block, position);
  const matches = ranges.flatMap(({ start, end }) => {
    const firstLeaf = leaves[leafBisector.right(leaves, start)];
    const lastLeaf = leaves[leafBisector.left(leaves, end)];
    if (!firstLeaf || !lastLeaf) return [];
    return {
      from: firstLeaf.position + (firstLeaf.isText ? start - firstLeaf.start : 0),
      to: lastLeaf.position + (lastLeaf.isText ? end - lastLeaf.start : 1),
      isNode: firstLeaf === lastLeaf && !firstLeaf.isText,
      endOffset: textOffset + end,
    };
  });
  // Several occurrences in one formula are one match.
  return matches.filter(({ from }, index) => from !== matches[index + 1]?.from);
}

/** Returns the occurrences of `text` in document order, comparing normalized text. */
export function findMatches(doc: Node, text: string): FindMatch[] {
  const query = normalizeSearchText(text).trim();
  if (!query) return [];

  const matchesByBlock: FindMatch[][] = [];
  let textOffset = 0;
  doc.forEach((block, position) => {
    const { length } = getBlockText(block);
    if (length === 0) return;
    matchesByBlock.push(findInBlock(block, position, textOffset, query));
    textOffset += length + '\n'.length;
  });
  return matchesByBlock.flat();
}

/** Returns the index of the first of `matches` at or after `textOffset` of the plain text, or -1. */
export function findMatchIndex(matches: readonly FindMatch[], textOffset: number): number {
  return matches.findIndex(({ endOffset }) => endOffset > textOffset);
}
