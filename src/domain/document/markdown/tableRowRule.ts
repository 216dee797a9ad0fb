import type { StateCore, Token } from 'markdown-it';

/** "$P(A|B)$", "`a || b`", "(A|B)", "{x | x > 0}" or "[[Week 2|alias]]" */
const DELIMITED_SPAN_PATTERN =
  /\$[^\s$](?:[^$]{0,200}[^\s$])?\$(?!\d)|\\\(.{1,200}?\\\)|`[^`]{1,200}`|\([^()]{1,200}\)|\{[^{}]{1,200}\}|\[[^[\]]{1,200}\]/g;
const UNESCAPED_PIPE_PATTERN = /(?<!\\)\|/g;
/** A row's quote markers, indentation and outer pipes. */
const ROW_EDGE_PATTERN = /^[\s>]*\|?|(?<!\\)\|$/g;

function splitRow(line: string): string[] {
  return line.trimEnd().replace(ROW_EDGE_PATTERN, '').split(UNESCAPED_PIPE_PATTERN);
}

function escapeDelimitedPipes(line: string): string {
  return line.replace(DELIMITED_SPAN_PATTERN, (span) =>
    span.replace(UNESCAPED_PIPE_PATTERN, '\\|'),
  );
}

function restoreRow(line: string, cellTokens: readonly Token[]): void {
  if (splitRow(line).length <= cellTokens.length) return;
  const cells = splitRow(escapeDelimitedPipes(line));
  const usedCells = cells.slice(0, cells.findLastIndex((cell) => cell.trim() !== '') + 1);
  cellTokens.forEach((token, index) => {
    const endIndex = index === cellTokens.length - 1 ? usedCells.length : index + 1;
    token.content = usedCells.slice(index, endIndex).join('|').replaceAll('\\|', '|').trim();
  });
}

/**
 * A markdown-it core rule for a row with more cells than its table has headings, which GitHub's
 * dialect truncates. A pipe in maths, code or brackets is text, and the last cell takes any surplus.
 */
export function restoreSurplusCells({ src, tokens }: StateCore): void {
  const lines = src.split('\n');
  let rowStartIndex = 0;
  tokens.forEach((token, index) => {
    if (token.type === 'tr_open') rowStartIndex = index;
    if (token.type !== 'tr_close' || tokens[index - 1]?.type !== 'td_close') return;
    const [lineIndex = 0] = tokens[rowStartIndex]?.map ?? [];
    const cellTokens = tokens.slice(rowStartIndex, index).filter(({ type }) => type === 'inline');
    restoreRow(lines[lineIndex] ?? '', cellTokens);
  });
}
