import type { Token } from 'markdown-it';

import { convertInlineSegments } from './convertInlineTokens';
import { SEPARATOR_TOKEN_TYPE } from './flashcardRule';
import { createFlashcardNode } from '../documentContent';
import type { DocumentNode } from '../noteDocument';

function isLineEnd({ type }: Token): boolean {
  return type === 'softbreak' || type === 'hardbreak';
}

/** Returns each line's separator. A line with several, such as "1 :: 2 :: Nil", has none. */
function listLineSeparators(tokens: readonly Token[]): (Token | undefined)[] {
  const separatorsByLine: Token[][] = [[]];
  for (const token of tokens) {
    if (isLineEnd(token)) separatorsByLine.push([]);
    else if (token.type === SEPARATOR_TOKEN_TYPE) separatorsByLine.at(-1)?.push(token);
  }
  return separatorsByLine.map((separators) => (separators.length > 1 ? undefined : separators[0]));
}

function trimNodes(nodes: readonly DocumentNode[]): DocumentNode[] {
  return nodes.flatMap((node, index) => {
    if (node.text === undefined) return node;
    const text = index === 0 ? node.text.trimStart() : node.text;
    const trimmedText = index === nodes.length - 1 ? text.trimEnd() : text;
    return trimmedText ? { ...node, text: trimmedText } : [];
  });
}

/**
 * Converts a paragraph's "question :: answer" lines to flashcards, and the lines between them to
 * paragraphs. Returns null if `tokens` have no such line.
 */
export function convertFlashcardLines(tokens: readonly Token[]): DocumentNode[] | null {
  const lineSeparators = listLineSeparators(tokens);
  if (!lineSeparators.some(Boolean)) return null;

  const separators = new Set(lineSeparators);
  const segments = convertInlineSegments(
    tokens,
    (token) => isLineEnd(token) || separators.has(token),
  ).values();
  const takeSegment = (): DocumentNode[] => segments.next().value ?? [];

  const blocks: DocumentNode[] = [];
  for (const separator of lineSeparators) {
    const content = takeSegment();
    const lastBlock = blocks.at(-1);
    if (separator) {
      blocks.push(createFlashcardNode(trimNodes(content), trimNodes(takeSegment())));
    } else if (lastBlock?.type === 'paragraph') {
      lastBlock.content?.push({ type: 'hardBreak' }, ...content);
    } else {
      blocks.push({ type: 'paragraph', content });
    }
  }
  return blocks;
}
