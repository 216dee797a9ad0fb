import { parseListMarker } from './listMarker';
import { parsePartLabel } from './partLabel';

const MIN_UNMARKED_ITEM_COUNT = 3;
const MAX_UNMARKED_ITEM_LENGTH = 200;

function isUnmarkedItem(line: string, firstItem: string): boolean {
  const isPlainLine =
    /^[A-Z][^\t:]*$/.test(line) && !parseListMarker(line) && !parsePartLabel(line);
  const endsLikeFirstItem = line.endsWith('.') === firstItem.endsWith('.');
  return isPlainLine && endsLikeFirstItem && line.length <= MAX_UNMARKED_ITEM_LENGTH;
}

/** Text copied from a web page has no bullets. Restores them to similar lines after a colon. */
export function restoreBullets(lines: readonly string[]): string[] {
  const result = [...lines];
  lines.forEach((line, index) => {
    if (!line.endsWith(':')) return;
    const startIndex = lines[index + 1] === '' ? index + 2 : index + 1;
    let endIndex = startIndex;
    while (isUnmarkedItem(lines[endIndex] ?? '', lines[startIndex] ?? '')) endIndex += 1;
    if (endIndex - startIndex < MIN_UNMARKED_ITEM_COUNT) return;
    for (let itemIndex = startIndex; itemIndex < endIndex; itemIndex += 1) {
      result[itemIndex] = `- ${lines[itemIndex]}`;
    }
  });
  return result;
}

/** "to: (1) describe X, (2) explain Y" or "to: 1. Describe X. 2. Explain Y." */
const INLINE_LIST_PATTERN = /(?: \(?1\)|: 1\.) .{3,400}? \(?2[.)] /;
const INLINE_ITEM_BOUNDARY_PATTERN = / (?=\(?[1-9]\) )|(?<=[.:;?]) (?=[1-9]\. [A-Z])/;

/** Puts each item of a list that is written inside a sentence on its own line. */
export function splitInlineList(line: string): string[] {
  const text = line.trimStart();
  if (parseListMarker(text) || !INLINE_LIST_PATTERN.test(text)) return [line];
  return line.replace(/ \|$/, '').split(INLINE_ITEM_BOUNDARY_PATTERN);
}
