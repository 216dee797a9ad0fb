import { NUMBER_WORDS } from '../../text/formatText';
import type { Block } from '../parsing/block';

/** "at least eight peer-reviewed sources", "6–8 references" */
const SOURCE_COUNT_PATTERN = new RegExp(
  `\\b(\\d{1,2}|${NUMBER_WORDS.slice(2).join('|')})(?: ?[–-] ?\\d+)? (?:[a-z,-]+ ){0,3}?(?:sources|references|articles)\\b`,
  'i',
);

/** Returns the number of sources that the brief asks for. */
export function findSourceCount(blocks: readonly Block[]): number | null {
  for (const { text } of blocks) {
    const countText = SOURCE_COUNT_PATTERN.exec(text)?.[1]?.toLowerCase();
    const count = Number(countText) || NUMBER_WORDS.indexOf(countText ?? '');
    if (count > 1) return count;
  }
  return null;
}
