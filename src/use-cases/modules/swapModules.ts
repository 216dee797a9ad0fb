import { listModules, updateModule } from '@/database/modules';

import type { AppContext } from '../AppContext';

/** Exchanges the positions of two modules in the student's order. */
export function swapModules(
  { database }: AppContext,
  firstId: string,
  secondId: string,
): Promise<void> {
  const replacementIds = new Map([
    [firstId, secondId],
    [secondId, firstId],
  ]);
  return database.runTransaction(async (transaction) => {
    for (const [sortIndex, { id }] of (await listModules(transaction)).entries())
      await updateModule(transaction, replacementIds.get(id) ?? id, { sortIndex });
  });
}
