import { getPlainText, splitWords } from '../document/documentText';
import type { NoteDocument } from '../document/noteDocument';

export const MAX_VERSION_COUNT = 50;
export const VERSION_INTERVAL_MS = 5 * 60 * 1000;

/** Retyping the first characters of a line is a correction, which must not fill the history. */
const MIN_CLEARED_LINE_LENGTH = 10;
/** This many words count as a paragraph, also when they are part of longer ones. */
const PARAGRAPH_WORD_COUNT = 20;

export interface NoteVersion {
  id: number;
  savedAt: Date;
  preview: string;
  wordCount: number;
}

/** Returns the text of the blocks in `body` that are not the same objects as blocks in `otherBody`. */
function getUnsharedText(body: NoteDocument, otherBody: NoteDocument): string {
  const otherBlocks = new Set(otherBody.content);
  return getPlainText({
    ...body,
    content: body.content.filter((block) => !otherBlocks.has(block)),
  });
}

/** Returns the lines of `body` that `otherBody` lacks. It reads only the blocks that differ. */
function listUnsharedLines(body: NoteDocument, otherBody: NoteDocument): string[] {
  const otherLines = new Set(getUnsharedText(otherBody, body).split('\n'));
  return getUnsharedText(body, otherBody)
    .split('\n')
    .filter((line) => !otherLines.has(line));
}

/** Returns whether the text of `nextBody` is that of `previousBody` with at most one range deleted. */
export function isDeletionOnly(previousBody: NoteDocument, nextBody: NoteDocument): boolean {
  const previousText = getUnsharedText(previousBody, nextBody);
  const nextText = getUnsharedText(nextBody, previousBody);
  let prefixLength = 0;
  while (prefixLength < nextText.length && previousText[prefixLength] === nextText[prefixLength]) {
    prefixLength += 1;
  }
  return previousText.slice(prefixLength).endsWith(nextText.slice(prefixLength));
}

/**
 * Returns the lines (paragraphs, list items and table rows) that `nextBody` deletes or overwrites.
 * It compares words, so that moving, splitting, joining or formatting a line removes nothing.
 */
function listRemovedLines(previousBody: NoteDocument, nextBody: NoteDocument): string[] {
  const nextText = listUnsharedLines(nextBody, previousBody).join('\n');
  const previousLines = listUnsharedLines(previousBody, nextBody);
  if (nextText.includes(previousLines.join(''))) return [];

  const nextWords = new Set(splitWords(nextText));
  const countMissingWords = (text: string): number =>
    splitWords(text).filter((word) => !nextWords.has(word)).length;
  if (countMissingWords(previousLines.join('\n')) >= PARAGRAPH_WORD_COUNT) return previousLines;

  const isBlockDeleted = nextBody.content.length < previousBody.content.length;
  return previousLines.filter((line) => {
    const wordCount = splitWords(line).length;
    const isShort = wordCount === 1 || line.length < MIN_CLEARED_LINE_LENGTH;
    return countMissingWords(line) > wordCount / 2 && (isBlockDeleted || !isShort);
  });
}

/** Returns whether `nextBody` removes a paragraph or more of `previousBody` that `versionedBody` lacks. */
export function isUnversionedParagraphRemoved({
  previousBody,
  nextBody,
  versionedBody,
}: Record<'previousBody' | 'nextBody' | 'versionedBody', NoteDocument>): boolean {
  if (previousBody === versionedBody) return false;
  const removedLines = listRemovedLines(previousBody, nextBody);
  if (removedLines.length === 0) return false;
  const unversionedLines = new Set(listUnsharedLines(previousBody, versionedBody));
  return removedLines.some((line) => unversionedLines.has(line));
}
