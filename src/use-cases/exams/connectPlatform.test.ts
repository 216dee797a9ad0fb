import { assessmentRecords } from '@/database/schema/assessments';
import { todos } from '@/database/schema/todos';
import { listTodos, updateTodo } from '@/database/todos';
import { listReviewedCourses } from '@/domain/exams/courseReview';
import { buildCalendarEvent } from '@test/support/buildCalendarEvents';
import { buildIcsEvent, buildIcsText } from '@test/support/buildIcsText';
import { buildTodo } from '@test/support/buildTodo';
import { listCandidates, listOffers } from '@test/support/examFixtures';
import { createTimetableContext, findModuleByCode } from '@test/support/timetableFixtures';

import { listChangeNotices } from './changeNotices';
import { connectDeadlineCalendar, connectDeadlineLink, pickDeadlineFile } from './connectPlatform';
import { importAssessments } from './importAssessments';
import { syncAssessments } from './syncAssessments';
import { downloadCalendarLink } from '../calendar-links/downloadCalendarLink';
import { refreshCalendarLinks } from '../calendar-links/refreshCalendarLinks';
import { addTodo, deleteTodo } from '../todos/editTodos';
import { setTodoCompleted } from '../todos/setTodoCompleted';

const FEED_URL = 'https://canvas.example.edu/feed.ics';
const QUIZ = { id: 1, title: 'Quiz 1', date: '20261120' };
const NEXT_QUIZ = { id: 2, title: 'Quiz 2', date: '20261127' };
const ESSAY = { id: 3, title: 'Offer and acceptance essay', date: '20261120' };

let context;

beforeEach(async () => {
  context = await createTimetableContext();
});

function buildFeedText(entries) {
  return buildIcsText(
    ...entries.map(({ id, title, date, course = '2026FA-LAW-204-001', status = 'CONFIRMED' }) =>
      buildIcsEvent(
        `UID:event-assignment-${id}`,
        `SUMMARY:${title} [${course}]`,
        `DTSTART;VALUE=DATE:${date}T000000`,
        `URL:https://canvas.example.edu/calendar?include_contexts=course_7#assignment_${id}`,
        `STATUS:${status}`,
      ),
    ),
  );
}

async function acceptFeeds(feeds) {
  const candidates = await listCandidates(context, feeds[0]);
  await importAssessments(context, feeds, candidates, listReviewedCourses(candidates));
}

async function connectLink(...entries) {
  context.services.downloads.responses.set(FEED_URL, { text: buildFeedText(entries) });
  return connectDeadlineLink(context, await downloadCalendarLink(context, FEED_URL));
}

/** Returns the id of the first to-do. */
async function importLink(...entries) {
  await acceptFeeds(await connectLink(...entries));
  return (await listTodos(context.database))[0].id;
}

async function syncLink(...entries) {
  context.services.downloads.responses.set(FEED_URL, { text: buildFeedText(entries) });
  await refreshCalendarLinks(context, 'deadlines', { isForced: true });
  await syncAssessments(context);
}

function readFile(...entries) {
  context.services.filePicker.queueFile({ fileName: 'feed.ics', content: buildFeedText(entries) });
  return pickDeadlineFile(context);
}

async function enterAssignment(title, dueDate) {
  const { id: moduleId } = await findModuleByCode(context, 'LAW204');
  await addTodo(context, buildTodo({ type: 'assignment', title, dueDate, moduleId }));
}

async function listTitles() {
  return (await listTodos(context.database)).map(({ title }) => title).sort();
}

describe('the first import', () => {
  it('adds a linked to-do to the module that the course names', async () => {
    await importLink(ESSAY);

    expect(await listTodos(context.database)).toMatchObject([
      {
        type: 'assignment',
        moduleId: (await findModuleByCode(context, 'LAW204')).id,
        dueDate: '2026-11-20',
        dueAt: null,
        url: 'https://canvas.example.edu/courses/7/assignments/3',
      },
    ]);
  });

  it('leaves out a past deadline', async () => {
    await importLink({ ...QUIZ, date: '20260901' }, NEXT_QUIZ);

    expect(await listTitles()).toEqual(['Quiz 2']);
  });

  it('adds a deadline on the day of another assignment', async () => {
    await enterAssignment('Case note', '2026-11-20');

    await importLink(ESSAY);

    expect(await listTitles()).toEqual(['Case note', ESSAY.title]);
  });

  it('names a file that has no deadlines', async () => {
    context.services.filePicker.queueFile({
      fileName: 'home.ics',
      content: buildIcsText(
        buildIcsEvent('SUMMARY:Dentist', 'DTSTART:20261120T090000', 'DURATION:PT1H'),
      ),
    });

    await expect(pickDeadlineFile(context)).rejects.toMatchObject({
      userMessage: 'There are no deadlines in “home.ics”. Try another calendar or file.',
    });
  });
});

