import { findPartGrade, listGradeItems } from '@/database/grades';
import { createManualItem } from '@/domain/grades/gradeItem';
import { deleteGradeItem, saveGradeItem } from '@/use-cases/grades/editGrades';
import { gradeSourcesQuery } from '@/use-cases/grades/gradeQueries';

import { chooseModule } from './noteOperations';

async function listParts({ context }) {
  const items = await listGradeItems(context.database);
  return items.flatMap((item) => item.parts.map((part) => ({ item, part })));
}

async function findGradeId({ context, device }, { item, part }) {
  const key = { itemId: item.id, occurrenceId: part.occurrenceId };
  return (await device.faults.runWithoutFaults(() => findPartGrade(context.database, key))).id;
}

function saveScore({ context }, { item, part }, score) {
  return saveGradeItem(context, item, { ...item, parts: [{ ...part, score }] });
}

/** Each of these is one transaction, so one that rejects must change nothing. */
export const gradeOperations = {
  async addGradeItem(simulation) {
    const { id: moduleId } = await chooseModule(simulation);
    const sources = await gradeSourcesQuery.read(simulation.context, moduleId);
    const source = simulation.chooseFrom([...sources, createManualItem(moduleId)]);
    // A unique weight keeps a module merge from treating two items as duplicates.
    const weight = Number(simulation.createToken().replace('token', '')) / 100;
    const input = { title: source.title || 'Presentation', weight, parts: [] };
    const { itemId } = await saveGradeItem(simulation.context, source, input);
    simulation.model.planner.updateRecord(itemId, { moduleId, sourceId: source.sourceId, weight });
  },

  async enterGrade(simulation) {
    const target = simulation.chooseFrom(await listParts(simulation));
    const points = simulation.chooseFrom([0, 41, 64.5, 100]);
    await saveScore(simulation, target, { points, maxPoints: null });
    simulation.model.planner.updateRecord(await findGradeId(simulation, target), {
      gradeItemId: target.item.id,
      occurrenceId: target.part.occurrenceId,
      points,
    });
  },

  async deleteGrade(simulation) {
    const target = simulation.chooseFrom(
      (await listParts(simulation)).filter(({ part }) => part.score),
    );
    const gradeId = await findGradeId(simulation, target);
    await saveScore(simulation, target, null);
    simulation.model.deletionTimes.set(gradeId, simulation.now);
  },

  async deleteGradeItem(simulation) {
    const { id } = simulation.chooseFrom(await listGradeItems(simulation.context.database));
    await deleteGradeItem(simulation.context, id);
    simulation.model.deletionTimes.set(id, simulation.now);
  },
};
