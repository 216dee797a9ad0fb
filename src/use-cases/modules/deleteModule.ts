import { updateModule } from '@/database/modules';

import type { AppContext } from '../AppContext';

/** Hides the module with its notes, to-dos, exams and classes, and closes its open note. */
export function deleteModule(
  { database, services, openNote }: AppContext,
  moduleId: string,
): Promise<void> {
  return openNote.runWithNotesUnloaded('all', async () => {
    await updateModule(database, moduleId, { deletedAt: services.clock.getCurrentTime() });
    const openKey = openNote.store.getState().request?.noteKey;
    if (openKey?.moduleId === moduleId) openNote.redirectRequest(openKey, null);
  });
}

export function restoreModule({ database }: AppContext, moduleId: string): Promise<void> {
  return updateModule(database, moduleId, { deletedAt: null });
}
