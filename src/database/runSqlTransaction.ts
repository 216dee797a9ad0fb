import type { SqlConnection } from '@/services/SqlDriver';

export async function runSqlTransaction<Result>(
  connection: SqlConnection,
  operation: () => Promise<Result>,
): Promise<Result> {
  await connection.executeScript('BEGIN IMMEDIATE');
  try {
    const result = await operation();
    await connection.executeScript('COMMIT');
    return result;
  } catch (error) {
    // After SQLITE_FULL or SQLITE_IOERR, SQLite may have rolled back already. ROLLBACK then
    // rejects, and that rejection must not replace `error`.
    await Promise.allSettled([connection.executeScript('ROLLBACK')]);
    throw error;
  }
}
