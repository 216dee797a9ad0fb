import type { StateBlock, StateInline } from 'markdown-it';

import { matchAt } from './inlineRules';
import { getLineText } from './sourceLines';

/**
 * Each pattern captures the LaTeX. The length bounds keep parsing linear when delimiters are
 * unmatched.
 */
const INLINE_MATH_PATTERNS = [
  // $$x^2$$
  /\$\$((?:\\[^]|[^\\$]){1,2000})\$\$/y,
  // $x^2$, by Pandoc's rule: no space inside either dollar sign and no digit after the second.
  // "$5 and $10" is therefore text. So are "$HOME/$USER" and "df$age+df$mass", but not "$n$th".
  /\$(?!\s)((?:\\[^]|[^\\$`]){1,2000})(?<!\s)\$(?!\d|[A-Za-z]{3})/y,
  // $ x^2 $, if it has a character that is typical of LaTeX
  /\$ (?=[^$\n]{0,200}[\\^_=])([^$`\n]{1,200}) \$(?! ?\d)/y,
  // \(x^2\)
  /\\\(((?:\\[^()]|[^\\]){1,2000})\\\)/y,
  // \[x^2\]
  /\\\[((?:\\[^[\]]|[^\\`]){1,2000})\\\]/y,
];

/** Matches of the patterns above that are prose: escaped brackets, as in "\[12\]" and "\[sic\]". */
const ESCAPED_BRACKETS_PATTERN = /^\\\[(?:[\d,–-][\d ,–-]*|[A-Za-z.…]{2}[A-Za-z\d ,.…]*)\\\]$/;
/** Amounts that satisfy Pandoc's rule: the "$-10$" of "5$-10$", the "$5 or A$" of "US$5 or A$ 8". */
const AMOUNTS_PATTERN =
  /(?<=\d)\$[^$\\^_=]{0,200}\d\$|\$[\d.,]+(?: [a-z]{2,20}){1,9} [A-Z]{1,2}\$/y;
/** The quote and list markers of "> 1. text". */
const CONTAINER_PREFIX_PATTERN = /^[\s>*+\d.)-]*/;
/** "$$" or "\[" alone, or "$$" before LaTeX. After any other first line, a blank line ends the search. */
const CERTAIN_OPENER_PATTERN = /^(?:\$\$|\\\[)$|^\$\$.*[\\^_=]/;
/** A heading, code fence or formula, which shows that the formula before it was never closed. */
const BLOCK_START_PATTERN = /^(?:#{1,6} |```|\$\$)/;

const BLOCK_DELIMITERS = new Map([
  ['$$', '$$'],
  ['\\[', '\\]'],
]);

/** A markdown-it inline rule for maths inside a paragraph. */
export function tokenizeInlineMath(state: StateInline, isSilent: boolean): boolean {
  const character = state.src[state.pos];
  if (character !== '$' && character !== '\\') return false;
  if (matchAt(AMOUNTS_PATTERN, state)) return false;

  for (const pattern of INLINE_MATH_PATTERNS) {
    const [source, latex] = matchAt(pattern, state) ?? [];
    if (!source || !latex?.trim()) continue;
    if (ESCAPED_BRACKETS_PATTERN.test(source)) return false;
    if (!isSilent) state.push('math_inline', 'math', 0).content = latex.trim();
    state.pos += source.length;
    return true;
  }
  return false;
}

/** Returns the index of the line that ends with the closing delimiter, or null. */
function findClosingLine(state: StateBlock, startLine: number, endLine: number): number | null {
  const firstLine = getLineText(state, startLine);
  const opener = firstLine.slice(0, 2);
  const closer = BLOCK_DELIMITERS.get(opener);
  if (!closer) return null;

  const allowsBlankLines = CERTAIN_OPENER_PATTERN.test(firstLine);
  for (let lineIndex = startLine; lineIndex < endLine; lineIndex += 1) {
    if (state.isEmpty(lineIndex) && !allowsBlankLines) return null;
    const text = getLineText(state, lineIndex).slice(lineIndex === startLine ? opener.length : 0);
    const closerIndex = text.indexOf(closer);
    if (closerIndex >= 0) return closerIndex === text.length - closer.length ? lineIndex : null;
    const content = text.replace(CONTAINER_PREFIX_PATTERN, '');
    if (content.startsWith(opener) || BLOCK_START_PATTERN.test(content)) return null;
  }
  return null;
}

/**
 * A markdown-it block rule for maths on lines of its own. It runs before the other block rules,
 * which would read a line such as "- b" or "=" as a list or a heading underline.
 */
export function tokenizeBlockMath(
  state: StateBlock,
  startLine: number,
  endLine: number,
  isSilent: boolean,
): boolean {
  const closingLine = findClosingLine(state, startLine, endLine);
  if (closingLine === null) return false;
  const source = state.getLines(startLine, closingLine + 1, state.blkIndent, false).trim();
  const latex = source.slice(2, -2).trim();
  if (!latex || ESCAPED_BRACKETS_PATTERN.test(source)) return false;
  if (isSilent) return true;

  state.push('math_block', 'math', 0).content = latex;
  state.line = closingLine + 1;
  return true;
}
