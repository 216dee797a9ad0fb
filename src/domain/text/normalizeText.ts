/** The accent of "é" after NFD normalization. */
const COMBINING_MARK_PATTERN = /[\u0300-\u036f]/g;
/** Whitespace other than one space, so that clean text is not copied. */
const WHITESPACE_PATTERN = /\s{2,}|[^\S ]/g;

/** Returns `text` in lower case without accents, for comparisons: "Café" becomes "cafe". */
export function foldText(text: string): string {
  return text.normalize('NFD').replace(COMBINING_MARK_PATTERN, '').toLowerCase();
}

export function collapseWhitespace(text: string): string {
  return text.replace(WHITESPACE_PATTERN, ' ').trim();
}
