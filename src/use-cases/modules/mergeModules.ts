import { deleteDuplicateClasses } from '@/database/classes';
import type { QueryExecutor } from '@/database/Database';
import { deleteModuleRow, findModule } from '@/database/modules';
import { listModuleNoteRows, reassignModuleRows } from '@/database/reassignModuleRows';

import type { AppContext } from '../AppContext';
import { mergeModuleGrades } from '../grades/editGrades';
import { assignNoteKey } from '../note-storage/mergeNotes';

interface MergedModuleIds {
  sourceId: string;
  targetId: string;
}

/** The notes of both modules must be unloaded. */
export async function mergeModuleRows(
  transaction: QueryExecutor,
  { sourceId, targetId }: MergedModuleIds,
  now: Date,
): Promise<void> {
  if (sourceId === targetId || !(await findModule(transaction, targetId))) {
    throw new Error(`targetId must name another existing module, received ${targetId}`);
  }
  for (const { id, weekId } of await listModuleNoteRows(transaction, sourceId)) {
    await assignNoteKey(transaction, id, { moduleId: targetId, weekId }, now);
  }
  await mergeModuleGrades(transaction, { sourceId, targetId }, now);
  await reassignModuleRows(transaction, sourceId, targetId);
  await deleteDuplicateClasses(transaction, targetId);
  await deleteModuleRow(transaction, sourceId);
}

export function redirectOpenNote(
  { noteSessions }: AppContext,
  { sourceId, targetId }: MergedModuleIds,
): void {
  const openKey = noteSessions.store.getState().request?.noteKey;
  if (openKey?.moduleId === sourceId)
    noteSessions.redirectRequest(openKey, { ...openKey, moduleId: targetId });
}

/** Moves everything in the source module to the target. Notes of the same week are appended. */
export function mergeModules(context: AppContext, moduleIds: MergedModuleIds): Promise<void> {
  const { database, services, noteSessions } = context;
  return noteSessions.runWithNotesUnloaded('all', async () => {
    await database.runTransaction((transaction) =>
      mergeModuleRows(transaction, moduleIds, services.clock.getCurrentTime()),
    );
    redirectOpenNote(context, moduleIds);
  });
}
