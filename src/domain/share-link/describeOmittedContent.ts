import { findNodes } from '../document/documentContent';
import type { NoteDocument } from '../document/noteDocument';
import { formatCount, formatList } from '../text/formatText';

/** Describes the content that a link omits, as in "2 pictures and your Pad", or null if it is complete. */
export function describeOmittedContent(body: NoteDocument, hasDrawing: boolean): string | null {
  const imageCount = findNodes(body, ({ type }) => type === 'image').length;
  const attachmentCount = findNodes(body, ({ type }) => type === 'attachment').length;
  const parts = [
    imageCount > 0 && formatCount(imageCount, 'picture'),
    attachmentCount > 0 && formatCount(attachmentCount, 'PDF'),
    hasDrawing && 'your Pad',
  ].filter((part) => part !== false);
  return parts.length > 0 ? formatList(parts) : null;
}
