import { defineQuery } from '@/database/defineQuery';
import { findMatchingPdfPages } from '@/database/pdfSearch';
import { assets, noteAssets } from '@/database/schema/assets';
import { modules } from '@/database/schema/modules';
import { notes } from '@/database/schema/notes';
import { pdfPages } from '@/database/schema/pdfs';

import type { AppContext } from '../AppContext';
import { type NoteSearchResult, runSearch, type SearchRequest } from './searchNotes';

/** "• " at the start of a line. Office writes its bullets as private-use characters. */
const BULLET_PATTERN = /^[•◦▪■●\uf000-\uf0ff] */gm;

const findPagesWithoutBullets: typeof findMatchingPdfPages = async (executor, options) =>
  (await findMatchingPdfPages(executor, options)).map((page) => ({
    ...page,
    plainText: page.plainText.replace(BULLET_PATTERN, ''),
  }));

export function searchPdfs(
  context: AppContext,
  request: SearchRequest,
): Promise<NoteSearchResult[]> {
  return runSearch(findPagesWithoutBullets, context, request);
}

export const pdfSearchQuery = defineQuery(
  [pdfPages, noteAssets, assets, notes, modules],
  searchPdfs,
);
