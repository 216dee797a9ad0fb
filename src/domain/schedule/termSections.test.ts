import { disambiguateTermNames, splitIntoTermSections } from './termSections';

function getSectionWeekIds(termIds) {
  const weeks = termIds.map((termId, id) => ({ id, termId, termName: termId }));
  return splitIntoTermSections(weeks).map((section) => section.weeks.map(({ id }) => id));
}

it('puts a vacation with the term before it', () => {
  expect(getSectionWeekIds(['autumn', null, 'spring', null])).toEqual([
    [0, 1],
    [2, 3],
  ]);
});

it('puts weeks before the first term with that term', () => {
  expect(getSectionWeekIds([null, 'autumn', 'autumn'])).toEqual([[0, 1, 2]]);
});

it('appends the start year to a term name that a later term reuses', () => {
  const weeks = disambiguateTermNames([
    { termId: 'a', termName: 'Autumn', startDate: '2026-12-28' },
    { termId: 'a', termName: 'Autumn', startDate: '2027-01-04' },
    { termId: 'b', termName: 'Spring', startDate: '2027-01-11' },
    { termId: null, termName: null, startDate: '2027-01-18' },
    { termId: 'c', termName: 'Autumn', startDate: '2027-10-04' },
  ]);

  expect(weeks.map(({ termName }) => termName)).toEqual([
    'Autumn 2026',
    'Autumn 2026',
    'Spring',
    null,
    'Autumn',
  ]);
});
