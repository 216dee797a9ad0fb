import type { Node } from '@tiptap/pm/model';

import { getPlainText } from '@/domain/document/documentText';
import { foldText } from '@/domain/text/normalizeText';

import { serializeNode } from './serializeNode';

export interface FindMatch {
  from: number;
  to: number;
  /** The match is a whole formula, image or attachment. */
  isNode: boolean;
}

/** Occupies the position of an inline formula or line break, and matches no query. */
const OBJECT_REPLACEMENT_CHARACTER = '\ufffc';

/** iOS types ’ for an apostrophe, and lower-casing Σ gives ς only at the end of a word. */
function foldForSearch(text: string): string {
  return foldText(text).replaceAll('’', "'").replaceAll('ς', 'σ').replaceAll('\u00a0', ' ');
}

/** Maps each index of the folded `text`, and its end, to an index of `text`. */
function mapFoldedIndexes(text: string): number[] {
  const sourceIndexes: number[] = [];
  let sourceIndex = 0;
  for (const character of text) {
    const isAscii = character < '\u0080';
    const foldedLength = isAscii ? 1 : foldForSearch(character).length;
    for (let count = 0; count < foldedLength; count += 1) sourceIndexes.push(sourceIndex);
    sourceIndex += character.length;
  }
  sourceIndexes.push(sourceIndex);
  return sourceIndexes;
}

function findInTextblock(block: Node, contentStart: number, query: string): FindMatch[] {
  const text = block.textBetween(0, block.content.size, '', OBJECT_REPLACEMENT_CHARACTER);
  const foldedText = foldForSearch(text);
  let index = foldedText.indexOf(query);
  if (index < 0) return [];

  const sourceIndexes = mapFoldedIndexes(text);
  const getPosition = (foldedIndex: number): number =>
    contentStart + (sourceIndexes[foldedIndex] ?? text.length);
  const matches: FindMatch[] = [];
  while (index >= 0) {
    matches.push({
      from: getPosition(index),
      to: getPosition(index + query.length),
      isNode: false,
    });
    index = foldedText.indexOf(query, index + query.length);
  }
  return matches;
}

/** Returns the occurrences of `text` in document order, ignoring case and accents. */
export function findMatches(doc: Node, text: string): FindMatch[] {
  const query = foldForSearch(text).trim();
  if (!query) return [];

  const matchesByNode: FindMatch[][] = [];
  doc.descendants((node, position) => {
    if (node.isTextblock) matchesByNode.push(findInTextblock(node, position + 1, query));
    if (!node.isLeaf || node.isText) return;
    if (foldForSearch(getPlainText(serializeNode(node))).includes(query)) {
      matchesByNode.push([{ from: position, to: position + 1, isNode: true }]);
    }
  });
  return matchesByNode.flat().sort((left, right) => left.from - right.from);
}
