import { UserFacingError } from '../UserFacingError';

export const MAX_TEXT_BYTE_COUNT = 500 * 1024;
export const MAX_NESTING_DEPTH = 50;

/** Throws a `UserFacingError` if the UTF-8 form of `text` exceeds `MAX_TEXT_BYTE_COUNT`. */
export function assertTextSize(text: string): void {
  // UTF-8 needs at least one byte for each code unit, so very long text is refused unencoded.
  const isWithinLimit =
    text.length <= MAX_TEXT_BYTE_COUNT &&
    new TextEncoder().encode(text).length <= MAX_TEXT_BYTE_COUNT;
  if (isWithinLimit) return;
  throw new UserFacingError(`text exceeds ${MAX_TEXT_BYTE_COUNT} bytes`, {
    userMessage: 'That text is over 500 KB, so nothing was added. Add it in smaller parts.',
  });
}

/** `depth` counts enclosing lists and quotes. */
export function assertNestingDepth(depth: number): void {
  if (depth <= MAX_NESTING_DEPTH) return;
  throw new UserFacingError(`depth must be at most ${MAX_NESTING_DEPTH}, received ${depth}`, {
    userMessage: `That text has lists or quotes more than ${MAX_NESTING_DEPTH} levels deep, so nothing was added.`,
  });
}
