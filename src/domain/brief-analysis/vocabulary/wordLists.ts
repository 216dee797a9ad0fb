/** Splits a comma-separated list, which may span lines. */
export function parseWordList(list: string): string[] {
  return list.split(',').map((entry) => entry.trim());
}

/** Returns a regular expression source for the literal entries of `list`. A space also matches a hyphen. */
export function toAlternation(list: string): string {
  const entries = parseWordList(list)
    .sort((first, second) => second.length - first.length)
    .map((entry) => entry.replaceAll(' ', '[ -]'));
  return `(?:${entries.join('|')})`;
}

/** Matches a text that contains an entry of `list` as whole words. */
export function createPhrasePattern(list: string): RegExp {
  return new RegExp(`\\b${toAlternation(list)}\\b`, 'i');
}

/** Matches a text that starts with an entry of `list`. */
export function createPrefixPattern(list: string): RegExp {
  return new RegExp(`^${toAlternation(list)}\\b`, 'i');
}

export const FUNCTION_WORDS = new Set(
  parseWordList(`a, an, the, and, or, but, of, to, in, on, at, by, for, from, with, into, about, as,
    is, are, was, were, be, been, it, its, this, that, these, those, you, your, their, our, we, i,
    my, if, which, what, how, why, when, where, who, will, ll, would, should, must, can, may, do, does,
    has, have, each, any, all, some, than, then, so, not, between, using, whether`),
);
