import { defineQuery } from '@/database/defineQuery';
import { listIndexedWords } from '@/database/noteSearch';
import { normalizeSearchText } from '@/domain/search/searchText';
import { findCloseSpellings } from '@/domain/search/spelling';

import type { AppContext } from '../AppContext';
import { searchNotes, type SearchRequest, noteSearchQuery } from './searchNotes';

const MAX_SUGGESTION_COUNT = 3;
const MAX_WORD_COUNT = 4;

/** Returns variants of `query`, each with one word respelled, that match at least one note. */
export async function suggestQueries(
  context: AppContext,
  { query, moduleId }: SearchRequest,
): Promise<string[]> {
  const words = normalizeSearchText(query).split(/\s+/).filter(Boolean);
  if (words.length > MAX_WORD_COUNT) return [];

  const suggestions: string[] = [];
  for (const [index, word] of words.entries()) {
    // A misspelling rarely affects the first letter, and this keeps the vocabulary small.
    const vocabulary = await listIndexedWords(context.database, word.charAt(0));
    for (const spelling of findCloseSpellings(word, vocabulary).slice(0, MAX_SUGGESTION_COUNT)) {
      const suggestion = words
        .map((otherWord, otherIndex) => (otherIndex === index ? spelling : otherWord))
        .join(' ');
      const results = await searchNotes(context, { query: suggestion, moduleId, limit: 1 });
      if (results.length > 0) suggestions.push(suggestion.normalize('NFC'));
    }
  }
  return suggestions.slice(0, MAX_SUGGESTION_COUNT);
}

export const searchSuggestionsQuery = defineQuery(noteSearchQuery.tables, suggestQueries);
