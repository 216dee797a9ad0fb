import { listModules } from '@/database/modules';
import { getNoteBody } from '@/database/noteBodies';
import { findNoteVersion, listNoteVersions } from '@/database/noteVersions';
import { listWeeks } from '@/database/weeks';
import { toCalendarDate } from '@/domain/calendar/calendarDate';
import { findWeekContaining } from '@/domain/calendar/week';
import { isDocumentEmpty } from '@/domain/document/documentContent';
import { deleteModule } from '@/use-cases/modules/deleteModule';
import { addModule } from '@/use-cases/modules/editModules';
import { mergeModules } from '@/use-cases/modules/mergeModules';
import { deleteNote } from '@/use-cases/notes/deleteNote';
import { moveNote } from '@/use-cases/notes/moveNote';
import { restoreNoteVersion } from '@/use-cases/notes/restoreNoteVersion';

import { assertPrecondition, START_TIME } from './Simulation';

export async function chooseModule(simulation) {
  return simulation.chooseFrom(await listModules(simulation.context.database));
}

/** Uses only two weeks, so that moves, restores and shares often meet an existing or open note. */
export async function chooseNoteKey(simulation) {
  const weeks = await listWeeks(simulation.context.database);
  const week = findWeekContaining(
    weeks,
    toCalendarDate(simulation.chooseFrom([START_TIME, simulation.now])),
  );
  assertPrecondition(week);
  return { moduleId: (await chooseModule(simulation)).id, weekId: week.id };
}

export function flushNotes(simulation) {
  return simulation.expectAllSaved(() => simulation.context.noteSessions.flush());
}

async function getVersionId({ database }, noteKey, body) {
  for (const { id } of await listNoteVersions(database, noteKey)) {
    const version = await findNoteVersion(database, id);
    if (JSON.stringify(version.body) === JSON.stringify(body)) return id;
  }
  throw new Error('No version holds the body that restoreNoteVersion replaced');
}

export const noteOperations = {
  async openNote(simulation) {
    await simulation.context.noteSessions.open(await chooseNoteKey(simulation));
  },

  closeNote: ({ context }) => context.noteSessions.close(),

  async moveNote(simulation) {
    const sourceKey = simulation.device.session?.noteKey ?? (await chooseNoteKey(simulation));
    const targetKey = await chooseNoteKey(simulation);
    await simulation.expectAtomicChange(
      moveNote(simulation.context, sourceKey, targetKey),
      (model) => model.updateNote(sourceKey, targetKey),
    );
  },

  async deleteNote(simulation) {
    const noteKey = await chooseNoteKey(simulation);
    const deletedNoteId = await deleteNote(simulation.context, noteKey);
    simulation.model.updateNote(noteKey, { deletedNoteId });
    if (deletedNoteId) simulation.model.deletionTimes.set(deletedNoteId, simulation.now);
  },

  /** The model has no history, so a second restore must bring back the replaced body. */
  restoreVersionAndRevert: (simulation) =>
    simulation.device.faults.runWithoutFaults(async () => {
      const { context } = simulation;
      const noteKey = await chooseNoteKey(simulation);
      await flushNotes(simulation);
      const body = await getNoteBody(context.database, noteKey);
      assertPrecondition(!isDocumentEmpty(body));
      const version = simulation.chooseFrom(await listNoteVersions(context.database, noteKey));
      await restoreNoteVersion(context, version.id);
      await restoreNoteVersion(context, await getVersionId(context, noteKey, body));
    }),

  addModule: (simulation) =>
    addModule(simulation.context, { code: null, title: simulation.createToken() }),

  async deleteModule(simulation) {
    const { id } = await chooseModule(simulation);
    await simulation.expectAllSaved(() => deleteModule(simulation.context, id));
    simulation.model.deletionTimes.set(id, simulation.now);
  },

  async mergeModules(simulation) {
    const { id: sourceId } = await chooseModule(simulation);
    const { id: targetId } = await chooseModule(simulation);
    assertPrecondition(sourceId !== targetId);
    await simulation.expectAtomicChange(
      mergeModules(simulation.context, { sourceId, targetId }),
      (model) => model.mergeModules(sourceId, targetId),
    );
  },
};
