import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import type { SqlDriver, SqlStatement, SqlValue } from '@/services/SqlDriver';

import { prepareDestination, resolveAbsolutePath } from './filePaths';

function openFile(path: string): Promise<SQLiteDatabase> {
  const file = prepareDestination(path);
  // FTS5 finalizes its own statements on close. Finalizing them first is a use-after-free.
  const options = { useNewConnection: true, finalizeUnusedStatementsBeforeClosing: false };
  return openDatabaseAsync(file.name, options, file.parentDirectory.uri);
}

async function prepareStatement(database: SQLiteDatabase, sql: string): Promise<SqlStatement> {
  const statement = await database.prepareAsync(sql);
  return {
    async execute(parameters = []) {
      const result = await statement.executeForRawResultAsync<Record<string, unknown>>(parameters);
      return result.getAllAsync();
    },
    finalize: () => statement.finalizeAsync(),
  };
}

async function executeStatement(
  database: SQLiteDatabase,
  sql: string,
  parameters?: SqlValue[],
): Promise<unknown[][]> {
  const statement = await prepareStatement(database, sql);
  try {
    return await statement.execute(parameters);
  } finally {
    await statement.finalize();
  }
}

export const nativeSqlDriver: SqlDriver = {
  async openConnection(path) {
    const database = await openFile(path);
    return {
      prepareStatement: (sql) => prepareStatement(database, sql),
      executeStatement: (sql, parameters) => executeStatement(database, sql, parameters),
      executeScript: (sql) => database.execAsync(sql),
      async writeSnapshot(snapshotPath) {
        prepareDestination(snapshotPath);
        await executeStatement(database, 'VACUUM INTO ?', [resolveAbsolutePath(snapshotPath)]);
      },
      async attachDatabase(attachedPath, schemaName) {
        const parameters = [resolveAbsolutePath(attachedPath), schemaName];
        await executeStatement(database, 'ATTACH ? AS ?', parameters);
      },
      close: () => database.closeAsync(),
    };
  },
};
