import { CLASS_TYPES } from '../../vocabulary/classTypes';
import { KIND_KEYWORDS } from '../../vocabulary/eventKinds';
import { DELIVERY_WORDS } from '../../vocabulary/qualifiers';
import { splitWords } from '../../vocabulary/Vocabulary';

export const LIST_SEPARATOR = ', ';
const LIST_ITEM_PATTERN = /^ ?\p{L}[\p{L}'’-]{2,}$/u;
/** The last items of a list: "Justice and Society", "and Society" */
export const LIST_END_PATTERN = /^([\p{L}'’-]{3,} )?(and|&|und|et|och|og|en|y|e|i|ja) \p{L}/iu;

/** "Lecture, Signals and Systems" and "Optics, Lecture and Tutorial" are no lists. */
function startsWithFieldWord(text: string): boolean {
  const words = splitWords(text);
  const classType = CLASS_TYPES.matchAt(words, 0)?.value;
  // "Race, Class and Power" is a list.
  return (
    (classType !== undefined && classType !== 'Class') ||
    [KIND_KEYWORDS, DELIVERY_WORDS].some((list) => list.matchAt(words, 0))
  );
}

/**
 * Joins the parts of a list of single words, such as "Crime, Justice and Society", into one part.
 * `parts` and the result alternate between segments and separators.
 */
export function joinWordLists(parts: readonly string[]): string[] {
  const joinedParts: string[] = [];
  const endsWithListItem = (): boolean => {
    if (joinedParts.at(-1) !== LIST_SEPARATOR) return false;
    const item = joinedParts.at(-2) ?? '';
    return LIST_ITEM_PATTERN.test(item) && !startsWithFieldWord(item);
  };
  for (let part of parts) {
    const isListEnd =
      endsWithListItem() && LIST_END_PATTERN.test(part) && !startsWithFieldWord(part);
    while (isListEnd && endsWithListItem()) part = joinedParts.splice(-2).join('') + part;
    joinedParts.push(part);
  }
  return joinedParts;
}
