import { findNodes } from './documentContent';
import { getChartType, getLatex, getStringAttribute } from './nodeAttributes';
import type { DocumentNode, NoteDocument } from './noteDocument';
import { collapseWhitespace } from '../text/normalizeText';
import { truncateText } from '../text/truncateText';

const MAX_PREVIEW_LENGTH = 160;
/** Characters read from one block. Exceeds the preview length because whitespace collapses. */
const MAX_PREVIEW_SOURCE_LENGTH = 2 * MAX_PREVIEW_LENGTH;

/**
 * One Chinese or Japanese character, or a run that starts with a letter or digit: "don’t", "3.5".
 * Code point ranges are several times faster than Unicode property escapes on Hermes.
 */
const WORD_PATTERN =
  /[\u3040-\u9fff]|[0-9A-Za-z\u00c0-\u00d6\u00d8-\u00f6\u00f8-\u1fff\uac00-\ud7af][^\s\u3040-\u9fff]*/g;
/** The "." of "Prices rose." */
const TRAILING_PUNCTUATION_PATTERN = /[.!?:;,…。]$/;

/** The backslash or a brace of "\frac{1}{2}". */
const LATEX_MARKUP_PATTERN = /[\\{]/;

export interface DocumentSummary {
  preview: string;
  wordCount: number;
  imageCount: number;
  chartCount: number;
}

function getChildTexts(node: DocumentNode): string[] {
  return (node.content ?? []).map(getPlainText);
}

/** Returns the searchable text of `node`, with one line for each block or table row. */
export function getPlainText(node: DocumentNode): string {
  switch (node.type) {
    case 'text':
      return node.text ?? '';
    case 'hardBreak':
      return '\n';
    case 'inlineMath':
    case 'blockMath':
      return getLatex(node);
    case 'image':
      return getStringAttribute(node, 'alt') ?? '';
    case 'attachment':
      return getStringAttribute(node, 'fileName') ?? '';
    case 'paragraph':
    case 'heading':
    case 'codeBlock':
      return getChildTexts(node).join('');
    case 'tableRow':
      return getChildTexts(node).filter(Boolean).join(' ');
    default:
      return getChildTexts(node).filter(Boolean).join('\n');
  }
}

export function splitWords(text: string): string[] {
  return text.match(WORD_PATTERN) ?? [];
}

export function hasWord(text: string): boolean {
  return text.search(WORD_PATTERN) >= 0;
}

/** Returns the text of each cell of `table`, by row. */
export function getTableRows(table: DocumentNode): string[][] {
  return (table.content ?? []).map(getChildTexts);
}

function joinPreviewLines(preview: string, line: string): string {
  if (!preview) return line;
  return `${preview}${TRAILING_PUNCTUATION_PATTERN.test(preview) ? ' ' : ' · '}${line}`;
}

/** A formula without markup, such as "F = ma", is readable as it is. */
function replaceLatexMarkup(node: DocumentNode): DocumentNode {
  const isMath = node.type === 'inlineMath' || node.type === 'blockMath';
  if (isMath && LATEX_MARKUP_PATTERN.test(getLatex(node)))
    return { type: 'text', text: '(formula)' };
  return node.content ? { ...node, content: node.content.map(replaceLatexMarkup) } : node;
}

function getLeadingText(blocks: readonly DocumentNode[]): string {
  let preview = '';
  for (const block of blocks) {
    const lines = getPlainText(replaceLatexMarkup(block))
      .trim()
      .slice(0, MAX_PREVIEW_SOURCE_LENGTH)
      .split('\n');
    preview = lines.map(collapseWhitespace).filter(Boolean).reduce(joinPreviewLines, preview);
    if (preview.length > MAX_PREVIEW_LENGTH) break;
  }
  return truncateText(preview, MAX_PREVIEW_LENGTH);
}

function isProseBlock({ type }: DocumentNode): boolean {
  return type === 'paragraph' || type === 'blockquote' || type.endsWith('List');
}

/** The preview is prose if there is any, because notes from one template share their headings. */
export function summarizeDocument(body: NoteDocument): DocumentSummary {
  const figures = findNodes(body, ({ type }) => type === 'image' || type === 'table');
  return {
    preview: getLeadingText(body.content.filter(isProseBlock)) || getLeadingText(body.content),
    wordCount: splitWords(getPlainText(body)).length,
    imageCount: figures.filter(({ type }) => type === 'image').length,
    chartCount: figures.filter((figure) => getChartType(figure) !== null).length,
  };
}
