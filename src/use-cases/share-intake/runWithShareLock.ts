import { Mutex } from 'async-mutex';

import type { AppContext } from '../AppContext';
import { createContextState } from '../createContextState';

const getMutex = createContextState(() => new Mutex());

/**
 * Appending a share and restoring a backup both take this lock, so a share that arrives during a
 * restore goes into the restored notes and not into those being replaced.
 */
export function runWithShareLock<Result>(
  context: AppContext,
  operation: () => Promise<Result>,
): Promise<Result> {
  return getMutex(context).runExclusive(operation);
}
