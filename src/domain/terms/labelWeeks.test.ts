import {
  buildSystemProfile,
  buildTerm,
  buildUniversityProfile,
  buildWeeklyEvents,
} from '@test/support/timetableFixtures';

import { deriveTerms } from './deriveTerms';
import { labelWeeks } from './labelWeeks';
import { findWeekContaining } from '../calendar/week';

function labelUniversityWeeks(universityId, start, weekCount, skippedWeeks = []) {
  const profile = buildUniversityProfile(universityId);
  const classes = buildWeeklyEvents('Lecture', start, weekCount, { skippedWeeks });
  return labelWeeks(deriveTerms(classes, profile), profile);
}

function listWeekNumbers(weeks) {
  return weeks.map(({ number }) => number);
}

describe('the numbering of each university', () => {
  it('starts Oxford’s 1st week on Sunday', () => {
    const weeks = labelUniversityWeeks('oxford', '2026-10-12T10:00', 8);

    expect(findWeekContaining(weeks, '2026-10-12')).toMatchObject({
      startDate: '2026-10-11',
      label: '1st week',
    });
  });

  it('calls the week before an Oxford term 0th week', () => {
    const weeks = labelUniversityWeeks('oxford', '2026-10-12T10:00', 8);

    expect(weeks[0]).toMatchObject({
      startDate: '2026-10-04',
      label: '0th week',
      isTeaching: false,
    });
  });

  it('keeps Oxford’s numbers when classes start in 0th week', () => {
    const weeks = labelUniversityWeeks('oxford', '2026-10-08T10:00', 9);

    expect(listWeekNumbers(weeks.filter(({ isTeaching }) => isTeaching))).toEqual([
      0, 1, 2, 3, 4, 5, 6, 7, 8,
    ]);
  });

  it('starts Cambridge’s week 1 on the Thursday before a Monday class', () => {
    const weeks = labelUniversityWeeks('cambridge', '2026-10-12T10:00', 8);

    expect(weeks[0]).toMatchObject({ startDate: '2026-10-08', label: 'Week 1' });
  });

  it('numbers Bristol’s second block 13 to 24, counting week 18 but not the spring vacation', () => {
    const weeks = labelUniversityWeeks('bristol', '2027-01-18T10:00', 15, [6, 10, 11, 12]);

    expect(listWeekNumbers(weeks).join()).toBe('13,14,15,16,17,18,19,20,21,,,,22,23,24');
  });

  it('starts Warwick’s spring term at week 15', () => {
    expect(labelUniversityWeeks('warwick', '2027-01-11T10:00', 10)[0].label).toBe('Week 15');
  });

  it('puts UCLA’s first Thursday class in week 0', () => {
    expect(labelUniversityWeeks('ucla', '2026-09-24T10:00', 11)[0].label).toBe('Week 0');
  });

  it('puts UCLA’s first Monday class in week 1', () => {
    expect(labelUniversityWeeks('ucla', '2026-09-28T10:00', 10)[0].label).toBe('Week 1');
  });

  it('leaves NUS’s recess unnumbered', () => {
    const weeks = labelUniversityWeeks('nus', '2026-08-10T10:00', 14, [7]);

    expect(weeks.slice(5, 8).map(({ label }) => label)).toEqual([
      'Week 6',
      'Recess week',
      'Week 7',
    ]);
  });

  it('numbers UNSW’s flexibility week 6', () => {
    const weeks = labelUniversityWeeks('unsw', '2027-02-15T10:00', 10, [6]);

    expect(weeks[5]).toMatchObject({ label: 'Week 6', isTeaching: false });
  });

  it('uses ISO weeks in Sweden, including week 53', () => {
    const weeks = labelUniversityWeeks('kth', '2026-08-31T10:00', 20);

    expect(listWeekNumbers(weeks).slice(-4)).toEqual([52, 53, 1, 2]);
  });

  it('prefixes Delft’s weeks with the quarter', () => {
    expect(labelUniversityWeeks('delft', '2026-11-09T10:00', 10)[2].label).toBe('Week 2.3');
  });
});

describe('labelWeeks', () => {
  const termWithBreaks = buildTerm('2026-10-05', 6, {
    breakStartDates: ['2026-10-12', '2026-10-26', '2026-11-02'],
  });
  const continuousProfile = buildSystemProfile('uk-terms', { isContinuous: true });

  it.each([
    ['none', [1, null, 2, null, null, 3]],
    ['singleWeek', [1, 2, 3, null, null, 4]],
    ['all', [1, 2, 3, 4, 5, 6]],
  ])('applies numberedBreaks "%s"', (numberedBreaks, expectedNumbers) => {
    const weeks = labelWeeks([termWithBreaks], buildSystemProfile('uk-terms', { numberedBreaks }));

    expect(listWeekNumbers(weeks)).toEqual(expectedNumbers);
  });

  it('continues numbers into the next term', () => {
    const weeks = labelWeeks(
      [buildTerm('2026-10-05', 10), buildTerm('2027-01-11', 10)],
      continuousProfile,
    );

    expect(findWeekContaining(weeks, '2027-01-11').number).toBe(11);
  });

  it('restarts continuous numbers in the next academic year', () => {
    const weeks = labelWeeks(
      [buildTerm('2027-01-11', 10), buildTerm('2027-10-04', 10)],
      continuousProfile,
    );

    expect(findWeekContaining(weeks, '2027-10-04').number).toBe(1);
  });

  it('adds vacation weeks up to a covered date', () => {
    const weeks = labelWeeks([buildTerm('2026-10-05', 1)], continuousProfile, ['2026-10-21']);

    expect(weeks.map(({ label }) => label)).toEqual(['Week 1', 'Break', 'Break']);
  });
});
