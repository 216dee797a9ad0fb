import { parseListMarker } from './listMarker';
import { FUNCTION_WORDS } from '../vocabulary/wordLists';

/** A heading, a table row, a rule, or a label such as "**Due" or "Word limit:". */
const BLOCK_START_PATTERN = /^(?:#|\||[-=_]{3}|\*\*[A-Z]|[A-Z][\w ]{1,24}:)|\t| {4}/;
/** A heading, a table row, a rule or a line that is all bold. */
const COMPLETE_BLOCK_PATTERN = /^\s*(?:#|\||[-=_]{3}|\*\*[^*]+\*\*$)/;
const SENTENCE_END_PATTERN = /[.:?!\]]["”*]{0,2}$/;
const LOWERCASE_START_PATTERN = /^[(*"“]{0,2}[a-z]/;
/** "Page 2 of 6" */
const PAGE_NUMBER_PATTERN = /^\s*page \d+(?: of \d+)?$/i;

function isWrappedLine(previousLine: string, line: string): boolean {
  const text = line.trimStart();
  if (previousLine === '' || text === '' || COMPLETE_BLOCK_PATTERN.test(previousLine)) return false;
  if (parseListMarker(text) || BLOCK_START_PATTERN.test(text)) return false;

  const lastWord = previousLine.slice(previousLine.lastIndexOf(' ') + 1);
  if (FUNCTION_WORDS.has(lastWord) || lastWord.endsWith(',')) return true;
  return !SENTENCE_END_PATTERN.test(lastWord) && LOWERCASE_START_PATTERN.test(text);
}

/** Returns one non-empty line per block. */
export function joinWrappedLines(lines: readonly string[]): string[] {
  const blocks: string[][] = [];
  let previousLine = '';
  for (const line of lines) {
    if (PAGE_NUMBER_PATTERN.test(line)) continue;
    if (isWrappedLine(previousLine, line)) blocks.at(-1)?.push(line.trimStart());
    else if (line !== '') blocks.push([line]);
    previousLine = line;
  }
  return blocks.map((blockLines) => blockLines.join(' '));
}
