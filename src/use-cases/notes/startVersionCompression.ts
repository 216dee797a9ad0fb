import { findUncompressedVersion, replaceCompressedBody } from '@/database/noteVersions';
import { noteVersions } from '@/database/schema/notes';
import { recompressVersion } from '@/domain/notes/versionCompression';

import type { AppContext } from '../AppContext';
import { runInTimeSlices } from '../runInTimeSlices';

/** Longer than the transition that follows closing a note. */
const COMPRESSION_DELAY_MS = 2000;

async function compressNextVersion({ database }: AppContext): Promise<void> {
  const version = await findUncompressedVersion(database);
  if (!version) return;
  const compressedBody = await runInTimeSlices(recompressVersion(version.compressedBody));
  if (compressedBody.length < version.compressedBody.length) {
    await replaceCompressedBody(database, version, compressedBody);
  }
}

/** Compresses long versions after they are saved. Each update schedules the next. Returns a function that stops. */
export function startVersionCompression(context: AppContext): () => void {
  let timeoutId: ReturnType<typeof setTimeout> | undefined;
  const unsubscribe = context.database.subscribeToTables([noteVersions], () => {
    clearTimeout(timeoutId);
    timeoutId = setTimeout(() => {
      compressNextVersion(context).catch((error: unknown) =>
        context.services.diagnostics.reportError(error),
      );
    }, COMPRESSION_DELAY_MS);
  });
  return () => {
    unsubscribe();
    clearTimeout(timeoutId);
  };
}
