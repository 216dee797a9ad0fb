import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { Database } from './Database';

export interface DatabaseQuery<Context, Data, Argument> {
  id: number;
  tables: readonly SQLiteTable[];
  read: (context: Context, argument: Argument) => Promise<Data>;
}

let nextQueryId = 0;

/**
 * Declares a read that a write to one of `tables` outdates. Its `argument` is a cache key, so it
 * must be serializable as JSON. Export the result: a test compares `tables` with the SQL that runs.
 */
export function defineQuery<Context extends { database: Database }, Data, Argument = void>(
  tables: readonly SQLiteTable[],
  read: (context: Context, argument: Argument) => Promise<Data>,
): DatabaseQuery<Context, Data, Argument> {
  return { id: nextQueryId++, tables, read };
}
