import { getRootCause } from './getRootCause';
import { isDiskFullError } from './isDiskFullError';

/** SQLite's messages for SQLITE_CORRUPT and SQLITE_NOTADB. */
const CORRUPT_DATABASE_PATTERN = /disk image is malformed|file is not a database/i;
/** SQLite's messages for SQLITE_IOERR, SQLITE_BUSY, SQLITE_READONLY and SQLITE_CANTOPEN. */
const INACCESSIBLE_DATABASE_PATTERN =
  /disk I\/O error|database is locked|readonly database|unable to open database/i;

/** Returns a sentence that tells the student why a read or write failed. */
export function describeErrorCause(error: unknown): string {
  const cause = String(getRootCause(error));
  if (isDiskFullError(error)) return 'This device’s storage is full, so free some up.';
  if (CORRUPT_DATABASE_PATTERN.test(cause)) return 'The notes file on this device is damaged.';
  if (INACCESSIBLE_DATABASE_PATTERN.test(cause)) return 'This device’s storage isn’t responding.';
  return 'The app ran into an unexpected problem.';
}
