import { listExams } from '@/database/exams';
import { exams } from '@/database/schema/exams';
import { buildCalendarEvent } from '@test/support/buildCalendarEvents';
import {
  importFeed,
  listCandidates,
  listExamStarts,
  readExamEvents,
  readExamFile,
} from '@test/support/examFixtures';
import {
  createTimetableContext,
  findModuleByCode,
  listModuleCodes,
} from '@test/support/timetableFixtures';

import { deleteExam } from './deleteExam';
import { importAssessments } from './importAssessments';
import { pickExamFile } from './readExamTimetable';
import { saveExam } from './saveExam';
import { deleteModule } from '../modules/deleteModule';
import { addModule } from '../modules/editModules';

let context;

beforeEach(async () => {
  context = await createTimetableContext();
});

async function importFile(sittings, choice) {
  await importFeed(context, await readExamFile(context, sittings), choice);
}

async function importAndDeleteExam() {
  await importFile();
  const [exam] = await listExams(context.database);
  await deleteExam(context, exam.id);
  return exam;
}

function buildUnknownSittings(length) {
  return Array.from({ length }, (_, index) => ({ uid: index, title: `HIST${3000 + index} Exam` }));
}

describe('a first import', () => {
  it('adds an exam to the module with its code', async () => {
    await importFile();

    expect(await listExams(context.database)).toMatchObject([
      {
        module: { title: 'Microeconomics' },
        startsAt: new Date(2027, 0, 12, 9, 30),
        location: 'Great Hall',
      },
    ]);
  });

  it('creates an unknown module once', async () => {
    await importFile([
      { title: 'FREN101 Exam' },
      { uid: 'b', title: 'FREN101 Exam', start: '20270114T093000' },
    ]);

    expect(await listModuleCodes(context)).toEqual(['ECON201', 'LAW204', 'FREN101']);
  });

  it('does not recreate a deleted module', async () => {
    await deleteModule(context, (await findModuleByCode(context, 'ECON201')).id);

    await importFile();

    expect(await listModuleCodes(context)).toEqual(['LAW204']);
  });

  it('selects only the student’s modules in a faculty’s timetable', async () => {
    await importFile([{}, ...buildUnknownSittings(21)]);

    expect(await listExams(context.database)).toMatchObject([{ module: { code: 'ECON201' } }]);
  });

  it('omits an earlier exam period', async () => {
    await importFile([{}, { uid: 'b', start: '20260512T093000' }]);

    expect(await listExamStarts(context)).toEqual([new Date(2027, 0, 12, 9, 30)]);
  });

  it('omits a personal event', async () => {
    await importFile([{}, { uid: 'b', title: 'Dentist', start: '20270113T150000' }]);

    expect(await listExamStarts(context)).toEqual([new Date(2027, 0, 12, 9, 30)]);
  });

  it('updates an exam that the student entered for the same day', async () => {
    const { id: moduleId } = await findModuleByCode(context, 'ECON201');
    await saveExam(context, {
      moduleId,
      startsAt: new Date(2027, 0, 12, 14),
      isAllDay: false,
      format: 'oral',
      location: null,
    });

    await importFile();

    expect(await listExams(context.database)).toMatchObject([
      { format: 'oral', startsAt: new Date(2027, 0, 12, 9, 30) },
    ]);
  });

  it('gives an all-day event no time', async () => {
    const event = buildCalendarEvent({
      title: 'ECON201 Exam',
      isAllDay: true,
      startsAt: new Date(2027, 0, 12),
      endsAt: new Date(2027, 0, 13),
    });

    await importFeed(context, await readExamEvents(context, [event]));

    expect(await listExams(context.database)).toMatchObject([
      { isAllDay: true, startsAt: new Date(2027, 0, 12, 12) },
    ]);
  });

  it.each([0.5, 1])('adds nothing when it is cancelled at progress %d', async (abortFraction) => {
    const { id: moduleId } = await findModuleByCode(context, 'ECON201');
    const feed = await readExamFile(context, buildUnknownSittings(201));
    const candidates = await listCandidates(context, feed);
    const choices = candidates.map((choice) => ({ ...choice, isSelected: true, moduleId }));
    const controller = new AbortController();
    const onProgress = (fraction) => fraction === abortFraction && controller.abort();
    const task = { signal: controller.signal, onProgress };

    await expect(importAssessments(context, [feed], choices, [], task)).rejects.toThrow('aborted');

    expect(await listExams(context.database)).toEqual([]);
  });

  it('adds one exam when the same choices are submitted twice', async () => {
    const feed = await readExamFile(context);
    const choices = await listCandidates(context, feed);

    await Promise.all([
      importAssessments(context, [feed], choices),
      importAssessments(context, [feed], choices),
    ]);

    expect(await listExams(context.database)).toHaveLength(1);
  });
});

