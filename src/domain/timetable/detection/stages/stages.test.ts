import { addWeeks } from 'date-fns/addWeeks';

import { runToCompletion } from '@/domain/computation';
import {
  buildCalendarEvent,
  buildEventSeries,
  buildWeeklyTimetable,
} from '@test/support/buildCalendarEvents';

import { classifyEvents } from './classifyEvents';
import { groupModules } from './groupModules';
import { identifyModules } from './identifyModules';
import { parseEvents } from './parseEvents';
import { selectCodes } from './selectCodes';

const START = new Date(2026, 9, 5, 9);

const parseEvent = (fields) => runToCompletion(parseEvents([buildCalendarEvent(fields)]))[0];
const runClassification = (events) =>
  runToCompletion(classifyEvents(runToCompletion(parseEvents(events))));
const runCodeSelection = (events) => runToCompletion(selectCodes(runClassification(events)));
const runModuleIdentification = (events) =>
  runToCompletion(identifyModules(runCodeSelection(events)));
const runModuleGrouping = (events) =>
  runToCompletion(groupModules(runModuleIdentification(events)));

function buildEventPerWeek(titles) {
  return titles.map((title, index) =>
    buildCalendarEvent({ title, startsAt: addWeeks(START, index) }),
  );
}

describe('parseEvents', () => {
  it.each([
    'ECON2999',
    'MATH 299',
    'ABC299H1',
    'ABCD_V 299',
    '4ABC999U',
    'C9.1',
    '019999',
    'ABC D 599',
  ])('finds the code candidate %s', (code) => {
    expect(parseEvent(`Lecture - ${code} Algebra`).title.codeCandidates).toMatchObject([{ code }]);
  });

  it.each(['ROOM 101', 'FALL 2026', '2026-27', '09:00', '5.10.2026', 'B2.1'])(
    'finds no code candidate in %s',
    (text) => {
      expect(parseEvent(`Spanish ${text}`).title.codeCandidates).toEqual([]);
    },
  );

  it.each([
    [{ title: 'AB1234 LEC0101' }, 'Lecture'],
    [{ title: 'Optique TP G2' }, 'Practical'],
    [{ title: 'Optics', notes: 'Activity type: Seminar' }, 'Seminar'],
    [{ title: 'Optics', notes: 'Sam Lee\nÖvning' }, 'Exercise class'],
    [{ title: 'Number Theory' }, null],
    [{ title: 'Advanced Lab Techniques' }, null],
  ])('reads the class type of %j as %s', (fields, expectedType) => {
    expect(parseEvent(fields).classType).toBe(expectedType);
  });

  it('reads a labeled room when there is no location', () => {
    expect(parseEvent({ title: 'Optique', notes: 'Salle : B12' }).location).toBe('B12');
  });

  it('does not read an access code as a module code', () => {
    expect(parseEvent({ title: 'Optics', notes: 'Access code: 482913' }).codeField).toBeNull();
  });
});

describe('classifyEvents', () => {
  it.each([
    ['AB1234 Algebra - Resit', 'exam'],
    ['FINAL: AB1234', 'exam'],
    ['Nachklausur Statik', 'exam'],
    ['线性代数期末考试', 'exam'],
    ['Legal Practice Exam', 'exam'],
    ['AB1234 Closed book exam', 'exam'],
    ['Registration for exams', 'marker'],
    ['Midterm exam review session', 'marker'],
    ['Essay 1 is due', 'deadline'],
    ['AB1234 Class test', 'class'],
    ['AB1234 Exam revision', 'class'],
    ['Physical Examination - Lecture', 'class'],
    ['Reading week', 'marker'],
    ['AB1234 Exam registration', 'marker'],
    ['Klausureinsicht Statik', 'marker'],
    ['CANCELLED: AB1234 Lecture', 'marker'],
  ])('classifies "%s" as %s', (title, expectedKind) => {
    expect(runClassification([buildCalendarEvent(title)])[0].kind).toBe(expectedKind);
  });

  it('reads coursework with no duration as a deadline', () => {
    const event = buildCalendarEvent({ title: 'Problem set 2 [AB1234]', endsAt: START });

    expect(runClassification([event])[0].kind).toBe('deadline');
  });

  it('reads an exam that only the notes name', () => {
    expect(
      runClassification([buildCalendarEvent({ title: 'Optique', notes: 'Examen' })])[0].kind,
    ).toBe('exam');
  });

  it('keeps a weekly class whose notes announce the exam', () => {
    const events = buildEventSeries({ title: 'AB1234', notes: 'Final exam: TBA' });

    expect(runClassification(events)[0].kind).toBe('class');
  });
});

describe('selectCodes', () => {
  it('prefers a labeled code to a token in the title', () => {
    const events = buildEventSeries({ title: 'XY9000 Algebra', notes: 'Module code: AB1234' });

    expect(runCodeSelection(events)[0].code).toBe('AB1234');
  });

  it('rejects a token that accompanies many names', () => {
    const events = buildWeeklyTimetable(['PHY2026 Optics', 'PHY2026 Waves', 'PHY2026 Fields']);

    expect(runCodeSelection(events)[0].code).toBeNull();
  });

  it('rejects tokens that vary beside one name', () => {
    expect(
      runCodeSelection(buildWeeklyTimetable(['Optics ENG204', 'Optics SCI110']))[0].code,
    ).toBeNull();
  });
});

describe('identifyModules', () => {
  it('gives spellings of a code one key', () => {
    const events = runModuleIdentification(buildEventPerWeek(['CS 101', 'CS-101']));

    expect(events.map(({ module }) => module.matchKey)).toEqual(['code:cs101', 'code:cs101']);
  });

  it('does not take a topic as the title', () => {
    const events = buildEventPerWeek(
      ['Memory', 'Sleep', 'Attention', 'Language'].map((topic) => `PSY2040: ${topic}`),
    );

    expect(runModuleIdentification(events)[0].module.title).toBe('PSY2040');
  });

  it('finds the module after a changing topic', () => {
    const events = buildEventPerWeek([
      ...['Valves', 'Rhythm', 'Pressure'].map((topic) => `${topic} - Heart`),
      ...['Asthma', 'Gases', 'Volumes'].map((topic) => `${topic} - Lungs`),
      ...['Burns', 'Rashes', 'Moles'].map((topic) => `${topic} - Skin`),
    ]);

    expect(runModuleIdentification(events)[0].module.title).toBe('Heart');
  });
});

describe('groupModules', () => {
  it.each(['Gym', 'Night shift', 'Film society', 'Choir practice'])(
    'marks the weekly "%s" as unlikely',
    (title) => {
      expect(runModuleGrouping(buildEventSeries(title))).toMatchObject([{ isLikelyModule: false }]);
    },
  );

  it.each(['Guest talk', 'Flight BA2490', 'Sam’s birthday'])(
    'marks the single "%s" as unlikely',
    (title) => {
      const events = [buildCalendarEvent(title), ...buildEventSeries('AB1234 Algebra')];

      expect(runModuleGrouping(events)).toMatchObject([
        { code: 'AB1234' },
        { isLikelyModule: false },
      ]);
    },
  );

  it('accepts an uncoded lecture series among coded modules', () => {
    const events = buildWeeklyTimetable(['AB1234 Algebra', 'AB1240 Logic', 'Spanish - Lecture']);

    expect(runModuleGrouping(events)[2]).toMatchObject({ title: 'Spanish', isLikelyModule: true });
  });
});
