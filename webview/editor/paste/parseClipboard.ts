import { DOMParser as SchemaParser, Fragment, type Node } from '@tiptap/pm/model';
import type { EditorState } from '@tiptap/pm/state';
import { isInTable } from '@tiptap/pm/tables';

import { createTable } from '@/domain/document/documentContent';
import { assertNestingDepth, assertTextSize } from '@/domain/document/inputLimits';
import { convertPastedFlashcards } from '@/domain/document/paste/convertPastedFlashcards';
import { parsePastedText } from '@/domain/document/paste/parsePastedText';
import { parseSingleRowOrColumn } from '@/domain/document/paste/spreadsheetCells';

import { normalizeHtml } from './normalizeHtml';
import type { PastedImage } from './normalizeImages';
import { getNextPlaceholderNumber } from '../commands/imagePlaceholders';
import { hasType } from '../document/documentQueries';
import { createFragment } from '../document/insertBlocks';
import { serializeNode } from '../document/serializeNode';

/** Word's HTML is ten times the size of its text. Past this length the plain text is used. */
const MAX_HTML_LENGTH = 10_000_000;
/** The value of src="data:image/png;base64,…", which has its own limit. */
const DATA_URI_PATTERN = /data:image\/[^"'>]+/g;
/** "https://example.com/a" and nothing else. */
const BARE_LINK_PATTERN = /^https?:\/\/\S+$/i;
/** What the Markdown reader turns into unformatted text: "</sub>", "[[a]]", "[^1]:", indentation. */
const TEXT_NOTATION_PATTERN = /<\/su[bp]>|\[\[|^\[\^|\n(?:\t| {2})/m;
/** What Markdown reads as a block marker in a cell's value: a lone "-", or the ">" of ">10". */
const VALUE_SYMBOL_PATTERN = /^(?:[-+*=]+$|>(?==? ?[\d.]))/gm;

export interface ClipboardContent {
  text: string;
  html: string;
}

interface ParsedClipboard {
  blocks: Fragment;
  images: PastedImage[];
}

export function isBareLink(text: string): boolean {
  return BARE_LINK_PATTERN.test(text.trim());
}

function isUnformatted(blocks: Fragment): boolean {
  return blocks.content.every(
    (block) =>
      hasType(block, 'paragraph') &&
      block.children.every((node) => hasType(node, 'text', 'hardBreak') && node.marks.length === 0),
  );
}

function canFillCells(state: EditorState, text: string): boolean {
  if (!isInTable(state)) return false;
  if (text.includes('\t')) return true;
  const { content } = parsePastedText(text.replace(VALUE_SYMBOL_PATTERN, ''));
  return isUnformatted(createFragment(state.schema, content));
}

/** Both parsers trim a phrase, which would join it to the words around the caret. */
export function restoreEdgeSpaces(blocks: Fragment, text: string): Fragment {
  const paragraph = blocks.child(0);
  if (blocks.childCount > 1 || !hasType(paragraph, 'paragraph')) return blocks;
  const space = Fragment.from(paragraph.type.schema.text(' '));
  let { content } = paragraph;
  if (text.startsWith(' ') && !paragraph.textContent.startsWith(' '))
    content = space.append(content);
  if (text.endsWith(' ') && !paragraph.textContent.endsWith(' ')) content = content.append(space);
  return Fragment.from(paragraph.copy(content));
}

function assertHtmlDepth(element: Element, depth: number): void {
  assertNestingDepth(depth);
  for (const child of element.children) {
    assertHtmlDepth(child, child.matches('ul, ol, blockquote') ? depth + 1 : depth);
  }
}

/** A document from `DOMParser` is inert: it runs no script and loads no resource. */
function parseInertHtml(html: string): HTMLElement {
  const { body } = new DOMParser().parseFromString(html, 'text/html');
  assertHtmlDepth(body, 0);
  return body;
}

function convertHtml(doc: Node, body: HTMLElement): ParsedClipboard {
  const images = normalizeHtml(body, getNextPlaceholderNumber(doc));
  const pastedDoc = SchemaParser.fromSchema(doc.type.schema).parse(body);
  assertTextSize(pastedDoc.textContent);
  return { blocks: pastedDoc.content, images };
}

function convertFlashcardBlocks({ content }: Fragment): Fragment {
  return Fragment.from(
    content.flatMap((block) =>
      block.textContent.includes('::')
        ? createFragment(block.type.schema, convertPastedFlashcards(serializeNode(block))).content
        : block,
    ),
  );
}

/**
 * Returns the content to insert in `state`, or null for what ProseMirror pastes exactly: its own
 * HTML, and an unformatted phrase. Throws a `UserFacingError` past the size or nesting limit.
 */
export function parseClipboard(
  state: EditorState,
  { text, html }: ClipboardContent,
): ParsedClipboard | null {
  const { doc } = state;
  const markupLength = html.replace(DATA_URI_PATTERN, '').length;
  const body = html && markupLength <= MAX_HTML_LENGTH ? parseInertHtml(html) : null;
  if (body?.querySelector('[data-pm-slice]')) return null;
  const htmlResult = body && convertHtml(doc, body);
  if (htmlResult && (htmlResult.images.length > 0 || !isUnformatted(htmlResult.blocks))) {
    return { ...htmlResult, blocks: convertFlashcardBlocks(htmlResult.blocks) };
  }

  // Code editors and messaging apps wrap Markdown source in HTML that has no formatting.
  const blocks = createFragment(doc.type.schema, parsePastedText(text).content);
  const rows = canFillCells(state, text) && parseSingleRowOrColumn(text);
  if (rows) return { blocks: createFragment(state.schema, [createTable(rows)]), images: [] };

  const textResult = { blocks, images: [] };
  if (!isUnformatted(blocks) || TEXT_NOTATION_PATTERN.test(text)) return textResult;
  return htmlResult ?? (html || text.includes('\n') ? textResult : null);
}
