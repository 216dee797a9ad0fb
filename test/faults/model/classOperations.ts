import { listSeriesClassesBetween } from '@/database/classSeries';
import { listTerms } from '@/database/terms';
import { listWeeks } from '@/database/weeks';
import { addCalendarDays } from '@/domain/calendar/calendarDate';
import { listWeekDates } from '@/domain/schedule/classSeries';
import { deleteSeriesClasses } from '@/use-cases/classes/deleteClasses';
import {
  addClassSeries,
  editClassSeries,
  moveClass,
  setClassCancelled,
} from '@/use-cases/classes/editClasses';

import { WEDNESDAYS } from './classRecords';
import { chooseModule } from './noteOperations';
import { assertPrecondition } from './Simulation';
import { buildClassPattern } from '../../support/classFixtures';

const CLASS_RANGE = [new Date(2026, 0, 1), new Date(2029, 0, 1)];
const NO_EXCEPTION = { movedLocation: null, isCancelled: false };

async function chooseClass(simulation) {
  const classes = await listSeriesClassesBetween(simulation.context.database, ...CLASS_RANGE);
  const { series, originalDate, status } = simulation.chooseFrom(classes).occurrence;
  const hasEarlierClass = classes.some(
    ({ occurrence }) =>
      occurrence.series.id === series.id && occurrence.originalDate < originalDate,
  );
  const { id: seriesId, moduleId, termId } = series;
  return { seriesId, moduleId, termId, originalDate, status, hasEarlierClass };
}

function buildInput(simulation, moduleId, termId) {
  return { moduleId, termId, pattern: buildClassPattern({ location: simulation.createToken() }) };
}

function listClassEntries({ model }, seriesId) {
  return Object.entries(model.planner.getRecord(seriesId).classesByDate);
}

/** `getChanges(date)` returns the changed fields of that date's class, or false for none. */
function updateClasses(simulation, seriesId, getChanges) {
  const entries = listClassEntries(simulation, seriesId).map(([date, record]) => [
    date,
    { ...record, ...getChanges(date) },
  ]);
  simulation.model.planner.updateRecord(seriesId, { classesByDate: Object.fromEntries(entries) });
}

async function listTaughtDates(simulation, termId) {
  return (await listWeeks(simulation.context.database))
    .filter((week) => week.termId === termId && week.isTeaching)
    .flatMap(listWeekDates);
}

/** An edit discards the moves and cancellations of weeks that are no longer taught. */
async function editClasses(simulation, range, input) {
  const taughtDates = await listTaughtDates(simulation, input.termId);
  // The app refuses a series in a term without a teaching week.
  assertPrecondition(taughtDates.length > 0);
  await editClassSeries(simulation.context, range, input);

  const { location } = input.pattern;
  simulation.model.planner.updateRecord(range.seriesId, { moduleId: input.moduleId });
  updateClasses(simulation, range.seriesId, (date) => {
    if (range.fromDate && date < range.fromDate) return false;
    return taughtDates.includes(date) ? { location } : { location, ...NO_EXCEPTION };
  });
}

export const classOperations = {
  async addClassSeries(simulation) {
    const { id: termId } = simulation.chooseFrom(await listTerms(simulation.context.database));
    assertPrecondition((await listTaughtDates(simulation, termId)).length > 0);
    const { id: moduleId } = await chooseModule(simulation);
    const input = buildInput(simulation, moduleId, termId);
    const seriesId = await addClassSeries(simulation.context, input);

    const record = { location: input.pattern.location, ...NO_EXCEPTION };
    const classesByDate = Object.fromEntries(WEDNESDAYS.map((date) => [date, record]));
    simulation.model.planner.updateRecord(seriesId, {
      moduleId,
      termId,
      splitFromId: null,
      classesByDate,
    });
  },

  async editClassSeries(simulation) {
    const { seriesId, termId } = await chooseClass(simulation);
    const input = buildInput(simulation, (await chooseModule(simulation)).id, termId);
    await editClasses(simulation, { seriesId, fromDate: null }, input);
  },

  async editLaterClasses(simulation) {
    const { seriesId, moduleId, termId, originalDate, hasEarlierClass } =
      await chooseClass(simulation);
    assertPrecondition(hasEarlierClass);
    const input = buildInput(simulation, moduleId, termId);
    await editClasses(simulation, { seriesId, fromDate: originalDate }, input);
  },

  async moveClass(simulation) {
    const key = await chooseClass(simulation);
    const location = simulation.createToken();
    const movedClass = {
      ...buildClassPattern({ location }),
      date: addCalendarDays(key.originalDate, 1),
    };
    await moveClass(simulation.context, key, movedClass);
    updateClasses(
      simulation,
      key.seriesId,
      (date) => date === key.originalDate && { movedLocation: location },
    );
  },

  async toggleClassCancellation(simulation) {
    const key = await chooseClass(simulation);
    const isCancelled = key.status !== 'cancelled';
    await setClassCancelled(simulation.context, key, isCancelled);
    updateClasses(simulation, key.seriesId, (date) => date === key.originalDate && { isCancelled });
  },

  async deleteLaterClasses(simulation) {
    const { seriesId, moduleId, termId, originalDate, hasEarlierClass } =
      await chooseClass(simulation);
    assertPrecondition(hasEarlierClass);
    const deletedId = await deleteSeriesClasses(simulation.context, {
      seriesId,
      fromDate: originalDate,
    });

    const { planner, deletionTimes } = simulation.model;
    const entries = listClassEntries(simulation, seriesId);
    const earlier = Object.fromEntries(entries.filter(([date]) => date < originalDate));
    const later = Object.fromEntries(entries.filter(([date]) => date >= originalDate));
    planner.updateRecord(seriesId, { classesByDate: earlier });
    planner.updateRecord(deletedId, {
      moduleId,
      termId,
      splitFromId: seriesId,
      classesByDate: later,
    });
    deletionTimes.set(deletedId, simulation.now);
  },

  async deleteClassSeries(simulation) {
    const { seriesId } = await chooseClass(simulation);
    await deleteSeriesClasses(simulation.context, { seriesId, fromDate: null });
    simulation.model.deletionTimes.set(seriesId, simulation.now);
  },
};
