import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import type { SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import type { SqlConnection } from '@/services/SqlDriver';

/** Runs queries: either the database or one of its transactions. */
export type QueryExecutor = Pick<
  SqliteRemoteDatabase,
  'select' | 'selectDistinct' | 'insert' | 'update' | 'delete' | 'run' | 'values' | '$count'
>;

export interface Database extends QueryExecutor {
  /**
   * Commits when `operation` resolves and rolls back when it rejects. Other statements wait until
   * then, so `operation` must query through `transaction`: awaiting the database in it deadlocks.
   */
  runTransaction<Result>(
    operation: (transaction: QueryExecutor) => Promise<Result>,
  ): Promise<Result>;
  /** Gives `operation` sole use of the connection, outside any transaction. */
  runExclusive<Result>(operation: (connection: SqlConnection) => Promise<Result>): Promise<Result>;
  /** Calls `listener` after each commit that changes one of `tables`. Returns a function that unsubscribes. */
  subscribeToTables(tables: readonly SQLiteTable[], listener: () => void): () => void;
  /** Calls `listener` after each commit that changes any table. Returns a function that unsubscribes. */
  subscribeToChanges(listener: (changedTableNames: string[]) => void): () => void;
  close(): Promise<void>;
}
