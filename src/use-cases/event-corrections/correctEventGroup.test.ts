import { listClassesBetween } from '@/database/classes';
import { listExams } from '@/database/exams';
import MIGRATIONS from '@/database/migrations/bundle.json';
import { listModules } from '@/database/modules';
import { listTodos } from '@/database/todos';
import { correctDraft, listSourceEventGroups } from '@/domain/setup/correctDraft';
import { parseIcsCalendar } from '@/domain/timetable/ics/parseIcsCalendar';
import { ALGEBRA_LAB, ETHICS_TEST, ICS_TEXT } from '@test/support/correctionFixtures';
import { createTestContext } from '@test/support/createTestContext';
import { findModuleByCode, getNoteKey, TIMETABLE_CALENDAR } from '@test/support/timetableFixtures';

import { completeCorrectedSetup } from './completeCorrectedSetup';
import { correctEventGroup } from './correctEventGroup';
import { listEventGroups, loadCorrectionState } from './loadEventGroups';
import { addModule } from '../modules/editModules';
import { mergeModules } from '../modules/mergeModules';
import { getOrCreateNoteId } from '../note-storage/noteStorage';
import { completeSetup } from '../timetable/completeSetup';
import {
  createDraftFromCalendars,
  createDraftFromTimetable,
  readFileTimetable,
} from '../timetable/readTimetable';
import { connectCalendars, importTimetableFile, syncTimetable } from '../timetable/syncTimetable';

const NEW_MODULE = { id: 'new', code: null, title: 'Computing', color: 'blue' };

let context;
beforeEach(async () => {
  context = await createTestContext({ now: new Date(2026, 9, 28, 12) });
});

function pickFile() {
  return context.services.fileStorage.addPickedFile({ fileName: 'a.ics', content: ICS_TEXT });
}

async function createFileDraft() {
  return createDraftFromTimetable(context, await readFileTimetable(context, pickFile()));
}

const SOURCES = [
  {
    source: 'a calendar',
    async createDraft() {
      const { calendar } = context.services;
      calendar.permissionStatus = 'granted';
      calendar.setCalendar(TIMETABLE_CALENDAR, parseIcsCalendar(ICS_TEXT).events);
      return createDraftFromCalendars(context, await calendar.listCalendars());
    },
    readAgain: () => syncTimetable(context),
  },
  {
    source: 'a file',
    createDraft: createFileDraft,
    readAgain: () => importTimetableFile(context, pickFile()),
  },
];

async function correctGroup(label, choice) {
  const feed = context.timetableSync.store.getState().sourceTimetable?.uncorrected;
  const groups = listEventGroups(await loadCorrectionState(context.database), feed);
  await correctEventGroup(context, groups.find((group) => group.label === label).key, choice);
}

async function countClassesByModule() {
  const classes = await listClassesBetween(context.database, new Date(2026, 0), new Date(2028, 0));
  return Object.fromEntries(
    (await listModules(context.database)).map(({ id, title }) => [
      title,
      classes.filter(({ moduleId }) => moduleId === id).length,
    ]),
  );
}

describe.each(SOURCES)('a correction after set-up from $source', ({ createDraft, readAgain }) => {
  let algebra;
  let ethics;
  beforeEach(async () => {
    await completeSetup(context, await createDraft());
    await syncTimetable(context);
    algebra = await findModuleByCode(context, 'MATH101');
    ethics = await findModuleByCode(context, 'PHIL220');
  });

  it('moves classes to another module at once', async () => {
    await correctGroup(ALGEBRA_LAB, { role: 'class', module: ethics });

    expect(await countClassesByModule()).toEqual({ Algebra: 10, Ethics: 19 });
  });

  it('keeps a split when the source is read again', async () => {
    await correctGroup(ALGEBRA_LAB, { role: 'class', module: NEW_MODULE });

    await readAgain();

    expect(await countClassesByModule()).toEqual({ Algebra: 10, Ethics: 11, Computing: 8 });
  });

  it('keeps ignored classes out when the source is read again', async () => {
    await correctGroup(ALGEBRA_LAB, { role: 'ignored', module: algebra });

    await readAgain();

    expect(await countClassesByModule()).toEqual({ Algebra: 10, Ethics: 11 });
  });

  it('restores the detected classes when it is reverted', async () => {
    await correctGroup(ALGEBRA_LAB, { role: 'ignored', module: algebra });

    await correctGroup(ALGEBRA_LAB, null);

    expect(await countClassesByModule()).toEqual({ Algebra: 18, Ethics: 11 });
  });

  it('deletes the empty module of a split that is reverted', async () => {
    await correctGroup(ALGEBRA_LAB, { role: 'class', module: NEW_MODULE });

    await correctGroup(ALGEBRA_LAB, null);

    expect(await countClassesByModule()).toEqual({ Algebra: 18, Ethics: 11 });
  });

  it('keeps the module of a reverted split if it has a note', async () => {
    await correctGroup(ALGEBRA_LAB, { role: 'class', module: NEW_MODULE });
    await getOrCreateNoteId(context, context.database, await getNoteKey(context, null));

    await correctGroup(ALGEBRA_LAB, null);

    expect(await countClassesByModule()).toEqual({ Algebra: 18, Ethics: 11, Computing: 0 });
  });

  it('keeps a module added by hand when a move to it is reverted', async () => {
    await addModule(context, { code: 'CS100', title: 'Computing', color: 'blue', termIds: [] });
    await correctGroup(ALGEBRA_LAB, {
      role: 'class',
      module: await findModuleByCode(context, 'CS100'),
    });

    await correctGroup(ALGEBRA_LAB, null);

    expect(await countClassesByModule()).toEqual({ Algebra: 18, Ethics: 11, Computing: 0 });
  });

  it('follows its module into a merge', async () => {
    await correctGroup(ALGEBRA_LAB, { role: 'class', module: NEW_MODULE });

    await mergeModules(context, { sourceId: NEW_MODULE.id, targetId: ethics.id });
    await readAgain();

    expect(await countClassesByModule()).toEqual({ Algebra: 10, Ethics: 19 });
  });

  it('makes a class of an event in no module', async () => {
    await correctGroup('Study day', { role: 'class', module: ethics });

    expect(await countClassesByModule()).toEqual({ Algebra: 18, Ethics: 12 });
  });

  it('adds a class as an exam', async () => {
    await correctGroup(ETHICS_TEST, { role: 'exam', module: ethics });

    expect(await listExams(context.database)).toMatchObject([
      { module: { id: ethics.id }, startsAt: new Date(2026, 11, 10, 10) },
    ]);
  });

  it('adds an assignment for each future deadline', async () => {
    await correctGroup(ALGEBRA_LAB, { role: 'deadline', module: algebra });

    expect(await listTodos(context.database)).toHaveLength(4);
  });

  it('moves an added exam to another module', async () => {
    await correctGroup(ETHICS_TEST, { role: 'exam', module: ethics });

    await correctGroup(ETHICS_TEST, { role: 'exam', module: algebra });

    expect(await listExams(context.database)).toMatchObject([{ module: { id: algebra.id } }]);
  });

  it('removes the added exam when it is reverted', async () => {
    await correctGroup(ETHICS_TEST, { role: 'exam', module: ethics });

    await correctGroup(ETHICS_TEST, null);

    expect(await listExams(context.database)).toEqual([]);
  });

  it('no longer publishes an exam that is reverted', async () => {
    await correctGroup(ETHICS_TEST, { role: 'exam', module: ethics });

    await correctGroup(ETHICS_TEST, null);

    expect(context.assessmentSync.store.getState().feeds).toEqual([]);
  });

  it('restores the same exam when it is repeated', async () => {
    await correctGroup(ETHICS_TEST, { role: 'exam', module: ethics });
    const [{ id }] = await listExams(context.database);
    await correctGroup(ETHICS_TEST, null);

    await correctGroup(ETHICS_TEST, { role: 'exam', module: ethics });

    expect(await listExams(context.database)).toMatchObject([{ id }]);
  });
});

