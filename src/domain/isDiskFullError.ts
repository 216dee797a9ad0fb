import { getRootCause } from './getRootCause';

/** Matches, for example, "ENOSPC (No space left on device)" and "database or disk is full". */
const DISK_FULL_PATTERN = /ENOSPC|no space left|enough space|out of space|disk is full/i;

/**
 * On iOS, react-native-zip-archive omits the cause of a failed write. It writes only to the app's
 * temporary directory, where that cause is a full disk.
 */
const ARCHIVE_WRITE_FAILURE_PATTERN = /failed to write extracted file|unable to zip/;

export function isDiskFullError(error: unknown): boolean {
  const message = String(getRootCause(error));
  return DISK_FULL_PATTERN.test(message) || ARCHIVE_WRITE_FAILURE_PATTERN.test(message);
}
