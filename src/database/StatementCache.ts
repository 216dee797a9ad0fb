import type { SqlConnection, SqlStatement, SqlValue } from '@/services/SqlDriver';

const DEFAULT_CAPACITY = 64;

/**
 * Keeps the most recently used statements prepared. On a phone, preparing and finalizing are each
 * an asynchronous native call. Calls must not overlap, because a statement has one cursor.
 */
export class StatementCache {
  /** Ordered from least to most recently used. */
  private readonly statementsBySql = new Map<string, SqlStatement>();

  constructor(
    private readonly connection: SqlConnection,
    private readonly capacity = DEFAULT_CAPACITY,
  ) {}

  async executeStatement(sql: string, parameters?: SqlValue[]): Promise<unknown[][]> {
    const statement =
      this.statementsBySql.get(sql) ?? (await this.connection.prepareStatement(sql));
    this.statementsBySql.delete(sql);
    this.statementsBySql.set(sql, statement);

    const [oldestSql] = this.statementsBySql.keys();
    if (oldestSql && this.statementsBySql.size > this.capacity)
      await this.evictStatement(oldestSql);
    try {
      return await statement.execute(parameters);
    } catch (error) {
      // SQLite reports the error again on finalizing, which must not happen in an unrelated call.
      await this.evictStatement(sql);
      throw error;
    }
  }

  /** SQLite cannot close a connection that has prepared statements. */
  async evictAllStatements(): Promise<void> {
    for (const sql of this.statementsBySql.keys()) await this.evictStatement(sql);
  }

  private async evictStatement(sql: string): Promise<void> {
    const statement = this.statementsBySql.get(sql);
    this.statementsBySql.delete(sql);
    await statement?.finalize();
  }
}
