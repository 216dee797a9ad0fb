import fc from 'fast-check';

import {
  buildSystemProfile,
  buildUniversityProfile,
  buildWeeklyEvents,
} from '@test/support/timetableFixtures';

import { getCalendarCatalog } from './calendarCatalog';
import { deriveTerms } from './deriveTerms';
import { labelWeeks } from './labelWeeks';
import { getTermEndDate } from './term';
import { addCalendarDays, toCalendarDate } from '../calendar/calendarDate';
import { findWeekContaining } from '../calendar/week';

function describeTerms(profile, start, weekCount, skippedWeeks = []) {
  return deriveTerms(buildWeeklyEvents('Lecture', start, weekCount, { skippedWeeks }), profile).map(
    (term) => `${term.name} ${term.startDate} ${term.weekCount}`,
  );
}

describe('deriveTerms', () => {
  it('starts a term on the Monday of its first class', () => {
    expect(describeTerms(buildSystemProfile('uk-terms'), '2025-09-23T10:00', 11)).toEqual([
      'Autumn 2025-09-22 11',
    ]);
  });

  it('joins a semester across a four-week Easter break', () => {
    const terms = describeTerms(
      buildSystemProfile('uk-semesters'),
      '2027-01-25T10:00',
      16,
      [9, 10, 11, 12],
    );

    expect(terms).toEqual(['Semester 2 2027-01-25 16']);
  });

  it('splits quarters at a one-week spring break', () => {
    const terms = describeTerms(buildSystemProfile('us-quarters'), '2027-01-04T10:00', 22, [12]);

    expect(terms).toEqual(['Winter 2027-01-04 11', 'Spring 2027-03-29 10']);
  });

  it('splits consecutive periods that have no break between them', () => {
    const terms = describeTerms(buildUniversityProfile('uva'), '2026-08-31T10:00', 16);

    expect(terms).toEqual(['Period 1 2026-08-31 8', 'Period 2 2026-10-26 8']);
  });

  it('keeps a clinical term whole', () => {
    const profile = { ...buildUniversityProfile('uva'), clinicalPatternId: 'medicine' };

    expect(describeTerms(profile, '2026-08-31T10:00', 16)).toEqual(['Period 1 2026-08-31 16']);
  });

  it('names a term outside the system by its month', () => {
    expect(describeTerms(buildSystemProfile('uk-semesters'), '2027-07-05T10:00', 6)).toEqual([
      'July term 2027-07-05 6',
    ]);
  });

  it('starts a mid-term feed at the term start of a known university', () => {
    expect(describeTerms(buildUniversityProfile('durham'), '2026-10-26T10:00', 7)).toEqual([
      'Michaelmas 2026-10-05 10',
    ]);
  });

  it('allows for a recess that precedes a mid-term feed', () => {
    const profile = buildUniversityProfile('nus');

    const terms = deriveTerms(buildWeeklyEvents('Lecture', '2026-10-05T10:00', 6), profile);

    expect(findWeekContaining(labelWeeks(terms, profile), '2026-10-05').label).toBe('Week 8');
  });

  it('leaves a mid-term feed as it is when the university is unknown', () => {
    expect(describeTerms(buildSystemProfile('uk-terms'), '2026-10-26T10:00', 7)).toEqual([
      'Autumn 2026-10-26 7',
    ]);
  });

  it('does not treat a late full-length term as a mid-term feed', () => {
    expect(describeTerms(buildUniversityProfile('yale'), '2026-09-08T10:00', 14)).toEqual([
      'Fall 2026-09-07 14',
    ]);
  });
});

describe('a week with one class, in a term that has five a week', () => {
  it.each([
    ['is the recess at its usual time', 7, '2026-09-21T10:00', ['2026-09-21']],
    ['is a break at an unusual time', 10, '2026-10-13T16:00', ['2026-10-12']],
    ['is otherwise a teaching week', 10, '2026-10-12T10:00', []],
  ])('%s', (_, weekNumber, start, expectedBreaks) => {
    const classes = [10, 11, 12, 13, 14].flatMap((day) =>
      buildWeeklyEvents('Lecture', `2026-08-${day}T10:00`, 14, { skippedWeeks: [weekNumber] }),
    );

    const [term] = deriveTerms(
      [...classes, ...buildWeeklyEvents('Lecture', start, 1)],
      buildUniversityProfile('nus'),
    );

    expect(term.breakStartDates).toEqual(expectedBreaks);
  });
});

describe('deriveTerms for any university and dates', () => {
  const timetableArbitrary = fc
    .record({
      university: fc.constantFrom(...getCalendarCatalog().universities),
      dayIndex: fc.nat(365),
      weekCount: fc.integer({ min: 6, max: 45 }),
      skippedWeeks: fc.subarray([5, 6, 12, 13, 14, 20, 30]),
    })
    .map(({ university, dayIndex, weekCount, skippedWeeks }) => ({
      profile: buildUniversityProfile(university.id),
      classes: buildWeeklyEvents(
        'Lecture',
        `${addCalendarDays('2026-08-01', dayIndex)}T10:00`,
        weekCount,
        {
          skippedWeeks: skippedWeeks.filter((week) => week < weekCount - 3),
        },
      ),
    }));

  it('puts every class in a teaching week', () => {
    fc.assert(
      fc.property(timetableArbitrary, ({ profile, classes }) => {
        const weeks = labelWeeks(deriveTerms(classes, profile), profile);

        const isolatedClasses = classes.filter(
          ({ startsAt }) => !findWeekContaining(weeks, toCalendarDate(startsAt))?.isTeaching,
        );

        expect(isolatedClasses).toEqual([]);
      }),
    );
  });

  it('returns terms that do not overlap', () => {
    fc.assert(
      fc.property(timetableArbitrary, ({ profile, classes }) => {
        const dates = deriveTerms(classes, profile).flatMap((term) => [
          term.startDate,
          getTermEndDate(term),
        ]);

        expect(dates).toEqual([...dates].sort());
      }),
    );
  });
});
