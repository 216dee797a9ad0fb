import { Mutex } from 'async-mutex';
import { drizzle } from 'drizzle-orm/sqlite-proxy';

import type { ProgressListener } from '@/domain/progress';
import type { SqlConnection, SqlDriver } from '@/services/SqlDriver';

import { createChangeTracker } from './changeTracker';
import type { Database, QueryExecutor } from './Database';
import { applyMigrations, assertSupportedVersion } from './migrate';
import { runSqlTransaction } from './runSqlTransaction';
import { StatementCache } from './StatementCache';

/** Relative to the document directory. */
export const DATABASE_PATH = 'database/notes.db';

export function createQueryExecutor(
  executeStatement: SqlConnection['executeStatement'],
): QueryExecutor {
  return drizzle(
    async (sql, parameters, method) => {
      if (method === 'get')
        throw new Error('get() is unsupported: destructure the first row instead');
      return { rows: await executeStatement(sql, parameters) };
    },
    undefined,
    { casing: 'snake_case' },
  );
}

async function createDatabase(connection: SqlConnection): Promise<Database> {
  const mutex = new Mutex();
  const readStatements = new StatementCache(connection);
  const changeTracker = await createChangeTracker(connection);

  function runExclusive<Result>(
    operation: (connection: SqlConnection) => Promise<Result>,
  ): Promise<Result> {
    return mutex.runExclusive(async () => {
      const result = await operation(connection);
      changeTracker.notifyListeners(await changeTracker.takeChangedTableNames());
      return result;
    });
  }

  // Changes are collected before the commit, so nothing can fail once the data is committed.
  function runWrite<Result>(operation: () => Promise<Result>): Promise<Result> {
    return mutex.runExclusive(async () => {
      const { result, tableNames } = await runSqlTransaction(connection, async () => ({
        result: await operation(),
        tableNames: await changeTracker.takeChangedTableNames(),
      }));
      changeTracker.notifyListeners(tableNames);
      return result;
    });
  }

  const transaction = createQueryExecutor((sql, parameters) =>
    connection.executeStatement(sql, parameters),
  );
  const executor = createQueryExecutor((sql, parameters) => {
    const isRead = sql.trimStart().slice(0, 6).toLowerCase() === 'select';
    return isRead
      ? mutex.runExclusive(() => readStatements.executeStatement(sql, parameters))
      : runWrite(() => connection.executeStatement(sql, parameters));
  });

  const methods: Omit<Database, keyof QueryExecutor> = {
    runTransaction: (operation) => runWrite(() => operation(transaction)),
    runExclusive,
    subscribeToChanges: changeTracker.subscribeToChanges,
    subscribeToTables: changeTracker.subscribeToTables,
    close: () =>
      mutex.runExclusive(async () => {
        await readStatements.evictAllStatements();
        await connection.close();
      }),
  };
  return Object.assign(executor, methods);
}

/** Opens and migrates the database at `path`. On failure the file keeps its data. */
export async function openDatabase(
  sqlDriver: SqlDriver,
  { path = DATABASE_PATH, onProgress }: { path?: string; onProgress?: ProgressListener } = {},
): Promise<Database> {
  const connection = await sqlDriver.openConnection(path);
  try {
    await assertSupportedVersion(connection);
    await connection.executeScript('PRAGMA journal_mode = WAL; PRAGMA temp_store = MEMORY;');
    // Foreign keys stay off until after the migrations: recreating a table would cascade deletes.
    await connection.executeScript('PRAGMA foreign_keys = OFF;');
    await applyMigrations(connection, { onProgress });
    await connection.executeScript('PRAGMA foreign_keys = ON;');
    return await createDatabase(connection);
  } catch (error) {
    await connection.close();
    throw error;
  }
}
