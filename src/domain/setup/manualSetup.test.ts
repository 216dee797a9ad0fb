import { createManualDraft, validateModuleTexts } from './manualSetup';
import { DEFAULT_CALENDAR_PROFILE } from '../terms/calendarProfile';

describe('createManualDraft', () => {
  it.each([
    ['ECON201 Microeconomics', 'ECON201', 'Microeconomics'],
    [' Econ201:  Microeconomics ', 'ECON201', 'Microeconomics'],
    ['MATH 231 – Calculus', 'MATH 231', 'Calculus'],
    ['ECE-3710: Circuits', 'ECE-3710', 'Circuits'],
    ['math 2552 Diff eq', 'MATH 2552', 'Diff eq'],
    ['abc101', 'ABC101', 'ABC101'],
    ['China 1949 to Today', null, 'China 1949 to Today'],
  ])('reads "%s"', (text, code, title) => {
    expect(createManualDraft(DEFAULT_CALENDAR_PROFILE, [], [text, '']).modules).toMatchObject([
      { code, title },
    ]);
  });
});

describe('validateModuleTexts', () => {
  it('requires one module', () => {
    expect(validateModuleTexts(['', ' '])).toEqual(['Add at least one module.']);
  });

  it('marks the second of two equal names', () => {
    expect(validateModuleTexts(['Law', '', 'law'])).toEqual([
      undefined,
      undefined,
      'Another module has this name.',
    ]);
  });
});
