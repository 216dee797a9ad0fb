import { parseListMarker } from './listMarker';
import { parsePartLabel } from './partLabel';

const MIN_UNMARKED_ITEM_COUNT = 3;
const MAX_UNMARKED_ITEM_LENGTH = 200;

/** "Site plan", but not a table row or "Due: 5 May". */
const PLAIN_LINE_PATTERN = /^[A-Z\d][^\t:]*$/;

function isUnmarkedItem(line: string, firstItem: string): boolean {
  const isPlainLine =
    PLAIN_LINE_PATTERN.test(line) && !parseListMarker(line) && !parsePartLabel(line);
  const endsLikeFirstItem = line.endsWith('.') === firstItem.endsWith('.');
  return isPlainLine && endsLikeFirstItem && line.length <= MAX_UNMARKED_ITEM_LENGTH;
}

/** Returns the indexes of the similar lines that follow the line at `leadInIndex`. */
function listUnmarkedItemIndexes(lines: readonly string[], leadInIndex: number): number[] {
  const startIndex = lines[leadInIndex + 1] === '' ? leadInIndex + 2 : leadInIndex + 1;
  const firstItem = lines[startIndex] ?? '';
  // Sentences with blank lines between them are paragraphs, whereas phrases are still a list.
  const stride = lines[startIndex + 1] === '' && !firstItem.endsWith('.') ? 2 : 1;
  const indexes: number[] = [];
  for (let index = startIndex; isUnmarkedItem(lines[index] ?? '', firstItem); index += stride) {
    indexes.push(index);
  }
  return indexes.length < MIN_UNMARKED_ITEM_COUNT ? [] : indexes;
}

/** Text copied from a web page has no bullets. Restores them to similar lines after a lead-in. */
export function restoreBullets(lines: readonly string[]): string[] {
  const itemIndexes = new Set(
    lines.flatMap((line, index) =>
      line.endsWith(':') ? listUnmarkedItemIndexes(lines, index) : [],
    ),
  );
  return lines.map((line, index) => (itemIndexes.has(index) ? `- ${line}` : line));
}
