import type { SqlConnection } from '@/services/SqlDriver';

/** Runs an FTS5 command on every full-text index. */
export async function runSearchIndexCommand(
  connection: SqlConnection,
  command: 'optimize' | 'rebuild',
): Promise<void> {
  const rows = await connection.executeStatement(
    `SELECT name FROM main.sqlite_schema WHERE sql LIKE '%USING fts5(%'`,
  );
  for (const [name] of rows) {
    await connection.executeStatement(`INSERT INTO main.${name} (${name}) VALUES (?)`, [command]);
  }
}
