import { getDeviceState } from '@/database/deviceState';
import { PENDING_SHARES } from '@/database/shareInbox';
import { restoreBackup } from '@/use-cases/backup/restoreBackup';
import { appendShare } from '@/use-cases/share-intake/appendShare';
import { moveAppendedShare } from '@/use-cases/share-intake/moveAppendedShare';
import { processShares } from '@/use-cases/share-intake/processShares';
import { waitForAll } from '@/use-cases/waitForAll';

import { expectRestore, stageRandomBackup } from './backupOperations';
import { chooseModule, chooseNoteKey } from './noteOperations';
import { assertPrecondition } from './Simulation';

/** Puts text or an image in the system's slot and returns its token. */
async function receiveShare(simulation) {
  const { share } = simulation.context.services;
  // A new share would overwrite one that a fault left in the slot, so the step only retries that one.
  const isSlotEmpty = (await share.getSharedPayloads()).length === 0;
  if (!isSlotEmpty) await processShares(simulation.context);
  assertPrecondition(isSlotEmpty);

  const token = simulation.createToken();
  const item = simulation.chooseFrom([
    { kind: 'text', text: token },
    { kind: 'file', fileName: token, mimeType: 'image/jpeg', content: token },
  ]);
  share.receiveShare([item]);
  simulation.model.addShare(token);
  return token;
}

export const transferOperations = {
  async shareItem(simulation) {
    await receiveShare(simulation);
    await processShares(simulation.context);
  },

  async shareWhileOpeningNote(simulation) {
    const { context } = simulation;
    const noteKey = await chooseNoteKey(simulation);
    await receiveShare(simulation);
    async function openNoteAfterQueries(queryCount) {
      for (let index = 0; index < queryCount; index += 1) {
        await getDeviceState(context.database, PENDING_SHARES);
      }
      await context.noteSessions.open(noteKey);
    }
    const queryCount = simulation.chooseFrom([4, 5, 6, 7, 8, 9, 10]);
    await waitForAll([processShares(context), openNoteAfterQueries(queryCount)]);
  },

  async shareAndMoveItem(simulation) {
    const { context } = simulation;
    const module = await chooseModule(simulation);
    const token = await receiveShare(simulation);
    const heldShares = await getDeviceState(context.database, PENDING_SHARES);
    const [share] = (await processShares(context)).appendedShares;
    assertPrecondition(share && heldShares.length === 0);
    await moveAppendedShare(context, share, { module, week: share.week });
    simulation.model.appendItems((_, itemToken) => itemToken === token, {
      container: 'note',
      moduleId: module.id,
      weekId: share.week.id,
    });
  },

  async chooseShareModule(simulation) {
    const { context } = simulation;
    const share = simulation.chooseFrom(await getDeviceState(context.database, PENDING_SHARES));
    await appendShare(context, share, await chooseModule(simulation));
  },

  async shareDuringRestore(simulation) {
    const { context } = simulation;
    const { backup, model } = await stageRandomBackup(simulation);
    await receiveShare(simulation);
    let intake;
    function startIntake() {
      intake ??= Promise.allSettled([processShares(context)]);
    }
    try {
      await expectRestore(
        simulation,
        () => restoreBackup(context, backup, { onProgress: startIntake }),
        model,
      );
    } finally {
      await intake;
    }
  },
};
