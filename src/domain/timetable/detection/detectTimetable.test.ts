import fc from 'fast-check';

import { runToCompletion } from '@/domain/computation';
import {
  buildCalendarEvent,
  buildEventSeries,
  buildWeeklyTimetable,
} from '@test/support/buildCalendarEvents';

import { detectExamTimetable, detectTimetable } from './detectTimetable';
import layouts from './layouts.fixture.json';
import { detectLikelyTerms } from '../detectTerms';

const EXAM_TIME = new Date(2027, 0, 12, 9, 30);
const EXAM_DAY = { isAllDay: true, startsAt: new Date(2027, 0, 12), endsAt: new Date(2027, 0, 13) };

function listLikelyModules(events) {
  return detectTimetable(events).modules.filter((module) => module.isLikelyModule);
}

function listMatchKeys(modules) {
  return modules.map(({ matchKey }) => matchKey);
}

const detectExams = (events) => runToCompletion(detectExamTimetable(events));

describe('detectTimetable', () => {
  it.each(layouts)('finds the modules in a layout with $layout', ({ series, expectedModules }) => {
    const modules = listLikelyModules(buildWeeklyTimetable(series));

    expect(modules.map(({ code, title }) => (code ? `${code} = ${title}` : title))).toEqual(
      expectedModules,
    );
  });

  describe.each(layouts)('the last week of a layout with $layout', ({ series }) => {
    const events = buildWeeklyTimetable(series);
    const lastEvents = events.filter(({ startsAt }) => startsAt >= new Date(2026, 10, 23));

    it('keeps the match key of every known module', () => {
      const knownMatchKeys = listMatchKeys(listLikelyModules(events));

      const { modules } = detectTimetable(lastEvents, new Set(knownMatchKeys));

      expect(listMatchKeys(modules)).toEqual(expect.arrayContaining(knownMatchKeys));
    });

    it('adds no likely module', () => {
      expect(listMatchKeys(listLikelyModules(events))).toEqual(
        expect.arrayContaining(listMatchKeys(listLikelyModules(lastEvents))),
      );
    });
  });

  it('keeps the match key of a known module that gains a code', () => {
    const { modules } = detectTimetable(
      buildEventSeries('AB1234 Algebra'),
      new Set(['title:algebra']),
    );

    expect(modules).toMatchObject([{ matchKey: 'title:algebra', code: 'AB1234' }]);
  });

  it.each([
    [
      'after a labelled group',
      'AB1234 Algebra Group: 1 - Lecture',
      'AB1234 Algebra Group: 1 - Exam',
    ],
    ['beside an emoji', '📐 Algebra', '❗ Algebra FINAL'],
  ])('reads an exam word %s', (_, classTitle, title) => {
    const events = [
      ...buildEventSeries(classTitle),
      buildCalendarEvent({ title, startsAt: EXAM_TIME }),
    ];

    expect(detectTimetable(events).exams).toMatchObject([{ startsAt: EXAM_TIME }]);
  });

  it('returns nothing for an empty calendar', () => {
    expect(detectTimetable([])).toEqual({
      modules: [],
      exams: [],
      deadlines: [],
      ignoredEvents: [],
      platformDeadlines: [],
      cancellations: [],
    });
  });

  it('finds no likely module in a calendar of one-off events', () => {
    const events = ['Museum', 'Concert', 'Picnic', 'Market', 'Wedding'].map((title, month) =>
      buildCalendarEvent({ title, location: 'Town', startsAt: new Date(2026, month, 5, 9) }),
    );

    expect(listLikelyModules(events)).toEqual([]);
  });

  it('describes a class', () => {
    const events = [buildCalendarEvent({ title: 'AB1234 Algebra Vorlesung', location: 'B12' })];

    expect(detectTimetable(events).modules[0].classes).toEqual([
      {
        title: 'AB1234 Algebra Vorlesung',
        classType: 'Lecture',
        location: 'B12',
        startsAt: new Date(2026, 9, 5, 9),
        endsAt: new Date(2026, 9, 5, 10),
      },
    ]);
  });

  it('counts a class that is in two calendars once', () => {
    const events = buildWeeklyTimetable(['AB1234 Algebra', 'AB1234 Algebra']);

    expect(detectTimetable(events).modules[0].classes).toHaveLength(8);
  });

  it('does not extend a term with personal events', () => {
    const events = [...buildEventSeries('AB1234 Algebra', 8), ...buildEventSeries('Gym', 20)];

    const [term] = detectLikelyTerms(detectTimetable(events).modules);

    expect(term.lastTeachingWeekStartDate).toBe('2026-11-23');
  });

  it('links an exam without a code to its module', () => {
    const exam = buildCalendarEvent({ title: 'Algebra final exam', startsAt: EXAM_TIME });

    const { exams } = detectTimetable([...buildEventSeries('AB1234 Algebra'), exam]);

    expect(exams[0].module).toEqual({ matchKey: 'code:ab1234', code: 'AB1234', title: 'Algebra' });
  });

  it('merges the room bookings of one sitting', () => {
    const bookings = ['Hall A', 'Hall B'].map((room) =>
      buildCalendarEvent({ title: 'AB1234 Exam', location: room, notes: `Seats in ${room}` }),
    );

    expect(detectTimetable(bookings).exams).toMatchObject([{ location: 'Hall A, Hall B' }]);
  });

  it('omits an all-day marker of the exam period', () => {
    expect(
      detectTimetable([buildCalendarEvent({ title: 'January exams', ...EXAM_DAY })]).exams,
    ).toEqual([]);
  });

  it('links a deadline to its module', () => {
    const deadline = buildCalendarEvent('Deadline: AB1234 Essay 1');

    const { deadlines } = detectTimetable([...buildEventSeries('AB1234 Algebra'), deadline]);

    expect(deadlines).toMatchObject([
      { title: 'Deadline: AB1234 Essay 1', module: { title: 'Algebra' } },
    ]);
  });

  describe('for events with arbitrary text', () => {
    const wordArbitrary = fc.oneof(
      fc.string({ unit: 'grapheme' }),
      fc.constantFrom('AB1234', 'Lab', ' - ', '(', 'Room: ', 'G1', 'Exam'),
    );
    const textArbitrary = fc.array(wordArbitrary, { maxLength: 6 }).map((words) => words.join(' '));
    const eventsArbitrary = fc.array(
      fc
        .record({ title: textArbitrary, notes: textArbitrary, location: textArbitrary })
        .map(buildCalendarEvent),
    );

    it('gives every module a title', () => {
      fc.assert(
        fc.property(eventsArbitrary, (events) => {
          expect(detectTimetable(events).modules.filter(({ title }) => !title)).toEqual([]);
        }),
      );
    });

    it('gives every module a distinct match key', () => {
      fc.assert(
        fc.property(eventsArbitrary, (events) => {
          const matchKeys = detectTimetable(events).modules.map(({ matchKey }) => matchKey);

          expect([...new Set(matchKeys)]).toEqual(matchKeys);
        }),
      );
    });
  });
});

