import type { Database as WasmDatabase, Sqlite3Static } from '@sqlite.org/sqlite-wasm';

import type { SqlConnection, SqlDriver, SqlStatement, SqlValue } from '@/services/SqlDriver';

import { FailureInjector } from './FailureInjector';
import type { FakeFileStorage } from './FakeFileStorage';

/** The header bytes that hold 2 in WAL mode, which an in-memory database cannot use. */
const JOURNAL_VERSION_RANGE = { start: 18, end: 20 };

/** An in-memory file that connections share until the last one closes. */
const SNAPSHOT_URI = 'file:/snapshot?vfs=memdb';

/** Real SQLite in memory. Each database is a file in `FakeFileStorage`, serialized when it is read. */
export class WasmSqlDriver implements SqlDriver {
  /** `write` fails a commit, which every write through `Database` ends with. `statement` fails any SQL except ROLLBACK. */
  readonly failures = new FailureInjector<'open' | 'write' | 'statement'>();
  /** `executeStatement` resolves in a later task, as on a phone, so screens render during a transaction. */
  hasLatency = false;

  constructor(
    private readonly sqlite: Sqlite3Static,
    private readonly fileStorage: FakeFileStorage,
  ) {}

  async openConnection(path: string): Promise<SqlConnection> {
    this.failures.throwIfInjected('open');
    const database = new this.sqlite.oo1.DB(':memory:');
    const initialBytes = this.fileStorage.findBytes(path) ?? new Uint8Array();
    this.loadBytes(database, 'main', initialBytes);
    this.fileStorage.setFileSource(path, () => initialBytes);
    const serializeDatabase = (): Uint8Array => this.sqlite.capi.sqlite3_js_db_export(database);
    let isModified = false;

    const executeSql = (sql: string, bind: SqlValue[] = []): unknown[][] => {
      if (sql !== 'ROLLBACK') this.failures.throwIfInjected('statement');
      if (sql === 'COMMIT') this.failures.throwIfInjected('write');
      const rows = database.exec({ sql, bind, rowMode: 'array', returnValue: 'resultRows' });
      isModified ||= sql === 'COMMIT' || database.changes(true) > 0;
      const isRead = sql.trimStart().slice(0, 6).toLowerCase() === 'select';
      if (isModified && !isRead) this.fileStorage.setFileSource(path, serializeDatabase);
      return rows;
    };

    return {
      prepareStatement: async (sql) => this.prepareStatement(database, sql),
      executeStatement: async (sql, parameters) => {
        if (this.hasLatency) await new Promise((resolve) => setTimeout(resolve, 0));
        return executeSql(sql, parameters);
      },
      executeScript: async (sql) => {
        executeSql(sql);
      },
      writeSnapshot: async (snapshotPath) =>
        this.fileStorage.writeFile(snapshotPath, this.createSnapshot(database)),
      attachDatabase: async (attachedPath, schemaName) => {
        const bytes = this.fileStorage.getBytes(attachedPath);
        executeSql(`ATTACH ':memory:' AS ?`, [schemaName]);
        this.loadBytes(database, schemaName, bytes);
      },
      close: async () => {
        if (isModified && database.isOpen()) {
          const bytes = serializeDatabase();
          this.fileStorage.setFileSource(path, () => bytes);
        }
        database.close();
      },
    };
  }

  private prepareStatement(database: WasmDatabase, sql: string): SqlStatement {
    const statement = database.prepare(sql);
    return {
      execute: async (parameters = []) => {
        this.failures.throwIfInjected('statement');
        if (parameters.length > 0) statement.bind(parameters);
        const rows: unknown[][] = [];
        while (statement.step()) rows.push(statement.get([]));
        statement.reset();
        return rows;
      },
      finalize: async () => {
        statement.finalize();
      },
    };
  }

  private createSnapshot(database: WasmDatabase): Uint8Array {
    const snapshot = new this.sqlite.oo1.DB(SNAPSHOT_URI);
    try {
      database.exec({ sql: 'VACUUM INTO ?', bind: [SNAPSHOT_URI] });
      return this.sqlite.capi.sqlite3_js_db_export(snapshot);
    } finally {
      snapshot.close();
    }
  }

  private loadBytes(database: WasmDatabase, schemaName: string, bytes: Uint8Array): void {
    if (bytes.length === 0) return;
    const { capi, wasm } = this.sqlite;
    const pointer = wasm.allocFromTypedArray(
      new Uint8Array(bytes).fill(1, JOURNAL_VERSION_RANGE.start, JOURNAL_VERSION_RANGE.end),
    );
    const flags = capi.SQLITE_DESERIALIZE_FREEONCLOSE | capi.SQLITE_DESERIALIZE_RESIZEABLE;
    database.checkRc(
      capi.sqlite3_deserialize(database, schemaName, pointer, bytes.length, bytes.length, flags),
    );
  }
}
