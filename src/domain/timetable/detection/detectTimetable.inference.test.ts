import { addHours } from 'date-fns/addHours';
import { addWeeks } from 'date-fns/addWeeks';

import {
  buildCalendarEvent,
  buildEventSeries,
  buildWeeklyTimetable,
} from '@test/support/buildCalendarEvents';

import { detectTimetable } from './detectTimetable';
import { detectLikelyTerms } from '../detectTerms';

const FIRST_CLASS_TIME = new Date(2026, 9, 5, 9);
const INDUCTION_TIME = new Date(2026, 8, 30, 14);
const CODES = ['AB1001', 'CD1002', 'EF1003'];

/** Returns one three-hour event for each of `titles`, four days apart from 7 December 2026. */
function buildSittings(titles) {
  return titles.map((title, index) => {
    const startsAt = new Date(2026, 11, 7 + 4 * index, 9);
    return buildCalendarEvent({
      title,
      location: 'Main Hall',
      startsAt,
      endsAt: addHours(startsAt, 3),
    });
  });
}

function listMatchKeys(events, knownMatchKeys = []) {
  return detectTimetable(events, new Set(knownMatchKeys))
    .modules.filter(({ isLikelyModule }) => isLikelyModule)
    .map(({ matchKey }) => matchKey);
}

function listExamCodes(events, knownMatchKeys = []) {
  return detectTimetable(events, new Set(knownMatchKeys)).exams.map(({ module }) => module.code);
}

describe('an induction', () => {
  it.each([
    { title: 'AB1234 Welcome Lecture' },
    { title: 'AB1234 Safety Induction', notes: 'Type: Practical' },
    { title: 'Algebra - Induction - Lecture' },
  ])('does not start the term as $title', (fields) => {
    const induction = buildCalendarEvent({ ...fields, startsAt: INDUCTION_TIME });

    const { modules } = detectTimetable([
      induction,
      ...buildEventSeries('AB1234 Algebra - Lecture'),
    ]);

    expect(detectLikelyTerms(modules)[0].startDate).toBe('2026-10-05');
  });

  it('starts the term when it is in the weekly slot of its module', () => {
    const [first, ...others] = buildEventSeries('AB1234 Lecture');

    const { modules } = detectTimetable([
      { ...first, title: 'AB1234 Lecture: Welcome' },
      ...others,
    ]);

    expect(detectLikelyTerms(modules)[0].startDate).toBe('2026-10-05');
  });

  it('is no module when it has a code of its own', () => {
    const induction = buildCalendarEvent({
      title: 'ZZ1000 Welcome Week - Lecture',
      startsAt: INDUCTION_TIME,
    });

    expect(listMatchKeys([induction, ...buildEventSeries('AB1234 Algebra')])).toEqual([
      'code:ab1234',
    ]);
  });

  it('is a module when it recurs weekly', () => {
    expect(listMatchKeys(buildEventSeries('UNI 100 College Orientation', 3))).toEqual([
      'code:uni100',
    ]);
  });
});

describe('exams without an exam word', () => {
  it('are the last events of several modules that add the same word', () => {
    const classes = buildWeeklyTimetable(CODES.map((code) => `${code} Lecture`));
    const sittings = buildSittings(CODES.map((code) => `${code} Compre`));

    expect(listExamCodes([...classes, ...sittings])).toEqual(['AB1001', 'CD1002', 'EF1003']);
  });

  it('are not last events with different topics', () => {
    const classes = buildWeeklyTimetable(CODES.map((code) => `${code} Lecture`));
    const lastEvents = buildSittings(['AB1001 Debate', 'CD1002 Posters', 'EF1003 Museum']);

    expect(listExamCodes([...classes, ...lastEvents])).toEqual([]);
  });

  it('are the events of a calendar that has each module once', () => {
    expect(listExamCodes(buildSittings(CODES))).toEqual(['AB1001', 'CD1002', 'EF1003']);
  });

  it('are not the last classes of known modules', () => {
    expect(listExamCodes(buildSittings(CODES), ['code:ab1001'])).toEqual([]);
  });
});

describe('the module of an exam', () => {
  it('is not a token at the end of its name', () => {
    const titles = ['Auditing ISO9001', 'Optics', 'Logic', 'Ethics', 'Bonding', 'Algebra'].map(
      (name, index) => `${name} - Exam - QM10${index}`,
    );

    expect(listExamCodes(buildSittings(titles))[0]).toBe('QM100');
  });

  it('is the same under a code that joins two subjects', () => {
    const sittings = buildSittings(['Optics - Exam - AB105', 'Optics - Oral exam - ABCD105']);

    expect(listExamCodes(sittings)).toEqual(['AB105', 'AB105']);
  });
});

describe('known match keys', () => {
  it('identify the module in the last class of a topic-first feed', () => {
    const events = [buildCalendarEvent('Heart failure - Physiology')];

    const { modules } = detectTimetable(events, new Set(['title:physiology']));

    expect(modules.map(({ matchKey }) => matchKey)).toEqual(['title:physiology']);
  });

  it('identify a suffix that only one remaining module has', () => {
    const events = buildEventSeries('Optics Level 5 [Lecture]');

    expect(listMatchKeys(events, ['title:optics'])).toEqual(['title:optics']);
  });

  it('prevent a last class with an exam word in its name from becoming an exam', () => {
    const events = [buildCalendarEvent('Clinical Examination')];

    expect(detectTimetable(events, new Set(['title:clinicalexamination'])).exams).toEqual([]);
  });

  it.each(['Optics final exam', 'Optics - Exam'])('do not hide the exam "%s"', (title) => {
    const { exams } = detectTimetable([buildCalendarEvent(title)], new Set(['title:optics']));

    expect(exams).toMatchObject([{ title }]);
  });

  it('do not absorb a new module whose name contains a known one', () => {
    const events = buildEventSeries({
      title: 'Optics: Lasers - Lecture',
      startsAt: addWeeks(FIRST_CLASS_TIME, 52),
    });

    expect(listMatchKeys(events, ['title:optics'])).toEqual(['title:opticslasers']);
  });
});
