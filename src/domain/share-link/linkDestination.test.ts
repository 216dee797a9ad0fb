import { buildLinkedNote } from '@test/support/buildLinkedNote';

import { findLinkedModule, findLinkedWeek } from './linkDestination';

const NOTE = buildLinkedNote();

describe('findLinkedModule', () => {
  it.each([
    { code: 'econ 201', title: 'Micro' },
    { code: null, title: 'microeconomics' },
  ])('matches %j', (module) => {
    expect(findLinkedModule(NOTE, [module])).toBe(module);
  });

  it('does not match an equal title with another code', () => {
    expect(findLinkedModule(NOTE, [{ code: 'ECON101', title: 'Microeconomics' }])).toBeUndefined();
  });
});

describe('findLinkedWeek', () => {
  it.each([
    ['Monday', '2027-01-25', '2027-02-01'],
    ['Sunday', '2027-01-24', '2027-01-31'],
    ['Tuesday', '2027-01-26', '2027-02-02'],
  ])('matches by date when weeks start on %s', (_weekday, earlierDate, expectedDate) => {
    const weeks = [
      { startDate: earlierDate, termName: 'Spring', label: 'Week 4' },
      { startDate: expectedDate, termName: 'Spring', label: 'Week 5' },
    ];

    expect(findLinkedWeek(NOTE, weeks).startDate).toBe(expectedDate);
  });

  it('matches a note from another year by title', () => {
    const week = { startDate: '2028-01-31', termName: 'Spring', label: 'Week 4' };

    expect(findLinkedWeek(NOTE, [week])).toBe(week);
  });
});
