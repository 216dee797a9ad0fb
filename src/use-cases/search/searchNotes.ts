import type { QueryExecutor } from '@/database/Database';
import { defineQuery } from '@/database/defineQuery';
import { findMatchingNotes, type SearchOptions } from '@/database/noteSearch';
import type { PdfPageReference } from '@/database/pdfSearch';
import { modules } from '@/database/schema/modules';
import { notes, noteBodies } from '@/database/schema/notes';
import type { NoteKey } from '@/domain/notes/noteEdit';
import { buildMatchPattern } from '@/domain/search/matchPattern';
import { parseSearchTerms } from '@/domain/search/searchTerms';
import { getSearchMatch, type IndexedText, type SearchMatch } from '@/domain/search/snippet';

import type { AppContext } from '../AppContext';

export const RESULT_PAGE_SIZE = 50;

export interface SearchRequest {
  query: string;
  moduleId: string | null;
  limit?: number;
}

export interface NoteSearchResult extends NoteKey, SearchMatch {
  /** Set when the match is in an attachment of the note. */
  pdfPage?: PdfPageReference;
}

type MatchFinder = (
  executor: QueryExecutor,
  options: SearchOptions,
) => Promise<(Omit<NoteSearchResult, keyof SearchMatch> & IndexedText)[]>;

/** Parses the query, and adds a snippet to each text that `findMatches` returns. */
export async function runSearch(
  findMatches: MatchFinder,
  { database }: AppContext,
  { query, moduleId, limit = RESULT_PAGE_SIZE }: SearchRequest,
): Promise<NoteSearchResult[]> {
  const terms = parseSearchTerms(query);
  if (terms.length === 0) return [];

  const matchPattern = buildMatchPattern(terms);
  const matches = await findMatches(database, { terms, moduleId, limit });
  return matches.map(({ plainText, indexText, ...location }) => ({
    ...location,
    ...getSearchMatch({ plainText, indexText }, matchPattern),
  }));
}

export function searchNotes(
  context: AppContext,
  request: SearchRequest,
): Promise<NoteSearchResult[]> {
  return runSearch(findMatchingNotes, context, request);
}

export const noteSearchQuery = defineQuery([notes, noteBodies, modules], searchNotes);
