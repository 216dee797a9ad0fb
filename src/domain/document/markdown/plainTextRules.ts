// markdown-it rules for text that was not written as Markdown and that CommonMark would alter.

import type { StateBlock, StateCore, StateInline } from 'markdown-it';

import { createTextRule, matchAt } from './inlineRules';
import { getLineText } from './sourceLines';

/** The asterisks of "2*3*4", "price*tax", "2*π*r", "2*.5" and "x**2". */
const MULTIPLICATION_PATTERN =
  /(?<=[A-Za-zΑ-ω\d)%²³])(?:\*(?=[A-Za-zΑ-ω\d(√£€])|\*\*(?=\d))|(?<=\d)\*(?=[-−.]\d)/y;
const EQUALS_RUN_PATTERN = /={2,}/y;
/** The equals signs of "a==b", "a === b", "==>" and "<==". */
const EQUALITY_PATTERN = /={3,}|==(?=>)|(?<=<)==|(?<=[\w)\]])==(?=[A-Za-z\d(]|"\w|'\w+'|-\d)/y;

/** "__init__" or "__FILE__" */
const DUNDER_PATTERN = /__(?:[a-z][a-z\d_]{0,40}|[A-Z][A-Z\d_]{0,40})__/y;
/** A dunder that is code even in Markdown: "a.__dict__", "__len__()" or a common Python name. */
export const CODE_DUNDER_PATTERN =
  /(?<=\w\.)__|__\w{1,41}__(?:\(|\.\w)|__(?:init|main|name|repr|str)__/y;
/** A heading, bold text, a code fence, a link or a table's delimiter row. */
const MARKUP_PATTERN = /^#{1,6} |(?:^|\s)\*\*[^*\n]{1,200}\*\*|^```|\]\(http|\| ?:?---/m;

/** The backslashes and names of "\\server\share", "C:\data\_old\*.csv" or "\d+\.\d+". */
const BACKSLASH_RUN_PATTERN = /\\(?:\\\*|\\(?![([])|[\w.+?^-]){1,80}(?<!_)/y;
/** A Markdown writer would have doubled the backslash of "\share". */
const UNESCAPED_BACKSLASH_PATTERN = /(?<!\\)\\[A-Za-z\d]/;

const INDENTED_LINE_PATTERN = /\n(\t[ \t]*| [ \t]+)/y;
/** "def f(x):", "class Node:", "for i in range(3):" or "int main() {" */
const CODE_OPENER_PATTERN =
  /^(?:class [A-Z]|(?:async|def|for|if|while|with) (?=.*[(=<>[])).*:$|\{$/;
/** "}", "});", "} else {" or "else:" */
const CODE_CONTINUATION_PATTERN = /^\}|^(?:else|elif|except|finally)\b.*[:{]$/;
const LIST_ITEM_PATTERN = /^(?:[-*+]|\d+[.)]) /;

export const tokenizeMultiplication = createTextRule(MULTIPLICATION_PATTERN);

export const tokenizeEquality = createTextRule(EQUALS_RUN_PATTERN, ([source], state) =>
  state.env.isSerialized || matchAt(EQUALITY_PATTERN, state) ? source : null,
);

export const tokenizeBackslashes = createTextRule(BACKSLASH_RUN_PATTERN, ([source]) =>
  UNESCAPED_BACKSLASH_PATTERN.test(source) ? source : null,
);

/** A core rule that sets `env.hasMarkup` for `tokenizeDunder`. */
export function detectMarkup({ src, env }: StateCore): void {
  env.hasMarkup = MARKUP_PATTERN.test(src);
}

/** "__word__" is bold only in a text that has other markup. */
export const tokenizeDunder = createTextRule(DUNDER_PATTERN, ([source], state) =>
  !state.env.hasMarkup || matchAt(CODE_DUNDER_PATTERN, state) ? source : null,
);

/** An inline rule that keeps the indentation of a paragraph's later lines. */
export function tokenizeIndentation(state: StateInline, isSilent: boolean): boolean {
  const [source, indentation = ''] = matchAt(INDENTED_LINE_PATTERN, state) ?? [];
  if (!source) return false;
  if (!isSilent) {
    state.pending = state.pending.trimEnd();
    state.push('softbreak', 'br', 0);
    state.pending = indentation;
  }
  state.pos += source.length;
  return true;
}

/** A core rule that indents the first line of a top-level paragraph whose later lines are indented. */
export function restoreFirstIndentation({ src, tokens }: StateCore): void {
  const lines = src.split('\n');
  for (const token of tokens) {
    if (token.type !== 'inline' || token.level !== 1 || !token.content.includes('\n  ')) continue;
    const firstLine = lines[token.map?.[0] ?? 0] ?? '';
    token.content = firstLine.slice(0, -firstLine.trimStart().length) + token.content;
  }
}

/** Returns the index of the line after the indented body that follows `startLine`. */
function findCodeEnd(state: StateBlock, startLine: number, endLine: number): number {
  const openerIndentation = state.sCount[startLine] ?? 0;
  let codeEndLine = startLine + 1;
  for (let lineIndex = codeEndLine; lineIndex < endLine; lineIndex += 1) {
    if (state.isEmpty(lineIndex)) continue;
    const text = getLineText(state, lineIndex);
    const isIndented = (state.sCount[lineIndex] ?? 0) > openerIndentation;
    const isFirstBodyLine = codeEndLine === startLine + 1;
    const isCode = isFirstBodyLine
      ? isIndented && !LIST_ITEM_PATTERN.test(text)
      : isIndented || CODE_CONTINUATION_PATTERN.test(text);
    if (!isCode) break;
    codeEndLine = lineIndex + 1;
  }
  return codeEndLine;
}

/** A block rule that reads a top-level function, class or loop with no fence as a code block. */
export function tokenizeUnfencedCode(
  state: StateBlock,
  startLine: number,
  endLine: number,
  isSilent: boolean,
): boolean {
  if (state.level > 0 || !CODE_OPENER_PATTERN.test(getLineText(state, startLine))) return false;
  const codeEndLine = findCodeEnd(state, startLine, endLine);
  if (codeEndLine === startLine + 1) return false;
  if (isSilent) return true;

  state.push('code_block', 'code', 0).content = state.getLines(startLine, codeEndLine, 0, false);
  state.line = codeEndLine;
  return true;
}
