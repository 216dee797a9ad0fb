import type { SqlConnection } from '@/services/SqlDriver';

/**
 * Returns the app's ordinary tables, without SQLite's own or the full-text index. Each name is a
 * plain identifier that is safe to write into SQL.
 */
export async function listTableNames(connection: SqlConnection): Promise<string[]> {
  const rows = await connection.executeStatement(`
    SELECT name FROM pragma_table_list
    WHERE schema = 'main' AND type = 'table' AND name NOT GLOB 'sqlite_*' AND name NOT GLOB '*[^a-z_]*'
    ORDER BY name`);
  return rows.map(([name]) => String(name));
}
