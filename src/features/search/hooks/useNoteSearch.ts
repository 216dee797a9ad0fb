import { useState } from 'react';

import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import {
  type NoteSearchResult,
  RESULT_PAGE_SIZE,
  noteSearchQuery,
} from '@/use-cases/search/searchNotes';
import { pdfSearchQuery } from '@/use-cases/search/searchPdfs';
import { searchSuggestionsQuery } from '@/use-cases/search/suggestQueries';

/** Close spellings are offered up to this many results. */
const MAX_RESULT_COUNT_FOR_SUGGESTIONS = 2;

interface NoteSearch {
  /** Notes, then pages of their PDFs. */
  results: NoteSearchResult[] | undefined;
  suggestions: string[];
  hasMoreResults: boolean;
  loadMoreResults: () => void;
}

export function useNoteSearch(query: string, moduleId: string | null): NoteSearch {
  const [paging, setPaging] = useState({ query, limit: RESULT_PAGE_SIZE });
  const limit = paging.query === query ? paging.limit : RESULT_PAGE_SIZE;

  const request = { query, moduleId, limit };
  const noteResults = useDatabaseQuery(noteSearchQuery, request, { shouldKeepPreviousData: true });
  const pdfResults = useDatabaseQuery(pdfSearchQuery, request, { shouldKeepPreviousData: true });
  const results = noteResults && pdfResults && [...noteResults, ...pdfResults];
  const hasFewResults = results !== undefined && results.length <= MAX_RESULT_COUNT_FOR_SUGGESTIONS;
  const suggestions = useDatabaseQuery(
    searchSuggestionsQuery,
    { query, moduleId },
    { isEnabled: hasFewResults },
  );

  return {
    results,
    suggestions: hasFewResults ? (suggestions ?? []) : [],
    hasMoreResults: noteResults?.length === limit || pdfResults?.length === limit,
    loadMoreResults: () => setPaging({ query, limit: limit + RESULT_PAGE_SIZE }),
  };
}
