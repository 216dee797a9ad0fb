import { getRootCause } from './getRootCause';

/** Matches, for example, "ENOSPC (No space left on device)" and "database or disk is full". */
const DISK_FULL_PATTERN = /ENOSPC|no space left|enough space|out of space|disk is full/i;

export function isDiskFullError(error: unknown): boolean {
  return DISK_FULL_PATTERN.test(String(getRootCause(error)));
}
