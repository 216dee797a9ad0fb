import { getPlainText } from './documentText';
import { mapFlashcardIds } from './flashcardIds';
import type { DocumentNode } from './noteDocument';

const FNV_OFFSET_BASIS = 0x811c9dc5;
const FNV_PRIME = 0x01000193;

/** 32-bit FNV-1a. Stored ids contain its result, so it must never change. */
function hashText(text: string): string {
  let hash = FNV_OFFSET_BASIS;
  for (let index = 0; index < text.length; index += 1) {
    hash = Math.imul(hash ^ text.charCodeAt(index), FNV_PRIME);
  }
  return (hash >>> 0).toString(36);
}

/**
 * Gives an id to each highlight that was stored without one. The id depends only on `noteId` and
 * the highlight's text, so a version gets its note's ids whenever it is read.
 */
export function addDerivedFlashcardIds<Root extends DocumentNode>(
  root: Root,
  noteId: string,
): Root {
  const occurrenceCounts = new Map<string, number>();
  return mapFlashcardIds(root, (currentId, content) => {
    if (currentId) return currentId;
    const hash = hashText(content.map(getPlainText).join(''));
    const occurrenceCount = (occurrenceCounts.get(hash) ?? 0) + 1;
    occurrenceCounts.set(hash, occurrenceCount);
    return `${noteId}-${hash}-${occurrenceCount}`;
  });
}
