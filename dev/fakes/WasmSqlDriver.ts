import type { Database as WasmDatabase, Sqlite3Static } from '@sqlite.org/sqlite-wasm';

import type { SqlConnection, SqlDriver } from '@/services/SqlDriver';

export class WasmSqlDriver implements SqlDriver {
  constructor(private readonly sqlite: Sqlite3Static) {}

  async openConnection(): Promise<SqlConnection> {
    const database: WasmDatabase = new this.sqlite.oo1.DB(':memory:');
    return {
      executeStatement: async (sql, parameters = []) =>
        database.exec({ sql, bind: parameters, rowMode: 'array', returnValue: 'resultRows' }),
      executeScript: async (sql) => {
        database.exec(sql);
      },
      close: async () => database.close(),
    };
  }
}
