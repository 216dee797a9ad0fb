import { updateModule } from '@/database/modules';

import type { AppContext } from '../AppContext';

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

export function restoreModule({ database }: AppContext, moduleId: string): Promise<void> {
  return updateModule(database, moduleId, { deletedAt: null });
}
