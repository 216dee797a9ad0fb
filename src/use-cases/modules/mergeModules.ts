import { deleteModuleRow, findModule } from '@/database/modules';
import { listModuleNoteRows, reassignModuleRows } from '@/database/reassignModuleRows';

import type { AppContext } from '../AppContext';
import { assignNoteKey } from '../note-storage/mergeNotes';

/** Moves everything in the source module to the target. Notes of the same week are appended. */
export function mergeModules(
  { database, services, noteSessions }: AppContext,
  { sourceId, targetId }: { sourceId: string; targetId: string },
): Promise<void> {
  return noteSessions.runWithNotesUnloaded('all', async () => {
    await database.runTransaction(async (transaction) => {
      if (sourceId === targetId || !(await findModule(transaction, targetId))) {
        throw new Error(`targetId must name another existing module, received ${targetId}`);
      }
      const now = services.clock.getCurrentTime();
      for (const { id, weekId } of await listModuleNoteRows(transaction, sourceId)) {
        await assignNoteKey(transaction, id, { moduleId: targetId, weekId }, now);
      }
      await reassignModuleRows(transaction, sourceId, targetId);
      await deleteModuleRow(transaction, sourceId);
    });
    const openKey = noteSessions.store.getState().request?.noteKey;
    if (openKey?.moduleId === sourceId)
      noteSessions.redirectRequest(openKey, { ...openKey, moduleId: targetId });
  });
}