describe('a later import', () => {
  it.each([
    ['the same event', {}, new Date(2027, 0, 12, 9, 30)],
    ['a new id', { uid: 'b' }, new Date(2027, 0, 12, 9, 30)],
    ['a new time', { start: '20270420T140000' }, new Date(2027, 3, 20, 14)],
    [
      'a new time under a new id',
      { uid: 'b', start: '20270119T140000' },
      new Date(2027, 0, 19, 14),
    ],
  ])('keeps one exam given %s', async (_, sitting, expected) => {
    await importFile();

    await importFile([sitting]);

    expect(await listExamStarts(context)).toEqual([expected]);
  });

  it('adds the module’s exam in another exam period', async () => {
    await importFile();

    await importFile([{ uid: 'b', start: '20270518T093000' }]);

    expect(await listExamStarts(context)).toEqual([
      new Date(2027, 0, 12, 9, 30),
      new Date(2027, 4, 18, 9, 30),
    ]);
  });

  it('keeps a past exam when the next period’s file reuses its id', async () => {
    await importFile();
    context.services.clock.setCurrentTime(new Date(2027, 3, 1));

    await importFile([{ start: '20270518T093000' }]);

    expect(await listExamStarts(context)).toEqual([
      new Date(2027, 0, 12, 9, 30),
      new Date(2027, 4, 18, 9, 30),
    ]);
  });

  it('adds a second paper on the same day', async () => {
    await importFile();

    await importFile([{}, { uid: 'b', start: '20270112T140000' }]);

    expect(await listExamStarts(context)).toEqual([
      new Date(2027, 0, 12, 9, 30),
      new Date(2027, 0, 12, 14),
    ]);
  });

  it('adds no duplicate from another source', async () => {
    await importFile();
    const event = buildCalendarEvent({
      title: 'ECON201 Final',
      startsAt: new Date(2027, 0, 12, 9, 30),
    });

    await importFeed(context, await readExamEvents(context, [event]));

    expect(await listExams(context.database)).toHaveLength(1);
  });

  it('does not restore a deleted exam', async () => {
    await importAndDeleteExam();

    await importFile([{ start: '20270119T140000' }]);

    expect(await listExams(context.database)).toEqual([]);
  });

  it('does not add a permanently deleted exam', async () => {
    await importFile();
    await context.database.delete(exams);

    await importFile();

    expect(await listExams(context.database)).toEqual([]);
  });

  it('restores a deleted exam that the student selects', async () => {
    const { id } = await importAndDeleteExam();

    await importFile([{}], { isSelected: true });

    expect(await listExams(context.database)).toMatchObject([{ id }]);
  });

  it('selects an exam once the student has added its module', async () => {
    await importFile(buildUnknownSittings(21));
    await addModule(context, { code: 'HIST3000', title: 'Empires' });

    await importFile(buildUnknownSittings(22));

    expect(await listExams(context.database)).toMatchObject([{ module: { title: 'Empires' } }]);
  });

  it('suggests the module that the student assigned before', async () => {
    const { id: moduleId } = await findModuleByCode(context, 'LAW204');
    await importFile([{ title: 'LW9204 Exam' }], { moduleId });

    const feed = await readExamFile(context, [
      { uid: 'b', title: 'LW9204 Exam', start: '20270518T093000' },
    ]);

    expect(await listCandidates(context, feed)).toMatchObject([{ status: 'new', moduleId }]);
  });
});

describe('pickExamFile', () => {
  it('resolves to null on cancellation', async () => {
    expect(await pickExamFile(context)).toBeNull();
  });

  it('names a file that has no exams', async () => {
    await expect(readExamFile(context, [{ title: 'Essay deadline' }])).rejects.toMatchObject({
      userMessage: 'There are no exams in “exams.ics”. Try another calendar or file.',
    });
  });

  it('accepts 5,000 sittings', async () => {
    expect((await readExamFile(context, buildUnknownSittings(5000))).assessments).toHaveLength(
      5000,
    );
  });

  it('rejects 5,001 sittings', async () => {
    await expect(readExamFile(context, buildUnknownSittings(5001))).rejects.toThrow(
      'received 5001',
    );
  });
});
