import { ne } from 'drizzle-orm';

import { BackupError } from '@/domain/backup/BackupError';
import type { ProgressListener } from '@/domain/progress';
import { UserFacingError } from '@/domain/UserFacingError';
import type { SqlConnection, SqlDriver } from '@/services/SqlDriver';

import type { Database } from '../Database';
import { IS_DIAGNOSTICS_ENABLED } from '../diagnosticsState';
import { assertSupportedVersion } from '../migrate';
import { openDatabase } from '../openDatabase';
import { runSearchIndexCommand } from './runSearchIndexCommand';
import { deviceState } from '../schema/settings';

/** Opens and migrates the database at `path` for the duration of `operation`. */
export async function runWithSnapshot<Result>(
  sqlDriver: SqlDriver,
  path: string,
  operation: (snapshot: Database) => Promise<Result>,
  onMigrationProgress?: ProgressListener,
): Promise<Result> {
  const snapshot = await openDatabase(sqlDriver, { path, onProgress: onMigrationProgress });
  try {
    return await operation(snapshot);
  } finally {
    await snapshot.close();
  }
}

export async function writeSnapshot(database: Database, path: string): Promise<void> {
  // An index keeps the words of deleted text until its segments are merged.
  await database.runExclusive((connection) => runSearchIndexCommand(connection, 'optimize'));
  await database.runExclusive((connection) => connection.writeSnapshot(path));
}

export async function eraseDeviceState(snapshot: Database): Promise<void> {
  // Without secure_delete the deleted values would remain readable in the file.
  await snapshot.runExclusive((connection) =>
    connection.executeScript('PRAGMA secure_delete = ON'),
  );
  await snapshot.delete(deviceState).where(ne(deviceState.key, IS_DIAGNOSTICS_ENABLED.key));
}

async function assertValidFile(connection: SqlConnection): Promise<void> {
  const [versionRow] = await connection.executeStatement('PRAGMA user_version');
  // An empty file is a valid database, and migrating it would make it look like an empty backup.
  if (Number(versionRow?.[0]) < 1)
    throw new BackupError('damaged', 'user_version must be positive');

  await assertSupportedVersion(connection).catch((error: unknown) => {
    throw error instanceof UserFacingError ? new BackupError('newerFormat', error.message) : error;
  });

  const [integrityRow] = await connection.executeStatement('PRAGMA integrity_check(1)');
  if (integrityRow?.[0] !== 'ok')
    throw new BackupError('damaged', 'integrity_check found an error');
  const violations = await connection.executeStatement(
    'SELECT 1 FROM pragma_foreign_key_check LIMIT 1',
  );
  if (violations.length > 0)
    throw new BackupError('damaged', 'foreign_key_check found a violation');
}

/** Rejects unless the file at `path` is an intact database that this version can migrate. */
export async function validateSnapshot(sqlDriver: SqlDriver, path: string): Promise<void> {
  const connection = await sqlDriver.openConnection(path);
  try {
    await assertValidFile(connection);
  } finally {
    await connection.close();
  }
}
