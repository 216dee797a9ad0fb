import type { FontId } from '@/theme/appearance';

import { getAssetId, getFontId, getStringAttribute } from './nodeAttributes';
import type { DocumentNode, NoteDocument } from './noteDocument';

export function createParagraph(text = ''): DocumentNode {
  return text ? { type: 'paragraph', content: [{ type: 'text', text }] } : { type: 'paragraph' };
}

/** The first of `rows` holds the headings. */
export function createTable(rows: readonly string[][]): DocumentNode {
  return {
    type: 'table',
    content: rows.map((cells, rowIndex) => ({
      type: 'tableRow',
      content: cells.map((cell) => ({
        type: rowIndex === 0 ? 'tableHeader' : 'tableCell',
        content: [createParagraph(cell)],
      })),
    })),
  };
}

function createFlashcardSide(content: DocumentNode[], prompt: string): DocumentNode {
  const paragraph: DocumentNode = { type: 'paragraph', attrs: { prompt } };
  return {
    type: 'flashcardSide',
    content: [content.length > 0 ? { ...paragraph, content } : paragraph],
  };
}

/** Returns a two-sided flashcard without an id. `question` and `answer` are inline nodes. */
export function createFlashcardNode(
  question: DocumentNode[] = [],
  answer: DocumentNode[] = [],
): DocumentNode {
  return {
    type: 'flashcard',
    content: [createFlashcardSide(question, 'Question'), createFlashcardSide(answer, 'Answer')],
  };
}

/** The editor's schema requires one block, so an empty `blocks` becomes an empty paragraph. */
export function createDocument(blocks: DocumentNode[]): NoteDocument {
  return { type: 'doc', content: blocks.length > 0 ? blocks : [createParagraph()] };
}

export function createEmptyDocument(): NoteDocument {
  return createDocument([]);
}

function isBlankInline(node: DocumentNode): boolean {
  return node.type === 'hardBreak' || node.text?.trim() === '';
}

function isBlankBlock(node: DocumentNode): boolean {
  if (node.type !== 'paragraph' && node.type !== 'heading') return false;
  return !getStringAttribute(node, 'prompt') && (node.content ?? []).every(isBlankInline);
}

/** Returns true if `body` holds only paragraphs and headings with no visible text or prompt. */
export function isDocumentEmpty(body: NoteDocument): boolean {
  return body.content.every(isBlankBlock);
}

/** Returns `body` with `nodes` in place of its trailing blank blocks. */
export function appendNodes(body: NoteDocument, nodes: readonly DocumentNode[]): NoteDocument {
  const lastContentIndex = body.content.findLastIndex((block) => !isBlankBlock(block));
  return createDocument([...body.content.slice(0, lastContentIndex + 1), ...nodes]);
}

/** Calls `visit` for `root` and each of its descendants, in document order. */
export function visitNodes(root: DocumentNode, visit: (node: DocumentNode) => void): void {
  visit(root);
  root.content?.forEach((child) => visitNodes(child, visit));
}

export function findNodes(
  root: DocumentNode,
  predicate: (node: DocumentNode) => boolean,
): DocumentNode[] {
  const matches: DocumentNode[] = [];
  visitNodes(root, (node) => {
    if (predicate(node)) matches.push(node);
  });
  return matches;
}

/** Returns the distinct ids of the images and attachments in `root`. */
export function getAssetIds(root: DocumentNode): string[] {
  const assetIds = new Set<string>();
  visitNodes(root, (node) => {
    const assetId = getAssetId(node);
    if (assetId) assetIds.add(assetId);
  });
  return [...assetIds];
}

/** Returns the distinct fonts that are applied to selections in `root`. */
export function getMarkFontIds(root: DocumentNode): FontId[] {
  const marks = findNodes(root, (node) => node.marks !== undefined).flatMap(
    (node) => node.marks ?? [],
  );
  return [...new Set(marks.flatMap((mark) => getFontId(mark) ?? []))];
}
