/**
 * Returns the matches of `pattern`, which must be global and must not match an empty string.
 * `matchAll` copies its pattern on every call, which costs more than matching a short text.
 */
export function listPatternMatches(text: string, pattern: RegExp): RegExpExecArray[] {
  const matches: RegExpExecArray[] = [];
  for (let match = pattern.exec(text); match; match = pattern.exec(text)) matches.push(match);
  return matches;
}
