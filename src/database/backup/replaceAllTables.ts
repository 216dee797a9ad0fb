import type { SqlConnection } from '@/services/SqlDriver';

import { runSqlTransaction } from '../runSqlTransaction';
import { UNDO_POINT, type UndoPoint } from './backupState';
import { listBackupTableNames } from './backupTables';

async function replaceTable(connection: SqlConnection, tableName: string): Promise<void> {
  const rows = await connection.executeStatement(`SELECT name FROM pragma_table_info(?, 'main')`, [
    tableName,
  ]);
  const columns = rows.map(([name]) => `\`${String(name)}\``).join(', ');
  await connection.executeScript(`
    DELETE FROM main.${tableName};
    INSERT INTO main.${tableName} (${columns}) SELECT ${columns} FROM snapshot.${tableName};`);
}

/**
 * Replaces every table except `device_state` with its rows in the validated database at
 * `snapshotPath`, and records `undoPoint`, in one transaction. Triggers update the search index.
 */
export async function replaceAllTables(
  connection: SqlConnection,
  snapshotPath: string,
  undoPoint: UndoPoint | null,
): Promise<void> {
  try {
    // Cascades would delete rows of the tables that have already been replaced.
    await connection.executeScript('PRAGMA foreign_keys = OFF');
    await connection.attachDatabase(snapshotPath, 'snapshot');
    await runSqlTransaction(connection, async () => {
      for (const tableName of await listBackupTableNames(connection)) {
        await replaceTable(connection, tableName);
      }
      await connection.executeStatement(
        'REPLACE INTO main.device_state (key, value) VALUES (?, ?)',
        [UNDO_POINT.key, JSON.stringify(undoPoint)],
      );
    });
  } finally {
    // DETACH rejects if ATTACH did, and that rejection must not replace the first one.
    await Promise.allSettled([
      connection.executeScript('PRAGMA foreign_keys = ON; DETACH snapshot;'),
    ]);
  }
}
