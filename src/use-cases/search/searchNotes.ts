import { defineQuery } from '@/database/defineQuery';
import { findMatchingNotes } from '@/database/noteSearch';
import { modules } from '@/database/schema/modules';
import { notes, noteBodies } from '@/database/schema/notes';
import type { NoteKey } from '@/domain/notes/noteEdit';
import { buildMatchPattern } from '@/domain/search/matchPattern';
import { parseSearchTerms } from '@/domain/search/searchTerms';
import { getSearchMatch, type SearchMatch } from '@/domain/search/snippet';

import type { AppContext } from '../AppContext';

export const RESULT_PAGE_SIZE = 50;

export interface SearchRequest {
  query: string;
  moduleId: string | null;
  limit?: number;
}

export type NoteSearchResult = NoteKey & SearchMatch;

export async function searchNotes(
  { database }: AppContext,
  { query, moduleId, limit = RESULT_PAGE_SIZE }: SearchRequest,
): Promise<NoteSearchResult[]> {
  const terms = parseSearchTerms(query);
  if (terms.length === 0) return [];

  const matchPattern = buildMatchPattern(terms);
  const notes = await findMatchingNotes(database, { terms, moduleId, limit });
  return notes.map(({ plainText, indexText, ...noteKey }) => ({
    ...noteKey,
    ...getSearchMatch({ plainText, indexText }, matchPattern),
  }));
}

export const noteSearchQuery = defineQuery([notes, noteBodies, modules], searchNotes);
