import { foldText } from '../../text/normalizeText';

/** A run of letters or a run of digits: "TD" and "2" in "TD2". */
export const WORD_PATTERN = /[\p{L}\p{M}\p{Nl}]+|\d+/gu;
const ENTRY_SEPARATOR_PATTERN = /[,\n]/;

/** Returns the words of `text` in lower case without accents. */
export function splitWords(text: string): string[] {
  return foldText(text).match(WORD_PATTERN) ?? [];
}

export interface PhraseMatch<Value> {
  value: Value;
  startIndex: number;
  /** Exclusive. */
  endIndex: number;
}

interface PhraseEntry<Value> {
  words: string[];
  value: Value;
}

interface PhraseIndex<Value> {
  /** By first word, longest first. */
  phrases: Map<string, PhraseEntry<Value>[]>;
  compounds: { pattern: RegExp; value: Value }[];
}

function matchPhrase<Value>(
  phrases: readonly PhraseEntry<Value>[],
  words: readonly string[],
  startIndex: number,
): PhraseMatch<Value> | null {
  const phrase = phrases.find((entry) =>
    entry.words.every((word, offset) => word === words[startIndex + offset]),
  );
  if (!phrase) return null;
  return { value: phrase.value, startIndex, endIndex: startIndex + phrase.words.length };
}

/**
 * Maps phrases to values. A list separates its phrases by commas or line breaks, and ignores case,
 * accents and punctuation. In a one-word entry `*` stands for the rest of a compound: "*klausur".
 */
export class Vocabulary<Value> {
  private readonly lists: readonly (readonly [Value, string])[];
  /** Built lazily to reduce launch time. */
  private index: PhraseIndex<Value> | undefined;

  constructor(lists: readonly (readonly [Value, string])[]) {
    this.lists = lists;
  }

  /** Returns the longest phrase that starts at `words[startIndex]`. */
  matchAt(words: readonly string[], startIndex: number): PhraseMatch<Value> | null {
    const firstWord = words[startIndex];
    if (firstWord === undefined) return null;
    this.index ??= this.buildIndex();
    const phrases = this.index.phrases.get(firstWord);
    const phraseMatch = phrases ? matchPhrase(phrases, words, startIndex) : null;
    if (phraseMatch || this.index.compounds.length === 0) return phraseMatch;
    const compound = this.index.compounds.find(({ pattern }) => pattern.test(firstWord));
    return compound ? { value: compound.value, startIndex, endIndex: startIndex + 1 } : null;
  }

  /** Returns the phrases in `words`, in order and without overlap. */
  findMatches(words: readonly string[]): PhraseMatch<Value>[] {
    const matches: PhraseMatch<Value>[] = [];
    let wordIndex = 0;
    while (wordIndex < words.length) {
      const match = this.matchAt(words, wordIndex);
      if (match) matches.push(match);
      wordIndex = match?.endIndex ?? wordIndex + 1;
    }
    return matches;
  }

  hasMatch(words: readonly string[]): boolean {
    return words.some((_, index) => this.matchAt(words, index) !== null);
  }

  /** Returns the value of the phrase that consists of exactly `words`. */
  getValue(words: readonly string[]): Value | null {
    const match = this.matchAt(words, 0);
    return match?.endIndex === words.length ? match.value : null;
  }

  private buildIndex(): PhraseIndex<Value> {
    const index: PhraseIndex<Value> = { phrases: new Map(), compounds: [] };
    for (const [value, list] of this.lists) {
      const entries = foldText(list)
        .split(ENTRY_SEPARATOR_PATTERN)
        .map((entry) => entry.trim());
      const compounds = entries.filter((entry) => entry.includes('*'));
      if (compounds.length > 0) {
        const sources = compounds.map((entry) => `^${entry}$`.replace('^*', '').replace('*$', ''));
        index.compounds.push({ pattern: new RegExp(sources.join('|')), value });
      }
      for (const words of entries.filter((entry) => !entry.includes('*')).map(splitWords)) {
        const [firstWord] = words;
        if (firstWord === undefined) continue;
        const phrases = [...(index.phrases.get(firstWord) ?? []), { words, value }];
        index.phrases.set(
          firstWord,
          phrases.sort((left, right) => right.words.length - left.words.length),
        );
      }
    }
    return index;
  }
}

export function createWordList(list: string): Vocabulary<true> {
  return new Vocabulary([[true, list]]);
}
