import { moveNote } from '@/use-cases/notes/moveNote';

import { getActivePage } from './editingOperations';
import { chooseNoteKey, flushNotes } from './noteOperations';
import { assertPrecondition } from './Simulation';
import { buildParagraph } from '../../support/documentBuilders';
import { getStoredText, getVersionTexts } from '../../support/noteFixtures';

/** Returns the text of the note and of each of its versions. */
async function listRecoverableTexts(context, noteKey) {
  const versionTexts = await getVersionTexts(context, noteKey);
  return [await getStoredText(context, noteKey), ...versionTexts].filter(Boolean);
}

/** The model has no history, so each of these checks the stored versions itself. */
export const historyOperations = {
  removeSavedParagraph: (simulation) =>
    simulation.device.faults.runWithoutFaults(async () => {
      const page = getActivePage(simulation);
      const token = simulation.createToken();
      page.spliceBlocks(0, 0, [buildParagraph(token)]);
      await flushNotes(simulation);

      page.spliceBlocks(0, 1, []);
      await flushNotes(simulation);

      const texts = await getVersionTexts(simulation.context, simulation.device.session.noteKey);
      expect(texts.flatMap((text) => text.split('\n'))).toContain(token);
    }),

  mergeHistories: (simulation) =>
    simulation.device.faults.runWithoutFaults(async () => {
      const { context, device, model } = simulation;
      assertPrecondition(device.session);
      const sourceKey = device.session.noteKey;
      const targetKey = await chooseNoteKey(simulation);
      await flushNotes(simulation);
      const expectedTexts = [
        ...(await listRecoverableTexts(context, sourceKey)),
        ...(await listRecoverableTexts(context, targetKey)),
      ];

      await moveNote(context, sourceKey, targetKey);
      model.updateNote(sourceKey, targetKey);

      const texts = await listRecoverableTexts(context, targetKey);
      expect(texts).toEqual(expect.arrayContaining(expectedTexts));
    }),
};
