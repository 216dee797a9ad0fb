import { findParentNodeClosestToPos, type NodeWithPos } from '@tiptap/core';
import type { Node } from '@tiptap/pm/model';
import type { Selection, Transaction } from '@tiptap/pm/state';
import { ReplaceStep, type Step } from '@tiptap/pm/transform';

import type { NodeType } from '@/domain/document/noteDocument';

/** In ProseMirror positions, which are roughly characters: about 5,000 words. */
const MIN_LONG_DOCUMENT_SIZE = 30_000;

export function isLongDocument(doc: Node): boolean {
  return doc.content.size >= MIN_LONG_DOCUMENT_SIZE;
}

export function hasType(node: Node | null | undefined, ...types: readonly NodeType[]): boolean {
  return types.some((type) => type === node?.type.name);
}

/** Returns the innermost node of one of `types` around the start of `selection`. */
export function findAncestor(
  selection: Selection,
  ...types: readonly NodeType[]
): NodeWithPos | undefined {
  return findParentNodeClosestToPos(selection.$from, (node) => hasType(node, ...types));
}

/** Returns the matching blocks at any depth. Inline content is not visited. */
export function findBlocks(doc: Node, predicate: (node: Node) => boolean): NodeWithPos[] {
  const matches: NodeWithPos[] = [];
  doc.descendants((node, pos) => {
    if (predicate(node)) matches.push({ node, pos });
    return !node.isTextblock;
  });
  return matches;
}

function isInlineStep(step: Step, doc: Node): boolean {
  if (!(step instanceof ReplaceStep) || step.slice.content.firstChild?.isBlock) return false;
  const $from = doc.resolve(step.from);
  return $from.parent.isTextblock && step.to <= $from.end();
}

/** Returns false for an edit within a paragraph, so that plugins scan no document on a keystroke. */
export function hasBlockChange({ steps, docs, before }: Transaction): boolean {
  return steps.some((step, index) => !isInlineStep(step, docs[index] ?? before));
}
