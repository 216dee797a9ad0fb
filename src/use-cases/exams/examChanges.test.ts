import { listAllExams, listExams } from '@/database/exams';
import { listTodos } from '@/database/todos';
import { formatAssessmentTitle } from '@/domain/exams/describeAssessments';
import { buildCalendarEvent } from '@test/support/buildCalendarEvents';
import { buildTodo } from '@test/support/buildTodo';
import {
  EXAM_CALENDAR,
  importFeed,
  listCandidates,
  listExamStarts,
  readExamEvents,
  readExamFile,
} from '@test/support/examFixtures';
import { createTimetableContext, findModuleByCode } from '@test/support/timetableFixtures';

import { listChangeNotices } from './changeNotices';
import { reinstateExam, saveExam } from './saveExam';
import { syncAssessments } from './syncAssessments';
import { addTodo } from '../todos/editTodos';

const EXAM = { id: 'a', title: 'ECON201 Exam', startsAt: new Date(2027, 0, 12, 9, 30) };
const QUESTION = { possibleTarget: { start: EXAM.startsAt.toISOString() } };

let context;

beforeEach(async () => {
  context = await createTimetableContext();
});

async function importFile(sittings, choice) {
  await importFeed(context, await readExamFile(context, sittings), choice);
}

async function reviewFile(...sittings) {
  return listCandidates(context, await readExamFile(context, sittings));
}

async function enterExam(moduleCode = 'ECON201', examId = undefined) {
  const { id: moduleId } = await findModuleByCode(context, moduleCode);
  return saveExam(context, { moduleId, startsAt: EXAM.startsAt, format: 'essay' }, examId);
}

describe('an exam that may be an existing one', () => {
  it.each([
    ['moved over 28 days', { start: '20270302T093000' }],
    ['gained a word', { title: 'ECON201 Exam (rescheduled)', start: '20270119T093000' }],
  ])('is a question when it has a new id and %s', async (_, sitting) => {
    await importFile();

    expect(await reviewFile({ uid: 'b', ...sitting })).toMatchObject([QUESTION]);
  });

  it('is a question when it comes from another source', async () => {
    await importFeed(context, await readExamEvents(context, [buildCalendarEvent(EXAM)]));

    expect(await reviewFile({ start: '20270119T093000' })).toMatchObject([QUESTION]);
  });

  it('is a question when it is postponed after its sitting', async () => {
    await importFile();
    context.services.clock.setCurrentTime(new Date(2027, 0, 13));

    expect(await reviewFile({ uid: 'b', start: '20270302T093000' })).toMatchObject([QUESTION]);
  });

  it('is a question when the student entered it a day off', async () => {
    await enterExam();

    expect(await reviewFile({ start: '20270113T093000' })).toMatchObject([QUESTION]);
  });

  it.each(['ECON201 Exam Paper 2', 'ECON201 Resit'])('is no question for %s', async (title) => {
    await importFile([{ title: 'ECON201 Exam Paper 1' }]);

    expect(await reviewFile({ title, start: '20270113T093000' })).toMatchObject([
      { status: 'new', possibleTarget: undefined },
    ]);
  });

  it.each([
    [true, [new Date(2027, 0, 13, 9, 30)]],
    [false, [EXAM.startsAt, new Date(2027, 0, 13, 9, 30)]],
  ])('obeys the answer %s in later imports too', async (isReplacement, expected) => {
    await enterExam();
    await importFile([{ start: '20270113T093000' }], { isReplacement });

    await importFile([{ start: '20270113T093000' }]);

    expect(await listExamStarts(context)).toEqual(expected);
  });

  it('does not take the date of another group that now has its id', async () => {
    await importFile([{ uid: 'b', title: 'ECON201 Exam Group B' }]);

    const candidates = await reviewFile(
      { uid: 'b', title: 'ECON201 Exam Group A', start: '20270111T093000' },
      { uid: 'a', title: 'ECON201 Exam Group B', start: '20270114T093000' },
    );

    expect(candidates.map(({ status }) => status)).toEqual(['new', 'moved']);
  });
});

describe('a cancellation', () => {
  async function syncExam(changes) {
    context.services.calendar.setCalendar(EXAM_CALENDAR, [
      buildCalendarEvent({ ...EXAM, ...changes }),
    ]);
    await syncAssessments(context);
  }

  beforeEach(async () => {
    await importFeed(context, await readExamEvents(context, [buildCalendarEvent(EXAM)]));
  });

  it.each([
    { isCancelled: true },
    { title: 'CANCELLED: ECON201 Exam' },
    { id: 'b', title: 'ECON201 Exam (cancelled)' },
  ])('is reported for %j', async (changes) => {
    await syncExam(changes);

    expect(await listChangeNotices(context)).toMatchObject([{ change: 'cancelled' }]);
  });

  it('removes the exam from those that get a countdown', async () => {
    await syncExam({ isCancelled: true });

    expect(await listExams(context.database)).toEqual([]);
  });

  it('applies from a file that never listed the exam', async () => {
    await importFile([{ title: 'CANCELLED: ECON201 Exam' }]);

    expect(await listAllExams(context.database)).toMatchObject([{ isCancelled: true }]);
  });

  it('ends when the source lists the exam again', async () => {
    await syncExam({ isCancelled: true });

    await syncExam({});

    expect(await listExamStarts(context)).toEqual([EXAM.startsAt]);
  });

  it('is not repeated after the student overrules it', async () => {
    await syncExam({ isCancelled: true });
    await reinstateExam(context, (await listAllExams(context.database))[0].id);

    await syncExam({ isCancelled: true });

    expect(await listExamStarts(context)).toEqual([EXAM.startsAt]);
  });

  it('is not inferred from "postponed" on a new date', async () => {
    const changes = { title: 'ECON201 Exam (postponed)', startsAt: new Date(2027, 0, 20, 9) };
    await syncExam(changes);

    await syncExam(changes);

    expect(await listExamStarts(context)).toEqual([new Date(2027, 0, 20, 9)]);
  });
});

it.each([
  ['ECON201 Exam (Paper 2)', 'Paper 2'],
  ['ECON201 Mid-term 1', 'Midterm 1'],
  ['ECON201 Final Exam Part II', 'Final Part II'],
  ['ECON201 Exam 2 hours', null],
  ['ECON201 Exam 9:30', null],
])('names the exam "%s" %j', async (title, name) => {
  await importFile([{ title }]);

  expect(await listExams(context.database)).toMatchObject([{ name }]);
});

it('omits staff and cohorts from the title in the review', async () => {
  const [{ assessment }] = await reviewFile({
    title: 'ECON201 Exam Paper 1 - Dr Ash - Dr Oak - Y2 - Group B',
  });

  expect(formatAssessmentTitle(assessment, { title: 'Microeconomics' })).toBe(
    'Microeconomics: Paper 1 (Group\u00a0B)',
  );
});

it('moves revision to the new module of its exam', async () => {
  const examId = await enterExam();
  const { id: moduleId } = await findModuleByCode(context, 'ECON201');
  await addTodo(context, buildTodo({ type: 'revision', moduleId, examId }));

  await enterExam('LAW204', examId);

  expect(await listTodos(context.database)).toMatchObject([
    { moduleId: (await findModuleByCode(context, 'LAW204')).id },
  ]);
});