describe('a second import', () => {
  it.each([
    ['the same ids', [QUIZ, ESSAY]],
    [
      'new ids',
      [
        { ...QUIZ, id: 8 },
        { ...ESSAY, id: 9 },
      ],
    ],
  ])('adds nothing from a file with %s', async (_, entries) => {
    await importLink(QUIZ, ESSAY);

    await acceptFeeds(await readFile(...entries));

    expect(await listTitles()).toEqual([ESSAY.title, 'Quiz 1']);
  });

  it('writes no record of an unchanged file', async () => {
    await importLink(QUIZ, ESSAY);
    const listener = jest.fn();
    context.database.subscribeToTables([todos, assessmentRecords], listener);

    await acceptFeeds(await readFile(QUIZ, ESSAY));

    expect(listener).not.toHaveBeenCalled();
  });

  it('adds nothing from a device calendar with the same feed', async () => {
    await importLink(QUIZ);
    const calendar = { id: 'canvas', title: 'Canvas', sourceName: 'Subscribed' };
    const event = {
      title: 'Quiz 1 [2026FA-LAW-204-001]',
      isAllDay: true,
      startsAt: new Date(2026, 10, 20),
    };
    context.services.calendar.setCalendar(calendar, [buildCalendarEvent(event)]);

    await acceptFeeds(await connectDeadlineCalendar(context, calendar));

    expect(await listTitles()).toEqual(['Quiz 1']);
  });
});

describe('a sync', () => {
  it.each([
    ['added', [QUIZ, NEXT_QUIZ], { title: 'Quiz 2' }],
    ['moved', [{ ...QUIZ, date: '20261123' }], { start: '2026-11-23' }],
    ['cancelled', [{ ...QUIZ, status: 'CANCELLED' }], { title: 'Quiz 1' }],
  ])('reports a deadline that was %s', async (change, entries, target) => {
    await importLink(QUIZ, ESSAY);

    await syncLink(...entries, ESSAY);

    expect(await listChangeNotices(context)).toMatchObject([{ change, target }]);
  });

  it('offers the deadlines of a new course', async () => {
    await importLink(QUIZ);

    await syncLink(QUIZ, { ...ESSAY, course: 'Academic Skills' });

    expect(await listOffers(context)).toMatchObject([{ assessment: { title: ESSAY.title } }]);
  });

  it('ignores a declined course', async () => {
    const feeds = await connectLink(QUIZ);
    const [course] = listReviewedCourses(await listCandidates(context, feeds[0]));
    await importAssessments(context, feeds, [], [{ ...course, isAccepted: false }]);

    await syncLink(QUIZ, NEXT_QUIZ);

    expect([...(await listOffers(context)), ...(await listTitles())]).toEqual([]);
  });

  it('asks about a new deadline that the student may have entered', async () => {
    await importLink(QUIZ);
    await enterAssignment('Essay', '2026-11-19');

    await syncLink(QUIZ, ESSAY);

    expect(await listOffers(context)).toMatchObject([{ possibleTarget: { title: 'Essay' } }]);
  });

  it('gives a new deadline the type that the student chose for one like it', async () => {
    await updateTodo(context.database, await importLink(QUIZ), { type: 'assignment' });

    await syncLink(QUIZ, NEXT_QUIZ);

    expect(await listTodos(context.database)).toMatchObject([
      { type: 'assignment' },
      { type: 'assignment' },
    ]);
  });

  it('applies a new title', async () => {
    await importLink(QUIZ);

    await syncLink({ ...QUIZ, title: 'Warm-up' });

    expect(await listTitles()).toEqual(['Warm-up']);
  });

  it('keeps the student’s title', async () => {
    await updateTodo(context.database, await importLink(QUIZ), { title: 'My quiz' });

    await syncLink({ ...QUIZ, title: 'Warm-up' });

    expect(await listTitles()).toEqual(['My quiz']);
  });

  it('keeps a moved to-do completed', async () => {
    await setTodoCompleted(context, await importLink(QUIZ), true);

    await syncLink({ ...QUIZ, date: '20261123' });

    expect(await listTodos(context.database)).toMatchObject([{ completedAt: expect.any(Date) }]);
  });

  it('does not restore a deleted to-do', async () => {
    await deleteTodo(context, await importLink(QUIZ));

    await syncLink({ ...QUIZ, date: '20261123' });

    expect(await listTitles()).toEqual([]);
  });

  it('keeps a deadline that leaves the window as its namesake enters', async () => {
    await importLink({ ...QUIZ, title: 'Weekly quiz' });
    context.services.clock.setCurrentTime(new Date(2026, 10, 26));

    await syncLink({ ...NEXT_QUIZ, title: 'Weekly quiz' });

    expect(await listTitles()).toEqual(['Weekly quiz', 'Weekly quiz']);
  });

  it('writes nothing when nothing has changed', async () => {
    await importLink(QUIZ, ESSAY);
    const listener = jest.fn();
    context.database.subscribeToTables([todos, assessmentRecords], listener);

    await syncLink(QUIZ, ESSAY);

    expect(listener).not.toHaveBeenCalled();
  });
});

describe('the limit of 5,000 deadlines', () => {
  const buildQuizzes = (count) =>
    Array.from({ length: count }, (_, id) => ({ ...QUIZ, id, title: `Quiz ${id}` }));

  it('accepts a file at the limit', async () => {
    const [feed] = await readFile(...buildQuizzes(5000));

    expect(feed.assessments).toHaveLength(5000);
  });

  it('refuses a link above the limit', async () => {
    await expect(connectLink(...buildQuizzes(5001))).rejects.toThrow('received 5001');
  });

  it('skips a connected link that grows above the limit', async () => {
    await importLink(QUIZ);

    await syncLink(...buildQuizzes(5001));

    expect(await listTitles()).toEqual(['Quiz 1']);
    expect(context.assessmentSync.store.getState().hasOversizedSource).toBe(true);
  });
});
