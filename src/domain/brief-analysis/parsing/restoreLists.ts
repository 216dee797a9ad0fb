import { parseListMarker } from './listMarker';
import { parsePartLabel } from './partLabel';
import { DATE_PATTERN } from '../text/parseDates';
import { TASK_LEAD_IN_PATTERN } from '../vocabulary/listCues';

const MIN_UNMARKED_ITEM_COUNT = 3;
const MAX_UNMARKED_ITEM_LENGTH = 200;

/** "**Structure**" or "## Structure" */
const MARKED_HEADING_PATTERN = /^(?:#|\*\*[^*]+\*\*$)/;

/** "Site plan", but not a table row or "Due: 5 May". */
const PLAIN_LINE_PATTERN = /^[A-Z\d][^\t:]*$/;

function isUnmarkedItem(line: string, firstItem: string): boolean {
  const isPlainLine =
    PLAIN_LINE_PATTERN.test(line) && !parseListMarker(line) && !parsePartLabel(line);
  const endsLikeFirstItem = line.endsWith('.') === firstItem.endsWith('.');
  return isPlainLine && endsLikeFirstItem && line.length <= MAX_UNMARKED_ITEM_LENGTH;
}

function isLeadIn(line: string): boolean {
  return (
    line.endsWith(':') || (MARKED_HEADING_PATTERN.test(line) && TASK_LEAD_IN_PATTERN.test(line))
  );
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
    lines.flatMap((line, index) => (isLeadIn(line) ? listUnmarkedItemIndexes(lines, index) : [])),
  );
  return lines.map((line, index) => (itemIndexes.has(index) ? `- ${line}` : line));
}

/** "2 Market size", capturing the number. */
const BARE_NUMBER_PATTERN = /^(\d{1,2})(?= [A-Z])/;

/** Adds a full stop to the numbers of adjacent lines that count up: "1 Scope", "2 Costs". */
export function restoreNumberMarkers(lines: readonly string[]): string[] {
  const numbers = lines.map((line) =>
    DATE_PATTERN.test(line) ? Number.NaN : Number(BARE_NUMBER_PATTERN.exec(line)?.[1]),
  );
  return lines.map((line, index) => {
    const number = numbers[index] ?? Number.NaN;
    const isInSeries = numbers[index - 1] === number - 1 || numbers[index + 1] === number + 1;
    return isInSeries ? line.replace(BARE_NUMBER_PATTERN, '$1.') : line;
  });
}

/** "to: (1) describe X, (2) explain Y", "you (a) describe X, (b) explain Y" or "to: 1. Describe X. 2. Explain Y." */
const INLINE_LIST_PATTERN =
  /(?: \(?1\)|: 1\.) .{3,400}? \(?2[.)] | \(a\) .{8,400}? \(b\) | \(i\) .{8,400}? \(ii\) /;
const INLINE_ITEM_BOUNDARY_PATTERN =
  / (?=\(?[1-9]\) |\((?:[a-h]|i{1,3}|iv|v)\) )|(?<=[.:;?]) (?=[1-9]\. [A-Z])/;

/** Puts each item of a list that is written inside a sentence on its own line. */
export function splitInlineList(line: string): string[] {
  const text = line.trimStart();
  if (parseListMarker(text) || !INLINE_LIST_PATTERN.test(text)) return [line];
  return line.replace(/ \|$/, '').split(INLINE_ITEM_BOUNDARY_PATTERN);
}
