import { formatChartComment } from './chartComment';
import {
  escapeLeadingSymbol,
  escapeLineStart,
  escapeText,
  formatDestination,
  getBacktickFence,
  isLanguageName,
} from './escapeMarkdown';
import { serializeInline } from './serializeInline';
import { getPlainText } from '../documentText';
import { getChartSource } from '../getChartSource';
import {
  getAssetId,
  getBooleanAttribute,
  getHeadingLevel,
  getLatex,
  getNumberAttribute,
  getStringAttribute,
} from '../nodeAttributes';
import type { DocumentNode, NoteDocument } from '../noteDocument';

interface MarkdownOptions {
  /** Returns the relative path of an asset's file. An asset with no path is omitted. */
  getAssetPath?: (assetId: string) => string | undefined;
}

/** A list may follow a paragraph with no blank line only if it starts like "- a" or "1. a". */
const INTERRUPTING_LIST_PATTERN = /^(?:[-*]|1[.)]) \S/;
/** The "#" of "Item #", which would close a heading. */
const CLOSING_HASH_PATTERN = /(?<=^|[\s#])#$/;

function serializeLines(block: DocumentNode): string[] {
  const lines = serializeInline(block.content ?? []).split('\n');
  return lines.map((line) => line.trimEnd());
}

function serializeParagraph(paragraph: DocumentNode): string {
  const lines = serializeLines(paragraph).map(escapeLineStart);
  // An empty line would end the paragraph.
  return lines.join(lines.includes('') ? '<br>' : '  \n');
}

/** A heading or table cell cannot contain a line feed. */
function serializeSingleLine(block: DocumentNode): string {
  return escapeLeadingSymbol(serializeLines(block).join('<br>'));
}

function serializeHeading(heading: DocumentNode): string {
  const text = serializeSingleLine(heading).replace(CLOSING_HASH_PATTERN, '\\#');
  return `${'#'.repeat(getHeadingLevel(heading))} ${text}`.trimEnd();
}

function serializeFence(code: string, language: string): string {
  const fence = getBacktickFence(code, 3);
  return `${fence}${isLanguageName(language) ? language : ''}\n${code}\n${fence}`;
}

function serializeBlockMath(latex: string): string {
  const hasBlankLine = latex.split('\n').some((line) => line.trim() === '');
  return hasBlankLine || latex.includes('$$') ? serializeFence(latex, 'math') : `$$\n${latex}\n$$`;
}

function serializeAsset(node: DocumentNode, { getAssetPath }: MarkdownOptions): string {
  const path = getAssetPath?.(getAssetId(node));
  if (!path) return '';
  const link = `[${escapeText(getPlainText(node), { isLinkLabel: true })}](${formatDestination(path)})`;
  return node.type === 'image' ? `!${link}` : link;
}

/** Returns the blocks of a table cell or a flashcard's side without a line feed. */
function serializeBlocksInline({ content = [] }: DocumentNode, options: MarkdownOptions): string {
  const lines = content.flatMap((block) => {
    if (block.type === 'paragraph') return serializeSingleLine(block);
    if (block.type === 'blockMath') return serializeInline([{ ...block, type: 'inlineMath' }]);
    return serializeBlocks([block], options).split('\n');
  });
  return lines.join('<br>');
}

function serializeCell(cell: DocumentNode, options: MarkdownOptions): string {
  return serializeBlocksInline(cell, options).replaceAll('|', '\\|');
}

function serializeFlashcard({ content = [] }: DocumentNode, options: MarkdownOptions): string {
  const sides = content.map((side) => serializeBlocksInline(side, options));
  return escapeLineStart(sides.filter(Boolean).join(' :: '));
}

function serializeTable(table: DocumentNode, options: MarkdownOptions): string {
  const [headings = [], ...rows] = (table.content ?? []).map((row) =>
    (row.content ?? []).map((cell) => serializeCell(cell, options)),
  );
  const lines = [headings, headings.map(() => '---'), ...rows].map(
    (cells) => `| ${cells.join(' | ')} |`,
  );
  const chartSource = getChartSource(table);
  return lines.join('\n') + (chartSource ? `\n\n${formatChartComment(chartSource)}` : '');
}

function serializeListItem(item: DocumentNode, marker: string, options: MarkdownOptions): string {
  const blocks = item.content ?? [];
  const checkbox = getBooleanAttribute(item, 'checked') ? '[x] ' : '[ ] ';
  const firstBlock = serializeBlocks(blocks.slice(0, 1), options);
  const head = `${marker} ${item.type === 'taskItem' ? checkbox : ''}${firstBlock}`.trimEnd();
  const tail = serializeBlocks(blocks.slice(1), options);
  // A blank line after a bare marker would end the item.
  const separator = head === marker || INTERRUPTING_LIST_PATTERN.test(tail) ? '\n' : '\n\n';
  const indentation = ' '.repeat(marker.length + 1);
  const lines = (tail ? head + separator + tail : head).split('\n');
  return lines.map((line, index) => (index > 0 && line ? indentation + line : line)).join('\n');
}

function serializeList(
  list: DocumentNode,
  usesAlternateMarker: boolean,
  options: MarkdownOptions,
): string {
  const start = getNumberAttribute(list, 'start') ?? 1;
  const [bullet, numberSuffix] = usesAlternateMarker ? ['*', ')'] : ['-', '.'];
  const items = (list.content ?? []).map((item, index) => {
    const marker = list.type === 'orderedList' ? `${start + index}${numberSuffix}` : bullet;
    return serializeListItem(item, marker, options);
  });
  return items.join('\n');
}

function serializeBlock(
  block: DocumentNode,
  usesAlternateMarker: boolean,
  options: MarkdownOptions,
): string {
  switch (block.type) {
    case 'heading':
      return serializeHeading(block);
    case 'blockquote': {
      const lines = serializeBlocks(block.content ?? [], options).split('\n');
      return lines.map((line) => (line ? `> ${line}` : '>')).join('\n');
    }
    case 'bulletList':
    case 'orderedList':
    case 'taskList':
      return serializeList(block, usesAlternateMarker, options);
    case 'codeBlock':
      return serializeFence(getPlainText(block), getStringAttribute(block, 'language') ?? '');
    case 'blockMath':
      return serializeBlockMath(getLatex(block).trim());
    case 'table':
      return serializeTable(block, options);
    case 'flashcard':
      return serializeFlashcard(block, options);
    case 'horizontalRule':
      return '---';
    case 'image':
    case 'attachment':
      return serializeAsset(block, options);
    default:
      return serializeParagraph(block);
  }
}

function serializeBlocks(blocks: readonly DocumentNode[], options: MarkdownOptions): string {
  const sections: string[] = [];
  let previous: { block: DocumentNode; usesAlternateMarker: boolean } | undefined;
  for (const block of blocks) {
    // Adjacent lists with the same marker would be read as one list.
    const usesAlternateMarker: boolean =
      previous?.block.type === block.type && !previous.usesAlternateMarker;
    const markdown = serializeBlock(block, usesAlternateMarker, options);
    if (!markdown) continue;
    sections.push(markdown);
    previous = { block, usesAlternateMarker };
  }
  return sections.join('\n\n');
}

/** Empty paragraphs, template prompts, trailing spaces and links to to-dos are omitted. */
export function serializeMarkdown(body: NoteDocument, options: MarkdownOptions = {}): string {
  return serializeBlocks(body.content, options);
}
