import { defineQuery } from '@/database/defineQuery';
import { findMatchingNotes } from '@/database/noteSearch';
import { modules } from '@/database/schema/modules';
import { notes, noteBodies } from '@/database/schema/notes';
import type { NoteKey } from '@/domain/notes/noteEdit';
import { buildMatchPattern } from '@/domain/search/matchPattern';
import { parseSearchTerms } from '@/domain/search/searchTerms';
import { createSnippet, type SnippetPart } from '@/domain/search/snippet';

import type { AppContext } from '../AppContext';

export const RESULT_PAGE_SIZE = 50;

export interface SearchRequest {
  query: string;
  moduleId: string | null;
  limit?: number;
}

export interface NoteSearchResult extends NoteKey {
  snippet: SnippetPart[];
}

export async function searchNotes(
  { database }: AppContext,
  { query, moduleId, limit = RESULT_PAGE_SIZE }: SearchRequest,
): Promise<NoteSearchResult[]> {
  const terms = parseSearchTerms(query);
  if (terms.length === 0) return [];

  const matchPattern = buildMatchPattern(terms);
  const notes = await findMatchingNotes(database, { terms, moduleId, limit });
  return notes.map(({ plainText, ...noteKey }) => ({
    ...noteKey,
    snippet: createSnippet(plainText, matchPattern),
  }));
}

export const noteSearchQuery = defineQuery([notes, noteBodies, modules], searchNotes);
