import type { SqlConnection } from '@/services/SqlDriver';

import { runSqlTransaction } from '../runSqlTransaction';
import { listBackupTableNames, replaceTable } from './backupTables';
import { runSearchIndexCommand } from './runSearchIndexCommand';

export interface TableReplacement {
  /** A validated and migrated database. */
  snapshotPath: string;
  /** The assets whose files are at another path than the snapshot's rows name. */
  relocatedAssets: { id: string; path: string }[];
  /** The `device_state` values to write, by key. */
  deviceStateValues: Record<string, unknown>;
}

export async function updateAssetPaths(
  connection: SqlConnection,
  assets: TableReplacement['relocatedAssets'],
): Promise<void> {
  for (const { id, path } of assets) {
    await connection.executeStatement('UPDATE main.assets SET path = ? WHERE id = ?', [path, id]);
  }
}

/** Triggers would remove each replaced row from its full-text index, word by word. */
async function copyTablesWithoutTriggers(connection: SqlConnection): Promise<void> {
  const triggers = await connection.executeStatement(
    `SELECT name, sql FROM main.sqlite_schema WHERE type = 'trigger'`,
  );
  await connection.executeScript(triggers.map(([name]) => `DROP TRIGGER main.${name};`).join(''));
  for (const tableName of await listBackupTableNames(connection)) {
    await replaceTable(connection, 'snapshot', tableName);
  }
  await connection.executeScript(triggers.map(([, sql]) => `${sql};`).join(''));
}

/** Replaces every table except `device_state` with the snapshot's, in one transaction. */
export async function replaceAllTables(
  connection: SqlConnection,
  { snapshotPath, relocatedAssets, deviceStateValues }: TableReplacement,
): Promise<void> {
  try {
    // Cascades would delete rows of the tables that have already been replaced.
    await connection.executeScript('PRAGMA foreign_keys = OFF');
    await connection.attachDatabase(snapshotPath, 'snapshot');
    await runSqlTransaction(connection, async () => {
      await copyTablesWithoutTriggers(connection);
      await runSearchIndexCommand(connection, 'rebuild');
      await updateAssetPaths(connection, relocatedAssets);
      for (const [key, value] of Object.entries(deviceStateValues)) {
        await connection.executeStatement(
          'REPLACE INTO main.device_state (key, value) VALUES (?, ?)',
          [key, JSON.stringify(value)],
        );
      }
    });
  } finally {
    // DETACH rejects if ATTACH did, and that rejection must not replace the first one.
    await Promise.allSettled([
      connection.executeScript('PRAGMA foreign_keys = ON; DETACH snapshot;'),
    ]);
  }
}
