import { getTableName } from 'drizzle-orm';

import { ListenerSet } from '@/services/ListenerSet';
import type { SqlConnection } from '@/services/SqlDriver';

import type { Database } from './Database';
import { listTableNames } from './listTableNames';
import { NOTE_LOCATION_COLUMNS, noteLocations } from './noteLocations';
import { notes } from './schema/notes';

interface ChangeTracker extends Pick<Database, 'subscribeToChanges' | 'subscribeToTables'> {
  /** Returns the names of the tables changed since the previous call. */
  takeChangedTableNames(): Promise<string[]>;
  notifyListeners(changedTableNames: string[]): void;
}

/** `tableName` can be an alias of `sourceName`, which then tracks updates of `columnNames` only. */
function buildTrackingSql(
  tableName: string,
  sourceName = tableName,
  columnNames?: readonly string[],
): string {
  const updateEvent = columnNames ? `UPDATE OF ${columnNames.join()}` : 'UPDATE';
  const triggers = Object.entries({ insert: 'INSERT', update: updateEvent, delete: 'DELETE' }).map(
    ([operation, event]) => `
      CREATE TEMP TRIGGER track_${tableName}_${operation} AFTER ${event} ON main.${sourceName} BEGIN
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
    ${tableNames.map((name) => buildTrackingSql(name)).join('')}
    ${buildTrackingSql(getTableName(noteLocations), getTableName(notes), NOTE_LOCATION_COLUMNS)}`);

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
