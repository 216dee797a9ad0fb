import { UserFacingError } from '@/domain/UserFacingError';
import type { SqlConnection } from '@/services/SqlDriver';

import MIGRATIONS from './migrations/bundle.json';
import { runSqlTransaction } from './runSqlTransaction';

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

/** Applies each pending migration, together with its `user_version`, in one transaction. */
export async function applyMigrations(
  connection: SqlConnection,
  migrations: readonly string[] = MIGRATIONS,
): Promise<void> {
  const schemaVersion = await readSchemaVersion(connection);
  for (const [index, migration] of migrations.entries()) {
    if (index < schemaVersion) continue;
    await runSqlTransaction(connection, async () => {
      await connection.executeScript(migration);
      await connection.executeScript(`PRAGMA user_version = ${index + 1}`);
    });
  }
}
