import createMarkdownIt, { type MarkdownIt, type StateBlock, type Token } from 'markdown-it';
import markPlugin from 'markdown-it-mark';

import { parseChartComment } from './chartComment';
import { extractCheckboxes } from './checkboxRule';
import { tokenizeFlashcardSeparator } from './flashcardRule';
import { isLinkDestination } from './linkDestinations';
import { tokenizeBlockMath, tokenizeInlineMath } from './mathRules';
import { labelCallouts, tokenizeWikiLink } from './noteAppRules';
import {
  detectMarkup,
  restoreFirstIndentation,
  tokenizeBackslashes,
  tokenizeDunder,
  tokenizeEquality,
  tokenizeIndentation,
  tokenizeMultiplication,
  tokenizeUnfencedCode,
} from './plainTextRules';
import { collectFootnoteLabels, restoreDefinitions, tokenizeFootnoteLabel } from './referenceRules';
import { restoreSurplusCells } from './tableRowRule';
import { MAX_NESTING_DEPTH } from '../inputLimits';

/** The block types that our block rules may interrupt without a blank line. */
const INTERRUPTIBLE_BLOCKS = { alt: ['paragraph', 'reference', 'blockquote'] };

function tokenizeChartComment(
  state: StateBlock,
  startLine: number,
  _endLine: number,
  isSilent: boolean,
): boolean {
  const line = state.getLines(startLine, startLine + 1, state.blkIndent, false).trim();
  const attributes = parseChartComment(line);
  if (!attributes) return false;
  if (isSilent) return true;

  // With no table to apply to, the comment stays text.
  if (state.tokens.at(-1)?.type !== 'table_close') return false;
  state.push('chart', '', 0).attrs = Object.entries(attributes);
  state.line = startLine + 1;
  return true;
}

function addRules({ block, core, inline }: MarkdownIt): void {
  block.ruler.before('table', 'math_block', tokenizeBlockMath, INTERRUPTIBLE_BLOCKS);
  block.ruler.before('table', 'chart', tokenizeChartComment, INTERRUPTIBLE_BLOCKS);
  block.ruler.before('lheading', 'unfenced_code', tokenizeUnfencedCode, { alt: ['paragraph'] });

  core.ruler.before('inline', 'markup', detectMarkup);
  core.ruler.before('inline', 'footnote_labels', collectFootnoteLabels);
  core.ruler.before('inline', 'surplus_cells', restoreSurplusCells);
  core.ruler.before('inline', 'first_indentation', restoreFirstIndentation);
  core.ruler.before('inline', 'checkbox', extractCheckboxes);
  core.ruler.before('inline', 'callout', labelCallouts);
  core.ruler.after('inline', 'definitions', restoreDefinitions);

  inline.ruler.before('newline', 'indentation', tokenizeIndentation);
  inline.ruler.before('escape', 'math_inline', tokenizeInlineMath);
  inline.ruler.before('escape', 'backslashes', tokenizeBackslashes);
  inline.ruler.before('mark', 'equality', tokenizeEquality);
  inline.ruler.before('emphasis', 'multiplication', tokenizeMultiplication);
  inline.ruler.before('emphasis', 'dunder', tokenizeDunder);
  inline.ruler.before('link', 'footnote_label', tokenizeFootnoteLabel);
  inline.ruler.before('link', 'wiki_link', tokenizeWikiLink);
  inline.ruler.push('flashcard_separator', tokenizeFlashcardSeparator);
}

function createTokenizer(): MarkdownIt {
  // markdown-it drops content beyond maxNesting without an error. A list uses two of its levels,
  // so this value lets the converter see, and refuse, the first level past our own limit.
  const maxNesting = 2 * (MAX_NESTING_DEPTH + 2);
  const tokenizer = createMarkdownIt({ html: true, linkify: true, maxNesting });
  tokenizer.disable(['html_block', 'strip_references']);
  // Only bare http and https URLs become links: "notes.md" and "main.py" are also domain names.
  tokenizer.linkify.set({ fuzzyLink: false, fuzzyEmail: false });
  ['//', 'ftp:', 'mailto:'].forEach((prefix) => tokenizer.linkify.add(prefix, null));
  // A note stores each URL as written, without percent-encoding or Punycode.
  tokenizer.normalizeLink = (url) => url;
  tokenizer.normalizeLinkText = (url) => url;
  tokenizer.validateLink = isLinkDestination;
  return tokenizer.use(markPlugin).use(addRules);
}

let cachedTokenizer: MarkdownIt | undefined;

function getTokenizer(): MarkdownIt {
  cachedTokenizer ??= createTokenizer();
  return cachedTokenizer;
}

export interface ParseOptions {
  /** True for the output of `serializeMarkdown`, in which "==" is never a highlight. */
  isSerialized?: boolean;
}

export function tokenizeMarkdown(markdown: string, options: ParseOptions): Token[] {
  return getTokenizer().parse(markdown, { ...options });
}

export function tokenizeInlineMarkdown(markdown: string): Token[] {
  return getTokenizer().parseInline(markdown, {})[0]?.children ?? [];
}
