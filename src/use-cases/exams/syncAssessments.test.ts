import { listExams, updateExam } from '@/database/exams';
import { assessmentRecords } from '@/database/schema/assessments';
import { exams } from '@/database/schema/exams';
import { listTodos } from '@/database/todos';
import { buildCalendarEvent, buildEventSeries } from '@test/support/buildCalendarEvents';
import {
  answerOffers,
  EXAM_CALENDAR,
  importFeed,
  listExamStarts,
  listOffers,
  readExamEvents,
} from '@test/support/examFixtures';
import {
  buildEconomicsEvents,
  buildLawEvents,
  createTimetableContext,
  findModuleByCode,
  syncEvents,
} from '@test/support/timetableFixtures';

import { dismissChangeNotices, listChangeNotices } from './changeNotices';
import { saveExam } from './saveExam';
import { syncAssessments } from './syncAssessments';

const EXAM = {
  title: 'ECON201 Exam',
  location: 'Great Hall',
  startsAt: new Date(2027, 0, 12, 9, 30),
};
const MOVED_EXAM = { ...EXAM, startsAt: new Date(2027, 0, 14, 14) };
const RESIT = { title: 'ECON201 Resit', startsAt: new Date(2027, 3, 14, 14) };
const DEADLINE = { title: 'LAW204 Essay deadline', startsAt: new Date(2026, 10, 20, 12) };

let context;

beforeEach(async () => {
  context = await createTimetableContext();
});

async function syncTeachingTimetable(...events) {
  await syncEvents(context, [
    ...buildEconomicsEvents(),
    ...buildLawEvents(),
    ...events.map(buildCalendarEvent),
  ]);
  await syncAssessments(context);
}

async function acceptFromTimetable(...events) {
  await syncTeachingTimetable(...events);
  await answerOffers(context, { isSelected: true });
}

async function addAfternoonExam() {
  const { id: moduleId } = await findModuleByCode(context, 'ECON201');
  await saveExam(context, { moduleId, startsAt: new Date(2027, 0, 12, 14), format: 'essay' });
}

async function listOfferTitles() {
  return (await listOffers(context)).map(({ assessment }) => assessment.title);
}

describe('the teaching timetable', () => {
  it('offers its assessments in date order', async () => {
    await syncTeachingTimetable(EXAM, DEADLINE);

    expect(await listOfferTitles()).toEqual(['LAW204 Essay deadline', 'ECON201 Exam']);
  });

  it('offers a resit unselected before the first sitting', async () => {
    await syncTeachingTimetable(EXAM, RESIT);

    expect(await listOffers(context)).toMatchObject([{ isSelected: true }, { isSelected: false }]);
  });

  it('selects a resit that is the module’s only upcoming exam', async () => {
    await syncTeachingTimetable({ ...EXAM, startsAt: new Date(2026, 9, 20, 9) }, RESIT);

    expect(await listOffers(context)).toMatchObject([{ isSelected: true }]);
  });

  it('does not offer a past exam', async () => {
    await syncTeachingTimetable({ ...EXAM, startsAt: new Date(2026, 9, 20, 9) });

    expect(await listOfferTitles()).toEqual([]);
  });

  it('does not offer a declined exam after it moves', async () => {
    await syncTeachingTimetable(EXAM);
    await answerOffers(context, { isSelected: false });

    await syncTeachingTimetable(MOVED_EXAM);

    expect(await listOfferTitles()).toEqual([]);
  });

  it('offers its own time for an exam that the student entered', async () => {
    await addAfternoonExam();

    await syncTeachingTimetable(EXAM);

    expect(await listOffers(context)).toMatchObject([{ status: 'moved' }]);
  });

  it('keeps the student’s time after its own is declined', async () => {
    await addAfternoonExam();
    await syncTeachingTimetable(EXAM);
    await answerOffers(context, { isSelected: false });

    await syncTeachingTimetable(EXAM);

    expect(await listExamStarts(context)).toEqual([new Date(2027, 0, 12, 14)]);
  });

  it('adds an accepted deadline as an assignment', async () => {
    await acceptFromTimetable(DEADLINE);

    expect(await listTodos(context.database)).toMatchObject([
      { type: 'assignment', dueAt: new Date(2026, 10, 20, 12) },
    ]);
  });

  it('moves an assignment with its deadline', async () => {
    await acceptFromTimetable(DEADLINE);

    await syncTeachingTimetable({ ...DEADLINE, startsAt: new Date(2026, 10, 27, 16) });

    expect(await listTodos(context.database)).toMatchObject([
      { dueAt: new Date(2026, 10, 27, 16) },
    ]);
  });

  it('does not move a past deadline to the next occurrence in a rolling feed', async () => {
    const [first, second, third] = buildEventSeries(DEADLINE, 3);
    await acceptFromTimetable(first, second);
    context.services.clock.setCurrentTime(new Date(2026, 10, 23));

    await syncTeachingTimetable(second, third);

    expect((await listTodos(context.database)).map(({ dueDate }) => dueDate).sort()).toEqual([
      '2026-11-20',
      '2026-11-27',
    ]);
  });
});

