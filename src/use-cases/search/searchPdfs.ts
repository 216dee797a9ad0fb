import { defineQuery } from '@/database/defineQuery';
import { findMatchingPdfPages } from '@/database/pdfSearch';
import { assets, noteAssets } from '@/database/schema/assets';
import { modules } from '@/database/schema/modules';
import { notes } from '@/database/schema/notes';
import { pdfPages } from '@/database/schema/pdfs';

import type { AppContext } from '../AppContext';
import { type NoteSearchResult, runSearch, type SearchRequest } from './searchNotes';

export function searchPdfs(
  context: AppContext,
  request: SearchRequest,
): Promise<NoteSearchResult[]> {
  return runSearch(findMatchingPdfPages, context, request);
}

export const pdfSearchQuery = defineQuery(
  [pdfPages, noteAssets, assets, notes, modules],
  searchPdfs,
);
