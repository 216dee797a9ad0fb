import createMarkdownIt, { type MarkdownIt, type StateBlock, type Token } from 'markdown-it';

import { extractCheckboxes } from './checkboxRule';
import { tokenizeBlockMath, tokenizeInlineMath, tokenizeOperator } from './mathRules';
import { MAX_NESTING_DEPTH } from '../inputLimits';

/** "<!-- chart: bar -->" */
const CHART_COMMENT_PATTERN = /^<!--\s*chart:\s*(\w+)\s*-->$/;

/** The block types that our block rules may interrupt without a blank line. */
const INTERRUPTIBLE_BLOCKS = { alt: ['paragraph', 'reference', 'blockquote'] };

function tokenizeChartComment(
  state: StateBlock,
  startLine: number,
  _endLine: number,
  isSilent: boolean,
): boolean {
  const line = state.getLines(startLine, startLine + 1, state.blkIndent, false).trim();
  const chartType = CHART_COMMENT_PATTERN.exec(line)?.[1];
  if (!chartType) return false;
  if (isSilent) return true;

  state.push('chart', '', 0).info = chartType;
  state.line = startLine + 1;
  return true;
}

function createTokenizer(): MarkdownIt {
  // markdown-it drops content beyond maxNesting without an error. A list uses two of its levels,
  // so this value lets the converter see, and refuse, the first level past our own limit.
  const maxNesting = 2 * (MAX_NESTING_DEPTH + 2);
  const tokenizer = createMarkdownIt({ html: true, linkify: true, maxNesting });
  tokenizer.disable('html_block');
  // Only bare http and https URLs become links: "notes.md" and "main.py" are also domain names.
  tokenizer.linkify.set({ fuzzyLink: false, fuzzyEmail: false });
  ['//', 'ftp:', 'mailto:'].forEach((prefix) => tokenizer.linkify.add(prefix, null));
  // A note stores each URL as written, without percent-encoding or Punycode.
  tokenizer.normalizeLink = (url) => url;
  tokenizer.normalizeLinkText = (url) => url;
  tokenizer.inline.ruler.before('escape', 'math_inline', tokenizeInlineMath);
  tokenizer.inline.ruler.before('emphasis', 'operator', tokenizeOperator);
  tokenizer.block.ruler.before('table', 'math_block', tokenizeBlockMath, INTERRUPTIBLE_BLOCKS);
  tokenizer.block.ruler.before('table', 'chart', tokenizeChartComment, INTERRUPTIBLE_BLOCKS);
  tokenizer.core.ruler.before('inline', 'checkbox', extractCheckboxes);
  return tokenizer;
}

let cachedTokenizer: MarkdownIt | undefined;

function getTokenizer(): MarkdownIt {
  cachedTokenizer ??= createTokenizer();
  return cachedTokenizer;
}

export function tokenizeMarkdown(markdown: string): Token[] {
  return getTokenizer().parse(markdown, {});
}

export function tokenizeInlineMarkdown(markdown: string): Token[] {
  return getTokenizer().parseInline(markdown, {})[0]?.children ?? [];
}
