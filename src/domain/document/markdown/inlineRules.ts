import type { StateInline } from 'markdown-it';

type InlineRule = (state: StateInline, isSilent: boolean) => boolean;

/** Matches the sticky `pattern` at the current position, within the range being tokenized. */
export function matchAt(
  pattern: RegExp,
  { src, pos, posMax }: StateInline,
): RegExpExecArray | null {
  pattern.lastIndex = pos;
  const match = pattern.exec(src);
  return pattern.lastIndex <= posMax ? match : null;
}

/**
 * Creates a markdown-it inline rule that reads a match of the sticky `pattern` as plain text.
 * `getText` returns null to leave the match to later rules.
 */
export function createTextRule(
  pattern: RegExp,
  getText: (match: RegExpExecArray, state: StateInline) => string | null = ([source]) => source,
): InlineRule {
  return (state, isSilent) => {
    const match = matchAt(pattern, state);
    const text = match && getText(match, state);
    if (!match || text === null) return false;
    if (!isSilent) state.pending += text;
    state.pos += match[0].length;
    return true;
  };
}
