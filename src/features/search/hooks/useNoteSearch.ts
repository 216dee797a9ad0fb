import { useState } from 'react';

import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import {
  type NoteSearchResult,
  RESULT_PAGE_SIZE,
  noteSearchQuery,
} from '@/use-cases/search/searchNotes';
import { searchSuggestionsQuery } from '@/use-cases/search/suggestQueries';

/** Close spellings are offered up to this many results. */
const MAX_RESULT_COUNT_FOR_SUGGESTIONS = 2;

interface NoteSearch {
  results: NoteSearchResult[] | undefined;
  suggestions: string[];
  hasMoreResults: boolean;
  loadMoreResults: () => void;
}

export function useNoteSearch(query: string, moduleId: string | null): NoteSearch {
  const [paging, setPaging] = useState({ query, limit: RESULT_PAGE_SIZE });
  const limit = paging.query === query ? paging.limit : RESULT_PAGE_SIZE;

  const results = useDatabaseQuery(
    noteSearchQuery,
    { query, moduleId, limit },
    { shouldKeepPreviousData: true },
  );
  const hasFewResults = results !== undefined && results.length <= MAX_RESULT_COUNT_FOR_SUGGESTIONS;
  const suggestions = useDatabaseQuery(
    searchSuggestionsQuery,
    { query, moduleId },
    { isEnabled: hasFewResults },
  );

  return {
    results,
    suggestions: hasFewResults ? (suggestions ?? []) : [],
    hasMoreResults: results?.length === limit,
    loadMoreResults: () => setPaging({ query, limit: limit + RESULT_PAGE_SIZE }),
  };
}
