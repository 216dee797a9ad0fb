import { and, sql } from 'drizzle-orm';

import type { NoteKey } from '@/domain/notes/noteEdit';
import type { IndexedText } from '@/domain/search/snippet';

import type { QueryExecutor } from './Database';
import { buildLiteralConditions, buildMatchExpression, type SearchOptions } from './noteSearch';

export interface PdfPageReference {
  assetId: string;
  fileName: string;
  pageIndex: number;
}

type MatchRow = [string, string, string, string, number, string, string];

/**
 * Returns the attached pages that match every term: the latest PDF first, in page order. Unlike
 * relevance, that order lets SQLite stop at `limit`, however many pages match.
 */
export async function findMatchingPdfPages(
  executor: QueryExecutor,
  { terms, moduleId, limit }: SearchOptions,
): Promise<(NoteKey & IndexedText & { pdfPage: PdfPageReference })[]> {
  const matchExpression = buildMatchExpression(terms);
  const source = matchExpression
    ? sql`pdf_search(${matchExpression}) cross join pdf_pages on pdf_pages.id = pdf_search.rowid`
    : sql`pdf_pages`;
  const condition = and(
    sql`note_assets.is_in_body and notes.deleted_at is null and modules.deleted_at is null`,
    moduleId === null ? undefined : sql`notes.module_id = ${moduleId}`,
    ...buildLiteralConditions(sql`pdf_pages.index_text`, terms),
  );

  const rows = await executor.values<MatchRow>(sql`
    select notes.module_id, notes.week_id, assets.id, assets.file_name,
      pdf_pages.page_index, pdf_pages.plain_text, pdf_pages.index_text
    from ${source}
    cross join note_assets on note_assets.asset_id = pdf_pages.asset_id
    cross join notes on notes.id = note_assets.note_id
    cross join modules on modules.id = notes.module_id
    cross join assets on assets.id = pdf_pages.asset_id
    where ${condition}
    order by ${matchExpression ? sql`pdf_search.rowid` : sql`pdf_pages.id`}
    limit cast(${limit} as integer)`);
  return rows.map(([noteModuleId, weekId, assetId, fileName, pageIndex, plainText, indexText]) => ({
    moduleId: noteModuleId,
    weekId,
    pdfPage: { assetId, fileName, pageIndex },
    plainText,
    indexText,
  }));
}
