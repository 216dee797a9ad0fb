import { getPlainText } from '../document/documentText';
import type { DocumentNode, NoteDocument } from '../document/noteDocument';
import { collapseWhitespace } from '../text/normalizeText';

function listLines(node: DocumentNode): string[] {
  return getPlainText(node).split('\n').map(collapseWhitespace).filter(Boolean);
}

/**
 * Returns the blocks of `linkedBody` to add to `body`. If `body` has most of its lines, the link was
 * added before, so only the blocks with other text are new. Ticks and formatting are ignored.
 */
export function listNewBlocks(body: NoteDocument, linkedBody: NoteDocument): DocumentNode[] {
  const existingLines = new Set(listLines(body));
  const isNewLine = (line: string): boolean => !existingLines.has(line);
  const newBlocks = linkedBody.content.filter((block) => listLines(block).some(isNewLine));
  // Two students' notes of one class often have the same headings.
  const lines = linkedBody.content.filter(({ type }) => type !== 'heading').flatMap(listLines);
  const wasAdded = newBlocks.length === 0 || lines.filter(isNewLine).length < lines.length / 2;
  return wasAdded ? newBlocks : linkedBody.content;
}
