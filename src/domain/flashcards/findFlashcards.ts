import { getPlainText, hasWord } from '../document/documentText';
import { findHighlight, findHighlightRuns, type HighlightRun } from '../document/highlightRuns';
import { getFlashcardId, getHeadingLevel } from '../document/nodeAttributes';
import type { DocumentNode, NoteDocument } from '../document/noteDocument';
import { collapseWhitespace } from '../text/normalizeText';

interface FlashcardLocation {
  id: string;
  /** The `flashcard` node, or the paragraph or heading that holds the highlight. */
  node: DocumentNode;
  /** The blocks around `node`, outermost first. */
  ancestors: DocumentNode[];
  /** The hidden part of `node`. Null for a two-sided flashcard. */
  clozeRun: HighlightRun | null;
}

/** Where a flashcard is in its note. */
export interface FlashcardSource extends FlashcardLocation {
  /** The headings of the sections around it, outermost first. */
  headings: string[];
}

/** Returns the blocks of a side or a table cell without its blank paragraphs. */
export function listFilledBlocks(container: DocumentNode | undefined): DocumentNode[] {
  return (container?.content ?? []).filter(
    (block) => block.type !== 'paragraph' || getPlainText(block).trim() !== '',
  );
}

/** Returns whether `node` has a word or a formula that is not highlighted. */
function hasVisibleContext(node: DocumentNode): boolean {
  if (node.content) return node.content.some(hasVisibleContext);
  if (findHighlight(node)) return false;
  return node.type === 'inlineMath' || hasWord(node.text ?? '');
}

/** Returns the nodes from the line break before `run` to the line break after it. */
function getLineNodes(nodes: readonly DocumentNode[], run: HighlightRun): DocumentNode[] {
  let { startIndex, endIndex } = run;
  while (startIndex > 0 && nodes[startIndex - 1]?.type !== 'hardBreak') startIndex -= 1;
  while (endIndex < nodes.length && nodes[endIndex]?.type !== 'hardBreak') endIndex += 1;
  return nodes.slice(startIndex, endIndex);
}

function locateClozes(node: DocumentNode, ancestors: DocumentNode[]): FlashcardLocation[] {
  const { content = [] } = node;
  return findHighlightRuns(content).flatMap((clozeRun) => {
    const id = clozeRun.flashcardId;
    const row = ancestors.findLast(({ type }) => type === 'tableRow');
    const contextNodes = row ? [row] : getLineNodes(content, clozeRun);
    return id && contextNodes.some(hasVisibleContext) ? { id, node, ancestors, clozeRun } : [];
  });
}

function locateFlashcards(node: DocumentNode, ancestors: DocumentNode[]): FlashcardLocation[] {
  const { type, content = [] } = node;
  if (type === 'paragraph' || type === 'heading') return locateClozes(node, ancestors);
  if (type !== 'flashcard') {
    return content.flatMap((child) => locateFlashcards(child, [...ancestors, node]));
  }
  const id = getFlashcardId(node);
  const hasBothSides = content.every((side) => listFilledBlocks(side).length > 0);
  return id && hasBothSides ? [{ id, node, ancestors, clozeRun: null }] : [];
}

/** Returns the flashcards of `body` in document order, without building their content. */
export function findFlashcards(body: NoteDocument): FlashcardSource[] {
  const sourcesById = new Map<string, FlashcardSource>();
  let sections: { level: number; heading: string }[] = [];
  for (const block of body.content) {
    const level = block.type === 'heading' ? getHeadingLevel(block) : null;
    if (level) sections = sections.filter((section) => section.level < level);
    for (const location of locateFlashcards(block, [])) {
      const headings = sections.map(({ heading }) => heading).filter(Boolean);
      if (!sourcesById.has(location.id)) sourcesById.set(location.id, { ...location, headings });
    }
    // A heading does not label its own cloze, which would show the answer.
    if (level) sections.push({ level, heading: collapseWhitespace(getPlainText(block)) });
  }
  return [...sourcesById.values()];
}
