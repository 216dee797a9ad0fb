import { getTableName } from 'drizzle-orm';

import type { SqlConnection } from '@/services/SqlDriver';

import type { Database } from './Database';
import { listTableNames } from './listTableNames';

interface ChangeTracker extends Pick<Database, 'subscribeToTables'> {
  /** Returns the names of the tables changed since the previous call. */
  takeChangedTableNames(): Promise<string[]>;
  notifyListeners(changedTableNames: string[]): void;
}

interface Subscription {
  tableNames: string[];
  listener: () => void;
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
  const subscriptions = new Set<Subscription>();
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
      for (const subscription of subscriptions) {
        if (subscription.tableNames.some((name) => changedTableNames.includes(name)))
          subscription.listener();
      }
    },
    subscribeToTables(tables, listener) {
      const subscription = { tableNames: tables.map(getTableName), listener };
      subscriptions.add(subscription);
      return () => subscriptions.delete(subscription);
    },
  };
}
