import { createStepListener, type ProgressListener } from '@/domain/progress';
import { UserFacingError } from '@/domain/UserFacingError';
import type { SqlConnection } from '@/services/SqlDriver';

import { DATA_MIGRATIONS, type DataMigration } from './dataMigrations';
import SQL_SCRIPTS from './migrations/bundle.json';
import journal from './migrations/meta/_journal.json';
import { runSqlTransaction } from './runSqlTransaction';

interface Migration {
  sql: string;
  migrateData?: DataMigration;
}

const MIGRATION_NAMES = journal.entries.map(({ tag }) => tag.slice('0000_'.length));
const MIGRATIONS = SQL_SCRIPTS.map<Migration>((sql, index) => ({
  sql,
  migrateData: DATA_MIGRATIONS[MIGRATION_NAMES[index] ?? ''],
}));

/** `user_version` holds the number of migrations applied. */
async function readSchemaVersion(connection: SqlConnection): Promise<number> {
  const rows = await connection.executeStatement('PRAGMA user_version');
  return Number(rows[0]?.[0]);
}

export async function assertSupportedVersion(connection: SqlConnection): Promise<void> {
  const schemaVersion = await readSchemaVersion(connection);
  if (schemaVersion > MIGRATIONS.length) {
    throw new UserFacingError(
      `user_version must be at most ${MIGRATIONS.length}, received ${schemaVersion}`,
      {
        userMessage:
          'These notes were saved by a newer version of the app. Update the app to open them.',
      },
    );
  }
}

interface MigrationOptions {
  migrations?: readonly Migration[];
  /** Called only if a data migration has rows to rewrite. Each of those has an equal share. */
  onProgress?: ProgressListener;
}

/** Applies each pending migration, together with its `user_version`, in one transaction. */
export async function applyMigrations(
  connection: SqlConnection,
  { migrations = MIGRATIONS, onProgress }: MigrationOptions = {},
): Promise<void> {
  const schemaVersion = await readSchemaVersion(connection);
  const pendingMigrations = migrations.slice(schemaVersion);
  const countDataMigrations = (endIndex?: number): number =>
    pendingMigrations.slice(0, endIndex).filter(({ migrateData }) => migrateData).length;
  const getStartFraction = (index: number): number =>
    countDataMigrations(index) / countDataMigrations();

  for (const [index, { sql, migrateData }] of pendingMigrations.entries()) {
    await runSqlTransaction(connection, async () => {
      await connection.executeScript(sql);
      await migrateData?.(
        connection,
        createStepListener(onProgress, getStartFraction(index), getStartFraction(index + 1)),
      );
      await connection.executeScript(`PRAGMA user_version = ${schemaVersion + index + 1}`);
    });
  }
}
