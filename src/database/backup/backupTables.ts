import { getTableName } from 'drizzle-orm';
import { sqliteTable } from 'drizzle-orm/sqlite-core';

import type { SqlConnection, SqlValue } from '@/services/SqlDriver';

import type { Database } from '../Database';
import { listTableNames } from '../listTableNames';
import { deviceState } from '../schema/settings';

/** Returns the name of every table that a backup holds. */
export async function listBackupTableNames(connection: SqlConnection): Promise<string[]> {
  return (await listTableNames(connection)).filter((name) => name !== getTableName(deviceState));
}

export interface TableFilter {
  /** Selects the rows to copy. */
  condition?: string;
  parameters?: SqlValue[];
  /** The text columns that get an empty string. */
  clearedColumnNames?: string[];
}

/** Replaces the rows of a table with those of the same table in the attached `schemaName`. */
export async function replaceTable(
  connection: SqlConnection,
  schemaName: string,
  tableName: string,
  { condition = 'TRUE', parameters, clearedColumnNames = [] }: TableFilter = {},
): Promise<void> {
  const rows = await connection.executeStatement(`SELECT name FROM pragma_table_info(?, 'main')`, [
    tableName,
  ]);
  const values = rows.map(([name]) =>
    clearedColumnNames.includes(String(name)) ? `''` : `\`${String(name)}\``,
  );
  await connection.executeScript(`DELETE FROM main.${tableName}`);
  await connection.executeStatement(
    `INSERT INTO main.${tableName} SELECT ${values.join(', ')} FROM ${schemaName}.${tableName} WHERE ${condition}`,
    parameters,
  );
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
