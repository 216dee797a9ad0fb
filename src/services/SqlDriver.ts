export type SqlValue = string | number | null | Uint8Array;

export interface SqlStatement {
  /** Runs the statement to completion and returns its rows as positional values. */
  execute(parameters?: SqlValue[]): Promise<unknown[][]>;
  finalize(): Promise<void>;
}

export interface SqlConnection {
  /** Compiles one SELECT for repeated use. Finalize it before closing the connection. */
  prepareStatement(sql: string): Promise<SqlStatement>;
  /** Runs one statement and returns its rows as positional values. */
  executeStatement(sql: string, parameters?: SqlValue[]): Promise<unknown[][]>;
  /** Runs several statements that have no parameters. */
  executeScript(sql: string): Promise<void>;
  /** Writes a copy without free pages or deleted rows to a new file at `path`. Call it outside a transaction. */
  writeSnapshot(path: string): Promise<void>;
  /** Attaches the database at `path` for reading, until `DETACH schemaName`. */
  attachDatabase(path: string, schemaName: string): Promise<void>;
  close(): Promise<void>;
}

export interface SqlDriver {
  /** Opens the database at `path`, relative to the document directory, creating it if absent. */
  openConnection(path: string): Promise<SqlConnection>;
}
