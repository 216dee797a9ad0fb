import { listTodos } from '@/database/todos';
import { UserFacingError } from '@/domain/UserFacingError';
import { deleteTodoAndLater, editTodoAndLater } from '@/use-cases/todos/editSeries';
import { addTodo, deleteTodos } from '@/use-cases/todos/editTodos';
import { refreshAllSeries } from '@/use-cases/todos/refreshSeries';

import { chooseModule } from './noteOperations';
import { assertPrecondition } from './Simulation';
import { buildTodo } from '../../support/buildTodo';

const EVERY_OTHER_FRIDAY = { kind: 'weekly', intervalWeekCount: 2, weekdayIndexes: [5] };

async function listOccurrences({ context, device }) {
  const todos = await device.faults.runWithoutFaults(() => listTodos(context.database));
  return todos.filter(({ seriesId }) => seriesId !== null);
}

/** The terms decide an occurrence's date, so the model takes it from storage once. */
async function adoptNewOccurrences(simulation, expectedFields = {}) {
  const { planner } = simulation.model;
  for (const { id, seriesId, moduleId, title, dueDate } of await listOccurrences(simulation)) {
    if (planner.hasRecord(id)) continue;
    planner.updateRecord(id, {
      seriesId,
      moduleId,
      title,
      dueDate,
      deletedWithId: null,
      ...expectedFields,
    });
  }
}

/** Each of these is one transaction, so one that rejects must change nothing. */
export const todoSeriesOperations = {
  async addTodoSeries(simulation) {
    const fields = {
      moduleId: (await chooseModule(simulation)).id,
      title: simulation.createToken(),
    };
    const input = buildTodo({ ...fields, type: 'assignment', repeatRule: EVERY_OTHER_FRIDAY });
    await addTodo(simulation.context, input).catch((error) => {
      // The app refuses a series after the last term.
      assertPrecondition(!(error instanceof UserFacingError));
      throw error;
    });
    await adoptNewOccurrences(simulation, fields);
  },

  async renameLaterOccurrences(simulation) {
    const todo = simulation.chooseFrom(await listOccurrences(simulation));
    const title = simulation.createToken();
    await editTodoAndLater(simulation.context, todo.id, { ...todo, title });
    const { planner } = simulation.model;
    for (const id of planner.listOccurrenceIdsFrom(todo.id)) planner.updateRecord(id, { title });
  },

  async deleteLaterOccurrences(simulation) {
    const todo = simulation.chooseFrom(await listOccurrences(simulation));
    await deleteTodoAndLater(simulation.context, todo.id);
    const { planner, deletionTimes } = simulation.model;
    for (const id of planner.listOccurrenceIdsFrom(todo.id)) {
      if (deletionTimes.has(id)) continue;
      planner.updateRecord(id, { deletedWithId: todo.id });
      deletionTimes.set(id, simulation.now);
    }
  },

  async clearEarlierOccurrences(simulation) {
    const occurrences = await listOccurrences(simulation);
    const { seriesId, dueDate } = simulation.chooseFrom(occurrences);
    const todoIds = occurrences
      .filter((todo) => todo.seriesId === seriesId && todo.dueDate <= dueDate)
      .map(({ id }) => id);
    await deleteTodos(simulation.context, todoIds);
    for (const id of todoIds) simulation.model.deletionTimes.set(id, simulation.now);
  },

  async refreshTodoSeries(simulation) {
    await refreshAllSeries(simulation.context);
    await adoptNewOccurrences(simulation);
  },
};
