// These functions attach the live database to a connection of their own. In WAL mode a reader never
// blocks a writer, so an autosave does not wait for them.
import { getTableName } from 'drizzle-orm';

import type { Asset } from '@/domain/notes/asset';
import type { SqlConnection, SqlDriver } from '@/services/SqlDriver';

import type { QueryExecutor } from '../Database';
import { IS_DIAGNOSTICS_ENABLED } from '../diagnosticsState';
import { listTableNames } from '../listTableNames';
import { applyMigrations } from '../migrate';
import { createQueryExecutor, DATABASE_PATH } from '../openDatabase';
import { listAllAssets } from './backupQueries';
import { replaceTable, type TableFilter } from './backupTables';
import { deletedSelections, drawingElements } from '../schema/drawings';
import { noteBodies, noteVersions } from '../schema/notes';
import { deletedPdfSelections, pdfPages, pdfStrokes } from '../schema/pdfs';
import { deviceState } from '../schema/settings';

async function runWithConnection<Result>(
  sqlDriver: SqlDriver,
  path: string,
  operation: (connection: SqlConnection, executor: QueryExecutor) => Promise<Result>,
): Promise<Result> {
  const connection = await sqlDriver.openConnection(path);
  try {
    return await operation(
      connection,
      createQueryExecutor((sql, parameters) => connection.executeStatement(sql, parameters)),
    );
  } finally {
    await connection.close();
  }
}

/** The database at `unusedPath` stays empty, so each table name in `readRows` resolves to a live table. */
export function readLiveDatabase<Result>(
  sqlDriver: SqlDriver,
  unusedPath: string,
  readRows: (executor: QueryExecutor) => Promise<Result>,
): Promise<Result> {
  return runWithConnection(sqlDriver, unusedPath, async (connection, executor) => {
    await connection.attachDatabase(DATABASE_PATH, 'live');
    return readRows(executor);
  });
}

/** Returns the filter of each table that is not copied whole, by table name. */
function createTableFilters(omittedInkOwnerIds: readonly string[]): Record<string, TableFilter> {
  const createInkFilter = (columnName: string): TableFilter => ({
    condition: `${columnName} NOT IN (SELECT value FROM json_each(?))`,
    parameters: [JSON.stringify(omittedInkOwnerIds)],
  });
  return {
    [getTableName(noteVersions)]: { condition: 'FALSE' },
    // With their index these are half of the database. `rebuildSearchText` derives them again.
    [getTableName(noteBodies)]: { clearedColumnNames: ['plain_text', 'index_text'] },
    // The app indexes the PDFs again after a restore.
    [getTableName(pdfPages)]: { condition: 'FALSE' },
    [getTableName(deviceState)]: { condition: 'key = ?', parameters: [IS_DIAGNOSTICS_ENABLED.key] },
    [getTableName(drawingElements)]: createInkFilter('note_id'),
    [getTableName(deletedSelections)]: createInkFilter('note_id'),
    [getTableName(pdfStrokes)]: createInkFilter('asset_id'),
    [getTableName(deletedPdfSelections)]: createInkFilter('asset_id'),
  };
}

/**
 * Copies the live database to the unused `path` without history, search text or the ink of
 * `omittedInkOwnerIds`, which are ids of notes or PDF assets. Returns the copy's assets.
 */
export function writeCloudSnapshot(
  sqlDriver: SqlDriver,
  path: string,
  omittedInkOwnerIds: readonly string[],
): Promise<Asset[]> {
  const tableFilters = createTableFilters(omittedInkOwnerIds);
  return runWithConnection(sqlDriver, path, async (connection, executor) => {
    await connection.executeScript('PRAGMA foreign_keys = OFF; PRAGMA temp_store = MEMORY;');
    await applyMigrations(connection);
    await connection.attachDatabase(DATABASE_PATH, 'live');
    // One transaction reads one state. BEGIN IMMEDIATE would lock the live database for writing too.
    await connection.executeScript('BEGIN DEFERRED');
    for (const tableName of await listTableNames(connection)) {
      await replaceTable(connection, 'live', tableName, tableFilters[tableName]);
    }
    await connection.executeScript('COMMIT');
    return listAllAssets(executor);
  });
}
