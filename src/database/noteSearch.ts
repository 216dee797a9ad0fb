import { and, type SQL, sql } from 'drizzle-orm';

import type { NoteKey } from '@/domain/notes/noteEdit';
import type { SearchTerm } from '@/domain/search/searchTerms';
import type { IndexedText } from '@/domain/search/snippet';
import type { IndexedWord } from '@/domain/search/spelling';

import type { QueryExecutor } from './Database';

const LAST_CODE_POINT = String.fromCodePoint(0x10ffff);

export interface SearchOptions {
  terms: readonly SearchTerm[];
  moduleId: string | null;
  limit: number;
}

/** A term's words hold only letters and digits, so inside quotes none is FTS5 syntax. */
export function buildMatchExpression(terms: readonly SearchTerm[]): string {
  return terms
    .flatMap((term) => (term.type === 'words' ? `"${term.words.join(' ')}"*` : []))
    .join(' ');
}

export function buildLiteralConditions(indexText: SQL, terms: readonly SearchTerm[]): SQL[] {
  return terms.flatMap((term) =>
    term.type === 'literal' ? sql`instr(${indexText}, ${term.text})` : [],
  );
}

/** Returns the notes that match every term: by relevance, or by recency if all terms are literal. */
export async function findMatchingNotes(
  executor: QueryExecutor,
  { terms, moduleId, limit }: SearchOptions,
): Promise<(NoteKey & IndexedText)[]> {
  const matchExpression = buildMatchExpression(terms);
  const source = matchExpression
    ? sql`note_search(${matchExpression}) cross join note_bodies on note_bodies.id = note_search.rowid`
    : sql`note_bodies`;
  const condition = and(
    sql`notes.deleted_at is null and modules.deleted_at is null`,
    moduleId === null ? undefined : sql`notes.module_id = ${moduleId}`,
    ...buildLiteralConditions(sql`note_bodies.index_text`, terms),
  );

  // Without the cast, SQLite compiles the statement again each time `limit` is bound.
  const rows = await executor.values<[string, string, string, string]>(sql`
    select notes.module_id, notes.week_id, note_bodies.plain_text, note_bodies.index_text
    from ${source}
    cross join notes on notes.id = note_bodies.note_id
    cross join modules on modules.id = notes.module_id
    where ${condition}
    order by ${matchExpression ? sql`note_search.rank` : sql`notes.updated_at desc`}
    limit cast(${limit} as integer)`);
  return rows.map(([noteModuleId, weekId, plainText, indexText]) => ({
    moduleId: noteModuleId,
    weekId,
    plainText,
    indexText,
  }));
}

export async function listIndexedWords(
  executor: QueryExecutor,
  prefix: string,
): Promise<IndexedWord[]> {
  const rows = await executor.values<[string, number]>(
    sql`select term, doc from note_search_terms where term >= ${prefix} and term < ${prefix + LAST_CODE_POINT}`,
  );
  return rows.map(([word, noteCount]) => ({ word, noteCount }));
}