describe('detectExamTimetable', () => {
  it('reads a sitting that has no exam word', () => {
    const exams = detectExams([
      buildCalendarEvent({ title: 'AB1234 Algebra', startsAt: EXAM_TIME }),
    ]);

    expect(exams).toMatchObject([
      { module: { code: 'AB1234', title: 'Algebra' }, startsAt: EXAM_TIME },
    ]);
  });

  it('names a module without the exam word', () => {
    expect(detectExams([buildCalendarEvent('Klausur Statik')])[0].module.title).toBe('Statik');
  });

  it('reads sittings that have a date but no time', () => {
    expect(detectExams([buildCalendarEvent({ title: 'Algebra', ...EXAM_DAY })])).toHaveLength(1);
  });

  it.each(['Bank holiday', 'Exam week', 'Exam registration', 'Essay due'])(
    'omits "%s"',
    (title) => {
      expect(detectExams([buildCalendarEvent(title)])).toEqual([]);
    },
  );

  it('reads only the exams of a teaching timetable', () => {
    const events = [
      ...buildEventSeries('AB1234 Algebra'),
      ...['Guest talk', 'AB1234 Exam'].map(buildCalendarEvent),
    ];

    expect(detectExams(events)).toMatchObject([{ title: 'AB1234 Exam' }]);
  });
});
