import escapeHtml from 'escape-html';

import { type FlashcardContent, splitAtCloze } from './flashcardContent';
import { type Computation, mapInSteps } from '../computation';
import { getPlainText } from '../document/documentText';
import { wrapInMarks } from '../document/html/renderTextHtml';
import { formatImageLabel } from '../document/markdown/linkDestinations';
import type { DocumentNode, NodeType } from '../document/noteDocument';

/** https://docs.ankiweb.net/importing/text-files.html#file-headers */
const FILE_HEADERS = [
  '#separator:tab',
  '#html:true',
  '#guid column:1',
  '#notetype column:2',
  '#deck column:3',
  '#tags column:6',
];

const LIST_TAGS: Partial<Record<NodeType, string>> = {
  bulletList: 'ul',
  orderedList: 'ol',
  listItem: 'li',
};

/** The characters of Anki's "{{c1::answer::hint}}", "[sound:a.mp3]" and "[latex]". */
const ANKI_SYNTAX_PATTERN = /[{}[:]/g;
/** A space separates tags, and "::" nests them. */
const TAG_SEPARATOR_PATTERN = /[\s,:]+/g;

interface ExportedFlashcard {
  /** Anki updates a note with this id instead of adding it again. */
  id: string;
  content: FlashcardContent;
  tags: string[];
}

function escapeField(text: string): string {
  return escapeHtml(text).replace(
    ANKI_SYNTAX_PATTERN,
    (character) => `&#${character.charCodeAt(0)};`,
  );
}

/** MathJax reads no "\(" that an element interrupts. */
function renderText(text: string): string {
  return escapeField(text).replaceAll('\\', '<span>\\</span>');
}

function renderNode(node: DocumentNode): string {
  switch (node.type) {
    case 'text':
      return wrapInMarks(renderText(getPlainText(node)), node);
    case 'hardBreak':
      return '<br>';
    case 'inlineMath':
      return `\\(${escapeField(getPlainText(node))}\\)`;
    case 'blockMath':
      return `\\[${escapeField(getPlainText(node))}\\]`;
    case 'image':
      return `<div>${renderText(formatImageLabel(getPlainText(node)))}</div>`;
    default: {
      const tag = LIST_TAGS[node.type] ?? 'div';
      return `<${tag}>${renderNodes(node.content ?? [])}</${tag}>`;
    }
  }
}

function renderNodes(nodes: readonly DocumentNode[]): string {
  return nodes.map(renderNode).join('');
}

function renderClozeBlock(block: DocumentNode): string {
  const parts = splitAtCloze(block);
  if (!parts) return renderNode(block);
  const { before, answer, after } = parts;
  return `<div>${renderNodes(before)}{{c1::${renderNodes(answer)}}}${renderNodes(after)}</div>`;
}

function listColumns({ id, content, tags }: ExportedFlashcard, deckName: string): string[] {
  const tagList = tags.map((tag) => tag.replace(TAG_SEPARATOR_PATTERN, '_')).join(' ');
  return content.kind === 'cloze'
    ? [id, 'Cloze', deckName, content.blocks.map(renderClozeBlock).join(''), '', tagList]
    : [id, 'Basic', deckName, renderNodes(content.question), renderNodes(content.answer), tagList];
}

function quoteColumn(text: string): string {
  return `"${text.replaceAll('"', '""')}"`;
}

/** A text file cannot hold an image, so each becomes its label. */
export function* serializeAnkiFile(
  flashcards: readonly ExportedFlashcard[],
  deckName: string,
): Computation<string> {
  const rows = yield* mapInSteps(flashcards, (flashcard) =>
    listColumns(flashcard, deckName).map(quoteColumn).join('\t'),
  );
  return `${[...FILE_HEADERS, ...rows].join('\n')}\n`;
}
