import { type FlashcardSource, listFilledBlocks } from './findFlashcards';
import { createDocument } from '../document/documentContent';
import { getPlainText } from '../document/documentText';
import { findHighlightRuns, type HighlightRun } from '../document/highlightRuns';
import type { DocumentMark, DocumentNode, NoteDocument } from '../document/noteDocument';
import { foldText } from '../text/normalizeText';

const CLOZE_MARK: DocumentMark = { type: 'highlight' };

export type FlashcardContent =
  /** The only highlight in `blocks` is the answer. */
  | { kind: 'cloze'; blocks: DocumentNode[]; answer: DocumentNode[] }
  | { kind: 'twoSided'; question: DocumentNode[]; answer: DocumentNode[] };

function createPlainParagraph(
  nodes: readonly DocumentNode[] = [],
): Required<Pick<DocumentNode, 'type' | 'content'>> {
  const content = nodes.map((node) => ({
    ...node,
    marks: node.marks?.filter(({ type }) => type !== 'highlight'),
  }));
  return { type: 'paragraph', content };
}

function markCloze(textblock: DocumentNode, { startIndex, endIndex }: HighlightRun): DocumentNode {
  const content = createPlainParagraph(textblock.content).content.map((node, index) =>
    index >= startIndex && index < endIndex
      ? { ...node, marks: [CLOZE_MARK, ...(node.marks ?? [])] }
      : node,
  );
  return { type: 'paragraph', content };
}

/** Returns a paragraph for each of the row's, with the column's heading before each cell. */
function listRowParagraphs(
  table: DocumentNode,
  row: DocumentNode,
  convertParagraph: (paragraph: DocumentNode) => DocumentNode,
): DocumentNode[] {
  const [headerRow] = table.content ?? [];
  return (row.content ?? []).flatMap((cell, columnIndex) => {
    const paragraphs = listFilledBlocks(cell).map(convertParagraph);
    const [heading] = row === headerRow ? [] : listFilledBlocks(headerRow?.content?.[columnIndex]);
    if (heading) {
      const label = createPlainParagraph(heading.content).content;
      paragraphs[0]?.content?.unshift(...label, { type: 'text', text: ': ' });
    }
    return paragraphs;
  });
}

/** A cloze in a table shows its row, and one in a nested list shows the items that it is under. */
function listClozeBlocks({ node, ancestors }: FlashcardSource, run: HighlightRun): DocumentNode[] {
  const convertParagraph = (paragraph: DocumentNode): DocumentNode =>
    paragraph === node ? markCloze(node, run) : createPlainParagraph(paragraph.content);
  const [table, row] = ancestors.slice(-3);
  if (table?.type === 'table' && row) return listRowParagraphs(table, row, convertParagraph);

  const parentParagraphs = ancestors
    .filter(({ type }) => type === 'listItem' || type === 'taskItem')
    .flatMap(({ content = [] }) => content.slice(0, 1))
    .filter((paragraph) => paragraph !== node && paragraph.content);
  return [...parentParagraphs, node].map(convertParagraph);
}

export function getFlashcardContent(source: FlashcardSource): FlashcardContent {
  const {
    node: { content = [] },
    clozeRun,
  } = source;
  if (!clozeRun) {
    const [question = [], answer = []] = content.map(listFilledBlocks);
    return { kind: 'twoSided', question, answer };
  }
  const answer = [createPlainParagraph(content.slice(clozeRun.startIndex, clozeRun.endIndex))];
  return { kind: 'cloze', blocks: listClozeBlocks(source, clozeRun), answer };
}

/** Returns the nodes before, in and after the answer, or null if `paragraph` does not hold it. */
export function splitAtCloze({
  content = [],
}: DocumentNode): Record<'before' | 'answer' | 'after', DocumentNode[]> | null {
  const [run] = findHighlightRuns(content);
  if (!run) return null;
  return {
    before: content.slice(0, run.startIndex),
    answer: content.slice(run.startIndex, run.endIndex),
    after: content.slice(run.endIndex),
  };
}

/** In a cloze, `placeholder` replaces the answer. */
export function getQuestionDocument(content: FlashcardContent, placeholder: string): NoteDocument {
  if (content.kind === 'twoSided') return createDocument(content.question);
  const placeholderNode: DocumentNode = { type: 'text', text: placeholder, marks: [CLOZE_MARK] };
  return createDocument(
    content.blocks.map((block) => {
      const parts = splitAtCloze(block);
      return parts
        ? { ...block, content: [...parts.before, placeholderNode, ...parts.after] }
        : block;
    }),
  );
}

/** Returns the question together with its answer. */
export function getRevealedDocument(content: FlashcardContent): NoteDocument {
  if (content.kind === 'cloze') return createDocument(content.blocks);
  return createDocument([...content.question, { type: 'horizontalRule' }, ...content.answer]);
}

export function containsAnswer(text: string, { answer }: FlashcardContent): boolean {
  const answerText = foldText(getPlainText(createDocument(answer))).trim();
  return answerText !== '' && foldText(text).includes(answerText);
}

/** Returns the search that scrolls `body` to the flashcard: a cloze's answer or a question. */
export function getFindTarget(
  body: NoteDocument,
  source: FlashcardSource,
): { findText: string; findOffset: number } {
  const { node, ancestors, clozeRun } = source;
  const [block = node] = ancestors;
  const { content = [] } = node;
  const getText = (nodes: DocumentNode[]): string => getPlainText({ ...node, content: nodes });
  const [findText = ''] = getText(content.slice(clozeRun?.startIndex, clozeRun?.endIndex))
    .trim()
    .split('\n');
  const earlierText = getPlainText(
    createDocument(body.content.slice(0, body.content.indexOf(block))),
  );
  const findOffset =
    earlierText.length +
    getPlainText(block).indexOf(getPlainText(node)) +
    getText(content.slice(0, clozeRun?.startIndex ?? 0)).length;
  return { findText, findOffset };
}
