import { splitIntoTermSections } from './termSections';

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
