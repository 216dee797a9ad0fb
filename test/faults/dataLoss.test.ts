import fc from 'fast-check';

import { backupOperations } from './model/backupOperations';
import { calendarLinkOperations } from './model/calendarLinkOperations';
import { classOperations } from './model/classOperations';
import { deletedItemOperations, expectAllItemsToExpire } from './model/deletedItemOperations';
import { editingOperations } from './model/editingOperations';
import { flashcardOperations } from './model/flashcardOperations';
import { gradeOperations } from './model/gradeOperations';
import { historyOperations } from './model/historyOperations';
import { importOperations } from './model/importOperations';
import { flushNotes, noteOperations } from './model/noteOperations';
import { pdfOperations } from './model/pdfOperations';
import { plannerOperations } from './model/plannerOperations';
import { Simulation } from './model/Simulation';
import { systemOperations } from './model/systemOperations';
import { timetableOperations } from './model/timetableOperations';
import { todoSeriesOperations } from './model/todoSeriesOperations';
import { transferOperations } from './model/transferOperations';
import { queryRows } from '../support/backupFixtures';

const OPERATION_COUNT = Number(process.env.FAULT_OPERATION_COUNT ?? 500);
/** A long run prints its counts, and reports a failure without the minutes that shrinking can take. */
const IS_LONG_RUN = process.env.FAULT_OPERATION_COUNT !== undefined;
const TIMEOUT_MS = 120_000 + 100 * OPERATION_COUNT;

/** Rejects if the index differs from the note bodies. */
const SEARCH_INDEX_CHECK = `INSERT INTO note_search (note_search, rank) VALUES ('integrity-check', 1)`;

const OPERATIONS = {
  ...backupOperations,
  ...deletedItemOperations,
  ...editingOperations,
  ...flashcardOperations,
  ...gradeOperations,
  ...historyOperations,
  ...importOperations,
  ...noteOperations,
  ...pdfOperations,
  ...plannerOperations,
  ...systemOperations,
  ...timetableOperations,
  ...classOperations,
  ...calendarLinkOperations,
  ...todoSeriesOperations,
  ...transferOperations,
};

const DEFAULT_WEIGHT = 3;
const WEIGHTS = {
  openNote: 16,
  typeParagraph: 16,
  restoreDeletedItem: 10,
  typeParagraphBeforeBlock: 8,
  typeFlashcard: 8,
  deleteBlock: 8,
  deleteDrawingSelection: 6,
  drawPdfStroke: 8,
  drawStroke: 6,
  insertPdf: 6,
  shareItem: 6,
  acceptPlan: 5,
  addModule: 2,
  advanceOneWeek: 2,
  deleteExam: 2,
  editExam: 2,
  changeClockAndCorrect: 1,
  changeFirstWeekday: 1,
  deleteAssignment: 1,
  deleteGradeItem: 1,
  deleteModule: 1,
  deletePlan: 1,
  deleteStep: 1,
  deleteTerm: 1,
  editTerm: 1,
  exportBackup: 1,
  killApp: 1,
  restoreBackup: 1,
  restoreCloudBackup: 1,
  restoreDamagedBackup: 1,
  restoreTwiceAndRevert: 1,
  revertAfterClockJump: 1,
  revertToRestorePoint: 1,
  shareDuringRestore: 1,
  syncTimetable: 1,
};

const faultArbitrary = fc.oneof(
  { weight: 45, arbitrary: fc.constant(null) },
  { weight: 1, arbitrary: fc.record({ kind: fc.constant('crash'), skipCount: fc.nat(120) }) },
  {
    weight: 3,
    arbitrary: fc.record({
      kind: fc.constant('failedWrite'),
      skipCount: fc.nat(8),
      failureCount: fc.constantFrom(1, 1, 2, 6),
    }),
  },
);

const stepArbitrary = fc.record({
  name: fc.constantFrom(
    ...Object.keys(OPERATIONS).flatMap((name) => Array(WEIGHTS[name] ?? DEFAULT_WEIGHT).fill(name)),
  ),
  choices: fc.array(fc.nat(999), { minLength: 4, maxLength: 4 }),
  fault: faultArbitrary,
});

// Shrinking only removes steps.
const stepsArbitrary = fc.array(fc.noShrink(stepArbitrary), { maxLength: 500, size: 'max' });

/** Runs `steps` on a new device and returns the status of each. */
async function runSteps(steps) {
  jest.clearAllTimers();
  const simulation = await Simulation.create();
  const statuses = [];
  for (const step of steps) statuses.push(await simulation.runStep(OPERATIONS[step.name], step));
  simulation.device.faults.reset();
  await simulation.runStep(flushNotes);
  await simulation.runStep(expectAllItemsToExpire);
  await queryRows(simulation.context, SEARCH_INDEX_CHECK);
  await simulation.context.database.close();
  return statuses;
}

beforeEach(() => jest.useFakeTimers({ doNotFake: ['Date', 'nextTick', 'setImmediate'] }));
afterEach(() => jest.useRealTimers());

it(
  `keeps each saved item in exactly one expected location through ${OPERATION_COUNT} operations`,
  async () => {
    const counts = { completed: 0, failedWrite: 0, crashed: 0, skipped: 0 };
    const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
      for (const status of await runSteps(steps)) counts[status] += 1;
    });

    let { seed } = fc.readConfigureGlobal();
    while (counts.completed + counts.failedWrite + counts.crashed < OPERATION_COUNT) {
      await fc.assert(property, {
        seed,
        numRuns: 1,
        unbiased: true,
        includeErrorInReport: true,
        endOnFailure: IS_LONG_RUN,
      });
      seed += 1;
    }

    if (IS_LONG_RUN) process.stdout.write(`${JSON.stringify(counts)}\n`);
  },
  TIMEOUT_MS,
);
