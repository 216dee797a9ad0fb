import { sumValues } from '../collections';
import { getPlainText } from '../document/documentText';
import type { DocumentNode, NoteDocument } from '../document/noteDocument';

export const MAX_VERSION_COUNT = 50;
export const VERSION_INTERVAL_MS = 5 * 60 * 1000;

/** Correcting the first few words of a new note must not fill its history. */
const MIN_REMOVED_LENGTH = 30;

export interface NoteVersion {
  id: number;
  savedAt: Date;
  preview: string;
  wordCount: number;
}

function getTextLength(node: DocumentNode): number {
  return node.text?.length ?? sumValues((node.content ?? []).map(getTextLength));
}

/** Returns the text of the blocks in `body` that are not the same objects as blocks in `otherBody`. */
function getUnsharedText(body: NoteDocument, otherBody: NoteDocument): string {
  const otherBlocks = new Set(otherBody.content);
  return getPlainText({
    ...body,
    content: body.content.filter((block) => !otherBlocks.has(block)),
  });
}

/** Returns the length of `previousText` without the prefix and suffix that `nextText` has too. */
function getRemovedLength(previousText: string, nextText: string): number {
  const maxCommonLength = Math.min(previousText.length, nextText.length);
  let prefixLength = 0;
  while (prefixLength < maxCommonLength && previousText[prefixLength] === nextText[prefixLength]) {
    prefixLength += 1;
  }
  let suffixLength = 0;
  while (
    prefixLength + suffixLength < maxCommonLength &&
    previousText.at(-suffixLength - 1) === nextText.at(-suffixLength - 1)
  ) {
    suffixLength += 1;
  }
  return previousText.length - prefixLength - suffixLength;
}

/** Returns whether `nextBody` deletes or replaces more than half of the text of `previousBody`. */
export function isMostTextRemoved(previousBody: NoteDocument, nextBody: NoteDocument): boolean {
  const removedLength = getRemovedLength(
    getUnsharedText(previousBody, nextBody),
    getUnsharedText(nextBody, previousBody),
  );
  return removedLength >= MIN_REMOVED_LENGTH && removedLength > getTextLength(previousBody) / 2;
}
