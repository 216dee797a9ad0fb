import { buildSystemProfile, buildTerm } from '@test/support/timetableFixtures';

import {
  applyTermEdit,
  assignWeekNumber,
  moveTermStart,
  suggestNextTerm,
  validateTerm,
} from './editTerms';

const TODAY = '2026-10-28';
const autumn = buildTerm('2026-10-05', 10);
const spring = buildTerm('2027-01-11', 10, { name: 'Spring' });
const profile = buildSystemProfile('uk-terms');

describe('validateTerm', () => {
  it.each([1, 52])('accepts %d weeks', (weekCount) => {
    expect(validateTerm({ ...autumn, weekCount }, [autumn], TODAY)).toEqual({});
  });

  it.each([0, 53, 1.5, NaN])('rejects %d weeks', (weekCount) => {
    expect(validateTerm({ ...autumn, weekCount }, [], TODAY)).toEqual({
      weekCount: 'Enter between 1 and 52 weeks.',
    });
  });

  it('accepts a longer term that a timetable gave', () => {
    const term = { ...autumn, weekCount: 60 };

    expect(validateTerm({ ...term, name: 'Rotations' }, [term], TODAY)).toEqual({});
  });

  it('rejects a blank name', () => {
    expect(validateTerm({ ...autumn, name: '  ' }, [], TODAY)).toEqual({
      name: 'Give this term a name.',
    });
  });

  it('rejects a start more than ten years away', () => {
    expect(validateTerm(buildTerm('2062-10-02', 10), [], TODAY)).toEqual({
      startDate: 'Pick a date within ten years of today.',
    });
  });

  it('accepts a term that ends the day before the next', () => {
    expect(validateTerm({ ...autumn, weekCount: 14 }, [autumn, spring], TODAY)).toEqual({});
  });

  it('names the term that it overlaps', () => {
    expect(validateTerm({ ...autumn, weekCount: 15 }, [autumn, spring], TODAY)).toEqual({
      weekCount: 'These weeks overlap Spring.',
    });
  });
});

describe('applyTermEdit', () => {
  it.each([
    [{}, 'none'],
    [{ name: 'First term' }, 'details'],
    [{ startDate: '2026-09-28', weekCount: 11 }, 'details'],
    [{ weekCount: 9 }, 'endDate'],
  ])('records the change %j as "%s"', (changes, expectedScope) => {
    expect(applyTermEdit([autumn], { ...autumn, ...changes }, TODAY)[0].editScope).toBe(
      expectedScope,
    );
  });

  it('drops breaks outside the term', () => {
    const editedTerm = { ...autumn, weekCount: 4, breakStartDates: ['2026-11-09', '2026-10-12'] };

    expect(applyTermEdit([autumn], editedTerm, TODAY)[0].breakStartDates).toEqual(['2026-10-12']);
  });
});

describe('moveTermStart', () => {
  it('keeps an end that follows the timetable', () => {
    expect(moveTermStart(autumn, '2026-09-28').weekCount).toBe(11);
  });

  it('keeps the length of a term made by hand', () => {
    expect(moveTermStart({ ...autumn, editScope: 'endDate' }, '2026-09-28').weekCount).toBe(10);
  });

  it('keeps the length when the start passes the end', () => {
    expect(moveTermStart(autumn, '2027-01-11').weekCount).toBe(10);
  });
});

describe('assignWeekNumber', () => {
  it('adds the earlier weeks to a term that starts mid-term', () => {
    const term = assignWeekNumber([buildTerm('2026-10-26', 7)], profile, {
      date: TODAY,
      weekNumber: 4,
    });

    expect(term).toMatchObject({ startDate: '2026-10-05', weekCount: 10, firstWeekNumber: null });
  });

  it('renumbers a complete term without moving it', () => {
    const term = assignWeekNumber([autumn], profile, { date: TODAY, weekNumber: 9 });

    expect(term).toEqual({ ...autumn, firstWeekNumber: 6 });
  });

  it('makes an induction week week 0', () => {
    expect(
      assignWeekNumber([autumn], profile, { date: TODAY, weekNumber: 3 }).firstWeekNumber,
    ).toBe(0);
  });

  it('returns undefined in a vacation', () => {
    expect(
      assignWeekNumber([autumn, spring], profile, { date: '2026-12-25', weekNumber: 3 }),
    ).toBeUndefined();
  });
});

describe('suggestNextTerm', () => {
  it('suggests the term in progress when there are none', () => {
    expect(suggestNextTerm([], profile, TODAY)).toMatchObject({
      name: 'Autumn',
      startDate: '2026-09-28',
    });
  });

  it('suggests the term after the last one', () => {
    expect(suggestNextTerm([autumn], profile, TODAY)).toMatchObject({
      name: 'Spring',
      startDate: '2027-01-11',
    });
  });

  it('skips terms that have ended', () => {
    expect(suggestNextTerm([autumn], profile, '2027-08-20').startDate).toBe('2027-09-27');
  });
});
