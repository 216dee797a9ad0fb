import { addDays } from 'date-fns/addDays';

import { UserFacingError } from '@/domain/UserFacingError';
import {
  listDeletedItems,
  purgeDeletedItems,
  purgeExpiredItems,
  restoreDeletedItem,
} from '@/use-cases/deleted-items/deletedItems';

import { calendarLinkOperations } from './calendarLinkOperations';
import { classOperations } from './classOperations';
import { editingOperations } from './editingOperations';
import { gradeOperations } from './gradeOperations';
import { flushNotes, noteOperations } from './noteOperations';
import { pdfOperations } from './pdfOperations';
import { plannerOperations } from './plannerOperations';
import { readDeletedIds } from './readStorage';
import { assertPrecondition } from './Simulation';
import { timetableOperations } from './timetableOperations';
import { todoSeriesOperations } from './todoSeriesOperations';

const DELETE_OPERATIONS = Object.entries({
  ...calendarLinkOperations,
  ...editingOperations,
  ...gradeOperations,
  ...noteOperations,
  ...pdfOperations,
  ...plannerOperations,
  ...timetableOperations,
  ...classOperations,
  ...todoSeriesOperations,
}).flatMap(([name, operation]) => (name.startsWith('delete') ? operation : []));

async function chooseDeletedItem(simulation) {
  await flushNotes(simulation);
  return simulation.chooseFrom(await listDeletedItems(simulation.context));
}

/** The app may purge an item only if 30 days of true time have passed since its deletion. */
async function runExpiryCheck({ context, device, model }, trueTime) {
  try {
    await purgeExpiredItems(context);
  } finally {
    const storedIds = await device.faults.runWithoutFaults(() => readDeletedIds(context));
    for (const [id, deletedAt] of model.deletionTimes) {
      if (addDays(deletedAt, 30) < trueTime && !storedIds.has(id)) model.purgeDeletedItem(id);
    }
  }
}

async function advanceDays(simulation, dayCount) {
  await flushNotes(simulation);
  simulation.context.services.clock.setCurrentTime(addDays(simulation.now, dayCount));
  await runExpiryCheck(simulation, simulation.now);
}

/** The app comes to the foreground before the clock changes, while it is wrong, and afterwards. */
async function runWithWrongClock(simulation, operation) {
  const { clock } = simulation.context.services;
  await flushNotes(simulation);
  const trueTime = simulation.now;
  await runExpiryCheck(simulation, trueTime);

  const { deletionTimes } = simulation.model;
  const previousTimes = new Map(deletionTimes);
  clock.setCurrentTime(addDays(trueTime, simulation.chooseFrom([-365, -40, -20, 35, 365])));
  try {
    await runExpiryCheck(simulation, trueTime);
    await operation?.(simulation);
    await flushNotes(simulation);
  } finally {
    clock.setCurrentTime(trueTime);
    for (const [id, deletedAt] of deletionTimes) {
      if (previousTimes.get(id) !== deletedAt) deletionTimes.set(id, trueTime);
    }
  }
  await runExpiryCheck(simulation, trueTime);
}

/** No earlier clock change may keep an item for ever. */
export async function expectAllItemsToExpire(simulation) {
  for (let index = 0; index < 12; index += 1) await advanceDays(simulation, 50);
  expect([...(await readDeletedIds(simulation.context))]).toEqual([]);
}

export const deletedItemOperations = {
  async restoreDeletedItem(simulation) {
    const item = await chooseDeletedItem(simulation);
    const restoration = restoreDeletedItem(simulation.context, item).catch((error) => {
      // The app refuses a term whose weeks another term has taken.
      assertPrecondition(!(item.kind.name === 'term' && error instanceof UserFacingError));
      throw error;
    });
    await simulation.expectAtomicChange(restoration, (model) =>
      model.restoreDeletedItem(item.id, simulation.now),
    );
  },

  async purgeDeletedItem(simulation) {
    const item = await chooseDeletedItem(simulation);
    await simulation.expectAtomicChange(purgeDeletedItems(simulation.context, [item]), (model) =>
      model.purgeDeletedItem(item.id),
    );
  },

  advanceOneWeek: (simulation) => advanceDays(simulation, 7),

  changeClockAndCorrect: (simulation) => runWithWrongClock(simulation),

  deleteWithWrongClock: (simulation) =>
    runWithWrongClock(simulation, simulation.chooseFrom(DELETE_OPERATIONS)),
};