describe('an imported exam calendar', () => {
  async function syncExamCalendar(events, calendar = EXAM_CALENDAR) {
    context.services.calendar.setCalendar(calendar, events.map(buildCalendarEvent));
    await syncAssessments(context);
  }

  beforeEach(async () => {
    await importFeed(context, await readExamEvents(context, [buildCalendarEvent(EXAM)]));
  });

  it('moves the exam with its event', async () => {
    await syncExamCalendar([MOVED_EXAM]);

    expect(await listExamStarts(context)).toEqual([new Date(2027, 0, 14, 14)]);
  });

  it('is still synced after a rename', async () => {
    await syncExamCalendar([MOVED_EXAM], { ...EXAM_CALENDAR, title: 'Finals' });

    expect(await listExamStarts(context)).toEqual([new Date(2027, 0, 14, 14)]);
  });

  it('reports a change of room', async () => {
    await syncExamCalendar([{ ...EXAM, location: 'Gym' }]);

    expect(await listChangeNotices(context)).toMatchObject([
      {
        target: { title: 'Microeconomics exam', location: 'Gym' },
        previousBooking: { location: 'Great Hall' },
      },
    ]);
  });

  it('omits the notice of a move once both dates have passed', async () => {
    await syncExamCalendar([MOVED_EXAM]);

    context.services.clock.setCurrentTime(new Date(2027, 1, 1));

    expect(await listChangeNotices(context)).toEqual([]);
  });

  it('does not repeat a dismissed notice', async () => {
    await syncExamCalendar([MOVED_EXAM]);
    await dismissChangeNotices(context, await listChangeNotices(context));

    await syncExamCalendar([MOVED_EXAM]);

    expect(await listChangeNotices(context)).toEqual([]);
  });

  it('keeps the student’s location when only the time moves', async () => {
    const [exam] = await listExams(context.database);
    await updateExam(context.database, exam.id, { location: 'Great Hall, seat 41' });

    await syncExamCalendar([MOVED_EXAM]);

    expect(await listExams(context.database)).toMatchObject([{ location: 'Great Hall, seat 41' }]);
  });

  it('keeps an exam whose event was removed', async () => {
    await syncExamCalendar([]);

    expect(await listExamStarts(context)).toEqual([new Date(2027, 0, 12, 9, 30)]);
  });

  it('offers only new events of the student’s modules', async () => {
    const startsAt = new Date(2027, 0, 20, 9);

    await syncExamCalendar([
      EXAM,
      { title: 'LAW204 Exam', startsAt },
      { title: 'Dentist', startsAt },
    ]);

    expect(await listOfferTitles()).toEqual(['LAW204 Exam']);
  });

  it('writes nothing when nothing has changed', async () => {
    const listener = jest.fn();
    context.database.subscribeToTables([exams, assessmentRecords], listener);

    await syncExamCalendar([EXAM]);

    expect(listener).not.toHaveBeenCalled();
  });
});

describe('the duration of an exam', () => {
  beforeEach(() => acceptFromTimetable({ ...EXAM, endsAt: new Date(2027, 0, 12, 11) }));

  it('is imported', async () => {
    expect(await listExams(context.database)).toMatchObject([{ durationMinutes: 90 }]);
  });

  it('follows a change of only its end time', async () => {
    await syncTeachingTimetable({ ...EXAM, endsAt: new Date(2027, 0, 12, 11, 30) });

    expect(await listExams(context.database)).toMatchObject([{ durationMinutes: 120 }]);
  });
});
