import { DEFAULT_GRADE_SCALES } from './gradeScale';
import { getYearResult, groupModulesByYear } from './yearResult';
import { DEFAULT_CALENDAR_PROFILE } from '../terms/calendarProfile';

const buildModule = (credits, average) => ({ credits, result: { average, gradedShare: 0 } });

describe('getYearResult', () => {
  it.each([
    ['weights modules by credits', [40, 20], 70],
    ['weights modules equally if none has credits', [null, null], 67.5],
    ['gives a module without credits the median', [20, null], 67.5],
    ['omits a module with 0 credits', [0, null], 60],
  ])('%s', (_, [firstCredits, secondCredits], expectedAverage) => {
    const modules = [buildModule(firstCredits, 75), buildModule(secondCredits, 60)];

    expect(getYearResult(modules, DEFAULT_GRADE_SCALES.uk).average).toBe(expectedAverage);
  });

  it('omits an ungraded module', () => {
    expect(
      getYearResult([buildModule(20, 64), buildModule(20, null)], DEFAULT_GRADE_SCALES.uk).average,
    ).toBe(64);
  });

  it('averages the grade points of each module', () => {
    const modules = [buildModule(3, 95), buildModule(1, 84)];

    expect(getYearResult(modules, DEFAULT_GRADE_SCALES.us).gradePointAverage).toBe(3.75);
  });
});

it('puts each module in one academic year', () => {
  const years = groupModulesByYear([{ id: 'previous' }, { id: 'both' }, { id: 'untaught' }], {
    profile: { ...DEFAULT_CALENDAR_PROFILE, systemId: 'uk-semesters' },
    terms: [
      { id: 'spring26', startDate: '2026-01-26', weekCount: 11 },
      { id: 'autumn26', startDate: '2026-09-28', weekCount: 11 },
      { id: 'spring27', startDate: '2027-01-25', weekCount: 11 },
    ],
    moduleTerms: [
      { moduleId: 'previous', termId: 'spring26' },
      { moduleId: 'both', termId: 'spring26' },
      { moduleId: 'both', termId: 'autumn26' },
    ],
    today: '2027-02-03',
  });

  expect(years).toEqual([
    { label: '2026', isCurrent: false, modules: [{ id: 'previous' }] },
    { label: '2026–27', isCurrent: true, modules: [{ id: 'both' }, { id: 'untaught' }] },
  ]);
});
