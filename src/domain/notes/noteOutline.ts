import { getPlainText } from '../document/documentText';
import { getHeadingLevel } from '../document/nodeAttributes';
import type { NoteDocument } from '../document/noteDocument';
import { collapseWhitespace } from '../text/normalizeText';

interface OutlineEntry {
  blockIndex: number;
  text: string;
  /** 0 for the largest headings that the note uses. */
  depth: number;
}

export function buildNoteOutline(body: NoteDocument): OutlineEntry[] {
  const headings = body.content.flatMap((block, blockIndex) => {
    const text = block.type === 'heading' && collapseWhitespace(getPlainText(block));
    return text ? { blockIndex, text, level: getHeadingLevel(block) } : [];
  });
  const levels = [...new Set(headings.map(({ level }) => level))].sort();
  return headings.map(({ level, ...entry }) => ({ ...entry, depth: levels.indexOf(level) }));
}
