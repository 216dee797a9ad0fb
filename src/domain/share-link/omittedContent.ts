import * as z from 'zod/mini';

import { findNodes } from '../document/documentContent';
import type { NoteDocument } from '../document/noteDocument';
import { formatCount, formatList } from '../text/formatText';

export const omittedContentSchema = z.object({
  imageCount: z.int(),
  attachmentCount: z.int(),
  hasDrawing: z.boolean(),
});

/** What a note has that its link cannot hold. */
export type OmittedContent = z.infer<typeof omittedContentSchema>;

/** Returns `undefined` if a link holds the whole note. */
export function findOmittedContent(
  body: NoteDocument,
  hasDrawing: boolean,
): OmittedContent | undefined {
  const imageCount = findNodes(body, ({ type }) => type === 'image').length;
  const attachmentCount = findNodes(body, ({ type }) => type === 'attachment').length;
  const isComplete = imageCount + attachmentCount === 0 && !hasDrawing;
  return isComplete ? undefined : { imageCount, attachmentCount, hasDrawing };
}

/** Returns, for example, "2 pictures and your Pad". */
export function describeOmittedContent(
  { imageCount, attachmentCount, hasDrawing }: OmittedContent,
  drawingLabel: string,
): string {
  const parts = [
    imageCount > 0 && formatCount(imageCount, 'picture'),
    attachmentCount > 0 && formatCount(attachmentCount, 'PDF'),
    hasDrawing && drawingLabel,
  ];
  return formatList(parts.filter((part) => part !== false));
}

export function formatRecipientNotice(omittedContent: OmittedContent): string {
  return `This link leaves out ${describeOmittedContent(omittedContent, 'a drawing')}. Ask the sender if you need the rest.`;
}
