import { MONTH_SOURCE, PLURAL_NOUN_SOURCE, WEEKDAY_SOURCE } from './datePatterns';
import type { QuickAddSpan } from './quickAddResult';
import { createRange, extendRangeStart, maskMatches, maskRange, type TextRange } from './textRange';
import type { Module } from '../modules/module';
import { foldText } from '../text/normalizeText';

/** A run of letters or of digits, so that "LAW204", "law 204" and "Law-204" give equal tokens. */
const TOKEN_PATTERN = /[\p{L}\p{M}]+|\d+/gu;
/** "for " in "essay for law204", or "#" in "#law204". */
const CODE_PREFIX_PATTERN = /(?:\bfor\s+|[#@])$/i;
const KEYWORD_PATTERN = /^\p{L}{3,}$/u;
/** A short word that is part of a topic: "Boyle’s law", "law of demand", "art 10". */
const TOPIC_WORD_PATTERN = /(?<=\w['’]s\s+)[a-z]{3}s?\b|\b[a-z]{3}s?(?=\s+(?:of\b|\d)|\d)/gi;
const PLURAL_AFTER_DATE_PATTERN = new RegExp(
  `(?<=${MONTH_SOURCE}\\s+\\d{1,2}\\s+)(?!${WEEKDAY_SOURCE}\\b)${PLURAL_NOUN_SOURCE}`,
  'gi',
);
/** Words of module titles that a to-do also uses in their general sense. */
const GENERIC_WORDS = new Set(
  `academic advanced analysis and case data design essay final for from group intro introduction into its lab new set the
   literature method paper practical practice presentation problem project question reading report
   research review seminar skill study theory topic tutorial with work writing year`.split(/\s+/),
);

interface ModuleMatch {
  moduleId: string;
  span: QuickAddSpan;
}

interface Token extends TextRange {
  value: string;
}

function tokenizeText(text: string): Token[] {
  return Array.from(text.matchAll(TOKEN_PATTERN), (match) => ({
    ...createRange(match.index, match[0]),
    value: foldText(match[0]),
  }));
}

function findPhrase(tokens: readonly Token[], phrase: string): TextRange | null {
  const values = tokenizeText(phrase).map(({ value }) => value);
  if (values.length === 0) return null;

  const firstIndex = tokens.findIndex((_, index) =>
    values.every((value, offset) => tokens[index + offset]?.value === value),
  );
  const firstToken = tokens[firstIndex];
  const lastToken = tokens[firstIndex + values.length - 1];
  if (!firstToken || !lastToken) return null;
  return { startIndex: firstToken.startIndex, endIndex: lastToken.endIndex };
}

/** Finds a module by its code or, failing that, by the longest title that `text` contains. */
export function findNamedModule(text: string, modules: readonly Module[]): ModuleMatch | null {
  const tokens = tokenizeText(text);

  for (const key of ['code', 'title'] as const) {
    const candidates = modules
      .map((module) => ({ moduleId: module.id, phrase: module[key] ?? '' }))
      .sort((first, second) => second.phrase.length - first.phrase.length);

    for (const { moduleId, phrase } of candidates) {
      const range = findPhrase(tokens, phrase);
      if (!range) continue;
      const isPartOfTitle = key === 'title';
      const spanRange = isPartOfTitle ? range : extendRangeStart(text, range, CODE_PREFIX_PATTERN);
      return { moduleId, span: { ...spanRange, field: 'module', isPartOfTitle } };
    }
  }
  return null;
}

/** Returns the singular of a token that can identify a module, so that "stats" matches "STAT210". */
function toKeyword({ value }: Token): string | null {
  const singular = value.replace(/s$/, '');
  return KEYWORD_PATTERN.test(singular) && !GENERIC_WORDS.has(singular) ? singular : null;
}

function listKeywords({ code, title }: Module): string[] {
  return tokenizeText(`${code ?? ''} ${title}`).flatMap((token) => toKeyword(token) ?? []);
}

/** Masks "databases" in "quiz 3 feb 26 databases" if it names a module, so that 26 is not its count. */
export function maskPluralKeywords(text: string, modules: readonly Module[]): string {
  const keywords = new Set(modules.flatMap(listKeywords));
  return Array.from(text.matchAll(PLURAL_AFTER_DATE_PATTERN))
    .filter(([word]) => keywords.has(foldText(word).slice(0, -1)))
    .map((match) => createRange(match.index, match[0]))
    .reduce(maskRange, text);
}

/** Finds the first word of `text` that is in the title or code of exactly one module. */
export function findModuleByKeyword(text: string, modules: readonly Module[]): ModuleMatch | null {
  const candidates = modules.map((module) => ({
    moduleId: module.id,
    keywords: listKeywords(module),
  }));

  for (const token of tokenizeText(maskMatches(text, TOPIC_WORD_PATTERN))) {
    const keyword = toKeyword(token);
    if (keyword === null) continue;
    const [match, otherMatch] = candidates.filter(({ keywords }) => keywords.includes(keyword));
    if (!match || otherMatch) continue;
    const { startIndex, endIndex } = token;
    return {
      moduleId: match.moduleId,
      span: { startIndex, endIndex, field: 'module', isPartOfTitle: true },
    };
  }
  return null;
}