describe.each(SOURCES)('a correction during set-up from $source', ({ createDraft, readAgain }) => {
  function correctDraftGroup(draft, label, choice) {
    const { key } = listSourceEventGroups(draft.sourceTimetable).find(
      (group) => group.label === label,
    );
    return correctDraft(draft, key, choice);
  }

  it('keeps a split when the source is read again', async () => {
    const choice = { role: 'class', module: NEW_MODULE };
    await completeSetup(context, correctDraftGroup(await createDraft(), ALGEBRA_LAB, choice));

    await readAgain();

    expect(await countClassesByModule()).toEqual({ Algebra: 10, Ethics: 11, Computing: 8 });
  });

  it('adds a class as an exam', async () => {
    const draft = await createDraft();
    const choice = { role: 'exam', module: draft.modules[1] };

    await completeCorrectedSetup(context, correctDraftGroup(draft, ETHICS_TEST, choice));

    expect(await listExams(context.database)).toMatchObject([{ module: { title: 'Ethics' } }]);
  });

  it('unselects the new module of a split that is reverted', async () => {
    const choice = { role: 'class', module: NEW_MODULE };
    const draft = correctDraftGroup(await createDraft(), ALGEBRA_LAB, choice);

    await completeSetup(context, correctDraftGroup(draft, ALGEBRA_LAB, null));

    expect(await countClassesByModule()).toEqual({ Algebra: 18, Ethics: 11 });
  });
});

describe('a split of a file that version 1.0.0 imported', () => {
  beforeEach(async () => {
    await completeSetup(context, await createFileDraft());
    const sql = MIGRATIONS.find((migration) =>
      migration.includes('CREATE TABLE `imported_entries`'),
    );
    await context.database.runExclusive((connection) =>
      connection.executeScript(
        `UPDATE classes SET title = NULL; DROP TABLE event_corrections; DROP TABLE imported_entries; ${sql}`,
      ),
    );
    await correctGroup('Algebra · Lab', { role: 'class', module: NEW_MODULE });
  });

  it('moves the classes of one type', async () => {
    expect(await countClassesByModule()).toEqual({ Algebra: 10, Ethics: 11, Computing: 8 });
  });

  it('holds when the file is imported again', async () => {
    await importTimetableFile(context, pickFile());

    expect(await countClassesByModule()).toEqual({ Algebra: 10, Ethics: 11, Computing: 8 });
  });
});

it('keeps the calendar’s times when it splits a group that an older file also holds', async () => {
  await completeSetup(context, await createFileDraft());
  const { calendar } = context.services;
  calendar.permissionStatus = 'granted';
  calendar.setCalendar(
    TIMETABLE_CALENDAR,
    parseIcsCalendar(ICS_TEXT.replaceAll('T100000', 'T090000')).events,
  );
  await connectCalendars(context, await calendar.listCalendars());
  await syncTimetable(context);

  await correctGroup(ALGEBRA_LAB, { role: 'class', module: NEW_MODULE });

  expect(
    await listClassesBetween(context.database, new Date(2026, 10, 3), new Date(2026, 10, 4)),
  ).toMatchObject([{ moduleId: NEW_MODULE.id, startsAt: new Date(2026, 10, 3, 9) }]);
});
