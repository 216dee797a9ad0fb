/** The first half of a surrogate pair, left at the end of a truncated string. */
const TRAILING_SURROGATE_PATTERN = /[\ud800-\udbff]$/;
/** The last word, which truncation may have split, and the separators before it: " · dem". */
const LAST_WORD_PATTERN = /[\s·.,;:]*\s\S{0,30}$/;

/** Returns the whole words in the first `maxLength` characters, with an ellipsis if any are omitted. */
export function truncateText(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  const prefixLength = text[maxLength] === ' ' ? maxLength + 1 : maxLength;
  const prefix = text.slice(0, prefixLength).replace(TRAILING_SURROGATE_PATTERN, '');
  return `${prefix.replace(LAST_WORD_PATTERN, '')}…`;
}
