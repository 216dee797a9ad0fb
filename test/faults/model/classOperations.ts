import { listSeriesClassesBetween } from '@/database/classSeries';
import { listTerms } from '@/database/terms';
import { deleteSeriesClasses } from '@/use-cases/classes/deleteClasses';
import { addClassSeries, editClassSeries } from '@/use-cases/classes/editClasses';

import { chooseModule } from './noteOperations';
import { buildClassPattern } from '../../support/classFixtures';

const CLASS_RANGE = [new Date(2026, 0, 1), new Date(2029, 0, 1)];

async function chooseSeries(simulation) {
  const classes = await listSeriesClassesBetween(simulation.context.database, ...CLASS_RANGE);
  return simulation.chooseFrom(classes).occurrence.series;
}

async function buildInput(simulation, termId) {
  const moduleId = (await chooseModule(simulation)).id;
  return { moduleId, termId, pattern: buildClassPattern({ location: simulation.createToken() }) };
}

function recordSeries({ model }, seriesId, { moduleId, termId, pattern: { location } }) {
  model.planner.updateRecord(seriesId, { moduleId, termId, location });
}

export const classOperations = {
  async addClassSeries(simulation) {
    const term = simulation.chooseFrom(await listTerms(simulation.context.database));
    const input = await buildInput(simulation, term.id);
    recordSeries(simulation, await addClassSeries(simulation.context, input), input);
  },

  async editClassSeries(simulation) {
    const { id, termId } = await chooseSeries(simulation);
    const input = await buildInput(simulation, termId);
    await editClassSeries(simulation.context, { seriesId: id, fromDate: null }, input);
    recordSeries(simulation, id, input);
  },

  async deleteClassSeries(simulation) {
    const { id } = await chooseSeries(simulation);
    await deleteSeriesClasses(simulation.context, { seriesId: id, fromDate: null });
    simulation.model.deletionTimes.set(id, simulation.now);
  },
};
