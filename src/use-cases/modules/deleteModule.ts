import { listModules, updateModule } from '@/database/modules';
import { isSameModuleName } from '@/domain/modules/moduleInput';

import type { AppContext } from '../AppContext';
import { mergeModuleRows, redirectOpenNote } from './mergeModules';

/** Hides the module with its notes, to-dos, exams and classes, and closes its open note. */
export function deleteModule(
  { database, services, noteSessions }: AppContext,
  moduleId: string,
): Promise<void> {
  return noteSessions.runWithNotesUnloaded('all', async () => {
    await updateModule(database, moduleId, { deletedAt: services.clock.getCurrentTime() });
    const openKey = noteSessions.store.getState().request?.noteKey;
    if (openKey?.moduleId === moduleId) noteSessions.redirectRequest(openKey, null);
  });
}

/** If the student has since added the same module again, that one is merged into the restored one. */
export function restoreModule(context: AppContext, moduleId: string): Promise<void> {
  const { database, services, noteSessions } = context;
  return noteSessions.runWithNotesUnloaded('all', async () => {
    const merge = await database.runTransaction(async (transaction) => {
      await updateModule(transaction, moduleId, { deletedAt: null });
      const modules = await listModules(transaction);
      const restored = modules.find(({ id }) => id === moduleId);
      const duplicate =
        restored &&
        modules.find((other) => other !== restored && isSameModuleName(other, restored));
      if (!duplicate) return null;
      const moduleIds = { sourceId: duplicate.id, targetId: moduleId };
      await mergeModuleRows(transaction, moduleIds, services.clock.getCurrentTime());
      return moduleIds;
    });
    if (merge) redirectOpenNote(context, merge);
  });
}
