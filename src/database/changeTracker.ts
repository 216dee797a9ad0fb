import { getTableName } from 'drizzle-orm';

import { ListenerSet } from '@/services/ListenerSet';
import type { SqlConnection } from '@/services/SqlDriver';

import type { Database } from './Database';
import { listTableNames } from './listTableNames';

interface ChangeTracker extends Pick<Database, 'subscribeToChanges' | 'subscribeToTables'> {
  /** Returns the names of the tables changed since the previous call. */
  takeChangedTableNames(): Promise<string[]>;
  notifyListeners(changedTableNames: string[]): void;
}

function buildTrackingSql(tableName: string): string {
  const triggers = ['insert', 'update', 'delete'].map(
    (operation) => `
      CREATE TEMP TRIGGER track_${tableName}_${operation} AFTER ${operation} ON main.${tableName} BEGIN
        UPDATE table_changes SET is_changed = 1 WHERE name = '${tableName}' AND NOT is_changed;
      END;`,
  );
  return `INSERT INTO table_changes VALUES ('${tableName}', 0); ${triggers.join('')}`;
}

/**
 * Records changed tables with temporary triggers. They see cascades and raw SQL, and a rollback
 * discards their records, so no write needs to declare what it invalidates.
 */
export async function createChangeTracker(connection: SqlConnection): Promise<ChangeTracker> {
  const listeners = new ListenerSet<string[]>();
  const tableNames = await listTableNames(connection);
  await connection.executeScript(`
    CREATE TEMP TABLE table_changes (name TEXT PRIMARY KEY, is_changed INTEGER NOT NULL) WITHOUT ROWID;
    ${tableNames.map(buildTrackingSql).join('')}`);

  return {
    async takeChangedTableNames() {
      const rows = await connection.executeStatement(
        'UPDATE table_changes SET is_changed = 0 WHERE is_changed RETURNING name',
      );
      return rows.map(([name]) => String(name));
    },
    notifyListeners(changedTableNames) {
      if (changedTableNames.length > 0) listeners.emit(changedTableNames);
    },
    subscribeToChanges: (listener) => listeners.subscribe(listener),
    subscribeToTables: (tables, listener) =>
      listeners.subscribe((changedTableNames) => {
        if (tables.some((table) => changedTableNames.includes(getTableName(table)))) listener();
      }),
  };
}
