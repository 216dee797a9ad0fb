import { eq } from 'drizzle-orm';

import type { ProgressListener } from '@/domain/progress';

import type { QueryExecutor } from '../Database';
import { forEachRow } from '../forEachRow';
import { buildSearchColumns, getNoteBodyById } from '../noteBodies';
import { noteBodies } from '../schema/notes';

/** Fills the columns that `writeCloudSnapshot` cleared. Triggers update the full-text index. */
export async function rebuildSearchText(
  transaction: QueryExecutor,
  onProgress: ProgressListener,
): Promise<void> {
  // The index is written fastest in the order of its rowids.
  const rows = await transaction
    .select({ noteId: noteBodies.noteId })
    .from(noteBodies)
    .orderBy(noteBodies.id);
  await forEachRow(rows, onProgress, async ({ noteId }) => {
    const columns = buildSearchColumns(await getNoteBodyById(transaction, noteId));
    await transaction.update(noteBodies).set(columns).where(eq(noteBodies.noteId, noteId));
  });
}
