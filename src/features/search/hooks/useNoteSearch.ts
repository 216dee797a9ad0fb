import { useState } from 'react';

import { modules } from '@/database/schema/modules';
import { noteBodies, notes } from '@/database/schema/notes';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import {
  type NoteSearchResult,
  RESULT_PAGE_SIZE,
  searchNotes,
} from '@/use-cases/search/searchNotes';
import { suggestQueries } from '@/use-cases/search/suggestQueries';

const SEARCH_TABLES = [notes, noteBodies, modules];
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

  const results = useDatabaseQuery({
    key: ['noteSearch', query, moduleId, limit],
    tables: SEARCH_TABLES,
    read: (context) => searchNotes(context, { query, moduleId, limit }),
    shouldKeepPreviousData: true,
  });
  const hasFewResults = results !== undefined && results.length <= MAX_RESULT_COUNT_FOR_SUGGESTIONS;
  const suggestions = useDatabaseQuery({
    key: ['searchSuggestions', query, moduleId],
    tables: SEARCH_TABLES,
    read: (context) => suggestQueries(context, { query, moduleId }),
    isEnabled: hasFewResults,
  });

  return {
    results,
    suggestions: hasFewResults ? (suggestions ?? []) : [],
    hasMoreResults: results?.length === limit,
    loadMoreResults: () => setPaging({ query, limit: limit + RESULT_PAGE_SIZE }),
  };
}
