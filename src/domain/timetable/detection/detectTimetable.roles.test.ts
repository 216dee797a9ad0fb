import { addMinutes } from 'date-fns/addMinutes';

import {
  buildCalendarEvent,
  buildDailyEvents,
  buildEventSeries,
  buildWeeklyTimetable,
} from '@test/support/buildCalendarEvents';

import { detectTimetable } from './detectTimetable';

const EXAM_TIME = new Date(2027, 0, 12, 9, 30);
const UNCODED_CLASSES = buildWeeklyTimetable(['Optics', 'Logic']);

function listLikelyTitles(events) {
  return detectTimetable(events)
    .modules.filter(({ isLikelyModule }) => isLikelyModule)
    .map(({ title }) => title);
}

function listAssessmentTitles(events) {
  const { exams, deadlines } = detectTimetable(events);
  return [...exams, ...deadlines].map(({ title }) => title);
}

describe('personal events beside classes', () => {
  it.each([
    ['a daily event', buildDailyEvents('Feed the fish', 60)],
    ['a series without a vacation', buildEventSeries('Allotment', 52)],
    ['a late series', buildEventSeries({ title: 'Bake Off', startsAt: new Date(2026, 9, 6, 20) })],
    [
      'a series of five minutes',
      buildEventSeries({
        title: 'Water ferns',
        startsAt: EXAM_TIME,
        endsAt: addMinutes(EXAM_TIME, 5),
      }),
    ],
    ['a weekly outing', buildEventSeries({ title: 'Cinema', location: 'Odeon' })],
  ])('does not take %s for a module', (_, events) => {
    expect(listLikelyTitles([...UNCODED_CLASSES, ...events])).toEqual(['Optics', 'Logic']);
  });

  it('keeps an evening class that has a room', () => {
    const startsAt = new Date(2026, 9, 6, 19);

    expect(
      listLikelyTitles(buildEventSeries({ title: 'Latin', location: 'Annexe', startsAt })),
    ).toEqual(['Latin']);
  });

  it.each(['Rent due', 'Phone bill due', 'Library books due', 'Eye exam'])(
    'ignores "%s"',
    (title) => {
      const { ignoredEvents } = detectTimetable([...UNCODED_CLASSES, buildCalendarEvent(title)]);

      expect(ignoredEvents).toMatchObject([{ title }]);
    },
  );

  it('does not take what is due every month for a deadline', () => {
    const events = [0, 1, 2, 3].map((month) =>
      buildCalendarEvent({ title: 'Streamly due', startsAt: new Date(2027, month, 3, 9) }),
    );

    expect(listAssessmentTitles(events)).toEqual([]);
  });

  it.each(['Rent control essay due', 'Tax Law exam', 'LAW210 Insurance exam'])(
    'keeps "%s"',
    (title) => {
      expect(listAssessmentTitles([buildCalendarEvent(title)])).toEqual([title]);
    },
  );
});

describe('an exam word at the end of every title', () => {
  const titles = ['AB1001, Optics, Exam', 'CD1002, Logic, Exam', 'EF1003, Bonding, Exam'];

  it('leaves weekly classes as classes', () => {
    expect(listLikelyTitles(buildWeeklyTimetable(titles))).toEqual(['Optics', 'Logic', 'Bonding']);
  });

  it('finds the exam that has a second exam word', () => {
    const exam = buildCalendarEvent({ title: 'AB1001, Midterm, Exam', startsAt: EXAM_TIME });

    expect(listAssessmentTitles([...buildWeeklyTimetable(titles), exam])).toEqual([
      'AB1001, Midterm',
    ]);
  });

  it('leaves a list of sittings as exams', () => {
    expect(listAssessmentTitles(titles.map(buildCalendarEvent))).toEqual(titles);
  });
});

describe('a word that can describe an exam', () => {
  const classes = buildWeeklyTimetable(['Optics', 'Feedback Control']);
  const detectWithTitle = (title) =>
    listAssessmentTitles([...classes, buildCalendarEvent({ title, startsAt: EXAM_TIME })]);

  it.each([
    'LAW202 Exam Judicial Review',
    'LAW202 Judicial Review Exam',
    'Exam Legal Practice',
    'Exam Feedback Control',
  ])('is part of the subject in "%s"', (title) => {
    expect(detectWithTitle(title)).toEqual([title]);
  });

  it.each([
    'LAW202 Exam review',
    'Exam 2 review',
    'Exam paper review',
    'Exam Optics review',
    'Exam Tort results',
  ])('makes "%s" no sitting', (title) => {
    expect(detectWithTitle(title)).toEqual([]);
  });
});

describe('titles that vary within one series', () => {
  const buildSeries = (getTitle) =>
    buildEventSeries('Optics', 10).map((event, index) => ({ ...event, title: getTitle(index) }));

  it.each([
    ['a number', (index) => `Optics #${index + 1}`],
    ['a position', (index) => `Optics ${index + 1}/10`],
    ['an occasional notice', (index) => (index % 3 === 1 ? 'MOVED Optics' : 'Optics')],
    ['blocks of five weeks', (index) => (index < 5 ? 'Optics: Lenses' : 'Optics: Lasers')],
  ])('are one module despite %s', (_, getTitle) => {
    expect(listLikelyTitles(buildSeries(getTitle))).toEqual(['Optics']);
  });

  it('are two modules if a sequel takes over the slot', () => {
    const events = buildSeries((index) => (index < 6 ? 'Optics' : 'Advanced Optics'));

    expect(listLikelyTitles(events)).toEqual(['Optics', 'Advanced Optics']);
  });
});
