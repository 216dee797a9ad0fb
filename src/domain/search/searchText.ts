/** "é" */
const NON_ASCII_PATTERN = /[\u0080-\uffff]/;

/** The characters that Unicode does not decompose, with what a student types for them. */
const TYPED_EQUIVALENTS: Record<string, string> = {
  ...{ '‘': "'", '’': "'", ʼ: "'", '“': '"', '”': '"', '‐': '-', '–': '-', '−': '-', '⁄': '/' },
  ...{ ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', ł: 'l', đ: 'd', ı: 'i', ς: 'σ' },
  // Arabic alef wasla and alef maksura, and Persian yeh and keheh.
  ...{ '\u0671': '\u0627', '\u0649': '\u064a', '\u06cc': '\u064a', '\u06a9': '\u0643' },
};

const IGNORED_RANGES = {
  accents: '\\u0300-\\u036f',
  hebrewPoints: '\\u0591-\\u05bd\\u05bf\\u05c1\\u05c2\\u05c4\\u05c5\\u05c7',
  arabicVowelsAndTatweel: '\\u0610-\\u061a\\u0640\\u064b-\\u065f\\u0670\\u06d6-\\u06ed',
  invisibleFormatting: '\\u00ad\\u061c\\u200b-\\u200f\\u202a-\\u202e\\u2060-\\u2069\\ufeff',
  variationSelectors: '\\ufe00-\\ufe0f',
};

const REPLACED_CHARACTER_PATTERN = new RegExp(
  `[${[...Object.values(IGNORED_RANGES), ...Object.keys(TYPED_EQUIVALENTS)].join('')}]`,
  'g',
);

/**
 * The characters that the full-text index cannot split into words, as the content of a character
 * class. Code unit ranges are several times faster than Unicode property escapes on Hermes.
 */
export const UNSEGMENTED_RANGES = Object.values({
  thaiLaoMyanmarKhmer: '\\u0e00-\\u0eff\\u1000-\\u109f\\u1780-\\u17ff',
  decomposedKorean: '\\u1100-\\u11ff',
  japaneseAndChinese: '\\u3005-\\u3007\\u3040-\\u9fff',
  // SQLite's Unicode 6.1 tables treat any later symbol as a letter.
  symbols: '\\u20ba-\\u20cf\\u2300-\\u2bff',
  emojiAndPrivateUse: '\\ud800-\\uf8ff',
}).join('');

/** "細胞の" in "細胞のDNA". */
const UNSEGMENTED_RUN_PATTERN = new RegExp(`[${UNSEGMENTED_RANGES}]+`, 'g');

export interface TextRange {
  start: number;
  end: number;
}

/**
 * Returns `text` as Search and Find compare it: "CO₂ ﬁrm’s Café" becomes "co2 firm's cafe". Each
 * character is converted independently, and line breaks are kept. The index stores the result, so a
 * change here needs a migration that reindexes.
 */
export function normalizeSearchText(text: string): string {
  if (!NON_ASCII_PATTERN.test(text)) return text.toLowerCase();
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(REPLACED_CHARACTER_PATTERN, (character) => TYPED_EQUIVALENTS[character] ?? '');
}

/** Normalizes `text` for a full-text index, with spaces that make "dna" in "細胞のDNA" a word. */
export function buildIndexText(text: string): string {
  return normalizeSearchText(text).replace(UNSEGMENTED_RUN_PATTERN, ' $& ');
}

/** On Android, each call of `normalize` crosses into Java. */
const normalizedLengthCache = new Map<string, number>();

function getNormalizedLength(character: string): number {
  if (character < '\u0080') return 1;
  const length = normalizedLengthCache.get(character) ?? normalizeSearchText(character).length;
  normalizedLengthCache.set(character, length);
  return length;
}

/** Maps each index of the normalized `text` to an index of `text`. */
function getSourceIndexes(text: string): number[] {
  const sourceIndexes: number[] = [];
  let sourceIndex = 0;
  for (const character of text) {
    const length = getNormalizedLength(character);
    for (let count = 0; count < length; count += 1) sourceIndexes.push(sourceIndex);
    sourceIndex += character.length;
  }
  return sourceIndexes;
}

/** Converts non-empty `ranges` of the normalized `text` to ranges of whole characters of `text`. */
export function toSourceRanges(text: string, ranges: TextRange[]): TextRange[] {
  if (ranges.length === 0 || !NON_ASCII_PATTERN.test(text)) return ranges;
  const sourceIndexes = getSourceIndexes(text);
  return ranges.map(({ start, end }) => {
    let nextIndex = end;
    while (nextIndex < sourceIndexes.length && sourceIndexes[nextIndex] === sourceIndexes[end - 1])
      nextIndex += 1;
    return { start: sourceIndexes[start] ?? 0, end: sourceIndexes[nextIndex] ?? text.length };
  });
}

/** `query` is normalized and not empty. The ranges are those of `text` as it is written. */
export function findOccurrences(text: string, query: string): TextRange[] {
  const normalizedText = normalizeSearchText(text);
  const ranges: TextRange[] = [];
  let start = normalizedText.indexOf(query);
  while (start >= 0) {
    ranges.push({ start, end: start + query.length });
    start = normalizedText.indexOf(query, start + query.length);
  }
  return toSourceRanges(text, ranges);
}
