import { convertBlockTokens } from './convertBlockTokens';
import { normalizeMarkdown } from './normalizeMarkdown';
import { type ParseOptions, tokenizeMarkdown } from './tokenizeMarkdown';
import { createDocument } from '../documentContent';
import { assertTextSize } from '../inputLimits';
import type { NoteDocument } from '../noteDocument';

/** Throws a `UserFacingError` if `markdown` exceeds the size or nesting limit. */
export function parseMarkdown(markdown: string, options: ParseOptions = {}): NoteDocument {
  assertTextSize(markdown);
  return createDocument(convertBlockTokens(tokenizeMarkdown(normalizeMarkdown(markdown), options)));
}
