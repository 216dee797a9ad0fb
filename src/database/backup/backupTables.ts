import { getTableName } from 'drizzle-orm';
import { sqliteTable } from 'drizzle-orm/sqlite-core';

import type { SqlConnection } from '@/services/SqlDriver';

import type { Database } from '../Database';
import { listTableNames } from '../listTableNames';
import { deviceState } from '../schema/settings';

/** Returns the name of every table that a backup holds. */
export async function listBackupTableNames(connection: SqlConnection): Promise<string[]> {
  return (await listTableNames(connection)).filter((name) => name !== getTableName(deviceState));
}

/** Calls `listener` after each change to data that a backup holds. Returns a function that unsubscribes. */
export async function subscribeToBackupTables(
  database: Database,
  listener: () => void,
): Promise<() => void> {
  const tableNames = await database.runExclusive(listBackupTableNames);
  const tables = tableNames.map((name) => sqliteTable(name, {}));
  return database.subscribeToTables(tables, listener);
}
