import { createDocument, findNodes } from '../documentContent';
import { parseMarkdown } from '../markdown/parseMarkdown';
import { serializeMarkdown } from '../markdown/serializeMarkdown';
import type { DocumentNode } from '../noteDocument';

/** The "\::" that `serializeMarkdown` writes for the text "question :: answer". */
const ESCAPED_SEPARATOR_PATTERN = /(?<=\s)\\::(?=\s)/g;

/** Applies Markdown's rule for "question :: answer" lines to a block of formatted text. */
export function convertPastedFlashcards(block: DocumentNode): DocumentNode[] {
  const markdown = serializeMarkdown(createDocument([block]));
  const body = parseMarkdown(markdown.replace(ESCAPED_SEPARATOR_PATTERN, '::'), {
    isSerialized: true,
  });
  const hasFlashcard = findNodes(body, ({ type }) => type === 'flashcard').length > 0;
  return hasFlashcard ? body.content : [block];
}
